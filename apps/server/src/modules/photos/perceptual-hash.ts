import type { Sharp } from 'sharp';
import phashModule from 'sharp-phash';

// The package assigns its function to `module.exports`, but its types declare a default export.
const calculatePhash = phashModule as unknown as typeof phashModule.default;

/** Two photos whose 64-bit hashes differ in at most this many bits count as copies. */
export const MAX_DUPLICATE_BIT_DISTANCE = 8;

const SAMPLE_EDGE_PX = 128;
// Brightening a photo saturates its highlights. Clipping them in every photo keeps the hash independent of that.
const HIGHLIGHT_CLIP_PERCENTILE = 50;
const BAND_BIT_COUNT = 13;
const BAND_COUNT = 5;

/** Returns 64 characters, each `0` or `1`. */
export async function calculatePerceptualHash(image: Sharp): Promise<string> {
  const { data, info } = await image
    .clone()
    .resize(SAMPLE_EDGE_PX, SAMPLE_EDGE_PX, { fit: 'fill' })
    .normalize({ upper: HIGHLIGHT_CLIP_PERCENTILE })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return calculatePhash(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

/**
 * Splits a hash into bands, each tagged with its index, for an indexed lookup of similar hashes. Hashes that differ in
 * fewer than `BAND_COUNT` bits always share a band, and most that differ in a few more do too.
 */
export function getHashBands(perceptualHash: string): number[] {
  return Array.from({ length: BAND_COUNT }, (_, bandIndex) => {
    const bits = perceptualHash.slice(bandIndex * BAND_BIT_COUNT, (bandIndex + 1) * BAND_BIT_COUNT);
    return bandIndex * 2 ** BAND_BIT_COUNT + Number.parseInt(bits, 2);
  });
}
