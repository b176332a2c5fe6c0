import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import { pageByTime, toRowPage, type RowPage } from '../../database/paging.ts';
import type { Tables } from '../../database/tables.ts';
import { HttpError } from '../../http/http-error.ts';
import { PREVIEW_COLUMNS, type PreviewRow } from '../listings/listing-mappers.ts';

type ReportRow = Selectable<Tables['listingReports']>;

const MAX_COMBINED_NOTE_LENGTH = 2000;

/** A user has one open report of a listing for each reason. Another appends its note, unless the report has it. */
export async function upsertListingReport(
  database: Database,
  report: Insertable<Tables['listingReports']>,
): Promise<void> {
  await database
    .insertInto('listingReports')
    .values(report)
    .onConflict((conflict) =>
      conflict
        .columns(['listingId', 'reporterId', 'reason'])
        .where('resolvedAt', 'is', null)
        .doUpdateSet({
          note: sql`left(
            concat_ws(chr(10) || chr(10), nullif(listing_reports.note, ''), excluded.note), ${MAX_COMBINED_NOTE_LENGTH}
          )`,
        })
        .where(sql<boolean>`strpos(listing_reports.note, excluded.note) = 0`),
    )
    .execute();
}

export async function findLastQueueTime(database: Database, reporterId: string): Promise<Date | null> {
  const { lastQueueTime } = await database
    .selectFrom('listingReports')
    .select(({ fn }) => fn.max<Date | null>('queueTime').as('lastQueueTime'))
    .where('reporterId', '=', reporterId)
    .where('resolvedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return lastQueueTime;
}

export async function listOpenListingReportRows(
  database: Database,
  pageQuery: PageQuery,
): Promise<RowPage<ReportRow & PreviewRow>> {
  const query = database
    .selectFrom('listingReports')
    .innerJoin('listings', 'listings.id', 'listingReports.listingId')
    .selectAll('listingReports')
    .select(PREVIEW_COLUMNS)
    .where('resolvedAt', 'is', null);
  const rows = await pageByTime(query, pageQuery, {
    timeColumn: 'listingReports.queueTime',
    idColumn: 'listingReports.id',
    direction: 'asc',
  }).execute();
  return toRowPage(rows, pageQuery.limit, (row) => [row.queueTime.getTime(), row.id]);
}

export async function getReportedOwnerId(database: Database, reportId: string): Promise<string> {
  const { ownerId } = await database
    .selectFrom('listingReports')
    .innerJoin('listings', 'listings.id', 'listingReports.listingId')
    .select('ownerId')
    .where('listingReports.id', '=', reportId)
    .executeTakeFirstOrThrow(() => new HttpError('not_found', `No such listing report: reportId=${reportId}`));
  return ownerId;
}

/** `resolvedBy` is null when the listing's deletion closes the reports. */
export async function resolveListingReports(
  database: Database,
  filter: { id: string } | { listingId: string },
  resolvedBy: string | null,
  resolvedAt: Date,
): Promise<void> {
  await database
    .updateTable('listingReports')
    .set({ resolvedBy, resolvedAt })
    .where((builder) => builder.and(filter))
    .where('resolvedAt', 'is', null)
    .execute();
}
