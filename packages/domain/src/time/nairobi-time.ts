import { UTCDateMini } from '@date-fns/utc/date/mini';
import { millisecondsInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';

export type Instant = Date | string | number;

// Africa/Nairobi is UTC+3 all year, so no time zone database is needed.
const NAIROBI_OFFSET_MS = 3 * millisecondsInHour;

function toNairobiWallTime(instant: Instant): Date {
  return new UTCDateMini(new Date(instant).getTime() + NAIROBI_OFFSET_MS);
}

/** `pattern` uses the date-fns format tokens. */
export function formatNairobiTime(instant: Instant, pattern: string): string {
  return format(toNairobiWallTime(instant), pattern);
}

/** `Mon 11 Jan, 9:41 am` */
export function formatDateTime(instant: Instant): string {
  return formatNairobiTime(instant, 'EEE d MMM, h:mm aaa');
}

/** `11 Jan` */
export function formatDate(instant: Instant): string {
  return formatNairobiTime(instant, 'd MMM');
}

export function getNairobiDayStart(instant: Instant): Date {
  return new Date(startOfDay(toNairobiWallTime(instant)).getTime() - NAIROBI_OFFSET_MS);
}

export function countCalendarDays(from: Instant, to: Instant): number {
  return differenceInCalendarDays(toNairobiWallTime(to), toNairobiWallTime(from));
}
