import { z } from 'zod';
import { bookingIdSchema } from '../bookings/booking-id.ts';
import { listerDisputeSchema } from '../disputes/dispute-reply-schemas.ts';
import { pageQuerySchema, pageSchema } from '../paging/page-schemas.ts';
import { reasonPartsSchema } from '../reviews/moderation-reasons.ts';
import { createTextSchema } from '../text/text-schemas.ts';
import { viewingStateSchema } from '../viewings/viewing-schemas.ts';
import { LISTING_STATUSES } from './listing-enums.ts';
import { MAX_VACANT_UNIT_COUNT, vacantUnitCountSchema } from './listing-input-schema.ts';
import { listingPreviewSchema, listingSummarySchema } from './listing-schemas.ts';

const activeBookingSchema = viewingStateSchema.extend({
  bookingId: z.string(),
  seekerName: z.string(),
  /** Null when the seeker was not told that the contacts get it. */
  seekerPhone: z.string().nullable().default(null),
  expiresAt: z.string(),
});
/** An active booking, as the listing's owner sees it. */
export type ActiveBooking = z.infer<typeof activeBookingSchema>;

const ownListingSchema = z.object({
  // An older server, or a page that an earlier release cached, has only the preview's fields.
  ...listingSummarySchema.partial().shape,
  ...listingPreviewSchema.shape,
  id: z.string(),
  status: z.enum(LISTING_STATUSES),
  rejectReason: z.string().nullable(),
  rejectReasonParts: reasonPartsSchema.nullish(),
  vacantUnitCount: z.number(),
  vacancyConfirmedAt: z.string(),
  /** Since `vacancyConfirmedAt`, a booking with the outcome `took_it` expired without Mark let. */
  isReportedTaken: z.boolean().default(false),
  /** The released API gives the active bookings this name. */
  reservations: z.array(activeBookingSchema),
});
export type OwnListing = z.infer<typeof ownListingSchema>;

export const ownListingQuerySchema = pageQuerySchema.extend({
  listingId: z.uuid().optional(),
  text: createTextSchema('search', 80).optional(),
  /** `vacancy_due` selects the approved listings that need a new confirmation. */
  status: z.enum([...LISTING_STATUSES, 'vacancy_due']).optional(),
});
export type OwnListingQuery = z.infer<typeof ownListingQuerySchema>;

export const ownListingPageSchema = pageSchema.extend({
  listings: z.array(ownListingSchema),
  vacancyDueCount: z.number(),
  /** Of all the lister's listings, whatever the query. */
  openDisputes: z.array(listerDisputeSchema).default([]),
});
export type OwnListingPage = z.infer<typeof ownListingPageSchema>;

export const markLetSchema = z.object({
  /** The active bookings whose seekers took a unit. When present, every other active booking gets a dispute. */
  tenantBookingIds: z.array(bookingIdSchema).optional(),
  /** The active bookings that the lister saw. When present, the request is refused if they have changed. */
  expectedBookingIds: z.array(bookingIdSchema).max(MAX_VACANT_UNIT_COUNT).optional(),
});
export type MarkLetInput = z.infer<typeof markLetSchema>;

export const markAvailableSchema = z.object({
  /** For a let listing the default is 1. Any other listing keeps its count. */
  vacantUnitCount: vacantUnitCountSchema.optional(),
});
