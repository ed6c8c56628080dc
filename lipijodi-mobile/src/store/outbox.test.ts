import { setImmediate } from 'node:timers/promises';

import { MAX_BODY_BYTES } from 'lipijodi-backend/contract';
import { beforeEach, expect, test } from 'vitest';

import { createFakeServices } from '../../../dev/stand-ins/fake-services';
import { createFakeStatsClient } from '../../../dev/stand-ins/fake-stats-client';
import { NOW, times } from '../../../dev/testing/cards';
import { launchWithCourse } from '../../../dev/testing/running-app';
import { holdSend, queued, queueEvents, sent } from '../../../dev/testing/statistics';
import { eventBatchSchema } from '../../../lipijodi-backend/src/wire-schemas';

let app;
beforeEach(async () => {
  app = await launchWithCourse({ ...createFakeServices(), stats: createFakeStatsClient(0) });
});

const range = (from, count) => times(count, (index) => from + index);

test('an event is sent with its scripts, counts and time, and nothing else', async () => {
  await app.finishQuiz(8);
  const props = { known: 'taml', target: 'knda', answered: 10, correct: 8 };
  const events = [{ name: 'quiz_finished', props, at: new Date(NOW + 1).toISOString() }];
  expect(app.stats.batches).toEqual([{ installId: app.settings().installId, events }]);
  expect(queued(app)).toEqual([]);
});

test('recording an event starts the sender', async () => {
  await app.outbox.record({ name: 'course_started', pair: app.course(), counts: {} });
  await setImmediate();
  expect(app.stats.batches).toHaveLength(1);
});

test('the queue goes out oldest first, in batches of 100', async () => {
  await queueEvents(app, 250);
  await app.outbox.flush();
  expect(sent(app)).toEqual([range(0, 100), range(100, 100), range(200, 50)]);
  expect(queued(app)).toEqual([]);
});

test('the queue holds 500 events, and drops the oldest', async () => {
  app.stats.mode = 'offline';
  await queueEvents(app, 500);
  await app.finishQuiz(500);
  expect(queued(app)).toEqual(range(1, 500));
});

test.each(['offline', 'timeOut', 'serverError'])(
  '%s: events wait for the next launch',
  async (mode) => {
    app.stats.mode = mode;
    await queueEvents(app, 101);
    await app.outbox.flush();
    expect(queued(app)).toHaveLength(101);
    app.stats.mode = 'succeed';
    await (await app.launchAgain()).outbox.flush();
    expect(sent(app)).toEqual([range(0, 100), range(0, 100), [100]]);
  },
);

test('a refused batch is dropped, and the next is still tried', async () => {
  await queueEvents(app, 101);
  app.stats.mode = 'offline';
  await (await holdSend(app)).answer('refused');
  expect(queued(app)).toEqual([100]);
  expect(sent(app)[0]).toEqual([100]);
});

test('there is one sender at a time', async () => {
  await queueEvents(app, 2);
  await Promise.all(times(3, app.outbox.flush));
  expect(sent(app)).toEqual([[0, 1]]);
});

test('a full queue that moves while a batch is out loses no unsent event', async () => {
  await queueEvents(app, 500);
  const send = await holdSend(app);
  void app.finishQuiz(500);
  await setImmediate();
  await send.answer('accepted');
  expect(sent(app).flat()).toEqual(range(100, 401));
});

test('a grade does not wait for the network', async () => {
  await queueEvents(app, 1);
  await holdSend(app);
  await app.grade('ka');
  expect(app.cards().ka.reps).toBe(1);
});

test('a batch that cannot be marked as sent goes again later, not in a loop', async () => {
  await queueEvents(app, 1);
  app.storage.writesLeft = 0;
  await app.outbox.flush();
  await (await app.launchAgain()).outbox.flush();
  expect(sent(app)).toEqual([[0], [0]]);
  expect(queued(app)).toEqual([]);
});

test('a full batch of the largest events fits the server’s limit and passes its schema', async () => {
  const most = Number.MAX_SAFE_INTEGER;
  const counts = { answered: most, correct: most, introduced: most };
  const record = () => app.outbox.record({ name: 'review_finished', pair: app.course(), counts });
  await Promise.all(times(100, record));
  await app.outbox.flush();
  const [batch] = app.stats.batches;
  expect(batch.events).toHaveLength(100);
  expect(Buffer.byteLength(JSON.stringify(batch))).toBeLessThan(MAX_BODY_BYTES);
  expect(eventBatchSchema.parse(batch)).toEqual(batch);
});
