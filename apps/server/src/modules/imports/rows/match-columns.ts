import { splitWords } from '@house-hunting/domain/gazetteer/normalize-area-name';
import { IMPORT_FIELDS, type ImportField } from '@house-hunting/domain/imports/import-fields';
import type { ImportOptions } from '@house-hunting/domain/imports/import-option-schemas';
import type { ImportColumn, ImportPreview } from '@house-hunting/domain/imports/import-preview-schemas';
import { CONTACT_ROLES } from '@house-hunting/domain/listings/listing-enums';
import type { SheetRow } from '../files/worksheet.ts';
import { COLUMN_NAMES, PHONE_COLUMN_NAMES } from './column-names.ts';

interface HeaderMatch {
  field: ImportField;
  /** Among a field's columns, the lowest rank is used. */
  rank: number;
}

const MAX_TITLE_ROW_COUNT = 20;
const MIN_KNOWN_HEADER_COUNT = 2;
const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 40;
const UNIT_PATTERN = /\b(?:(?:in )?(?:kes|k?shs?)|(?:per |a )?month|monthly|p ?m|(?:kwa|ya|za) mwezi)\b/g;

/** Ignores case, punctuation and units: "Monthly Rent (KSh)" gives "rent". */
function toHeaderKey(header: string): string {
  return splitWords(header).join(' ').replace(UNIT_PATTERN, '').replaceAll(' ', '');
}

const MATCHES_BY_KEY = new Map(
  IMPORT_FIELDS.flatMap((field) =>
    COLUMN_NAMES[field].split(',').map((name, rank): [string, HeaderMatch] => [toHeaderKey(name), { field, rank }]),
  ),
);
const PHONE_KEYS = new Set(PHONE_COLUMN_NAMES.split(',').map(toHeaderKey));

/** A plain "Phone" belongs to the contact named in the column before it, or else is left for the lister to assign. */
function matchHeader(header: string, previousHeader = ''): HeaderMatch | undefined {
  const key = toHeaderKey(header);
  if (!PHONE_KEYS.has(key)) return MATCHES_BY_KEY.get(key);

  const previousField = MATCHES_BY_KEY.get(toHeaderKey(previousHeader))?.field;
  const role = CONTACT_ROLES.find((candidate) => previousField === `${candidate}Name`);
  return role && { field: `${role}Phone`, rank: Infinity };
}

/** Two columns with the same header are both left for the lister to assign. */
function matchHeaders(headers: string[]): (ImportField | null)[] {
  const matches = headers.map((header, index) => matchHeader(header, headers[index - 1]));
  return matches.map((match, index) => {
    if (!match) return null;
    const hasConflictingMatch = matches.some(
      (other, otherIndex) => otherIndex !== index && other?.field === match.field && other.rank <= match.rank,
    );
    return hasConflictingMatch ? null : match.field;
  });
}

/** Returns the row with the most known headers, which may be below title rows. */
export function findKnownHeaderRow(rows: SheetRow[]): SheetRow | undefined {
  const counts = rows.slice(0, MAX_TITLE_ROW_COUNT).map(({ cells }) => matchHeaders(cells).filter(Boolean).length);
  const maxCount = Math.max(...counts);
  return maxCount >= MIN_KNOWN_HEADER_COUNT ? rows[counts.indexOf(maxCount)] : undefined;
}

/** A title row fills few of the table's columns. */
function findFirstWideRow(rows: SheetRow[]): SheetRow | undefined {
  const counts = rows.map(({ cells }) => cells.filter(Boolean).length);
  const maxCount = Math.max(...counts);
  return rows[counts.findIndex((count) => count > maxCount / 2)];
}

function listSampleValues(rows: SheetRow[], columnIndex: number): string[] {
  const values = new Set(rows.map(({ cells }) => cells[columnIndex]?.slice(0, MAX_SAMPLE_LENGTH) ?? ''));
  return [...values].filter(Boolean).slice(0, SAMPLE_COUNT);
}

/** Splits `rows` into the columns that have any text, and the rows below the header. */
export function matchColumns(
  rows: SheetRow[],
  assignments: ImportOptions['assignments'] = [],
): { columns: ImportColumn[]; dataRows: SheetRow[] } {
  const headerRow = findKnownHeaderRow(rows) ?? findFirstWideRow(rows);
  if (!headerRow) return { columns: [], dataRows: [] };

  const headerText = headerRow.cells.join();
  const dataRows = rows.filter((row) => row.rowNumber > headerRow.rowNumber && row.cells.join() !== headerText);
  let fields = matchHeaders(headerRow.cells);
  const columnCount = Math.max(...rows.map(({ cells }) => cells.length));
  for (const { columnIndex, field } of assignments.filter(({ columnIndex }) => columnIndex < columnCount)) {
    fields = fields.map((currentField) => (currentField === field ? null : currentField));
    fields[columnIndex] = field;
  }

  const columns = Array.from({ length: columnCount }, (_, index) => ({
    index,
    header: headerRow.cells[index]?.slice(0, MAX_SAMPLE_LENGTH) ?? '',
    field: fields[index] ?? null,
    sampleValues: listSampleValues(dataRows, index),
  }));
  return { columns: columns.filter(({ header, sampleValues }) => header || sampleValues.length > 0), dataRows };
}

export function listMissingFields(columns: ImportColumn[]): ImportPreview['missingFields'] {
  const hasColumn = (...fields: ImportField[]): boolean => columns.some(({ field }) => field && fields.includes(field));
  return [
    ...(hasColumn('building', 'reference') ? [] : ['building' as const]),
    ...(hasColumn('type', 'bedrooms', 'title') ? [] : ['type' as const]),
    ...(hasColumn('rent') ? [] : ['rent' as const]),
  ];
}
