import type { AddressInfo } from 'node:net';

import { serveWeb } from '../../dev/serve-web';

export interface Host {
  url: string;
  stop: () => void;
}

export async function startHost(exportDir: string): Promise<Host> {
  const server = await serveWeb(exportDir, 0);
  const { address, port } = server.address() as AddressInfo;
  return { url: `http://${address}:${port}`, stop: () => server.close().closeAllConnections() };
}
