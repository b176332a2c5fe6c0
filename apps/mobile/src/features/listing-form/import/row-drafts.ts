import type { ImportBuilding, ImportRow } from '@house-hunting/domain/imports/import-preview-schemas';
import type { ImportedDraft, ListingFormValues } from '../../../api/storage/listing-drafts';
import { formatAmountInput } from '../../../components/forms/format-amount-input';
import { EMPTY_FORM_VALUES, STEP_INDEXES, toFormContact } from '../../../components/listing/listing-form-values';
import type { FieldValues } from '../form-validation';
import { applyChangesWithTitle, suggestTitle } from '../suggested-title';
import { BUILDING_FIELD_NAMES } from './building-details';

type FieldName = keyof FieldValues;

/** Only the values that the sheet states. */
function toSheetValues({ fields }: ImportRow, building: ImportBuilding): Partial<FieldValues> {
  const { pin, areaName, county, arrivalNote, contacts } = building;
  const sheetValues: Partial<FieldValues> = {
    ...fields,
    rentKes: formatAmountInput(fields.rentKes),
    depositKes: formatAmountInput(fields.depositKes),
    monthlyChargesKes: formatAmountInput(fields.monthlyChargesKes),
    agentFeeKes: formatAmountInput(fields.agentFeeKes),
    ...pin,
    areaName,
    county,
    arrivalNote,
    contacts: contacts.length > 0 ? contacts.map(toFormContact) : undefined,
  };
  return Object.fromEntries(Object.entries(sheetValues).filter(([, value]) => value !== undefined && value !== ''));
}

/** A copy of each sheet value would double the size of a stored draft. */
function hashValue(value: unknown): number {
  const json = JSON.stringify(value) ?? '';
  let hash = 0;
  for (let index = 0; index < json.length; index += 1) hash = (hash * 31 + json.charCodeAt(index)) | 0;
  return hash;
}

function hashValues(values: Partial<FieldValues>): Record<string, number> {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, hashValue(value)]));
}

export function createRowDraft(
  listingId: string,
  importKey: string,
  row: ImportRow,
  building: ImportBuilding,
): ImportedDraft {
  const sheetValues = toSheetValues(row, building);
  const values = { ...EMPTY_FORM_VALUES, ...sheetValues };
  return {
    listingId,
    stepIndex: STEP_INDEXES.photos,
    values: { ...values, title: values.title || suggestTitle(values) },
    importedRow: {
      importKey,
      rowNumber: row.rowNumber,
      buildingKey: building.key,
      buildingName: building.name,
      sheetHashes: hashValues(sheetValues),
    },
  };
}

/**
 * Applies the cells that changed since the last import, except to building details that the lister set herself. The
 * result has the same `values` object when none applies.
 */
export function updateRowDraft(draft: ImportedDraft, row: ImportRow, building: ImportBuilding): ImportedDraft {
  const sheetValues = toSheetValues(row, building);
  const sheetHashes = hashValues(sheetValues);

  const changedNames = (Object.keys(sheetValues) as FieldName[]).filter((name) => {
    const previousHash = draft.importedRow.sheetHashes[name] ?? hashValue(EMPTY_FORM_VALUES[name]);
    const draftHash = hashValue(draft.values[name]);
    const isSetByLister = BUILDING_FIELD_NAMES.includes(name) && draftHash !== previousHash;
    return sheetHashes[name] !== previousHash && sheetHashes[name] !== draftHash && !isSetByLister;
  });
  const changes: Partial<FieldValues> = Object.fromEntries(changedNames.map((name) => [name, sheetValues[name]]));
  const changedValues: ListingFormValues = {
    ...draft.values,
    ...applyChangesWithTitle(draft.values, changes),
    ...changes,
    ...(changes.contacts && { hasContactConsent: false }),
  };
  return {
    ...draft,
    values: changedNames.length > 0 ? changedValues : draft.values,
    importedRow: {
      ...draft.importedRow,
      rowNumber: row.rowNumber,
      buildingKey: building.key,
      buildingName: building.name,
      sheetHashes: { ...draft.importedRow.sheetHashes, ...sheetHashes },
    },
  };
}
