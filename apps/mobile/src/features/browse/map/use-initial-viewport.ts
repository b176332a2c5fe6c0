import { findArea } from '@house-hunting/domain/gazetteer/areas';
import { calculateDistanceKm, NAIROBI_CENTER, type Coordinates } from '@house-hunting/domain/geography/coordinates';
import type { SearchFilters, SearchSort } from '@house-hunting/domain/search/search-schemas';
import { useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useApiQuery } from '../../../api/use-api-query';
import type { MapViewport } from '../../../components/map/map-messages';
import type { SearchResults } from '../list/use-search-results';
import { AREA_ZOOM, fitViewport, getBounds } from './fit-viewport';

export const CITY_ZOOM = 11;
const NEAREST_LISTING_COUNT = 10;
const CITY_RADIUS_KM = 20;

function getAreaViewport({ areas = [] }: SearchFilters): MapViewport {
  const area = findArea(areas[0] ?? '');
  if (!area) return { center: NAIROBI_CENTER, zoom: CITY_ZOOM };
  return { center: { lat: area.lat, lng: area.lng }, zoom: area.kind === 'county' ? CITY_ZOOM : AREA_ZOOM };
}

/** Countrywide results fit only a map without streets, so this keeps the nearest, or the city with the most. */
function selectListingsToFit(listings: Coordinates[], sort: SearchSort): Coordinates[] {
  if (sort === 'nearest') return listings.slice(0, NEAREST_LISTING_COUNT);
  return listings
    .map((center) => listings.filter((listing) => calculateDistanceKm(center, listing) <= CITY_RADIUS_KM))
    .reduce((largestGroup, group) => (group.length > largestGroup.length ? group : largestGroup), []);
}

/** Returns a viewport that shows results. It is undefined while that loads, and never changes afterwards. */
export function useInitialViewport(
  filters: SearchFilters,
  { parameters, query }: SearchResults,
): MapViewport | undefined {
  const screen = useSafeAreaFrame();
  const [viewport, setViewport] = useState<MapViewport>();
  const hasAreas = filters.areas !== undefined;
  const boundsQuery = useApiQuery(hasAreas && !viewport ? ['resultBounds', filters] : null, (apiClient) =>
    apiClient.getResultBounds(filters),
  );

  const isLoaded = hasAreas
    ? !boundsQuery.isValidating && (boundsQuery.data ?? boundsQuery.error)
    : (query.data ?? query.error);
  if (!viewport && isLoaded) {
    const listings = hasAreas ? [] : selectListingsToFit(query.data?.[0]?.listings ?? [], parameters.sort);
    const bounds = listings.length > 0 ? getBounds(listings) : boundsQuery.data?.bounds;
    setViewport(bounds ? fitViewport(bounds, screen) : getAreaViewport(filters));
  }
  return viewport;
}
