import { z } from 'zod';
import { availabilitySchema, listingSummarySchema } from '../listings/listing-schemas.ts';
import { searchFiltersSchema } from './search-schemas.ts';

export const MAX_SAVED_LISTING_COUNT = 50;
export const MAX_SEARCH_ALERT_COUNT = 10;
export const SEARCH_ALERT_LIFETIME_DAYS = 30;

const savedListingSchema = listingSummarySchema.extend({
  availability: availabilitySchema,
  isUnderReview: z.boolean().optional(),
});
export type SavedListing = z.infer<typeof savedListingSchema>;

export const savedListingListSchema = z.object({ savedListings: z.array(savedListingSchema) });
export type SavedListingList = z.infer<typeof savedListingListSchema>;

export const searchAlertSchema = z.object({
  id: z.string(),
  filters: searchFiltersSchema.extend({ min: z.number().optional(), max: z.number().optional() }),
  expiresAt: z.string(),
});
export type SearchAlert = z.infer<typeof searchAlertSchema>;

export const searchAlertListSchema = z.object({ searchAlerts: z.array(searchAlertSchema) });
export type SearchAlertList = z.infer<typeof searchAlertListSchema>;
