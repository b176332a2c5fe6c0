import type { MapMarker } from '@house-hunting/domain/search/search-schemas';
import { TILE_SIZE_PX } from './fit-viewport';

// Fits a two-digit cluster label in Kiswahili, which is wider than in English.
const MARKER_SIZE_PX = { width: 104, height: 34 };

function mergeMarkers(larger: MapMarker, smaller: MapMarker): MapMarker {
  return {
    ...larger,
    listingCount: larger.listingCount + smaller.listingCount,
    minRentKes: Math.min(larger.minRentKes, smaller.minRentKes),
    bounds: {
      south: Math.min(larger.bounds.south, smaller.bounds.south),
      west: Math.min(larger.bounds.west, smaller.bounds.west),
      north: Math.max(larger.bounds.north, smaller.bounds.north),
      east: Math.max(larger.bounds.east, smaller.bounds.east),
    },
  };
}

/** Markers of adjacent grid cells can lie close together. One that would cover another at `zoom` absorbs it. */
export function mergeOverlappingMarkers(markers: MapMarker[], zoom: number): MapMarker[] {
  const pixelsPerDegree = (TILE_SIZE_PX * 2 ** zoom) / 360;
  const keptMarkers: MapMarker[] = [];

  for (const marker of [...markers].sort((first, second) => second.listingCount - first.listingCount)) {
    const index = keptMarkers.findIndex(
      ({ lat, lng }) =>
        Math.abs(lng - marker.lng) * pixelsPerDegree < MARKER_SIZE_PX.width &&
        Math.abs(lat - marker.lat) * pixelsPerDegree < MARKER_SIZE_PX.height,
    );
    const overlappingMarker = keptMarkers[index];
    if (overlappingMarker) keptMarkers[index] = mergeMarkers(overlappingMarker, marker);
    else keptMarkers.push(marker);
  }
  return keptMarkers;
}
