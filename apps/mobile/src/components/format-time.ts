import { countCalendarDays, type Instant } from '@house-hunting/domain/time/nairobi-time';
import { millisecondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';

/** `today`, `yesterday`, `3 days ago` */
export function formatDaysAgo(instant: Instant, now: Date): string {
  const dayCount = countCalendarDays(instant, now);
  if (dayCount <= 0) return t('common.timeAgo.today');
  return dayCount === 1 ? t('common.timeAgo.yesterday') : t('common.timeAgo.days', { count: dayCount });
}

/** `just now`, `5 min ago`, `2 h ago`, `3 days ago` */
export function formatTimeAgo(instant: Instant, now: Date): string {
  const minuteCount = Math.floor((now.getTime() - new Date(instant).getTime()) / millisecondsInMinute);
  if (minuteCount < 1) return t('common.timeAgo.now');
  if (minuteCount < 60) return t('common.timeAgo.minutes', { count: minuteCount });
  return minuteCount < 24 * 60
    ? t('common.timeAgo.hours', { count: Math.floor(minuteCount / 60) })
    : formatDaysAgo(instant, now);
}

/** `5 min`, `20 h`, `3 days` */
export function formatAge(instant: Instant, now: Date): string {
  const minuteCount = Math.max(1, Math.floor((now.getTime() - new Date(instant).getTime()) / millisecondsInMinute));
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount < 1) return t('common.duration.shortMinutes', { count: minuteCount });
  return hourCount < 48
    ? t('common.duration.shortHours', { count: hourCount })
    : t('common.duration.days', { count: Math.floor(hourCount / 24) });
}

/** `47 h 59 min left`, `12 min left` */
export function formatTimeLeft(deadline: Instant, now: Date): string {
  const minuteCount = Math.max(1, Math.floor((new Date(deadline).getTime() - now.getTime()) / millisecondsInMinute));
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount === 0) return t('common.timeLeft.minutes', { count: minuteCount });
  if (minuteCount % 60 === 0) return t('common.timeLeft.hours', { count: hourCount });
  return t('common.timeLeft.hoursAndMinutes', { count: hourCount, minuteCount: minuteCount % 60 });
}
