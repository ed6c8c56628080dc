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
const PLENTY = 1000;

/** Each action's odds, and what it does given the dice and the run's latest receipt. */
const ACTIONS = {
  grade: [16, (app, dice) => app.grade(pick(['ka', 'ma', 'na'], dice), pick(GRADES, dice))],
  quiz: [6, (app, dice) => app.deck().answer(answers('quiz', 1, dice))],
  read: [24, (app, dice) => app.deck().answer(answers('readAloud', 90, dice))],
  undo: [10, (app, _, receipt) => app.deck().undo(receipt)],
  reset: [3, (app) => app.deck().reset()],
  add: [7, (app, dice) => app.profile.addCourse(pick(ALL_PAIRS.slice(0, 3), dice))],
  switch: [4, (app, dice) => app.profile.activateCourse(pick(app.courses(), dice).id)],
  delete: [3, (app, dice) => app.profile.deleteCourse(pick(app.courses(), dice).id)],
  settings: [3, (app, dice) => app.profile.changeSettings({ newPerDay: randomInt(0, 50, dice) })],
  record: [12, (app) => app.finishQuiz()],
  toggle: [4, (app) => app.outbox.setEnabled(!app.settings().statsEnabled)],
  forget: [2, (app) => app.outbox.requestDeletion()],
};

function answers(mode, count, dice) {
  return times(count, () => ({ mode, phonemeId: 'ka', grade: pick(['again', 'good'], dice) }));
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
    const dice = seededRandom(1);
    let app = await launchOffline({});
    await app.profile.addCourse(ALL_PAIRS[0]);
    let receipt = [];
    for (let time = NOW + HOUR_MS; run.length < RUN_LENGTH; time += HOUR_MS) {
      const before = run.at(-1)?.after ?? (await stateOf(app));
      const name = app.course()
        ? pick(Object.keys(ACTIONS), dice, (key) => ACTIONS[key][0])
        : 'add';
      const step = { name, time, seed: run.length, receipt, stored: app.stored() };
      app = await launchOffline(step);
      app.storage.writesLeft = PLENTY;
      const result = await perform(app, step);
      if (Array.isArray(result)) receipt = result;
      run.push({
        ...step,
        writes: PLENTY - app.storage.writesLeft,
        before,
        after: await stateOf(app),
      });
    }
  });

  async function atEveryWrite(failuresLeft, check) {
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

  test('the run has every action change something, and cuts into each that takes several writes', () => {
    const namesOf = (steps) => [...new Set(steps.map(({ name }) => name))].sort();
    const changing = run.filter(({ before, after }) => !isDeepStrictEqual(before, after));
    expect(namesOf(changing)).toEqual(Object.keys(ACTIONS).sort());
    expect(namesOf(run.filter(({ writes }) => writes > 1))).toEqual(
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
    atEveryWrite(1, async (app, expected, where) => {
      expect(await stateOf(app), where).toEqual(expected);
      await app.load();
      expect(await stateOf(app), where).toEqual(expected);
      expect(await stateOf(await app.launchAgain()), where).toEqual(expected);
    }));

  test('killed at any write, the store reopens before or after the action, with no progress left over', () =>
    atEveryWrite(Infinity, async (app, expected, where, step) => {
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
