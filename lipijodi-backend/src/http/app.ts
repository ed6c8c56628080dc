import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { EventStore } from '../db/event-store';
import { logRequests } from '../logging';
import { answerFailure, HttpError } from './failures';
import { createRoutes } from './routes';

const PREFLIGHT_CACHE_SECONDS = 2 * 60 * 60;

export function createApp(store: EventStore, logger: Logger): Express {
  const app = express();
  app.use(logRequests(logger));
  app.use(helmet());
  // Any origin may call: there are no cookies to borrow, and nothing can be read back.
  app.use(
    cors({
      methods: ['GET', 'POST', 'DELETE'],
      exposedHeaders: ['Retry-After'],
      maxAge: PREFLIGHT_CACHE_SECONDS,
    }),
  );
  app.use(createRoutes(store));
  app.use((_request, _response, next) => next(new HttpError(404, 'no such route')));
  app.use(answerFailure);
  return app;
}
