import { z } from 'zod';
import { AMENITIES, CONTACT_ROLES, FURNISHINGS, LISTING_TYPES } from '../listings/listing-enums.ts';
import { IMPORT_FIELDS } from './import-fields.ts';
import { importUpdateSchema } from './import-update-schemas.ts';

const importFaultSchema = z.object({
  code: z.enum([
    // The cell of `field` is blank.
    'missing_value',
    // `value` is not an amount, a count, a type, a phone number or a pin, whichever `field` needs.
    'unreadable_value',
    // `value` breaks a rule of the listing form, which `message` states.
    'invalid_value',
    // A short link has no coordinates, and the server fetches no URL.
    'short_map_link',
    // `otherRowNumber` has the same reference, or the same building and unit type.
    'duplicate_row',
    // `otherRowNumber` gave the building another value of `field`, which applies.
    'building_conflict',
    // The reference belongs to a listing with another bedroom count.
    'different_home',
    // The vacant count is below `bookingCount`.
    'units_reserved',
    // The listing was rejected or taken down, so only the form can submit it again.
    'listing_rejected',
    // The listing is let, and the row has no vacant count.
    'listing_let',
  ]),
  field: z.enum(IMPORT_FIELDS).optional(),
  /** The start of the cell's text. */
  value: z.string().optional(),
  /** In the request's language. */
  message: z.string().optional(),
  otherRowNumber: z.number().optional(),
  bookingCount: z.number().optional(),
});
export type ImportFault = z.infer<typeof importFaultSchema>;

const importColumnSchema = z.object({
  index: z.number(),
  header: z.string(),
  field: z.enum(IMPORT_FIELDS).nullable(),
  sampleValues: z.array(z.string()),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

/** What its rows share. Values that the sheet lacks come from a listing of one of its rows. */
const importBuildingSchema = z.object({
  /** The same in every sheet that names the building and its area alike. */
  key: z.string(),
  /** Null for a row with a reference and no building, which shares nothing. */
  name: z.string().nullable(),
  areaName: z.string().optional(),
  county: z.string().optional(),
  pin: z.object({ lat: z.number(), lng: z.number() }).optional(),
  arrivalNote: z.string().optional(),
  contacts: z.array(z.object({ name: z.string(), role: z.enum(CONTACT_ROLES), phone: z.string() })),
});
export type ImportBuilding = z.infer<typeof importBuildingSchema>;

/** The stated values, named as in `listingInputSchema`. */
const importedFieldsSchema = z
  .object({
    type: z.enum(LISTING_TYPES),
    bedrooms: z.number(),
    rentKes: z.number(),
    vacantUnitCount: z.number(),
    depositKes: z.number(),
    monthlyChargesKes: z.number(),
    agentFeeKes: z.number(),
    furnishing: z.enum(FURNISHINGS),
    floor: z.number(),
    waterDaysPerWeek: z.number(),
    amenities: z.array(z.enum(AMENITIES)),
    title: z.string(),
    description: z.string(),
  })
  .partial();
export type ImportedFields = z.infer<typeof importedFieldsSchema>;

/** A listing as it is now. */
const importedListingSchema = z.object({
  id: z.string(),
  title: z.string(),
  rentKes: z.number(),
  /** 0 when it is let. */
  vacantUnitCount: z.number(),
  photoUrl: z.string().optional(),
});
export type ImportedListing = z.infer<typeof importedListingSchema>;

const importRowSchema = z.object({
  /** As the spreadsheet program shows it. */
  rowNumber: z.number(),
  /** `not_vacant` is a row with no listing and 0 vacant units, so there is nothing to save. */
  status: z.enum(['new', 'updated', 'unchanged', 'not_vacant', 'faulty']),
  /** Send it with `saveListing` when a new row's draft is submitted. Only a faulty row can lack it. */
  importKey: z.string().optional(),
  /** An index into `buildings`. */
  buildingIndex: z.number(),
  /** Complete for a new row, which always has `type`, `bedrooms` and `rentKes`. Otherwise what its card shows. */
  fields: importedFieldsSchema,
  /** Why a faulty row cannot be saved. */
  faults: z.array(importFaultSchema).optional(),
  /** Values that were left out of a row that can be saved. */
  warnings: z.array(importFaultSchema).optional(),
  listing: importedListingSchema.optional(),
  /** Of an updated row: the values in which `fields` differs from the listing. A new rent needs a review. */
  changedFields: z.array(z.enum(['rentKes', 'depositKes', 'vacantUnitCount'])).optional(),
  /** Of an updated row, and of an unchanged one whose vacancy it confirms. */
  update: importUpdateSchema.optional(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

/** The response of `POST /imports/preview`. */
export const importPreviewSchema = z.object({
  /** Empty for a CSV file. */
  worksheetNames: z.array(z.string()),
  worksheetIndex: z.number(),
  columns: z.array(importColumnSchema),
  /**
   * Fields that need a column before any row is read; until then the lists below are empty. `reference` can replace
   * `building`, and `bedrooms` or `title` can replace `type`.
   */
  missingFields: z.array(z.enum(['building', 'type', 'rent'])),
  buildings: z.array(importBuildingSchema),
  rows: z.array(importRowSchema),
  /** Listings from earlier imports that are not let and that no row names. The import leaves them unchanged. */
  missingListings: z.array(importedListingSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

/** The response of `GET /imports/template`, in the request's language. */
export const importTemplateSchema = z.object({ fileName: z.string(), csv: z.string() });
export type ImportTemplate = z.infer<typeof importTemplateSchema>;
