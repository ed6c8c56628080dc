import { beforeEach, describe, expect, test, vi } from 'vitest';

import { deckKey, OUTBOX_KEY, PROFILE_KEY } from '@/store/keys';

import { createFakeServices } from '../../../dev/stand-ins/fake-services';
import { createIosStorage } from '../../../dev/stand-ins/ios-storage';
import { ALL_PAIRS, DEVANAGARI_TO_BENGALI } from '../../../dev/testing/cards';
import { fillLog, launchWithCourse } from '../../../dev/testing/running-app';
import { queued, queueEvents } from '../../../dev/testing/statistics';

let app;
beforeEach(async () => {
  app = await launchWithCourse({ ...createFakeServices(), storage: createIosStorage() });
  await app.grade('ma');
});

/** The launch's first read of the file of `key` fails. */
function relaunchWithReadFailure(key) {
  app.storage.failNextRead(key);
  return app.launchAgain();
}

async function runWithFullDisk(action) {
  app.storage.writesLeft = 0;
  await expect(action()).rejects.toThrow('The disk is full.');
  app.storage.writesLeft = Infinity;
}

describe('a deck whose read fails at launch', () => {
  beforeEach(async () => {
    await fillLog(app, 400);
    app = await relaunchWithReadFailure(deckKey(app.course()));
  });

  test('is still damaged after a retry', async () => {
    await app.load();
    expect(app.deck().getState().fault).toBe('damaged');
  });

  test('rejects a grade, and is intact after a relaunch', async () => {
    await expect(app.grade('ka')).rejects.toThrow();
    expect((await app.launchAgain()).wholeLog()).toHaveLength(401);
  });

  test('is damaged, not blank, after a manifest write and a relaunch', async () => {
    await app.profile.changeSettings({ newPerDay: 5 });
    expect((await app.launchAgain()).deck().getState().fault).toBe('damaged');
  });

  test('accepts grades after a reset', async () => {
    await app.deck().reset();
    await app.grade('ka');
    expect(Object.keys(app.cards())).toEqual(['ka']);
  });

  test('is still damaged after a failed reset', async () => {
    await runWithFullDisk(() => app.deck().reset());
    await app.load();
    expect(app.deck().getState().fault).toBe('damaged');
  });
});

test('a deck whose read fails after launch is restored from memory', async () => {
  await fillLog(app, 400);
  app.storage.failNextRead(deckKey(app.course()));
  await app.load();
  await app.profile.changeSettings({ newPerDay: 5 });
  expect((await app.launchAgain()).wholeLog()).toHaveLength(401);
});

describe('a profile whose read fails at launch', () => {
  beforeEach(async () => {
    for (const pair of ALL_PAIRS) await app.profile.addCourse(pair);
    app = await relaunchWithReadFailure(PROFILE_KEY);
  });

  test('is still damaged after a retry', async () => {
    await app.load();
    expect(app.profile.getState().fault).toBe('damaged');
  });

  test('can be rebuilt', async () => {
    await app.profile.rebuild();
    expect(app.courses()).toHaveLength(ALL_PAIRS.length);
  });
});

test('a queue whose read fails is not overwritten by the next event', async () => {
  await queueEvents(app, 50);
  app = await relaunchWithReadFailure(OUTBOX_KEY);
  await app.outbox.flush();
  await app.finishQuiz();
  expect(queued(app)).toHaveLength(50);
});

describe.each([
  ['in the manifest', 0],
  ['in a file', 400],
])('a deck stored %s', (_, rowCount) => {
  beforeEach(() => fillLog(app, rowCount));

  test('counts one lapse when a failed Again is retried', async () => {
    await runWithFullDisk(() => app.grade('ka', 'again'));
    await app.grade('ka', 'again');
    expect(app.cards().ka.lapses).toBe(1);
  });

  test('reads back unchanged after a failed reset', async () => {
    await runWithFullDisk(() => app.deck().reset());
    await app.load();
    expect(Object.keys(app.cards())).toEqual(['ma']);
  });

  test('is unchanged on disk after a failed reset and a manifest write', async () => {
    await runWithFullDisk(() => app.deck().reset());
    await app.profile.changeSettings({ newPerDay: 5 });
    expect(Object.keys((await app.launchAgain()).cards())).toEqual(['ma']);
  });
});

test('a failed course deletion is not persisted by a later write', async () => {
  await runWithFullDisk(() => app.profile.deleteCourse(app.course().id));
  await app.grade('ka');
  expect((await app.launchAgain()).courses()).toHaveLength(1);
});

test('a failed course addition is not persisted by a later write', async () => {
  const expected = app.stored();
  await runWithFullDisk(() => app.profile.addCourse(DEVANAGARI_TO_BENGALI));
  await app.profile.activateCourse(app.course().id);
  expect(app.stored()).toEqual(expected);
});

describe('without a failure', () => {
  test('a grade reads only its deck, once', async () => {
    const getItem = vi.spyOn(app.storage, 'getItem');
    await app.grade('ka');
    expect(getItem).toHaveBeenCalledExactlyOnceWith(deckKey(app.course()));
  });

  test('a returning launch does not list the keys', async () => {
    const getAllKeys = vi.spyOn(app.storage, 'getAllKeys');
    await app.launchAgain();
    expect(getAllKeys).not.toHaveBeenCalled();
  });
});
