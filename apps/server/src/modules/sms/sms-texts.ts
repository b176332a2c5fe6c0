import { VACANCY_STALE_DAYS } from '@house-hunting/domain/listings/vacancy';
import { formatNumber } from '@house-hunting/domain/money/kes';
import { formatCount } from '@house-hunting/domain/text/format-count';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';

// Each text fits one SMS of 160 GSM-7 characters. One character outside that alphabet would reduce the limit to 70.
const NON_GSM_CHARACTER_PATTERN = /[^A-Za-z0-9 .,'()&+/-]/g;

function toSmsFragment(userText: string, maxLength: number): string {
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

export function formatBookingExpiringSms({ bookingId, listingTitle, expiresAt }: BookingSmsFields): string {
  return `House Hunting: your reservation of "${toSmsFragment(listingTitle, 40)}" ends within 2 hours, on ${formatDateTime(expiresAt)}. Booking ${bookingId}.`;
}

export function formatListingBookedSms(
  { bookingId, listingTitle, expiresAt }: BookingSmsFields,
  seekerName: string,
): string {
  const name = toSmsFragment(seekerName, 24) || 'A house hunter';
  return `House Hunting: ${name} reserved "${toSmsFragment(listingTitle, 34)}" until ${formatDateTime(expiresAt)}. Booking ${bookingId}. Please keep it for them.`;
}

export function formatVacancyDueSms(listingCount: number): string {
  return `House Hunting: still vacant? Open My Listings to confirm ${formatCount(listingCount, 'listing')}. We hide a listing ${VACANCY_STALE_DAYS} days after its last confirmation.`;
}

export function formatSearchAlertSms({
  title,
  areaName,
  rentKes,
}: {
  title: string;
  areaName: string;
  rentKes: number;
}): string {
  return `House Hunting: a new home matches your alert. "${toSmsFragment(title, 40)}", ${toSmsFragment(areaName, 20)}, KES ${formatNumber(rentKes)}. Open the app to see it.`;
}
