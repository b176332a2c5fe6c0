import Papa from 'papaparse';
import { previewRows } from '../../src/modules/imports/preview-rows.ts';
import { matchColumns } from '../../src/modules/imports/rows/match-columns.ts';
import { listSheetRecords } from '../../src/modules/imports/rows/sheet-records.ts';

export function toSheetRows(lines) {
  const { data } = Papa.parse(lines.join('\n'), { delimiter: ',' });
  return data.map((cells, index) => ({ rowNumber: index + 1, cells }));
}

/** Previews CSV lines without a server or a reader process. */
export function previewLines(lines, { listings = [], corrections, excludedRowNumbers, language = 'en' } = {}) {
  const { columns, dataRows } = matchColumns(toSheetRows(lines));
  return previewRows({
    records: listSheetRecords(dataRows, columns, corrections),
    excludedRowNumbers: new Set(excludedRowNumbers),
    listings,
    language,
    publicUrl: 'https://example.com',
  });
}
