import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Logger } from 'pino';

import type { Config } from './config';
import { connectDatabase } from './db/connection';
import { createEventStore } from './db/event-store';
import { startRetention } from './db/retention';
import { failWith } from './errors';
import { createApp } from './http/app';
import { createDrain } from './http/drain';
import { migrateDatabase } from './migrate';

// Hangs up on a stalled upload before Node would answer 408, which tells a client to drop it.
const SILENCE_TIMEOUT_MS = 30_000;

export interface RunningServer {
  port: number;
  close(): Promise<void>;
}

/** Migrates, then listens. If either fails, it rejects with one line for the operator. */
export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  await migrateDatabase(config.DATABASE_URL).catch(
    failWith('Cannot use the database at DATABASE_URL'),
  );

  const db = connectDatabase(config.DATABASE_URL, logger);
  const server = createServer(createApp(createEventStore(db), logger));
  const drain = createDrain(server);
  server.setTimeout(SILENCE_TIMEOUT_MS).listen(config.PORT, config.BIND_ADDRESS);
  await once(server, 'listening').catch(failWith(`Cannot listen on PORT ${config.PORT}`));

  const stopRetention = startRetention(db, logger);
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      stopRetention();
      await drain();
      await db.$client.end();
    },
  };
}
