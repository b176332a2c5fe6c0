// Every function in this module requires that the transaction holds the listing's row lock.
import type { BookingRow } from '../../database/tables.ts';
import type { TransactionContext } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';
import { refreshListingLock } from '../listings/listing-lock.ts';
import { updateListing } from '../listings/listing-repository.ts';
import { listActiveBookings, listOverdueBookings, updateBooking } from './booking-repository.ts';
import { transitionBooking } from './transition-booking.ts';

/** Persists `expired` on the listing's overdue bookings, which frees their unit numbers. */
export async function expireOverdueBookings(context: TransactionContext, listingId: string): Promise<void> {
  for (const booking of await listOverdueBookings(context.transaction, context.now, listingId)) {
    await transitionBooking(context, booking, 'expired');
  }
}

/** A unique index on the unit number then limits the `paid` bookings to `vacantUnitCount`. */
export function getFreeUnitNumber(activeBookings: BookingRow[], vacantUnitCount: number): number {
  for (let unitNumber = 1; unitNumber <= vacantUnitCount; unitNumber += 1) {
    if (!activeBookings.some((booking) => booking.unitNumber === unitNumber)) return unitNumber;
  }
  throw new Error(`No free unit: vacantUnitCount=${vacantUnitCount}, activeBookingCount=${activeBookings.length}`);
}

export async function setVacantUnitCount(
  context: TransactionContext,
  listingId: string,
  vacantUnitCount: number,
): Promise<void> {
  const { transaction, now } = context;
  await expireOverdueBookings(context, listingId);
  const activeBookings = await listActiveBookings(transaction, listingId, now);
  if (vacantUnitCount < activeBookings.length) {
    throw new HttpError(
      'unit_count_below_bookings',
      `vacantUnitCount=${vacantUnitCount} is below activeBookingCount=${activeBookings.length}`,
    );
  }

  // Renumber from 1 in ascending order, so that no unit number exceeds the new count or collides on the way.
  const bookingsByUnit = activeBookings.toSorted(
    (first, second) => Number(first.unitNumber) - Number(second.unitNumber),
  );
  for (const [index, booking] of bookingsByUnit.entries())
    await updateBooking(transaction, booking.id, { unitNumber: index + 1 });

  await updateListing(transaction, listingId, { vacantUnitCount });
  await refreshListingLock(context, listingId);
}
