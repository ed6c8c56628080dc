import { beforeEach, expect, test } from 'vitest';

import { DAY_MS, firstLetters, HOUR_MS, NOW } from '../../../dev/testing/cards';
import { launchWithCourse } from '../../../dev/testing/running-app';
import { at, moveTo } from '../../../dev/testing/time-zone';

const YEAR_MS = 365 * DAY_MS;
const FIRST_TEN = firstLetters(10);
const NEXT_TEN = firstLetters(20).slice(10);

let app;
beforeEach(async () => {
  app = await launchWithCourse();
});

function studyAt(time, letters = FIRST_TEN) {
  app.clock.time = time;
  return Promise.all(letters.map((id) => app.grade(id)));
}

async function agendaAt(time) {
  app.clock.time = time;
  return (await app.launchAgain()).agenda();
}

test.each([
  ['back', -YEAR_MS],
  ['forward', YEAR_MS],
])('a clock set %s a year, then put right, strands no card', async (_, errorMs) => {
  await studyAt(NOW);
  expect(await agendaAt(NOW + errorMs)).toMatchObject({ due: FIRST_TEN, fresh: NEXT_TEN });
  await studyAt(NOW + errorMs);
  expect(await agendaAt(NOW + HOUR_MS)).toMatchObject({ due: FIRST_TEN, fresh: [] });
  await studyAt(NOW + HOUR_MS);
  expect(app.agenda()).toMatchObject({ due: [], nextDueAt: NOW + HOUR_MS + 6.25 * DAY_MS });
  expect(app.wholeLog()).toHaveLength(30);
});

test('a one-day interval is 24 hours when the clocks go forward', async () => {
  moveTo('America/New_York');
  await studyAt(at('2024-03-09T09:00'));
  expect(await agendaAt(at('2024-03-10T09:00'))).toMatchObject({
    due: [],
    early: FIRST_TEN,
    fresh: NEXT_TEN,
    nextDueAt: at('2024-03-10T10:00'),
  });
});

test.each([
  ['America/New_York', '2024-11-03T00:10-04:00'],
  ['America/Santiago', '2024-04-06T00:10-03:00'],
])('the daily limit holds for all 25 hours when the clocks go back in %s', async (zone, start) => {
  moveTo(zone);
  await studyAt(at(start));
  expect((await agendaAt(at(start) + 24.5 * HOUR_MS)).fresh).toEqual([]);
  expect((await agendaAt(at(start) + 25 * HOUR_MS)).fresh).toEqual(NEXT_TEN);
});

test('in another time zone cards keep their moment, and the day is the local one', async () => {
  moveTo('Asia/Kolkata');
  const [evening, afterMidnight] = [at('2027-01-07T22:00'), at('2027-01-08T01:00')];
  await studyAt(evening);
  expect(await agendaAt(afterMidnight)).toMatchObject({ fresh: NEXT_TEN, early: FIRST_TEN });
  moveTo('Europe/London');
  expect(await agendaAt(afterMidnight)).toMatchObject({
    fresh: [],
    early: [],
    nextDueAt: evening + DAY_MS,
  });
});

test('across midnight in mid-sitting, each letter counts for the day of its grade', async () => {
  await studyAt(at('2027-01-07T23:59'), FIRST_TEN.slice(0, 6));
  const receipts = await studyAt(at('2027-01-08T00:01'), FIRST_TEN.slice(6));
  expect(app.agenda().fresh).toHaveLength(6);
  await app.deck().undo(receipts.at(-1));
  expect(app.agenda().fresh).toHaveLength(7);
});
