import { countCalendarDays, type Instant } from '@house-hunting/domain/time/nairobi-time';
import { millisecondsInMinute } from 'date-fns/constants';

/** `today`, `yesterday`, `3 days ago` */
export function formatDaysAgo(instant: Instant, now: Date): string {
  const dayCount = countCalendarDays(instant, now);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${dayCount} days ago`;
}

/** `just now`, `5 min ago`, `2 h ago`, `3 days ago` */
export function formatTimeAgo(instant: Instant, now: Date): string {
  const minuteCount = Math.floor((now.getTime() - new Date(instant).getTime()) / millisecondsInMinute);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  return minuteCount < 24 * 60 ? `${Math.floor(minuteCount / 60)} h ago` : formatDaysAgo(instant, now);
}

/** `5 min`, `20 h`, `3 days` */
export function formatAge(instant: Instant, now: Date): string {
  const minuteCount = Math.max(1, Math.floor((now.getTime() - new Date(instant).getTime()) / millisecondsInMinute));
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount < 1) return `${minuteCount} min`;
  return hourCount < 48 ? `${hourCount} h` : `${Math.floor(hourCount / 24)} days`;
}

/** `47 h 59 min left`, `12 min left` */
export function formatTimeLeft(deadline: Instant, now: Date): string {
  const minuteCount = Math.max(1, Math.floor((new Date(deadline).getTime() - now.getTime()) / millisecondsInMinute));
  const hours = minuteCount >= 60 ? `${Math.floor(minuteCount / 60)} h ` : '';
  const minutes = minuteCount % 60 > 0 ? `${minuteCount % 60} min ` : '';
  return `${hours}${minutes}left`;
}
