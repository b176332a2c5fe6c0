import { findArea, getAreaLabel } from '@house-hunting/domain/gazetteer/areas';
import { formatKes, formatNumber } from '@house-hunting/domain/money/kes';
import { normalizeSearchFilters } from '@house-hunting/domain/search/normalize-search-filters';
import { MAX_LISTING_COUNT, type BedroomFilter, type SearchFilters } from '@house-hunting/domain/search/search-schemas';
import { t } from 'i18next';
import type { BrowseSort } from '../../api/storage/preferences';
import { formatWorkplace, getOneRideLabel } from '../../components/commute/commute-labels';
import { joinParts } from '../../components/join-parts';
import { getAmenityAppearance } from '../../components/listing/listing-labels';
import { toggleBedrooms } from './edit-filters';

export function getBedroomFilterLabel(beds: BedroomFilter): string {
  if (beds === 0) return t('browse.filters.bedsitter');
  if (beds === 1 || beds === 2) return t('listing.bedrooms', { count: beds });
  return beds === 3 ? t('browse.filters.threeOrMoreBedrooms') : t('browse.filters.otherSize');
}

export function getSortLabel(sort: BrowseSort): string {
  return sort === 'workplace' ? t('commute.nearestToWork') : t(`browse.sort.${sort}`);
}

const BOOLEAN_FILTERS = [
  ['hasDailyWater', 'dailyWater'],
  ['hasPrivateToilet', 'privateToilet'],
  ['isFurnished', 'furnished'],
] as const;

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

export function listAreaChips({ areas = [] }: SearchFilters): FilterChip[] {
  return areas.map((areaName) => ({
    id: `area:${areaName}`,
    label: formatAreaName(areaName),
    removeFilter: (filters) => ({ ...filters, areas: filters.areas?.filter((other) => other !== areaName) }),
  }));
}

/** One chip for each filter other than the areas. */
export function listFilterChips(activeFilters: SearchFilters): FilterChip[] {
  const { min, max, amenities = [] } = activeFilters;
  // Alerts and recent searches of release 1.0 have `beds`.
  const bedrooms = activeFilters.bedrooms ?? (activeFilters.beds === undefined ? [] : [activeFilters.beds]);
  const rentLabel = formatRentRange(activeFilters);

  const chips: FilterChip[] = bedrooms.map((beds) => ({
    id: `beds:${beds}`,
    label: getBedroomFilterLabel(beds),
    removeFilter: (filters) => toggleBedrooms(filters, beds),
  }));
  if (rentLabel)
    chips.push({
      id: `rent:${min}-${max}`,
      label: rentLabel,
      removeFilter: (filters) => ({ ...filters, min: undefined, max: undefined }),
    });
  for (const [name, labelKey] of BOOLEAN_FILTERS) {
    if (activeFilters[name])
      chips.push({
        id: labelKey,
        label: t(`browse.filters.${labelKey}`),
        removeFilter: (filters) => ({ ...filters, [name]: undefined }),
      });
  }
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
  const { workplace, maxRides } = filters;
  const oneRideLabel = workplace && maxRides && getOneRideLabel(workplace);
  return (
    joinParts([oneRideLabel, ...listFilterChips(filters).map((chip) => chip.label)]) || t('browse.filters.anyHome')
  );
}

export function formatAreaName(areaName: string): string {
  const area = findArea(areaName);
  return area ? getAreaLabel(area) : areaName;
}

/** `Ruaka, Banana, Kinoo`, `Work in Upper Hill`, `All of Kenya` */
export function formatAreas(filters: SearchFilters): string {
  const { areas = [], workplace, maxRides } = normalizeSearchFilters(filters);
  const workplaceLabel = workplace && (maxRides || areas.length === 0) && formatWorkplace(workplace);
  return joinParts([areas.map(formatAreaName).join(', '), workplaceLabel]) || t('browse.filters.allAreas');
}

/** `Ruaka, Kiambu`, `Ruaka +2` */
export function formatAreaSummary({ areas = [] }: SearchFilters): string | undefined {
  const [firstArea, ...otherAreas] = areas;
  if (firstArea === undefined || otherAreas.length === 0) return firstArea;
  return `${formatAreaName(firstArea)} +${otherAreas.length}`;
}

/** `38`, `1,000+` */
export function formatCappedCount(count: number, maxCount = MAX_LISTING_COUNT): string {
  return count > maxCount ? `${formatNumber(maxCount)}+` : formatNumber(count);
}

/** `38 homes`, `1,000+ homes` */
export function formatListingCount(count: number, maxCount?: number): string {
  return t('browse.homeCount', { count, countText: formatCappedCount(count, maxCount) });
}
