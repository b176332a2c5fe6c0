import type { SWRConfiguration } from 'swr';
import { hasErrorCode, type ApiError } from './api-error';

const DEFAULT_RETRY_AFTER_SECONDS = 3;
const MAX_BACKOFF_SECONDS = 60;

export function isServerBusyError(error: unknown): error is ApiError {
  return hasErrorCode(error, 'server_busy');
}

/** Doubles the server's delay after each failure, and adds up to half of it, so that phones do not retry together. */
function getBackoffMs({ details }: ApiError, failureCount: number): number {
  const { retryAfterSeconds = DEFAULT_RETRY_AFTER_SECONDS } = details;
  const backoffSeconds = Math.min(retryAfterSeconds * 2 ** (failureCount - 1), MAX_BACKOFF_SECONDS);
  return Math.max(retryAfterSeconds, backoffSeconds) * 1000 * (1 + Math.random() / 2);
}

/** Retries only what the server shed. Any other failure shows Retry, so an automatic retry would only spend data. */
export const BUSY_BACKOFF_CONFIGURATION: SWRConfiguration = {
  shouldRetryOnError: isServerBusyError,
  onErrorRetry(error, _key, _configuration, revalidate, options) {
    setTimeout(() => revalidate(options), getBackoffMs(error, options.retryCount));
  },
};
