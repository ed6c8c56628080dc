import dayjs from 'dayjs';

import type { Card } from '@/learning/card';
import { MAX_INTERVAL_DAYS } from '@/learning/scheduler';

const MS_PER_DAY = 86_400_000;
const FURTHEST_DUE_MS = (MAX_INTERVAL_DAYS + 1) * MS_PER_DAY;

/** A date further off than any interval came from a wrong clock, so it counts as due too. */
export function isDue({ dueAt }: Card, now: number): boolean {
  return dueAt !== null && (dueAt <= now || dueAt > now + FURTHEST_DUE_MS);
}

/** Due now, or before the local day ends. */
export function isDueToday(card: Card, now: number): boolean {
  return isDue(card, now) || isOnSameDay(card.dueAt, now);
}

/** By date, because dayjs ends a day an hour early where clocks go back at midnight. */
export function isOnSameDay(time: number | null, now: number): boolean {
  const isNear = time !== null && Math.abs(time - now) < 2 * MS_PER_DAY;
  return isNear && dayjs(time).date() === dayjs(now).date();
}

/** When the next card falls due: `now` if one is waiting, null if none is scheduled. */
export function nextDueAt(cards: readonly Card[], now: number): number | null {
  const times = cards.flatMap((card) => (isDue(card, now) ? now : (card.dueAt ?? [])));
  return times.length > 0 ? Math.min(...times) : null;
}
