import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { Booking, BookingPage } from '@house-hunting/domain/bookings/booking-schemas';
import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import type { BookingRow } from '../../database/tables.ts';
import { runTransaction, type Dependencies } from '../../dependencies.ts';
import { createBookingNotFoundError, getBookingRow, listSeekerBookings } from './booking-repository.ts';
import { toBooking, toBookings } from './booking-responses.ts';
import { releaseActiveBooking } from './end-booking.ts';
import { lockBooking, requireActiveBooking } from './lock-booking.ts';

const FAILED_BOOKING_LISTED_HOURS = 24;
// The payer may have been debited, and needs the booking's id to ask about it.
const INCONCLUSIVE_BOOKING_LISTED_DAYS = 30;

/** Answers 404 and not 403, so that a booking id cannot be probed. */
export function requireSeeker(booking: BookingRow, user: User): void {
  if (booking.seekerId !== user.id) throw createBookingNotFoundError(booking.id);
}

export async function getBooking(dependencies: Dependencies, user: User, bookingId: string): Promise<Booking> {
  const booking = await getBookingRow(dependencies.database, bookingId);
  requireSeeker(booking, user);
  return toBooking(dependencies, booking);
}

export async function listBookings(dependencies: Dependencies, user: User, pageQuery: PageQuery): Promise<BookingPage> {
  const now = dependencies.clock.now();
  const cutoffs = {
    failedCutoff: subHours(now, FAILED_BOOKING_LISTED_HOURS),
    inconclusiveCutoff: subDays(now, INCONCLUSIVE_BOOKING_LISTED_DAYS),
  };
  const { rows, nextCursor } = await listSeekerBookings(dependencies.database, user.id, cutoffs, pageQuery);
  return { bookings: await toBookings(dependencies, rows), nextCursor };
}

export async function releaseBooking(dependencies: Dependencies, user: User, bookingId: string): Promise<Booking> {
  await runTransaction(dependencies, async (context) => {
    const { listing, booking } = await lockBooking(context.transaction, bookingId);
    requireSeeker(booking, user);
    if (booking.endReason === 'released') return;
    requireActiveBooking(booking, context.now);
    await releaseActiveBooking(context, listing, booking);
  });
  return getBooking(dependencies, user, bookingId);
}
