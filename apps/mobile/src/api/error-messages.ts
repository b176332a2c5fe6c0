import { MAX_SAVED_LISTING_COUNT, MAX_SEARCH_ALERT_COUNT } from '@house-hunting/domain/search/saved-search-schemas';
import { t } from 'i18next';
import { LocationUnavailableError } from '../device/location-unavailable-error';
import { ApiError } from './api-error';

const LIMITS = { maxSavedCount: MAX_SAVED_LISTING_COUNT, maxAlertCount: MAX_SEARCH_ALERT_COUNT };

function formatRetryDelay(seconds: number): string {
  if (seconds < 60) return t('common.duration.seconds', { count: seconds });
  return seconds <= 3600
    ? t('common.duration.minutes', { count: Math.ceil(seconds / 60) })
    : t('common.duration.hours', { count: Math.ceil(seconds / 3600) });
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof LocationUnavailableError) return t('errors.locationUnavailable');
  if (!(error instanceof ApiError)) return t('errors.unexpected');

  const { retryAfterSeconds, fieldErrors = {} } = error.details;
  // A newer server can send a code that this release does not know.
  const message = Object.values(fieldErrors)[0] ?? t([`errors.codes.${error.code}`, 'errors.unexpected'], LIMITS);
  return retryAfterSeconds
    ? t('errors.withRetryDelay', { message, delay: formatRetryDelay(retryAfterSeconds) })
    : message;
}
