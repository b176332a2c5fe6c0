import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../api/use-server-time';
import { formatTimeLeft } from '../../components/format-time';
import { joinParts } from '../../components/join-parts';
import { Badge, type BadgeProps } from '../../ui/badge';
import { Notice } from '../../ui/notice';

const TICK_INTERVAL_MS = 20_000;

// The countdowns are components of their own, so that a tick re-renders nothing else.

export function TimeLeftNotice({ expiresAt }: { expiresAt: string }): ReactElement {
  const { t } = useTranslation();
  const now = useServerTime(TICK_INTERVAL_MS);
  return (
    <Notice
      tone="primary"
      icon={CircleCheckIcon}
      title={t('bookings.screen.reservedUntil', { time: formatDateTime(expiresAt).replaceAll(' ', '\u00a0') })}
      message={formatTimeLeft(expiresAt, now)}
    />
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
