import { createHash } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import type { EventBatch } from '../contract';
import type { Database } from './connection';
import { events, tombstones } from './schema';

export interface EventStore {
  /** Stores the events that are new, unless the install's data has been deleted. */
  add(batch: EventBatch): Promise<void>;
  deleteInstall(installId: string): Promise<void>;
  ping(): Promise<void>;
}

function hashInstall(installId: string): string {
  return createHash('sha256').update(installId).digest('hex');
}

/** Both writes go through `lock_install`, an SQL function that the migrations define. */
export function createEventStore(db: Database): EventStore {
  // The batch is a single parameter, so one prepared statement serves every size of batch.
  const insertBatch = db
    .insert(events)
    .select(
      sql`select ${sql.placeholder('installId')}::uuid, name, props, at, now()
        from jsonb_to_recordset(${sql.placeholder('events')})
          as event(name text, props jsonb, at timestamptz)
        where not (select deleted from lock_install(${sql.placeholder('hash')}))`,
    )
    .onConflictDoNothing()
    .prepare('insert_batch');

  return {
    async add(batch) {
      await insertBatch.execute({
        installId: batch.installId,
        events: JSON.stringify(batch.events),
        hash: hashInstall(batch.installId),
      });
    },

    async deleteInstall(installId) {
      const hash = hashInstall(installId);
      // Once this commits, earlier batches have landed and later ones will be turned away.
      await db
        .insert(tombstones)
        .select(sql`select ${hash}, now() from lock_install(${hash})`)
        .onConflictDoUpdate({ target: tombstones.installHash, set: { receivedAt: sql`now()` } });
      await db.delete(events).where(eq(events.installId, installId));
    },

    async ping() {
      await db.execute(sql`select 1`);
    },
  };
}
