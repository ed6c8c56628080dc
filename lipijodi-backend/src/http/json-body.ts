import { isUtf8 } from 'node:buffer';

import { json, type RequestHandler } from 'express';

import { MAX_BODY_BYTES } from '../contract';
import { HttpError } from './failures';

const parseJson = json({
  limit: MAX_BODY_BYTES,
  inflate: false,
  // The decoder would swap bad bytes for U+FFFD, and we would store what nobody sent.
  verify: (_request, _response, body) => {
    if (!isUtf8(body)) throw new HttpError(400, 'body: must be valid UTF-8');
  },
});

export const readJsonBody: RequestHandler = (request, response, next) => {
  // `is` gives null when there is no body at all, which the schema reports.
  if (request.is('json') === false)
    throw new HttpError(415, 'Content-Type must be application/json');
  parseJson(request, response, next);
};
