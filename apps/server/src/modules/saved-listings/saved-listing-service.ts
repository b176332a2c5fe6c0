import type { User } from '@house-hunting/domain/accounts/account-schemas';
import {
  MAX_SAVED_LISTING_COUNT,
  type SavedListing,
  type SavedListingList,
  type SavedNoteInput,
} from '@house-hunting/domain/search/saved-search-schemas';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { runTransaction, type Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';
import type { JobPayloads } from '../../jobs/job-queue.ts';
import { getBookingRow } from '../bookings/booking-repository.ts';
import { toContactRoles, toListingSummary } from '../listings/listing-mappers.ts';
import { createListingNotFoundError, getListingAvailability, getListingRow } from '../listings/listing-repository.ts';
import { sendNotification } from '../notifications/send-notification.ts';
import { lockCurrentUser } from '../users/account-service.ts';
import {
  countSavedListings,
  deleteSavedListing,
  getNotesByListingId,
  insertSavedListing,
  listSavableListingRows,
  listSavedListingRows,
  listSaverIds,
  updateNote,
  type SavedListingRow,
} from './saved-listing-repository.ts';

/** While an edit awaits review, the saved listing shows the terms that were last approved. */
function toSavedListing(row: SavedListingRow, publicUrl: string): SavedListing {
  const terms = row.approvedVersion === row.version ? null : row.approvedTerms;
  const reviewedRow = terms ? { ...row, ...terms, publicLat: terms.lat, publicLng: terms.lng } : row;
  const { monthlyChargesKes, depositKes, agentFeeKes, furnishing, toilet, floor, hasLift } = reviewedRow;
  const contactRoles = terms && row.approvedDetails ? toContactRoles(row.approvedDetails.contacts) : row.contactRoles;
  return {
    ...toListingSummary(reviewedRow, publicUrl),
    availability: row.availability,
    isUnderReview: row.status === 'pending',
    note: row.note,
    terms: { monthlyChargesKes, depositKes, agentFeeKes, contactRoles, furnishing, toilet, floor, hasLift },
  };
}

export async function listSavedListings(
  { database, clock, config }: Dependencies,
  user: User,
): Promise<SavedListingList> {
  const rows = await listSavedListingRows(database, user.id, clock.now());
  return { savedListings: rows.map((row) => toSavedListing(row, config.publicUrl)) };
}

/** What saving `listingIds` would show, in their order. A listing that cannot be saved is omitted. */
export async function listListingSummaries(
  { database, clock, config }: Dependencies,
  listingIds: string[],
): Promise<SavedListingList> {
  const rows = await listSavableListingRows(database, listingIds, clock.now());
  const orderedRows = rows.toSorted((first, second) => listingIds.indexOf(first.id) - listingIds.indexOf(second.id));
  return { savedListings: orderedRows.map((row) => toSavedListing(row, config.publicUrl)) };
}

async function insertWithinLimit(transaction: Database, savedListing: Tables['savedListings']): Promise<void> {
  const listing = await getListingRow(transaction, savedListing.listingId);
  if (listing.publishedAt === null) throw createListingNotFoundError(listing.id);

  await insertSavedListing(transaction, savedListing);
  if ((await countSavedListings(transaction, savedListing.userId)) > MAX_SAVED_LISTING_COUNT) {
    throw new HttpError('saved_listing_limit_reached', `Limit of ${MAX_SAVED_LISTING_COUNT} saved listings reached`);
  }
}

export async function addSavedListing(dependencies: Dependencies, user: User, listingId: string): Promise<void> {
  await runTransaction(dependencies, async ({ transaction, now }) => {
    await lockCurrentUser(transaction, user);
    // A merge can leave an account above the limit, where a repeat must still succeed.
    if ((await getNotesByListingId(transaction, user.id)).has(listingId)) return;
    await insertWithinLimit(transaction, { userId: user.id, listingId, note: '', createdAt: now });
  });
}

/** A note saves its listing again, because one written offline can arrive after another phone removed the listing. */
export async function setSavedNote(
  dependencies: Dependencies,
  user: User,
  listingId: string,
  { note }: SavedNoteInput,
): Promise<void> {
  await runTransaction(dependencies, async ({ transaction, now }) => {
    await lockCurrentUser(transaction, user);
    const isSaved = await updateNote(transaction, user.id, listingId, note);
    if (!isSaved && note !== '')
      await insertWithinLimit(transaction, { userId: user.id, listingId, note, createdAt: now });
  });
}

export async function removeSavedListing({ database }: Dependencies, user: User, listingId: string): Promise<void> {
  await deleteSavedListing(database, user.id, listingId);
}

/** Tells the users who saved a listing that it is bookable again, unless that changed before the job ran. */
export async function notifySavers(
  dependencies: Dependencies,
  { listingId, endedBookingId }: JobPayloads['notify-savers'],
): Promise<void> {
  await runTransaction(dependencies, async (context) => {
    const { transaction, now } = context;
    if ((await getListingAvailability(transaction, listingId, now)) !== 'bookable') return;

    const { ownerId } = await getListingRow(transaction, listingId);
    const endedBooking = endedBookingId ? await getBookingRow(transaction, endedBookingId) : undefined;
    const saverIds = await listSaverIds(transaction, listingId);
    const userIds = saverIds.filter((userId) => userId !== endedBooking?.seekerId && userId !== ownerId);
    await sendNotification(context, { type: 'saved_listing_available', userIds, listingId });
  });
}
