import { z } from 'zod';
import { encodeMessage } from '../i18n/validation-messages.ts';
import { createTextSchema } from '../text/text-schemas.ts';
import { disputeSchema } from './dispute-schemas.ts';

export const replyToDisputeSchema = z.object({
  reply: createTextSchema('note', 1000).min(1, encodeMessage('disputeNoteRequired')),
});
export type ReplyToDisputeInput = z.infer<typeof replyToDisputeSchema>;

/** Only its lister and the verifiers can read a reply. */
export const disputeReplySchema = z.object({ text: z.string(), repliedAt: z.string() });
export type DisputeReply = z.infer<typeof disputeReplySchema>;

/** A seeker's open dispute, as the lister sees it. It omits `note`, which the seeker wrote for the verifier. */
export const listerDisputeSchema = disputeSchema
  .pick({ id: true, bookingId: true, reason: true, createdAt: true })
  .extend({
    listingId: z.string(),
    listingTitle: z.string(),
    /** Empty after the seeker's account is deleted. */
    seekerName: z.string(),
    replyText: z.string().nullable(),
  });
export type ListerDispute = z.infer<typeof listerDisputeSchema>;
