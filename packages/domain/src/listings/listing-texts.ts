// Without `lng`, these functions use i18next's current language, which only the app sets.
// An array of keys ends with the fallback for an enum value that only a newer server knows.
import { t } from 'i18next';
import type { Language } from '../i18n/languages.ts';
import type { ListingTerms } from './listing-schemas.ts';

/** `2 bedrooms`, `Bedsitter` */
export function formatSize({ type, bedrooms }: Pick<ListingTerms, 'type' | 'bedrooms'>, lng?: Language): string {
  if (bedrooms > 0) return t('listing.bedrooms', { count: bedrooms, lng });
  return t([`listing.types.${type}`, 'listing.types.unknown'], { lng });
}

/** `Apartment in Ruaka, Kiambu` */
export function formatTypeAndArea(
  { type, areaName, county }: Pick<ListingTerms, 'type' | 'areaName' | 'county'>,
  lng?: Language,
): string {
  const countySuffix = areaName === county || areaName.endsWith(`, ${county}`) ? '' : `, ${county}`;
  const typeLabel = t([`listing.types.${type}`, 'listing.types.unknown'], { lng });
  return t('listing.typeInArea', { type: typeLabel, area: `${areaName}${countySuffix}`, lng });
}

/** `Every day`, `3 days a week` */
export function formatWaterDays(daysPerWeek: number, lng?: Language): string {
  if (daysPerWeek === 0) return t('listing.waterDays.never', { lng });
  if (daysPerWeek === 7) return t('listing.waterDays.daily', { lng });
  return t('listing.waterDays.weekly', { count: daysPerWeek, lng });
}

/** `Ground floor`, `3rd floor` */
export function formatFloor(floor: number, lng?: Language): string {
  return floor === 0 ? t('listing.groundFloor', { lng }) : t('listing.floor', { count: floor, ordinal: true, lng });
}
