import { expect, test } from 'vitest';

import { describeInterval, describeNextCard, describeWhen } from '@/i18n/time-wording';

import { at, moveTo } from '../../../dev/testing/time-zone';

const MORNING = at('2027-01-07T09:00');

test.each([
  [0, '10 min'],
  [1, '1 day'],
  [2.5, '2.5 days'],
  [3.25, '3.3 days'],
  [2.99, '3 days'],
  [9.96, '10 days'],
  [32.5, '33 days'],
])('an interval of %d days reads “%s”', (days, wording) => {
  expect(describeInterval(days)).toBe(wording);
});

test.each([
  ['2027-01-07T09:00', 'now'],
  ['2027-01-07T09:00:01', 'in 1 minute'],
  ['2027-01-07T09:09:58', 'in 10 minutes'],
  ['2027-01-07T09:59:40', 'today at 9:59 am'],
  ['2027-01-07T23:59', 'today at 11:59 pm'],
  ['2027-01-08T00:00', 'tomorrow at 12:00 am'],
  ['2027-01-09T00:30', 'in 2 days · 9 Jan'],
  ['2027-02-01T09:00', 'in 25 days · 1 Feb'],
])('at 9 am on 7 January, %s is “%s”', (time, wording) => {
  expect(describeWhen(at(time), MORNING)).toBe(wording);
});

test('a short wait across midnight is still told in minutes', () => {
  expect(describeWhen(at('2027-01-08T00:05'), at('2027-01-07T23:55'))).toBe('in 10 minutes');
});

test('tomorrow is still tomorrow after a 23-hour day', () => {
  moveTo('America/New_York');
  expect(describeWhen(at('2024-03-11T00:10'), at('2024-03-10T00:30'))).toBe('tomorrow at 12:10 am');
});

test('the next card is given a time, unless it is due already', () => {
  expect(describeNextCard(at('2027-01-07T09:10'), MORNING)).toBe('Next card in 10 minutes');
  expect(describeNextCard(MORNING, MORNING)).toBe('More cards are due now');
});
