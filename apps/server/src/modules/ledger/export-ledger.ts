import { utc } from '@date-fns/utc';
import { formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import { stringify } from 'csv-stringify/sync';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import type { Dependencies } from '../../dependencies.ts';
import { listLedgerEntriesInPeriod, type LedgerEntry, type Period } from './ledger-repository.ts';

const COLUMN_NAMES = [
  'Time (Nairobi)',
  'Type',
  'M-Pesa code',
  'Collected KES',
  'Refunded KES',
  'Refunded receipt',
  'Booking',
  'Listing',
] as const;

function getNairobiMonthPeriod(month: string): Period {
  const nextMonth = format(addMonths(`${month}-01`, 1, { in: utc }), 'yyyy-MM');
  return { start: new Date(`${month}-01T00:00+03:00`), end: new Date(`${nextMonth}-01T00:00+03:00`) };
}

function toLedgerRecord(entry: LedgerEntry): Record<(typeof COLUMN_NAMES)[number], string | null> {
  const amountText = Math.abs(entry.amountKes).toFixed(2);
  return {
    'Time (Nairobi)': formatNairobiTime(entry.occurredAt, 'yyyy-MM-dd HH:mm:ss'),
    Type: entry.type,
    'M-Pesa code': entry.mpesaCode,
    // Two unsigned columns, because formula escaping would turn a negative amount into text.
    'Collected KES': entry.amountKes < 0 ? null : amountText,
    'Refunded KES': entry.amountKes < 0 ? amountText : null,
    'Refunded receipt': entry.refundedReceiptCode,
    Booking: entry.bookingId,
    Listing: entry.listingTitle,
  };
}

/** Returns the payments, paid refunds and reversals of `month` (`YYYY-MM`, Nairobi time) as CSV. */
export async function exportLedger({ database }: Dependencies, month: string): Promise<string> {
  const entries = await listLedgerEntriesInPeriod(database, getNairobiMonthPeriod(month));
  return stringify(entries.map(toLedgerRecord), {
    bom: true,
    header: true,
    columns: COLUMN_NAMES,
    escape_formulas: true,
    // A spreadsheet that also splits at semicolons or tabs would otherwise start an unescaped cell there.
    quoted_match: /[;\t]/,
  });
}
