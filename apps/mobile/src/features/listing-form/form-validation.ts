import { AMENITIES, FURNISHINGS, TOILET_TYPES } from '@house-hunting/domain/listings/listing-enums';
import {
  listingInputSchema,
  MAX_CONTACT_COUNT,
  type ListingInput,
} from '@house-hunting/domain/listings/listing-input-schema';
import { requiresReview } from '@house-hunting/domain/listings/requires-review';
import { getIn, type FormikErrors } from 'formik';
import { t } from 'i18next';
import type { ListingDraft, ListingFormValues } from '../../api/storage/listing-drafts';
import { getSchemaErrors } from '../../components/forms/schema-errors';
import { STEP_INDEXES } from '../../components/listing/listing-form-values';
import { toComparableInput } from '../../components/listing/rebase-draft';

/** The values that Formik holds. Photos are kept apart, because uploads change them concurrently. */
export type FieldValues = Omit<ListingFormValues, 'photos'>;

const CONTACT_FIELD_NAMES = Array.from({ length: MAX_CONTACT_COUNT }, (_, index) =>
  ['role', 'name', 'phone'].map((name) => `contacts.${index}.${name}`),
).flat();

/** For each step, the fields that can be invalid, from the top of the screen down. */
const FIELD_NAMES_BY_STEP = [
  ['photoIds'],
  ['type', 'bedrooms', 'rentKes', 'depositKes', 'monthlyChargesKes', 'description', 'depositNote', 'title'],
  ['lat', 'lng', 'areaName', 'county', 'arrivalNote'],
  [...CONTACT_FIELD_NAMES, 'agentFeeKes', 'hasContactConsent'],
];

export function getFieldStepIndex(fieldName: string): number {
  const stepIndex = FIELD_NAMES_BY_STEP.findIndex((fieldNames) => fieldNames.includes(fieldName));
  return stepIndex === -1 ? STEP_INDEXES.details : stepIndex;
}

/** Returns dotted paths in the order of the form, then any invalid field that `FIELD_NAMES_BY_STEP` lacks. */
export function listInvalidFields(errors: FormikErrors<FieldValues>): string[] {
  const fieldNames = new Set([...FIELD_NAMES_BY_STEP.flat(), ...Object.keys(errors)]);
  return [...fieldNames].filter((name) => typeof getIn(errors, name) === 'string');
}

/**
 * The input of `listingInputSchema`. A photo that is not uploaded yet is represented by its draft id. An enum value
 * that only a newer server knows is left out, because the schema would refuse it.
 */
function toSchemaInput({ photos, amenities, toilet, furnishing, ...fieldValues }: ListingFormValues): object {
  return {
    ...fieldValues,
    photoIds: photos.map((photo) => photo.upload?.id ?? photo.id),
    amenities: amenities.filter((amenity) => AMENITIES.includes(amenity)),
    toilet: toilet && TOILET_TYPES.includes(toilet) ? toilet : null,
    furnishing: furnishing && FURNISHINGS.includes(furnishing) ? furnishing : null,
  };
}

export function hasAgentContact({ contacts }: Pick<FieldValues, 'contacts'>): boolean {
  return contacts.some(({ role }) => role === 'agent');
}

/** The errors of `listingInputSchema`, and a missing agent's fee, which the API must accept from release 1.0.0. */
export function getFormErrors(values: ListingFormValues): FormikErrors<FieldValues> {
  const errors = getSchemaErrors<FieldValues>(listingInputSchema, toSchemaInput(values));
  if (values.bedrooms === null) errors.bedrooms = t('listingForm.details.bedroomsRequired');
  if (hasAgentContact(values) && values.agentFeeKes.trim() === '')
    errors.agentFeeKes = t('listingForm.contacts.agentFeeRequired');
  return errors;
}

/** The request body for valid `values`. It restores what `toSchemaInput` leaves out, so that an edit erases nothing. */
export function parseFormValues(values: ListingFormValues): ListingInput {
  const { amenities, toilet, furnishing } = values;
  return { ...listingInputSchema.parse(toSchemaInput(values)), amenities, toilet, furnishing };
}

/** Whether saving `values` takes an approved listing out of Browse until it is reviewed. */
export function willRequireReview({ original }: ListingDraft, values: ListingFormValues): boolean {
  if (original?.status !== 'approved') return false;
  return requiresReview(toComparableInput(original.values), toComparableInput(values));
}
