import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { ListingInput } from '@house-hunting/domain/listings/listing-input-schema';
import { requiresReview } from '@house-hunting/domain/listings/requires-review';
import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { UNSTATED_DETAILS, UNSTATED_TERMS } from '@house-hunting/domain/listings/unstated-fields';
import type { ListingRow } from '../../database/tables.ts';
import { toPrivateDetails, toStoredTerms } from '../listings/listing-mappers.ts';

export type CompleteListingInput = Required<ListingInput>;

/** The values of a new listing's omitted fields. */
export const DEFAULT_LISTING_INPUT = {
  ...UNSTATED_TERMS,
  ...UNSTATED_DETAILS,
  vacantUnitCount: 1,
  hasContactConsent: true,
} as const;

export function toListingInput(listing: ListingRow, contacts: Contact[]): CompleteListingInput {
  const { photos, ...terms } = toStoredTerms(listing);
  return {
    ...terms,
    ...toPrivateDetails(listing, contacts),
    photoIds: photos.map((photo) => photo.id),
    vacantUnitCount: listing.vacantUnitCount,
    hasContactConsent: true,
  };
}

/** Unlike `version`, the revision changes with every editable field. */
export function calculateRevision(input: CompleteListingInput): string {
  return hash('sha256', JSON.stringify(input), 'base64url');
}

/** A field that `changes` omits keeps its value in `current`. */
export function applyListingChanges(
  current: typeof DEFAULT_LISTING_INPUT | CompleteListingInput,
  changes: ListingInput,
): CompleteListingInput {
  const statedEntries = Object.entries(changes).filter(([, value]) => value !== undefined);
  return { ...current, ...(Object.fromEntries(statedEntries) as ListingInput) };
}

/** Whether saving `input` over `listing` gives a version that a verifier has not seen. */
export function createsNewVersion(
  listing: ListingRow,
  currentInput: CompleteListingInput,
  input: CompleteListingInput,
): boolean {
  if (listing.status === 'rejected') return true;
  // An unapproved version must stay as the verifier saw it. A retried request changes nothing, so it keeps the version.
  if (listing.approvedVersion !== listing.version) return !isDeepStrictEqual(currentInput, input);
  return requiresReview(currentInput, input);
}
