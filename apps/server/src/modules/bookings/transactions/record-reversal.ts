import { runTransaction, type Dependencies } from '../../../dependencies.ts';
import { applyReversal, type ReversalEffect } from './apply-reversal.ts';
import {
  findMpesaTransaction,
  findReversal,
  insertMpesaTransaction,
  lockReceipt,
} from './mpesa-transaction-repository.ts';

export interface Reversal {
  receiptCode: string;
  reversedReceiptCode: string;
  /** Negative when it reverses a payment, positive when it reverses a refund. */
  amountKes: number;
  occurredAt: Date;
}

export type ReversalOutcome = ReversalEffect | 'duplicate' | 'reversal_mismatch';

/** Idempotent. A reversal that is reported before its payment takes effect when the payment is stored. */
export function recordReversal(dependencies: Dependencies, reversal: Reversal): Promise<ReversalOutcome> {
  return runTransaction(dependencies, async (context) => {
    const { transaction } = context;
    await lockReceipt(transaction, reversal.reversedReceiptCode);
    await lockReceipt(transaction, reversal.receiptCode);
    if (await findMpesaTransaction(transaction, reversal.receiptCode)) return 'duplicate';

    const original = await findMpesaTransaction(transaction, reversal.reversedReceiptCode);
    const isReversed = (await findReversal(transaction, reversal.reversedReceiptCode)) !== undefined;
    if (isReversed || original?.type === 'reversal') return 'reversal_mismatch';

    await insertMpesaTransaction(transaction, { ...reversal, type: 'reversal', bookingId: original?.bookingId });
    if (!original) return 'reversed';
    return (await applyReversal(context, original)) ?? 'reversal_mismatch';
  });
}
