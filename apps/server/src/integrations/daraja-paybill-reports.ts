// The two formats in which Daraja reports a payment to the Paybill number. Neither keeps the payer's number or name.
import { receiptCodeSchema } from '@house-hunting/domain/payments/payment-schemas';
import { z } from 'zod';
import { amountSchema, transactionDateSchema, type PaymentDetails } from './daraja-results.ts';

export interface PaybillReport extends PaymentDetails {
  receiptCode: string;
  amountKes: number;
  /** As the payer typed it. */
  accountNumber: string;
}

const MAX_ACCOUNT_NUMBER_LENGTH = 40;

// An unreadable account number or time must not cause a payment to be refused.
const accountNumberSchema = z
  .union([z.string(), z.number()])
  .transform((value) =>
    String(value)
      .replace(/\p{Cc}/gu, '')
      .slice(0, MAX_ACCOUNT_NUMBER_LENGTH),
  )
  .catch('');

/** An ISO time with an offset, or a Nairobi time such as `2027-01-10 00:30:21`. */
const pulledTimeSchema = z.union([
  z.iso.datetime({ offset: true }).transform((text) => new Date(text)),
  z
    .string()
    .transform((text): unknown => text.replace(/\D/g, ''))
    .pipe(transactionDateSchema),
]);

export const c2bConfirmationSchema = z.looseObject({ TransID: receiptCodeSchema, TransAmount: amountSchema });
export type C2bConfirmation = z.infer<typeof c2bConfirmationSchema>;

const pulledRowSchema = z.looseObject({ transactionId: receiptCodeSchema, amount: amountSchema });

export function parseConfirmation({ TransID, TransAmount, TransTime, BillRefNumber }: C2bConfirmation): PaybillReport {
  return {
    receiptCode: TransID,
    amountKes: TransAmount,
    accountNumber: accountNumberSchema.parse(BillRefNumber),
    debitedAt: transactionDateSchema.safeParse(TransTime).data,
  };
}

/** Returns undefined when `row` has no readable receipt or amount. */
export function parsePulledRow(row: unknown): PaybillReport | undefined {
  const { data } = pulledRowSchema.safeParse(row);
  return (
    data && {
      receiptCode: data.transactionId,
      amountKes: data.amount,
      accountNumber: accountNumberSchema.parse(data.billreference),
      debitedAt: pulledTimeSchema.safeParse(data.trxDate).data,
    }
  );
}
