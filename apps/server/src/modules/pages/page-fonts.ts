import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';

interface FontFile {
  /** Contains a hash of `bytes`, so that a browser can cache the file indefinitely. */
  name: string;
  bytes: Buffer;
}

function readFontFile(url: string): FontFile {
  const bytes = readFileSync(new URL(url));
  return { name: `figtree-${hash('sha256', bytes).slice(0, 8)}.woff2`, bytes };
}

function renderFontFace({ name }: FontFile, unicodeRange: string): string {
  return `@font-face { font-family: Figtree; font-weight: 300 900; font-display: swap;
  src: url(/fonts/${name}); unicode-range: ${unicodeRange}; }`;
}

const latinFile = readFontFile(
  import.meta.resolve('@fontsource-variable/figtree/files/figtree-latin-wght-normal.woff2'),
);
// A browser loads it only for a text with a letter such as the ũ of Kikuyu names.
const extendedLatinFile = readFontFile(
  import.meta.resolve('@fontsource-variable/figtree/files/figtree-latin-ext-wght-normal.woff2'),
);

export const FONT_FILES = [latinFile, extendedLatinFile];
export const FONT_STYLES =
  renderFontFace(latinFile, 'U+0-FF, U+2000-20AC') + renderFontFace(extendedLatinFile, 'U+100-24F');
