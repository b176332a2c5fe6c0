import type { BookingStatus } from './booking-enums.ts';

/** A `paid` booking is `expired` from `expiresAt` on, whether or not the stored or cached status says so yet. */
export function getBookingStatus(
  { status, expiresAt }: { status: BookingStatus; expiresAt: Date | string | null },
  now: Date,
): BookingStatus {
  const isOverdue = status === 'paid' && expiresAt !== null && now >= new Date(expiresAt);
  return isOverdue ? 'expired' : status;
}
