import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const events = pgTable(
  'events',
  {
    installId: uuid('install_id').notNull(),
    name: text('name').notNull(),
    props: jsonb('props').notNull(),
    at: timestamp('at', { withTimezone: true }).notNull(),
    receivedAt: timestamp('received_at', { withTimezone: true }).notNull().defaultNow(),
    // Stands for the name and props in the key, as they can outgrow an index entry.
    digest: uuid('digest')
      .notNull()
      .generatedAlwaysAs(sql`md5(props::text || name)::uuid`),
  },
  (table) => [
    // An event is its own key, so a resend is recognised however it is batched.
    primaryKey({ columns: [table.installId, table.at, table.digest] }),
    index().on(table.receivedAt),
  ],
);

/** Installs whose data was deleted, so that a batch which arrives late is not stored. */
export const tombstones = pgTable(
  'tombstones',
  {
    installHash: text('install_hash').primaryKey(),
    receivedAt: timestamp('received_at', { withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.receivedAt)],
);
