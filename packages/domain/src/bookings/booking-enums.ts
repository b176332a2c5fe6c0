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

/** Why a booking became `expired` before `expiresAt`. */
export const END_REASONS = ['marked_let', 'let_to_seeker', 'released'] as const;
export type EndReason = (typeof END_REASONS)[number];
