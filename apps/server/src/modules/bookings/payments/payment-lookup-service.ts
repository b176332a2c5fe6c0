import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { extractPaymentReferences } from '@house-hunting/domain/payments/payment-references';
import type { PaymentPage, PaymentQuery } from '@house-hunting/domain/payments/payment-schemas';
import type { Dependencies } from '../../../dependencies.ts';
import { requireVerifier } from '../../users/authorization.ts';
import { listBookingEvents } from '../booking-event-repository.ts';
import { toBookings } from '../booking-responses.ts';
import { listBookingsByReference, listUnmatchedTransactions } from './payment-lookup-repository.ts';

export async function searchPayments(
  dependencies: Dependencies,
  user: User,
  { text, ...pageQuery }: PaymentQuery,
): Promise<PaymentPage> {
  requireVerifier(user);
  const references = extractPaymentReferences(text);
  const { rows, nextCursor } = await listBookingsByReference(dependencies.database, references, pageQuery);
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
  const unmatchedRows = pageQuery.cursor ? [] : await listUnmatchedTransactions(dependencies.database, references);
  const unmatchedTransactions = unmatchedRows.map((row) => ({ ...row, occurredAt: row.occurredAt.toISOString() }));
  return { payments, unmatchedTransactions, nextCursor };
}
