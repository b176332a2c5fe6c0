import { formatNairobiTime } from '@house-hunting/domain/time/nairobi-time';
import { stringify } from 'csv-stringify/sync';
import type { Debit } from './daraja-prompt.ts';

const COLUMN_NAMES = [
  'Receipt No.',
  'Completion Time',
  'Initiation Time',
  'Details',
  'Transaction Status',
  'Paid In',
  'Withdrawn',
  'Balance',
  'Balance Confirmed',
  'Reason Type',
  'Other Party Info',
  'Linked Transaction ID',
  'A/C No.',
];

/** The M-Pesa organization statement that lists `debits`, as CSV. */
export function formatStatement(debits: Debit[]): string {
  const records = debits.map((debit) => ({
    'Receipt No.': debit.receiptCode,
    'Completion Time': formatNairobiTime(debit.debitedAt, 'dd-MM-yyyy HH:mm:ss'),
    'Transaction Status': 'Completed',
    'Paid In': debit.amountKes.toFixed(2),
    'Reason Type': 'Pay Bill Online',
    'A/C No.': debit.accountReference,
  }));
  return stringify(records, { header: true, columns: COLUMN_NAMES });
}
