import { AxiosError, isAxiosError } from 'axios';

import type { Schemas } from './types';

/** Failures that the device detects without an answer from the server. */
type ClientErrorCode =
  | 'offline'
  | 'timeout'
  | 'cancelled'
  | 'server_not_configured'
  | 'sign_in_required'
  | 'account_limit'
  | 'unsent_changes';

type ApiErrorCode = Schemas['ErrorCode'] | ClientErrorCode;

type ErrorDetails = Omit<Schemas['ErrorBody'], 'code' | 'message'>;

/** A failed request. Screens translate `code` for the user. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ApiErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/**
 * Converts an axios error, and returns any other error as it is. Android reports a timeout as a
 * network error, so only `isPastDeadline` distinguishes the two there.
 */
export function toApiError(error: unknown, isPastDeadline: boolean): unknown {
  if (!isAxiosError<Partial<Schemas['ErrorBody']> | null>(error)) return error;
  if (error.response?.status) {
    // A body without a code comes from a proxy, so even its 401 or 403 is no refusal by the server.
    const body = error.response.data ?? {};
    return new ApiError(body.code ?? 'service_unavailable', error.message, body.code ? body : {});
  }
  if (error.code === AxiosError.ERR_CANCELED) return new ApiError('cancelled', error.message);
  const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
  return new ApiError(isTimeout || isPastDeadline ? 'timeout' : 'offline', error.message);
}
