import {
  apiErrorSchema,
  ERROR_STATUS,
  type ApiErrorBody,
  type ErrorCode,
} from '@metabolic/core/schemas/apiError';
import axios, { type AxiosInstance } from 'axios';
import { serverUrl } from './serverUrl';

const TIMEOUT_MS = 20_000;

export type Api = AxiosInstance;

/** What every failed request rejects with. `unreachable` means that no answer came from our server. */
export class ApiFailure extends Error {
  readonly code: ErrorCode | 'unreachable';
  readonly retryAfterSec?: number;

  constructor(body?: ApiErrorBody) {
    super(body?.message ?? 'The server could not be reached');
    this.code = body?.code ?? 'unreachable';
    this.retryAfterSec = body?.retryAfterSec;
  }
}

export const failureCode = (error: unknown): ApiFailure['code'] | undefined =>
  error instanceof ApiFailure ? error.code : undefined;

export function isWorthRetrying(error: unknown): boolean {
  const code = failureCode(error);
  return (
    code === 'unreachable' ||
    (code !== undefined && (ERROR_STATUS[code] === 429 || ERROR_STATUS[code] >= 500))
  );
}

/** The server's reason, if it found fault with what the request held. */
export const refusalOfContent = (error: unknown): string | undefined =>
  error instanceof ApiFailure && ['invalid_request', 'too_large'].includes(error.code)
    ? error.message
    : undefined;

/** A client is tied to one token, so a late retry can never go out under the next user's name. */
export function createApi(token?: string, onFailure?: (failure: ApiFailure) => void): Api {
  const api = axios.create({
    baseURL: serverUrl(),
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  api.interceptors.response.use(undefined, (error: unknown) => {
    const response = axios.isAxiosError(error) ? error.response : undefined;
    // A proxy with a lower limit than the server's refuses in a form of its own.
    const failure = new ApiFailure(
      response?.status === ERROR_STATUS.too_large
        ? { code: 'too_large', message: 'Too large for the server' }
        : apiErrorSchema.safeParse(response?.data).data,
    );
    onFailure?.(failure);
    throw failure;
  });
  return api;
}
