import { CsvError, parse } from 'csv-parse/sync';
import { StatementError } from './statement-error.ts';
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

const COLUMN_NAMES = [
  'Receipt No.',
  'Completion Time',
  'Details',
  'Transaction Status',
  'Paid In',
  'Withdrawn',
  'Reason Type',
  'Other Party Info',
  'Linked Transaction ID',
  'A/C No.',
] as const;
type ColumnName = (typeof COLUMN_NAMES)[number];

interface CsvRecord {
  record: Record<string, string>;
  info: { lines: number };
}

const HEADER_LINE_PATTERN = /receipt[\s_]*no/i;
const DELIMITER_PATTERN = /[,;\t]/;
const RECEIPT_CODE_PATTERN = /^[A-Z0-9]{6,20}$/;

function toColumnKey(columnName: string): string {
  return columnName.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function parseHeader(columnNames: string[], lineNumber: number): string[] {
  const columnKeys = columnNames.map(toColumnKey);
  for (const name of COLUMN_NAMES) {
    const columnCount = columnKeys.filter((key) => key === toColumnKey(name)).length;
    if (columnCount !== 1)
      throw new StatementError(lineNumber, `the header must have one "${name}" column and has ${columnCount}.`);
  }
  return columnKeys;
}

function parseRecords(csvText: string): CsvRecord[] {
  const lines = csvText.split(/\r\n|\n|\r/);
  const headerIndex = lines.findIndex((line) => HEADER_LINE_PATTERN.test(line));
  const delimiter = lines[headerIndex]?.match(DELIMITER_PATTERN)?.[0];
  if (!delimiter)
    throw new StatementError(1, 'no CSV header with a "Receipt No." column follows. Save the statement as CSV UTF-8.');

  // Title rows need not be valid CSV. They are emptied and not removed, so that line numbers stay correct.
  const tableText = lines.fill('', 0, headerIndex).join('\n');
  try {
    return parse<CsvRecord>(tableText, {
      bom: true,
      delimiter,
      columns: (columnNames: string[]) => parseHeader(columnNames, headerIndex + 1),
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      trim: true,
      info: true,
    });
  } catch (error) {
    throw error instanceof CsvError ? new StatementError(Number(error.lines), error.message) : error;
  }
}

function getCell({ record }: CsvRecord, columnName: ColumnName): string {
  return (record[toColumnKey(columnName)] ?? '').replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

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
  const row = {
    lineNumber: csvRecord.info.lines,
    receiptCode: getCell(csvRecord, 'Receipt No.').toUpperCase(),
    completionTimeText: getCell(csvRecord, 'Completion Time'),
    status: getCell(csvRecord, 'Transaction Status'),
    amountKes: paidInKes - withdrawnKes,
    details: getCell(csvRecord, 'Details'),
    reasonType: getCell(csvRecord, 'Reason Type'),
    otherParty: getCell(csvRecord, 'Other Party Info'),
    linkedReceiptCode: getCell(csvRecord, 'Linked Transaction ID').toUpperCase(),
    accountNumber: getCell(csvRecord, 'A/C No.'),
  };

  if (!RECEIPT_CODE_PATTERN.test(row.receiptCode))
    throw createCellError(csvRecord, 'Receipt No.', 'an M-Pesa code such as SBK7XY12AB');
  if (row.status === '') throw createCellError(csvRecord, 'Transaction Status', 'a status such as Completed');
  if (isCompleted(row) && (paidInKes === 0) === (withdrawnKes === 0))
    throw new StatementError(row.lineNumber, 'exactly one of Paid In and Withdrawn must have an amount.');
  return row;
}

/** Parses an M-Pesa organization statement. The title rows above its header are skipped. */
export function parseStatement(csvText: string): StatementRow[] {
  const rows = parseRecords(csvText).map(toStatementRow);
  // Overlapping exports that were pasted together repeat rows, which must not be listed for refund twice.
  const rowsByKey = new Map(rows.map((row) => [[row.receiptCode, row.status, row.amountKes, row.details].join(), row]));
  return [...rowsByKey.values()];
}
