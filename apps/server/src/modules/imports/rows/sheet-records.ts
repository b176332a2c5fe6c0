import { normalizeAreaName } from '@house-hunting/domain/gazetteer/normalize-area-name';
import type { ImportField } from '@house-hunting/domain/imports/import-fields';
import { MAX_IMPORT_ROW_COUNT } from '@house-hunting/domain/imports/import-limits';
import type { ImportOptions } from '@house-hunting/domain/imports/import-option-schemas';
import type { ImportColumn } from '@house-hunting/domain/imports/import-preview-schemas';
import { HttpError } from '../../../http/http-error.ts';
import type { SheetRow } from '../files/worksheet.ts';

/** Has no entry for a blank cell. */
export type Cells = Partial<Record<ImportField, string>>;

/** A row that describes a home. */
export interface SheetRecord {
  rowNumber: number;
  cells: Cells;
}

const TOTAL_PATTERN = /^(?:(?:grand |sub[ -]?)?totals?|jumla(?: kuu)?)\W*$/i;
const TOTAL_PREFIX_PATTERN = /^(?:(?:grand |sub[ -]?)?totals?|jumla)\b|\btotals?\W*$/i;
const DITTO_PATTERN = /^(?:["”〃]|''|,,|-?do-?|ditto)$/i;
const PLACEHOLDER_PATTERN = /^(?:[-–—.?]+|n\/?a|null|tb[acd])$/i;

/** A dash in the vacant count means none. In any other column it means blank. */
function isBlank(field: ImportField, text: string): boolean {
  return text === '' || (field !== 'vacantUnits' && PLACEHOLDER_PATTERN.test(text));
}

function toCells(row: SheetRow, columns: ImportColumn[], corrections: ImportOptions['corrections'] = []): Cells {
  const texts = new Map<ImportField, string>();
  for (const { index, field } of columns) {
    if (field) texts.set(field, row.cells[index] ?? '');
  }
  for (const { rowNumber, field, value } of corrections) {
    if (rowNumber === row.rowNumber) texts.set(field, value.trim());
  }
  return Object.fromEntries([...texts].filter(([field, text]) => !isBlank(field, text)));
}

function replaceDittoMarks(cells: Cells, previousCells: Cells): Cells {
  const entries = Object.entries(cells).map(([field, text]) => [
    field,
    DITTO_PATTERN.test(text) ? previousCells[field as ImportField] : text,
  ]);
  return Object.fromEntries(entries.filter(([, text]) => text !== undefined));
}

/** "Total Heights" with a unit type is a building. */
function isTotalRow(row: SheetRow, { type, bedrooms, title }: Cells): boolean {
  const pattern = type || bedrooms || title ? TOTAL_PATTERN : TOTAL_PREFIX_PATTERN;
  return row.cells.some((text) => pattern.test(text));
}

function describesUnit({ type, bedrooms, title, rent, vacantUnits }: Cells): boolean {
  return [type, bedrooms, title, rent, vacantUnits].some(Boolean);
}

/**
 * A merged cell has its text in its first row only, so a blank building continues the one above. A row that has its
 * own area is a separate home if the area differs, or if a reference identifies it.
 */
function continuesBuilding({ building, area, reference }: Cells, previousCells: Cells): boolean {
  if (building || !previousCells.building) return false;
  if (!area) return true;
  return !reference && normalizeAreaName(area) === normalizeAreaName(previousCells.area ?? '');
}

/** Omits totals and notes. A row that only names a building is a heading, whose cells the next home takes. */
export function listSheetRecords(
  rows: SheetRow[],
  columns: ImportColumn[],
  corrections: ImportOptions['corrections'],
): SheetRecord[] {
  const records: SheetRecord[] = [];
  let headingCells: Cells = {};
  for (const row of rows) {
    const previousCells = records.at(-1)?.cells ?? {};
    let cells = replaceDittoMarks(toCells(row, columns, corrections), previousCells);
    if (isTotalRow(row, cells)) continue;
    if (!describesUnit(cells)) {
      if (cells.building) headingCells = { ...cells, reference: undefined };
      continue;
    }

    if (!cells.building || cells.building === headingCells.building) cells = { ...headingCells, ...cells };
    if (continuesBuilding(cells, previousCells))
      cells = { building: previousCells.building, area: previousCells.area, county: previousCells.county, ...cells };
    headingCells = {};
    records.push({ rowNumber: row.rowNumber, cells });
  }

  if (records.length > MAX_IMPORT_ROW_COUNT)
    throw new HttpError('sheet_too_many_rows', `rowCount=${records.length} exceeds ${MAX_IMPORT_ROW_COUNT}`);
  return records;
}
