// Every function in this module requires that the transaction holds the listing's row lock.
import type { TransactionContext } from '../../dependencies.ts';
import { announceIfBookable } from './listing-announcements.ts';
import { getListingIncludingDeleted, listUnitLocks, updateListing } from './listing-repository.ts';

/** Derives `lockedUntil` and `lockedBy` from the active bookings and the unit count. */
export async function refreshListingLock(
  context: TransactionContext,
  listingId: string,
  changedBookingId?: string,
): Promise<void> {
  const { transaction, now } = context;
  const listing = await getListingIncludingDeleted(transaction, listingId);
  const unitLocks = await listUnitLocks(transaction, listingId, now);
  const firstToExpire = unitLocks[0];

  if (firstToExpire && unitLocks.length >= listing.vacantUnitCount) {
    await updateListing(transaction, listingId, firstToExpire);
  } else if (listing.lockedUntil !== null) {
    await updateListing(transaction, listingId, { lockedUntil: null, lockedBy: null });
    await announceIfBookable(context, listingId, { endedBookingId: changedBookingId });
  }
}
