import { getDecisionDeadline } from '@house-hunting/domain/disputes/decision-deadline';
import type { Language } from '@house-hunting/domain/i18n/languages';
import { VACANCY_STALE_DAYS } from '@house-hunting/domain/listings/vacancy';
import { formatNumber } from '@house-hunting/domain/money/kes';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import { t } from 'i18next';

// A text without a link fits one SMS of 160 GSM-7 characters. One other character would reduce the limit to 70.
const NON_GSM_CHARACTER_PATTERN = /[^A-Za-z0-9 .,'()&+/-]/g;

export function toSmsFragment(userText: string, maxLength: number): string {
  const text = userText
    .normalize('NFKD')
    .replaceAll('\u2019', "'")
    .replace(NON_GSM_CHARACTER_PATTERN, '')
    .replace(/ +/g, ' ')
    .trim();
  return text.length > maxLength ? `${text.slice(0, maxLength - 3).trimEnd()}...` : text;
}

export interface BookingSmsFields {
  bookingId: string;
  listingTitle: string;
  expiresAt: Date;
}

export function formatBookingExpiringSms(
  { bookingId, listingTitle, expiresAt }: BookingSmsFields,
  language: Language,
): string {
  return t('sms.bookingExpiring', {
    title: toSmsFragment(listingTitle, 40),
    dateTime: formatDateTime(expiresAt, language),
    bookingId,
    lng: language,
  });
}

export function formatVacancyDueSms(listingCount: number, url: string, language: Language): string {
  return t('sms.vacancyDue', { count: listingCount, days: VACANCY_STALE_DAYS, url, lng: language });
}

/** Omits the listing's text, which no verifier has read yet. */
export function formatContactRequestSms(listerName: string, url: string, language: Language): string {
  const lister = toSmsFragment(listerName, 24) || t('sms.unnamedLister', { lng: language });
  return t('sms.contactRequest', { lister, url, lng: language });
}

export function formatSearchAlertSms(
  { title, areaName, rentKes }: { title: string; areaName: string; rentKes: number },
  language: Language,
): string {
  return t('sms.searchAlert', {
    title: toSmsFragment(title, 40),
    area: toSmsFragment(areaName, 20),
    rent: formatNumber(rentKes),
    lng: language,
  });
}

export function formatDisputeReportedSms(
  { listingTitle, createdAt }: { listingTitle: string; createdAt: string },
  language: Language,
): string {
  return t('sms.disputeReported', {
    title: toSmsFragment(listingTitle, 30),
    dateTime: formatDateTime(getDecisionDeadline(createdAt), language),
    lng: language,
  });
}
