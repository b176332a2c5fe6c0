// Every function that takes a `TransactionContext` requires that it holds the listing's row lock.
import type { StartBookingInput } from '@house-hunting/domain/bookings/booking-schemas';
import { calculateAnswerDueTime } from '@house-hunting/domain/viewings/viewing-deadlines';
import type { ViewingSlot } from '@house-hunting/domain/viewings/viewing-schemas';
import { getSlotEnd, isSlotAvailable } from '@house-hunting/domain/viewings/viewing-slots';
import { addHours } from 'date-fns/addHours';
import type { BookingRow } from '../../../database/tables.ts';
import type { TransactionContext } from '../../../dependencies.ts';
import { HttpError } from '../../../http/http-error.ts';
import { notifyContacts } from '../booking-notifications.ts';
import { isIndependentSeeker } from './viewer-feedback.ts';
import { findViewingRow, recordViewingEvent, toAnsweredColumns, upsertViewing } from './viewing-repository.ts';

export function requireAvailableSlot(slot: ViewingSlot, booking: BookingRow, now: Date): void {
  const expiresAt = booking.expiresAt ?? addHours(now, booking.lockHours);
  if (isSlotAvailable(slot, now, expiresAt)) return;
  throw new HttpError(
    'viewing_slot_unavailable',
    `Slot must end between now and expiresAt=${expiresAt.toISOString()}: date=${slot.date}, period=${slot.period}`,
  );
}

/** For a booking that has just started. The contacts learn of it only when it is paid. */
export async function createViewing(
  context: TransactionContext,
  booking: BookingRow,
  { viewing: slot, isPhoneShared = Boolean(slot) }: StartBookingInput,
): Promise<void> {
  if (slot) requireAvailableSlot(slot, booking, context.now);
  await upsertViewing(context.transaction, booking.id, { isPhoneShared, ...(slot && { slot, status: 'requested' }) });
  if (slot) await recordViewingEvent(context, booking.id, { type: 'requested', slot });
}

/** For a booking that has just locked a unit. */
export async function startAnswerTimeout({ transaction, now }: TransactionContext, booking: BookingRow): Promise<void> {
  await upsertViewing(transaction, booking.id, {
    answerDueAt: calculateAnswerDueTime(now),
    isRated: await isIndependentSeeker(transaction, booking),
  });
}

/** Marking the unit let answers its booking. */
export async function recordTakenAnswer(
  context: TransactionContext,
  booking: BookingRow,
  contactIndex: number | null,
): Promise<void> {
  const viewing = await findViewingRow(context.transaction, booking.id);
  await upsertViewing(context.transaction, booking.id, toAnsweredColumns(viewing, context.now));
  await recordViewingEvent(context, booking.id, { type: 'taken', contactIndex });
}

/** For a booking that has just ended. Tells the contacts who would otherwise wait for the seeker. */
export async function cancelUpcomingViewing(context: TransactionContext, booking: BookingRow): Promise<void> {
  const viewing = await findViewingRow(context.transaction, booking.id);
  if (!viewing?.slot || getSlotEnd(viewing.slot) <= context.now) return;

  const hasViewed = viewing.outcome === 'took_it' || viewing.outcome === 'not_for_me';
  if (!hasViewed && booking.endReason !== 'let_to_seeker') await notifyContacts(context, booking, 'viewing_cancelled');
}
