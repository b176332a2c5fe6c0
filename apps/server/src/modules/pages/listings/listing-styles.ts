import { renderStyles } from '../page-layout.ts';

// A browser loads lazy images thousands of pixels ahead, except through an ancestor that clips them. With `main`
// clipped, a photo loads when its edge appears, and the gap keeps the next one out of view: two can exceed 150 kB.
export const LISTING_STYLES_HTML = renderStyles(`
main { overflow-x: clip; }
.photos { display: flex; gap: 24px; margin: 0 -20px; padding: 0 20px; overflow-x: auto; scroll-padding: 20px;
  scroll-snap-type: x mandatory; }
@media (pointer: coarse) { .photos { scrollbar-width: none; } }
.photos a { position: relative; flex: 0 0 100%; aspect-ratio: 4 / 3; scroll-snap-align: start; }
.photos img { display: block; width: 100%; height: 100%; border-radius: 18px; }
.photos span { position: absolute; display: flex; align-items: center; gap: 4px; padding: 4px 10px; border-radius: 99px;
  font-size: 12px; font-weight: 700; background: var(--background); color: var(--text); }
.photos .verified { top: 12px; left: 12px; color: var(--primary); }
.photos .position { right: 12px; bottom: 12px; }
.photos svg { width: 16px; height: 16px; }
h1 + p { margin-bottom: 12px; }
.vacancy { display: block; color: var(--primary); }
.rent b { font-size: 24px; }
.small { margin: 0; font-size: 14px; }
.tiles { display: flex; flex-wrap: wrap; gap: 8px; margin: 12px 0; }
.tiles div { flex: 1 1 30%; min-width: 7em; padding: 12px 4px 12px 12px; border-radius: 18px; font-size: 14px;
  background: var(--surface); }
.tiles b { display: block; }
.tiles svg { display: block; margin-bottom: 6px; color: var(--primary); }
.tiles :only-child svg { float: left; margin: 10px 12px 10px 0; }
.notice { display: flex; gap: 10px; margin: 12px 0; padding: 12px 14px; border-radius: 14px; font-size: 14px;
  background: var(--surface); }
.notice b { display: block; }
.notice a { color: inherit; }
.notice.primary { background: var(--container); color: var(--primary); }
.notice.warning, .tiles .warning { background: var(--warning-container); color: var(--warning); }
.tiles .warning svg { color: inherit; }
.amenities { display: grid; grid-template-columns: repeat(auto-fill, minmax(max(8em, 40%), 1fr)); gap: 12px;
  padding: 0; }
.amenities li { display: flex; align-items: center; gap: 12px; }
.description { white-space: pre-line; }
.costs { padding: 12px 16px; border: 1px solid var(--border); border-radius: 18px; }
dl { display: flex; flex-wrap: wrap; gap: 8px 12px; margin: 4px 0; }
dl + dl { margin-top: 12px; padding-top: 12px; border-top: 1px solid var(--border); }
dt { flex: 55%; color: var(--secondary); }
dd { margin: 0 0 0 auto; text-align: right; }
dt:last-of-type, dd:last-of-type { font-weight: 700; color: var(--text); }
.legal { display: flex; flex-wrap: wrap; gap: 0 20px; margin-top: 12px; font-size: 14px; }
.legal a { padding: 14px 0; color: var(--secondary); }
`);
