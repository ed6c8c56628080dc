import type { PhonemeId, ScriptId } from 'lipijodi-content';

import { type Card, cardOf, type Cards } from '@/learning/card';
import { isDue, isDueToday, isOnSameDay, nextDueAt } from '@/learning/due';
import { teachingIds } from '@/learning/letters';

const SECONDS_PER_DUE_CARD = 4;
const SECONDS_PER_NEW_CARD = 9;

/** What a course has for the learner right now. */
export interface Agenda {
  /** Weakest first. */
  due: PhonemeId[];
  /** New letters that today's limit still allows, in teaching order. */
  fresh: PhonemeId[];
  /** Cards that fall due later today and may be taken now. */
  early: PhonemeId[];
  /** There are letters still to learn, but the daily limit is 0. */
  isPaused: boolean;
  nextDueAt: number | null;
}

export function planAgenda(script: ScriptId, cards: Cards, newPerDay: number, now: number): Agenda {
  const all = teachingIds(script).map((id) => ({ id, ...cardOf(cards, id) }));
  const unmet = all.filter((card) => card.state === 'new');
  const today = all.filter((card) => isDueToday(card, now)).sort(byWeakness);
  const startedToday = all.filter((card) => isOnSameDay(card.startedAt, now)).length;
  const ids = (list: typeof all): PhonemeId[] => list.map((card) => card.id);

  return {
    due: ids(today.filter((card) => isDue(card, now))),
    fresh: ids(unmet.slice(0, Math.max(0, newPerDay - startedToday))),
    // A card in its short wait was seen minutes ago, so asking it early would test nothing.
    early: ids(today.filter((card) => !isDue(card, now) && card.intervalDays > 0)),
    isPaused: newPerDay === 0 && unmet.length > 0,
    nextDueAt: nextDueAt(all, now),
  };
}

export function estimateMinutes({ due, fresh }: Agenda): number {
  const seconds = due.length * SECONDS_PER_DUE_CARD + fresh.length * SECONDS_PER_NEW_CARD;
  return Math.max(1, Math.round(seconds / 60));
}

function byWeakness(a: Card, b: Card): number {
  return a.intervalDays - b.intervalDays || a.ease - b.ease || (a.dueAt ?? 0) - (b.dueAt ?? 0);
}
