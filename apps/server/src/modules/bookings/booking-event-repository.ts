import type { BookingEvent } from '@house-hunting/domain/payments/payment-schemas';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { TransactionContext } from '../../dependencies.ts';

export async function recordBookingEvent(
  { transaction, now }: TransactionContext,
  bookingId: string,
  type: BookingEvent['type'],
  detail?: string,
): Promise<void> {
  await transaction.insertInto('bookingEvents').values({ bookingId, type, detail, createdAt: now }).execute();
}

export function listBookingEvents(
  database: Database,
  bookingIds: string[],
): Promise<Selectable<Tables['bookingEvents']>[]> {
  return database
    .selectFrom('bookingEvents')
    .selectAll()
    .where('bookingId', '=', sql<string>`ANY(${bookingIds})`)
    .orderBy('id')
    .execute();
}
