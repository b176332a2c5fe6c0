import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import type { ListingReportPage, ReportListingInput } from '@house-hunting/domain/reviews/moderation-schemas';
import { calculateQueueTime } from '../../database/queue-time.ts';
import { runTransaction, type Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';
import { toListingPreview } from '../listings/listing-mappers.ts';
import { getListingRow } from '../listings/listing-repository.ts';
import { lockCurrentUser } from '../users/account-service.ts';
import { requireNotParty, requireVerifier } from '../users/authorization.ts';
import {
  findLastQueueTime,
  getReportedOwnerId,
  listOpenListingReportRows,
  resolveListingReports,
  upsertListingReport,
} from './listing-report-repository.ts';

export async function reportListing(
  dependencies: Dependencies,
  user: User,
  listingId: string,
  input: ReportListingInput,
): Promise<void> {
  const { ownerId } = await getListingRow(dependencies.database, listingId);
  if (ownerId === user.id)
    throw new HttpError('own_listing', `Owner cannot report the listing: listingId=${listingId}`);

  await runTransaction(dependencies, async ({ transaction, now }) => {
    // The lock serializes the user's reports, which would otherwise share a queue time.
    await lockCurrentUser(transaction, user);
    const queueTime = calculateQueueTime(await findLastQueueTime(transaction, user.id), now);
    await upsertListingReport(transaction, { ...input, listingId, reporterId: user.id, queueTime, createdAt: now });
  });
}

export async function listListingReports(
  { database, config }: Dependencies,
  user: User,
  pageQuery: PageQuery,
): Promise<ListingReportPage> {
  requireVerifier(user);
  const { rows, nextCursor } = await listOpenListingReportRows(database, pageQuery);
  const listingReports = rows.map((row) => ({
    ...row,
    listing: toListingPreview(row, config.publicUrl),
    createdAt: row.createdAt.toISOString(),
  }));
  return { listingReports, nextCursor };
}

export async function dismissListingReport(
  { database, clock }: Dependencies,
  user: User,
  reportId: string,
): Promise<void> {
  requireVerifier(user);
  requireNotParty(user, [await getReportedOwnerId(database, reportId)]);
  await resolveListingReports(database, { id: reportId }, user.id, clock.now());
}
