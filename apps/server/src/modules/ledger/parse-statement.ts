import { receiptCodeSchema } from '@house-hunting/domain/payments/payment-schemas';
import { StatementError } from './statement-error.ts';
import { getCell, parseRecords, type ColumnName, type CsvRecord } from './statement-records.ts';
import { parseStatementAmount } from './statement-values.ts';

export interface StatementRow {
  lineNumber: number;
  receiptCode: string;
  /** As written, because the order of day and month is decided for the whole statement. */
  completionTimeText: string;
  status: string;
  /** Negative for a withdrawal. */
  amountKes: number;
  details: string;
  reasonType: string;
  otherParty: string;
  linkedReceiptCode: string;
  accountNumber: string;
}

const DETAILS_ACCOUNT_PATTERN = /\bAcc\. ?(.+)$/i;

function createCellError(csvRecord: CsvRecord, columnName: ColumnName, expectation: string): StatementError {
  const cause = `${columnName} must be ${expectation}, not "${getCell(csvRecord, columnName)}".`;
  return new StatementError(csvRecord.info.lines, cause);
}

function getAmount(csvRecord: CsvRecord, columnName: ColumnName): number {
  const amountKes = parseStatementAmount(getCell(csvRecord, columnName));
  if (amountKes === undefined) throw createCellError(csvRecord, columnName, 'an amount such as 1,200.00');
  return amountKes;
}

export function isCompleted({ status }: StatementRow): boolean {
  return /^completed\b/i.test(status);
}

function toStatementRow(csvRecord: CsvRecord): StatementRow {
  const paidInKes = getAmount(csvRecord, 'Paid In');
  const withdrawnKes = Math.abs(getAmount(csvRecord, 'Withdrawn'));
  const details = getCell(csvRecord, 'Details');
  const row = {
    lineNumber: csvRecord.info.lines,
    receiptCode: getCell(csvRecord, 'Receipt No.').toUpperCase(),
    completionTimeText: getCell(csvRecord, 'Completion Time'),
    status: getCell(csvRecord, 'Transaction Status'),
    amountKes: paidInKes - withdrawnKes,
    details,
    reasonType: getCell(csvRecord, 'Reason Type'),
    otherParty: getCell(csvRecord, 'Other Party Info'),
    linkedReceiptCode: getCell(csvRecord, 'Linked Transaction ID').toUpperCase(),
    accountNumber: getCell(csvRecord, 'A/C No.') || (DETAILS_ACCOUNT_PATTERN.exec(details)?.[1] ?? ''),
  };

  if (!receiptCodeSchema.safeParse(row.receiptCode).success)
    throw createCellError(csvRecord, 'Receipt No.', 'an M-Pesa code such as SBK7XY12AB');
  if (row.status === '') throw createCellError(csvRecord, 'Transaction Status', 'a status such as Completed');
  if (isCompleted(row) && paidInKes !== 0 && withdrawnKes !== 0)
    throw new StatementError(row.lineNumber, 'only one of Paid In and Withdrawn can have an amount.');
  if (isCompleted(row) && row.amountKes === 0 && row.accountNumber !== '')
    throw new StatementError(row.lineNumber, 'a completed row with an account number must have an amount.');
  return row;
}

/** Parses an M-Pesa organization statement. Refuses one whose title rows name a short code other than `shortcode`. */
export function parseStatement(csvText: string, shortcode: string): StatementRow[] {
  const rows = parseRecords(csvText, shortcode).map(toStatementRow);
  // Overlapping exports that were pasted together repeat rows, which must not be listed for refund twice.
  const rowsByKey = new Map(rows.map((row) => [[row.receiptCode, row.status, row.amountKes, row.details].join(), row]));
  return [...rowsByKey.values()];
}
