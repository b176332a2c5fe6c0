// Every function in this module requires that the transaction holds the listing's row lock.
import type { TransactionContext } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/job-queue.ts';
import {
  getListingAvailability,
  getListingIncludingDeleted,
  listUnitLocks,
  updateListing,
} from './listing-repository.ts';

/** The seeker of `endedBookingId` is not notified. */
export async function notifyIfBookableAgain(
  context: TransactionContext,
  listingId: string,
  endedBookingId?: string,
): Promise<void> {
  if ((await getListingAvailability(context.transaction, listingId, context.now)) !== 'bookable') return;
  await enqueueJob(context, { name: 'notify-savers', payload: { listingId, endedBookingId } });
}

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
    await notifyIfBookableAgain(context, listingId, changedBookingId);
  }
}
