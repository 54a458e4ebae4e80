import type { ErrorCode } from '@metabolic/core/schemas/apiError';
import { SECOND_MS } from '@metabolic/core/time/duration';

/** Throw one anywhere under a route: it becomes `{code, message}` with the code's status. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }
}

export const secondsUntil = (time: Date, nowMs: number): number =>
  Math.ceil((time.getTime() - nowMs) / SECOND_MS);

export const accountDeleted = (): Refusal => new Refusal('account_deleted', 'This account was deleted.');
