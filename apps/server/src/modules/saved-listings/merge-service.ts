import type { User } from '@house-hunting/domain/accounts/account-schemas';
import {
  MAX_SAVED_LISTING_COUNT,
  MAX_SAVED_NOTE_LENGTH,
  type MergedListingList,
  type SavedListingMerge,
} from '@house-hunting/domain/search/saved-search-schemas';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { runTransaction, type Dependencies } from '../../dependencies.ts';
import { lockCurrentUser } from '../users/account-service.ts';
import {
  countSavedListings,
  getNotesByListingId,
  insertSavedListing,
  listSavableListingRows,
  updateNote,
} from './saved-listing-repository.ts';
import { listSavedListings } from './saved-listing-service.ts';

/** Leaves room for a guest's full list beside a full account. Saving one more is still refused from the usual limit. */
const MAX_MERGED_LISTING_COUNT = 2 * MAX_SAVED_LISTING_COUNT;

/** Appends as much of `guestNote` as fits, unless `accountNote` already contains it. */
function mergeNotes(accountNote: string, guestNote: string): string {
  if (accountNote.includes(guestNote)) return accountNote;
  const note = `${accountNote}\n${guestNote}`.trim().slice(0, MAX_SAVED_NOTE_LENGTH);
  // The limit can fall inside a surrogate pair, whose first half would be stored as U+FFFD.
  return note.isWellFormed() ? note : note.slice(0, -1);
}

/** Adds a guest's saved listings above the account's own, newest first up to the limit. It is idempotent. */
export async function mergeSavedListings(
  dependencies: Dependencies,
  user: User,
  { savedListings }: SavedListingMerge,
): Promise<MergedListingList> {
  const excessCount = await runTransaction(dependencies, async ({ transaction, now }) => {
    await lockCurrentUser(transaction, user);
    const accountNotes = await getNotesByListingId(transaction, user.id);
    for (const { id, note } of savedListings) {
      const accountNote = accountNotes.get(id);
      if (accountNote !== undefined) await updateNote(transaction, user.id, id, mergeNotes(accountNote, note));
    }

    const newIds = savedListings.map(({ id }) => id).filter((id) => !accountNotes.has(id));
    const savableIds = new Set((await listSavableListingRows(transaction, newIds, now)).map(({ id }) => id));
    const newListings = savedListings.filter(({ id }) => savableIds.has(id));
    const freeSlotCount = Math.max(0, MAX_MERGED_LISTING_COUNT - (await countSavedListings(transaction, user.id)));
    for (const [index, { id, note }] of newListings.slice(0, freeSlotCount).entries()) {
      // The list is ordered by `createdAt`.
      const createdAt = subMilliseconds(now, index);
      await insertSavedListing(transaction, { userId: user.id, listingId: id, note, createdAt });
    }
    return Math.max(0, newListings.length - freeSlotCount);
  });
  return { ...(await listSavedListings(dependencies, user)), excessCount };
}
