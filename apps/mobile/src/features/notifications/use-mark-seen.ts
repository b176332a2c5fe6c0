import type { Notification } from '@house-hunting/domain/notifications/notification-schemas';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useLastSeenNotificationId } from '../../api/notification-queries';
import { useSetPreferences } from '../../api/use-preferences';

/** Marks `notifications` as seen once they are shown. Returns the ids that stay highlighted while the screen is open. */
export function useMarkSeen(notifications: Notification[]): number[] {
  const isFocused = useIsFocused();
  const setPreferences = useSetPreferences();
  const lastSeenId = useLastSeenNotificationId();
  const [initialSeenId] = useState(lastSeenId);
  const [newIds, setNewIds] = useState<number[]>([]);

  const addedIds = notifications
    .filter(({ id, isRead }) => !isRead && id > initialSeenId && !newIds.includes(id))
    .map(({ id }) => id);
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  const newestId = notifications[0]?.id ?? 0;
  useEffect(() => {
    if (isFocused && newestId > lastSeenId) setPreferences({ lastSeenNotificationId: newestId });
  }, [isFocused, newestId, lastSeenId, setPreferences]);

  return newIds;
}
