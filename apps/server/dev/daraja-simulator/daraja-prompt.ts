import { randomBytes, randomUUID } from 'node:crypto';
import { formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import type { StkPush } from './daraja-request-schemas.ts';

export interface Debit {
  receiptCode: string;
  accountReference: string;
  amountKes: number;
  debitedAt: Date;
}

export interface Prompt {
  merchantRequestId: string;
  checkoutRequestId: string;
  /** The booking id. */
  accountReference: string;
  msisdn: string;
  amountKes: number;
  callbackUrl: string;
  /** Undefined until the payer responds. */
  resultCode?: number | string;
  debit?: Debit;
}

export function createPrompt(push: StkPush, sequenceNumber: number, now: Date): Prompt {
  return {
    merchantRequestId: randomUUID(),
    checkoutRequestId: `ws_CO_${formatNairobiTime(now, 'ddMMyyyyHHmmss')}${sequenceNumber}${push.PhoneNumber.slice(-9)}`,
    accountReference: push.AccountReference,
    msisdn: push.PhoneNumber,
    amountKes: push.Amount,
    callbackUrl: push.CallBackURL,
  };
}

export function createDebit(
  { accountReference, amountKes }: Pick<Debit, 'accountReference' | 'amountKes'>,
  debitedAt: Date,
): Debit {
  return {
    receiptCode: `S${randomBytes(5).toString('hex').slice(1).toUpperCase()}`,
    accountReference,
    amountKes,
    debitedAt,
  };
}

export function createCallbackBody({
  merchantRequestId,
  checkoutRequestId,
  resultCode,
  debit,
  msisdn,
}: Prompt): object {
  const metadata = debit && {
    Item: [
      { Name: 'Amount', Value: debit.amountKes },
      { Name: 'MpesaReceiptNumber', Value: debit.receiptCode },
      { Name: 'Balance' },
      { Name: 'TransactionDate', Value: Number(formatNairobiTime(debit.debitedAt, 'yyyyMMddHHmmss')) },
      { Name: 'PhoneNumber', Value: Number(msisdn) },
    ],
  };
  return {
    Body: {
      stkCallback: {
        MerchantRequestID: merchantRequestId,
        CheckoutRequestID: checkoutRequestId,
        ResultCode: resultCode,
        ResultDesc: 'Simulated result',
        CallbackMetadata: metadata,
      },
    },
  };
}
