import { normalizeBookingId } from '@house-hunting/domain/bookings/booking-id';
import { formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import { addHours } from 'date-fns/addHours';
import { compareAsc } from 'date-fns/compareAsc';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { settlePayment } from '../bookings/payments/settle-payment.ts';
import {
  listAccountBookings,
  listLedgerEntriesByCode,
  listLedgerEntriesInPeriod,
  type LedgerEntry,
  type Period,
} from './ledger-repository.ts';
import { isCompleted, parseStatement } from './parse-statement.ts';
import type { Reconciliation, TransactionOutcome, TransactionResult } from './reconciliation.ts';
import { resolveCompletionTimes, type StatementTransaction } from './statement-times.ts';
import type { DateOrder } from './statement-values.ts';

interface StatementIndex {
  entriesByCode: Map<string | null, LedgerEntry>;
  /** The codes that the statement reverses. A reversal that is a recorded refund payout does not count. */
  reversedCodes: Set<string>;
}

function isCharge({ amountKes, reasonType, details }: StatementTransaction): boolean {
  return amountKes < 0 && /\bcharge\b/i.test(`${reasonType} ${details}`);
}

function isReversal(transaction: StatementTransaction): boolean {
  const { linkedReceiptCode, reasonType, details } = transaction;
  return linkedReceiptCode !== '' && !isCharge(transaction) && /\brevers/i.test(`${reasonType} ${details}`);
}

/** Oldest first, so that a booking's earliest payment is its fee. */
async function readTransactions(
  { database, clock }: Dependencies,
  csvText: string,
  dateOrder?: DateOrder,
): Promise<StatementTransaction[]> {
  const rows = parseStatement(csvText);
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

async function createStatementIndex(database: Database, transactions: StatementTransaction[]): Promise<StatementIndex> {
  const mpesaCodes = transactions.flatMap(({ receiptCode, linkedReceiptCode }) => [receiptCode, linkedReceiptCode]);
  const entries = await listLedgerEntriesByCode(database, mpesaCodes);
  const entriesByCode = new Map(entries.map((entry) => [entry.mpesaCode, entry]));
  const reversals = transactions.filter(
    (transaction) => isCompleted(transaction) && isReversal(transaction) && !entriesByCode.has(transaction.receiptCode),
  );
  return { entriesByCode, reversedCodes: new Set(reversals.map((reversal) => reversal.linkedReceiptCode)) };
}

function compareWithEntry(transaction: StatementTransaction, entry: LedgerEntry): TransactionOutcome {
  if (!isCompleted(transaction)) return 'recorded_but_incomplete';
  if (transaction.amountKes !== entry.amountKes) return 'amount_mismatch';
  if (transaction.booking && transaction.booking.id !== entry.bookingId) return 'receipt_of_other_booking';
  return 'matched';
}

async function reconcileTransaction(
  dependencies: Dependencies,
  transaction: StatementTransaction,
  { entriesByCode, reversedCodes }: StatementIndex,
): Promise<Omit<TransactionResult, 'transaction'>> {
  const { receiptCode, linkedReceiptCode, amountKes, completedAt, booking } = transaction;
  // A charge has the receipt of the transaction that incurred it, so it must not be compared with that entry.
  if (isCharge(transaction)) return { outcome: isCompleted(transaction) ? 'charge' : 'incomplete' };

  const entry = entriesByCode.get(receiptCode);
  if (entry) return { outcome: compareWithEntry(transaction, entry), entry };
  if (!isCompleted(transaction)) return { outcome: 'incomplete' };
  if (isReversal(transaction)) {
    const reversedEntry = entriesByCode.get(linkedReceiptCode);
    return { outcome: reversedEntry ? 'recorded_but_reversed' : 'reversed', entry: reversedEntry };
  }
  if (reversedCodes.has(receiptCode)) return { outcome: 'reversed' };
  if (amountKes < 0) return { outcome: 'unrecorded_withdrawal' };
  if (!booking) return { outcome: 'unknown_account' };

  const details = { receiptCode, amountKes, debitedAt: completedAt };
  const outcome = await settlePayment(dependencies, booking.id, 'statement', details);
  return { outcome: outcome === 'duplicate' ? 'matched' : outcome };
}

function getNairobiDayStart(time: Date): Date {
  return new Date(`${formatNairobiTime(time, 'yyyy-MM-dd')}T00:00+03:00`);
}

function getStatementPeriod(transactions: StatementTransaction[]): Period | undefined {
  const [first, last] = [transactions.at(0), transactions.at(-1)];
  if (!first || !last) return undefined;
  return { start: getNairobiDayStart(first.completedAt), end: addHours(getNairobiDayStart(last.completedAt), 24) };
}

/**
 * Settles the statement's unrecorded payments, and compares everything else with the ledger in both directions. The
 * whole statement is validated before the first change, and a second run changes nothing.
 */
export async function reconcileStatement(
  dependencies: Dependencies,
  csvText: string,
  dateOrder?: DateOrder,
): Promise<Reconciliation> {
  const transactions = await readTransactions(dependencies, csvText, dateOrder);
  const statementIndex = await createStatementIndex(dependencies.database, transactions);

  const results = [];
  for (const transaction of transactions) {
    results.push({ transaction, ...(await reconcileTransaction(dependencies, transaction, statementIndex)) });
  }

  const period = getStatementPeriod(transactions);
  const periodEntries = period ? await listLedgerEntriesInPeriod(dependencies.database, period) : [];
  const statementCodes = new Set<string | null>(
    transactions.filter((transaction) => !isCharge(transaction)).map((transaction) => transaction.receiptCode),
  );
  return { period, results, missingEntries: periodEntries.filter((entry) => !statementCodes.has(entry.mpesaCode)) };
}
