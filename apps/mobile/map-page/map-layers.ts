import * as Leaflet from 'leaflet';
import type { MapEvent, MapState, PriceMarker } from '../src/components/map/map-messages';

const PIN_ICON = Leaflet.divIcon({
  className: 'pin',
  iconSize: [48, 48],
  iconAnchor: [24, 44],
  html: '<svg viewBox="0 0 24 24"><path d="M12 22s7.5-6.5 7.5-12a7.5 7.5 0 0 0-15 0c0 5.5 7.5 12 7.5 12z"/><circle cx="12" cy="10" r="2.75"/></svg>',
});
const MAX_EDGE_LABEL_COUNT = 3;
const LABEL_SPACING_PX = { x: 110, y: 24 };

export function postEvent(event: MapEvent): void {
  const { ReactNativeWebView } = window as unknown as { ReactNativeWebView: { postMessage(message: string): void } };
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

function createTextIcon(tagName: string, className: string, text: string): Leaflet.DivIcon {
  const element = Object.assign(document.createElement(tagName), { className, textContent: text });
  return Leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] });
}

function createPriceMarker({ id, label, kind, lat, lng }: PriceMarker): Leaflet.Layer {
  const icon = createTextIcon('button', `price-marker ${kind}`, label);
  return Leaflet.marker({ lat, lng }, { icon, keyboard: false, zIndexOffset: kind === 'selected' ? 1000 : 0 }).on(
    'click',
    () => postEvent({ type: 'markerPressed', markerId: id }),
  );
}

export function createContentLayers({ circle, pin, markers = [] }: MapState): Leaflet.Layer[] {
  const layers = markers.map(createPriceMarker);
  if (circle) layers.push(Leaflet.circle(circle, { radius: circle.radiusMeters, className: 'approximate-circle' }));
  if (pin) {
    const marker = Leaflet.marker(pin, { icon: PIN_ICON, draggable: pin.isDraggable, autoPan: true, keyboard: false });
    layers.push(marker.on('dragend', () => postEvent({ type: 'pinMoved', coordinates: marker.getLatLng() })));
  }
  return layers;
}

/** The nearest areas outside the view are labelled at its edge, with their distance. Overlapping labels are omitted. */
export function createAreaLabelLayers(map: Leaflet.Map, areaLabels: MapState['areaLabels']): Leaflet.Layer[] {
  const size = map.getSize();
  const usedPoints: Leaflet.Point[] = [];
  const clampToView = (value: number, length: number, margin: number): number =>
    Math.min(length - margin, Math.max(margin, value));

  return areaLabels.flatMap((area, index) => {
    const truePoint = map.latLngToContainerPoint(area);
    const point = Leaflet.point(clampToView(truePoint.x, size.x, 75), clampToView(truePoint.y, size.y, 32));
    const isOutside = !map.getBounds().contains(area);
    const overlaps = usedPoints.some(
      ({ x, y }) => Math.abs(x - point.x) < LABEL_SPACING_PX.x && Math.abs(y - point.y) < LABEL_SPACING_PX.y,
    );
    if (overlaps || (isOutside && index >= MAX_EDGE_LABEL_COUNT)) return [];

    usedPoints.push(point);
    const text = isOutside
      ? `${area.label} · ${(map.distance(map.getCenter(), area) / 1000).toFixed(1)} km`
      : area.label;
    return Leaflet.marker(map.containerPointToLatLng(point), {
      icon: createTextIcon('span', 'area-label', text),
      pane: 'areaLabels',
      interactive: false,
      keyboard: false,
    });
  });
}
