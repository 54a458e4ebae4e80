import { ERROR_STATUS, type ApiErrorBody } from '@metabolic/core/schemas/apiError';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { isOutage } from '../db/postgres';
import { Refusal } from '../services/refusal';
import { routePattern } from './accessLog';
import type { ApiEnv } from './environment';

export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof HTTPException && error.status === ERROR_STATUS.unsupported_media_type) {
    return new Refusal(
      'unsupported_media_type',
      'Send the body as JSON, with "Content-Type: application/json".',
    );
  }
  if (error instanceof HTTPException && error.status === ERROR_STATUS.invalid_request) {
    return new Refusal('invalid_request', error.message);
  }
  if (isOutage(error))
    return new Refusal('unavailable', 'The database cannot be reached. Try again shortly.');
  return new Refusal('internal', 'Something went wrong on the server. Try again.');
}

/** The one place where an error becomes a response. */
export const answerError: ErrorHandler<ApiEnv> = (error, c) => {
  const refusal = asRefusal(error);
  const { code, message, retryAfterSec } = refusal;
  const status = ERROR_STATUS[code];
  if (status >= 500 && refusal !== error) c.var.backend.log.error({ error, route: routePattern(c) }, message);
  if (retryAfterSec !== undefined) c.header('Retry-After', String(retryAfterSec));
  if (code === 'unauthorized') c.header('WWW-Authenticate', 'Bearer');
  return c.json({ code, message, retryAfterSec } satisfies ApiErrorBody, status);
};
