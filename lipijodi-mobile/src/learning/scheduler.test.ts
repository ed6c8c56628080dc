import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { GRADES, NEW_CARD } from '@/learning/card';
import { applyGrade, intervalAfter } from '@/learning/scheduler';

import { DAY_MS, MINUTE_MS, NOW } from '../../../dev/testing/cards';

const vectors = readFileSync(new URL('scheduling.tsv', import.meta.url), 'utf8')
  .trimEnd()
  .split('\n')
  .slice(1)
  .map((line) => line.split('\t').map((cell) => (/^\d/.test(cell) ? Number(cell) : cell)));

const schedule = ([state, ease, intervalDays, reps, lapses]) => ({
  state,
  ease,
  intervalDays,
  reps,
  lapses,
});

test.each(vectors)('%s, ease %d, %d days, %d reps, %d lapses: %s', (...row) => {
  const graded = applyGrade({ ...NEW_CARD, ...schedule(row) }, row[5], NOW);
  expect(graded).toMatchObject({ ...schedule(row.slice(6)), dueAt: NOW + row[11] * MINUTE_MS });
});

test('a history, replayed on its due dates, ends on the right card', () => {
  const history = [
    ['good', 1],
    ['good', 2.5],
    ['easy', 8.125],
    ['hard', 9.75],
    ['again', 0],
    ['hard', 0],
    ['good', 1],
    ['good', 2.15],
  ];
  let card = NEW_CARD;
  for (const [grade, intervalDays] of history) {
    card = applyGrade(card, grade, card.dueAt ?? NOW);
    expect(card.intervalDays).toBe(intervalDays);
  }
  expect(card).toMatchObject({ state: 'review', ease: 2.15, reps: 8, lapses: 1, lastGrade: 3 });
  expect(card).toMatchObject({ startedAt: NOW, dueAt: NOW + 35_336 * MINUTE_MS });
});

const anyGradedCard = fc
  .array(fc.constantFrom(...GRADES), { minLength: 1, maxLength: 40, size: 'max' })
  .map((grades) => grades.reduce((card, grade) => applyGrade(card, grade, NOW), NEW_CARD));

test('ease keeps two decimals and never falls below 1.3', () => {
  fc.assert(
    fc.property(anyGradedCard, ({ ease }) => {
      expect(String(ease)).toMatch(/^\d+(\.\d\d?)?$/);
      expect(ease).toBeGreaterThanOrEqual(1.3);
    }),
  );
});

test('a card waits whole minutes, from 10 minutes to 60 days', () => {
  fc.assert(
    fc.property(anyGradedCard, ({ dueAt }) => {
      expect((dueAt - NOW) % MINUTE_MS).toBe(0);
      expect(dueAt - NOW).toBeGreaterThanOrEqual(10 * MINUTE_MS);
      expect(dueAt - NOW).toBeLessThanOrEqual(60 * DAY_MS);
    }),
  );
});

test('a better grade never gives a shorter interval', () => {
  fc.assert(
    fc.property(anyGradedCard, (card) => {
      const intervals = GRADES.map((grade) => intervalAfter(card, grade));
      expect(intervals).toEqual(intervals.toSorted((a, b) => a - b));
    }),
  );
});
