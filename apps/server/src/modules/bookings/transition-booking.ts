import type { BookingStatus } from '@house-hunting/domain/bookings/booking-enums';
import type { BookingEvent } from '@house-hunting/domain/payments/payment-schemas';
import type { BookingRow } from '../../database/tables.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { refreshListingLock } from '../listings/listing-lock.ts';
import { recordBookingEvent } from './booking-event-repository.ts';
import type { BookingChanges } from './booking-repository.ts';
import { cancelUpcomingViewing } from './viewings/viewing-lifecycle.ts';

/** A `failed` booking can fail again with a definitive reason, and can still be paid. */
const BOOKING_TRANSITIONS = {
  prompt_sent: { from: ['initiated'], to: 'awaiting_pin' },
  failed: { from: ['initiated', 'awaiting_pin', 'failed'], to: 'failed' },
  locked: { from: ['initiated', 'awaiting_pin', 'failed'], to: 'paid' },
  expired: { from: ['paid'], to: 'expired' },
  dispute_opened: { from: ['initiated', 'awaiting_pin', 'failed', 'paid'], to: 'disputed' },
  refund_approved: { from: ['paid', 'expired', 'disputed'], to: 'refunded' },
  payment_reversed: { from: ['initiated', 'awaiting_pin', 'failed', 'paid', 'expired', 'disputed'], to: 'refunded' },
} as const satisfies Partial<Record<BookingEvent['type'], { from: BookingStatus[]; to: BookingStatus }>>;

/**
 * The only function that changes a booking's status. It checks the stored status, records `event`, refreshes the
 * listing's lock and cancels the viewing of a booking that ends. The transaction must hold the listing's row lock.
 */
export async function transitionBooking(
  context: TransactionContext,
  booking: BookingRow,
  event: keyof typeof BOOKING_TRANSITIONS,
  { detail, changes }: { detail?: string; changes?: BookingChanges } = {},
): Promise<BookingRow> {
  const { from, to } = BOOKING_TRANSITIONS[event];
  const changedBooking = await context.transaction
    .updateTable('bookings')
    .set({ ...changes, status: to })
    .where('id', '=', booking.id)
    .where('status', 'in', from)
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new Error(`Invalid booking transition: bookingId=${booking.id}, status=${booking.status}, event=${event}`),
    );
  await recordBookingEvent(context, booking.id, event, detail);
  // A booking that was never given a unit has no effect on the lock.
  if (changedBooking.unitNumber !== null) await refreshListingLock(context, booking.listingId, booking.id);
  if (booking.status === 'paid') await cancelUpcomingViewing(context, changedBooking);
  return changedBooking;
}
