import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { PHOTO_SIZES, type PhotoSize } from '@house-hunting/domain/photos/photo-schemas';

export interface PhotoStorage {
  writePhoto(photoId: string, size: PhotoSize, bytes: Buffer): Promise<void>;
  readPhoto(photoId: string, size: PhotoSize): Promise<Buffer | undefined>;
  /** Deletes every size. A missing file is not an error. */
  deletePhoto(photoId: string): Promise<void>;
}

export function createDiskPhotoStorage(photoDirectory: string): PhotoStorage {
  function getPhotoPath(photoId: string, size: PhotoSize): string {
    return join(photoDirectory, photoId.slice(0, 2), `${photoId}-${size}.webp`);
  }

  return {
    async writePhoto(photoId, size, bytes) {
      const path = getPhotoPath(photoId, size);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, bytes);
    },
    readPhoto(photoId, size) {
      return readFile(getPhotoPath(photoId, size)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return undefined;
        throw error;
      });
    },
    async deletePhoto(photoId) {
      await Promise.all(PHOTO_SIZES.map((size) => rm(getPhotoPath(photoId, size), { force: true })));
    },
  };
}
