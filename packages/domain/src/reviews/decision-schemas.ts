import { z } from 'zod';
import { reasonPartsSchema } from './moderation-reasons.ts';

export const moderationDecisionSchema = z.object({
  id: z.number(),
  action: z.enum(['approve', 'reject', 'take_down', 'suspend', 'lift_suspension']),
  reason: z.string().nullable(),
  reasonParts: reasonPartsSchema.nullable(),
  verifierName: z.string(),
  /** Null for a decision about the lister. */
  listingTitle: z.string().nullable(),
  createdAt: z.string(),
});
export type ModerationDecision = z.infer<typeof moderationDecisionSchema>;
