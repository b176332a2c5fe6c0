import type { Database } from '../../../database/database.ts';
import type { ListingRow } from '../../../database/tables.ts';

export type PublishedListingRow = Pick<ListingRow, 'status' | 'approvedVersion' | 'approvedTerms'>;

/** Finds a listing that has been approved at least once, whatever its status is now. */
export function findPublishedListing(database: Database, listingId: string): Promise<PublishedListingRow | undefined> {
  return database
    .selectFrom('listings')
    .select(['status', 'approvedVersion', 'approvedTerms'])
    .where('id', '=', listingId)
    .where('publishedAt', 'is not', null)
    .executeTakeFirst();
}
