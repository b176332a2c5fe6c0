import { findArea, getAreaLabel } from '@house-hunting/domain/gazetteer/areas';
import { formatKes, formatNumber } from '@house-hunting/domain/money/kes';
import {
  MAX_LISTING_COUNT,
  type BedroomFilter,
  type SearchFilters,
  type SearchSort,
} from '@house-hunting/domain/search/search-schemas';
import { formatCount } from '@house-hunting/domain/text/format-count';
import { createEnumLookup } from '../../components/create-enum-lookup';
import { joinParts } from '../../components/join-parts';
import { getAmenityAppearance } from '../../components/listing/listing-labels';

export const getBedroomFilterLabel = createEnumLookup<BedroomFilter>(
  {
    0: 'Bedsitter',
    1: '1 bedroom',
    2: '2 bedrooms',
    3: '3+ bedrooms',
  },
  'Other size',
);
export const SORT_LABELS: Record<SearchSort, string> = {
  newest: 'Newest first',
  cheapest: 'Cheapest first',
  nearest: 'Nearest first',
};
export const ALL_AREAS_LABEL = 'All of Kenya';

interface FilterChip {
  label: string;
  removeFilter(filters: SearchFilters): SearchFilters;
}

export function formatRentRange({ min, max }: SearchFilters): string | undefined {
  if (min === undefined) return max === undefined ? undefined : `Up to ${formatKes(max)}`;
  return max === undefined ? `From ${formatKes(min)}` : `${formatKes(min)} – ${formatNumber(max)}`;
}

/** One chip for each filter other than the area. */
export function listFilterChips(activeFilters: SearchFilters): FilterChip[] {
  const { beds, amenities = [] } = activeFilters;
  const rentLabel = formatRentRange(activeFilters);

  const chips: FilterChip[] = [];
  if (beds !== undefined)
    chips.push({ label: getBedroomFilterLabel(beds), removeFilter: (filters) => ({ ...filters, beds: undefined }) });
  if (rentLabel)
    chips.push({ label: rentLabel, removeFilter: (filters) => ({ ...filters, min: undefined, max: undefined }) });
  for (const amenity of amenities) {
    chips.push({
      label: getAmenityAppearance(amenity).label,
      removeFilter: (filters) => ({ ...filters, amenities: filters.amenities?.filter((other) => other !== amenity) }),
    });
  }
  return chips;
}

export function formatFilters(filters: SearchFilters): string {
  return joinParts(listFilterChips(filters).map((chip) => chip.label)) || 'Any home';
}

export function formatAreaFilter(areaName: string | undefined): string {
  if (!areaName) return ALL_AREAS_LABEL;
  const area = findArea(areaName);
  return area ? getAreaLabel(area) : areaName;
}

/** `38 homes`, `1,000+ homes` */
export function formatCappedCount(count: number, noun: string, maxCount = MAX_LISTING_COUNT): string {
  return count > maxCount ? `${formatNumber(maxCount)}+ ${noun}s` : formatCount(count, noun);
}
