import { expect, test } from 'vitest';

import { countMastery, masteryOf } from '@/learning/mastery';

import { QUIZZED_CARD, reviewCard } from '../../../dev/testing/cards';

test.each([
  ['new', 0, 'notStarted'],
  ['learning', 1, 'learning'],
  ['relearning', 0, 'learning'],
  ['review', 20.99, 'young'],
  ['review', 21, 'mastered'],
])('a %s card at %d days is %s', (state, intervalDays, mastery) => {
  expect(masteryOf(reviewCard({ state, intervalDays }))).toBe(mastery);
});

test('the totals cover the whole alphabet', () => {
  const cards = { ka: reviewCard({ intervalDays: 25 }), ma: reviewCard(), pa: QUIZZED_CARD };
  expect(countMastery('taml', cards)).toEqual({
    notStarted: 45,
    learning: 1,
    young: 1,
    mastered: 1,
    met: 3,
    total: 48,
  });
});

test('a card for a letter that the script lacks is not counted', () => {
  expect(countMastery('taml', { kha: reviewCard() }).met).toBe(0);
});
