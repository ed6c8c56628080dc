import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Logger } from 'pino';

import type { Config } from './config';
import { connectDatabase, migrateDatabase } from './db/connection';
import { createEventStore } from './db/event-store';
import { startRetention } from './db/retention';
import { failWith } from './errors';
import { createApp } from './http/app';

// Hangs up on a stalled upload before Node would answer 408, which tells a client to drop it.
const SILENCE_TIMEOUT_MS = 30_000;

export interface RunningServer {
  port: number;
  close(): Promise<void>;
}

/** Answers the requests under way, and lets no kept-alive connection outlast them. */
async function drain(server: Server): Promise<void> {
  server.keepAliveTimeout = 1;
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  await once(server.close(), 'close');
}

/** Migrates, then listens. If either fails, it rejects with one line for the operator. */
export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  await migrateDatabase(config.DATABASE_URL).catch(
    failWith('Cannot use the database at DATABASE_URL'),
  );

  const db = connectDatabase(config.DATABASE_URL, logger);
  const server = createServer(createApp(createEventStore(db), logger));
  server.setTimeout(SILENCE_TIMEOUT_MS).listen(config.PORT, config.BIND_ADDRESS);
  await once(server, 'listening').catch(failWith(`Cannot listen on PORT ${config.PORT}`));

  const stopRetention = startRetention(db, logger);
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      stopRetention();
      await drain(server);
      await db.$client.end();
    },
  };
}
