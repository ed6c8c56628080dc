import { once } from 'node:events';
import type { Server } from 'node:http';

/**
 * Returns a function that stops listening, answers the requests under way and hangs up.
 * `close` alone would wait for connections that a proxy or browser is only keeping ready.
 */
export function createDrain(server: Server): () => Promise<void> {
  let requestsUnderWay = 0;

  function hangUpIfDone(): void {
    if (!server.listening && requestsUnderWay === 0) server.closeAllConnections();
  }

  server.prependListener('request', (_request, response) => {
    requestsUnderWay++;
    if (!server.listening) response.setHeader('Connection', 'close');
    response.once('close', () => {
      requestsUnderWay--;
      hangUpIfDone();
    });
  });

  return async () => {
    const closed = once(server.close(), 'close');
    hangUpIfDone();
    await closed;
  };
}
