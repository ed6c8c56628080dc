import { lettersOf, type ScriptId } from 'lipijodi-content';

import { type Card, cardOf, type Cards } from '@/learning/card';

const MASTERED_FROM_DAYS = 21;

/** From least known to best known. */
export const MASTERY_LEVELS = ['notStarted', 'learning', 'young', 'mastered'] as const;
export type Mastery = (typeof MASTERY_LEVELS)[number];

export type MasteryCounts = Record<Mastery | 'met' | 'total', number>;

export function masteryOf({ state, intervalDays }: Card): Mastery {
  switch (state) {
    case 'new':
      return 'notStarted';
    case 'learning':
    case 'relearning':
      return 'learning';
    case 'review':
      return intervalDays >= MASTERED_FROM_DAYS ? 'mastered' : 'young';
  }
}

export function countMastery(script: ScriptId, cards: Cards): MasteryCounts {
  const letters = lettersOf(script);
  const counts = { notStarted: 0, learning: 0, young: 0, mastered: 0 };
  for (const { phonemeId } of letters) counts[masteryOf(cardOf(cards, phonemeId))] += 1;
  return { ...counts, met: letters.length - counts.notStarted, total: letters.length };
}
