import type { Bounds, Coordinates } from '@house-hunting/domain/geography/coordinates';
import type { MapViewport } from '../../../components/map/map-messages';

export const TILE_SIZE_PX = 256;
export const AREA_ZOOM = 14;
const MIN_ZOOM = 5;
/** What the header, the tab bar, a card and the markers' own size take from the screen. */
const MARGIN_PX = { width: 96, height: 320 };

/** `points` must not be empty. */
export function getBounds(points: Coordinates[]): Bounds {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return { south: Math.min(...lats), west: Math.min(...lngs), north: Math.max(...lats), east: Math.max(...lngs) };
}

/** Returns the closest viewport, up to `AREA_ZOOM`, that shows `bounds`. Near the equator, a degree is square. */
export function fitViewport(
  { south, west, north, east }: Bounds,
  screen: { width: number; height: number },
): MapViewport {
  const pixelsPerDegree = Math.min(
    (screen.width - MARGIN_PX.width) / (east - west),
    Math.max(screen.height - MARGIN_PX.height, MARGIN_PX.height / 2) / (north - south),
  );
  const zoom = Math.floor(Math.log2((pixelsPerDegree * 360) / TILE_SIZE_PX));
  return {
    center: { lat: (south + north) / 2, lng: (west + east) / 2 },
    zoom: Math.max(MIN_ZOOM, Math.min(AREA_ZOOM, zoom)),
  };
}
