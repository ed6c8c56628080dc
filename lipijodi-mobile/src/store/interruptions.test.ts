import { isDeepStrictEqual } from 'node:util';

import { beforeAll, describe, expect, test } from 'vitest';

import { GRADES } from '@/learning/card';
import { pick, randomInt } from '@/learning/random';

import { createFakeServices } from '../../../dev/stand-ins/fake-services';
import { createIosStorage } from '../../../dev/stand-ins/ios-storage';
import { createMemoryStorage } from '../../../dev/stand-ins/memory-storage';
import { seededRandom } from '../../../dev/stand-ins/seeded-random';
import { ALL_PAIRS, HOUR_MS, NOW, times } from '../../../dev/testing/cards';
import { launch } from '../../../dev/testing/running-app';

const RUN_LENGTH = 300;
const WRITE_BUDGET = 1000;

/** Each action's weight, and its function of the app, a random source and the latest receipt. */
const ACTIONS = {
  grade: [16, (app, random) => app.grade(pick(['ka', 'ma', 'na'], random), pick(GRADES, random))],
  quiz: [6, (app, random) => app.deck().answer(answers('quiz', 1, random))],
  read: [24, (app, random) => app.deck().answer(answers('readAloud', 90, random))],
  undo: [10, (app, _, receipt) => app.deck().undo(receipt)],
  reset: [3, (app) => app.deck().reset()],
  add: [7, (app, random) => app.profile.addCourse(pick(ALL_PAIRS.slice(0, 3), random))],
  switch: [4, (app, random) => app.profile.activateCourse(pick(app.courses(), random).id)],
  delete: [3, (app, random) => app.profile.deleteCourse(pick(app.courses(), random).id)],
  settings: [
    3,
    (app, random) => app.profile.changeSettings({ newPerDay: randomInt(0, 50, random) }),
  ],
  record: [12, (app) => app.finishQuiz()],
  toggle: [4, (app) => app.outbox.setEnabled(!app.settings().statsEnabled)],
  forget: [2, (app) => app.outbox.requestDeletion()],
};

function answers(mode, count, random) {
  return times(count, () => ({ mode, phonemeId: 'ka', grade: pick(['again', 'good'], random) }));
}

const perform = (app, { name, seed, receipt }) =>
  ACTIONS[name][1](app, seededRandom(seed), receipt);

/** All that a learner has. */
const shownBy = (app) => ({
  profile: app.profile.getState().value,
  faults: [app.profile, ...app.courses().map(app.deckOf)].flatMap(
    (one) => one.getState().fault ?? [],
  ),
  cards: JSON.parse(JSON.stringify(app.courses().map((course) => app.cards(course)))),
  logs: JSON.stringify(app.courses().map((course) => app.wholeLog(course))),
});

/** That, and the events that would be sent. */
async function stateOf(app) {
  app.stats.batches.length = 0;
  await app.outbox.flush();
  return { ...shownBy(app), batches: [...app.stats.batches] };
}

describe.each([
  ['atomic storage', createMemoryStorage],
  ['iOS storage', createIosStorage],
])('on %s', (_, createStorage) => {
  function launchOffline({ stored, time }) {
    const device = { ...createFakeServices({ time }), storage: createStorage(stored) };
    device.stats.mode = 'offline';
    return launch(device);
  }

  /** An undisturbed run. Each step can be played again from the storage that it began with. */
  const run = [];

  beforeAll(async () => {
    const random = seededRandom(1);
    let app = await launchOffline({});
    await app.profile.addCourse(ALL_PAIRS[0]);
    let receipt = [];
    for (let time = NOW + HOUR_MS; run.length < RUN_LENGTH; time += HOUR_MS) {
      const before = run.at(-1)?.after ?? (await stateOf(app));
      const name = app.course()
        ? pick(Object.keys(ACTIONS), random, (key) => ACTIONS[key][0])
        : 'add';
      const step = { name, time, seed: run.length, receipt, stored: app.stored() };
      app = await launchOffline(step);
      app.storage.writesLeft = WRITE_BUDGET;
      const result = await perform(app, step);
      if (Array.isArray(result)) receipt = result;
      run.push({
        ...step,
        writes: WRITE_BUDGET - app.storage.writesLeft,
        before,
        after: await stateOf(app),
      });
    }
  });

  async function forEachFailedWrite(failuresLeft, check) {
    for (const [index, step] of run.entries()) {
      for (let writesLeft = 0; writesLeft < step.writes; writesLeft += 1) {
        const app = await launchOffline(step);
        Object.assign(app.storage, { writesLeft, failuresLeft });
        const [{ status }] = await Promise.allSettled([perform(app, step)]);
        // Recording an event never reports a failure, so that practice is not disturbed.
        const isDone = status === 'fulfilled' && step.name !== 'record';
        await check(
          app,
          isDone ? step.after : step.before,
          `${step.name} ${index}, write ${writesLeft}`,
          step,
        );
      }
    }
  }

  const getActionNames = (steps) => [...new Set(steps.map(({ name }) => name))].sort();

  test('every action changes the state at least once in the run', () => {
    const changingSteps = run.filter(({ before, after }) => !isDeepStrictEqual(before, after));
    expect(getActionNames(changingSteps)).toEqual(Object.keys(ACTIONS).sort());
  });

  test('the run covers every action that takes more than one write', () => {
    expect(getActionNames(run.filter(({ writes }) => writes > 1))).toEqual(
      expect.arrayContaining([
        'add',
        'delete',
        'forget',
        'grade',
        'quiz',
        'read',
        'reset',
        'toggle',
      ]),
    );
  });

  test('when any one write fails, memory shows the action whole or, if it was refused, not at all', () =>
    forEachFailedWrite(1, async (app, expected, where) => {
      expect(await stateOf(app), where).toEqual(expected);
      await app.load();
      expect(await stateOf(app), where).toEqual(expected);
      expect(await stateOf(await app.launchAgain()), where).toEqual(expected);
    }));

  test('killed at any write, the store reopens before or after the action, with no progress left over', () =>
    forEachFailedWrite(Infinity, async (app, expected, where, step) => {
      const reopened = await app.launchAgain();
      expect(await stateOf(reopened), where).toEqual({ ...expected, faults: [] });
      const courseKeys = Object.keys(reopened.stored()).filter((key) => key.includes(':course:'));
      const listedKeys = reopened.courses().flatMap(reopened.keysOf);
      const orphanKeys = courseKeys.filter((key) => !listedKeys.includes(key));
      // An interrupted addition may leave the blank deck that it writes first.
      expect(orphanKeys.length, where).toBeLessThanOrEqual(step.name === 'add' ? 1 : 0);
    }));

  test.each([0, 1, 2])(
    'killed at write %d of Start, the app reopens at onboarding',
    async (writeIndex) => {
      const app = await launchOffline({});
      app.storage.writesLeft = writeIndex;
      await expect(app.profile.addCourse(ALL_PAIRS[0])).rejects.toThrow();
      expect((await app.launchAgain()).profile.getState()).toMatchObject({
        fault: null,
        value: { courses: [], settings: { onboarded: false } },
      });
    },
  );
});
