import { randomInt, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { getHashBands } from '../../src/modules/photos/perceptual-hash.ts';
import { encodePhoto } from '../../src/modules/photos/photo-encoder.ts';
import { insertPhoto } from '../../src/modules/photos/photo-repository.ts';

const HASH_BIT_COUNT = 64;

const { files, thumbhash } = await encodePhoto(
  await sharp({ create: { width: 32, height: 24, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer(),
);

/**
 * Stores a photo without an upload, whose encoding would be most of the cost of a listing. Its hash is random, so that
 * no two photos match as duplicates. Returns its id.
 */
export async function insertStoredPhoto({ dependencies: { database, photoStorage, clock } }, owner) {
  const id = randomUUID();
  const perceptualHash = Array.from({ length: HASH_BIT_COUNT }, () => randomInt(2)).join('');
  await insertPhoto(database, {
    id,
    ownerId: owner.id,
    thumbhash,
    perceptualHash,
    hashBands: getHashBands(perceptualHash),
    byteCount: files.reduce((sum, file) => sum + file.bytes.length, 0),
    createdAt: clock.now(),
  });
  await Promise.all(files.map((file) => photoStorage.writePhoto(id, file.size, file.bytes)));
  return id;
}
