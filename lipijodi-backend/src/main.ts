import closeWithGrace from 'close-with-grace';

import { readConfig } from './config';
import { rootCause } from './errors';
import { createLogger } from './logging';
import { startServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 10_000;

try {
  const config = readConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const server = await startServer(config, logger);

  closeWithGrace(
    {
      delay: SHUTDOWN_TIMEOUT_MS,
      logger: { error: (err: unknown) => logger.error({ err }, 'shutdown was cut short') },
    },
    async ({ err, signal }) => {
      logger[err ? 'fatal' : 'info']({ err, signal }, 'stopping');
      await server.close();
    },
  );
  logger.info({ port: server.port }, 'listening');
} catch (error) {
  console.error(rootCause(error).message);
  process.exitCode = 1;
}
