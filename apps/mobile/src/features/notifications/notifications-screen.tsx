import BellIcon from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolledNotifications } from '../../api/notification-queries';
import { BrowseButton } from '../../components/browse-button';
import { QueryList } from '../../components/queries/query-list';
import { Screen, ScreenHeader } from '../../components/screen/screen';
import { EmptyState } from '../../ui/empty-state';
import { NOTIFICATION_APPEARANCE } from './notification-appearance';
import { NotificationRow } from './notification-row';
import { useMarkSeen } from './use-mark-seen';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePolledNotifications();
  const allNotifications = query.data?.flatMap((page) => page.notifications);
  const newIds = useMarkSeen(allNotifications ?? []);
  // A newer server can send a type that this release does not know.
  const notifications = allNotifications?.filter(({ type }) => type in NOTIFICATION_APPEARANCE);

  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} />
      <QueryList
        query={query}
        items={notifications}
        getKey={(notification) => String(notification.id)}
        renderItem={(notification) => (
          <NotificationRow notification={notification} isNew={newIds.includes(notification.id)} />
        )}
        gap="screen"
        emptyState={
          <EmptyState icon={BellIcon} title={t('notifications.emptyTitle')} message={t('notifications.emptyMessage')}>
            <BrowseButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
