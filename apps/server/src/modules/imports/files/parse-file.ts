import chardet from 'chardet';
import { unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';

export interface Grid {
  /** Undefined for a CSV file. */
  name?: string;
  /** Includes the blank rows, so that an index gives the row number. */
  rows: unknown[][];
}

export class WorkbookTooLargeError extends Error {}

const ZIP_SIGNATURE = 'PK\x03\x04';
// 1,000 rows of 30 columns take about 2 MB.
const MAX_EXPANDED_BYTES = 20_000_000;
// Covers a usual sheet of 1,000 rows. Detection takes seconds for the largest file.
const ENCODING_SAMPLE_BYTES = 400_000;
const XML_ENTRY_PATTERN = /\.(?:xml|rels)$/;

/**
 * Returns an uncompressed archive of the workbook's XML entries. `readExcelFile` has no size limit, whereas
 * `unzipSync` allocates only the size that an entry declares.
 */
function expandWorkbook(bytes: Buffer): Buffer {
  let expandedByteCount = 0;
  const entries = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!XML_ENTRY_PATTERN.test(name)) return false;
      expandedByteCount += Math.max(size, originalSize);
      if (expandedByteCount > MAX_EXPANDED_BYTES)
        throw new WorkbookTooLargeError(`Workbook expands to more than ${MAX_EXPANDED_BYTES} bytes`);
      return true;
    },
  });
  return Buffer.from(zipSync(entries, { level: 0 }));
}

async function parseWorkbook(bytes: Buffer): Promise<Grid[]> {
  const worksheets = await readExcelFile(expandWorkbook(bytes));
  return worksheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
}

function parseCsv(bytes: Buffer): Grid {
  const encoding = chardet.detect(bytes.subarray(0, ENCODING_SAMPLE_BYTES));
  const text = new TextDecoder(encoding ?? undefined).decode(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new Error('File is neither text nor an XLSX workbook');

  // Blank rows mislead the delimiter detection, but the second pass keeps them for the row numbers.
  const { delimiter } = Papa.parse(text, { skipEmptyLines: 'greedy', preview: 1 }).meta;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  // An unbalanced quote joins the following rows into one cell.
  if (errors[0]) throw new Error(`${errors[0].message}: rowIndex=${errors[0].row}`);
  if (data.every((cells) => cells.length < 2)) throw new Error('Text has no delimited columns');
  return { rows: data };
}

/** Returns one grid for each worksheet. The bytes determine the format. */
export async function parseFile(bytes: Buffer): Promise<Grid[]> {
  return bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE ? parseWorkbook(bytes) : [parseCsv(bytes)];
}
