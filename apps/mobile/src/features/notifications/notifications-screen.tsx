import BellIcon from 'lucide-react-native/icons/bell';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useApiClient } from '../../api/api-context';
import { ignoreError } from '../../api/ignore-error';
import { useNotifications } from '../../api/shared-queries';
import { useReloadQueries } from '../../api/use-api-query';
import { BrowseButton } from '../../components/browse-button';
import { QueryList } from '../../components/queries/query-list';
import { Screen, ScreenHeader } from '../../components/screen/screen';
import { EmptyState } from '../../ui/empty-state';
import { NOTIFICATION_APPEARANCE } from './notification-appearance';
import { NotificationRow } from './notification-row';

export function NotificationsScreen(): ReactElement {
  const apiClient = useApiClient();
  const reloadQueries = useReloadQueries();
  const query = useNotifications();
  const firstPage = query.data?.[0];
  // A newer server can send a type that this release does not know.
  const notifications = query.data
    ?.flatMap((page) => page.notifications)
    .filter(({ type }) => type in NOTIFICATION_APPEARANCE);

  // Marking happens on leaving, so that new items stay highlighted while the screen is open.
  const markAllRead = useEffectEvent(() => {
    const newestId = firstPage?.notifications[0]?.id;
    if (newestId === undefined || firstPage?.unreadCount === 0) return;
    apiClient.markNotificationsRead(newestId).then(() => reloadQueries('notifications'), ignoreError);
  });
  useEffect(() => () => markAllRead(), []);

  return (
    <Screen>
      <ScreenHeader title="Notifications" />
      <QueryList
        query={query}
        items={notifications}
        getKey={(notification) => String(notification.id)}
        renderItem={(notification) => <NotificationRow notification={notification} isNew={!notification.isRead} />}
        gap="screen"
        emptyState={
          <EmptyState
            icon={BellIcon}
            title="Nothing yet."
            message="News about your bookings, listings and alerts appears here."
          >
            <BrowseButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
