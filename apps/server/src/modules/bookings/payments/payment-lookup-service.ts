import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { PaymentPage, PaymentQuery } from '@house-hunting/domain/payments/payment-schemas';
import type { Dependencies } from '../../../dependencies.ts';
import { requireVerifier } from '../../users/authorization.ts';
import { listBookingEvents } from '../booking-event-repository.ts';
import { toBookings } from '../booking-responses.ts';
import { listBookingsByReference } from './payment-repository.ts';

export async function searchPayments(
  dependencies: Dependencies,
  user: User,
  query: PaymentQuery,
): Promise<PaymentPage> {
  requireVerifier(user);
  const { rows, nextCursor } = await listBookingsByReference(dependencies.database, query);
  const events = await listBookingEvents(
    dependencies.database,
    rows.map((row) => row.id),
  );
  const bookings = await toBookings(dependencies, rows);

  const payments = bookings.map((booking) => ({
    booking,
    events: events
      .filter((event) => event.bookingId === booking.id)
      .map((event) => ({ ...event, createdAt: event.createdAt.toISOString() })),
  }));
  return { payments, nextCursor };
}
