import type { Request, RequestHandler, Response } from 'express';
import { pino, type LevelWithSilent, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { rootCause } from './errors';

// No digit, colon or hyphen, so neither an IP address nor an install id.
const PLAIN_WORDS = /^[a-z_ "'(),.]+$/i;

/** Errors quote what caused them, so only the parts that cannot hold a request's data are kept. */
function serializeError(error: unknown): object {
  const cause = rootCause(error);
  return {
    type: cause.constructor.name,
    code: cause.code,
    message: PLAIN_WORDS.test(cause.message) ? cause.message : undefined,
    stack: cause.stack?.replace(cause.message, '').match(/(?<=^ +at ).+/gm),
  };
}

// A URL can hold an install id and a header an address, so the route's pattern stands for both.
const serializers = {
  err: serializeError,
  req: (request: Request) => ({ method: request.method }),
  res: (response: Response) => ({ route: response.req.route?.path, status: response.statusCode }),
};

/** Give every call a message of its own: without one, pino logs the error's. */
export function createLogger(level: LevelWithSilent): Logger {
  // The default base adds the host name, which on many clouds spells out an address.
  return pino({ level, serializers, base: { pid: process.pid } });
}

export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    serializers,
    wrapSerializers: false,
    customLogLevel: (_request, { statusCode }) => {
      if (statusCode >= 500) return 'error';
      return statusCode >= 400 ? 'warn' : 'info';
    },
  });
}
