import { millisecondsInMinute } from 'date-fns/constants';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../../api/use-server-time';
import { Badge } from '../../../ui/badge';
import { describeDeadline } from './describe-deadline';

export function DeadlineBadge({ openedAt }: { openedAt: string }): ReactElement {
  const { t } = useTranslation();
  const { text, isUrgent } = describeDeadline(openedAt, useServerTime(millisecondsInMinute));
  return (
    <Badge
      label={t('refunds.deadline.badge', { deadline: text })}
      tone={isUrgent ? 'error' : 'neutral'}
      icon={ClockIcon}
    />
  );
}
