import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import sirv from 'sirv';

/** Serves a web export on loopback, as a static host would. Port 0 takes any free one. */
export async function serveWeb(exportDir: string, port: number): Promise<Server> {
  const server = createServer(sirv(exportDir, { single: true, etag: true, dev: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
