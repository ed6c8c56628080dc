import { once } from 'node:events';
import { connect } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { buildRelease, spawnServer, startScratchServer } from '../../dev/server';
import { holdWrites, PATIENTLY, startDatabaseProxy } from '../testing/database-faults';
import { emptyDatabase, startInstance } from '../testing/instances';
import { postBatch, sampleBatch, storedEvents } from '../testing/requests';

const expectOneLine = (settings, line) =>
  expect(spawnServer(settings)).rejects.toThrow(
    new RegExp(`^The server exited with 1: ${line}.*\n$`),
  );

test('the release build migrates an empty database and stores a batch', async () => {
  const server = await startScratchServer(0, buildRelease());
  onTestFinished(server.stop);
  const batch = sampleBatch(3);
  await postBatch(server, batch);
  expect(await storedEvents(server.database, batch.installId)).toEqual(batch.events);
});

test('a missing setting gets one line', async () => {
  await expectOneLine({ DATABASE_URL: undefined }, 'DATABASE_URL is missing');
});

test('a database that is malformed or does not answer gets one line', async () => {
  const proxy = await startDatabaseProxy(await emptyDatabase());
  proxy.cut();
  await expectOneLine(
    { DATABASE_URL: proxy.url },
    'Cannot use the database at DATABASE_URL .*ECONNREFUSED',
  );
  await expectOneLine(
    { DATABASE_URL: 'postgres://127.0.0.1:port' },
    'Cannot use the database at DATABASE_URL .*Invalid URL',
  );
});

test('a port that is taken gets one line', async () => {
  const database = await emptyDatabase();
  const { port } = new URL((await startInstance(database)).url);
  await expectOneLine(
    { DATABASE_URL: database.url, PORT: port },
    `Cannot listen on PORT ${port} .*in use`,
  );
});

test('on SIGTERM it takes no new request, finishes the one under way and exits with 0', async () => {
  const database = await emptyDatabase();
  const server = await startInstance(database);
  const batch = sampleBatch(3);
  const writes = await holdWrites(database);
  const underWay = postBatch(server, batch);
  await writes.untilWaiting(1);

  const exitCode = server.stop();
  await expect.poll(server.output, PATIENTLY).toContain('stopping');
  await expect(postBatch(server, sampleBatch(1))).rejects.toThrow('fetch failed');

  await writes.release();
  expect((await underWay).status).toBe(204);
  expect(await exitCode).toBe(0);
  expect(await storedEvents(database, batch.installId)).toEqual(batch.events);
});

test('a connection that never sends a request does not hold up the shutdown', async () => {
  const server = await startInstance(await emptyDatabase());
  const { hostname, port } = new URL(server.url);
  await once(connect(Number(port), hostname).resume(), 'connect');
  await postBatch(server, sampleBatch(1));
  expect(await server.stop()).toBe(0);
});
