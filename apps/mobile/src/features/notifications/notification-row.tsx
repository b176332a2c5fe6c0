import type { Notification } from '@house-hunting/domain/notifications/notification-schemas';
import { translateReason } from '@house-hunting/domain/reviews/moderation-reasons';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerTime } from '../../api/use-server-time';
import { formatTimeAgo } from '../../components/format-time';
import { joinParts } from '../../components/join-parts';
import { useAppNavigation } from '../../components/routes';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING, TONES } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { NOTIFICATION_APPEARANCE } from './notification-appearance';

/** A listing has no title once its lister's data is erased. */
function formatDetail({ type, listingId, listingTitle, bookingId }: Notification): string | null {
  if (type === 'vacancy_due') return t('notifications.vacancyDueDetail');
  if (listingTitle !== null || listingId === null) return listingTitle;
  return joinParts([
    bookingId !== null && t('notifications.booking', { bookingId }),
    t('notifications.removedListing'),
  ]);
}

export function NotificationRow({ notification, isNew }: { notification: Notification; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const colors = useColors();
  const now = useServerTime();
  const { listingId, bookingId, note, createdAt } = notification;
  const { icon: Icon, tone, isForLister } = NOTIFICATION_APPEARANCE[notification.type];
  const detail = formatDetail(notification);

  function openSubject(): void {
    if (bookingId) navigation.navigate('Booking', { bookingId });
    else if (listingId && !isForLister) navigation.navigate('ListingDetail', { listingId });
    else navigation.popTo('Tabs', { screen: 'MyListings', params: { listingId: listingId ?? undefined } });
  }

  return (
    <Touchable onPress={openSubject} style={styles.row}>
      <View style={[styles.iconFrame, { backgroundColor: colors[TONES[tone].container] }]}>
        <Icon size={20} color={colors[TONES[tone].content]} />
      </View>
      <Column fill>
        <Text weight={isNew ? 'bold' : 'medium'}>{t(`notifications.titles.${notification.type}`)}</Text>
        {detail !== null && (
          <Caption color="text" numberOfLines={2}>
            {detail}
          </Caption>
        )}
        {note !== null && (
          <Caption>{t('notifications.note', { note: translateReason(note, notification.noteParts) })}</Caption>
        )}
        <Row gap="sm" justify="space-between" wrap>
          <Caption>{formatTimeAgo(createdAt, now)}</Caption>
          {isNew && <Badge label={t('notifications.new')} tone="primary" />}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  iconFrame: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
