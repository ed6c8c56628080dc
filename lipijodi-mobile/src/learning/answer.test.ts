import { expect, test } from 'vitest';

import { applyAnswer } from '@/learning/answer';
import { NEW_CARD } from '@/learning/card';

import { HOUR_MS, MINUTE_MS, NOW, reviewCard } from '../../../dev/testing/cards';

const DUE = reviewCard();
const NOT_DUE = reviewCard({ dueAt: NOW + HOUR_MS });
const LAPSED = { state: 'relearning', lapses: 1, dueAt: NOW + 10 * MINUTE_MS };

const answered = (card, mode, grade, more = {}) =>
  applyAnswer(card, { mode, grade, phonemeId: 'sign-i', drawnAtReps: card.reps, ...more }, NOW);

test('a flashcard marks its letter as taught, and remembers the carrier', () => {
  const card = answered(NEW_CARD, 'flashcard', 'good', { carrierId: 'ma' });
  expect(card).toMatchObject({ intervalDays: 1, taught: true, lastCarrierId: 'ma' });
});

test('a flashcard reviewed early is graded as usual', () => {
  expect(answered(NOT_DUE, 'flashcard', 'good').intervalDays).toBe(25);
});

test.each([NEW_CARD, DUE, NOT_DUE])('a wrong quiz answer applies Again (%#)', (card) => {
  expect(answered(card, 'quiz', 'again')).toMatchObject({ ...LAPSED, taught: card.taught });
});

test('a right quiz answer on a due card applies Good', () => {
  expect(answered(DUE, 'quiz', 'good').intervalDays).toBe(25);
});

test.each([NEW_CARD, NOT_DUE])(
  'a right quiz answer leaves a $state card that is not due',
  (card) => {
    expect(answered(card, 'quiz', 'good')).toBe(card);
  },
);

test.each(['again', 'good'])('a read-aloud mark of %s changes no card', (grade) => {
  expect(answered(DUE, 'readAloud', grade)).toBe(DUE);
});
