@import 'leaflet/dist/leaflet.css';

@font-face {
  font-family: Figtree;
  font-weight: 300 900;
  src: url('@fontsource-variable/figtree/files/figtree-latin-wght-normal.woff2');
}

html,
body,
#map {
  height: 100%;
  margin: 0;
}
#map {
  background: var(--surface);
  font-family: Figtree, sans-serif;
  outline: none;
  -webkit-tap-highlight-color: transparent;
}
.dark .leaflet-tile-pane {
  filter: invert(0.92) hue-rotate(180deg) saturate(0.6);
}
#map .leaflet-control-attribution {
  padding: 1px 12px 2px 6px;
  border-top-left-radius: 8px;
  font-size: 10px;
  background: var(--surface);
}
#map .leaflet-control-attribution a {
  color: var(--textSecondary);
}
#map .leaflet-control-scale {
  margin: 0 0 8px 14px;
}
#map .leaflet-control-scale-line {
  border-width: 1px;
  border-color: var(--textSecondary);
  font-size: 10px;
  color: var(--textSecondary);
  background: none;
  text-shadow: none;
}

.area-label,
.price-marker {
  position: absolute;
  transform: translate(-50%, -50%);
  white-space: nowrap;
}
.area-label {
  font-size: 12px;
  font-weight: 600;
  color: var(--textSecondary);
}
.price-marker {
  padding: 7px 11px;
  border: 0;
  border-radius: 999px;
  font:
    700 13px/16px Figtree,
    sans-serif;
  color: var(--text);
  background: var(--background);
  box-shadow: 0 1px 6px rgba(0, 0, 0, 0.3);
}
/* Extends the touch target to 48 px. */
.price-marker::after {
  content: '';
  position: absolute;
  top: -9px;
  right: -4px;
  bottom: -9px;
  left: -4px;
}
.dark .price-marker.listing {
  box-shadow: 0 0 0 1px var(--textSecondary);
}
.price-marker.cluster {
  color: var(--onPrimary);
  background: var(--primary);
}
.price-marker.selected {
  color: var(--background);
  background: var(--text);
}
.approximate-circle {
  stroke: var(--primary);
  stroke-width: 2;
  fill: var(--primary);
}
.pin path {
  fill: var(--primary);
  stroke: var(--background);
}
.pin circle {
  fill: var(--background);
}
