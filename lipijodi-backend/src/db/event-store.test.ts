import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { holdWrites } from '../../testing/database-faults';
import { emptyDatabase, startInstance } from '../../testing/instances';
import { deleteData, postBatch, sampleBatch, storedEvents } from '../../testing/requests';

test('a batch resent after a timeout is stored once, with the events queued since', async () => {
  const database = await emptyDatabase();
  const server = await startInstance(database);
  const { installId, events } = sampleBatch(5);
  const writes = await holdWrites(database);

  const timeout = new AbortController();
  const first = postBatch(
    server,
    { installId, events: events.slice(0, 3) },
    { signal: timeout.signal },
  );
  await writes.untilWaiting(1);
  timeout.abort();
  await expect(first).rejects.toThrow('aborted');

  const second = postBatch(server, { installId, events: events.slice(1) });
  await writes.untilWaiting(2);
  await writes.release();
  expect((await second).status).toBe(204);
  expect(await storedEvents(database, installId)).toEqual(events);
});

test('a deletion waits for a batch that is being written, and removes it', async () => {
  const database = await emptyDatabase();
  const server = await startInstance(database);
  const batch = sampleBatch(3);
  const writes = await holdWrites(database);

  const sending = postBatch(server, batch);
  await writes.untilWaiting(1);
  const deleting = deleteData(server, batch.installId);
  await writes.untilWaiting(2);
  await writes.release();
  expect([(await sending).status, (await deleting).status]).toEqual([204, 204]);
  expect(await storedEvents(database, batch.installId)).toEqual([]);
});

test.each(['read committed', 'repeatable read'])(
  '500 races of a deletion and a batch across two instances leave no row, under %s',
  async (isolation) => {
    const database = await emptyDatabase();
    const [{ name }] = await database.query('select current_database() as name');
    await database.query(
      `alter database ${name} set default_transaction_isolation = '${isolation}'`,
    );
    const [one, other] = await Promise.all([startInstance(database), startInstance(database)]);

    for (let race = 0; race < 500; race++) {
      const batch = sampleBatch(50);
      const answers = await Promise.all([
        postBatch(one, batch),
        // The head start varies, so that the deletion lands before, during and after the insert.
        sleep(race % 5).then(() => deleteData(other, batch.installId)),
      ]);
      expect(answers.map(({ status }) => status)).toEqual([204, 204]);
    }
    expect(await database.query('select distinct install_id from events')).toEqual([]);
  },
);
