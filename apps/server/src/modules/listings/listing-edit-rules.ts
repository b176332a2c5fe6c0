import { isDeepStrictEqual } from 'node:util';
import type { ListingInput } from '@house-hunting/domain/listings/listing-input-schema';
import { requiresReview } from '@house-hunting/domain/listings/requires-review';
import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { ListingRow } from '../../database/tables.ts';
import { toPrivateDetails, toStoredTerms } from './listing-mappers.ts';

function toListingInput(listing: ListingRow, contacts: Contact[]): ListingInput {
  const { photos, ...terms } = toStoredTerms(listing);
  return {
    ...terms,
    ...toPrivateDetails(listing, contacts),
    photoIds: photos.map((photo) => photo.id),
    vacantUnitCount: listing.vacantUnitCount,
    hasContactConsent: true,
  };
}

/** Whether saving `input` over `listing` gives a version that a verifier has not seen. */
export function createsNewVersion(listing: ListingRow, contacts: Contact[], input: ListingInput): boolean {
  const currentInput = toListingInput(listing, contacts);
  if (listing.status === 'rejected') return true;
  // An unapproved version must stay as the verifier saw it. A retried request changes nothing, so it keeps the version.
  if (listing.approvedVersion !== listing.version)
    return !isDeepStrictEqual(currentInput, { ...currentInput, ...input });
  return requiresReview(currentInput, input);
}
