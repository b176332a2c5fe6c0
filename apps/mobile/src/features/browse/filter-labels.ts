import { findArea, getAreaLabel } from '@house-hunting/domain/gazetteer/areas';
import { formatKes, formatNumber } from '@house-hunting/domain/money/kes';
import { MAX_LISTING_COUNT, type BedroomFilter, type SearchFilters } from '@house-hunting/domain/search/search-schemas';
import { t } from 'i18next';
import { joinParts } from '../../components/join-parts';
import { getAmenityAppearance } from '../../components/listing/listing-labels';

export function getBedroomFilterLabel(beds: BedroomFilter): string {
  if (beds === 0) return t('browse.filters.bedsitter');
  if (beds === 1 || beds === 2) return t('listing.bedrooms', { count: beds });
  return beds === 3 ? t('browse.filters.threeOrMoreBedrooms') : t('browse.filters.otherSize');
}

interface FilterChip {
  /** Identifies the filter and its value in every language. */
  id: string;
  label: string;
  removeFilter(filters: SearchFilters): SearchFilters;
}

export function formatRentRange({ min, max }: SearchFilters): string | undefined {
  if (min === undefined)
    return max === undefined ? undefined : t('browse.filters.rentUpTo', { amount: formatKes(max) });
  return max === undefined
    ? t('browse.filters.rentFrom', { amount: formatKes(min) })
    : `${formatKes(min)} – ${formatNumber(max)}`;
}

/** One chip for each filter other than the area. */
export function listFilterChips(activeFilters: SearchFilters): FilterChip[] {
  const { beds, min, max, amenities = [] } = activeFilters;
  const rentLabel = formatRentRange(activeFilters);

  const chips: FilterChip[] = [];
  if (beds !== undefined)
    chips.push({
      id: `beds:${beds}`,
      label: getBedroomFilterLabel(beds),
      removeFilter: (filters) => ({ ...filters, beds: undefined }),
    });
  if (rentLabel)
    chips.push({
      id: `rent:${min}-${max}`,
      label: rentLabel,
      removeFilter: (filters) => ({ ...filters, min: undefined, max: undefined }),
    });
  for (const amenity of amenities) {
    chips.push({
      id: `amenity:${amenity}`,
      label: getAmenityAppearance(amenity).label,
      removeFilter: (filters) => ({ ...filters, amenities: filters.amenities?.filter((other) => other !== amenity) }),
    });
  }
  return chips;
}

export function formatFilters(filters: SearchFilters): string {
  return joinParts(listFilterChips(filters).map((chip) => chip.label)) || t('browse.filters.anyHome');
}

export function formatAreaFilter(areaName: string | undefined): string {
  if (!areaName) return t('browse.filters.allAreas');
  const area = findArea(areaName);
  return area ? getAreaLabel(area) : areaName;
}

/** `38`, `1,000+` */
export function formatCappedCount(count: number, maxCount = MAX_LISTING_COUNT): string {
  return count > maxCount ? `${formatNumber(maxCount)}+` : formatNumber(count);
}

/** `38 homes`, `1,000+ homes` */
export function formatListingCount(count: number, maxCount?: number): string {
  return t('browse.homeCount', { count, countText: formatCappedCount(count, maxCount) });
}
