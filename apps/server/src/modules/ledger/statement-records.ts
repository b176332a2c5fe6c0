import { CsvError, parse } from 'csv-parse/sync';
import { StatementError } from './statement-error.ts';

const REQUIRED_COLUMN_NAMES = [
  'Receipt No.',
  'Completion Time',
  'Details',
  'Transaction Status',
  'Paid In',
  'Withdrawn',
] as const;
/** The combined statement of all accounts lacks these. */
const OPTIONAL_COLUMN_NAMES = ['Reason Type', 'Other Party Info', 'Linked Transaction ID', 'A/C No.'] as const;
export type ColumnName = (typeof REQUIRED_COLUMN_NAMES | typeof OPTIONAL_COLUMN_NAMES)[number];

export interface CsvRecord {
  record: Record<string, string>;
  info: { lines: number };
}

const HEADER_LINE_PATTERN = /^(?=.*receipt[\s_]*no)(?=.*(completion[\s_]*time|transaction[\s_]*status))/i;
/** Such as `Account Holder:,EXAMPLE HOMES LTD`. */
const TITLE_LINE_PATTERN = /^[\s"]*[a-z][a-z ]*:/i;
const SHORTCODE_LINE_PATTERN = /^\W*short\s*code\W+(\d+)/i;
const DELIMITER_PATTERN = /[,;\t]/;

/** Ignores case, punctuation and a unit, as in `Paid In (KSHs)`. */
function toColumnKey(columnName: string): string {
  return columnName.toLowerCase().replace(/\(.*\)|[^a-z0-9]/g, '');
}

function parseHeader(columnNames: string[], lineNumber: number): string[] {
  const columnKeys = columnNames.map(toColumnKey);
  const requiredNames: readonly string[] = REQUIRED_COLUMN_NAMES;
  for (const name of [...REQUIRED_COLUMN_NAMES, ...OPTIONAL_COLUMN_NAMES]) {
    const columnCount = columnKeys.filter((key) => key === toColumnKey(name)).length;
    if (columnCount > 1 || (columnCount === 0 && requiredNames.includes(name)))
      throw new StatementError(lineNumber, `the header must have one "${name}" column and has ${columnCount}.`);
  }
  return columnKeys;
}

function requireShortcode(lines: string[], shortcode: string): void {
  for (const [index, line] of lines.entries()) {
    const statementShortcode = SHORTCODE_LINE_PATTERN.exec(line)?.[1] ?? shortcode;
    if (statementShortcode !== shortcode) {
      const cause = `the statement is for short code ${statementShortcode}, but this server's Paybill is ${shortcode}.`;
      throw new StatementError(index + 1, cause);
    }
  }
}

/** Parses the lines from `headerIndex` up to `endIndex`, which is exclusive. */
function parseTable(lines: string[], headerIndex: number, endIndex: number): CsvRecord[] {
  // Title rows need not be valid CSV. They are emptied and not removed, so that line numbers stay correct.
  const tableLines = lines
    .slice(0, endIndex)
    .map((line, index) => (index < headerIndex || TITLE_LINE_PATTERN.test(line) ? '' : line));
  try {
    return parse<CsvRecord>(tableLines.join('\n'), {
      bom: true,
      delimiter: lines[headerIndex]?.match(DELIMITER_PATTERN)?.[0],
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

/** `csvText` holds one export, or several that were pasted together, each with its title rows and header. */
export function parseRecords(csvText: string, shortcode: string): CsvRecord[] {
  const lines = csvText.split(/\r\n|\n|\r/);
  const headerIndexes = lines.flatMap((line, index) =>
    HEADER_LINE_PATTERN.test(line) && DELIMITER_PATTERN.test(line) ? [index] : [],
  );
  if (headerIndexes.length === 0)
    throw new StatementError(1, 'no CSV header with a "Receipt No." column follows. Save the statement as CSV UTF-8.');

  requireShortcode(lines, shortcode);
  return headerIndexes.flatMap((headerIndex, index) =>
    parseTable(lines, headerIndex, headerIndexes[index + 1] ?? lines.length),
  );
}

/** Empty for a column that the statement lacks. */
export function getCell({ record }: CsvRecord, columnName: ColumnName): string {
  return (record[toColumnKey(columnName)] ?? '').replace(/[\s\p{Cc}]+/gu, ' ').trim();
}
