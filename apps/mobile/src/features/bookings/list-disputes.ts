import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import type { Dispute } from '@house-hunting/domain/disputes/dispute-schemas';

/** Newest first. A booking that release 1.0.0 cached has only `dispute`. */
export function listDisputes({ dispute, disputes }: Booking): Dispute[] {
  if (disputes.length > 0) return [...disputes].reverse();
  return dispute ? [dispute] : [];
}
