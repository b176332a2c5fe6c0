import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { NotificationPage } from '@house-hunting/domain/notifications/notification-schemas';
import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { countUnreadNotifications, listNotificationRows, updateNotificationsRead } from './notification-repository.ts';

export async function listNotifications(
  { database }: Dependencies,
  user: User,
  pageQuery: PageQuery,
): Promise<NotificationPage> {
  const { rows, nextCursor } = await listNotificationRows(database, user.id, pageQuery);
  return {
    notifications: rows.map((row) => ({
      ...row,
      listingTitle: row.listingTitle || null,
      createdAt: row.createdAt.toISOString(),
    })),
    nextCursor,
    unreadCount: await countUnreadNotifications(database, user.id),
  };
}

/** `lastId` is the newest notification that the user saw, so that one that arrived since stays unread. */
export async function markNotificationsRead({ database }: Dependencies, user: User, lastId: number): Promise<void> {
  await updateNotificationsRead(database, user.id, lastId);
}
