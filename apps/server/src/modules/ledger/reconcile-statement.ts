import { normalizeBookingId } from '@house-hunting/domain/bookings/booking-id';
import { getNairobiDayStart } from '@house-hunting/domain/time/nairobi-time';
import { addHours } from 'date-fns/addHours';
import { compareAsc } from 'date-fns/compareAsc';
import type { Dependencies } from '../../dependencies.ts';
import { recordPaybillPayment } from '../bookings/payments/record-paybill-payment.ts';
import {
  listAccountBookings,
  listLedgerEntriesByCode,
  listLedgerEntriesInPeriod,
  type LedgerEntry,
  type Period,
} from './ledger-repository.ts';
import { isCompleted, parseStatement } from './parse-statement.ts';
import { reconcileReversal } from './reconcile-reversal.ts';
import type { Reconciliation, TransactionOutcome, TransactionResult } from './reconciliation.ts';
import { getRowKind } from './statement-row-kinds.ts';
import { resolveCompletionTimes, type StatementTransaction } from './statement-times.ts';
import type { DateOrder } from './statement-values.ts';

/** Oldest first, so that a booking's earliest payment is its fee. */
async function readTransactions(
  { database, clock, config }: Dependencies,
  csvText: string,
  dateOrder?: DateOrder,
): Promise<StatementTransaction[]> {
  const rows = parseStatement(csvText, config.daraja.shortcode);
  const bookingIds = rows.map((row) => normalizeBookingId(row.accountNumber));
  const bookings = await listAccountBookings(database, bookingIds);
  const bookingsById = new Map(bookings.map((booking) => [booking.id, booking]));

  const transactions = resolveCompletionTimes(
    rows.map((row) => ({ ...row, booking: bookingsById.get(normalizeBookingId(row.accountNumber)) })),
    clock.now(),
    dateOrder,
  );
  return transactions.toSorted((first, second) => compareAsc(first.completedAt, second.completedAt));
}

function compareWithEntry(transaction: StatementTransaction, entry: LedgerEntry): TransactionOutcome {
  if (!isCompleted(transaction)) return 'recorded_but_incomplete';
  if (transaction.amountKes !== entry.amountKes) return 'amount_mismatch';
  if (transaction.booking && entry.bookingId && transaction.booking.id !== entry.bookingId)
    return 'receipt_of_other_booking';
  return 'matched';
}

async function reconcilePayment(
  dependencies: Dependencies,
  payment: StatementTransaction,
): Promise<TransactionOutcome> {
  const { receiptCode, accountNumber, amountKes, completedAt } = payment;
  const outcome = await recordPaybillPayment(dependencies, {
    receiptCode,
    accountNumber,
    amountKes,
    debitedAt: completedAt,
    source: 'statement',
  });
  return outcome === 'duplicate' ? 'matched' : outcome;
}

async function reconcileTransaction(
  dependencies: Dependencies,
  transaction: StatementTransaction,
  transactions: StatementTransaction[],
  entry: LedgerEntry | undefined,
): Promise<Omit<TransactionResult, 'transaction'>> {
  const kind = getRowKind(transaction);
  // A charge has the receipt of the transaction that incurred it, so it must not be compared with that entry.
  if (kind === 'charge') return { outcome: isCompleted(transaction) ? 'charge' : 'incomplete' };

  const isBookingNowKnown = entry?.type === 'unmatched_payment' && transaction.booking && isCompleted(transaction);
  if (entry && !isBookingNowKnown) return { outcome: compareWithEntry(transaction, entry), entry };
  if (!isCompleted(transaction)) return { outcome: 'incomplete' };
  if (kind === 'payment') return { outcome: await reconcilePayment(dependencies, transaction) };
  if (kind === 'reversal') return { outcome: await reconcileReversal(dependencies, transaction, transactions) };
  return { outcome: kind === 'withdrawal' ? 'unrecorded_withdrawal' : kind };
}

/** Reversals come first, so that a reversed payment never reserves a home. */
async function reconcileTransactions(
  dependencies: Dependencies,
  transactions: StatementTransaction[],
): Promise<TransactionResult[]> {
  const entries = await listLedgerEntriesByCode(
    dependencies.database,
    transactions.map((transaction) => transaction.receiptCode),
  );
  const entriesByCode = new Map(entries.map((entry) => [entry.mpesaCode, entry]));
  const reversals = transactions.filter((transaction) => getRowKind(transaction) === 'reversal');
  const otherTransactions = transactions.filter((transaction) => getRowKind(transaction) !== 'reversal');

  const results = [];
  for (const transaction of [...reversals, ...otherTransactions]) {
    const entry = entriesByCode.get(transaction.receiptCode);
    results.push({ transaction, ...(await reconcileTransaction(dependencies, transaction, transactions, entry)) });
  }
  return results;
}

function getStatementPeriod(transactions: StatementTransaction[]): Period | undefined {
  const [first, last] = [transactions.at(0), transactions.at(-1)];
  if (!first || !last) return undefined;
  return { start: getNairobiDayStart(first.completedAt), end: addHours(getNairobiDayStart(last.completedAt), 24) };
}

/**
 * Records the statement's new payments and reversals, and compares the rest with the ledger in both directions. The
 * whole statement is validated before the first change, and a second run changes nothing.
 */
export async function reconcileStatement(
  dependencies: Dependencies,
  csvText: string,
  dateOrder?: DateOrder,
): Promise<Reconciliation> {
  const transactions = await readTransactions(dependencies, csvText, dateOrder);
  const results = await reconcileTransactions(dependencies, transactions);

  const period = getStatementPeriod(transactions);
  const periodEntries = period ? await listLedgerEntriesInPeriod(dependencies.database, period) : [];
  const statementCodes = new Set<string | null>(
    transactions
      .filter((transaction) => getRowKind(transaction) !== 'charge')
      .map((transaction) => transaction.receiptCode),
  );
  return { period, results, missingEntries: periodEntries.filter((entry) => !statementCodes.has(entry.mpesaCode)) };
}
