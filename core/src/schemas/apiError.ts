import { z } from 'zod';

/** Every way in which the server refuses, with its HTTP status. Clients act on the code, never on the message. */
export const ERROR_STATUS = {
  invalid_request: 400,
  wrong_code: 400,
  code_expired: 400,
  unauthorized: 401,
  forbidden: 403,
  not_shared: 403,
  not_found: 404,
  wrong_method: 405,
  slot_taken: 409,
  overlap: 409,
  account_deleted: 410,
  too_large: 413,
  unsupported_media_type: 415,
  too_late: 422,
  locked: 429,
  rate_limited: 429,
  internal: 500,
  sms_failed: 502,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  retryAfterSec: z.int().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
