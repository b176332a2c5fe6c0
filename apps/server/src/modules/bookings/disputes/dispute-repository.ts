import { MAX_PAGE_SIZE, type PageQuery } from '@house-hunting/domain/paging/page-schemas';
import { sql, type Insertable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { Database } from '../../../database/database.ts';
import { pageByTime, toRowPage, type RowPage } from '../../../database/paging.ts';
import type { BookingRow, DisputeRow, Tables } from '../../../database/tables.ts';
import { HttpError } from '../../../http/http-error.ts';
import { isBookedByUserOrFormerAccount, isUserOrFormerAccount } from '../../users/former-account-repository.ts';

/**
 * A system dispute that opens beside a seeker's or lister's dispute is decided with it, so the two form one case. This
 * condition selects the dispute that represents its case.
 */
const IS_CASE_DISPUTE = sql<boolean>`NOT EXISTS (
  SELECT FROM disputes AS other
  WHERE disputes.origin = 'system' AND other.origin <> 'system'
    AND other.booking_id = disputes.booking_id AND other.status = disputes.status
)`;

/**
 * Returns undefined when the booking already has a dispute of this `origin`, or when a `seeker` and a `lister` dispute
 * would both be open.
 */
export function insertDispute(
  database: Database,
  dispute: Insertable<Tables['disputes']>,
): Promise<DisputeRow | undefined> {
  return database
    .insertInto('disputes')
    .values(dispute)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function getDisputeRow(database: Database, disputeId: string): Promise<DisputeRow> {
  return database
    .selectFrom('disputes')
    .selectAll()
    .where('id', '=', disputeId)
    .executeTakeFirstOrThrow(() => new HttpError('not_found', `No such dispute: disputeId=${disputeId}`));
}

/** The dispute that represents the case of `disputeId`. */
export async function getCaseDisputeRow(database: Database, disputeId: string): Promise<DisputeRow> {
  const dispute = await getDisputeRow(database, disputeId);
  if (dispute.origin !== 'system') return dispute;
  return database
    .selectFrom('disputes')
    .selectAll()
    .where('bookingId', '=', dispute.bookingId)
    .where('status', '=', dispute.status)
    .where(IS_CASE_DISPUTE)
    .executeTakeFirstOrThrow();
}

/** Oldest first. A booking's system dispute is always its last. */
export function listBookingDisputes(database: Database, bookingIds: string[]): Promise<DisputeRow[]> {
  return database
    .selectFrom('disputes')
    .selectAll()
    .where('bookingId', '=', sql<string>`ANY(${bookingIds})`)
    .orderBy('createdAt')
    .orderBy(sql`origin = 'system'`)
    .orderBy(sql`status = 'open'`)
    .execute();
}

/** One row for each booking with an open dispute. */
export function selectOpenDisputes(database: Database): SelectQueryBuilder<Tables, 'disputes', object> {
  return database.selectFrom('disputes').where('disputes.status', '=', 'open').where(IS_CASE_DISPUTE);
}

export async function listOpenDisputeRows(
  database: Database,
  pageQuery: PageQuery,
): Promise<RowPage<DisputeRow & Pick<BookingRow, 'listingTerms'> & { bookingStatus: BookingRow['status'] }>> {
  const query = selectOpenDisputes(database)
    .innerJoin('bookings', 'bookings.id', 'disputes.bookingId')
    .selectAll('disputes')
    .select(['listingTerms', 'bookings.status as bookingStatus']);
  const rows = await pageByTime(query, pageQuery, {
    timeColumn: 'disputes.createdAt',
    idColumn: 'disputes.id',
    direction: 'asc',
  }).execute();
  return toRowPage(rows, pageQuery.limit, (row) => [row.createdAt.getTime(), row.id]);
}

/** The user's disputes in the role that `partyColumn` names, newest first, one for each case. */
export function listPartyDisputes(
  database: Database,
  partyColumn: 'seekerId' | 'ownerId',
  userId: string,
): Promise<DisputeRow[]> {
  return database
    .selectFrom('disputes')
    .innerJoin('bookings', 'bookings.id', 'disputes.bookingId')
    .innerJoin('listings', 'listings.id', 'bookings.listingId')
    .selectAll('disputes')
    .where(
      partyColumn === 'seekerId' ? isBookedByUserOrFormerAccount(userId) : isUserOrFormerAccount('ownerId', userId),
    )
    .where(IS_CASE_DISPUTE)
    .orderBy('disputes.createdAt', 'desc')
    .limit(MAX_PAGE_SIZE)
    .execute();
}

export async function updateOpenDisputes(
  database: Database,
  bookingId: string,
  changes: Updateable<Tables['disputes']>,
): Promise<void> {
  await database
    .updateTable('disputes')
    .set(changes)
    .where('bookingId', '=', bookingId)
    .where('status', '=', 'open')
    .execute();
}
