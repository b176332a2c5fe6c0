import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import type { ViewingOutcome, ViewingOutcomeInput } from '@house-hunting/domain/viewings/viewing-schemas';
import type { BookingRow, ListingRow } from '../../../database/tables.ts';
import { runTransaction, type Dependencies, type TransactionContext } from '../../../dependencies.ts';
import { HttpError } from '../../../http/http-error.ts';
import { notifyContacts } from '../booking-notifications.ts';
import { getBooking, requireSeeker } from '../booking-service.ts';
import { releaseActiveBooking } from '../end-booking.ts';
import { lockBooking } from '../lock-booking.ts';
import { recordViewerFeedback } from './viewer-feedback.ts';
import { acceptsOutcome } from './viewing-mappers.ts';
import { findViewingRow, recordViewingEvent, toAnsweredColumns, upsertViewing } from './viewing-repository.ts';

async function storeOutcome(
  context: TransactionContext,
  listing: ListingRow,
  booking: BookingRow,
  outcome: ViewingOutcome,
): Promise<void> {
  const { transaction, now } = context;
  const viewing = await findViewingRow(transaction, booking.id);
  if (viewing?.outcome === outcome) return;
  // A seeker who could not view may still do so later. The other outcomes are final.
  if (viewing?.outcome && viewing.outcome !== 'could_not_view')
    throw new HttpError('viewing_changed', `Viewing has outcome=${viewing.outcome}: bookingId=${booking.id}`);

  const hasViewed = outcome !== 'could_not_view';
  await upsertViewing(transaction, booking.id, { outcome, ...(hasViewed && toAnsweredColumns(viewing, now)) });
  await recordViewingEvent(context, booking.id, { type: outcome });

  if (outcome === 'took_it' && !booking.endReason && listing.status === 'approved')
    await notifyContacts(context, booking, 'let_requested');
  if (outcome === 'not_for_me' && getBookingStatus(booking, now) === 'paid')
    await releaseActiveBooking(context, listing, booking);
}

/** Idempotent. After `took_it` the booking keeps its unit until it expires or is marked let. */
export async function recordViewingOutcome(
  dependencies: Dependencies,
  user: User,
  bookingId: string,
  { outcome, ...answers }: ViewingOutcomeInput,
): Promise<Booking> {
  await runTransaction(dependencies, async (context) => {
    const { listing, booking } = await lockBooking(context.transaction, bookingId);
    requireSeeker(booking, user);
    if (!acceptsOutcome(booking, context.now))
      throw new HttpError('booking_not_active', `Booking takes no outcome: bookingId=${bookingId}`);

    await storeOutcome(context, listing, booking, outcome);
    const countedAnswers = outcome === 'could_not_view' ? { wasFeeDemanded: answers.wasFeeDemanded } : answers;
    await recordViewerFeedback(context, listing, booking, countedAnswers);
  });
  return getBooking(dependencies, user, bookingId);
}
