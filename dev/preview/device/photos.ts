import { MAX_PHOTO_EDGE_PX } from '@house-hunting/domain/photos/photo-limits';
import type { DevicePhotos, PhotoSource, PickPhotosResult } from '@house-hunting/mobile/src/device/device';
import { openFileDialog } from './files';

/** Set this localStorage key to "denied" to preview a denied camera or gallery permission. */
const PHOTO_PERMISSION_KEY = 'preview.photoPermission';
const JPEG_QUALITY = 0.8;

/** A photo's key is its JPEG data URL, so there is no file to look up or delete. */
export const photos: DevicePhotos = {
  pickPhotos,
  getPendingPhotos: async () => [],
  storePhoto: createResizedDataUrl,
  downloadPhoto: async (url) => createResizedDataUrl(URL.createObjectURL(await (await fetch(url)).blob())),
  getPhotoUri: (photoKey) => photoKey,
  readPhoto: async (photoKey) => (await fetch(photoKey)).arrayBuffer(),
  deletePhoto: async () => undefined,
};

/** A file input has no selection limit, so the result can exceed the caller's `maxCount`. */
async function pickPhotos(source: PhotoSource): Promise<PickPhotosResult> {
  if (localStorage.getItem(PHOTO_PERMISSION_KEY) === 'denied') {
    return { status: 'denied' };
  }
  const files = await openFileDialog({ accept: 'image/*', multiple: source === 'gallery' });
  return { status: 'picked', uris: files.map((file) => URL.createObjectURL(file)) };
}

async function createResizedDataUrl(uri: string): Promise<string> {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(image.width * scale);
  canvas.height = Math.round(image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}
