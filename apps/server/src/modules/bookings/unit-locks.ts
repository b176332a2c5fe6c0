// Every function in this module requires that the transaction holds the listing's row lock.
import type { BookingRow, ListingRow } from '../../database/tables.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';
import { getListingAvailability, getListingIncludingDeleted, updateListing } from '../listings/listing-repository.ts';
import { notifyUsers } from '../notifications/notification-service.ts';
import { listSaverIds } from '../saved-listings/saved-listing-repository.ts';
import { listActiveBookings, listOverdueBookings, updateBooking } from './booking-repository.ts';
import { recordBookingEvent } from './booking-event-repository.ts';

/** Persists `expired` on the listing's overdue bookings, which frees their unit numbers. */
export async function expireOverdueBookings(context: TransactionContext, listingId: string): Promise<void> {
  for (const booking of await listOverdueBookings(context.transaction, context.now, listingId)) {
    await updateBooking(context.transaction, booking.id, { status: 'expired' });
    await recordBookingEvent(context, booking.id, 'expired');
  }
}

/** A unique index on the unit number then limits the `paid` bookings to `vacantUnitCount`. */
export function getFreeUnitNumber(activeBookings: BookingRow[], vacantUnitCount: number): number {
  for (let unitNumber = 1; unitNumber <= vacantUnitCount; unitNumber += 1) {
    if (!activeBookings.some((booking) => booking.unitNumber === unitNumber)) return unitNumber;
  }
  throw new Error(`No free unit: vacantUnitCount=${vacantUnitCount}, activeBookingCount=${activeBookings.length}`);
}

/** `listing` is the row from before it became bookable, so `lockedBy` is the seeker whose lock just ended. */
export async function notifyIfBookableAgain(context: TransactionContext, listing: ListingRow): Promise<void> {
  const { transaction, now } = context;
  if ((await getListingAvailability(transaction, listing.id, now)) !== 'bookable') return;

  const saverIds = await listSaverIds(transaction, listing.id);
  const recipientIds = saverIds.filter((userId) => userId !== listing.lockedBy && userId !== listing.ownerId);
  await notifyUsers(context, recipientIds, { type: 'saved_listing_available', listingId: listing.id });
}

/** Derives `lockedUntil` and `lockedBy` from the active bookings. Call it after changing them or the unit count. */
export async function refreshListingLock(context: TransactionContext, listingId: string): Promise<void> {
  const { transaction, now } = context;
  const listing = await getListingIncludingDeleted(transaction, listingId);
  const activeBookings = await listActiveBookings(transaction, listingId, now);
  const firstToExpire = activeBookings[0];

  if (firstToExpire && activeBookings.length >= listing.vacantUnitCount) {
    await updateListing(transaction, listingId, {
      lockedUntil: firstToExpire.expiresAt,
      lockedBy: firstToExpire.seekerId,
    });
  } else if (listing.lockedUntil !== null) {
    await updateListing(transaction, listingId, { lockedUntil: null, lockedBy: null });
    await notifyIfBookableAgain(context, listing);
  }
}

export async function setVacantUnitCount(
  context: TransactionContext,
  listingId: string,
  vacantUnitCount: number,
): Promise<void> {
  const { transaction, now } = context;
  await expireOverdueBookings(context, listingId);
  const activeBookings = await listActiveBookings(transaction, listingId, now);
  if (vacantUnitCount < activeBookings.length) {
    throw new HttpError(
      'unit_count_below_bookings',
      `vacantUnitCount=${vacantUnitCount} is below activeBookingCount=${activeBookings.length}`,
    );
  }

  // Renumber from 1 in ascending order, so that no unit number exceeds the new count or collides on the way.
  const bookingsByUnit = activeBookings.toSorted(
    (first, second) => Number(first.unitNumber) - Number(second.unitNumber),
  );
  for (const [index, booking] of bookingsByUnit.entries())
    await updateBooking(transaction, booking.id, { unitNumber: index + 1 });

  await updateListing(transaction, listingId, { vacantUnitCount });
  await refreshListingLock(context, listingId);
}
