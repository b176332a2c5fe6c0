import type { Bounds, Coordinates } from '@house-hunting/domain/geography/coordinates';
import type { Language } from '@house-hunting/domain/i18n/languages';

// The JSON messages between MapView and the Leaflet page in map-page/.

export interface MapViewport {
  center: Coordinates;
  zoom: number;
  /** Incrementing it makes the map return to a position that it was given before and has been moved away from. */
  requestCount?: number;
}

export interface PriceMarker extends Coordinates {
  id: string;
  label: string;
  kind: 'listing' | 'cluster' | 'selected';
}

export interface MapContent {
  /** Applied only when it changes, so that the user can pan away from it. */
  viewport: MapViewport;
  circle?: Coordinates & { radiusMeters: number };
  pin?: Coordinates & { isDraggable: boolean };
  markers?: PriceMarker[];
}

export interface MapState extends MapContent {
  type: 'state';
  tileUrl: string | undefined;
  language: Language;
  title: string;
  /** The credit for the tiles, as plain text. */
  attribution: string;
  isDark: boolean;
  colors: Record<string, string>;
  /** Nearest first. They are drawn beneath the tiles, so they show only where tiles are missing. */
  areaLabels: (Coordinates & { label: string })[];
}

export type MapFailureCause = 'outdatedWebView' | 'unreadablePage';

export type MapEvent =
  | { type: 'ready' }
  | { type: 'failed'; cause: MapFailureCause }
  | ({ type: 'moved'; bounds: Bounds } & MapViewport)
  | { type: 'pinMoved'; coordinates: Coordinates }
  | { type: 'markerPressed'; markerId: string }
  | { type: 'backgroundPressed'; coordinates: Coordinates };
