import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../src/components/map/generated');

async function bundleFile(fileName: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(import.meta.dirname, fileName)],
    bundle: true,
    minify: true,
    write: false,
    // Cheap Android phones often have a WebView that was never updated.
    target: 'es2017',
    // The page uses none of the images that Leaflet's style sheet refers to.
    loader: { '.png': 'empty' },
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
<body><div id="map"></div><script>${await bundleFile('map-page.ts')}</script></body>
</html>`;

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(join(OUTPUT_DIRECTORY, 'map-page.json'), JSON.stringify({ html }));
