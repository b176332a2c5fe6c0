import type { SettlementOutcome } from '../bookings/payments/settle-payment.ts';
import type { LedgerEntry, Period } from './ledger-repository.ts';
import type { StatementTransaction } from './statement-times.ts';

export type TransactionOutcome =
  | Exclude<SettlementOutcome, 'duplicate'>
  | 'matched'
  | 'charge'
  | 'incomplete'
  | 'reversed'
  | 'unknown_account'
  | 'amount_mismatch'
  | 'recorded_but_incomplete'
  | 'recorded_but_reversed'
  | 'unrecorded_withdrawal';

export interface TransactionResult {
  outcome: TransactionOutcome;
  transaction: StatementTransaction;
  /** What was recorded before this run under the transaction's code, or under the code that it reverses. */
  entry?: LedgerEntry;
}

export interface Reconciliation {
  /** The whole Nairobi days from the first transaction to the last. Undefined for a statement without any. */
  period?: Period;
  /** One for each transaction, oldest first. */
  results: TransactionResult[];
  /** Recorded within `period` and absent from the statement. */
  missingEntries: LedgerEntry[];
}
