import { normalizeBookingId } from '@house-hunting/domain/bookings/booking-id';
import type { PaymentSource } from '@house-hunting/domain/payments/payment-schemas';
import { runTransaction, type Dependencies } from '../../../dependencies.ts';
import { findBookingRow } from '../booking-repository.ts';
import { insertRefundPayout } from '../refunds/refund-payout-repository.ts';
import { applyReversal } from '../transactions/apply-reversal.ts';
import {
  findMpesaTransaction,
  insertMpesaTransaction,
  lockReceipt,
} from '../transactions/mpesa-transaction-repository.ts';
import { settlePayment, type SettlementOutcome } from './settle-payment.ts';

export interface PaybillPayment {
  receiptCode: string;
  /** As the payer typed it. */
  accountNumber: string;
  amountKes: number;
  debitedAt: Date;
  source: PaymentSource;
}

export type PaybillPaymentOutcome = SettlementOutcome | 'unmatched';

function storeUnmatchedPayment(
  dependencies: Dependencies,
  { receiptCode, accountNumber, amountKes, debitedAt }: PaybillPayment,
): Promise<PaybillPaymentOutcome> {
  return runTransaction(dependencies, async (context) => {
    const { transaction, now } = context;
    await lockReceipt(transaction, receiptCode);
    if (await findMpesaTransaction(transaction, receiptCode)) return 'duplicate';

    const payment = await insertMpesaTransaction(transaction, {
      type: 'unmatched_payment',
      receiptCode,
      accountNumber,
      amountKes,
      occurredAt: debitedAt,
    });
    await insertRefundPayout(transaction, { extraReceiptCode: receiptCode, amountKes, createdAt: now });
    return (await applyReversal(context, payment)) ? 'reversed' : 'unmatched';
  });
}

/** Settles `payment` on the booking that its `accountNumber` names, or stores it as unmatched. Idempotent. */
export async function recordPaybillPayment(
  dependencies: Dependencies,
  payment: PaybillPayment,
): Promise<PaybillPaymentOutcome> {
  const booking = await findBookingRow(dependencies.database, normalizeBookingId(payment.accountNumber));
  if (!booking) return storeUnmatchedPayment(dependencies, payment);
  return settlePayment(dependencies, booking.id, payment.source, payment);
}
