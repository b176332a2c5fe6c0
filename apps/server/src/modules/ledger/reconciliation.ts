import type { PaybillPaymentOutcome } from '../bookings/payments/record-paybill-payment.ts';
import type { ReversalOutcome } from '../bookings/transactions/record-reversal.ts';
import type { LedgerEntry, Period } from './ledger-repository.ts';
import type { StatementTransaction } from './statement-times.ts';

export type TransactionOutcome =
  | Exclude<PaybillPaymentOutcome | ReversalOutcome, 'duplicate'>
  | 'matched'
  | 'charge'
  | 'incomplete'
  | 'no_amount'
  | 'internal_transfer'
  | 'amount_mismatch'
  | 'recorded_but_incomplete'
  | 'unlinked_reversal'
  | 'unrecorded_withdrawal';

export interface TransactionResult {
  outcome: TransactionOutcome;
  transaction: StatementTransaction;
  /** What was recorded before this run under the transaction's code. */
  entry?: LedgerEntry;
}

export interface Reconciliation {
  /** The whole Nairobi days from the first transaction to the last. Undefined for a statement without any. */
  period?: Period;
  /** One for each transaction: the reversals, then the rest, each oldest first. */
  results: TransactionResult[];
  /** Recorded within `period` and absent from the statement. */
  missingEntries: LedgerEntry[];
}
