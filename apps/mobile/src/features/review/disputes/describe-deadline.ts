import { getDecisionDeadline } from '@house-hunting/domain/disputes/decision-deadline';
import { addHours } from 'date-fns/addHours';
import { t } from 'i18next';
import { formatAge } from '../../../components/format-time';

const URGENT_HOURS = 12;

/** `text` is `due in 3 h` or `overdue by 2 h`, for a dispute that was opened at `openedAt`. */
export function describeDeadline(openedAt: string, now: Date): { text: string; isUrgent: boolean } {
  const deadline = getDecisionDeadline(openedAt);
  return {
    text:
      deadline > now
        ? t('refunds.deadline.dueIn', { duration: formatAge(now, deadline) })
        : t('refunds.deadline.overdueBy', { duration: formatAge(deadline, now) }),
    isUrgent: deadline <= addHours(now, URGENT_HOURS),
  };
}
