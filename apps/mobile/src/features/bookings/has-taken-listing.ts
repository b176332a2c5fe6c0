import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';

/** A release, a refund, or a lister who let the home to someone else overrides what the seeker said. */
export function hasTakenListing({ status, outcome, endReason }: Booking): boolean {
  if (status !== 'paid' && status !== 'expired') return false;
  return endReason === 'let_to_seeker' || (outcome === 'took_it' && endReason === null);
}
