import { z } from 'zod';
import { bookingSchema } from '../bookings/booking-schemas.ts';
import { pageQuerySchema, pageSchema } from '../paging/page-schemas.ts';
import { createTextSchema } from '../text/text-schemas.ts';

const refundPayoutSchema = z.object({
  id: z.string(),
  bookingId: z.string(),
  phone: z.string().nullable(),
  amountKes: z.number(),
  /** The receipt of the payment to refund. */
  receiptCode: z.string().nullable(),
  /** True for a second payment against one booking. */
  isExtraPayment: z.boolean(),
  createdAt: z.string(),
});
export type RefundPayout = z.infer<typeof refundPayoutSchema>;

export const refundPayoutPageSchema = pageSchema.extend({ refundPayouts: z.array(refundPayoutSchema) });
export type RefundPayoutPage = z.infer<typeof refundPayoutPageSchema>;

export const recordRefundPayoutSchema = z.object({
  payoutCode: z
    .string()
    .overwrite((code) => code.replace(/\s/g, '').toUpperCase())
    .regex(/^[A-Z][A-Z0-9]{9}$/, 'Enter the 10-character M-Pesa code, like SBK7XY12AB'),
});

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
export type PaymentSource = 'callback' | 'query' | 'confirmation' | 'pull' | 'statement' | 'verifier';

/** An `other_payment` is income of the business that is not a booking fee, and is not refunded. */
export type MpesaTransactionType =
  'booking_fee' | 'extra_payment' | 'unmatched_payment' | 'other_payment' | 'refund' | 'reversal';

export const paymentQuerySchema = pageQuerySchema.extend({
  /** A receipt or payout code, a phone number or a booking id. */
  text: createTextSchema('Search', 40).min(1),
});
export type PaymentQuery = z.infer<typeof paymentQuerySchema>;

const paymentRecordSchema = z.object({ booking: bookingSchema, events: z.array(bookingEventSchema) });
export type PaymentRecord = z.infer<typeof paymentRecordSchema>;

export const paymentPageSchema = pageSchema.extend({ payments: z.array(paymentRecordSchema) });
export type PaymentPage = z.infer<typeof paymentPageSchema>;
