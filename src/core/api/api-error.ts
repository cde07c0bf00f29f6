import type { AxiosError } from 'axios';
import type { ErrorReply } from './api.types';

type ApiErrorCode = ErrorReply['code'] | 'offline' | 'unexpectedReply';

const OFFLINE_MESSAGE =
  "We can't reach Waylight. Check your connection and try again.";
const GENERIC_MESSAGE = 'Something went wrong. Try again in a moment.';

/** A failed request. `message` is written for the traveller. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Null when no reply arrived: a network failure or a timeout. */
  readonly statusCode: number | null;
  readonly isRetryable: boolean;

  constructor(code: ApiErrorCode, message: string, statusCode: number | null) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = statusCode;
    this.isRetryable = statusCode === null || !isRefusal(statusCode);
  }
}

function isRefusal(statusCode: number): boolean {
  return (
    statusCode >= 400 &&
    statusCode < 500 &&
    statusCode !== 408 &&
    statusCode !== 429
  );
}

export function createOfflineError(): ApiError {
  return new ApiError('offline', OFFLINE_MESSAGE, null);
}

export function convertToApiError({
  response,
}: AxiosError<Partial<ErrorReply> | null>): ApiError {
  if (!response?.status) {
    return createOfflineError();
  }
  const { code, message } = response.data ?? {};
  if (!code || !message) {
    return new ApiError('unexpectedReply', GENERIC_MESSAGE, response.status);
  }
  // The message of invalidRequest is the schema validator's, for programmers.
  return new ApiError(
    code,
    code === 'invalidRequest' ? GENERIC_MESSAGE : message,
    response.status,
  );
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** The text to show for any failure. It is never a raw error. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : GENERIC_MESSAGE;
}
