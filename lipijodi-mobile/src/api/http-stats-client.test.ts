import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createHttpStatsClient } from '@/api/http-stats-client';

const BATCH = {
  installId: '3f2b8c1e-7a54-4d0b-9c6e-51d2a8e4f7b0',
  events: [{ name: 'course_started', props: { known: 'taml' }, at: '2027-01-07T03:30:00.000Z' }],
};

let server, client;

beforeEach(async () => {
  // axios would otherwise send even a loopback request to a developer's proxy.
  vi.stubEnv('no_proxy', '*');
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  client = createHttpStatsClient(`http://127.0.0.1:${server.address().port}/stats/`);
});

afterEach(() => {
  vi.useRealTimers();
  server.close().closeAllConnections();
});

const send = (signal = new AbortController().signal) => client.sendEvents(BATCH, signal);

test('events are posted as JSON to /events', async () => {
  const delivery = send();
  const [request, response] = await once(server, 'request');
  expect(request).toMatchObject({ method: 'POST', url: '/stats/events' });
  expect(request.headers['content-type']).toBe('application/json');
  expect(await json(request)).toEqual(BATCH);
  response.end();
  expect(await delivery).toBe('accepted');
});

test('a deletion goes to /data/{installId}', async () => {
  const delivery = client.requestDeletion(BATCH.installId);
  const [request, response] = await once(server, 'request');
  expect(request).toMatchObject({ method: 'DELETE', url: `/stats/data/${BATCH.installId}` });
  response.end();
  expect(await delivery).toBe('accepted');
});

test.each([
  [204, 'accepted'],
  [400, 'refused'],
  [413, 'refused'],
  [429, 'refused'],
  [500, 'postponed'],
  [503, 'postponed'],
])('status %d means %s', async (status, delivery) => {
  server.on('request', (_, response) => response.writeHead(status).end());
  expect(await send()).toBe(delivery);
  expect(await client.requestDeletion(BATCH.installId)).toBe(delivery);
});

test('a broken connection postpones the batch', async () => {
  server.on('connection', (socket) => socket.destroy());
  expect(await send()).toBe('postponed');
});

test('a silent server is given 10 seconds', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const settled = vi.fn();
  const delivery = send().then(settled);
  await once(server, 'request');
  await vi.advanceTimersByTimeAsync(9999);
  expect(settled).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith('postponed');
  await delivery;
});

test('aborting closes the connection', async () => {
  const consent = new AbortController();
  const delivery = send(consent.signal);
  const [, response] = await once(server, 'request');
  consent.abort();
  await once(response, 'close');
  expect(await delivery).toBe('postponed');
});
