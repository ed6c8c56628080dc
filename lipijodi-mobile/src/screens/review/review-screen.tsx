import { useLocalSearchParams } from 'expo-router';
import { faceOf, type LetterFace, rowOf } from 'lipijodi-content';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import type { ShownLetter } from '@/components/letter-lesson';
import { Announcer } from '@/components/ui/announcer';
import { RunHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { FixedBody, Screen } from '@/components/ui/screen';
import { useCourse } from '@/hooks/use-course';
import { useReview } from '@/hooks/use-review';
import { t } from '@/i18n/translate';
import type { ScriptPair } from '@/learning/card';
import type { Sitting } from '@/learning/sitting';
import type { Step } from '@/learning/sitting-plan';
import { Flashcard } from '@/screens/review/flashcard';
import { MeetCard } from '@/screens/review/meet-card';
import { NothingDue } from '@/screens/review/nothing-due';
import { ReviewActions } from '@/screens/review/review-actions';
import { ReviewSummary } from '@/screens/review/review-summary';
import { useKeys } from '@/web/keys';

export default function ReviewScreen(): ReactNode {
  const course = useCourse();
  const { early } = useLocalSearchParams();
  const { sitting, proceed, grade, undo } = useReview(course, early !== undefined);
  useKeys({
    ' ': proceed,
    1: () => grade('again'),
    2: () => grade('hard'),
    3: () => grade('good'),
    4: () => grade('easy'),
    z: undo,
  });

  const { steps, revealed, grades, cardCount } = sitting;
  const [step] = steps;
  const undoButton = (
    <IconButton
      icon={Undo2}
      label={t('review.undo')}
      disabled={grades.length === 0}
      repeatable
      onPress={undo}
    />
  );
  if (cardCount === 0) return <NothingDue />;
  if (!step) return <ReviewSummary sitting={sitting} undoButton={undoButton} />;

  const letter = getShownLetter(course, step);

  return (
    <Screen
      title={t('review.title')}
      header={
        <RunHeader label={t('review.title')} done={grades.length} total={cardCount}>
          {undoButton}
        </RunHeader>
      }
      footer={
        <ReviewActions step={step} isRevealed={revealed} onProceed={proceed} onGrade={grade} />
      }
    >
      <FixedBody>
        {step.kind === 'meet' ? (
          <MeetCard key={step.phonemeId} {...letter} step={step} />
        ) : (
          <Flashcard
            letter={letter}
            attempt={step.kind === 'secondLook' ? step.attempt : 0}
            isRevealed={revealed}
            onReveal={proceed}
            onGrade={grade}
          />
        )}
        <Announcer message={getAnnouncement(sitting, letter.face)} />
      </FixedBody>
    </Screen>
  );
}

function getShownLetter(pair: ScriptPair, { phonemeId, carrierId }: Step): ShownLetter {
  const { knownScript, targetScript } = pair;
  return {
    pair,
    row: rowOf(knownScript, targetScript, phonemeId),
    face: faceOf(knownScript, targetScript, phonemeId, carrierId),
    carrierId,
  };
}

function getAnnouncement(
  { steps, revealed, grades, cardCount }: Sitting,
  face: LetterFace,
): string {
  if (revealed) return t('review.announceAnswer', face);
  if (steps[0]?.kind === 'meet') return t('review.announceMeet', face);
  if (steps[0]?.kind === 'secondLook') return t('review.secondLook');
  return t('review.announceCard', { number: grades.length + 1, total: cardCount });
}
