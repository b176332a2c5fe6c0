import { z } from 'zod';
import { encodeMessage } from '../i18n/validation-messages.ts';
import { listingPreviewSchema, listingSchema, listingTermsSchema } from '../listings/listing-schemas.ts';
import { pageSchema } from '../paging/page-schemas.ts';
import { moderationDecisionSchema } from './decision-schemas.ts';
import { listingReportSchema, reasonFieldsSchema } from './moderation-schemas.ts';
import { TEXT_FINDING_TYPES } from '../text/text-findings.ts';

export const reviewListingSchema = reasonFieldsSchema
  .extend({ version: z.int(), approve: z.boolean() })
  .refine(({ approve, reasonCode, reason }) => approve || Boolean(reasonCode || reason), {
    path: ['reason'],
    error: encodeMessage('rejectionReasonRequired'),
  });
export type ReviewListingInput = z.infer<typeof reviewListingSchema>;

export const FLAGGED_TEXT_FIELDS = ['title', 'description', 'depositNote', 'areaName', 'arrivalNote'] as const;

const reviewFlagSchema = z.discriminatedUnion('kind', [
  /** `otherListing` carries the matching photo in place of its cover. */
  z.object({
    kind: z.literal('duplicate_photo'),
    photoIndex: z.number(),
    otherListing: listingPreviewSchema,
    isOtherPhotoOlder: z.boolean(),
  }),
  z.object({ kind: z.literal('low_rent'), medianRentKes: z.number(), comparableCount: z.number() }),
  z.object({ kind: z.literal('distant_pin'), distanceKm: z.number(), nearestAreaName: z.string() }),
  z.object({
    kind: z.literal('contact_history'),
    contactIndex: z.number(),
    upheldDisputeCount: z.number(),
    takedownCount: z.number(),
  }),
  z.object({
    kind: z.literal('suspicious_text'),
    field: z.enum(FLAGGED_TEXT_FIELDS),
    finding: z.enum(TEXT_FINDING_TYPES),
    excerpts: z.array(z.string()),
  }),
]);
export type ReviewFlag = z.infer<typeof reviewFlagSchema>;

const reviewQueueItemSchema = listingPreviewSchema.extend({
  id: z.string(),
  submittedAt: z.string(),
  wasApproved: z.boolean(),
  /** As of the time when the listing entered the queue. */
  reviewFlagCount: z.number(),
});

export const reviewQueuePageSchema = pageSchema.extend({ listings: z.array(reviewQueueItemSchema) });
export type ReviewQueuePage = z.infer<typeof reviewQueuePageSchema>;

/** What last happened to a pending listing before it entered the queue. */
const queueReasonSchema = z.enum([
  'new',
  'edited',
  'rejected',
  'taken_down',
  'dispute_upheld',
  'contact_declined',
  'lister_suspended',
]);
export type QueueReason = z.infer<typeof queueReasonSchema>;

export const listingReviewSchema = z.object({
  listing: listingSchema,
  submittedAt: z.string(),
  approvedTerms: listingTermsSchema.nullable(),
  reviewFlags: z.array(reviewFlagSchema),
  queueReason: queueReasonSchema.nullable(),
  /** The latest ones, newest first. */
  decisions: z.array(moderationDecisionSchema),
  openReports: z.array(listingReportSchema.omit({ listingId: true, listing: true })),
  lister: z.object({
    id: z.string(),
    displayName: z.string(),
    isSuspended: z.boolean(),
    approvedCount: z.number(),
    rejectedCount: z.number(),
  }),
});
export type ListingReview = z.infer<typeof listingReviewSchema>;

export const reviewCountsSchema = z.object({
  listingCount: z.number(),
  disputeCount: z.number(),
  listingReportCount: z.number(),
  refundPayoutCount: z.number(),
});
export type ReviewCounts = z.infer<typeof reviewCountsSchema>;
