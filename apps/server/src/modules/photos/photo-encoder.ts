import { MAX_PHOTO_EDGE_PX } from '@house-hunting/domain/photos/photo-limits';
import { PHOTO_SIZES, type PhotoSize } from '@house-hunting/domain/photos/photo-schemas';
import pLimit from 'p-limit';
import sharp, { type Metadata, type ResizeOptions, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { HttpError } from '../../http/http-error.ts';
import { calculatePerceptualHash } from './perceptual-hash.ts';

interface EncodedPhoto {
  files: { size: PhotoSize; bytes: Buffer }[];
  thumbhash: string;
  perceptualHash: string;
}

const MAX_MEGAPIXELS = 64;
// Only a baseline JPEG shrinks as it is decoded. The other decoders hold up to the whole image, at 8 bytes a pixel.
const MAX_BUFFERED_MEGAPIXELS = 16;
// A decoder holds hundreds of rows, so its memory grows with the width.
const MAX_EDGE_PX = 16_384;
const JPEG_QUALITY = 75;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

// A room's floor and fittings lie below the middle of a portrait photo, whose upper half is mostly wall and ceiling.
const PORTRAIT_FOCUS_HEIGHT_RATIO = 0.6;

// Cards and carousels crop to about 4:3, so the smaller sizes omit the pixels that would not be displayed. A portrait
// photo becomes a square of `portraitEdgePx`, which keeps more of its height in no more bytes.
const ENCODINGS: Record<PhotoSize, { resize: ResizeOptions; portraitEdgePx?: number; quality: number }> = {
  thumbnail: { resize: { width: 200, height: 200 }, portraitEdgePx: 190, quality: 65 },
  small: { resize: { width: 400, height: 300 }, portraitEdgePx: 320, quality: 55 },
  medium: { resize: { width: 720, height: 540 }, portraitEdgePx: 576, quality: 70 },
  large: { resize: { width: MAX_PHOTO_EDGE_PX, height: MAX_PHOTO_EDGE_PX, fit: 'inside' }, quality: 72 },
};

// Each photo is decoded once, so the cache would only retain memory. The concurrency limit bounds peak memory.
sharp.cache(false);
const limitConcurrency = pLimit(2);

function throwInvalidPhoto(): never {
  throw new HttpError('photo_invalid', 'Body is not a complete JPEG, PNG or WebP image');
}

function requireAcceptedDimensions({ format, isProgressive, width, height }: Metadata): void {
  const maxMegapixels = format === 'jpeg' && !isProgressive ? MAX_MEGAPIXELS : MAX_BUFFERED_MEGAPIXELS;
  // Rounded down, because a nominal 64-megapixel camera produces 9248 × 6936 pixels, or 64.1 megapixels.
  if (Math.floor((width * height) / 1_000_000) > maxMegapixels || Math.max(width, height) > MAX_EDGE_PX) {
    throw new HttpError(
      'photo_too_large',
      `Photo exceeds the limit of ${maxMegapixels} megapixels or ${MAX_EDGE_PX} pixels a side: ` +
        `format=${format}, isProgressive=${isProgressive}, width=${width}, height=${height}`,
    );
  }
}

/** Returns upright RGB pixels without metadata, which is where phones embed the GPS position. */
async function decodePhoto(bytes: Buffer): Promise<Sharp> {
  if (bytes.length === 0) throwInvalidPhoto();
  const metadata = await sharp(bytes, { limitInputPixels: false }).metadata().catch(throwInvalidPhoto);
  if (!ACCEPTED_FORMATS.includes(metadata.format)) throwInvalidPhoto();
  requireAcceptedDimensions(metadata);

  const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize({ ...ENCODINGS.large.resize, withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidPhoto);
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

/** Returns undefined unless `image` is a portrait. */
async function cropPortraitToSquare(image: Sharp): Promise<Sharp | undefined> {
  const { width, height } = await image.metadata();
  if (height <= width) return undefined;
  const top = Math.min(Math.round(height * PORTRAIT_FOCUS_HEIGHT_RATIO - width / 2), height - width);
  return image.clone().extract({ left: 0, top, width, height: width });
}

function encodeSize(size: PhotoSize, image: Sharp, portraitSquare: Sharp | undefined): Promise<Buffer> {
  const { resize, portraitEdgePx, quality } = ENCODINGS[size];
  const resizedImage =
    portraitSquare && portraitEdgePx
      ? portraitSquare.clone().resize({ width: portraitEdgePx, withoutEnlargement: true })
      : image.clone().resize({ ...resize, withoutEnlargement: true });
  return resizedImage.webp({ quality }).toBuffer();
}

async function calculateThumbhash(image: Sharp): Promise<string> {
  const { data, info } = await image.clone().resize(40, 30).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

export function encodePhoto(bytes: Buffer): Promise<EncodedPhoto> {
  return limitConcurrency(async () => {
    const image = await decodePhoto(bytes);
    const portraitSquare = await cropPortraitToSquare(image);
    const files = [];
    for (const size of PHOTO_SIZES) files.push({ size, bytes: await encodeSize(size, image, portraitSquare) });
    return {
      files,
      thumbhash: await calculateThumbhash(portraitSquare ?? image),
      perceptualHash: await calculatePerceptualHash(image),
    };
  });
}

/** `storedBytes` is a file that `encodePhoto` produced. */
export function convertToJpeg(storedBytes: Buffer): Promise<Buffer> {
  return sharp(storedBytes).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}
