import { useFlow } from '@/hooks/use-flow';
import { useServices, useStores } from '@/hooks/use-services';
import { useUsageReport } from '@/hooks/use-usage-report';
import type { Answer } from '@/learning/answer';
import { metLetters } from '@/learning/card';
import { type Drill, markItem, nextItem, proceed, scoreDrill, startDrill } from '@/learning/drill';
import { type DrillLevel, stockDrill } from '@/learning/drill-items';
import type { Course } from '@/store/format';

export interface ReadAloud {
  drill: Drill;
  /** Checks the item, or moves on from one that is checked. */
  proceed: () => void;
  mark: (gotIt: boolean) => void;
  changeLevel: (level: DrillLevel) => void;
}

export function useReadAloud(course: Course): ReadAloud {
  const { random } = useServices();
  const deck = useStores().deckOf(course);
  const [drill, run] = useFlow(() => {
    const met = metLetters(deck.getState().value.cards);
    return startDrill(stockDrill(course.targetScript, met), random);
  });

  useUsageReport({ name: 'read_aloud_finished', pair: course, counts: scoreDrill(drill) }, false);

  async function saveMark(current: Drill, gotIt: boolean): Promise<Drill> {
    if (!current.checked || current.mark?.gotIt === gotIt) return current;
    const grade = gotIt ? 'good' : 'again';
    const answers = current.item.phonemeIds.map((phonemeId): Answer => ({
      mode: 'readAloud',
      phonemeId,
      grade,
    }));
    return markItem(current, gotIt, await deck.answer(answers, current.mark?.receipt));
  }

  return {
    drill,
    proceed: () => run((current) => proceed(current, random)),
    mark: (gotIt) => run((current) => saveMark(current, gotIt)),
    changeLevel: (level) => run((current) => nextItem(current, level, random)),
  };
}
