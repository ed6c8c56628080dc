import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { startScratchServer } from '../../../dev/server';
import { deleteData, postBatch, postBody, sampleBatch, storedEvents } from '../../testing/requests';
import { MAX_BATCH_EVENTS, MAX_BODY_BYTES } from '../contract';

const server = await startScratchServer();
afterAll(() => server.stop());

const batch = sampleBatch(1);
const [good] = batch.events;
const batchWith = (change) => JSON.stringify({ ...batch, ...change });
const eventWith = (change) => batchWith({ events: [good, { ...good, ...change }] });
const postEvent = (change) =>
  postBatch(server, { installId: randomUUID(), events: [{ ...good, ...change }] });

async function expectRefusal(response, status, cause) {
  expect(response.status).toBe(status);
  expect((await response.json()).error).toContain(cause);
  expect(await storedEvents(server.database, batch.installId)).toEqual([]);
}

test.each([
  ['broken JSON', batchWith({}).slice(0, -5), 'JSON'],
  ['an empty body', '', 'installId'],
  ['a list for a body', '[]', 'body'],
  ['bytes that are not UTF-8', Buffer.from(eventWith({ name: 'é' }), 'latin1'), 'UTF-8'],
  ['a bad install id', batchWith({ installId: 'me' }), 'installId: must be a UUID'],
  ['no events', batchWith({ events: undefined }), 'events'],
  ['too many events', batchWith({ events: Array(MAX_BATCH_EVENTS + 1).fill(good) }), 'at most 100'],
  ['a day that does not exist', eventWith({ at: '2026-02-29T00:00:00Z' }), 'events.1.at'],
  ['a time with no zone', eventWith({ at: '2026-01-01T00:00:00' }), 'ISO 8601'],
  ['the year 0', eventWith({ at: '0000-01-01T00:00:00Z' }), 'year 0001'],
  ['an impossible zone', eventWith({ at: '2026-01-01T00:00:00+16:00' }), '16 hours'],
  ['nanoseconds', eventWith({ at: '2026-01-01T00:00:00.000000001Z' }), 'six decimals'],
  ['an empty name', eventWith({ name: '' }), 'events.1.name: must not be empty'],
  ['a long name', eventWith({ name: 'n'.repeat(65) }), 'at most 64'],
  ['NUL in a name', eventWith({ name: 'a\0' }), 'NUL'],
  ['NUL in a key', eventWith({ props: { 'a\0': 1 } }), 'NUL'],
  ['NUL in a value', eventWith({ props: { a: '\0' } }), 'NUL'],
  ['a lone surrogate in a name', eventWith({ name: '\ud83d' }), 'surrogate'],
  ['a lone surrogate in a key', eventWith({ props: { '\ude42': 1 } }), 'surrogate'],
  ['a lone surrogate in a value', eventWith({ props: { a: '\ude42\ud83d' } }), 'surrogate'],
  ['nested props', eventWith({ props: { a: { b: 1 } } }), 'events.1.props.a: must be a string'],
  ['very deep props', batchWith({}).replace('"taml"', '['.repeat(3e4) + ']'.repeat(3e4)), 'known'],
  ['an infinite number', batchWith({}).replace('"taml"', '1e999'), 'events.0.props.known'],
  ['a list for props', eventWith({ props: [] }), 'props: must be an object'],
  ['too many props', eventWith({ props: { ...Array(17).fill(0) } }), 'at most 16'],
  ['a prop named __proto__', eventWith({ props: { ['__proto__']: 1 } }), '__proto__'],
])('400 for %s', async (_case, body, cause) => {
  await expectRefusal(await postBody(server, body), 400, cause);
});

test('413 from one byte over the limit, with or without a declared length', async () => {
  const body = batchWith({}).padEnd(MAX_BODY_BYTES + 1);
  await expectRefusal(await postBody(server, body), 413, 'too large');
  const chunked = await postBody(server, new Blob([body]).stream(), { duplex: 'half' });
  await expectRefusal(chunked, 413, 'too large');

  const atLimit = JSON.stringify(sampleBatch(1)).padEnd(MAX_BODY_BYTES);
  expect((await postBody(server, atLimit)).status).toBe(204);
});

test.each([
  [{}, 'application/json'],
  [{ 'Content-Type': 'text/plain' }, 'application/json'],
  [{ 'Content-Type': 'application/json; charset=latin1' }, 'charset'],
  [{ 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' }, 'encoding'],
])('415 for the headers %j', async (headers, cause) => {
  await expectRefusal(await postBody(server, Buffer.from(batchWith({})), { headers }), 415, cause);
});

test.each([
  ['me', 400, 'installId: must be a UUID'],
  ['%00', 400, 'installId: must be a UUID'],
  ['%zz', 400, 'decode'],
  ['', 404, 'no such route'],
])('a deletion for "%s" gets %i', async (installId, status, cause) => {
  await expectRefusal(await deleteData(server, installId), status, cause);
});

test.each([
  '0001-01-01T00:00:00+15:59',
  '1970-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.999999-15:59',
])('accepts a clock that says %s', async (at) => {
  expect((await postEvent({ at })).status).toBe(204);
});

const digits = (width, max) => fc.nat(max).map((value) => String(value).padStart(width, '0'));
const dateLike = fc
  .tuple(
    fc.oneof(digits(4, 1), digits(4, 9999)),
    ...[13, 32, 24, 60, 60].map((max) => digits(2, max)),
    fc.stringMatching(/^(\.\d{1,7})?(Z|[+-][01]\d:[0-5]\d)$/),
  )
  .map(
    ([year, month, day, hour, minute, second, rest]) =>
      `${year}-${month}-${day}T${hour}:${minute}:${second}${rest}`,
  );
const anyText = fc.string({
  unit: fc.oneof(
    { arbitrary: fc.string({ unit: 'binary', maxLength: 1 }), weight: 9 },
    fc.constantFrom('\0', '\ud800', '\\', '"', "'"),
  ),
});
const anyProps = fc.dictionary(anyText, fc.oneof(anyText, fc.double(), fc.jsonValue()), {
  maxKeys: 3,
});

test.each([
  ['date', fc.record({ at: dateLike })],
  ['name or prop', fc.record({ name: anyText, props: anyProps })],
])('no %s passes the schema and then fails in PostgreSQL', async (_part, changes) => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(changes, async (change) => {
      const { status } = await postEvent(change);
      seen.add(status);
      expect([204, 400]).toContain(status);
    }),
    { numRuns: 300 },
  );
  expect(seen.size).toBe(2);
});
