import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { Logger } from 'pino';

// The app waits 10 seconds, so connecting and waiting for a reply must together take less.
export const CONNECT_TIMEOUT_MS = 4_000;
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
