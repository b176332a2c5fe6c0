import { sql, type Insertable } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { StoredPhoto } from '../../database/stored-json.ts';
import type { Tables } from '../../database/tables.ts';

/** The right operand of `@>` for "this `photos` JSON array contains the current row of the `photos` table". */
export const CURRENT_PHOTO_JSON = sql`jsonb_build_array(jsonb_build_object('id', photos.id))`;

const IS_REFERENCED = sql<boolean>`(
  EXISTS (SELECT FROM listings WHERE listings.photos @> ${CURRENT_PHOTO_JSON})
  OR EXISTS (SELECT FROM bookings WHERE bookings.listing_terms -> 'photos' @> ${CURRENT_PHOTO_JSON})
)`;

export async function insertPhoto(database: Database, photo: Insertable<Tables['photos']>): Promise<void> {
  await database.insertInto('photos').values(photo).execute();
}

export async function sumPhotoBytes(database: Database, ownerId: string): Promise<number> {
  const { byteCount } = await database
    .selectFrom('photos')
    .select((builder) => builder.fn.sum<number | null>('byteCount').as('byteCount'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return byteCount ?? 0;
}

/** Returns those of `photoIds` that exist and belong to `ownerId`. */
export function updatePhotoCleanupTime(
  database: Database,
  ownerId: string,
  photoIds: string[],
  cleanupAt: Date | null,
): Promise<StoredPhoto[]> {
  return database
    .updateTable('photos')
    .set({ cleanupAt })
    .where('ownerId', '=', ownerId)
    .where('id', '=', sql<string>`ANY(${photoIds})`)
    .returning(['id', 'thumbhash'])
    .execute();
}

export function listPhotosDueForCleanup(
  transaction: Database,
  now: Date,
  limit: number,
): Promise<{ id: string; ownerId: string; isReferenced: boolean }[]> {
  return transaction
    .selectFrom('photos')
    .select(['id', 'ownerId', IS_REFERENCED.as('isReferenced')])
    .where('cleanupAt', '<=', now)
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .execute();
}

export async function deletePhotoRow(database: Database, photoId: string): Promise<void> {
  await database.deleteFrom('photos').where('id', '=', photoId).execute();
}
