import type { Database } from '../../database/database.ts';
import type { ListingRow } from '../../database/tables.ts';

/** Locks in id order, so that two transactions that lock several listings cannot deadlock. */
export function listOwnedOrBookedListingsForUpdate(transaction: Database, userId: string): Promise<ListingRow[]> {
  const listingIds = transaction
    .selectFrom('listings')
    .select('id')
    .where('ownerId', '=', userId)
    .union(transaction.selectFrom('bookings').select('listingId as id').where('seekerId', '=', userId));
  return transaction
    .selectFrom('listings')
    .selectAll()
    .where('id', 'in', listingIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function insertDeletionRequest(database: Database, userId: string, requestedAt: Date): Promise<void> {
  await database.insertInto('deletionRequests').values({ userId, requestedAt }).execute();
}

export function listIncompleteDeletionRequests(database: Database): Promise<{ userId: string }[]> {
  return database.selectFrom('deletionRequests').select('userId').where('completedAt', 'is', null).execute();
}

export async function completeDeletionRequest(database: Database, userId: string, completedAt: Date): Promise<void> {
  await database.updateTable('deletionRequests').set({ completedAt }).where('userId', '=', userId).execute();
}
