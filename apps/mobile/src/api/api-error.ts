import type { ErrorCode, ErrorDetails } from '@house-hunting/domain/errors/error-codes';

/** The server's codes, and those of a request that got no response, or none in time. */
export type ApiErrorCode = ErrorCode | 'offline' | 'timeout';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ApiErrorCode, message: string = code, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
