import { randomUUID } from 'node:crypto';
import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { PhotoSize, UploadedPhoto } from '@house-hunting/domain/photos/photo-schemas';
import { addHours } from 'date-fns/addHours';
import { secondsInDay } from 'date-fns/constants';
import type { StoredPhoto } from '../../database/stored-json.ts';
import type { ListingRow } from '../../database/tables.ts';
import { runTransaction, type Dependencies, type TransactionContext } from '../../dependencies.ts';
import { HttpError } from '../../http/http-error.ts';
import { consumeRateLimit, type RateLimit } from '../rate-limits/rate-limit-service.ts';
import { getHashBands } from './perceptual-hash.ts';
import { encodePhoto } from './photo-encoder.ts';
import {
  deletePhotoRow,
  insertPhoto,
  listPhotosDueForCleanup,
  sumPhotoBytes,
  updatePhotoCleanupTime,
} from './photo-repository.ts';
import { getPhotoUrl } from './photo-urls.ts';

const UNATTACHED_LIFETIME_HOURS = 7 * 24;
const CLEANUP_BATCH_SIZE = 200;
// Enough for 150 listings of 10 photos at 1 MB each, which is several times the usual size.
const MAX_STORED_BYTES_PER_ACCOUNT = 1_500_000_000;
const UPLOADS_PER_ACCOUNT: RateLimit = {
  action: 'photo_upload',
  errorCode: 'photo_rate_limited',
  windows: [{ maxCount: 2000, windowSeconds: secondsInDay }],
};

export async function uploadPhoto(dependencies: Dependencies, user: User, bytes: Buffer): Promise<UploadedPhoto> {
  const { database, photoStorage, clock, config } = dependencies;
  // Concurrent uploads can pass together, and exceed the quota by a few photos.
  if ((await sumPhotoBytes(database, user.id)) >= MAX_STORED_BYTES_PER_ACCOUNT) {
    throw new HttpError('photo_quota_reached', `Photo quota of ${MAX_STORED_BYTES_PER_ACCOUNT} bytes reached`);
  }
  await runTransaction(dependencies, (context) => consumeRateLimit(context, UPLOADS_PER_ACCOUNT, user.id));
  const { files, thumbhash, perceptualHash } = await encodePhoto(bytes);

  // The row precedes the files, so that cleanup also finds the files of an interrupted upload.
  const id = randomUUID();
  const now = clock.now();
  await insertPhoto(database, {
    id,
    ownerId: user.id,
    thumbhash,
    perceptualHash,
    hashBands: getHashBands(perceptualHash),
    byteCount: files.reduce((sum, file) => sum + file.bytes.length, 0),
    createdAt: now,
    cleanupAt: addHours(now, UNATTACHED_LIFETIME_HOURS),
  });
  await Promise.all(files.map((file) => photoStorage.writePhoto(id, file.size, file.bytes)));
  return { id, url: getPhotoUrl(id, config.publicUrl) };
}

export async function getPhoto({ photoStorage }: Dependencies, photoId: string, size: PhotoSize): Promise<Buffer> {
  const bytes = await photoStorage.readPhoto(photoId, size);
  if (!bytes) throw new HttpError('not_found', `No such photo: photoId=${photoId}`);
  return bytes;
}

/** Exempts the photos from cleanup, and returns them in the order of `photoIds`. */
export async function attachPhotos(
  { transaction }: TransactionContext,
  ownerId: string,
  photoIds: string[],
): Promise<StoredPhoto[]> {
  const photos = await updatePhotoCleanupTime(transaction, ownerId, photoIds, null);
  return photoIds.map((photoId) => {
    const photo = photos.find(({ id }) => id === photoId);
    if (!photo) throw new HttpError('photo_missing', `The user has no such photo: photoId=${photoId}`);
    return photo;
  });
}

export async function detachPhotos({ transaction, now }: TransactionContext, listing: ListingRow): Promise<void> {
  const photoIds = listing.photos.map((photo) => photo.id);
  await updatePhotoCleanupTime(transaction, listing.ownerId, photoIds, addHours(now, UNATTACHED_LIFETIME_HOURS));
}

export async function deleteUnusedPhotos(dependencies: Dependencies): Promise<void> {
  const checkedCount = await runTransaction(dependencies, async ({ transaction, now }) => {
    const photos = await listPhotosDueForCleanup(transaction, now, CLEANUP_BATCH_SIZE);
    for (const { id, ownerId, isReferenced } of photos) {
      if (isReferenced) {
        await updatePhotoCleanupTime(transaction, ownerId, [id], null);
      } else {
        // The files go before the row is committed as deleted, so that a failure leaves no untracked file.
        await dependencies.photoStorage.deletePhoto(id);
        await deletePhotoRow(transaction, id);
      }
    }
    return photos.length;
  });
  if (checkedCount === CLEANUP_BATCH_SIZE) await deleteUnusedPhotos(dependencies);
}
