import { IMPORT_FIELDS } from '@house-hunting/domain/imports/import-fields';
import { SEARCH_SORTS, searchFiltersSchema } from '@house-hunting/domain/search/search-schemas';
import { z } from 'zod';
import { parseReadableItems } from './lenient-parsing';

export const BROWSE_SORTS = ['workplace', ...SEARCH_SORTS] as const;
export type BrowseSort = (typeof BROWSE_SORTS)[number];

const signInRequestSchema = z.object({
  /** The action that a guest tried. `account` is any other reason, and resumes nothing. */
  reason: z.enum(['book', 'report', 'alert', 'list', 'account']),
  /** The listing that she was reading. */
  listingId: z.string().optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const preferencesSchema = z.object({
  isDataSaverOn: z.boolean(),
  /** The search that Browse shows. */
  filters: searchFiltersSchema,
  /** The typed words of that search that set no filter. */
  unmatchedText: z.string().optional(),
  sort: z.enum(BROWSE_SORTS),
  /** The newest notification that the user has seen on this phone. */
  lastSeenNotificationId: z.number().optional(),
  /** The bookings for which "How did it go?" has opened by itself, newest first. */
  outcomePromptBookingIds: z.array(z.string()).optional(),
  /** A guest who has left Sign-in starts in Browse. */
  isBrowsingAsGuest: z.boolean().optional(),
  /** Set while a guest signs in, because Android can kill the app while she reads the code. */
  openSignIn: signInRequestSchema.extend({ updatedAtMs: z.number() }).optional(),
  /** When the user last asked to delete her account. The response may have been lost. */
  deletionRequestedAtMs: z.number().optional(),
  /** The columns that the user assigned in her last spreadsheet. */
  importColumns: z
    .array(z.object({ header: z.string(), columnIndex: z.number(), field: z.enum(IMPORT_FIELDS).nullable() }))
    .optional(),
  recentSearches: z.array(z.unknown()).transform((searches) => parseReadableItems(searches, searchFiltersSchema)),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  isDataSaverOn: false,
  filters: {},
  sort: 'newest',
  recentSearches: [],
};
