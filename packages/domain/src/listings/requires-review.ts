import { hasAddedFindings } from '../text/text-findings.ts';
import type { ListingInput } from './listing-input-schema.ts';

/** Whether any change of a field needs a review. Photos, contacts and free text have their own comparisons. */
const IS_REVIEWED_BY_FIELD: Record<Exclude<keyof ListingInput, 'photoIds' | 'contacts'>, boolean> = {
  rentKes: true,
  monthlyChargesKes: true,
  depositKes: true,
  depositNote: true,
  agentFeeKes: true,
  lat: true,
  lng: true,
  areaName: true,
  county: true,
  arrivalNote: true,
  type: true,
  bedrooms: true,
  title: false,
  description: false,
  amenities: false,
  waterDaysPerWeek: false,
  floor: false,
  hasLift: false,
  toilet: false,
  furnishing: false,
  stageWalkMinutes: false,
  availableFrom: false,
  vacantUnitCount: false,
  hasContactConsent: false,
};

const REVIEWED_FIELDS = Object.entries(IS_REVIEWED_BY_FIELD).flatMap(([field, isReviewed]) =>
  isReviewed ? [field as keyof ListingInput] : [],
);

function serializeContacts({ contacts }: ListingInput): string {
  return JSON.stringify(contacts.map(({ name, role, phone }) => [name, role, phone]));
}

/** Whether an edit of an approved listing returns it to review. The form uses this to warn before saving. */
export function requiresReview(current: ListingInput, edited: ListingInput): boolean {
  return (
    REVIEWED_FIELDS.some((field) => current[field] !== edited[field]) ||
    hasAddedFindings(current.title, edited.title) ||
    hasAddedFindings(current.description ?? '', edited.description ?? '') ||
    serializeContacts(current) !== serializeContacts(edited) ||
    edited.photoIds.some((photoId) => !current.photoIds.includes(photoId))
  );
}
