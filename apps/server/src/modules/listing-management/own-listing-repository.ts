import type { ListingStatus } from '@house-hunting/domain/listings/listing-enums';
import type { OwnListingQuery } from '@house-hunting/domain/listings/own-listing-schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { toContainsPattern } from '../../database/like-pattern.ts';
import { pageByTime, toRowPage, type RowPage } from '../../database/paging.ts';
import type { BookingRow, ListingRow } from '../../database/tables.ts';
import { SUMMARY_COLUMNS, type SummaryRow } from '../listings/listing-mappers.ts';
import { selectDueListings } from './vacancy-repository.ts';

type OwnListingRow = SummaryRow &
  Pick<ListingRow, 'rejectReason' | 'rejectReasonParts' | 'vacantUnitCount'> & {
    status: ListingStatus;
  };

export interface BookedUnitRow extends Pick<BookingRow, 'listingId' | 'status' | 'privateDetails'> {
  bookingId: string;
  seekerName: string;
  seekerPhone: string;
  expiresAt: Date;
}

export async function listOwnListingRows(
  database: Database,
  ownerId: string,
  { listingId, text, status, ...pageQuery }: OwnListingQuery,
  now: Date,
): Promise<RowPage<OwnListingRow>> {
  const listings = status === 'vacancy_due' ? selectDueListings(database, now) : database.selectFrom('listings');
  let query = listings
    .select([...SUMMARY_COLUMNS, 'status', 'rejectReason', 'rejectReasonParts', 'vacantUnitCount', 'createdAt'])
    .where('ownerId', '=', ownerId)
    .where('status', '<>', 'deleted')
    .$narrowType<{ status: ListingStatus }>();
  if (listingId) query = query.where('id', '=', listingId);
  if (status && status !== 'vacancy_due') query = query.where('status', '=', status);
  for (const word of text?.split(/\s+/) ?? [])
    query = query.where(sql`title || ' ' || area_name`, 'ilike', toContainsPattern(word));

  const rows = await pageByTime(query, pageQuery, {
    timeColumn: 'createdAt',
    idColumn: 'id',
    direction: 'desc',
  }).execute();
  return toRowPage(rows, pageQuery.limit, (row) => [row.createdAt.getTime(), row.id]);
}

export function listBookedUnits(database: Database, listingIds: string[], now: Date): Promise<BookedUnitRow[]> {
  return database
    .selectFrom('bookings')
    .innerJoin('users', 'users.id', 'bookings.seekerId')
    .select(['listingId', 'bookings.id as bookingId', 'status', 'privateDetails', 'expiresAt'])
    .select(['displayName as seekerName', 'phone as seekerPhone'])
    .where('listingId', '=', sql<string>`ANY(${listingIds})`)
    .where('status', '=', 'paid')
    .where('expiresAt', '>', now)
    .$narrowType<{ expiresAt: Date }>()
    .orderBy('expiresAt')
    .execute();
}

/** Those of `listingIds` that have `isReportedTaken`. */
export async function listReportedTakenIds(database: Database, listingIds: string[], now: Date): Promise<string[]> {
  const rows = await database
    .selectFrom('listings')
    .innerJoin('bookings', 'bookings.listingId', 'listings.id')
    .innerJoin('viewingEvents', 'viewingEvents.bookingId', 'bookings.id')
    .select('listingId')
    .where('listingId', '=', sql<string>`ANY(${listingIds})`)
    .where('listings.status', '=', 'approved')
    .where('expiresAt', '<=', now)
    .where('endReason', 'is', null)
    .where('viewingEvents.type', '=', 'took_it')
    .whereRef('viewingEvents.createdAt', '>', 'vacancyConfirmedAt')
    .execute();
  return rows.map((row) => row.listingId);
}
