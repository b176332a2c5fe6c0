import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../assets/generated');

/** The page needs Chrome 69. This script is ES5, so that it runs where the page's own script does not parse. */
const WEB_VIEW_CHECK_SCRIPT = `if (!Array.prototype.flatMap || !window.ResizeObserver)
  window.ReactNativeWebView.postMessage('{"type":"failed","cause":"outdatedWebView"}');`;

async function bundleFile(fileName: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(import.meta.dirname, fileName)],
    bundle: true,
    minify: true,
    write: false,
    // Cheap Android phones often have a WebView that was never updated.
    target: 'es2017',
    // The page uses none of the images that Leaflet's style sheet refers to. A WebView cannot use the app's fonts.
    loader: { '.png': 'empty', '.woff2': 'dataurl' },
  });
  return outputFiles.map((file) => file.text).join('');
}

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Map</title>
<style>${await bundleFile('map-page.css')}</style>
</head>
<body>
<div id="map"></div>
<script>${WEB_VIEW_CHECK_SCRIPT}</script>
<script>${await bundleFile('map-page.ts')}</script>
</body>
</html>`;

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(join(OUTPUT_DIRECTORY, 'map-page.html'), html);
// The browser preview bundles this copy, because it could not fetch an asset while offline.
await writeFile(join(OUTPUT_DIRECTORY, 'map-page.json'), JSON.stringify({ html }));
