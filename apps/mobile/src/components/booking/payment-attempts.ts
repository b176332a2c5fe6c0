import {
  FAIL_REASONS,
  isDefinitiveFailure,
  isPendingStatus,
  PAYBILL_OFFER_MINUTES,
  PAYMENT_QUERY_PERIOD_HOURS,
  type FailReason,
} from '@house-hunting/domain/bookings/booking-enums';
import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

/** `confirming` and `unconfirmed` are an inconclusive failure, during and after the server's queries to Daraja. */
export type PaymentState = 'pending' | 'confirming' | 'unconfirmed' | 'awaiting_paybill' | 'failed' | 'debited';

/** A reason that only a newer server knows counts as inconclusive, because the payer may have been debited. */
export function getFailReason({ failReason }: Booking): FailReason {
  return failReason && FAIL_REASONS.includes(failReason) ? failReason : 'unknown_result';
}

export function getPaybillDeadline({ createdAt }: Booking): Date {
  return addMinutes(createdAt, PAYBILL_OFFER_MINUTES);
}

/** The time at which `getPaymentState` changes without an update from the server. */
export function getPaymentStateDeadline(booking: Booking): Date {
  return booking.paybill ? getPaybillDeadline(booking) : addHours(booking.createdAt, PAYMENT_QUERY_PERIOD_HOURS);
}

export function getPaymentState(booking: Booking, now: Date): PaymentState {
  if (booking.paidAt) return 'debited';
  if (isPendingStatus(booking.status)) return 'pending';

  const isBeforeDeadline = now < getPaymentStateDeadline(booking);
  if (!isDefinitiveFailure(getFailReason(booking))) return isBeforeDeadline ? 'confirming' : 'unconfirmed';
  return booking.paybill && isBeforeDeadline ? 'awaiting_paybill' : 'failed';
}

/** Whether the server expects to learn more about the payment. */
export function isAwaitingResult(state: PaymentState): boolean {
  return state === 'pending' || state === 'confirming' || state === 'awaiting_paybill';
}
