import { beforeEach, expect, test } from 'vitest';

import { countMastery } from '@/learning/mastery';
// What release 1.0 left on phones. It never changes: a new format adds a fixture of its own.
import stored from '@/store/fixtures/store-1.0.json';

import { createFakeServices } from '../../../dev/stand-ins/fake-services';
import { launch } from '../../../dev/testing/running-app';

const KANNADA = {
  id: '03c357df-86d2-436a-861f-50cee4114087',
  knownScript: 'taml',
  targetScript: 'knda',
  createdAt: 1796095800000,
};
const BENGALI = {
  id: '777e1e53-f687-464f-8326-635da72f3f54',
  knownScript: 'deva',
  targetScript: 'beng',
  createdAt: 1797823800000,
};
const INSTALL_ID = '2a07c3d8-0012-4735-8cc8-e5fb3acf8d0f';

let app;
beforeEach(async () => {
  app = await launch(createFakeServices({ stored }));
});

test('a 1.0 store opens with its settings and courses', () => {
  expect(app.settings()).toEqual({
    newPerDay: 15,
    speechRate: 0.8,
    statsEnabled: true,
    installId: INSTALL_ID,
    onboarded: true,
  });
  expect(app.courses()).toEqual([KANNADA, BENGALI]);
  expect(app.course()).toEqual(BENGALI);
});

test('its cards keep their letters and schedules', () => {
  expect(countMastery('knda', app.cards(KANNADA))).toMatchObject({
    learning: 5,
    young: 42,
    mastered: 15,
  });
  expect(app.cards(KANNADA)['sign-aa']).toEqual({
    state: 'review',
    ease: 2.5,
    intervalDays: 25.8375,
    dueAt: 1800056160000,
    reps: 4,
    lapses: 0,
    lastGrade: 3,
    startedAt: 1796095800000,
    taught: true,
    lastCarrierId: 'ma',
  });
  expect(app.agenda().due).toEqual(['ra', 'ka']);
});

test('its log starts in the sealed page', () => {
  const log = app.wholeLog(KANNADA);
  expect(log).toHaveLength(303);
  expect(log[0]).toEqual(['ma', 1, 0, 1796095800000]);
});

test('a new grade follows its rows of all three modes', async () => {
  await app.grade('ka', 'easy');
  expect(app.wholeLog()).toEqual([
    ['ka', 3, 0, 1797823805000],
    ['ra', 1, 1, 1797823810000],
    ['ma', 3, 2, 1797823815000],
    ['ka', 4, 0, app.now()],
  ]);
});

test('its pending deletion and queued events are sent', async () => {
  await app.outbox.flush();
  expect(app.stats.deletions).toEqual(['842dbc48-fd72-4c49-8c3b-46d1eb3e1fe0']);
  const events = [
    {
      name: 'review_finished',
      props: { known: 'taml', target: 'knda', answered: 12, correct: 11, introduced: 0 },
      at: '2026-12-21T03:30:15.000Z',
    },
    {
      name: 'quiz_finished',
      props: { known: 'deva', target: 'beng', answered: 10, correct: 9 },
      at: '2026-12-21T03:31:15.000Z',
    },
  ];
  expect(app.stats.batches).toEqual([{ installId: INSTALL_ID, events }]);
});
