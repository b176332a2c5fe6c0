import type { ViewingStatistics } from '@house-hunting/domain/viewings/viewing-schemas';
import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { Database } from '../../../database/database.ts';
import type { ListingRow } from '../../../database/tables.ts';
import { isListingOfOwner } from '../../listings/listing-repository.ts';
import { listViewerFeedback, type ViewerFeedbackRow } from './viewer-feedback-repository.ts';

const MIN_RATED_BOOKING_COUNT = 3;
const MAX_RATED_BOOKING_COUNT = 10;
const RATED_PERIOD_DAYS = 180;

/** A condition on a `viewings` row. False for an unanswered booking that is within its timeout, or ended within it. */
export const COUNTS_IN_ANSWER_RATE = sql<boolean>`(is_rated AND (answered_at IS NOT NULL OR reminded_at IS NOT NULL))`;

function listRatedBookings(database: Database, ownerId: string, now: Date): Promise<{ answeredAt: Date | null }[]> {
  return database
    .selectFrom('bookings')
    .innerJoin('viewings', 'viewings.bookingId', 'bookings.id')
    .select('answeredAt')
    .where(isListingOfOwner('listingId', ownerId))
    .where('paidAt', '>', subDays(now, RATED_PERIOD_DAYS))
    .where(COUNTS_IN_ANSWER_RATE)
    .orderBy('paidAt', 'desc')
    .limit(MAX_RATED_BOOKING_COUNT)
    .execute();
}

function countAnswers(answers: (boolean | null)[]): { yesCount: number; answerCount: number } {
  return { yesCount: answers.filter(Boolean).length, answerCount: answers.filter((answer) => answer !== null).length };
}

function toViewerFeedback(rows: ViewerFeedbackRow[]): ViewingStatistics['viewerFeedback'] {
  const [latestRow] = rows;
  if (!latestRow) return null;
  return {
    matchedPhotos: countAnswers(rows.map((row) => row.matchedPhotos)),
    hadWater: countAnswers(rows.map((row) => row.hadWater)),
    wasFeeDemanded: countAnswers(rows.map((row) => row.wasFeeDemanded)),
    latestAt: latestRow.answeredAt.toISOString(),
  };
}

export async function getViewingStatistics(
  database: Database,
  { id, ownerId, ownerCreatedAt }: ListingRow & { ownerCreatedAt: Date },
  now: Date,
): Promise<ViewingStatistics> {
  const [feedbackRows, bookings] = await Promise.all([
    listViewerFeedback(database, id),
    listRatedBookings(database, ownerId, now),
  ]);
  const answeredCount = bookings.filter(({ answeredAt }) => answeredAt !== null).length;
  const bookingCount = bookings.length;
  return {
    viewerFeedback: toViewerFeedback(feedbackRows),
    listerAnswerRate: bookingCount >= MIN_RATED_BOOKING_COUNT ? { answeredCount, bookingCount } : null,
    listerSince: ownerCreatedAt.toISOString(),
  };
}
