import { sql, type Insertable } from 'kysely';
import type { Database } from '../../../database/database.ts';
import { toCircle } from '../../../database/geometry.ts';
import type { ListingRow, Tables } from '../../../database/tables.ts';
import { MAX_DUPLICATE_BIT_DISTANCE } from '../../photos/perceptual-hash.ts';
import { CURRENT_PHOTO_JSON } from '../../photos/photo-repository.ts';
import type { PreviewRow } from '../listing-mappers.ts';

const COMPARABLE_RADIUS_KM = 2;
const MAX_COMPARABLE_COUNT = 100;

/** Finds the oldest copy of the photo in another account's listing. The row's `photos` holds that copy only. */
export async function findMatchingPhoto(
  database: Database,
  photoId: string,
): Promise<(PreviewRow & { isOlder: boolean }) | undefined> {
  const { rows } = await sql<PreviewRow & { isOlder: boolean }>`
    SELECT title, area_name, rent_kes, photos.created_at < reviewed_photo.created_at AS is_older,
      jsonb_build_array(jsonb_build_object('id', photos.id, 'thumbhash', photos.thumbhash)) AS photos
    FROM photos AS reviewed_photo
    JOIN photos ON photos.hash_bands && reviewed_photo.hash_bands
      AND photos.owner_id <> reviewed_photo.owner_id
      AND bit_count(photos.perceptual_hash # reviewed_photo.perceptual_hash) <= ${MAX_DUPLICATE_BIT_DISTANCE}
    JOIN listings ON listings.owner_id = photos.owner_id AND listings.photos @> ${CURRENT_PHOTO_JSON}
    WHERE reviewed_photo.id = ${photoId}
    ORDER BY photos.created_at
    LIMIT 1
  `.execute(database);
  return rows[0];
}

/** Compares with other accounts' approved listings only, so that a lister cannot lower the median. */
export async function getComparableRents(
  database: Database,
  listing: ListingRow,
): Promise<{ medianRentKes: number; comparableCount: number }> {
  const comparables = database
    .selectFrom('listings')
    .select('rentKes')
    .where('status', '=', 'approved')
    .where('bedrooms', '=', listing.bedrooms)
    .where('ownerId', '<>', listing.ownerId)
    .where(
      sql<boolean>`public_point <@ ${toCircle({ lat: listing.publicLat, lng: listing.publicLng }, COMPARABLE_RADIUS_KM)}::circle`,
    )
    .limit(MAX_COMPARABLE_COUNT);
  return database
    .selectFrom(comparables.as('comparables'))
    .select([
      sql<number>`coalesce(percentile_disc(0.5) WITHIN GROUP (ORDER BY rent_kes), 0)`.as('medianRentKes'),
      database.fn.countAll<number>().as('comparableCount'),
    ])
    .executeTakeFirstOrThrow();
}

export async function insertContactIncident(
  database: Database,
  incident: Insertable<Tables['contactIncidents']>,
): Promise<void> {
  await database.insertInto('contactIncidents').values(incident).execute();
}

export function countContactIncidents(
  database: Database,
  phoneHmac: string,
): Promise<{ upheldDisputeCount: number; takedownCount: number }> {
  return database
    .selectFrom('contactIncidents')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('kind', '=', 'upheld_dispute').as('upheldDisputeCount'),
      fn.count<number>('listingId').distinct().filterWhere('kind', '=', 'takedown').as('takedownCount'),
    ])
    .where('phoneHmac', '=', phoneHmac)
    .executeTakeFirstOrThrow();
}
