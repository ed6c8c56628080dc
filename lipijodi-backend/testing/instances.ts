import { onTestFinished } from 'vitest';

import { createScratchDatabase, type ScratchDatabase } from '../../dev/database';
import { spawnServer, type ServerProcess } from '../../dev/server';

/** A database that lasts for the current test. */
export async function emptyDatabase(): Promise<ScratchDatabase> {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  return database;
}

/** A server that lasts for the current test. */
export async function startInstance(database: { url: string }): Promise<ServerProcess> {
  const server = await spawnServer({ DATABASE_URL: database.url });
  onTestFinished(async () => void (await server.stop()));
  return server;
}
