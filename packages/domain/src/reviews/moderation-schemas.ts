import { z } from 'zod';
import { encodeMessage } from '../i18n/validation-messages.ts';
import { listingPreviewSchema } from '../listings/listing-schemas.ts';
import { pageSchema } from '../paging/page-schemas.ts';
import { createTextSchema } from '../text/text-schemas.ts';
import { PRESET_REASON_CODES, reasonPartsSchema } from './moderation-reasons.ts';

export const LISTING_REPORT_REASONS = ['scam', 'already_let', 'copied_photos', 'wrong_details', 'other'] as const;
/** Only the server reports `fee_demanded`, from the answers of two viewers. */
const listingReportReasonSchema = z.enum([...LISTING_REPORT_REASONS, 'fee_demanded']);
export type ListingReportReason = z.infer<typeof listingReportReasonSchema>;

export const reportListingSchema = z
  .object({
    reason: z.enum(LISTING_REPORT_REASONS, encodeMessage('reportReasonRequired')),
    note: createTextSchema('note', 500).default(''),
  })
  .refine(({ reason, note }) => reason !== 'other' || note !== '', {
    path: ['note'],
    error: encodeMessage('reportNoteRequired'),
  });
export type ReportListingInput = z.infer<typeof reportListingSchema>;

export const listingReportSchema = z.object({
  id: z.string(),
  listingId: z.string(),
  listing: listingPreviewSchema,
  reason: listingReportReasonSchema,
  note: z.string(),
  createdAt: z.string(),
});
export type ListingReport = z.infer<typeof listingReportSchema>;

export const listingReportPageSchema = pageSchema.extend({ listingReports: z.array(listingReportSchema) });
export type ListingReportPage = z.infer<typeof listingReportPageSchema>;

export const reasonFieldsSchema = z.object({
  reasonCode: z.enum(PRESET_REASON_CODES).nullish(),
  /** The verifier's own words, which follow the preset. */
  reason: createTextSchema('reason', 500).nullish(),
});

/** The body of a takedown, a suspension or the lifting of a suspension. */
export const moderationReasonSchema = reasonFieldsSchema.refine(
  ({ reasonCode, reason }) => Boolean(reasonCode || reason),
  {
    path: ['reason'],
    error: encodeMessage('reasonRequired'),
  },
);
export type ModerationReasonInput = z.infer<typeof moderationReasonSchema>;

const suspensionSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  phone: z.string(),
  reason: z.string(),
  reasonParts: reasonPartsSchema.nullable(),
  suspendedAt: z.string(),
});
export type Suspension = z.infer<typeof suspensionSchema>;

export const suspensionPageSchema = pageSchema.extend({ suspensions: z.array(suspensionSchema) });
export type SuspensionPage = z.infer<typeof suspensionPageSchema>;
