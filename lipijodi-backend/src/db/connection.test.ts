import { expect, test } from 'vitest';

import { holdWrites, PATIENTLY, startDatabaseProxy } from '../../testing/database-faults';
import { emptyDatabase, startInstance } from '../../testing/instances';
import { deleteData, postBatch, sampleBatch, storedEvents } from '../../testing/requests';
import { HEALTH_PATH } from '../contract';

async function startBehindProxy() {
  const database = await emptyDatabase();
  const proxy = await startDatabaseProxy(database);
  return { database, proxy, server: await startInstance(proxy) };
}

function expectRetryLater(response) {
  expect([response.status, response.headers.get('Retry-After')]).toEqual([503, '10']);
}

test('answers 503 while the database is away, and recovers with no event lost', async () => {
  const { database, proxy, server } = await startBehindProxy();
  const { installId, events } = sampleBatch(6);
  const later = { installId, events: events.slice(3) };
  await postBatch(server, { installId, events: events.slice(0, 3) });

  proxy.cut();
  expectRetryLater(await postBatch(server, later));
  expectRetryLater(await deleteData(server, installId));
  expectRetryLater(await fetch(server.url + HEALTH_PATH));

  await proxy.restore();
  expect((await fetch(server.url + HEALTH_PATH)).status).toBe(200);
  expect((await postBatch(server, later)).status).toBe(204);
  expect(await storedEvents(database, installId)).toEqual(events);
});

test('recovers when every connection is lost in the middle of a write', async () => {
  const { database, proxy, server } = await startBehindProxy();
  const batches = Array.from({ length: 15 }, () => sampleBatch(2));
  const sendAll = () => Promise.all(batches.map((batch) => postBatch(server, batch)));
  const writes = await holdWrites(database);

  const interrupted = sendAll();
  await writes.untilWaiting(10);
  proxy.cut();
  (await interrupted).forEach(expectRetryLater);

  await Promise.all([writes.release(), proxy.restore()]);
  expect((await sendAll()).filter((answer) => !answer.ok)).toEqual([]);
  expect(await database.query('select from events')).toHaveLength(30);
});

test('gives up on a connection that has gone silent, and uses a new one', async () => {
  const { database, proxy, server } = await startBehindProxy();
  const batch = sampleBatch(3);
  await fetch(server.url + HEALTH_PATH);

  proxy.mute();
  expectRetryLater(await postBatch(server, batch));

  await expect.poll(async () => (await postBatch(server, batch)).status, PATIENTLY).toBe(204);
  expect(await storedEvents(database, batch.installId)).toEqual(batch.events);
});

test('answers 503 when the database is too busy to keep up', async () => {
  const database = await emptyDatabase();
  const server = await startInstance(database);
  await holdWrites(database);

  const answers = await Promise.all(
    Array.from({ length: 40 }, () => postBatch(server, sampleBatch(1))),
  );
  answers.forEach(expectRetryLater);
});
