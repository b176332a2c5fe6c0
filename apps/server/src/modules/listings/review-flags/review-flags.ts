import { findArea, findAreaInCounty } from '@house-hunting/domain/gazetteer/areas';
import { findNearestArea, isNearArea } from '@house-hunting/domain/gazetteer/nearby-areas';
import { calculateDistanceKm } from '@house-hunting/domain/geography/coordinates';
import type { ReviewFlag } from '@house-hunting/domain/reviews/review-schemas';
import type { Config } from '../../../config/config.ts';
import type { Database } from '../../../database/database.ts';
import type { ListingRow } from '../../../database/tables.ts';
import { calculateHmac } from '../../../hashing.ts';
import { toListingPreview } from '../listing-mappers.ts';
import { listContacts } from '../listing-repository.ts';
import { countContactIncidents, findMatchingPhoto, getComparableRents } from './review-flag-repository.ts';
import { detectSuspiciousText } from './text-flags.ts';

const MIN_COMPARABLE_COUNT = 5;
const LOW_RENT_RATIO = 0.5;

async function detectDuplicatePhotos(database: Database, config: Config, listing: ListingRow): Promise<ReviewFlag[]> {
  const flags: ReviewFlag[] = [];
  for (const [photoIndex, photo] of listing.photos.entries()) {
    const match = await findMatchingPhoto(database, photo.id);
    if (match)
      flags.push({
        kind: 'duplicate_photo',
        photoIndex,
        otherListing: toListingPreview(match, config.publicUrl),
        isOtherPhotoOlder: match.isOlder,
      });
  }
  return flags;
}

async function detectLowRent(database: Database, listing: ListingRow): Promise<ReviewFlag[]> {
  const { medianRentKes, comparableCount } = await getComparableRents(database, listing);
  const isLow = comparableCount >= MIN_COMPARABLE_COUNT && listing.rentKes < medianRentKes * LOW_RENT_RATIO;
  return isLow ? [{ kind: 'low_rent', medianRentKes, comparableCount }] : [];
}

function detectDistantPin({ areaName, county, publicLat, publicLng }: ListingRow): ReviewFlag[] {
  // The form takes the county from the pin, so a pin in another county than the named area has no match in its own.
  const namedArea = findAreaInCounty(areaName, county) ?? findArea(areaName);
  if (!namedArea) return [];

  const pin = { lat: publicLat, lng: publicLng };
  if (isNearArea(pin, namedArea)) return [];

  const distanceKm = calculateDistanceKm(pin, namedArea);
  return [{ kind: 'distant_pin', distanceKm, nearestAreaName: findNearestArea(pin).name }];
}

async function detectContactHistory(database: Database, config: Config, listing: ListingRow): Promise<ReviewFlag[]> {
  const flags: ReviewFlag[] = [];
  for (const [contactIndex, contact] of (await listContacts(database, listing.id)).entries()) {
    const counts = await countContactIncidents(database, calculateHmac(config.authSecret, contact.phone));
    if (counts.upheldDisputeCount + counts.takedownCount > 0)
      flags.push({ kind: 'contact_history', contactIndex, ...counts });
  }
  return flags;
}

/** Flags inform the verifier. They never change a listing's status. */
export async function detectReviewFlags(
  database: Database,
  config: Config,
  listing: ListingRow,
): Promise<ReviewFlag[]> {
  return [
    ...(await detectDuplicatePhotos(database, config, listing)),
    ...(await detectContactHistory(database, config, listing)),
    ...detectSuspiciousText(listing),
    ...(await detectLowRent(database, listing)),
    ...detectDistantPin(listing),
  ];
}
