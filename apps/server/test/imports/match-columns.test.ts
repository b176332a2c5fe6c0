import { expect, it } from 'vitest';
import { listMissingFields, matchColumns } from '../../src/modules/imports/rows/match-columns.ts';
import { toSheetRows } from './preview-lines.ts';

function listFields(lines, assignments) {
  return matchColumns(toSheetRows(lines), assignments).columns.map(({ field }) => field);
}

it.each([
  ['PROPERTY NAME,House type,Monthly Rent (KSh),No. of vacant units', ['building', 'type', 'rent', 'vacantUnits']],
  ['Jina la jengo,Aina,Kodi kwa mwezi,Wazi', ['building', 'type', 'rent', 'vacantUnits']],
  ['Landlord,Phone,Caretaker,Phone', ['landlordName', 'landlordPhone', 'caretakerName', 'caretakerPhone']],
  ['Building,Type,Tenant,Phone', ['building', 'type', null, null]],
  ['Building,Rent,Contact person,Phone', ['building', 'rent', null, null]],
  ['No.,Building,Rent,Units', [null, 'building', 'rent', null]],
  ['Building,Amount,Rent', ['building', null, 'rent']],
  ['Building,Type,Rent,Rent', ['building', 'type', null, null]],
  ['Building,Type,Rent per year', ['building', 'type', null]],
])('matches the headers %s', (header, expectedFields) => {
  expect(listFields([header])).toEqual(expectedFields);
});

it('finds known headers below title rows', () => {
  expect(listFields(['Vacancies', 'Agent,Grace', 'Building,Type,Rent'])).toEqual(['building', 'type', 'rent']);
});

it('finds unknown headers below a title row, with sample values', () => {
  const { columns } = matchColumns(toSheetRows(['January', 'Blk,Kind,Pesa', 'Acacia,1br,9000']));

  expect(columns[2]).toEqual({ index: 2, header: 'Pesa', field: null, sampleValues: ['9000'] });
});

it('moves a field to the column that is assigned to it', () => {
  expect(listFields(['Building,Rent,New'], [{ columnIndex: 2, field: 'rent' }])).toEqual(['building', null, 'rent']);
});

it('lists the required fields that have no column', () => {
  const { columns } = matchColumns(toSheetRows(['Ref,Area']));

  expect(listMissingFields(columns)).toEqual(['type', 'rent']);
});
