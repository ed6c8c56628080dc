import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';

import type { Database } from './connection';
import { events, tombstones } from './schema';

// Age counts from arrival, because a phone's clock can be wrong by years.
const RETENTION = [
  { table: tombstones, days: 7 },
  { table: events, days: 180 },
];
const SWEEP_INTERVAL_MS = 60 * 60 * 1000;
const CHUNK_ROWS = 5_000;

/** Works in chunks to stay inside the statement timeout, and skips another instance's chunk. */
async function deleteExpired(db: Database, signal: AbortSignal): Promise<void> {
  for (const { table, days } of RETENTION) {
    const chunk = sql`select ctid from ${table}
      where ${table.receivedAt} < now() - make_interval(days => ${days})
      limit ${CHUNK_ROWS} for update skip locked`;
    while (!signal.aborted) {
      const { rowCount } = await db.delete(table).where(sql`ctid = any(array(${chunk}))`);
      if (rowCount !== CHUNK_ROWS) break;
    }
  }
}

/** Deletes expired rows now and every hour, until the returned function is called. */
export function startRetention(db: Database, logger: Logger): () => void {
  const stopping = new AbortController();
  const sweep = (): void => {
    deleteExpired(db, stopping.signal).catch((err: unknown) =>
      logger.error({ err }, 'expired rows were not deleted'),
    );
  };

  sweep();
  const timer = setInterval(sweep, SWEEP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    stopping.abort();
  };
}
