import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

import { CONNECT_TIMEOUT_MS } from './db/connection';

// The same path from src/ and from the build in dist/.
const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));

/** Drizzle's migrator takes no lock, so instances that start together queue on one here. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A lost connection also fails the query under way, which is how the caller hears of it.
  client.on('error', () => {});
  try {
    await client.connect();
    // The two-key form cannot collide with the one-key locks on installs.
    await client.query('select pg_advisory_lock(0, 0)');
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    await client.end();
  }
}
