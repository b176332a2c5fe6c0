import type { Availability } from '@house-hunting/domain/listings/listing-schemas';
import type { ComparedTerms } from '@house-hunting/domain/search/saved-search-schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { ListingRow, Tables } from '../../database/tables.ts';
import { selectAvailability } from '../listings/bookable.ts';
import { CONTACT_ROLES_COLUMN, SUMMARY_COLUMNS, type SummaryRow } from '../listings/listing-mappers.ts';
import { isOwnerNotBlockedBy } from '../users/blocked-user-repository.ts';

export type SavedListingRow = SummaryRow &
  ComparedTerms &
  Pick<ListingRow, 'status' | 'version' | 'approvedVersion' | 'approvedTerms' | 'approvedDetails'> & {
    availability: Availability;
    note: string;
  };

const LISTING_COLUMNS = [
  ...SUMMARY_COLUMNS,
  'monthlyChargesKes',
  'depositKes',
  'agentFeeKes',
  CONTACT_ROLES_COLUMN,
  'furnishing',
  'toilet',
  'floor',
  'hasLift',
  'status',
  'version',
  'approvedVersion',
  'approvedTerms',
  'approvedDetails',
] as const;

/** The listings among `listingIds` that any account can save: those published once and not deleted. */
export function listSavableListingRows(
  database: Database,
  listingIds: string[],
  now: Date,
): Promise<SavedListingRow[]> {
  return database
    .selectFrom('listings')
    .select([...LISTING_COLUMNS, sql.lit('').as('note'), selectAvailability(now).as('availability')])
    .where(sql<boolean>`listings.id = ANY(${listingIds})`)
    .where('publishedAt', 'is not', null)
    .where('status', '<>', 'deleted')
    .execute();
}

/** Includes the listings of hidden listers. */
export async function getNotesByListingId(database: Database, userId: string): Promise<Map<string, string>> {
  const rows = await database
    .selectFrom('savedListings')
    .select(['listingId', 'note'])
    .where('userId', '=', userId)
    .execute();
  return new Map(rows.map(({ listingId, note }) => [listingId, note]));
}

/** The listings of a hidden lister stay saved, and return when the user unhides that lister. */
export function listSavedListingRows(database: Database, userId: string, now: Date): Promise<SavedListingRow[]> {
  return database
    .selectFrom('savedListings')
    .innerJoin('listings', 'listings.id', 'savedListings.listingId')
    .select([...LISTING_COLUMNS, 'note', selectAvailability(now).as('availability')])
    .where('userId', '=', userId)
    .where(isOwnerNotBlockedBy(userId))
    .orderBy('savedListings.createdAt', 'desc')
    .execute();
}

export async function listSaverIds(database: Database, listingId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('savedListings')
    .innerJoin('listings', 'listings.id', 'savedListings.listingId')
    .select('userId')
    .where('listingId', '=', listingId)
    .where(isOwnerNotBlockedBy(sql.ref('savedListings.userId')))
    .execute();
  return rows.map((row) => row.userId);
}

export async function countSavedListings(database: Database, userId: string): Promise<number> {
  const { savedCount } = await database
    .selectFrom('savedListings')
    .innerJoin('listings', 'listings.id', 'savedListings.listingId')
    .select(database.fn.countAll<number>().as('savedCount'))
    .where('userId', '=', userId)
    .where(isOwnerNotBlockedBy(userId))
    .executeTakeFirstOrThrow();
  return savedCount;
}

export async function insertSavedListing(database: Database, savedListing: Tables['savedListings']): Promise<void> {
  await database
    .insertInto('savedListings')
    .values(savedListing)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns false when the user has not saved the listing. */
export async function updateNote(
  database: Database,
  userId: string,
  listingId: string,
  note: string,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('savedListings')
    .set({ note })
    .where('userId', '=', userId)
    .where('listingId', '=', listingId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function deleteSavedListing(database: Database, userId: string, listingId: string): Promise<void> {
  await database.deleteFrom('savedListings').where('userId', '=', userId).where('listingId', '=', listingId).execute();
}
