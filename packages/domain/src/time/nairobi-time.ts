import { UTCDateMini } from '@date-fns/utc/date/mini';
import { millisecondsInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { t } from 'i18next';
import type { Language } from '../i18n/languages.ts';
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

/** `Mon`. Without `language`, this and the functions below use i18next's current one, which only the app sets. */
export function formatWeekday(instant: Instant, language?: Language): string {
  return t('time.weekdays', { returnObjects: true, lng: language })[toNairobiWallTime(instant).getDay()] ?? '';
}

/** `11 Jan` */
export function formatDate(instant: Instant, language?: Language): string {
  const wallTime = toNairobiWallTime(instant);
  const month = t('time.months', { returnObjects: true, lng: language })[wallTime.getMonth()] ?? '';
  return t('time.date', { day: wallTime.getDate(), month, lng: language });
}

/** `Mon 11 Jan, 9:41 am`. Swahili hours run six hours from the clock, so both languages use digits with am or pm. */
export function formatDateTime(instant: Instant, language?: Language): string {
  return t('time.dateTime', {
    weekday: formatWeekday(instant, language),
    date: formatDate(instant, language),
    clockTime: formatNairobiTime(instant, 'h:mm aaa'),
    lng: language,
  });
}

export function getNairobiDayStart(instant: Instant): Date {
  return new Date(startOfDay(toNairobiWallTime(instant)).getTime() - NAIROBI_OFFSET_MS);
}

export function countCalendarDays(from: Instant, to: Instant): number {
  return differenceInCalendarDays(toNairobiWallTime(to), toNairobiWallTime(from));
}
