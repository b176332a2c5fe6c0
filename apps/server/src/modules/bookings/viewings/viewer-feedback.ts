import type { ViewingOutcomeInput } from '@house-hunting/domain/viewings/viewing-schemas';
import type { Database } from '../../../database/database.ts';
import type { BookingRow, ListingRow } from '../../../database/tables.ts';
import type { TransactionContext } from '../../../dependencies.ts';
import { upsertListingReport } from '../../listing-reports/listing-report-repository.ts';
import { listContacts } from '../../listings/listing-repository.ts';
import { findUser } from '../../users/user-repository.ts';
import { listListerPhones } from '../booking-notifications.ts';
import { hasOpenFeeReport, listFeeReporterIds, upsertViewerFeedback } from './viewer-feedback-repository.ts';

const LISTING_REPORT_FEE_REPORT_COUNT = 2;

/** False when the seeker's or the payer's number is that of the lister, or of a booked or current contact. */
export async function isIndependentSeeker(database: Database, booking: BookingRow): Promise<boolean> {
  const seeker = await findUser(database, booking.seekerId);
  const currentContacts = await listContacts(database, booking.listingId);
  const listerPhones = [...(await listListerPhones(database, booking)), ...currentContacts.map(({ phone }) => phone)];
  return !listerPhones.some((phone) => phone === seeker?.phone || phone === booking.payerPhone);
}

/** Keeps a seeker's latest answer to each question of a listing. The transaction must hold the listing's row lock. */
export async function recordViewerFeedback(
  { transaction, now }: TransactionContext,
  listing: ListingRow,
  booking: BookingRow,
  answers: Omit<ViewingOutcomeInput, 'outcome'>,
): Promise<void> {
  const { listingId, seekerId } = booking;
  const hasAnswer = Object.values(answers).some((answer) => answer !== undefined);
  if (!hasAnswer || seekerId === null || !(await isIndependentSeeker(transaction, booking))) return;

  const earlierReporterIds = await listFeeReporterIds(transaction, listingId);
  await upsertViewerFeedback(transaction, { ...answers, listingId, seekerId, answeredAt: now });

  const isNewFeeReport = answers.wasFeeDemanded && !earlierReporterIds.includes(seekerId);
  if (!isNewFeeReport || earlierReporterIds.length + 1 < LISTING_REPORT_FEE_REPORT_COUNT) return;
  if (listing.status === 'deleted' || (await hasOpenFeeReport(transaction, listingId))) return;
  await upsertListingReport(transaction, {
    listingId,
    reporterId: seekerId,
    reason: 'fee_demanded',
    note: '',
    queueTime: now,
    createdAt: now,
  });
}
