import { normalizeSearchFilters } from '@house-hunting/domain/search/normalize-search-filters';
import type { SearchFilters } from '@house-hunting/domain/search/search-schemas';
import { useMemo } from 'react';
import { useReloadQueries } from '../../api/use-api-query';
import { usePreference, useSetPreferences } from '../../api/use-preferences';

/** `unmatchedText` is the part of a typed search that set no filter. */
type ApplyFilters = (filters: SearchFilters, unmatchedText?: string) => void;

/** Equal searches have equal keys, whatever the order of their areas. */
export function getSearchKey(filters: SearchFilters): string {
  const { areas = [], ...otherFilters } = normalizeSearchFilters(filters);
  return JSON.stringify([[...areas].sort(), otherFilters]);
}

export function isSameSearch(first: SearchFilters, second: SearchFilters): boolean {
  return getSearchKey(first) === getSearchKey(second);
}

/** The filters of Browse, normalized. They survive a restart, and the workplace also survives a search without one. */
export function useSearchFilters(): [filters: SearchFilters, applyFilters: ApplyFilters] {
  const storedFilters = usePreference('filters');
  const filters = useMemo(() => normalizeSearchFilters(storedFilters), [storedFilters]);
  const setPreferences = useSetPreferences();
  const reloadQueries = useReloadQueries();

  function applyFilters(search: SearchFilters, unmatchedText?: string): void {
    const nextFilters = { ...search, workplace: search.workplace ?? filters.workplace };
    setPreferences({ filters: normalizeSearchFilters(nextFilters), unmatchedText: unmatchedText || undefined });
    // A repeated search keeps its cache keys, so nothing else would fetch it.
    if (isSameSearch(nextFilters, filters))
      reloadQueries('search', 'listingCount', 'nearbyAreas', 'nearestRent', 'mapMarkers');
  }

  return [filters, applyFilters];
}
