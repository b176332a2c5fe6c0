import { sql } from 'kysely';
import type { Database } from '../../../database/database.ts';
import type { BookingRow } from '../../../database/tables.ts';
import { isBookedByUserOrFormerAccount } from '../../users/former-account-repository.ts';
import { selectBookings } from '../booking-repository.ts';

export interface PromptFilter {
  seekerId?: string;
  listingId?: string;
  payerPhone?: string;
  isOwnPhone?: boolean;
}

/** Daraja or this server caused the failure. A `timeout` without a `CheckoutRequestID` had no accepted push. */
const IS_OUTAGE_FAILURE = sql<boolean>`(
  fail_reason IN ('provider_unavailable', 'provider_error', 'push_unanswered')
  OR (fail_reason = 'timeout' AND checkout_request_id IS NULL)
)`;

/** `rank` 1 is the newest prompt. An attempt that failed in an outage does not count. */
export async function findUnpaidPromptTimeByRank(
  database: Database,
  { seekerId, ...filter }: PromptFilter,
  rank: number,
): Promise<Date | undefined> {
  const booking = await database
    .selectFrom('bookings')
    .select('createdAt')
    .where((builder) => builder.and(filter))
    .where(seekerId === undefined ? sql<boolean>`true` : isBookedByUserOrFormerAccount(seekerId))
    .where('paidAt', 'is', null)
    .where(IS_OUTAGE_FAILURE, 'is not', true)
    .orderBy('createdAt', 'desc')
    .offset(rank - 1)
    .limit(1)
    .executeTakeFirst();
  return booking?.createdAt;
}

export function findBookingByCallbackTokenHash(
  database: Database,
  callbackTokenHash: string,
): Promise<BookingRow | undefined> {
  return selectBookings(database).where('callbackTokenHash', '=', callbackTokenHash).executeTakeFirst();
}

/** Newest first, because the seeker of a new booking is waiting for its result. */
export function listBookingsDueForQuery(database: Database, now: Date, limit: number): Promise<{ id: string }[]> {
  return database
    .selectFrom('bookings')
    .select('id')
    .where('nextQueryAt', '<=', now)
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
}

/** Moves a due query to `nextQueryAt`. Returns false when it is not due, or another process claimed it first. */
export async function claimPaymentQuery(
  database: Database,
  bookingId: string,
  now: Date,
  nextQueryAt: Date | null,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('bookings')
    .set({ nextQueryAt })
    .where('id', '=', bookingId)
    .where('nextQueryAt', '<=', now)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
