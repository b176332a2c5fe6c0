export const BOOKING_STATUSES = [
  'initiated',
  'awaiting_pin',
  'paid',
  'failed',
  'expired',
  'refunded',
  'disputed',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const PENDING_BOOKING_STATUSES: BookingStatus[] = ['initiated', 'awaiting_pin'];

export function isPendingStatus(status: BookingStatus): boolean {
  return PENDING_BOOKING_STATUSES.includes(status);
}

export const FAIL_REASONS = [
  'cancelled',
  'insufficient_balance',
  'daily_limit',
  'repeated_payment',
  'phone_busy',
  'prompt_expired',
  'phone_unreachable',
  'wrong_pin',
  'pin_locked',
  'invalid_phone',
  'provider_error',
  'provider_unavailable',
  'push_unanswered',
  'unknown_result',
  'timeout',
] as const;
export type FailReason = (typeof FAIL_REASONS)[number];

/** After one of these failures the payer may still have been debited. */
export const INCONCLUSIVE_FAIL_REASONS: FailReason[] = ['push_unanswered', 'unknown_result', 'timeout'];

export function isDefinitiveFailure(failReason: FailReason): boolean {
  return !INCONCLUSIVE_FAIL_REASONS.includes(failReason);
}

/** How long the server asks Daraja for the result of an inconclusive failure. */
export const PAYMENT_QUERY_PERIOD_HOURS = 24;

/** After one of these failures the seeker may be offered Paybill. */
export const UNDELIVERED_PROMPT_FAIL_REASONS: (FailReason | null)[] = [
  'phone_busy',
  'phone_unreachable',
  'invalid_phone',
  'provider_error',
  'provider_unavailable',
];

/** A booking can lock a unit for an hour. The remainder is the time to pay and for the server to learn of it. */
export const PAYBILL_OFFER_MINUTES = 45;

/** Why a booking became `expired` before `expiresAt`. */
export const END_REASONS = ['marked_let', 'let_to_seeker', 'released'] as const;
export type EndReason = (typeof END_REASONS)[number];
