import { z } from 'zod';
import { encodeMessage } from '../i18n/validation-messages.ts';
import { createTextSchema } from '../text/text-schemas.ts';

export const SEEKER_DISPUTE_REASONS = [
  'no_answer',
  'wrong_contacts',
  'already_let',
  'not_as_listed',
  'fee_demanded',
  'other',
] as const;

const SYSTEM_DISPUTE_REASONS = [
  'listing_unavailable',
  'listing_changed',
  'listing_removed',
  'amount_mismatch',
  'late_payment',
  'already_booked',
  'seeker_deleted',
] as const;
export type SystemDisputeReason = (typeof SYSTEM_DISPUTE_REASONS)[number];

export const disputeSchema = z.object({
  id: z.string(),
  bookingId: z.string(),
  /** `lister`: opened for the seeker because the lister let the unit to someone else. `system`: must be refunded. */
  origin: z.enum(['seeker', 'lister', 'system']),
  reason: z.enum([...SEEKER_DISPUTE_REASONS, ...SYSTEM_DISPUTE_REASONS]),
  note: z.string(),
  status: z.enum(['open', 'resolved_refund', 'resolved_no_refund']),
  resolutionNote: z.string(),
  createdAt: z.string(),
  resolvedAt: z.string().nullable(),
});
export type Dispute = z.infer<typeof disputeSchema>;

export const openDisputeSchema = z
  .object({
    reason: z.enum(SEEKER_DISPUTE_REASONS, encodeMessage('disputeReasonRequired')),
    note: createTextSchema('note', 1000).default(''),
  })
  .refine(({ reason, note }) => reason !== 'other' || note !== '', {
    path: ['note'],
    error: encodeMessage('disputeNoteRequired'),
  });
export type OpenDisputeInput = z.infer<typeof openDisputeSchema>;

export const resolveDisputeSchema = z
  .object({ refund: z.boolean(), note: createTextSchema('note', 500).default('') })
  .refine(({ refund, note }) => refund || note !== '', {
    path: ['note'],
    error: encodeMessage('noRefundNoteRequired'),
  });
export type ResolveDisputeInput = z.infer<typeof resolveDisputeSchema>;
