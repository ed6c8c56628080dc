import { expect, test } from 'vitest';

import journal from '../migrations/meta/_journal.json';
import { emptyDatabase } from '../testing/instances';
import { migrateDatabase } from './migrate';

test('migrations that start at once are each applied once', async () => {
  const database = await emptyDatabase();
  await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(database.url)));
  const applied = await database.query('select from drizzle.__drizzle_migrations');
  expect(applied).toHaveLength(journal.entries.length);
});
