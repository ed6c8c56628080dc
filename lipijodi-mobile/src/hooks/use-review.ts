import { useFlow } from '@/hooks/use-flow';
import { useServices, useStores } from '@/hooks/use-services';
import { useUsageReport } from '@/hooks/use-usage-report';
import { t } from '@/i18n/translate';
import { planAgenda } from '@/learning/agenda';
import type { Grade } from '@/learning/card';
import {
  answerSecondLook,
  proceed,
  recordGrade,
  type Sitting,
  startSitting,
  summarize,
  undoGrade,
} from '@/learning/sitting';
import { showError } from '@/lib/toasts';
import type { Course } from '@/store/format';

export interface Review {
  sitting: Sitting;
  proceed: () => void;
  /** On a second look, Again means "Not yet" and any other grade "Got it". */
  grade: (grade: Grade) => void;
  undo: () => void;
}

export function useReview(course: Course, isEarly: boolean): Review {
  const { now, random } = useServices();
  const { profile, deckOf } = useStores();
  const deck = deckOf(course);

  const [sitting, run] = useFlow(() => {
    const { cards } = deck.getState().value;
    const { newPerDay } = profile.getState().value.settings;
    const { due, fresh, early } = planAgenda(course.targetScript, cards, newPerDay, now());
    const letters = isEarly && early.length > 0 ? early : [...due, ...fresh];
    return startSitting(course.targetScript, cards, letters, random);
  });

  const isOver = sitting.steps.length === 0;
  useUsageReport({ name: 'review_finished', pair: course, counts: summarize(sitting) }, isOver);

  async function saveGrade(current: Sitting, grade: Grade): Promise<Sitting> {
    const [step] = current.steps;
    if (step?.kind !== 'ask') return answerSecondLook(current, grade !== 'again');
    if (!current.revealed) return current;
    const { phonemeId, carrierId, card } = step;
    const receipt = await deck.answer([
      { mode: 'flashcard', phonemeId, grade, carrierId, drawnAtReps: card.reps },
    ]);
    return recordGrade(current, grade, receipt);
  }

  async function saveUndo(current: Sitting): Promise<Sitting> {
    const last = current.grades.at(-1);
    if (!last) return current;
    if (await deck.undo(last.receipt)) return undoGrade(current);
    showError(t('review.undoRefused'));
    return current;
  }

  return {
    sitting,
    proceed: () => run(proceed),
    grade: (grade) => run((current) => saveGrade(current, grade)),
    undo: () => run(saveUndo),
  };
}
