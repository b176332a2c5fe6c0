import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import type { Database } from '../../database/database.ts';
import type { BookingRow, ListingRow } from '../../database/tables.ts';
import { HttpError } from '../../http/http-error.ts';
import { createListingNotFoundError, findListingForUpdate } from '../listings/listing-repository.ts';
import { getBookingRow } from './booking-repository.ts';

/** Locks the listing row, then reads the booking in a later statement, so that concurrent transitions serialize. */
export async function lockBooking(
  transaction: Database,
  bookingId: string,
): Promise<{ listing: ListingRow; booking: BookingRow }> {
  const { listingId } = await getBookingRow(transaction, bookingId);
  const listing = await findListingForUpdate(transaction, listingId);
  if (!listing) throw createListingNotFoundError(listingId);
  return { listing, booking: await getBookingRow(transaction, bookingId) };
}

export function requireActiveBooking(booking: BookingRow, now: Date): void {
  const status = getBookingStatus(booking, now);
  if (status !== 'paid')
    throw new HttpError('booking_not_active', `Booking is not active: bookingId=${booking.id}, status=${status}`);
}
