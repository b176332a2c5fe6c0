import { ERROR_STATUSES, type ErrorCode, type ErrorDetails } from '@house-hunting/domain/errors/error-codes';

export class HttpError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.statusCode = ERROR_STATUSES[code];
    this.details = details;
  }
}
