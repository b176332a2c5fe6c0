import type { ListingInput } from './listing-input-schema.ts';

const REVIEWED_FIELDS = [
  'rentKes',
  'monthlyChargesKes',
  'depositKes',
  'depositNote',
  'lat',
  'lng',
  'areaName',
  'county',
  'arrivalNote',
  'type',
  'bedrooms',
] as const;

function serializeContacts({ contacts }: ListingInput): string {
  return JSON.stringify(contacts.map(({ name, role, phone }) => [name, role, phone]));
}

/** Whether an edit of an approved listing returns it to review. The form uses this to warn before saving. */
export function requiresReview(current: ListingInput, edited: ListingInput): boolean {
  return (
    REVIEWED_FIELDS.some((field) => current[field] !== edited[field]) ||
    serializeContacts(current) !== serializeContacts(edited) ||
    edited.photoIds.some((photoId) => !current.photoIds.includes(photoId))
  );
}
