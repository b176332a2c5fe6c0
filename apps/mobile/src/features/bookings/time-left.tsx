import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerTime } from '../../api/use-server-time';
import { formatTimeLeft } from '../../components/format-time';
import { joinParts } from '../../components/join-parts';
import { Badge, type BadgeProps } from '../../ui/badge';

const TICK_INTERVAL_MS = 20_000;

export function ReservedUntilBadge({ expiresAt }: { expiresAt: string }): ReactElement {
  const { t } = useTranslation();
  const time = formatDateTime(expiresAt).replaceAll(' ', '\u00a0');
  return <Badge label={t('bookings.screen.reservedUntil', { time })} tone="primary" icon={CircleCheckIcon} isOnPhoto />;
}

// The countdowns are components of their own, so that a tick re-renders nothing else.

export function CountdownBadge({ expiresAt }: { expiresAt: string }): ReactElement {
  useTranslation();
  const now = useServerTime(TICK_INTERVAL_MS);
  return (
    <View>
      <Badge label={formatTimeLeft(expiresAt, now)} tone="neutral" icon={ClockIcon} isOnPhoto />
    </View>
  );
}

export function TimeLeftBadge({ badge, expiresAt }: { badge: BadgeProps; expiresAt: string }): ReactElement {
  useTranslation();
  const now = useServerTime(TICK_INTERVAL_MS);
  return (
    <Badge
      label={joinParts([badge.label, formatTimeLeft(expiresAt, now)])}
      tone={badge.tone}
      icon={ClockIcon}
      isOnPhoto
    />
  );
}
