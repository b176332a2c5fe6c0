import { randomUUID } from 'node:crypto';
import { planImport } from '../src/features/listing-form/import/import-plan';

export const PIN = { lat: -1.2, lng: 36.78 };
const CARETAKER = { name: 'Joseph Mwangi', role: 'caretaker', phone: '+254700000101' };

export function createBuilding(overrides = {}) {
  return {
    key: 'acacia',
    name: 'Acacia Court',
    areaName: 'Ruaka',
    county: 'Kiambu',
    contacts: [CARETAKER],
    ...overrides,
  };
}

export function createNewRow(rowNumber: number, fields = {}) {
  return {
    rowNumber,
    status: 'new',
    importKey: `key-${rowNumber}`,
    buildingIndex: 0,
    fields: { type: 'apartment', bedrooms: rowNumber, rentKes: 20_000, vacantUnitCount: 2, ...fields },
  };
}

export function createUpdatedRow(rowNumber: number) {
  const listingId = `listing-${rowNumber}`;
  return {
    ...createNewRow(rowNumber),
    status: 'updated',
    listing: { id: listingId, title: `Flat ${rowNumber}`, rentKes: 18_000, vacantUnitCount: 2 },
    changedFields: ['rentKes'],
    update: { listingId, expectedState: 'state', rentKes: 20_000 },
  };
}

export function createImportPreview(overrides = {}) {
  return {
    worksheetNames: [],
    worksheetIndex: 0,
    columns: [],
    missingFields: [],
    buildings: [createBuilding()],
    rows: [createNewRow(2)],
    missingListings: [],
    ...overrides,
  };
}

/** The drafts that a first import of this preview stores. */
export function createImportedDrafts(previewOverrides = {}) {
  return planImport(createImportPreview(previewOverrides), [], randomUUID).rows.map(({ draft }) => draft);
}

export function changeDraftValues(draft, changes) {
  return { ...draft, values: { ...draft.values, ...changes } };
}
