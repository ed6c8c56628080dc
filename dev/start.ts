import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { readConfig } from '../lipijodi-backend/src/config';
import { failWith, rootCause } from '../lipijodi-backend/src/errors';
import { createLogger } from '../lipijodi-backend/src/logging';
import { startServer, type RunningServer } from '../lipijodi-backend/src/server';
import { createDatabaseIfMissing, databaseUrl } from './database';
import { lanAddress } from './lan-address';

// A line per request would scroll Expo's QR code away.
const DEFAULT_SETTINGS = { PORT: '8056', LOG_LEVEL: 'warn' };

async function startStatistics(): Promise<RunningServer | undefined> {
  try {
    const config = readConfig({ ...DEFAULT_SETTINGS, ...process.env, DATABASE_URL: databaseUrl() });
    await createDatabaseIfMissing(config.DATABASE_URL).catch(
      failWith('Cannot reach PostgreSQL: start it, or set DATABASE_URL'),
    );
    return await startServer(config, createLogger(config.LOG_LEVEL));
  } catch (error) {
    console.warn(`${rootCause(error).message} The app runs without the statistics server.`);
    return undefined;
  }
}

async function main(): Promise<void> {
  const server = await startStatistics();
  if (server) {
    const url = `http://${lanAddress(networkInterfaces())}:${server.port}`;
    console.log(`Statistics server: ${url}`);
    process.env.EXPO_PUBLIC_STATS_URL ??= url;
  }

  const expo = spawn('npm start -w lipijodi-mobile', { shell: true, stdio: 'inherit' });
  // Ctrl-C reaches Expo from the terminal, and the server follows when Expo has gone.
  process.on('SIGINT', () => {});
  const [exitCode] = await once(expo, 'exit');
  await server?.close();
  process.exitCode = exitCode ?? 0;
}

void main();
