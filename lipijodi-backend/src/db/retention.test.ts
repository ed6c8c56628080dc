import { expect, onTestFinished, test, vi } from 'vitest';

import { PATIENTLY } from '../../testing/database-faults';
import { emptyDatabase, startInstance } from '../../testing/instances';
import { createLogger } from '../logging';
import { migrateDatabase } from '../migrate';
import { connectDatabase } from './connection';
import { startRetention } from './retention';

const ADD_EVENTS = `insert into events (install_id, name, props, at, received_at)
  select gen_random_uuid(), $1, '{}', $2, now() - $3::interval from generate_series(1, $4)`;
const WHAT_IS_LEFT = 'select name from events union select install_hash from tombstones order by 1';

test('a starting server deletes events 180 days after arrival and tombstones after 7', async () => {
  const database = await emptyDatabase();
  await migrateDatabase(database.url);
  await database.query(ADD_EVENTS, ['old event', '2099-01-01', '180 days 2 hours', 12_000]);
  await database.query(ADD_EVENTS, ['recent event', '1999-01-01', '179 days 22 hours', 1]);
  await database.query(`insert into tombstones values
    ('old tombstone', now() - interval '7 days 2 hours'),
    ('recent tombstone', now() - interval '6 days 22 hours')`);

  await startInstance(database);
  await expect
    .poll(() => database.query(WHAT_IS_LEFT), PATIENTLY)
    .toEqual([{ name: 'recent event' }, { name: 'recent tombstone' }]);
});

test('a sweep that fails is logged, and the next hour makes up for it', async () => {
  const database = await emptyDatabase();
  const logger = createLogger('silent');
  const logged = new Promise((resolve) => (logger.error = resolve));
  const db = connectDatabase(database.url, logger);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const stop = startRetention(db, logger);
  onTestFinished(async () => {
    stop();
    vi.useRealTimers();
    await db.$client.end();
  });
  expect((await logged).err.cause.message).toContain('does not exist');

  await migrateDatabase(database.url);
  await database.query(ADD_EVENTS, ['old event', '2026-01-01', '181 days', 1]);
  vi.advanceTimersByTime(60 * 60 * 1000);
  await expect.poll(() => database.query(WHAT_IS_LEFT), PATIENTLY).toEqual([]);
});
