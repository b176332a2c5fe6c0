import { MAX_SAVED_LISTING_COUNT, MAX_SEARCH_ALERT_COUNT } from '@house-hunting/domain/search/saved-search-schemas';
import { formatCount } from '@house-hunting/domain/text/format-count';
import { LocationUnavailableError } from '../device/location-unavailable-error';
import { ApiError, type ApiErrorCode } from './api-error';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';
const LOCATION_UNAVAILABLE_MESSAGE = "We couldn't find your location. Check that location is turned on, and try again.";

export const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  offline: "You're offline.",
  timeout: 'This is taking too long. Check your connection and try again.',
  invalid_request: UNEXPECTED_ERROR_MESSAGE,
  https_required: UNEXPECTED_ERROR_MESSAGE,
  internal_error: UNEXPECTED_ERROR_MESSAGE,
  database_unavailable: UNEXPECTED_ERROR_MESSAGE,
  photo_storage_unavailable: UNEXPECTED_ERROR_MESSAGE,
  server_busy: "We're very busy right now.",
  unauthenticated: 'Your session has ended. Sign in again.',
  forbidden: 'Not allowed',
  conflict_of_interest: 'This involves you, so another verifier must decide it.',
  own_listing: 'This is your own listing.',
  lister_suspended: 'This account is suspended from listing homes.',
  not_found: "We couldn't find that. It may have been removed.",
  listing_not_found: 'This home is no longer listed.',
  listing_changed: 'The lister changed this listing while you were reviewing it. Check it again.',
  listing_locked: 'Reserved — check back later.',
  listing_unavailable: 'This home is no longer listed.',
  listing_has_booking: "This home has a booking, so it can't be deleted. Mark it let instead.",
  edit_conflict: 'This listing has just changed. Submit again to see what is different.',
  bookings_changed: 'The reservations have just changed. Check them, then try again.',
  unit_count_changed: 'The number of vacant units has just changed. Check it, then try again.',
  unit_count_below_bookings: "Vacant units can't be fewer than the current reservations.",
  terms_changed: 'The listing or the fee has just changed. Check the new details, then pay.',
  payment_in_progress: 'Someone is paying for this home now, try again in 2 minutes.',
  booking_not_active: 'This reservation has already ended.',
  dispute_exists: 'A problem has already been reported for this booking.',
  dispute_window_closed: 'The time to report a problem with this booking has passed.',
  already_decided: 'This has already been decided.',
  refund_required: 'The seeker has no reservation, so this must be refunded.',
  payout_already_recorded: 'This refund is already recorded as paid. Do not send it again.',
  payout_claimed: 'Another verifier is paying this refund. Do not pay it too.',
  payment_reversed: 'M-Pesa has already reversed this payment. Do not refund it.',
  payout_code_used: 'That M-Pesa code belongs to another payment. Check it again.',
  body_too_large: 'That is too large to send.',
  photo_too_large: 'That photo is too large. Choose another one.',
  validation_failed: 'Some details are not right. Check them and try again.',
  code_incorrect: 'Code incorrect',
  code_expired: 'That code has expired. Send a new one.',
  code_send_failed: "Couldn't send code, try again",
  photo_invalid: "We couldn't read that photo. Choose another one.",
  photo_missing: 'A photo is no longer available. Remove it and add it again.',
  photo_quota_reached:
    'Your photo storage is full. Delete listings you no longer need; their space is free a week later.',
  listing_limit_reached: 'You have reached the limit of 1,000 listings. Delete some to add more.',
  saved_listing_limit_reached: `You can save ${MAX_SAVED_LISTING_COUNT} homes. Remove one to save another.`,
  search_alert_limit_reached: `You can have ${MAX_SEARCH_ALERT_COUNT} alerts. Remove one in Account to add another.`,
  sign_in_locked: 'Too many wrong codes.',
  code_rate_limited: 'Too many codes requested.',
  prompt_rate_limited: 'Too many unpaid M-Pesa prompts.',
  photo_rate_limited: "You have reached today's limit of photos.",
  export_rate_limited: 'You have downloaded your data several times this hour.',
  request_rate_limited: 'Too many requests.',
};

function formatRetryDelay(seconds: number): string {
  if (seconds < 60) return formatCount(seconds, 'second');
  return seconds <= 3600
    ? formatCount(Math.ceil(seconds / 60), 'minute')
    : formatCount(Math.ceil(seconds / 3600), 'hour');
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof LocationUnavailableError) return LOCATION_UNAVAILABLE_MESSAGE;
  // A newer server can send a code that this release does not know.
  if (!(error instanceof ApiError) || !(error.code in ERROR_MESSAGES)) return UNEXPECTED_ERROR_MESSAGE;

  const { retryAfterSeconds, fieldErrors = {} } = error.details;
  const message = Object.values(fieldErrors)[0] ?? ERROR_MESSAGES[error.code];
  return retryAfterSeconds ? `${message} Try again in ${formatRetryDelay(retryAfterSeconds)}.` : message;
}
