import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createFakeServices } from '../../../dev/stand-ins/fake-services';
import { TAMIL_TO_KANNADA } from '../../../dev/testing/cards';
import { launch, launchWithCourse } from '../../../dev/testing/running-app';
import { holdSend, queued, queueEvents, sent } from '../../../dev/testing/statistics';

const pendingIn = (app) => app.profile.getState().value.pendingDeletions;

test('nothing is recorded or sent before Start', async () => {
  const app = await launch();
  await app.finishQuiz();
  expect(app.stored()).toEqual({});
  expect(sent(app)).toEqual([]);
});

test('nothing is recorded or sent after a Start with statistics off', async () => {
  const app = await launch();
  await app.profile.addCourse(TAMIL_TO_KANNADA, { statsEnabled: false });
  await app.finishQuiz();
  expect([queued(app), sent(app)]).toEqual([[], []]);
});

test('a build with no server records nothing, and has no deletion pending', async () => {
  const app = await launchWithCourse({ ...createFakeServices(), stats: null });
  await app.finishQuiz();
  expect(queued(app)).toEqual([]);
  await app.outbox.requestDeletion();
  expect(pendingIn(app)).toEqual([]);
});

describe('with events in the queue', () => {
  let app, oldId;
  beforeEach(async () => {
    app = await launchWithCourse();
    oldId = app.settings().installId;
    await queueEvents(app, 150);
  });

  describe.each([
    ['turning off', () => app.outbox.setEnabled(false)],
    ['asking for deletion', () => app.outbox.requestDeletion()],
  ])('%s', (_, withdraw) => {
    test('clears them', async () => {
      await withdraw();
      expect(queued(app)).toEqual([]);
    });

    test('aborts the batch under way, and sends no other', async () => {
      const send = await holdSend(app);
      await withdraw();
      expect(send.signal.aborted).toBe(true);
      await send.answer('accepted');
      expect([queued(app), sent(app)]).toEqual([[], []]);
    });

    test('stops a sender that has only just started', async () => {
      await Promise.all([app.outbox.flush(), withdraw()]);
      expect(sent(app)).toEqual([]);
    });

    test('sends nothing if the app is killed before they are cleared', async () => {
      app.storage.writesLeft = 1;
      await withdraw();
      expect(queued(app)).toHaveLength(150);
      await (await app.launchAgain()).outbox.flush();
      expect([queued(app), sent(app)]).toEqual([[], []]);
    });
  });

  test.each([
    ['Settings', () => app.outbox.setEnabled(true)],
    ['onboarding', () => app.profile.addCourse(TAMIL_TO_KANNADA, { statsEnabled: true })],
  ])(
    'turning on again in %s sends only new events, even if off failed to clear',
    async (_, turnOn) => {
      Object.assign(app.storage, { writesLeft: 1, failuresLeft: 1 });
      await app.outbox.setEnabled(false);
      await turnOn();
      await app.finishQuiz(7);
      expect(sent(app)).toEqual([[7]]);
    },
  );

  test('a deletion goes first, and later events go under a new id', async () => {
    const requestDeletion = vi.spyOn(app.stats, 'requestDeletion');
    const sendEvents = vi.spyOn(app.stats, 'sendEvents');
    await app.outbox.requestDeletion();
    await app.finishQuiz(7);
    expect(requestDeletion).toHaveBeenCalledExactlyOnceWith(oldId);
    expect(requestDeletion).toHaveBeenCalledBefore(sendEvents);
    expect(app.stats.batches[0].installId).not.toBe(oldId);
    expect(pendingIn(app)).toEqual([]);
  });

  test('a deletion is sent even with statistics off', async () => {
    await app.outbox.setEnabled(false);
    await app.outbox.requestDeletion();
    await app.outbox.flush();
    expect(app.stats.deletions).toEqual([oldId]);
  });

  test.each(['offline', 'serverError', 'badRequest'])(
    '%s: a deletion stays pending until the next launch',
    async (mode) => {
      app.stats.mode = mode;
      await app.outbox.requestDeletion();
      await app.outbox.flush();
      const reopened = await app.launchAgain();
      expect(pendingIn(reopened)).toEqual([oldId]);
      app.stats.mode = 'succeed';
      await reopened.outbox.flush();
      expect(app.stats.deletions).toEqual([oldId, oldId]);
      expect(pendingIn(reopened)).toEqual([]);
    },
  );

  test('a second request does not displace one that is pending', async () => {
    await app.outbox.requestDeletion();
    const secondId = app.settings().installId;
    await app.outbox.requestDeletion();
    await app.outbox.flush();
    expect(app.stats.deletions).toEqual([oldId, secondId]);
  });
});
