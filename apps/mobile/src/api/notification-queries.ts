import type { Notification, NotificationPage } from '@house-hunting/domain/notifications/notification-schemas';
import { useIsFocused } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { useApiClient, useIsOffline } from './api-context';
import { ignoreError } from './ignore-error';
import { useNotifications } from './shared-queries';
import type { PagedQuery } from './use-paged-query';
import { useForegroundPolling } from './use-polling';
import { usePreference } from './use-preferences';

const POLL_INTERVAL_MS = millisecondsInMinute;

export function useLastSeenNotificationId(): number {
  return usePreference('lastSeenNotificationId') ?? 0;
}

function listUnreadNotifications(pages: NotificationPage[] = []): Notification[] {
  return pages.flatMap((page) => page.notifications).filter(({ isRead }) => !isRead);
}

/** Polls while the screen is visible, unless older pages are loaded, which a reload would drop. */
export function usePolledNotifications(): PagedQuery<NotificationPage> {
  const query = useNotifications();
  const isFocused = useIsFocused();
  const hasOlderPages = (query.data?.length ?? 0) > 1;
  useForegroundPolling(query, isFocused && !hasOlderPages ? POLL_INTERVAL_MS : undefined);
  return query;
}

/** Excludes the notifications that the user has seen, even if the server does not know that yet. */
export function useUnreadNotificationCount(): number {
  const { data: pages } = usePolledNotifications();
  const lastSeenId = useLastSeenNotificationId();
  const unreadNotifications = listUnreadNotifications(pages);
  const unseenCount = unreadNotifications.filter(({ id }) => id > lastSeenId).length;
  // The server's count includes the pages that are not loaded.
  return unseenCount < unreadNotifications.length ? unseenCount : (pages?.[0]?.unreadCount ?? 0);
}

/** Tells the server what the user has seen: at once, after reconnecting, or at the next launch. */
export function useSendReadState(): void {
  const apiClient = useApiClient();
  const isOffline = useIsOffline();
  const lastSeenId = useLastSeenNotificationId();
  const isServerBehind = listUnreadNotifications(useNotifications().data).some(({ id }) => id <= lastSeenId);

  useEffect(() => {
    if (isServerBehind && !isOffline) apiClient.markNotificationsRead(lastSeenId).catch(ignoreError);
  }, [apiClient, isOffline, isServerBehind, lastSeenId]);
}
