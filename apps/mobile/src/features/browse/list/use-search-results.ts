import type { Coordinates } from '@house-hunting/domain/geography/coordinates';
import type { SearchFilters, SearchPage, SearchSort } from '@house-hunting/domain/search/search-schemas';
import { millisecondsInMinute } from 'date-fns/constants';
import { useSWRConfig, type Cache } from 'swr';
import type { SearchParameters } from '../../../api/endpoints/search-endpoints';
import type { BrowseSort } from '../../../api/storage/preferences';
import { usePagedQuery, type PagedQuery } from '../../../api/use-paged-query';
import { usePreference } from '../../../api/use-preferences';
import { isSameSearch } from '../use-search-filters';
import { useUserLocation } from '../use-user-location';

// Reloading a long list costs data, so returning from a listing reloads it only after this long.
const RESULTS_STALE_AFTER_MS = 5 * millisecondsInMinute;

type ResultPage = SearchPage & { fetchedAtMs: number };

export interface SearchResults {
  parameters: SearchParameters & { sort: SearchSort };
  /** The order as the user names it. */
  sort: BrowseSort;
  query: PagedQuery<ResultPage>;
  /** The pages of `query`, or while it cannot load, the cached pages of the same filters in another order. */
  pages: ResultPage[] | undefined;
  /** True when `pages` are in another order because `query` failed. */
  hasSortFailed: boolean;
  position: Coordinates | undefined;
}

/** The cache lists its keys in order of use. */
function findCachedPages(cache: Cache, filters: SearchFilters): ResultPage[] | undefined {
  for (const cacheKey of [...cache.keys()].reverse()) {
    const [queryName, parameters] = JSON.parse(cacheKey);
    const pages = cache.get(cacheKey)?.data;
    if (queryName === 'search' && pages && isSameSearch(parameters, filters)) return pages;
  }
  return undefined;
}

export function useSearchResults(filters: SearchFilters): SearchResults {
  const { cache } = useSWRConfig();
  const { coordinates, isLocating, reloadLocation } = useUserLocation();
  const preferredSort = usePreference('sort');
  const lacksPosition = preferredSort === 'nearest' && coordinates === undefined;
  const awaitsPosition = lacksPosition && isLocating;
  const lacksWorkplace = preferredSort === 'workplace' && filters.workplace === undefined;
  const sort = lacksWorkplace || (lacksPosition && !awaitsPosition) ? 'newest' : preferredSort;
  // Without `near`, the server measures `nearest` from the workplace.
  const serverSort: SearchSort = sort === 'workplace' ? 'nearest' : sort;
  const parameters = { ...filters, sort: serverSort, near: sort === 'nearest' ? coordinates : undefined };

  const query = usePagedQuery(
    awaitsPosition ? null : ['search', parameters],
    async (apiClient, cursor) => ({ ...(await apiClient.searchListings(parameters, cursor)), fetchedAtMs: Date.now() }),
    { staleAfterMs: RESULTS_STALE_AFTER_MS },
  );
  const hasFailed = !query.data && Boolean(query.error);
  const cachedPages = awaitsPosition || hasFailed ? findCachedPages(cache, filters) : undefined;

  function reloadData(): Promise<unknown> {
    reloadLocation();
    return query.reloadData();
  }

  return {
    parameters,
    sort,
    query: { ...query, reloadData },
    pages: query.data ?? cachedPages,
    hasSortFailed: hasFailed && cachedPages !== undefined,
    position: coordinates,
  };
}
