import type { EndReason } from '@house-hunting/domain/bookings/booking-enums';
import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import type { SystemDisputeReason } from '@house-hunting/domain/disputes/dispute-schemas';
import type { Database } from '../../database/database.ts';
import type { BookingRow, DisputeRow, ListingRow } from '../../database/tables.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';
import { insertDispute } from '../disputes/dispute-repository.ts';
import { createListingNotFoundError, findListingForUpdate } from '../listings/listing-repository.ts';
import { notifySeeker, notifyUsers } from '../notifications/notification-service.ts';
import { recordBookingEvent } from './booking-event-repository.ts';
import { getBookingRow, listActiveBookings, updateBooking } from './booking-repository.ts';
import { refreshListingLock } from './unit-locks.ts';

/** Locks the listing row, then reads the booking in a later statement, so that concurrent transitions serialize. */
export async function lockBooking(
  transaction: Database,
  bookingId: string,
): Promise<{ listing: ListingRow; booking: BookingRow }> {
  const { listingId } = await getBookingRow(transaction, bookingId);
  const listing = await findListingForUpdate(transaction, listingId);
  if (!listing) throw createListingNotFoundError(listingId);
  return { listing, booking: await getBookingRow(transaction, bookingId) };
}

export function requireActiveBooking(booking: BookingRow, now: Date): void {
  const status = getBookingStatus(booking, now);
  if (status !== 'paid')
    throw new HttpError('booking_not_active', `Booking is not active: bookingId=${booking.id}, status=${status}`);
}

/** Returns undefined when the booking already has such a dispute. */
export async function createDispute(
  context: TransactionContext,
  booking: BookingRow,
  fields: Pick<DisputeRow, 'origin' | 'reason'> & { note?: string },
): Promise<DisputeRow | undefined> {
  const dispute = await insertDispute(context.transaction, {
    ...fields,
    bookingId: booking.id,
    createdAt: context.now,
  });
  if (dispute) await recordBookingEvent(context, booking.id, 'dispute_opened', dispute.reason);
  return dispute;
}

/** Opens the refund case of a booking whose status has become `disputed`. */
export async function openSystemDispute(
  context: TransactionContext,
  booking: BookingRow,
  reason: SystemDisputeReason,
): Promise<void> {
  await createDispute(context, booking, { origin: 'system', reason });
  await notifySeeker(context, booking, 'payment_disputed');
}

/** For a listing that was taken down, or whose owner was suspended or deleted. */
export async function disputeActiveBookings(context: TransactionContext, listingId: string): Promise<void> {
  for (const booking of await listActiveBookings(context.transaction, listingId, context.now)) {
    await updateBooking(context.transaction, booking.id, { status: 'disputed' });
    await openSystemDispute(context, booking, 'listing_removed');
  }
  await refreshListingLock(context, listingId);
}

async function endBookingEarly(context: TransactionContext, booking: BookingRow, endReason: EndReason): Promise<void> {
  await updateBooking(context.transaction, booking.id, { status: 'expired', endReason });
  await recordBookingEvent(context, booking.id, 'expired', endReason);
}

export async function releaseActiveBooking(
  context: TransactionContext,
  listing: ListingRow,
  booking: BookingRow,
): Promise<void> {
  await endBookingEarly(context, booking, 'released');
  await notifyUsers(context, [listing.ownerId], { type: 'listing_released', listingId: listing.id });
  await refreshListingLock(context, listing.id);
}

/** `isLetToSeeker` is undefined when the lister did not say. The caller then refreshes the listing's lock. */
export async function endBookingAsLet(
  context: TransactionContext,
  booking: BookingRow,
  isLetToSeeker: boolean | undefined,
): Promise<void> {
  await endBookingEarly(context, booking, isLetToSeeker ? 'let_to_seeker' : 'marked_let');
  await notifySeeker(context, booking, 'booking_ended');
  if (isLetToSeeker !== false) return;

  const dispute = await createDispute(context, booking, { origin: 'lister', reason: 'already_let' });
  if (dispute) await notifySeeker(context, booking, 'dispute_opened');
}
