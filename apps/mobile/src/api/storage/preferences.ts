import { SEARCH_SORTS, searchFiltersSchema } from '@house-hunting/domain/search/search-schemas';
import { z } from 'zod';
import { parseReadableItems } from './lenient-parsing';

export const preferencesSchema = z.object({
  isDataSaverOn: z.boolean(),
  /** The search that Browse shows. */
  filters: searchFiltersSchema,
  sort: z.enum(SEARCH_SORTS),
  /** Rounded. Set while `sort` is `nearest`. */
  near: z.object({ lat: z.number(), lng: z.number() }).optional(),
  /** The newest notification that the user has seen on this phone. */
  lastSeenNotificationId: z.number().optional(),
  recentSearches: z.array(z.unknown()).transform((searches) => parseReadableItems(searches, searchFiltersSchema)),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  isDataSaverOn: false,
  filters: {},
  sort: 'newest',
  recentSearches: [],
};
