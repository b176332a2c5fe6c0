import { HttpError } from './http-error.ts';

const RETRY_AFTER_SECONDS = 3;

export function createServerBusyError(message: string): HttpError {
  return new HttpError('server_busy', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}
