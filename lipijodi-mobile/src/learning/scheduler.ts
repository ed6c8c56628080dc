import dayjs from 'dayjs';

import { type Card, type CardState, type Grade, gradeNumber } from '@/learning/card';

export const MAX_INTERVAL_DAYS = 60;
/** How long a card with no interval waits. */
export const SHORT_WAIT_MINUTES = 10;

const MINUTES_PER_DAY = 24 * 60;
const MIN_EASE = 1.3;
const HARD_FACTOR = 1.2;
const EASY_BONUS = 1.3;
const EASE_CHANGE: Record<Grade, number> = { again: -0.2, hard: -0.15, good: 0, easy: 0.15 };

/** The interval in days that a grade gives; 0 means the short wait. */
export function intervalAfter({ intervalDays, ease }: Card, grade: Grade): number {
  const isFirst = intervalDays === 0;
  const days: Record<Grade, number> = {
    again: 0,
    hard: intervalDays * HARD_FACTOR,
    good: isFirst ? 1 : intervalDays * ease,
    easy: (isFirst ? 1 : intervalDays) * ease * EASY_BONUS,
  };
  // Without rounding, float error could leave a 21-day card a hair short of mastered.
  return Math.min(MAX_INTERVAL_DAYS, round(days[grade], 6));
}

export function applyGrade(card: Card, grade: Grade, now: number): Card {
  const intervalDays = intervalAfter(card, grade);
  // In minutes, because dayjs rounds a fraction of a day to a whole one.
  const waitMinutes = Math.round(intervalDays * MINUTES_PER_DAY) || SHORT_WAIT_MINUTES;
  return {
    ...card,
    state: stateAfter(card, grade),
    ease: Math.max(MIN_EASE, round(card.ease + EASE_CHANGE[grade], 2)),
    intervalDays,
    dueAt: dayjs(now).add(waitMinutes, 'minute').valueOf(),
    reps: card.reps + 1,
    lapses: card.lapses + (grade === 'again' ? 1 : 0),
    lastGrade: gradeNumber(grade),
    startedAt: card.startedAt ?? now,
  };
}

function stateAfter(card: Card, grade: Grade): CardState {
  if (grade === 'again') return 'relearning';
  return grade === 'easy' || card.intervalDays > 0 ? 'review' : 'learning';
}

function round(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}
