import { z } from 'zod';
import { findCounty } from '../gazetteer/counties.ts';
import { KENYA_BOUNDS } from '../geography/coordinates.ts';
import { createKesSchema } from '../money/kes.ts';
import { phoneSchema } from '../phones/phone-number.ts';
import { MAX_PHOTO_COUNT } from '../photos/photo-limits.ts';
import { createPublicTextSchema } from '../text/text-schemas.ts';
import { AMENITIES, CONTACT_ROLES, hasSeparateBedrooms, LISTING_TYPES, TOILET_TYPES } from './listing-enums.ts';

export const MAX_RENT_KES = 1_000_000;
export const MAX_BEDROOM_COUNT = 20;
export const MAX_CONTACT_COUNT = 3;
export const MAX_VACANT_UNIT_COUNT = 99;
export const MAX_FLOOR = 60;

const PIN_MISSING_MESSAGE = 'Set the pin on the map, or use your location';
const PIN_OUTSIDE_MESSAGE = 'The pin must be in Kenya';
const COUNTY_MESSAGE = "Choose one of Kenya's 47 counties";

/** Blank text means "not stated", which differs from zero. */
function createOptionalKesSchema(label: string, maxKes: number): z.ZodOptional<z.ZodType<number | null>> {
  const toNullIfBlank = (value: unknown): unknown => (typeof value === 'string' && value.trim() === '' ? null : value);
  return z.preprocess(toNullIfBlank, createKesSchema(label, 0, maxKes).nullable()).optional();
}

function createOptionalTextSchema(label: string, maxLength: number): z.ZodOptional<z.ZodType<string>> {
  return createPublicTextSchema(label, maxLength)
    .nullable()
    .transform((text) => text ?? '')
    .optional();
}

function createIntegerSchema(label: string, min: number, max: number): z.ZodInt {
  const message = `${label} must be between ${min} and ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

export const vacantUnitCountSchema = createIntegerSchema('Vacant units', 1, MAX_VACANT_UNIT_COUNT);

const contactInputSchema = z.object({
  name: createPublicTextSchema('Name', 60).min(1, "Enter this contact's name"),
  role: z.enum(CONTACT_ROLES, 'Choose landlord, caretaker or agent'),
  phone: phoneSchema,
});

function refuseRepeatedPhones(contacts: { phone: string }[], context: z.RefinementCtx): void {
  for (const [index, { phone }] of contacts.entries()) {
    if (contacts.findIndex((contact) => contact.phone === phone) < index)
      context.addIssue({ code: 'custom', path: [index, 'phone'], message: 'Another contact has this number' });
  }
}

/**
 * Validates the Listing Form on the phone and `saveListing` on the server. An optional field has no default: omitted
 * means unchanged, and null clears it.
 */
export const listingInputSchema = z
  .object({
    photoIds: z
      .array(z.uuid().toLowerCase(), 'Add at least 1 photo')
      .min(1, 'Add at least 1 photo')
      .max(MAX_PHOTO_COUNT, `Add ${MAX_PHOTO_COUNT} photos or fewer`)
      .overwrite((photoIds) => [...new Set(photoIds)]),
    type: z.enum(LISTING_TYPES, 'Choose the type of home'),
    bedrooms: createIntegerSchema('Bedrooms', 0, MAX_BEDROOM_COUNT),
    title: createPublicTextSchema('Title', 80)
      .overwrite((title) => title.replace(/\s+/g, ' '))
      .min(5, 'Title must be at least 5 characters'),
    rentKes: createKesSchema('Rent', 1000, MAX_RENT_KES),
    monthlyChargesKes: createOptionalKesSchema('Monthly extras', 200_000),
    depositKes: createOptionalKesSchema('Deposits', 6_000_000),
    depositNote: createOptionalTextSchema('Deposit note', 200),
    amenities: z
      .array(z.enum(AMENITIES))
      .overwrite((amenities) => AMENITIES.filter((amenity) => amenities.includes(amenity)))
      .nullable()
      .transform((amenities) => amenities ?? [])
      .optional(),
    description: createOptionalTextSchema('Description', 1000),
    vacantUnitCount: vacantUnitCountSchema.optional(),
    waterDaysPerWeek: createIntegerSchema('Days of water', 0, 7).nullish(),
    floor: createIntegerSchema('Floor', 0, MAX_FLOOR).nullish(),
    hasLift: z.boolean().nullish(),
    toilet: z.enum(TOILET_TYPES).nullish(),
    stageWalkMinutes: createIntegerSchema('Minutes to the stage', 1, 120).nullish(),
    availableFrom: z.iso.date('Choose a valid date').nullish(),
    lat: z
      .number(PIN_MISSING_MESSAGE)
      .min(KENYA_BOUNDS.south, PIN_OUTSIDE_MESSAGE)
      .max(KENYA_BOUNDS.north, PIN_OUTSIDE_MESSAGE),
    lng: z
      .number(PIN_MISSING_MESSAGE)
      .min(KENYA_BOUNDS.west, PIN_OUTSIDE_MESSAGE)
      .max(KENYA_BOUNDS.east, PIN_OUTSIDE_MESSAGE),
    areaName: createPublicTextSchema('Area', 60).min(2, 'Enter the estate or town'),
    county: z.string(COUNTY_MESSAGE).transform(findCounty).pipe(z.string(COUNTY_MESSAGE)),
    arrivalNote: createOptionalTextSchema('How to find it', 300),
    contacts: z
      .array(contactInputSchema, 'Add at least 1 contact')
      .min(1, 'Add at least 1 contact')
      .max(MAX_CONTACT_COUNT, `Add ${MAX_CONTACT_COUNT} contacts or fewer`)
      .superRefine(refuseRepeatedPhones),
    hasContactConsent: z.literal(true, 'Confirm that each contact agreed to be listed').optional(),
  })
  .refine(({ type, bedrooms }) => hasSeparateBedrooms(type) === bedrooms > 0, {
    path: ['bedrooms'],
    error: 'Bedrooms must be 0 for a bedsitter, studio or room, and at least 1 for an apartment or house',
  });

export type ListingInput = z.infer<typeof listingInputSchema>;

export const saveListingSchema = listingInputSchema.safeExtend({
  /** The `revision` that the edit is based on. When present, an edit of any other revision is refused. */
  expectedRevision: z.string().max(100).optional(),
});
export type SaveListingInput = z.infer<typeof saveListingSchema>;
