/** The HTTP status of every error code that the API returns. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  https_required: 403,
  conflict_of_interest: 403,
  own_listing: 403,
  lister_suspended: 403,
  not_found: 404,
  listing_not_found: 404,
  listing_changed: 409,
  listing_locked: 409,
  listing_unavailable: 409,
  listing_has_booking: 409,
  listing_has_no_contact: 409,
  edit_conflict: 409,
  already_imported: 409,
  bookings_changed: 409,
  unit_count_changed: 409,
  unit_count_below_bookings: 409,
  terms_changed: 409,
  payment_in_progress: 409,
  booking_not_active: 409,
  viewing_changed: 409,
  viewing_limit_reached: 409,
  dispute_exists: 409,
  dispute_window_closed: 409,
  already_decided: 409,
  refund_required: 409,
  payout_already_recorded: 409,
  payout_code_used: 409,
  payout_claimed: 409,
  payment_reversed: 409,
  body_too_large: 413,
  photo_too_large: 413,
  sheet_too_large: 413,
  validation_failed: 422,
  viewing_slot_unavailable: 422,
  code_incorrect: 422,
  code_expired: 422,
  photo_invalid: 422,
  photo_missing: 422,
  photo_quota_reached: 422,
  sheet_unreadable: 422,
  sheet_too_many_rows: 422,
  listing_limit_reached: 422,
  saved_listing_limit_reached: 422,
  search_alert_limit_reached: 422,
  sign_in_locked: 429,
  code_rate_limited: 429,
  prompt_rate_limited: 429,
  photo_rate_limited: 429,
  export_rate_limited: 429,
  request_rate_limited: 429,
  internal_error: 500,
  code_send_failed: 502,
  database_unavailable: 503,
  photo_storage_unavailable: 503,
  server_busy: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorDetails {
  /** Messages for the user, keyed by dotted field path, such as `contacts.0.phone`. */
  fieldErrors?: Record<string, string>;
  retryAfterSeconds?: number;
}

export interface ErrorBody extends ErrorDetails {
  code: ErrorCode;
  message: string;
}
