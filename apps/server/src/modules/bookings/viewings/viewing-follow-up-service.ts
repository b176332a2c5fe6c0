import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import type { Database } from '../../../database/database.ts';
import type { BookingRow } from '../../../database/tables.ts';
import type { ViewingRow } from '../../../database/viewing-tables.ts';
import { runTransaction, type Dependencies, type TransactionContext } from '../../../dependencies.ts';
import { notifyContacts, notifySeeker } from '../booking-notifications.ts';
import { selectBookings } from '../booking-repository.ts';
import { listBookingDisputes } from '../disputes/dispute-repository.ts';
import { lockBooking } from '../lock-booking.ts';
import { findOutcomeDueTime } from './viewing-mappers.ts';
import { listViewingRows, recordViewingEvent, upsertViewing } from './viewing-repository.ts';

interface FollowUp {
  booking: BookingRow;
  hasDispute: boolean;
  isReminderDue: boolean;
  isOutcomeDue: boolean;
}

function toFollowUp(booking: BookingRow, viewing: ViewingRow, hasDispute: boolean, now: Date): FollowUp {
  const { answerDueAt, remindedAt, outcomeAskedAt } = viewing;
  const outcomeDueAt = findOutcomeDueTime(booking, viewing, hasDispute, now);
  return {
    booking,
    hasDispute,
    isReminderDue: remindedAt === null && answerDueAt !== null && answerDueAt <= now,
    isOutcomeDue: outcomeAskedAt === null && outcomeDueAt !== undefined && outcomeDueAt <= now,
  };
}

async function listDueFollowUps(database: Database, bookings: BookingRow[], now: Date): Promise<FollowUp[]> {
  const activeBookings = bookings.filter((booking) => getBookingStatus(booking, now) === 'paid');
  const bookingIds = activeBookings.map(({ id }) => id);
  const viewings = new Map((await listViewingRows(database, bookingIds)).map((row) => [row.bookingId, row]));
  const disputedIds = new Set((await listBookingDisputes(database, bookingIds)).map((row) => row.bookingId));
  return activeBookings
    .flatMap((booking) => {
      const viewing = viewings.get(booking.id);
      return viewing ? [toFollowUp(booking, viewing, disputedIds.has(booking.id), now)] : [];
    })
    .filter(({ isReminderDue, isOutcomeDue }) => isReminderDue || isOutcomeDue);
}

async function remindContacts(context: TransactionContext, { booking, hasDispute }: FollowUp): Promise<void> {
  await upsertViewing(context.transaction, booking.id, { remindedAt: context.now });
  await recordViewingEvent(context, booking.id, { type: 'reminded' });
  await notifyContacts(context, booking, 'viewing_reminder');
  // This notification offers to open a dispute.
  if (!hasDispute) await notifySeeker(context, booking, 'viewing_unanswered');
}

async function askForOutcome(context: TransactionContext, booking: BookingRow): Promise<void> {
  await upsertViewing(context.transaction, booking.id, { outcomeAskedAt: context.now });
  await notifySeeker(context, booking, 'viewing_outcome_due');
}

/** Reminds the contacts of an unanswered booking, and asks the seeker how it went. Each happens once for a booking. */
export async function followUpViewings(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const paidBookings = await selectBookings(database).where('status', '=', 'paid').execute();

  for (const candidate of await listDueFollowUps(database, paidBookings, clock.now())) {
    await runTransaction(dependencies, async (context) => {
      // An answer can arrive between the scan and the lock.
      const { booking } = await lockBooking(context.transaction, candidate.booking.id);
      const [followUp] = await listDueFollowUps(context.transaction, [booking], context.now);
      if (followUp?.isReminderDue) await remindContacts(context, followUp);
      if (followUp?.isOutcomeDue) await askForOutcome(context, booking);
    });
  }
}
