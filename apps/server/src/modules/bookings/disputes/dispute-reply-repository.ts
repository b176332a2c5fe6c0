import type { DisputeReply, ListerDispute } from '@house-hunting/domain/disputes/dispute-reply-schemas';
import { MAX_PAGE_SIZE } from '@house-hunting/domain/paging/page-schemas';
import type { Database } from '../../../database/database.ts';
import type { Tables } from '../../../database/tables.ts';

export async function upsertDisputeReply(database: Database, reply: Tables['disputeReplies']): Promise<void> {
  await database
    .insertInto('disputeReplies')
    .values(reply)
    .onConflict((conflict) => conflict.column('disputeId').doUpdateSet(reply))
    .execute();
}

export async function findDisputeReply(database: Database, disputeId: string): Promise<DisputeReply | undefined> {
  const row = await database
    .selectFrom('disputeReplies')
    .selectAll()
    .where('disputeId', '=', disputeId)
    .executeTakeFirst();
  return row && { text: row.text, repliedAt: row.repliedAt.toISOString() };
}

/** The open disputes that seekers have with the owner's listings, deleted ones included. Oldest first. */
export async function listListerDisputes(database: Database, ownerId: string): Promise<ListerDispute[]> {
  const rows = await database
    .selectFrom('disputes')
    .innerJoin('bookings', 'bookings.id', 'disputes.bookingId')
    .innerJoin('listings', 'listings.id', 'bookings.listingId')
    .leftJoin('users', (join) => join.onRef('users.id', '=', 'bookings.seekerId').on('users.deletedAt', 'is', null))
    .leftJoin('disputeReplies', 'disputeReplies.disputeId', 'disputes.id')
    .select([
      'disputes.id',
      'bookingId',
      'reason',
      'disputes.createdAt',
      'listingId',
      'title as listingTitle',
      'displayName as seekerName',
      'text as replyText',
    ])
    .where('ownerId', '=', ownerId)
    .where('origin', '=', 'seeker')
    .where('disputes.status', '=', 'open')
    .orderBy('disputes.createdAt')
    .limit(MAX_PAGE_SIZE)
    .execute();
  return rows.map((row) => ({ ...row, seekerName: row.seekerName ?? '', createdAt: row.createdAt.toISOString() }));
}

export function listOwnerReplies(
  database: Database,
  ownerId: string,
): Promise<{ bookingId: string; text: string; repliedAt: Date }[]> {
  return database
    .selectFrom('disputeReplies')
    .innerJoin('disputes', 'disputes.id', 'disputeReplies.disputeId')
    .innerJoin('bookings', 'bookings.id', 'disputes.bookingId')
    .innerJoin('listings', 'listings.id', 'bookings.listingId')
    .select(['bookingId', 'text', 'repliedAt'])
    .where('ownerId', '=', ownerId)
    .orderBy('repliedAt')
    .execute();
}
