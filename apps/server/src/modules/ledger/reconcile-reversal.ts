import { normalizeBookingId } from '@house-hunting/domain/bookings/booking-id';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { recordReversal } from '../bookings/transactions/record-reversal.ts';
import { listPaymentsBefore } from './ledger-repository.ts';
import { isCompleted } from './parse-statement.ts';
import type { TransactionOutcome } from './reconciliation.ts';
import { getRowKind } from './statement-row-kinds.ts';
import type { StatementTransaction } from './statement-times.ts';

/** The earlier payments of the reversal's amount and account number, on the statement or in the ledger. */
async function listCandidateCodes(
  database: Database,
  reversal: StatementTransaction,
  transactions: StatementTransaction[],
): Promise<string[]> {
  const accountNumber = normalizeBookingId(reversal.accountNumber);
  if (accountNumber === '') return [];

  const statementPayments = transactions.filter(
    (row) =>
      isCompleted(row) &&
      getRowKind(row) === 'payment' &&
      row.amountKes === -reversal.amountKes &&
      row.completedAt <= reversal.completedAt,
  );
  const ledgerPayments = await listPaymentsBefore(database, -reversal.amountKes, reversal.completedAt, accountNumber);
  const candidates = [...statementPayments, ...ledgerPayments].filter(
    (payment) => normalizeBookingId(payment.accountNumber) === accountNumber,
  );
  return [...new Set(candidates.map((payment) => payment.receiptCode))];
}

/** A reversal without a Linked Transaction ID is applied only when exactly one payment can be its original. */
export async function reconcileReversal(
  dependencies: Dependencies,
  reversal: StatementTransaction,
  transactions: StatementTransaction[],
): Promise<TransactionOutcome> {
  const { receiptCode, linkedReceiptCode, amountKes, completedAt } = reversal;
  const [reversedReceiptCode, ...otherCodes] = linkedReceiptCode
    ? [linkedReceiptCode]
    : await listCandidateCodes(dependencies.database, reversal, transactions);
  if (reversedReceiptCode === undefined || otherCodes.length > 0) return 'unlinked_reversal';

  const outcome = await recordReversal(dependencies, {
    receiptCode,
    reversedReceiptCode,
    amountKes,
    occurredAt: completedAt,
  });
  return outcome === 'duplicate' ? 'matched' : outcome;
}
