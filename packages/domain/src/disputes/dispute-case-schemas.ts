import { z } from 'zod';
import { bookingSchema } from '../bookings/booking-schemas.ts';
import { listingPreviewSchema, listingTermsSchema } from '../listings/listing-schemas.ts';
import { pageSchema } from '../paging/page-schemas.ts';
import { viewingEventSchema } from '../viewings/viewing-schemas.ts';
import { disputeReplySchema } from './dispute-reply-schemas.ts';
import { disputeSchema } from './dispute-schemas.ts';

const openDisputeItemSchema = disputeSchema.extend({
  listing: listingPreviewSchema.nullable(),
  /** The booking has a system dispute, so it can only be refunded. */
  isRefundDue: z.boolean(),
});

export const disputePageSchema = pageSchema.extend({ disputes: z.array(openDisputeItemSchema) });
export type DisputePage = z.infer<typeof disputePageSchema>;

const disputePartySchema = z.object({
  id: z.string(),
  displayName: z.string(),
  phone: z.string(),
  earlierDisputes: z.array(disputeSchema),
});
export type DisputeParty = z.infer<typeof disputePartySchema>;

/** The evidence for a verifier's decision. A party is null after their account is deleted. */
export const disputeCaseSchema = z.object({
  dispute: disputeSchema,
  booking: bookingSchema,
  bookedTerms: listingTermsSchema.nullable(),
  /** Oldest first. */
  viewingEvents: z.array(viewingEventSchema),
  listerReply: disputeReplySchema.nullable(),
  isListingDeleted: z.boolean(),
  seeker: disputePartySchema.nullable(),
  lister: disputePartySchema.nullable(),
});
export type DisputeCase = z.infer<typeof disputeCaseSchema>;
