import type { EndReason } from '@house-hunting/domain/bookings/booking-enums';
import type { BookingRow, ListingRow } from '../../database/tables.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import { notifySeeker } from './booking-notifications.ts';
import { listActiveBookings } from './booking-repository.ts';
import { createDispute, openSystemDispute } from './disputes/create-dispute.ts';
import { transitionBooking } from './transition-booking.ts';
import { recordTakenAnswer } from './viewings/viewing-lifecycle.ts';
import { findViewingRow } from './viewings/viewing-repository.ts';

/** For a listing that was taken down, or whose owner was suspended or deleted. */
export async function disputeActiveBookings(context: TransactionContext, listingId: string): Promise<void> {
  for (const booking of await listActiveBookings(context.transaction, listingId, context.now)) {
    await openSystemDispute(context, booking, 'listing_removed');
  }
}

async function endBookingEarly(context: TransactionContext, booking: BookingRow, endReason: EndReason): Promise<void> {
  await transitionBooking(context, booking, 'expired', { detail: endReason, changes: { endReason } });
}

export async function releaseActiveBooking(
  context: TransactionContext,
  listing: ListingRow,
  booking: BookingRow,
): Promise<void> {
  await endBookingEarly(context, booking, 'released');
  await sendNotification(context, { type: 'listing_released', userIds: [listing.ownerId], listingId: listing.id });
}

/** `isLetToSeeker` is undefined when the lister did not say. `contactIndex` is set when a contact answered. */
export async function endBookingAsLet(
  context: TransactionContext,
  booking: BookingRow,
  isLetToSeeker: boolean | undefined,
  contactIndex: number | null = null,
): Promise<void> {
  const viewing = await findViewingRow(context.transaction, booking.id);
  const isSeekerTenant = isLetToSeeker ?? viewing?.outcome === 'took_it';
  await recordTakenAnswer(context, booking, contactIndex);
  await endBookingEarly(context, booking, isSeekerTenant ? 'let_to_seeker' : 'marked_let');
  await notifySeeker(context, booking, isSeekerTenant ? 'let_to_seeker' : 'booking_ended');
  if (isLetToSeeker !== false) return;

  const dispute = await createDispute(context, booking, { origin: 'lister', reason: 'already_let' });
  if (dispute) await notifySeeker(context, booking, 'dispute_opened');
}
