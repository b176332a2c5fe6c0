import { findArea } from '@house-hunting/domain/gazetteer/areas';
import { NAIROBI_CENTER, type Bounds, type Coordinates } from '@house-hunting/domain/geography/coordinates';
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
import { usePreference } from '../../../api/use-preferences';
import type { MapEvent, MapViewport, PriceMarker } from '../../../components/map/map-messages';
import { MapView } from '../../../components/map/map-view';
import { OfflineBanner } from '../../../components/screen/offline-banner';
import { useAndroidBack } from '../../../components/screen/use-android-back';
import { IconButton } from '../../../ui/icon-button';
import { Column, Row } from '../../../ui/layout';
import { SPACING } from '../../../ui/tokens';
import { formatListingCount, listFilterChips } from '../filter-labels';
import { SearchPill } from '../search-pill';
import { useSearchFilters } from '../use-search-filters';
import { MapStatus } from './map-status';
import { MarkerCards } from './marker-cards';
import { mergeOverlappingMarkers } from './merge-markers';

const CITY_ZOOM = 11;
const AREA_ZOOM = 14;
// From this zoom on, a cluster lists its homes. Homes with the same rounded coordinates never separate.
const CLUSTER_LIST_ZOOM = 17;
const BOUNDS_DEBOUNCE_MS = 250;

function getSearchViewport(areaName: string | undefined, near: Coordinates | undefined): MapViewport {
  const area = findArea(areaName ?? '');
  if (area) return { center: { lat: area.lat, lng: area.lng }, zoom: area.kind === 'county' ? CITY_ZOOM : AREA_ZOOM };
  return near ? { center: near, zoom: AREA_ZOOM } : { center: NAIROBI_CENTER, zoom: CITY_ZOOM };
}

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

/** Searches the visible bounds. The area filter only chooses where the map starts. */
function MarkerMap({ filters: { area, ...filters } }: { filters: SearchFilters }): ReactElement {
  const { t } = useTranslation();
  const near = usePreference('near');
  const [viewport, setViewport] = useState(() => getSearchViewport(area, near));
  const [view, setView] = useState<{ bounds: Bounds; zoom: number }>();
  const [selectedMarker, setSelectedMarker] = useState<MapMarker>();
  const [bounds] = useDebounce(view?.bounds, BOUNDS_DEBOUNCE_MS, { leading: true });

  const query = useApiQuery(
    bounds ? ['mapMarkers', filters, bounds] : null,
    (apiClient) => apiClient.listMapMarkers({ ...filters, bounds }),
    { keepPreviousData: true },
  );
  const zoom = view?.zoom ?? viewport.zoom;
  const markers = mergeOverlappingMarkers(query.data?.markers ?? [], zoom);

  function selectMarker(marker: MapMarker | undefined): void {
    const shouldZoom = marker && marker.listingCount > 1 && zoom < CLUSTER_LIST_ZOOM;
    if (shouldZoom)
      setViewport({
        center: { lat: marker.lat, lng: marker.lng },
        zoom: zoom + 1,
        requestCount: (viewport.requestCount ?? 0) + 1,
      });
    setSelectedMarker(shouldZoom ? undefined : marker);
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
        {selectedMarker ? (
          <MarkerCards parameters={{ ...filters, bounds: selectedMarker.bounds }} />
        ) : (
          <MapStatus query={query} />
        )}
      </View>
    </>
  );
}

export function BrowseMap({ onClose, onOpenFilters }: { onClose(): void; onOpenFilters(): void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [filters] = useSearchFilters();
  useAndroidBack(onClose);

  return (
    <Column fill>
      <MarkerMap key={filters.area} filters={filters} />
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
