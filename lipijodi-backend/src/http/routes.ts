import { Router, type Request, type RequestHandler, type Response } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { ZodType } from 'zod';

import { dataPath, EVENTS_PATH, HEALTH_PATH, type EventBatch } from '../contract';
import type { EventStore } from '../db/event-store';
import { eventBatchSchema, installSchema } from '../wire-schemas';
import { HttpError, RETRY_AFTER_SECONDS } from './failures';
import { readJsonBody } from './json-body';

// A full queue is five batches. The window is short because each install in it takes memory.
const REQUESTS_PER_WINDOW = 20;

type Install = Pick<EventBatch, 'installId'>;
type Admitted<Input> = Response<unknown, { input: Input }>;

/** Validates a part of the request into `locals.input`, and counts it against its install. */
function admit(part: 'body' | 'params', schema: ZodType<Install>): RequestHandler[] {
  const validate: RequestHandler = (request, response, next) => {
    response.locals.input = schema.parse(request[part]);
    next();
  };
  const limit = rateLimit({
    windowMs: RETRY_AFTER_SECONDS * 1000,
    limit: REQUESTS_PER_WINDOW,
    legacyHeaders: false,
    // Not by address: a carrier puts thousands of phones behind one.
    keyGenerator: (_request, response) => response.locals.input.installId,
    handler: (_request, _response, next) =>
      next(new HttpError(503, 'too many requests from this install')),
  });
  return [validate, limit];
}

export function createRoutes(store: EventStore): Router {
  return Router()
    .post(
      EVENTS_PATH,
      readJsonBody,
      admit('body', eventBatchSchema),
      async (_request: Request, response: Admitted<EventBatch>) => {
        await store.add(response.locals.input);
        response.status(204).end();
      },
    )
    .delete(
      dataPath(':installId'),
      admit('params', installSchema),
      async (_request: Request, response: Admitted<Install>) => {
        await store.deleteInstall(response.locals.input.installId);
        response.status(204).end();
      },
    )
    .get(HEALTH_PATH, async (_request, response) => {
      await store.ping();
      response.set('Cache-Control', 'no-store').json({ status: 'ok' });
    });
}
