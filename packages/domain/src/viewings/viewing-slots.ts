import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { t } from 'i18next';
import type { Language } from '../i18n/languages.ts';
import {
  countCalendarDays,
  formatDate,
  formatNairobiTime,
  formatWeekday,
  getNairobiDayStart,
  type Instant,
} from '../time/nairobi-time.ts';
import { VIEWING_PERIODS, type ViewingPeriod, type ViewingSlot } from './viewing-schemas.ts';

/** In Nairobi time. */
export const PERIOD_HOURS: Record<ViewingPeriod, { startHour: number; endHour: number }> = {
  morning: { startHour: 8, endHour: 12 },
  afternoon: { startHour: 12, endHour: 16 },
  evening: { startHour: 16, endHour: 18 },
};

// The time to get an answer and to travel.
const MIN_OFFERED_REMAINDER_MS = millisecondsInHour;

export function getSlotEnd({ date, period }: ViewingSlot): Date {
  // Midnight UTC is 3 am of the same date in Nairobi.
  return new Date(getNairobiDayStart(date).getTime() + PERIOD_HOURS[period].endHour * millisecondsInHour);
}

export function isSameSlot(first: ViewingSlot | null, second: ViewingSlot | null): boolean {
  return first?.date === second?.date && first?.period === second?.period;
}

/** Whether `slot` ends after `now` and no later than `expiresAt`. */
export function isSlotAvailable(slot: ViewingSlot, now: Instant, expiresAt: Instant): boolean {
  const slotEnd = getSlotEnd(slot);
  return slotEnd > new Date(now) && slotEnd <= new Date(expiresAt);
}

/** The slots to offer, earliest first. Before payment, `expiresAt` is `now` plus the listing's `lockHours`. */
export function listViewingSlots(now: Instant, expiresAt: Instant): ViewingSlot[] {
  const nowMs = new Date(now).getTime();
  return Array.from({ length: Math.max(0, countCalendarDays(now, expiresAt) + 1) })
    .map((_, dayIndex) => formatNairobiTime(nowMs + dayIndex * millisecondsInDay, 'yyyy-MM-dd'))
    .flatMap((date) => VIEWING_PERIODS.map((period) => ({ date, period })))
    .filter((slot) => isSlotAvailable(slot, nowMs + MIN_OFFERED_REMAINDER_MS, expiresAt));
}

/** `Today`, `Tomorrow` or `Mon 11 Jan`. Without `now` it is always the date, for a text that is read later. */
export function formatSlotDay({ date }: Pick<ViewingSlot, 'date'>, now?: Instant, language?: Language): string {
  const dayCount = now === undefined ? undefined : countCalendarDays(now, date);
  if (dayCount === 0) return t('viewingSlot.today', { lng: language });
  if (dayCount === 1) return t('viewingSlot.tomorrow', { lng: language });
  return t('viewingSlot.day', {
    weekday: formatWeekday(date, language),
    date: formatDate(date, language),
    lng: language,
  });
}

/** `12 to 4 pm` */
export function formatSlotHours({ period }: ViewingSlot, language?: Language): string {
  return t(`viewingSlot.hours.${period}`, { lng: language });
}

/** `Today, 12 to 4 pm`. See `formatSlotDay` for `now`. */
export function formatViewingSlot(slot: ViewingSlot, now?: Instant, language?: Language): string {
  return t('viewingSlot.dayAndHours', {
    day: formatSlotDay(slot, now, language),
    hours: formatSlotHours(slot, language),
    lng: language,
  });
}
