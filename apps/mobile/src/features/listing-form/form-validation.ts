import { AMENITIES, TOILET_TYPES } from '@house-hunting/domain/listings/listing-enums';
import { listingInputSchema, type ListingInput } from '@house-hunting/domain/listings/listing-input-schema';
import { requiresReview } from '@house-hunting/domain/listings/requires-review';
import type { ListingDraft, ListingFormValues } from '../../api/storage/listing-drafts';
import { STEP_INDEXES } from '../../components/listing/listing-form-values';

/** The values that Formik holds. Photos are kept apart, because uploads change them concurrently. */
export type FieldValues = Omit<ListingFormValues, 'photos'>;

const STEP_INDEXES_BY_FIELD: Record<string, number> = {
  photoIds: STEP_INDEXES.photos,
  lat: STEP_INDEXES.location,
  lng: STEP_INDEXES.location,
  areaName: STEP_INDEXES.location,
  county: STEP_INDEXES.location,
  arrivalNote: STEP_INDEXES.location,
  contacts: STEP_INDEXES.contacts,
  hasContactConsent: STEP_INDEXES.contacts,
};

export function getFieldStepIndex(fieldName: string): number {
  return STEP_INDEXES_BY_FIELD[fieldName] ?? STEP_INDEXES.details;
}

/**
 * The input of `listingInputSchema`. A photo that is not uploaded yet is represented by its draft id. An amenity or
 * toilet type that only a newer server knows is left out, because the schema would refuse it.
 */
export function toSchemaInput({ photos, amenities, toilet, ...fieldValues }: ListingFormValues): object {
  return {
    ...fieldValues,
    photoIds: photos.map((photo) => photo.upload?.id ?? photo.id),
    amenities: amenities.filter((amenity) => AMENITIES.includes(amenity)),
    toilet: toilet && TOILET_TYPES.includes(toilet) ? toilet : null,
  };
}

/** The request body for valid `values`. It restores what `toSchemaInput` leaves out, so that an edit erases nothing. */
export function parseFormValues(values: ListingFormValues): ListingInput {
  return { ...listingInputSchema.parse(toSchemaInput(values)), amenities: values.amenities, toilet: values.toilet };
}

/** Whether saving `values` takes an approved listing out of Browse until it is reviewed. */
export function willRequireReview({ original }: ListingDraft, values: ListingFormValues): boolean {
  if (original?.status !== 'approved') return false;
  const current = listingInputSchema.safeParse(toSchemaInput(original.values)).data;
  const edited = listingInputSchema.safeParse(toSchemaInput({ ...values, hasContactConsent: true })).data;
  return current !== undefined && edited !== undefined && requiresReview(current, edited);
}
