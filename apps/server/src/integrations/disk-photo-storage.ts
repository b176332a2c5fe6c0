import { randomUUID } from 'node:crypto';
import { access, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { PHOTO_SIZES, type PhotoSize } from '@house-hunting/domain/photos/photo-schemas';

/** Every method throws when the photo directory is missing, which usually means that its volume is not mounted. */
export interface PhotoStorage {
  writePhoto(photoId: string, size: PhotoSize, bytes: Buffer): Promise<void>;
  readPhoto(photoId: string, size: PhotoSize): Promise<Buffer | undefined>;
  /** Deletes every size. A missing file is not an error. */
  deletePhoto(photoId: string): Promise<void>;
  /** Writes and deletes a file, because permissions alone do not reveal a full disk. */
  checkWritable(): Promise<void>;
}

export function createDiskPhotoStorage(photoDirectory: string): PhotoStorage {
  function getPhotoPath(photoId: string, size: PhotoSize): string {
    return join(photoDirectory, photoId.slice(0, 2), `${photoId}-${size}.webp`);
  }

  return {
    async writePhoto(photoId, size, bytes) {
      const path = getPhotoPath(photoId, size);
      // Not recursive, so that `photoDirectory` itself is never created.
      await mkdir(dirname(path)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'EEXIST') throw error;
      });
      await writeFile(path, bytes);
    },
    readPhoto(photoId, size) {
      return readFile(getPhotoPath(photoId, size)).catch(async (error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
        await access(photoDirectory);
        return undefined;
      });
    },
    async deletePhoto(photoId) {
      await access(photoDirectory);
      await Promise.all(PHOTO_SIZES.map((size) => rm(getPhotoPath(photoId, size), { force: true })));
    },
    async checkWritable() {
      const path = join(photoDirectory, `.write-check-${randomUUID()}`);
      await writeFile(path, 'ok').finally(() => rm(path, { force: true }));
    },
  };
}
