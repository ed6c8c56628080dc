import { expect, test } from 'vitest';

import { NEW_CARD } from '@/learning/card';
import { isDue, isDueToday, isOnSameDay, nextDueAt } from '@/learning/due';

import { DAY_MS, NOW, reviewCard } from '../../../dev/testing/cards';
import { at, moveTo } from '../../../dev/testing/time-zone';

const dueOn = (dueAt) => reviewCard({ dueAt });

test('a new card is never due', () => {
  expect(isDue(NEW_CARD, NOW)).toBe(false);
  expect(isDueToday(NEW_CARD, NOW)).toBe(false);
});

test('a card is due from its own moment on', () => {
  expect(isDue(dueOn(NOW + 1), NOW)).toBe(false);
  expect(isDue(dueOn(NOW), NOW)).toBe(true);
});

test('a date more than 61 days ahead counts as due', () => {
  expect(isDue(dueOn(NOW + 61 * DAY_MS), NOW)).toBe(false);
  expect(isDue(dueOn(NOW + 61 * DAY_MS + 1), NOW)).toBe(true);
});

test('due today runs to the end of the local day', () => {
  moveTo('Asia/Kolkata');
  const now = at('2027-01-07T00:00');
  expect(isDueToday(dueOn(at('2026-12-01T12:00')), now)).toBe(true);
  expect(isDueToday(dueOn(at('2027-01-07T23:59:59.999')), now)).toBe(true);
  expect(isDueToday(dueOn(at('2027-01-08T00:00')), now)).toBe(false);
});

test('the same date a month on is another day', () => {
  expect(isOnSameDay(at('2027-02-07T09:00'), at('2027-01-07T09:00'))).toBe(false);
});

test.each([
  ['America/New_York', '2024-03-10T00:00-05:00', '2024-03-11T00:00-04:00'],
  ['America/New_York', '2024-11-03T00:00-04:00', '2024-11-04T00:00-05:00'],
  // Here it is the day's last hour that comes twice.
  ['America/Santiago', '2024-04-06T00:00-03:00', '2024-04-07T00:00-04:00'],
])('the day that clocks change in %s lasts from %s to %s', (zone, start, end) => {
  moveTo(zone);
  expect(isOnSameDay(at(end) - 1, at(start))).toBe(true);
  expect(isOnSameDay(at(end), at(start))).toBe(false);
});

test('the next card is the earliest one scheduled', () => {
  expect(nextDueAt([dueOn(NOW + 9), NEW_CARD, dueOn(NOW + 5)], NOW)).toBe(NOW + 5);
});

test('the next card is now while one is overdue or misdated', () => {
  expect(nextDueAt([dueOn(NOW - DAY_MS)], NOW)).toBe(NOW);
  expect(nextDueAt([dueOn(NOW + 365 * DAY_MS)], NOW)).toBe(NOW);
});

test('there is no next card until one is scheduled', () => {
  expect(nextDueAt([NEW_CARD], NOW)).toBeNull();
});
