import { formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import type { LedgerEntry } from '../modules/ledger/ledger-repository.ts';
import type { Reconciliation, TransactionOutcome, TransactionResult } from '../modules/ledger/reconciliation.ts';

/** In the order of the report. */
const OUTCOME_HEADINGS: Record<TransactionOutcome, string> = {
  matched: 'Matched',
  charge: 'M-Pesa charges',
  internal_transfer: "Transfers between the business's own accounts",
  receipt_added: 'Changed: receipt filled in',
  locked: 'Changed: unrecorded payment, now a reservation',
  disputed: 'Changed: unrecorded payment, now a dispute to refund',
  extra_payment: 'Changed: second payment for one booking, now in Refunds to pay',
  unmatched: 'Changed: the account number is not a booking id, now in Refunds to pay',
  reversed: 'Changed: reversal or reversed payment, no reservation and nothing to refund',
  refund_returned: 'Changed: reversed refund, in Refunds to pay again',
  incomplete: 'Skipped: not completed',
  no_amount: 'Skipped: no amount',
  amount_mismatch: 'TO CHECK: the recorded amount differs',
  receipt_of_other_booking: 'TO CHECK: the code is recorded on another booking',
  recorded_but_incomplete: 'TO CHECK: recorded, but not completed on the statement',
  refunded_twice: 'TO CHECK: reversal of a payment that was already refunded',
  reversal_mismatch: 'TO CHECK: partial or repeated reversal, not applied',
  unlinked_reversal: 'TO CHECK: reversal that does not identify its payment, not applied',
  unrecorded_withdrawal: 'TO CHECK: withdrawal that is not a recorded refund',
};
const MISSING_ENTRIES_HEADING = 'TO CHECK: recorded in this period, but not on the statement';
const UNLISTED_OUTCOMES: TransactionOutcome[] = ['matched', 'charge'];

function formatAmount(amountKes: number): string {
  return `KES ${amountKes.toLocaleString('en-KE', { minimumFractionDigits: 2, maximumFractionDigits: 2 })}`;
}

function formatTime(time: Date): string {
  return formatNairobiTime(time, 'd MMM yyyy HH:mm');
}

function formatEntry({ mpesaCode, occurredAt, amountKes, type, bookingId }: LedgerEntry): string {
  return `${mpesaCode ?? 'no receipt'}, ${formatTime(occurredAt)}, ${formatAmount(amountKes)}, ${type}${bookingId ? ` of booking ${bookingId}` : ''}`;
}

function formatResult({ transaction, entry }: TransactionResult): string {
  const fields = [
    `Line ${transaction.lineNumber}: ${transaction.receiptCode}`,
    formatTime(transaction.completedAt),
    formatAmount(transaction.amountKes),
    transaction.status,
    transaction.accountNumber && `account "${transaction.accountNumber}"`,
    transaction.otherParty || transaction.details,
    entry && `recorded as (${formatEntry(entry)})`,
  ];
  return fields.filter(Boolean).join(', ');
}

/** Returns no lines for an empty section. */
function formatSection(heading: string, amountsKes: number[], lines: string[]): string[] {
  if (amountsKes.length === 0) return [];
  const totalKes = amountsKes.reduce((sum, amountKes) => sum + amountKes);
  return ['', `${heading} (${amountsKes.length}, ${formatAmount(totalKes)})`, ...lines.map((line) => `  ${line}`)];
}

export function formatReconciliation({ period, results, missingEntries }: Reconciliation): string {
  if (!period) return 'The statement has no transactions, so nothing was compared.';

  const outcomeLines = Object.entries(OUTCOME_HEADINGS).flatMap(([outcome, heading]) => {
    const sectionResults = results.filter((result) => result.outcome === outcome);
    return formatSection(
      heading,
      sectionResults.map((result) => result.transaction.amountKes),
      sectionResults.filter((result) => !UNLISTED_OUTCOMES.includes(result.outcome)).map(formatResult),
    );
  });
  const missingAmountsKes = missingEntries.map((entry) => entry.amountKes);
  return [
    `Period: ${formatTime(period.start)} to ${formatTime(period.end)}, Nairobi time`,
    ...outcomeLines,
    ...formatSection(MISSING_ENTRIES_HEADING, missingAmountsKes, missingEntries.map(formatEntry)),
  ].join('\n');
}
