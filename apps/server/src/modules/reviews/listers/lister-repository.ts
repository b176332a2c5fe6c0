import type { ListingStatus } from '@house-hunting/domain/listings/listing-enums';
import { MAX_PAGE_SIZE, type PageQuery } from '@house-hunting/domain/paging/page-schemas';
import type { Lister } from '@house-hunting/domain/reviews/lister-schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../../database/database.ts';
import { pageByTime, toRowPage, type RowPage } from '../../../database/paging.ts';
import type { Tables } from '../../../database/tables.ts';
import { HttpError } from '../../../http/http-error.ts';
import { PREVIEW_COLUMNS, type PreviewRow } from '../../listings/listing-mappers.ts';

export type ListerRow = Omit<Lister, 'createdAt'> & { createdAt: Date };
type ListerListingRow = PreviewRow & { id: string; status: ListingStatus; openReportCount: number };

const LISTING_COUNT = sql<number>`(SELECT count(*) FROM listings WHERE owner_id = users.id AND status <> 'deleted')`;
const OPEN_REPORT_COUNT = sql<number>`(
  SELECT count(*) FROM listing_reports WHERE listing_id = listings.id AND resolved_at IS NULL
)`;

function selectListers(database: Database): SelectQueryBuilder<Tables, 'users', ListerRow> {
  return database
    .selectFrom('users')
    .select(['id', 'displayName', 'phone', 'suspensionReason', 'suspensionReasonParts', 'createdAt'])
    .select(LISTING_COUNT.as('listingCount'))
    .where('deletedAt', 'is', null);
}

export function getListerRow(database: Database, listerId: string): Promise<ListerRow> {
  return selectListers(database)
    .where('id', '=', listerId)
    .executeTakeFirstOrThrow(() => new HttpError('not_found', `No such user: userId=${listerId}`));
}

/** The account with `phone` first, then those that name it as a contact. An account that never listed is omitted. */
export function listListerRowsByPhone(database: Database, phone: string): Promise<ListerRow[]> {
  const listings = database.selectFrom('listings').select('ownerId');
  const ownerIds = listings
    .where('ownerId', 'in', selectListers(database).clearSelect().select('id').where('phone', '=', phone))
    .union(listings.innerJoin('contacts', 'contacts.listingId', 'listings.id').where('contacts.phone', '=', phone));
  return selectListers(database)
    .where('id', 'in', ownerIds)
    .orderBy(sql`phone = ${phone}`, 'desc')
    .orderBy('createdAt', 'desc')
    .limit(MAX_PAGE_SIZE)
    .execute();
}

export async function listListerListingRows(
  database: Database,
  listerId: string,
  pageQuery: PageQuery,
): Promise<RowPage<ListerListingRow>> {
  const query = database
    .selectFrom('listings')
    .select([...PREVIEW_COLUMNS, 'id', 'status', 'createdAt', OPEN_REPORT_COUNT.as('openReportCount')])
    .where('ownerId', '=', listerId)
    .where('status', '<>', 'deleted')
    .$narrowType<{ status: ListingStatus }>();
  const rows = await pageByTime(query, pageQuery, {
    timeColumn: 'createdAt',
    idColumn: 'id',
    direction: 'desc',
  }).execute();
  return toRowPage(rows, pageQuery.limit, (row) => [row.createdAt.getTime(), row.id]);
}
