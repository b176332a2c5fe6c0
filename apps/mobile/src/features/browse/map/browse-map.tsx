import { calculateDistanceKm, KM_PER_DEGREE, type Bounds } from '@house-hunting/domain/geography/coordinates';
import { formatCompactKes } from '@house-hunting/domain/money/kes';
import {
  MAX_MARKER_LISTING_COUNT,
  type MapMarker,
  type SearchFilters,
} from '@house-hunting/domain/search/search-schemas';
import ListIcon from 'lucide-react-native/icons/list';
import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebounce } from 'use-debounce';
import { useApiQuery } from '../../../api/use-api-query';
import type { MapEvent, MapViewport, PriceMarker } from '../../../components/map/map-messages';
import { MapView } from '../../../components/map/map-view';
import { OfflineBanner } from '../../../components/screen/offline-banner';
import { useAndroidBack } from '../../../components/screen/use-android-back';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row } from '../../../ui/layout';
import { useColors } from '../../../ui/theme';
import { CompactTextProvider } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { formatListingCount, listFilterChips } from '../filter-labels';
import type { SearchResults } from '../list/use-search-results';
import { SearchPill } from '../search-pill';
import { getSearchKey, useSearchFilters } from '../use-search-filters';
import { MapMessage, MapStatus } from './map-status';
import { MarkerCards } from './marker-cards';
import { mergeOverlappingMarkers } from './merge-markers';
import { CITY_ZOOM, useInitialViewport } from './use-initial-viewport';

// Below `CITY_ZOOM`, tapping a cluster zooms in by up to this many levels.
const COUNTRY_ZOOM_STEP = 3;
// From this zoom on, a cluster lists its listings. Listings with the same rounded coordinates never separate.
const CLUSTER_LIST_ZOOM = 17;
// Leaflet rounds a center to whole pixels. This is a fraction of the map's width.
const CENTER_TOLERANCE_FRACTION = 0.02;
const BOUNDS_DEBOUNCE_MS = 250;

function getMarkerId({ lat, lng }: MapMarker): string {
  return `${lat},${lng}`;
}

function toPriceMarker(marker: MapMarker, selectedMarker: MapMarker | undefined): PriceMarker {
  const { lat, lng, listingCount, minRentKes } = marker;
  const id = getMarkerId(marker);
  const label =
    listingCount > 1 ? formatListingCount(listingCount, MAX_MARKER_LISTING_COUNT) : formatCompactKes(minRentKes);
  if (selectedMarker && getMarkerId(selectedMarker) === id) return { id, lat, lng, label, kind: 'selected' };
  return { id, lat, lng, label, kind: listingCount > 1 ? 'cluster' : 'listing' };
}

type MapPosition = MapViewport & { bounds: Bounds };

function hasMovedFrom(viewport: MapViewport, { center, zoom, bounds }: MapPosition): boolean {
  const toleranceKm = (bounds.east - bounds.west) * KM_PER_DEGREE * CENTER_TOLERANCE_FRACTION;
  return zoom !== viewport.zoom || calculateDistanceKm(center, viewport.center) > toleranceKm;
}

/** Shows the listings of the searched areas until the map is moved, and then those of every area in view. */
function MarkerMap({
  searchFilters,
  initialViewport,
}: {
  searchFilters: SearchFilters;
  initialViewport: MapViewport;
}): ReactElement {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState(initialViewport);
  const [view, setView] = useState<MapPosition>();
  const [selection, setSelection] = useState<{ marker: MapMarker; searchKey: string }>();
  const [bounds] = useDebounce(view?.bounds, BOUNDS_DEBOUNCE_MS, { leading: true });

  const filters = view && hasMovedFrom(initialViewport, view) ? { ...searchFilters, areas: undefined } : searchFilters;
  const searchKey = getSearchKey(filters);
  const query = useApiQuery(
    bounds ? ['mapMarkers', filters, bounds] : null,
    async (apiClient) => ({ ...(await apiClient.listMapMarkers({ ...filters, bounds })), searchKey }),
    { keepPreviousData: true },
  );
  const zoom = view?.zoom ?? viewport.zoom;
  // A marker of earlier filters may have no listing that matches the current ones.
  const markers = query.data?.searchKey === searchKey ? mergeOverlappingMarkers(query.data.markers, zoom) : [];
  const selectedMarker = selection?.searchKey === searchKey ? selection.marker : undefined;

  function selectMarker(marker: MapMarker | undefined): void {
    const shouldZoom = marker && marker.listingCount > 1 && zoom < CLUSTER_LIST_ZOOM;
    if (shouldZoom)
      setViewport({
        center: { lat: marker.lat, lng: marker.lng },
        zoom: zoom < CITY_ZOOM ? Math.min(zoom + COUNTRY_ZOOM_STEP, CITY_ZOOM) : zoom + 1,
        requestCount: (viewport.requestCount ?? 0) + 1,
      });
    setSelection(marker && !shouldZoom ? { marker, searchKey } : undefined);
  }

  function handleEvent(event: MapEvent): void {
    if (event.type === 'moved') setView(event);
    if (event.type === 'backgroundPressed') selectMarker(undefined);
    if (event.type === 'markerPressed') selectMarker(markers.find((marker) => getMarkerId(marker) === event.markerId));
  }

  return (
    <>
      <MapView
        label={t('browse.map.label')}
        viewport={viewport}
        markers={markers.map((marker) => toPriceMarker(marker, selectedMarker))}
        onEvent={handleEvent}
      />
      <View style={styles.bottomOverlay}>
        <CompactTextProvider>
          {selectedMarker ? (
            <MarkerCards parameters={{ ...filters, bounds: selectedMarker.bounds }} />
          ) : (
            <MapStatus query={query} />
          )}
        </CompactTextProvider>
      </View>
    </>
  );
}

function ResultMap({ filters, results }: { filters: SearchFilters; results: SearchResults }): ReactElement {
  const { t } = useTranslation();
  const initialViewport = useInitialViewport(filters, results);
  if (initialViewport) return <MarkerMap searchFilters={filters} initialViewport={initialViewport} />;
  return (
    <View style={styles.bottomOverlay}>
      <MapMessage text={t('browse.map.loading')} />
    </View>
  );
}

interface BrowseMapProps {
  results: SearchResults;
  onClose(): void;
  onOpenFilters(): void;
}

export function BrowseMap({ results, onClose, onOpenFilters }: BrowseMapProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [filters] = useSearchFilters();
  useAndroidBack(onClose);

  return (
    <Column fill style={{ backgroundColor: colors.surface }}>
      {/* The key fits the map again when the search moves elsewhere. */}
      <ResultMap
        key={JSON.stringify([filters.areas, filters.workplace, results.parameters.sort])}
        filters={filters}
        results={results}
      />
      <View style={[styles.topOverlay, { top: insets.top }]}>
        <OfflineBanner />
        <Row gap="sm" style={styles.header}>
          <IconButton icon={ListIcon} label={t('browse.map.showList')} variant="floating" onPress={onClose} />
          <SearchPill text={t('browse.map.area')} />
          <IconButton
            icon={SlidersHorizontalIcon}
            label={t('browse.filters.title')}
            variant="floating"
            hasDot={listFilterChips(filters).length > 0}
            onPress={onOpenFilters}
          />
        </Row>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  topOverlay: { position: 'absolute', left: 0, right: 0 },
  header: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
  // The offset keeps the map's attribution and scale visible.
  bottomOverlay: { position: 'absolute', left: 0, right: 0, bottom: SPACING.screen, pointerEvents: 'box-none' },
});
