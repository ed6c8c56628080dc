import { beforeEach, describe, expect, test, vi } from 'vitest';

import { deckKey, OUTBOX_KEY, PROFILE_KEY } from '@/store/keys';

import { DEVANAGARI_TO_BENGALI, TAMIL_TO_KANNADA } from '../../../dev/testing/cards';
import { fillLog, launchWithCourse } from '../../../dev/testing/running-app';

/** Two courses, an event waiting, and a sealed page in the active course, which was once reset. */
let app;
beforeEach(async () => {
  app = await launchWithCourse();
  app.stats.mode = 'offline';
  await app.grade('ma');
  await app.profile.addCourse(DEVANAGARI_TO_BENGALI, { newPerDay: 5 });
  await app.deck().reset();
  await app.grade('ka');
  await fillLog(app, 400);
  await app.finishQuiz();
  app.stats.batches.length = 0;
});

describe.each([
  ['cut short', 'damaged', (text) => text.slice(0, -20)],
  ['empty', 'damaged', () => ''],
  ['of the wrong shape', 'damaged', () => '{"version":1,"cards":7,"courses":7,"events":7}'],
  ['from a newer version', 'newer', (text) => text.replace('"version":1', '"version":2')],
])('a value that is %s', (_, fault, spoil) => {
  async function launchSpoiled(key) {
    app.storage.values.set(key, spoil(app.stored()[key]));
    return { stored: app.stored(), reopened: await app.launchAgain() };
  }

  test('in a course is reported, and neither it nor its log is touched', async () => {
    const { stored, reopened } = await launchSpoiled(deckKey(app.course()));
    expect(reopened.deck().getState().fault).toBe(fault);
    await expect(reopened.grade('ka')).rejects.toThrow(fault);
    expect(reopened.stored()).toEqual(stored);
  });

  test('in a course leaves the others usable', async () => {
    const { reopened } = await launchSpoiled(deckKey(app.course()));
    await reopened.profile.activateCourse(reopened.courses()[0].id);
    await reopened.grade('na');
    expect(Object.keys(reopened.cards())).toEqual(['ma', 'na']);
  });

  test('in a course gives way to a reset', async () => {
    const { reopened } = await launchSpoiled(deckKey(app.course()));
    await reopened.deck().reset();
    await reopened.grade('na');
    expect(Object.keys(reopened.cards())).toEqual(['na']);
  });

  test('in the profile is reported, and nothing is written or sent', async () => {
    const { stored, reopened } = await launchSpoiled(PROFILE_KEY);
    expect(reopened.profile.getState().fault).toBe(fault);
    await expect(reopened.profile.addCourse(TAMIL_TO_KANNADA)).rejects.toThrow(fault);
    await reopened.finishQuiz();
    expect(reopened.stored()).toEqual(stored);
    expect(reopened.stats.batches).toEqual([]);
  });

  test('in the profile can be rebuilt, with every course’s progress and statistics off', async () => {
    const { reopened } = await launchSpoiled(PROFILE_KEY);
    await reopened.profile.rebuild();
    await vi.waitUntil(() => reopened.deck().getState().loaded, { interval: 1 });
    expect(reopened.courses()).toMatchObject([TAMIL_TO_KANNADA, DEVANAGARI_TO_BENGALI]);
    for (const course of app.courses()) {
      expect(reopened.cards(course)).toEqual(app.cards(course));
      expect(reopened.wholeLog(course)).toEqual(app.wholeLog(course));
    }
    expect(reopened.settings()).toMatchObject({ newPerDay: 10, statsEnabled: false });
  });

  test('in the queue is reported and left alone', async () => {
    const { stored, reopened } = await launchSpoiled(OUTBOX_KEY);
    await reopened.finishQuiz();
    expect(reopened.outbox.getState().fault).toBe(fault);
    expect(reopened.stored()).toEqual(stored);
  });

  test('in the queue is cleared by turning statistics off and on', async () => {
    const { reopened } = await launchSpoiled(OUTBOX_KEY);
    await reopened.outbox.flush();
    await reopened.outbox.setEnabled(false);
    await reopened.outbox.setEnabled(true);
    expect(reopened.outbox.getState()).toMatchObject({ fault: null, value: { events: [] } });
  });
});

test('a missing profile is damaged while a deck exists', async () => {
  app.storage.values.delete(PROFILE_KEY);
  expect((await app.launchAgain()).profile.getState().fault).toBe('damaged');
});

test('a missing deck is damaged while its course is listed', async () => {
  app.storage.values.delete(deckKey(app.course()));
  expect((await app.launchAgain()).deck().getState().fault).toBe('damaged');
});

test('a read that fails is not taken for a fresh install, and trying again recovers', async () => {
  vi.spyOn(app.storage, 'getItem').mockRejectedValueOnce(new Error('Busy'));
  const reopened = await app.launchAgain();
  expect(reopened.profile.getState().fault).toBe('damaged');
  await reopened.load();
  expect(reopened.profile.getState().fault).toBeNull();
  expect(reopened.cards()).toEqual(app.cards());
});

test('rebuilding keeps a profile that turns out to be readable', async () => {
  vi.spyOn(app.storage, 'getItem').mockRejectedValueOnce(new Error('Busy'));
  const reopened = await app.launchAgain();
  await reopened.profile.rebuild();
  expect(reopened.profile.getState()).toEqual(app.profile.getState());
});

test('after a rebuild, a half-deleted course does not hide the one that replaced it', async () => {
  const leftover = { ...app.course(), id: app.newId() };
  app.storage.values.set(deckKey(leftover), app.stored()[deckKey(app.course())]);
  app.storage.values.set(PROFILE_KEY, '{');
  const reopened = await app.launchAgain();
  await reopened.profile.rebuild();
  const ids = (courses) => courses.map(({ id }) => id);
  expect(ids(reopened.courses())).toEqual(ids([...app.courses(), leftover]));
});

test('after a rebuild, the statistics sent before it can still be deleted', async () => {
  const { installId } = app.settings();
  app.storage.values.set(PROFILE_KEY, '{');
  const reopened = await app.launchAgain();
  await reopened.profile.rebuild();
  await reopened.outbox.requestDeletion();
  await reopened.outbox.flush();
  expect(reopened.stats.deletions).toEqual([installId]);
});

test('a read that fails while statistics are sent does not interrupt practice', async () => {
  vi.spyOn(app.storage, 'getItem').mockRejectedValue(new Error('Busy'));
  await app.finishQuiz();
  expect(app.profile.getState().fault).toBeNull();
});
