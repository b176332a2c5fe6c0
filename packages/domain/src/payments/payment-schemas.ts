import { z } from 'zod';
import { bookingIdSchema, normalizeBookingId } from '../bookings/booking-id.ts';
import { bookingSchema } from '../bookings/booking-schemas.ts';
import { encodeMessage } from '../i18n/validation-messages.ts';
import { pageQuerySchema, pageSchema } from '../paging/page-schemas.ts';
import { createTextSchema } from '../text/text-schemas.ts';

export const refundPayoutSchema = z.object({
  id: z.string(),
  /** Empty for an unmatched payment. */
  bookingId: z.string(),
  /** Null unless an STK prompt showed who paid. The payment's receipt must then be reversed. */
  phone: z.string().nullable(),
  amountKes: z.number(),
  /** The receipt of the payment to refund. */
  receiptCode: z.string().nullable(),
  /** True for a second payment against one booking. */
  isExtraPayment: z.boolean(),
  /** True for a payment whose `accountNumber` names no booking. */
  isUnmatched: z.boolean(),
  accountNumber: z.string().nullable(),
  debitedAt: z.string(),
  createdAt: z.string(),
  /** Set while a verifier is sending the refund. */
  claim: z
    .object({ isOwn: z.boolean(), verifierName: z.string(), claimedAt: z.string(), canTakeOver: z.boolean() })
    .nullable(),
});
export type RefundPayout = z.infer<typeof refundPayoutSchema>;

export const refundPayoutPageSchema = pageSchema.extend({ refundPayouts: z.array(refundPayoutSchema) });
export type RefundPayoutPage = z.infer<typeof refundPayoutPageSchema>;

export const recordRefundPayoutSchema = z.object({
  payoutCode: z
    .string()
    .overwrite((code) => code.replace(/\s/g, '').toUpperCase())
    .regex(/^[A-Z][A-Z0-9]{9}$/, encodeMessage('invalidMpesaCode')),
});

export const claimRefundPayoutSchema = z.object({ isTakeover: z.boolean().default(false) });

export const receiptCodeSchema = z.string().regex(/^[A-Z0-9]{6,20}$/);

const paymentDecisionSchema = z.object({
  /** The payout's receipt. A decision deletes the payout, so only this identifies a repeated request. */
  receiptCode: receiptCodeSchema.nullish(),
});

export const assignPaymentSchema = paymentDecisionSchema.extend({
  bookingId: z
    .string()
    .overwrite(normalizeBookingId)
    .refine((id) => bookingIdSchema.safeParse(id).success, encodeMessage('invalidBookingId')),
});
export type AssignPaymentInput = z.infer<typeof assignPaymentSchema>;

export const paymentAssignmentSchema = z.object({
  outcome: z.enum(['locked', 'disputed', 'receipt_added', 'extra_payment', 'duplicate']),
});
export type PaymentAssignment = z.infer<typeof paymentAssignmentSchema>;

export const dismissPaymentSchema = paymentDecisionSchema.extend({
  note: createTextSchema('note', 200).min(1, encodeMessage('paymentNoteRequired')),
});
export type DismissPaymentInput = z.infer<typeof dismissPaymentSchema>;

const bookingEventSchema = z.object({
  type: z.enum([
    'started',
    'prompt_sent',
    'failed',
    'payment_received',
    'receipt_added',
    'extra_payment_received',
    'locked',
    'expired',
    'dispute_opened',
    'refund_approved',
    'refund_declined',
    'refund_sent',
    'payment_reversed',
    'refunded_twice',
    'refund_returned',
  ]),
  /** By `type`: a fail reason, payment source, receipt, end reason, dispute reason or payout code. */
  detail: z.string().nullable(),
  createdAt: z.string(),
});
export type BookingEvent = z.infer<typeof bookingEventSchema>;

/** `confirmation` is Daraja's C2B confirmation, `pull` its Pull Transactions, and `verifier` a manual assignment. */
export const PAYMENT_SOURCES = ['callback', 'query', 'confirmation', 'pull', 'statement', 'verifier'] as const;
export type PaymentSource = (typeof PAYMENT_SOURCES)[number];

const mpesaTransactionSchema = z.object({
  receiptCode: z.string().nullable(),
  /** An `other_payment` is income of the business that is not a booking fee, and is not refunded. */
  type: z.enum(['booking_fee', 'extra_payment', 'unmatched_payment', 'other_payment', 'refund', 'reversal']),
  /** Negative for money that left the Paybill. */
  amountKes: z.number(),
  occurredAt: z.string(),
  accountNumber: z.string().nullable(),
  /** A verifier's note on an `other_payment`. */
  note: z.string().nullable(),
  isRefundDue: z.boolean(),
});
export type MpesaTransaction = z.infer<typeof mpesaTransactionSchema>;
export type MpesaTransactionType = MpesaTransaction['type'];

export const MAX_PAYMENT_SEARCH_LENGTH = 500;

export const paymentQuerySchema = pageQuerySchema.extend({
  /** An M-Pesa code or SMS, a phone number, a booking id, or an account number as its payer typed it. */
  text: createTextSchema('search', MAX_PAYMENT_SEARCH_LENGTH).min(1),
});
export type PaymentQuery = z.infer<typeof paymentQuerySchema>;

const paymentRecordSchema = z.object({ booking: bookingSchema, events: z.array(bookingEventSchema) });
export type PaymentRecord = z.infer<typeof paymentRecordSchema>;

export const paymentPageSchema = pageSchema.extend({
  payments: z.array(paymentRecordSchema),
  /** The matches that belong to no booking. Only the first page has any. */
  unmatchedTransactions: z.array(mpesaTransactionSchema),
});
export type PaymentPage = z.infer<typeof paymentPageSchema>;
