import { addHours } from 'date-fns/addHours';
import { runTransaction, type Dependencies } from '../../dependencies.ts';
import { findListingForUpdate } from '../listings/listing-repository.ts';
import { notifySeeker } from './booking-notifications.ts';
import { listOverdueBookings, markExpiryWarned } from './booking-repository.ts';
import { expireOverdueBookings } from './unit-locks.ts';

const EXPIRY_WARNING_HOURS = 2;

/** Persists what every read already reports, and tells the users who saved a listing that it is free again. */
export async function expireBookings(dependencies: Dependencies): Promise<void> {
  for (const { listingId } of await listOverdueBookings(dependencies.database, dependencies.clock.now())) {
    await runTransaction(dependencies, async (context) => {
      await findListingForUpdate(context.transaction, listingId);
      await expireOverdueBookings(context, listingId);
    });
  }
}

export async function warnExpiringBookings(dependencies: Dependencies): Promise<void> {
  await runTransaction(dependencies, async (context) => {
    const { transaction, now } = context;
    for (const booking of await markExpiryWarned(transaction, now, addHours(now, EXPIRY_WARNING_HOURS))) {
      await notifySeeker(context, booking, 'booking_expiring');
    }
  });
}
