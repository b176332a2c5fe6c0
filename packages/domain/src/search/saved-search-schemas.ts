import { z } from 'zod';
import {
  availabilitySchema,
  contactRolesSchema,
  listingSummarySchema,
  listingTermsSchema,
} from '../listings/listing-schemas.ts';
import { createTextSchema } from '../text/text-schemas.ts';
import { repeatedParameterSchema } from './parameter-schemas.ts';
import { searchFiltersSchema } from './search-schemas.ts';

export const MAX_SAVED_LISTING_COUNT = 50;
export const MAX_SAVED_NOTE_LENGTH = 500;
export const MAX_SEARCH_ALERT_COUNT = 10;
export const SEARCH_ALERT_LIFETIME_DAYS = 30;

/** What a comparison needs beyond the summary. */
export const comparedTermsSchema = listingTermsSchema
  .pick({
    monthlyChargesKes: true,
    depositKes: true,
    agentFeeKes: true,
    furnishing: true,
    toilet: true,
    floor: true,
    hasLift: true,
  })
  .extend({ contactRoles: contactRolesSchema });
export type ComparedTerms = z.infer<typeof comparedTermsSchema>;

export const savedListingSchema = listingSummarySchema.extend({
  availability: availabilitySchema,
  isUnderReview: z.boolean().optional(),
  /** The server always sends `note` and `terms`. A list that release 1.0.0 cached has neither. */
  note: z.string().optional(),
  terms: comparedTermsSchema.optional(),
});
export type SavedListing = z.infer<typeof savedListingSchema>;

export const savedListingListSchema = z.object({ savedListings: z.array(savedListingSchema) });
export type SavedListingList = z.infer<typeof savedListingListSchema>;

/** An empty `note` removes the note. */
export const savedNoteInputSchema = z.object({ note: createTextSchema('note', MAX_SAVED_NOTE_LENGTH) });
export type SavedNoteInput = z.infer<typeof savedNoteInputSchema>;

const listingIdSchema = z.uuid().toLowerCase();

export const listingSummaryQuerySchema = z.object({
  ids: repeatedParameterSchema.pipe(z.array(listingIdSchema).max(MAX_SAVED_LISTING_COUNT)),
});

/** The listings that were saved on a phone before sign-in, newest first. */
export const savedListingMergeSchema = z.object({
  savedListings: z.array(savedNoteInputSchema.extend({ id: listingIdSchema })).max(MAX_SAVED_LISTING_COUNT),
});
export type SavedListingMerge = z.infer<typeof savedListingMergeSchema>;

export const mergedListingListSchema = savedListingListSchema.extend({
  /** How many listings were left out because the account had reached twice `MAX_SAVED_LISTING_COUNT`. */
  excessCount: z.number(),
});
export type MergedListingList = z.infer<typeof mergedListingListSchema>;

export const searchAlertSchema = z.object({
  id: z.string(),
  filters: searchFiltersSchema.extend({ min: z.number().optional(), max: z.number().optional() }),
  expiresAt: z.string(),
});
export type SearchAlert = z.infer<typeof searchAlertSchema>;

export const searchAlertListSchema = z.object({ searchAlerts: z.array(searchAlertSchema) });
export type SearchAlertList = z.infer<typeof searchAlertListSchema>;
