export interface SheetRow {
  /** As the spreadsheet program shows it. */
  rowNumber: number;
  cells: string[];
}

export interface Worksheet {
  /** Of the whole workbook. Empty for a CSV file. */
  worksheetNames: string[];
  worksheetIndex: number;
  /** Without the blank rows. */
  rows: SheetRow[];
}

/** What `reader-process.ts` prints. */
export type ReaderOutput =
  Worksheet | { errorCode: 'sheet_unreadable' | 'sheet_too_large' | 'sheet_too_many_rows'; message: string };
