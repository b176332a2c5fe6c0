import { z } from 'zod';
import { findCounty } from '../gazetteer/counties.ts';
import { KENYA_BOUNDS } from '../geography/coordinates.ts';
import { encodeMessage, type FieldKey } from '../i18n/validation-messages.ts';
import { createKesSchema } from '../money/kes.ts';
import { phoneSchema } from '../phones/phone-number.ts';
import { MAX_PHOTO_COUNT } from '../photos/photo-limits.ts';
import { createPublicTextSchema } from '../text/text-schemas.ts';
import {
  AMENITIES,
  CONTACT_ROLES,
  FURNISHINGS,
  hasSeparateBedrooms,
  LISTING_TYPES,
  TOILET_TYPES,
} from './listing-enums.ts';

export const MIN_RENT_KES = 1000;
export const MAX_RENT_KES = 1_000_000;
export const MAX_BEDROOM_COUNT = 20;
export const MAX_CONTACT_COUNT = 3;
export const MAX_VACANT_UNIT_COUNT = 99;
export const MAX_FLOOR = 60;
export const MAX_DESCRIPTION_LENGTH = 1000;

const PIN_MISSING_MESSAGE = encodeMessage('pinRequired');
const PIN_OUTSIDE_MESSAGE = encodeMessage('pinOutsideKenya');
const COUNTY_MESSAGE = encodeMessage('countyRequired');

/** Blank text means "not stated", which differs from zero. */
function createOptionalKesSchema(field: FieldKey, maxKes: number): z.ZodOptional<z.ZodType<number | null>> {
  const toNullIfBlank = (value: unknown): unknown => (typeof value === 'string' && value.trim() === '' ? null : value);
  return z.preprocess(toNullIfBlank, createKesSchema(field, 0, maxKes).nullable()).optional();
}

function createOptionalTextSchema(field: FieldKey, maxLength: number): z.ZodOptional<z.ZodType<string>> {
  return createPublicTextSchema(field, maxLength)
    .nullable()
    .transform((text) => text ?? '')
    .optional();
}

function createIntegerSchema(field: FieldKey, min: number, max: number): z.ZodInt {
  const message = encodeMessage('outOfRange', { field, min, max });
  return z.int(message).min(min, message).max(max, message);
}

export const vacantUnitCountSchema = createIntegerSchema('vacantUnits', 1, MAX_VACANT_UNIT_COUNT);

const contactInputSchema = z.object({
  name: createPublicTextSchema('name', 60).min(1, encodeMessage('contactNameRequired')),
  role: z.enum(CONTACT_ROLES, encodeMessage('contactRoleRequired')),
  phone: phoneSchema,
});

function refuseRepeatedPhones(contacts: { phone: string }[], context: z.RefinementCtx): void {
  for (const [index, { phone }] of contacts.entries()) {
    if (contacts.findIndex((contact) => contact.phone === phone) < index)
      context.addIssue({ code: 'custom', path: [index, 'phone'], message: encodeMessage('repeatedContactPhone') });
  }
}

/**
 * Validates the Listing Form on the phone and `saveListing` on the server. An optional field has no default: omitted
 * means unchanged, and null clears it.
 */
export const listingInputSchema = z
  .object({
    photoIds: z
      .array(z.uuid().toLowerCase(), encodeMessage('photoRequired'))
      .min(1, encodeMessage('photoRequired'))
      .max(MAX_PHOTO_COUNT, encodeMessage('tooManyPhotos', { max: MAX_PHOTO_COUNT }))
      .overwrite((photoIds) => [...new Set(photoIds)]),
    type: z.enum(LISTING_TYPES, encodeMessage('typeRequired')),
    bedrooms: createIntegerSchema('bedrooms', 0, MAX_BEDROOM_COUNT),
    title: createPublicTextSchema('title', 80)
      .overwrite((title) => title.replace(/\s+/g, ' '))
      .min(5, encodeMessage('titleTooShort')),
    rentKes: createKesSchema('rent', MIN_RENT_KES, MAX_RENT_KES),
    monthlyChargesKes: createOptionalKesSchema('monthlyCharges', 200_000),
    depositKes: createOptionalKesSchema('deposits', 6_000_000),
    depositNote: createOptionalTextSchema('depositNote', 200),
    agentFeeKes: createOptionalKesSchema('agentFee', MAX_RENT_KES),
    amenities: z
      .array(z.enum(AMENITIES))
      .overwrite((amenities) => AMENITIES.filter((amenity) => amenities.includes(amenity)))
      .nullable()
      .transform((amenities) => amenities ?? [])
      .optional(),
    description: createOptionalTextSchema('description', MAX_DESCRIPTION_LENGTH),
    vacantUnitCount: vacantUnitCountSchema.optional(),
    waterDaysPerWeek: createIntegerSchema('waterDays', 0, 7).nullish(),
    floor: createIntegerSchema('floor', 0, MAX_FLOOR).nullish(),
    hasLift: z.boolean().nullish(),
    toilet: z.enum(TOILET_TYPES).nullish(),
    furnishing: z.enum(FURNISHINGS).nullish(),
    stageWalkMinutes: createIntegerSchema('stageWalk', 1, 120).nullish(),
    availableFrom: z.iso.date(encodeMessage('invalidDate')).nullish(),
    lat: z
      .number(PIN_MISSING_MESSAGE)
      .min(KENYA_BOUNDS.south, PIN_OUTSIDE_MESSAGE)
      .max(KENYA_BOUNDS.north, PIN_OUTSIDE_MESSAGE),
    lng: z
      .number(PIN_MISSING_MESSAGE)
      .min(KENYA_BOUNDS.west, PIN_OUTSIDE_MESSAGE)
      .max(KENYA_BOUNDS.east, PIN_OUTSIDE_MESSAGE),
    areaName: createPublicTextSchema('area', 60).min(2, encodeMessage('areaRequired')),
    county: z.string(COUNTY_MESSAGE).transform(findCounty).pipe(z.string(COUNTY_MESSAGE)),
    arrivalNote: createOptionalTextSchema('arrivalNote', 300),
    contacts: z
      .array(contactInputSchema, encodeMessage('contactRequired'))
      .min(1, encodeMessage('contactRequired'))
      .max(MAX_CONTACT_COUNT, encodeMessage('tooManyContacts', { max: MAX_CONTACT_COUNT }))
      .superRefine(refuseRepeatedPhones),
    hasContactConsent: z.literal(true, encodeMessage('contactConsentRequired')).optional(),
  })
  .refine(({ type, bedrooms }) => hasSeparateBedrooms(type) === bedrooms > 0, {
    path: ['bedrooms'],
    error: encodeMessage('bedroomMismatch'),
  });

export type ListingInput = z.infer<typeof listingInputSchema>;

export const saveListingSchema = listingInputSchema.safeExtend({
  /** The `revision` that the edit is based on. When present, an edit of any other revision is refused. */
  expectedRevision: z
    .string()
    .regex(/^[\w-]{1,100}$/)
    .optional(),
  /** Whether the caller may have sent this request before. A listing that has these values then stays as it is. */
  isPossibleRetry: z.boolean().optional(),
  /** From the import preview. A new listing stores it, and an edit ignores it. */
  importKey: z
    .string()
    .regex(/^[\w:-]{1,200}$/)
    .optional(),
});
export type SaveListingInput = z.infer<typeof saveListingSchema>;
