import { z } from 'zod';
import { disputeSchema } from '../disputes/dispute-schemas.ts';
import { LISTING_STATUSES } from '../listings/listing-enums.ts';
import { listingPreviewSchema } from '../listings/listing-schemas.ts';
import { pageSchema } from '../paging/page-schemas.ts';
import { phoneSchema } from '../phones/phone-number.ts';
import { moderationDecisionSchema } from './decision-schemas.ts';
import { reasonPartsSchema } from './moderation-reasons.ts';

const listerSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  phone: z.string(),
  suspensionReason: z.string().nullable(),
  suspensionReasonParts: reasonPartsSchema.nullable(),
  listingCount: z.number(),
  createdAt: z.string(),
});
export type Lister = z.infer<typeof listerSchema>;

export const listerQuerySchema = z.object({ phone: phoneSchema });

/** The accounts that have the phone number, or name it as a listing's contact. */
export const listerListSchema = z.object({ listers: z.array(listerSchema) });
export type ListerList = z.infer<typeof listerListSchema>;

/** `decisions` and `disputes` are the latest ones, newest first. `decisions` omits approvals. */
export const listerHistorySchema = z.object({
  lister: listerSchema,
  approvedCount: z.number(),
  rejectedCount: z.number(),
  decisions: z.array(moderationDecisionSchema),
  disputes: z.array(disputeSchema),
});
export type ListerHistory = z.infer<typeof listerHistorySchema>;

const listerListingSchema = listingPreviewSchema.extend({
  id: z.string(),
  status: z.enum(LISTING_STATUSES),
  openReportCount: z.number(),
});
export type ListerListing = z.infer<typeof listerListingSchema>;

export const listerListingPageSchema = pageSchema.extend({ listings: z.array(listerListingSchema) });
export type ListerListingPage = z.infer<typeof listerListingPageSchema>;
