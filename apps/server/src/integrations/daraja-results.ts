import type { FailReason } from '@house-hunting/domain/bookings/booking-enums';
import { receiptCodeSchema } from '@house-hunting/domain/payments/payment-schemas';
import { z } from 'zod';

export const SUCCESS_RESULT_CODE = '0';
export const PROCESSING_RESULT_CODE = '4999';

const PROVIDER_RESULT_CODES = ['2', '3', '8', '1025', '1101', '2028', '2029', '9999', 'SFC_IC0003'];

export const FAIL_REASONS_BY_RESULT_CODE = new Map<string, FailReason>([
  ['1', 'insufficient_balance'],
  ['4', 'daily_limit'],
  // The payer's account is inactive. Installed apps cannot show a new fail reason, and the remedy is the same.
  ['11', 'invalid_phone'],
  ['17', 'repeated_payment'],
  ['1001', 'phone_busy'],
  ['1019', 'prompt_expired'],
  ['1032', 'cancelled'],
  ['1036', 'phone_unreachable'],
  ['1037', 'phone_unreachable'],
  ['2001', 'wrong_pin'],
  ['8006', 'pin_locked'],
  ...PROVIDER_RESULT_CODES.map((resultCode) => [resultCode, 'provider_error'] as const),
]);

const metadataItemSchema = z.object({ Name: z.string(), Value: z.unknown().optional() });

export const stkCallbackSchema = z.object({
  Body: z.object({
    stkCallback: z.object({
      ResultCode: z.union([z.number(), z.string().max(40)]),
      // Malformed metadata must not cause a successful payment to be refused.
      CallbackMetadata: z
        .object({ Item: z.array(metadataItemSchema) })
        .optional()
        .catch(undefined),
    }),
  }),
});
export type StkCallback = z.infer<typeof stkCallbackSchema>;

/** What M-Pesa reported about a debit. An STK query reports none of it. */
export interface PaymentDetails {
  receiptCode?: string;
  amountKes?: number;
  debitedAt?: Date;
}

export const amountSchema = z.coerce.number().positive().max(1_000_000_000);
export const transactionDateSchema = z.coerce
  .string()
  .regex(/^20\d{12}$/)
  .transform((digits) => new Date(digits.replace(/(....)(..)(..)(..)(..)(..)/, '$1-$2-$3T$4:$5:$6+03:00')))
  .pipe(z.date());

export function getPaymentDetails(callback: StkCallback): PaymentDetails {
  const values = new Map(callback.Body.stkCallback.CallbackMetadata?.Item.map((item) => [item.Name, item.Value]));
  return {
    receiptCode: receiptCodeSchema.safeParse(values.get('MpesaReceiptNumber')).data,
    amountKes: amountSchema.safeParse(values.get('Amount')).data,
    debitedAt: transactionDateSchema.safeParse(values.get('TransactionDate')).data,
  };
}
