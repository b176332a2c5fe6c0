// Every function in this module requires that the transaction holds the listing's row lock.
import { getVacancyStaleCutoff } from '@house-hunting/domain/listings/vacancy';
import type { ListingRow } from '../../database/tables.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { enqueueJob, type PreviousOffer } from '../../jobs/job-queue.ts';
import { getListingAvailability, getListingRow, updateListing } from './listing-repository.ts';

interface AnnouncementOptions {
  hasSavers?: boolean;
  endedBookingId?: string;
  previousOffer?: PreviousOffer;
}

function isListed({ status, vacancyConfirmedAt }: ListingRow, now: Date): boolean {
  return status === 'approved' && vacancyConfirmedAt > getVacancyStaleCutoff(now);
}

function toPreviousOffer(terms: Omit<PreviousOffer, 'listedUntil'>, listedUntil: Date): PreviousOffer {
  const { rentKes, bedrooms, amenities, waterDaysPerWeek, toilet, furnishing } = terms;
  return { rentKes, bedrooms, amenities, waterDaysPerWeek, toilet, furnishing, listedUntil: listedUntil.toISOString() };
}

/** Compares the searchable fields that change without a review. */
function canMatchMoreAlerts(listing: ListingRow, previous: ListingRow): boolean {
  return (
    listing.amenities.some((amenity) => !previous.amenities.includes(amenity)) ||
    listing.waterDaysPerWeek !== previous.waterDaysPerWeek ||
    listing.toilet !== previous.toilet ||
    listing.furnishing !== previous.furnishing
  );
}

/** What Browse showed before the edit that `listing` is in review for, unless that edit moved the home. */
function findPausedOffer(listing: ListingRow): PreviousOffer | undefined {
  const { approvedTerms: terms, pausedAt } = listing;
  if (!terms || !pausedAt) return undefined;

  const hasSamePin = terms.lat === listing.publicLat && terms.lng === listing.publicLng;
  if (!hasSamePin || terms.areaName !== listing.areaName || terms.county !== listing.county) return undefined;
  return toPreviousOffer(terms, pausedAt);
}

/** Tells savers, apart from the seeker of `endedBookingId`, and the users whose alerts newly match. */
export async function announceIfBookable(
  context: TransactionContext,
  listingId: string,
  { hasSavers = true, endedBookingId, previousOffer }: AnnouncementOptions,
): Promise<void> {
  if ((await getListingAvailability(context.transaction, listingId, context.now)) !== 'bookable') return;
  if (hasSavers) await enqueueJob(context, { name: 'notify-savers', payload: { listingId, endedBookingId } });
  await enqueueJob(context, { name: 'match-search-alerts', payload: { listingId, previousOffer } });
}

/** Call after a change of `status` or `vacancyConfirmedAt`. `previous` is the row before that change. */
export async function announceIfRelisted(context: TransactionContext, previous: ListingRow): Promise<void> {
  // `refreshListingLock` announces the end of a lock.
  if (isListed(previous, context.now) || previous.lockedUntil !== null) return;
  // Nobody can have saved a listing before its first approval.
  const hasSavers = previous.publishedAt !== null;
  await announceIfBookable(context, previous.id, { hasSavers, previousOffer: findPausedOffer(previous) });
}

/** Call after an edit. `previous` is the row before it. */
export async function announceListingEdit(context: TransactionContext, previous: ListingRow): Promise<void> {
  const { transaction, now } = context;
  const listing = await getListingRow(transaction, previous.id);
  if (!isListed(previous, now) || previous.lockedUntil !== null) return announceIfRelisted(context, previous);

  if (listing.status === 'pending') {
    await updateListing(transaction, listing.id, { pausedAt: now });
  } else if (canMatchMoreAlerts(listing, previous)) {
    const previousOffer = toPreviousOffer(previous, now);
    await enqueueJob(context, { name: 'match-search-alerts', payload: { listingId: listing.id, previousOffer } });
  }
}
