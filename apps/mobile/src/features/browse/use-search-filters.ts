import { AMENITIES } from '@house-hunting/domain/listings/listing-enums';
import type { SearchFilters } from '@house-hunting/domain/search/search-schemas';
import { usePreference, useSetPreferences } from '../../api/use-preferences';

/** Gives equal searches equal JSON, so that they share a cache key and compare as text. */
export function normalizeFilters({ area, min, max, beds, amenities = [] }: SearchFilters): SearchFilters {
  const orderedAmenities = AMENITIES.filter((amenity) => amenities.includes(amenity));
  return {
    area: area || undefined,
    min: min || undefined,
    max,
    beds,
    amenities: amenities.length > 0 ? orderedAmenities : undefined,
  };
}

export function isSameSearch(first: SearchFilters, second: SearchFilters): boolean {
  return JSON.stringify(normalizeFilters(first)) === JSON.stringify(normalizeFilters(second));
}

/** The filters of Browse. They survive a restart. */
export function useSearchFilters(): [filters: SearchFilters, setFilters: (filters: SearchFilters) => void] {
  const setPreferences = useSetPreferences();
  return [usePreference('filters'), (filters) => setPreferences({ filters: normalizeFilters(filters) })];
}
