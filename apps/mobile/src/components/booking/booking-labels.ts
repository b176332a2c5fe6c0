import type { BookingStatus, FailReason } from '@house-hunting/domain/bookings/booking-enums';
import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import type { Dispute } from '@house-hunting/domain/disputes/dispute-schemas';
import type { BadgeProps } from '../../ui/badge';
import { createEnumLookup } from '../create-enum-lookup';
import { UNKNOWN_STATUS_BADGE } from '../listing/listing-labels';

export const getDisputeReasonLabel = createEnumLookup<Dispute['reason']>(
  {
    wrong_contacts: 'Wrong contacts',
    already_let: 'Already let',
    not_as_listed: 'Not as listed',
    other: 'Something else',
    listing_unavailable: 'The home was taken before the payment arrived',
    listing_changed: 'The listing changed before the payment arrived',
    listing_removed: 'The listing was removed during the reservation',
    amount_mismatch: 'The amount paid was not the booking fee',
    late_payment: 'The payment arrived too late to reserve the home',
    already_booked: 'This home was paid for twice',
    seeker_deleted: 'The account was deleted before the payment arrived',
  },
  'Another reason',
);

const MPESA_UNREACHABLE_TITLE = 'M-Pesa is not responding, try later';
const UNKNOWN_OUTCOME_ADVICE =
  'If M-Pesa sent you a receipt, do not pay again. We will reserve the home or refund you.';

export const FAIL_REASON_TEXTS: Record<FailReason, { title: string; advice: string }> = {
  cancelled: { title: 'Payment cancelled', advice: 'The M-Pesa prompt was cancelled. Retry when you are ready.' },
  insufficient_balance: { title: 'Not enough in M-Pesa', advice: 'Top up and retry, or pay from another number.' },
  daily_limit: { title: 'M-Pesa daily limit reached', advice: 'Try tomorrow, or pay from another number.' },
  repeated_payment: {
    title: 'Too soon after your last payment',
    advice: 'M-Pesa blocks the same amount twice in a row. Wait 2 minutes, then retry.',
  },
  phone_busy: {
    title: 'M-Pesa is busy on that phone',
    advice: 'Finish the other M-Pesa transaction, wait a minute, then retry.',
  },
  prompt_expired: { title: 'The prompt expired', advice: 'Retry, and enter your PIN as soon as the prompt appears.' },
  phone_unreachable: {
    title: 'No answer from the phone',
    advice: 'Check that it is on, unlocked and has signal, then retry.',
  },
  wrong_pin: { title: 'Wrong M-Pesa PIN', advice: 'Retry and enter your PIN again.' },
  pin_locked: {
    title: 'Your M-Pesa PIN is locked',
    advice: 'Call Safaricom on 100 to unlock it, or pay from another number.',
  },
  invalid_phone: {
    title: 'That number is not active on M-Pesa',
    advice: 'Use a Safaricom number with an active M-Pesa account.',
  },
  provider_error: {
    title: "M-Pesa couldn't take the payment",
    advice: 'The problem is not with your phone. Try again later.',
  },
  provider_unavailable: { title: MPESA_UNREACHABLE_TITLE, advice: 'No prompt was sent.' },
  push_unanswered: { title: MPESA_UNREACHABLE_TITLE, advice: UNKNOWN_OUTCOME_ADVICE },
  unknown_result: { title: 'Payment not confirmed', advice: UNKNOWN_OUTCOME_ADVICE },
  timeout: { title: 'Payment timed out', advice: UNKNOWN_OUTCOME_ADVICE },
};

const getBookingStatusBadge = createEnumLookup<BookingStatus, BadgeProps>(
  {
    initiated: { label: 'Waiting for payment', tone: 'warning' },
    awaiting_pin: { label: 'Waiting for payment', tone: 'warning' },
    paid: { label: 'Active', tone: 'primary' },
    failed: { label: 'Payment failed', tone: 'error' },
    expired: { label: 'Reservation ended', tone: 'neutral' },
    disputed: { label: 'Disputed', tone: 'warning' },
    refunded: { label: 'Refunded', tone: 'primary' },
  },
  UNKNOWN_STATUS_BADGE,
);

export function getBookingBadge({ status, dispute, refundPayout, reversedAt }: Booking): BadgeProps {
  if (reversedAt) return { label: 'Payment reversed', tone: 'neutral' };
  if (dispute?.status === 'open') return getBookingStatusBadge('disputed');
  if (refundPayout?.paidAt === null) return { label: 'Refund approved', tone: 'primary' };
  return getBookingStatusBadge(status);
}
