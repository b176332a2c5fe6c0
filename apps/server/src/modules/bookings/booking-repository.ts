import { INCONCLUSIVE_FAIL_REASONS, PENDING_BOOKING_STATUSES } from '@house-hunting/domain/bookings/booking-enums';
import { bookingIdSchema } from '@house-hunting/domain/bookings/booking-id';
import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import {
  expressionBuilder,
  sql,
  type Expression,
  type Insertable,
  type SelectQueryBuilder,
  type SqlBool,
  type Updateable,
} from 'kysely';
import type { Database } from '../../database/database.ts';
import { createCursorSchema, pageByTime, toRowPage, type RowPage } from '../../database/paging.ts';
import type { BookingRow, Tables } from '../../database/tables.ts';
import { HttpError } from '../../http/http-error.ts';

const BOOKING_CURSOR_SCHEMA = createCursorSchema(bookingIdSchema);

/** Only `transitionBooking` changes `status`. */
export type BookingChanges = Omit<Updateable<Tables['bookings']>, 'status'> & { status?: never };

type BookingQuery = SelectQueryBuilder<Tables, 'bookings', BookingRow>;

const HAS_LATER_ATTEMPT = sql<boolean>`EXISTS (
  SELECT FROM bookings AS later
  WHERE (later.seeker_id, later.listing_id) = (bookings.seeker_id, bookings.listing_id)
    AND later.created_at > bookings.created_at
)`;

export function selectBookings(database: Database): BookingQuery {
  return database.selectFrom('bookings').selectAll();
}

export function createBookingNotFoundError(bookingId: string): HttpError {
  return new HttpError('not_found', `No such booking: bookingId=${bookingId}`);
}

export function findBookingRow(database: Database, bookingId: string): Promise<BookingRow | undefined> {
  return selectBookings(database).where('id', '=', bookingId).executeTakeFirst();
}

export function getBookingRow(database: Database, bookingId: string): Promise<BookingRow> {
  return selectBookings(database)
    .where('id', '=', bookingId)
    .executeTakeFirstOrThrow(() => createBookingNotFoundError(bookingId));
}

/** Ordered by expiry. */
export function listActiveBookings(database: Database, listingId: string, now: Date): Promise<BookingRow[]> {
  return selectBookings(database)
    .where('listingId', '=', listingId)
    .where('status', '=', 'paid')
    .where('expiresAt', '>', now)
    .orderBy('expiresAt')
    .execute();
}

/** A condition on a `bookings` row. */
export function isPendingOrActive(now: Date): Expression<SqlBool> {
  const builder = expressionBuilder<Tables, 'bookings'>();
  return builder.or([
    builder('bookings.status', 'in', PENDING_BOOKING_STATUSES),
    builder('bookings.status', '=', 'paid').and('bookings.expiresAt', '>', now),
  ]);
}

/** An active booking precedes a pending one. */
export function listPendingOrActiveBookings(database: Database, listingId: string, now: Date): Promise<BookingRow[]> {
  return selectBookings(database)
    .where('listingId', '=', listingId)
    .where(isPendingOrActive(now))
    .orderBy('expiresAt')
    .execute();
}

/** Newest first. */
export function listSeekerListingBookings(
  database: Database,
  seekerId: string,
  listingId: string,
): Promise<BookingRow[]> {
  return selectBookings(database)
    .where('seekerId', '=', seekerId)
    .where('listingId', '=', listingId)
    .orderBy('createdAt', 'desc')
    .execute();
}

/** Bookings that are stored as `paid` although they have expired. */
export function listOverdueBookings(database: Database, now: Date, listingId?: string): Promise<BookingRow[]> {
  const query = selectBookings(database).where('status', '=', 'paid').where('expiresAt', '<=', now);
  return (listingId ? query.where('listingId', '=', listingId) : query).execute();
}

export async function pageBookings(query: BookingQuery, pageQuery: PageQuery): Promise<RowPage<BookingRow>> {
  const rows = await pageByTime(query, pageQuery, {
    timeColumn: 'createdAt',
    idColumn: 'id',
    direction: 'desc',
    cursorSchema: BOOKING_CURSOR_SCHEMA,
  }).execute();
  return toRowPage(rows, pageQuery.limit, (row) => [row.createdAt.getTime(), row.id]);
}

/**
 * A failed booking is included when it is the latest attempt for its listing and was created after `failedCutoff`, or
 * when its failure is inconclusive and it was created after `inconclusiveCutoff`.
 */
export function listSeekerBookings(
  database: Database,
  seekerId: string,
  { failedCutoff, inconclusiveCutoff }: { failedCutoff: Date; inconclusiveCutoff: Date },
  pageQuery: PageQuery,
): Promise<RowPage<BookingRow>> {
  const query = selectBookings(database)
    .where('seekerId', '=', seekerId)
    .where((builder) =>
      builder.or([
        builder('status', '<>', 'failed'),
        builder('createdAt', '>', failedCutoff).and(builder.not(HAS_LATER_ATTEMPT)),
        builder('createdAt', '>', inconclusiveCutoff).and('failReason', 'in', INCONCLUSIVE_FAIL_REASONS),
      ]),
    );
  return pageBookings(query, pageQuery);
}

export function insertBooking(database: Database, booking: Insertable<Tables['bookings']>): Promise<BookingRow> {
  return database.insertInto('bookings').values(booking).returningAll().executeTakeFirstOrThrow();
}

export function updateBooking(database: Database, bookingId: string, changes: BookingChanges): Promise<BookingRow> {
  return database
    .updateTable('bookings')
    .set(changes)
    .where('id', '=', bookingId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Marks and returns the active bookings that expire by `expiryCutoff` and have had no warning. */
export function markExpiryWarned(transaction: Database, now: Date, expiryCutoff: Date): Promise<BookingRow[]> {
  const dueBookingIds = transaction
    .selectFrom('bookings')
    .select('id')
    .where('status', '=', 'paid')
    .where('expiryWarnedAt', 'is', null)
    .where('expiresAt', '>', now)
    .where('expiresAt', '<=', expiryCutoff)
    .forNoKeyUpdate()
    .skipLocked();
  return transaction
    .updateTable('bookings')
    .set({ expiryWarnedAt: now })
    .where('id', 'in', dueBookingIds)
    .returningAll()
    .execute();
}
