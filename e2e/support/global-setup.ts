import { exportWeb } from '../../dev/export-web';
import { startScratchServer } from '../../dev/server';
import { startHost } from './host';

/** Fixed, because the address is built into the bundle and a new one would mean a cold build. */
const STATS_PORT = 8058;

export default async function globalSetup() {
  const exportDir = exportWeb('e2e', `http://127.0.0.1:${STATS_PORT}`);
  const stats = await startScratchServer(STATS_PORT);
  const host = await startHost(exportDir);

  process.env.E2E_APP_URL = host.url;
  process.env.E2E_EXPORT_DIR = exportDir;
  process.env.E2E_DATABASE_URL = stats.database.url;

  return async () => {
    host.stop();
    await stats.stop();
  };
}
