import { createHash, randomUUID } from 'node:crypto';

import * as fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';

import { startScratchServer } from '../../../dev/server';
import { deleteData, postBatch, sampleBatch, storedEvents } from '../../testing/requests';
import { dataPath, HEALTH_PATH, MAX_BATCH_EVENTS } from '../contract';

const server = await startScratchServer();
const { database } = server;
afterAll(() => server.stop());

describe('POST /events', () => {
  test.each([0, 1, MAX_BATCH_EVENTS])('stores a batch of %i as it was sent', async (size) => {
    const batch = sampleBatch(size);
    expect((await postBatch(server, batch)).status).toBe(204);
    expect(await storedEvents(database, batch.installId)).toEqual(batch.events);
  });

  test('fits a full batch of events far larger than the app sends', async () => {
    const { installId, events } = sampleBatch(MAX_BATCH_EVENTS);
    const props = Object.fromEntries([...'abcdef'].map((key) => [key.repeat(32), 'v'.repeat(32)]));
    const large = events.map(({ at }) => ({ name: 'n'.repeat(64), props, at }));
    await postBatch(server, { installId, events: large });
    expect(await storedEvents(database, installId)).toEqual(large);
  });

  test('takes names and props from a newer app, and ignores its other fields', async () => {
    const installId = randomUUID();
    const event = {
      name: 'tracing_finished',
      props: { letter: 'ಕ🙂', share: 0.5, hinted: false, pen: null },
      at: '2026-01-01T00:00:00.000Z',
    };
    await postBatch(server, { installId, version: 2, events: [{ ...event, sequence: 7 }] });
    expect(await storedEvents(database, installId)).toEqual([event]);
  });

  test('stores each event once, however resends overlap or are ordered', async () => {
    const { events } = sampleBatch(12);
    await fc.assert(
      fc.asyncProperty(fc.array(fc.shuffledSubarray(events), { maxLength: 5 }), async (sends) => {
        const installId = randomUUID();
        const answers = await Promise.all(
          sends.map((sent) => postBatch(server, { installId, events: sent })),
        );
        expect(answers.filter((answer) => !answer.ok)).toEqual([]);
        expect(await storedEvents(database, installId)).toEqual(
          events.filter((event) => sends.flat().includes(event)),
        );
      }),
      { numRuns: 40 },
    );
  });

  test('keeps events that differ in any field, but not in the order of their props', async () => {
    const [installId, otherId] = [randomUUID(), randomUUID()];
    const event = { name: 'quiz_finished', props: { a: 1, b: 2 }, at: '2026-01-01T00:00:00Z' };
    const changes = [
      {},
      { name: 'review_finished' },
      { at: '2026-01-01T00:00:00.000001Z' },
      { props: { a: 1, b: 3 } },
      { props: { a: 1, b: '2' } },
      { props: { a: 1, b: 2, c: null } },
    ];
    await postBatch(server, {
      installId,
      events: changes.map((change) => ({ ...event, ...change })),
    });
    await postBatch(server, { installId, events: [{ ...event, props: { b: 2, a: 1 } }] });
    await postBatch(server, { installId: otherId, events: [event] });
    expect(await storedEvents(database, installId)).toHaveLength(changes.length);
    expect(await storedEvents(database, otherId)).toHaveLength(1);
  });

  test('limits one install with 503, but not its neighbour or its deletion', async () => {
    const { installId, events } = sampleBatch(21);
    for (const event of events.slice(0, 20))
      await postBatch(server, { installId, events: [event] });

    const refused = await postBatch(server, { installId, events });
    expect(refused.status).toBe(503);
    expect(refused.headers.get('Retry-After')).toBe('10');
    expect(await storedEvents(database, installId)).toHaveLength(20);
    expect((await postBatch(server, sampleBatch(1))).status).toBe(204);
    expect((await deleteData(server, installId)).status).toBe(204);
  });
});

describe('DELETE /data/{installId}', () => {
  test('removes that install alone, and keeps only a hash of its id', async () => {
    const [mine, theirs] = [sampleBatch(3), sampleBatch(3)];
    await Promise.all([postBatch(server, mine), postBatch(server, theirs)]);

    expect((await deleteData(server, mine.installId)).status).toBe(204);
    expect(await storedEvents(database, mine.installId)).toEqual([]);
    expect(await storedEvents(database, theirs.installId)).toEqual(theirs.events);
    expect(await database.query('select * from tombstones')).toContainEqual({
      install_hash: createHash('sha256').update(mine.installId).digest('hex'),
      received_at: expect.any(Date),
    });
  });

  test('succeeds for an unknown install, and when repeated', async () => {
    const installId = randomUUID();
    expect((await deleteData(server, installId)).status).toBe(204);
    expect((await deleteData(server, installId)).status).toBe(204);
  });

  test('discards a later batch, whatever the case of its id', async () => {
    const batch = sampleBatch(3);
    const upperCase = batch.installId.toUpperCase();
    await deleteData(server, upperCase);
    expect((await postBatch(server, batch)).status).toBe(204);
    expect((await postBatch(server, { ...batch, installId: upperCase })).status).toBe(204);
    expect(await storedEvents(database, batch.installId)).toEqual([]);
  });
});

test('GET /health answers, with security headers', async () => {
  const response = await fetch(server.url + HEALTH_PATH);
  expect(await response.json()).toEqual({ status: 'ok' });
  expect(response.headers.get('X-Content-Type-Options')).toBe('nosniff');
  expect(response.headers.has('Strict-Transport-Security')).toBe(true);
  expect(response.headers.has('X-Powered-By')).toBe(false);
});

test('a web app on another origin may delete, and may read a refusal', async () => {
  const preflight = await fetch(server.url + dataPath(randomUUID()), {
    method: 'OPTIONS',
    headers: { Origin: 'https://app.example', 'Access-Control-Request-Method': 'DELETE' },
  });
  expect(preflight.headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(preflight.headers.get('Access-Control-Allow-Methods')).toContain('DELETE');

  const refusal = await deleteData(server, 'me');
  expect(refusal.headers.get('Access-Control-Allow-Origin')).toBe('*');
});
