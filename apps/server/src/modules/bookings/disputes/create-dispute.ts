import type { SystemDisputeReason } from '@house-hunting/domain/disputes/dispute-schemas';
import type { BookingRow, DisputeRow } from '../../../database/tables.ts';
import type { TransactionContext } from '../../../dependencies.ts';
import { recordBookingEvent } from '../booking-event-repository.ts';
import { notifySeeker } from '../booking-notifications.ts';
import type { BookingChanges } from '../booking-repository.ts';
import { transitionBooking } from '../transition-booking.ts';
import { insertDispute } from './dispute-repository.ts';

/** Leaves the booking's status unchanged. Returns undefined when the booking already has such a dispute. */
export async function createDispute(
  context: TransactionContext,
  booking: BookingRow,
  fields: { origin: 'seeker' | 'lister'; reason: DisputeRow['reason']; note?: string },
): Promise<DisputeRow | undefined> {
  const dispute = await insertDispute(context.transaction, {
    ...fields,
    bookingId: booking.id,
    createdAt: context.now,
  });
  if (dispute) await recordBookingEvent(context, booking.id, 'dispute_opened', dispute.reason);
  return dispute;
}

/** Makes the booking `disputed` and opens its refund case. */
export async function openSystemDispute(
  context: TransactionContext,
  booking: BookingRow,
  reason: SystemDisputeReason,
  changes?: BookingChanges,
): Promise<void> {
  await transitionBooking(context, booking, 'dispute_opened', { detail: reason, changes });
  await insertDispute(context.transaction, { bookingId: booking.id, origin: 'system', reason, createdAt: context.now });
  await notifySeeker(context, booking, 'payment_disputed');
}
