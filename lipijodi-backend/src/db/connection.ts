import { fileURLToPath } from 'node:url';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool } from 'pg';
import type { Logger } from 'pino';

// The app waits 10 seconds, so connecting and waiting for a reply must together take less.
const CONNECT_TIMEOUT_MS = 4_000;
const STATEMENT_TIMEOUT_MS = 4_000;
const REPLY_TIMEOUT_MS = 5_000;

export type Database = NodePgDatabase & { $client: Pool };

export function connectDatabase(connectionString: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: REPLY_TIMEOUT_MS,
    // At a stricter level, lock_install would miss a tombstone written while it waited.
    onConnect: (client) => client.query("set default_transaction_isolation = 'read committed'"),
  });
  pool.on('error', (err) => logger.warn({ err }, 'idle database connection lost'));
  return drizzle(pool);
}

/** Drizzle's migrator takes no lock, so instances that start together queue on one here. */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A lost connection also fails the query under way, which is how the caller hears of it.
  client.on('error', () => {});
  try {
    await client.connect();
    // The two-key form cannot collide with the one-key locks on installs.
    await client.query('select pg_advisory_lock(0, 0)');
    await migrate(drizzle(client), {
      migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
    });
  } finally {
    await client.end();
  }
}
