import { findArea } from '@house-hunting/domain/gazetteer/areas';
import { NAIROBI_CENTER } from '@house-hunting/domain/geography/coordinates';
import type { SearchFilters } from '@house-hunting/domain/search/search-schemas';
import { useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useApiQuery } from '../../../api/use-api-query';
import type { MapViewport } from '../../../components/map/map-messages';
import type { SearchResults } from '../list/use-search-results';
import { AREA_ZOOM, fitViewport, getBounds } from './fit-viewport';

export const CITY_ZOOM = 11;
const NEAREST_LISTING_COUNT = 10;

function getAreaViewport({ areas = [] }: SearchFilters): MapViewport {
  const area = findArea(areas[0] ?? '');
  if (!area) return { center: NAIROBI_CENTER, zoom: CITY_ZOOM };
  return { center: { lat: area.lat, lng: area.lng }, zoom: area.kind === 'county' ? CITY_ZOOM : AREA_ZOOM };
}

/**
 * Returns a viewport that shows the results, or the nearest of them for a search near the user. It is undefined while
 * that loads, and never changes afterwards.
 */
export function useInitialViewport(
  filters: SearchFilters,
  { parameters, query }: SearchResults,
): MapViewport | undefined {
  const screen = useSafeAreaFrame();
  const [viewport, setViewport] = useState<MapViewport>();
  const isNearUser = parameters.sort === 'nearest' && filters.areas === undefined;
  const boundsQuery = useApiQuery(viewport || isNearUser ? null : ['resultBounds', filters], (apiClient) =>
    apiClient.getResultBounds(filters),
  );

  const isLoaded = isNearUser
    ? (query.data ?? query.error)
    : !boundsQuery.isValidating && (boundsQuery.data ?? boundsQuery.error);
  if (!viewport && isLoaded) {
    const nearestListings = query.data?.[0]?.listings.slice(0, NEAREST_LISTING_COUNT) ?? [];
    const bounds = isNearUser && nearestListings.length > 0 ? getBounds(nearestListings) : boundsQuery.data?.bounds;
    setViewport(bounds ? fitViewport(bounds, screen) : getAreaViewport(filters));
  }
  return viewport;
}
