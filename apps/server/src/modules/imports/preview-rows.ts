import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Language } from '@house-hunting/domain/i18n/languages';
import type { ImportedListing, ImportPreview, ImportRow } from '@house-hunting/domain/imports/import-preview-schemas';
import { toListingPreview } from '../listings/listing-mappers.ts';
import { compareRow } from './compare-row.ts';
import { groupRowsByBuilding, mergeBuilding } from './group-buildings.ts';
import type { ImportedListingRow } from './import-repository.ts';
import { parseRow, type ParsedRow } from './rows/parse-row.ts';
import type { SheetRecord } from './rows/sheet-records.ts';
import { getVacantUnitCount } from './update-rules.ts';

interface PreviewInput {
  records: SheetRecord[];
  excludedRowNumbers: Set<number>;
  listings: ImportedListingRow[];
  language: Language;
  publicUrl: string;
}

// Each query of a payment callback can wait for one batch, and an item takes up to 2 ms.
const ITEMS_PER_BATCH = 4;

async function mapInBatches<Item, Result>(
  items: Item[],
  transform: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (index % ITEMS_PER_BATCH === 0) await yieldToEventLoop();
    results.push(transform(item, index));
  }
  return results;
}

/** Every row that shares an `importKey` is faulty, because any of them could be the outdated one. */
function addDuplicateFaults(rows: ParsedRow[]): void {
  for (const [importKey, [first, second, ...others]] of Map.groupBy(rows, (row) => row.importKey)) {
    if (!importKey || !first || !second) continue;
    for (const row of [first, second, ...others]) {
      const { rowNumber: otherRowNumber } = row === first ? second : first;
      row.faults.push({ code: 'duplicate_row', field: 'reference', otherRowNumber });
    }
  }
}

function toImportedListing(listing: ImportedListingRow, publicUrl: string): ImportedListing {
  const { title, rentKes, photoUrls } = toListingPreview(listing, publicUrl);
  return { id: listing.id, title, rentKes, vacantUnitCount: getVacantUnitCount(listing), photoUrl: photoUrls[0] };
}

export async function previewRows(
  input: PreviewInput,
): Promise<Pick<ImportPreview, 'buildings' | 'rows' | 'missingListings'>> {
  const { records, excludedRowNumbers, listings, language, publicUrl } = input;
  const hasVacantCounts = records.some(({ cells }) => cells.vacantUnits);
  const parsedRows = await mapInBatches(records, (record) => parseRow(record, hasVacantCounts, language));
  const isIncluded = ({ rowNumber }: ParsedRow): boolean => !excludedRowNumbers.has(rowNumber);
  addDuplicateFaults(parsedRows.filter(isIncluded));

  const listingsByKey = new Map(listings.map((listing) => [listing.importKey, listing]));
  const findListing = ({ importKey }: ParsedRow): ImportedListingRow | undefined => listingsByKey.get(importKey ?? '');

  function toImportRow(row: ParsedRow, buildingIndex: number): ImportRow {
    const listing = findListing(row);
    const comparison = compareRow(row, listing);
    return {
      rowNumber: row.rowNumber,
      importKey: row.importKey,
      buildingIndex,
      listing: listing && toImportedListing(listing, publicUrl),
      // Only a new row saves the values that the warnings concern.
      warnings: comparison.status === 'new' && row.warnings.length > 0 ? row.warnings : undefined,
      ...comparison,
    };
  }

  // An excluded row still supplies its building's values.
  const groups = [...groupRowsByBuilding(parsedRows)].filter(([, rows]) => rows.some(isIncluded));
  const buildings = await mapInBatches(groups, ([key, rows]) =>
    mergeBuilding(key, rows, rows.map(findListing).find(Boolean)),
  );
  const rows = groups.flatMap(([, groupRows], index) =>
    groupRows.filter(isIncluded).map((row) => toImportRow(row, index)),
  );
  const namedListings = new Set(parsedRows.map(findListing));
  return {
    buildings,
    rows: rows.toSorted((first, second) => first.rowNumber - second.rowNumber),
    missingListings: listings
      .filter((listing) => listing.status !== 'let' && !namedListings.has(listing))
      .map((listing) => toImportedListing(listing, publicUrl)),
  };
}
