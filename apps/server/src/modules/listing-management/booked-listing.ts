import { isDeepStrictEqual } from 'node:util';
import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import type { BookingRow, ListingRow } from '../../database/tables.ts';
import { toContactRoles, toListingTerms, toStoredTerms } from '../listings/listing-mappers.ts';

/** The fields of `Listing` that a seeker reads from the booking's copy. Undefined once that copy is erased. */
export function findBookedFields(
  listing: ListingRow,
  { listingTerms, listingVersion, privateDetails }: BookingRow,
  publicUrl: string,
): Partial<Listing> | undefined {
  if (!listingTerms) return undefined;
  return {
    ...toListingTerms(listingTerms, publicUrl),
    ...(privateDetails && { contactRoles: toContactRoles(privateDetails.contacts) }),
    photoIds: listingTerms.photos.map((photo) => photo.id),
    version: listingVersion,
    rejectReason: null,
    rejectReasonParts: null,
    hasChangedSinceBooking: !isDeepStrictEqual(listingTerms, toStoredTerms(listing)),
  };
}
