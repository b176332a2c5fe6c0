// The entry of the process that `readWorksheet` starts. It reads a file from stdin and prints a `ReaderOutput`.
import { buffer } from 'node:stream/consumers';
import { MAX_IMPORT_ROW_COUNT } from '@house-hunting/domain/imports/import-limits';
import { findKnownHeaderRow } from '../rows/match-columns.ts';
import { parseFile, WorkbookTooLargeError, type Grid } from './parse-file.ts';
import type { ReaderOutput, SheetRow } from './worksheet.ts';

// Leaves room for a heading and a total for each home. `listSheetRecords` applies the exact limit.
const MAX_FILLED_ROW_COUNT = 3 * MAX_IMPORT_ROW_COUNT;
const MAX_COLUMN_COUNT = 100;
// Above the longest field's limit, so that a truncated cell still fails validation.
const MAX_CELL_LENGTH = 1100;
// The precision that spreadsheet programs show. A formula can leave an error in the digits after it.
const SIGNIFICANT_DIGIT_COUNT = 15;

function formatCell(value: unknown): string {
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  return String(value ?? '')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .replace(/[^\S\n]+/g, ' ')
    .normalize('NFC');
}

/** Stops one row after `MAX_FILLED_ROW_COUNT`. */
function listFilledRows(grid: Grid): SheetRow[] {
  const rows: SheetRow[] = [];
  for (const [index, values] of grid.rows.entries()) {
    const cells = values.slice(0, MAX_COLUMN_COUNT).map(formatCell);
    if (cells.some(Boolean)) rows.push({ rowNumber: index + 1, cells });
    if (rows.length > MAX_FILLED_ROW_COUNT) break;
  }
  return rows;
}

function findDefaultIndex(worksheets: SheetRow[][]): number {
  const index = worksheets.findIndex((rows) => findKnownHeaderRow(rows));
  return index === -1 ? worksheets.findIndex((rows) => rows.length > 0) : index;
}

async function readInput(requestedIndex: number | undefined): Promise<ReaderOutput> {
  const grids = await parseFile(await buffer(process.stdin));
  const worksheets = grids.map(listFilledRows);
  const worksheetIndex = requestedIndex ?? findDefaultIndex(worksheets);
  const rows = worksheets[worksheetIndex];
  if (!rows) return { errorCode: 'sheet_unreadable', message: `No such worksheet: worksheetIndex=${worksheetIndex}` };
  if (rows.length > MAX_FILLED_ROW_COUNT)
    return { errorCode: 'sheet_too_many_rows', message: `Worksheet has more than ${MAX_FILLED_ROW_COUNT} filled rows` };
  return { worksheetNames: grids.flatMap(({ name }) => name ?? []), worksheetIndex, rows };
}

const [indexArgument] = process.argv.slice(2);
const output = await readInput(indexArgument ? Number(indexArgument) : undefined).catch(
  (error: Error): ReaderOutput => ({
    errorCode: error instanceof WorkbookTooLargeError ? 'sheet_too_large' : 'sheet_unreadable',
    message: error.message,
  }),
);
process.stdout.write(JSON.stringify(output));
