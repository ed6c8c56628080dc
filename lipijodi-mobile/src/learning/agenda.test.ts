import { expect, test } from 'vitest';

import { estimateMinutes, planAgenda } from '@/learning/agenda';
import { NEW_CARD } from '@/learning/card';
import { teachingIds } from '@/learning/letters';
import { applyGrade } from '@/learning/scheduler';

import {
  cardsFor,
  DAY_MS,
  firstLetters,
  HOUR_MS,
  MINUTE_MS,
  NOW,
  QUIZZED_CARD,
  reviewCard,
} from '../../../dev/testing/cards';
import { at } from '../../../dev/testing/time-zone';

const plan = (cards, { limit = 10, now = NOW } = {}) => planAgenda('knda', cards, limit, now);
const started = (time, grade = 'good') => applyGrade(NEW_CARD, grade, time);

test('a new course has nothing due, and ten new letters in teaching order', () => {
  expect(plan({})).toEqual({
    due: [],
    fresh: firstLetters(10),
    early: [],
    isPaused: false,
    nextDueAt: null,
  });
});

test.each([
  ['Review', started(NOW)],
  ['a quiz', QUIZZED_CARD],
])('letters started today in %s count against the limit', (_, card) => {
  expect(plan(cardsFor(firstLetters(4), card)).fresh).toEqual(firstLetters(10).slice(4));
});

test('an older card graded today does not count against the limit', () => {
  expect(plan({ ka: applyGrade(reviewCard(), 'again', NOW) }).fresh).toHaveLength(10);
});

test('the limit starts afresh at midnight', () => {
  const cards = cardsFor(firstLetters(10), started(at('2027-01-07T23:50')));
  expect(plan(cards, { now: at('2027-01-07T23:59:59') }).fresh).toEqual([]);
  expect(plan(cards, { now: at('2027-01-08T00:00') }).fresh).toEqual(firstLetters(20).slice(10));
});

test('a limit lowered below today’s count gives no new letter', () => {
  const cards = cardsFor(firstLetters(8), started(NOW));
  expect(plan(cards, { limit: 3 })).toMatchObject({ fresh: [], isPaused: false });
});

test('a limit of 0 pauses new letters, but not due ones', () => {
  expect(plan({ ka: reviewCard() }, { limit: 0 })).toMatchObject({
    due: ['ka'],
    fresh: [],
    isPaused: true,
  });
});

test('nothing is paused once every letter is met', () => {
  expect(plan(cardsFor(teachingIds('knda')), { limit: 0 }).isPaused).toBe(false);
});

test('a letter studied at 11 pm can be reviewed early at 7 am', () => {
  const cards = { ka: started(at('2027-01-07T23:00')) };
  expect(plan(cards, { now: at('2027-01-07T23:30') }).early).toEqual([]);
  expect(plan(cards, { now: at('2027-01-08T07:00') })).toMatchObject({
    due: [],
    early: ['ka'],
    nextDueAt: at('2027-01-08T23:00'),
  });
});

test.each(['again', 'hard'])('a card in its short wait after %s is not offered early', (grade) => {
  const cards = { ka: started(NOW, grade) };
  expect(plan(cards, { now: NOW + 9 * MINUTE_MS })).toMatchObject({ due: [], early: [] });
  expect(plan(cards, { now: NOW + 10 * MINUTE_MS })).toMatchObject({ due: ['ka'], early: [] });
});

test('after a month away the weakest cards come first, then the most overdue', () => {
  const cards = {
    ma: reviewCard({ intervalDays: 25, dueAt: NOW - DAY_MS }),
    na: reviewCard({ dueAt: NOW + HOUR_MS }),
    ra: reviewCard(),
    da: reviewCard({ ease: 1.3, dueAt: NOW + DAY_MS }),
    ga: started(NOW, 'again'),
    va: reviewCard({ intervalDays: 60, dueAt: NOW + 60 * DAY_MS }),
  };
  expect(plan(cards, { now: NOW + 30 * DAY_MS }).due).toEqual(['ga', 'da', 'ra', 'na', 'ma']);
});

test('a first sitting takes about two minutes, and none takes under one', () => {
  expect(estimateMinutes(plan({}))).toBe(2);
  expect(estimateMinutes(plan({}, { limit: 1 }))).toBe(1);
});
