import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../../database/database.ts';
import { decodeCursor, toRowPage, type RowPage } from '../../database/paging.ts';
import type { Tables } from '../../database/tables.ts';

type NotificationColumns = Omit<Insertable<Tables['notifications']>, 'userId'>;
type NotificationRow = Selectable<Tables['notifications']> & { listingTitle: string | null };

/** Only the owner reads a title that awaits review. A booker reads the title that they booked. */
const LISTING_TITLE = sql<string | null>`CASE
  WHEN listings.owner_id = notifications.user_id THEN listings.title
  WHEN bookings.listing_terms IS NOT NULL THEN bookings.listing_terms ->> 'title'
  WHEN listings.approved_version = listings.version THEN listings.title
  ELSE listings.approved_terms ->> 'title'
END`;

/** Skips deleted users. */
export async function insertNotifications(
  database: Database,
  userIds: string[],
  { type, listingId = null, bookingId = null, note = null, noteParts = null, createdAt }: NotificationColumns,
): Promise<void> {
  await sql`
    INSERT INTO notifications (user_id, type, listing_id, booking_id, note, note_parts, created_at)
    SELECT id, ${type}, ${listingId}, ${bookingId}, ${note}, ${noteParts}, ${createdAt}
    FROM users WHERE id = ANY(${userIds}) AND deleted_at IS NULL
  `.execute(database);
}

export async function listNotificationRows(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<RowPage<NotificationRow>> {
  let query = database
    .selectFrom('notifications')
    .leftJoin('listings', 'listings.id', 'notifications.listingId')
    .leftJoin('bookings', 'bookings.id', 'notifications.bookingId')
    .selectAll('notifications')
    .select(LISTING_TITLE.as('listingTitle'))
    .where('userId', '=', userId)
    .orderBy('notifications.id', 'desc')
    .limit(limit + 1);
  if (cursor !== undefined) {
    const [lastId] = decodeCursor(cursor);
    query = query.where('notifications.id', '<', Math.trunc(lastId));
  }
  // The sort value is the notification's id, which is unique. `userId` only fills the cursor's tie-breaker.
  return toRowPage(await query.execute(), limit, (row) => [row.id, row.userId]);
}

export async function countUnreadNotifications(database: Database, userId: string): Promise<number> {
  const { unreadCount } = await database
    .selectFrom('notifications')
    .select(database.fn.countAll<number>().as('unreadCount'))
    .where('userId', '=', userId)
    .where('isRead', '=', false)
    .executeTakeFirstOrThrow();
  return unreadCount;
}

export async function updateNotificationsRead(database: Database, userId: string, lastId: number): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where('isRead', '=', false)
    .where('id', '<=', lastId)
    .execute();
}

/** Returns those of `userIds` who have had no `daily_sms` since `cutoff`, and records one for each. */
export function claimDailySms(
  database: Database,
  userIds: string[],
  cutoff: Date,
  now: Date,
): Promise<{ id: string }[]> {
  const dueUserIds = database
    .selectFrom('users')
    .select('id')
    .where('id', '=', sql<string>`ANY(${userIds})`)
    .where((builder) => builder.or([builder('alertSmsSentAt', 'is', null), builder('alertSmsSentAt', '<=', cutoff)]))
    .orderBy('id')
    .forNoKeyUpdate();
  return database
    .updateTable('users')
    .set({ alertSmsSentAt: now })
    .where('id', 'in', dueUserIds)
    .returning('id')
    .execute();
}
