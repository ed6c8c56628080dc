import { expect, test } from 'vitest';

import { startDatabaseProxy } from '../testing/database-faults';
import { emptyDatabase, startInstance } from '../testing/instances';
import { deleteData, postBatch, postBody, sampleBatch } from '../testing/requests';

test('logs every request as JSON, and never an address or an install id', async () => {
  const database = await emptyDatabase();
  const proxy = await startDatabaseProxy(database);
  const server = await startInstance(proxy);
  const batch = sampleBatch(1);
  const { installId } = batch;

  await postBatch(server, batch, {
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': '203.0.113.9' },
  });
  await postBody(server, `{"installId": ${installId}`);
  await fetch(`${server.url}/${installId}?id=${installId}`);
  await deleteData(server, `${installId}%zz`);
  await database.query(`
    create function quote_row() returns trigger language plpgsql as $$ begin raise '%', new; end $$;
    create trigger quote_row before insert on events for each row execute function quote_row()`);
  await postBatch(server, batch);
  await deleteData(server, installId);
  proxy.cut();
  await postBatch(server, batch);
  await deleteData(server, installId);
  await server.stop();

  expect(server.output()).not.toContain(installId);
  expect(server.output()).not.toMatch(/127\.0\.0\.1|203\.0\.113\.9/);
  const lines = server
    .output()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const requests = lines.filter((line) => line.req);
  expect(requests.map(({ req, res }) => [req.method, res.route, res.status])).toEqual([
    ['POST', '/events', 204],
    ['POST', '/events', 400],
    ['GET', undefined, 404],
    ['DELETE', undefined, 400],
    ['POST', '/events', 503],
    ['DELETE', '/data/:installId', 204],
    ['POST', '/events', 503],
    ['DELETE', '/data/:installId', 503],
  ]);
  expect(requests.at(-1).err).toMatchObject({ code: 'ECONNREFUSED', stack: expect.any(Array) });
});
