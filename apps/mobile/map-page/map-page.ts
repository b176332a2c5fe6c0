import * as Leaflet from 'leaflet';
import type { MapState } from '../src/components/map/map-messages';
import { createAreaLabelLayers, createContentLayers, postEvent } from './map-layers';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
// Leaflet's tile pane has 200.
const AREA_LABEL_Z_INDEX = '150';

const map = Leaflet.map('map', { zoomControl: false, minZoom: 5, maxZoom: 18 });
map.attributionControl.setPrefix(false);
map.createPane('areaLabels').style.zIndex = AREA_LABEL_Z_INDEX;
Leaflet.control.scale({ imperial: false, maxWidth: 70 }).addTo(map);

const tileLayer = Leaflet.tileLayer('');
let contentLayer = Leaflet.layerGroup();
let labelLayer = Leaflet.layerGroup();
let currentState: MapState | undefined;

function drawAreaLabels(): void {
  labelLayer.remove();
  labelLayer = Leaflet.layerGroup(createAreaLabelLayers(map, currentState?.areaLabels ?? [])).addTo(map);
}

function createAttributionHtml(text: string): string {
  return Object.assign(document.createElement('a'), { href: COPYRIGHT_URL, textContent: text }).outerHTML;
}

function applyState(state: MapState): void {
  const previousState = currentState;
  currentState = state;
  const hasChanged = (...keys: (keyof MapState)[]): boolean =>
    keys.some((key) => JSON.stringify(state[key]) !== JSON.stringify(previousState?.[key]));

  document.documentElement.lang = state.language;
  document.title = state.title;
  if (hasChanged('attribution')) map.attributionControl.setPrefix(createAttributionHtml(state.attribution));
  document.body.classList.toggle('dark', state.isDark);
  for (const [name, color] of Object.entries(state.colors)) document.body.style.setProperty(`--${name}`, color);

  if (hasChanged('viewport')) map.setView(state.viewport.center, state.viewport.zoom);
  if (hasChanged('tileUrl') && state.tileUrl) tileLayer.setUrl(state.tileUrl).addTo(map);
  // Replacing an unchanged pin would interrupt a drag.
  if (hasChanged('circle', 'pin', 'markers')) {
    contentLayer.remove();
    contentLayer = Leaflet.layerGroup(createContentLayers(state)).addTo(map);
  }
  drawAreaLabels();
}

map.on('moveend', () => {
  const bounds = map.getBounds();
  drawAreaLabels();
  postEvent({
    type: 'moved',
    center: map.getCenter(),
    zoom: map.getZoom(),
    bounds: { south: bounds.getSouth(), west: bounds.getWest(), north: bounds.getNorth(), east: bounds.getEast() },
  });
});
map.on('click', ({ latlng }) => postEvent({ type: 'backgroundPressed', coordinates: latlng }));

// A WebView can get its size after the page has loaded. Leaflet then draws no tiles until it measures again.
new ResizeObserver(() => map.invalidateSize()).observe(map.getContainer());
window.addEventListener('message', (event) => {
  const message = JSON.parse(event.data);
  if (message.type === 'state') applyState(message);
});
postEvent({ type: 'ready' });
