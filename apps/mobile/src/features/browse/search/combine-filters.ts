import { normalizeSearchFilters } from '@house-hunting/domain/search/normalize-search-filters';
import type { ParsedSearchQuery } from '@house-hunting/domain/search/parse-search-query';
import type { SearchFilters } from '@house-hunting/domain/search/search-schemas';

/** Adds a typed search, apart from its areas, to `filters`. A typed size or rent replaces the one in `filters`. */
export function combineFilters(filters: SearchFilters, query: ParsedSearchQuery): SearchFilters {
  const { min, max } = query.min === undefined && query.max === undefined ? filters : query;
  return normalizeSearchFilters({
    ...filters,
    min,
    max,
    bedrooms: query.beds.length > 0 ? query.beds : filters.bedrooms,
    amenities: [...(filters.amenities ?? []), ...query.amenities],
    hasDailyWater: query.hasDailyWater ?? filters.hasDailyWater,
    hasPrivateToilet: query.hasPrivateToilet ?? filters.hasPrivateToilet,
    isFurnished: query.isFurnished ?? filters.isFurnished,
  });
}
