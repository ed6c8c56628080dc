import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorRequestHandler } from 'express';
import { ZodError } from 'zod';

export const RETRY_AFTER_SECONDS = 10;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** Express's router and body parser mark their errors with a status too. */
function hasStatus(error: unknown): error is HttpError {
  return error instanceof Error && 'status' in error && typeof error.status === 'number';
}

function describeFirstIssue({ issues: [issue] }: ZodError): string {
  return `${issue?.path.join('.') || 'body'}: ${issue?.message}`;
}

function toHttpError(error: unknown): HttpError {
  if (error instanceof ZodError) return new HttpError(400, describeFirstIssue(error));
  if (error instanceof DrizzleQueryError) return new HttpError(503, 'the database is unavailable');
  return hasStatus(error) ? error : new HttpError(500, 'internal error');
}

/** The app drops a batch on a 4xx and keeps it on a 5xx, so only bad input may get a 4xx. */
export const answerFailure: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, message } = toHttpError(error);
  // pino-http logs this with the request.
  if (status >= 500) response.err = error;
  if (status === 503) response.set('Retry-After', String(RETRY_AFTER_SECONDS));
  response.status(status).json({ error: message });
};
