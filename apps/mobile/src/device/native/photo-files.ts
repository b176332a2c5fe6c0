import { MAX_PHOTO_EDGE_PX } from '@house-hunting/domain/photos/photo-limits';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const PHOTO_DIRECTORY_NAME = 'photos';
const JPEG_QUALITY = 0.8;

/** The key is a file name, not a URI, because the document directory's path changes when iOS updates the app. */
export async function storePhoto(uri: string): Promise<string> {
  const resizedFile = await createResizedJpeg(uri);
  const photoFile = getPhotoFile(`${randomUUID()}.jpg`);
  photoFile.parentDirectory.create({ idempotent: true });
  await resizedFile.move(photoFile);
  return photoFile.name;
}

export async function downloadPhoto(url: string): Promise<string> {
  const downloadedFile = await File.downloadFileAsync(url, new File(Paths.cache, `${randomUUID()}.webp`));
  return storePhoto(downloadedFile.uri).finally(() => downloadedFile.delete());
}

export function getPhotoUri(photoKey: string): string {
  return getPhotoFile(photoKey).uri;
}

export function readPhoto(photoKey: string): Promise<ArrayBuffer> {
  return getPhotoFile(photoKey).arrayBuffer();
}

export async function deletePhoto(photoKey: string): Promise<void> {
  const photoFile = getPhotoFile(photoKey);
  if (photoFile.exists) {
    photoFile.delete();
  }
}

function getPhotoFile(photoKey: string): File {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, photoKey);
}

async function createResizedJpeg(uri: string): Promise<File> {
  // Unlike resize(), these bounds never upscale, and apply while decoding: the full bitmap is never in memory.
  const context = ImageManipulator.manipulate(uri, { maxWidth: MAX_PHOTO_EDGE_PX, maxHeight: MAX_PHOTO_EDGE_PX });
  const image = await context.renderAsync();
  const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Free the bitmap before the next photo is decoded instead of waiting for garbage collection.
  context.release();
  image.release();
  return new File(savedImage.uri);
}
