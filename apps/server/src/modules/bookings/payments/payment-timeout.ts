import { isPendingStatus } from '@house-hunting/domain/bookings/booking-enums';
import { addSeconds } from 'date-fns/addSeconds';
import type { BookingRow, ListingRow } from '../../../database/tables.ts';
import type { Dependencies, TransactionContext } from '../../../dependencies.ts';
import { enqueueJob } from '../../../jobs/job-queue.ts';
import { getBookingRow } from '../booking-repository.ts';
import { failPayment } from './fail-payment.ts';

export const PAYMENT_TIMEOUT_SECONDS = 120;
// The first STK query runs at the timeout. A prompt answer from it saves showing `timeout` to a seeker who has paid.
const QUERY_GRACE_SECONDS = 5;

function isTimedOut({ createdAt }: BookingRow, now: Date): boolean {
  return now >= addSeconds(createdAt, PAYMENT_TIMEOUT_SECONDS);
}

/**
 * Whether each free unit of `listing` has a pending booking. `currentBookings` are its pending and active bookings. A
 * pending booking stops counting at its timeout, whether or not its stored status says so yet.
 */
export function isEveryFreeUnitPending(listing: ListingRow, currentBookings: BookingRow[], now: Date): boolean {
  const pendingCount = currentBookings.filter(
    (booking) => isPendingStatus(booking.status) && !isTimedOut(booking, now),
  ).length;
  const activeCount = currentBookings.filter(({ status }) => status === 'paid').length;
  return pendingCount > 0 && pendingCount >= listing.vacantUnitCount - activeCount;
}

/** The job has its own queue and never calls Daraja, so STK queries that hang cannot delay it. */
export function schedulePaymentTimeout(context: TransactionContext, bookingId: string): Promise<void> {
  return enqueueJob(context, {
    name: 'time-out-payment',
    payload: { bookingId },
    delaySeconds: PAYMENT_TIMEOUT_SECONDS + QUERY_GRACE_SECONDS,
  });
}

export async function timeOutPayment(dependencies: Dependencies, bookingId: string): Promise<void> {
  const booking = await getBookingRow(dependencies.database, bookingId);
  if (isPendingStatus(booking.status) && isTimedOut(booking, dependencies.clock.now()))
    await failPayment(dependencies, bookingId, 'timeout');
}
