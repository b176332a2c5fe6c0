import { z } from 'zod';
import { listingPreviewSchema } from '../listings/listing-schemas.ts';
import { pageSchema } from '../paging/page-schemas.ts';
import { createTextSchema } from '../text/text-schemas.ts';

export const LISTING_REPORT_REASONS = ['scam', 'already_let', 'copied_photos', 'wrong_details', 'other'] as const;
export type ListingReportReason = (typeof LISTING_REPORT_REASONS)[number];

export const reportListingSchema = z
  .object({
    reason: z.enum(LISTING_REPORT_REASONS, 'Choose what is wrong'),
    note: createTextSchema('Note', 500).default(''),
  })
  .refine(({ reason, note }) => reason !== 'other' || note !== '', { path: ['note'], error: 'Tell us what is wrong' });
export type ReportListingInput = z.infer<typeof reportListingSchema>;

const listingReportSchema = z.object({
  id: z.string(),
  listingId: z.string(),
  listing: listingPreviewSchema,
  reason: z.enum(LISTING_REPORT_REASONS),
  note: z.string(),
  createdAt: z.string(),
});
export type ListingReport = z.infer<typeof listingReportSchema>;

export const listingReportPageSchema = pageSchema.extend({ listingReports: z.array(listingReportSchema) });
export type ListingReportPage = z.infer<typeof listingReportPageSchema>;

/** The body of a takedown, a suspension or the lifting of a suspension. */
export const moderationReasonSchema = z.object({ reason: createTextSchema('Reason', 500).min(1, 'Give a reason') });

const suspensionSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  phone: z.string(),
  reason: z.string(),
  suspendedAt: z.string(),
});
export type Suspension = z.infer<typeof suspensionSchema>;

export const suspensionPageSchema = pageSchema.extend({ suspensions: z.array(suspensionSchema) });
export type SuspensionPage = z.infer<typeof suspensionPageSchema>;
