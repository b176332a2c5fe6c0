import type { BookingStatus } from '../bookings/booking-enums.ts';
import type { Dispute } from './dispute-schemas.ts';

/** The API's error code for a booking that its seeker cannot dispute. */
export type DisputeRefusal = 'dispute_window_closed' | 'dispute_exists';

/**
 * Returns undefined when the seeker can open a dispute: before `expiresAt`, also if the booking ended early, at most
 * once, and not while the lister's dispute is open. `disputes` are those of the booking.
 */
export function findDisputeRefusal(
  { status, expiresAt }: { status: BookingStatus; expiresAt: Date | string | null },
  disputes: Pick<Dispute, 'origin' | 'status'>[],
  now: Date,
): DisputeRefusal | undefined {
  const isDisputable = status === 'paid' || status === 'expired';
  if (!isDisputable || expiresAt === null || now >= new Date(expiresAt)) return 'dispute_window_closed';

  const hasConflictingDispute = disputes.some(
    (dispute) => dispute.origin === 'seeker' || (dispute.origin === 'lister' && dispute.status === 'open'),
  );
  return hasConflictingDispute ? 'dispute_exists' : undefined;
}
