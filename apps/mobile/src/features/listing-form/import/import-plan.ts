import type { ImportBuilding, ImportPreview, ImportRow } from '@house-hunting/domain/imports/import-preview-schemas';
import type { ImportedDraft } from '../../../api/storage/listing-drafts';
import { copyBuildingDetails } from './building-details';
import { createRowDraft, updateRowDraft } from './row-drafts';

export interface PlannedRow {
  row: ImportRow;
  building: ImportBuilding;
  /** Unlike `row.status`, it takes this phone's drafts into account. */
  status: ImportRow['status'];
  /** What saving stores for the row. */
  draft?: ImportedDraft;
  previousDraft?: ImportedDraft;
}

export interface ImportPlan {
  rows: PlannedRow[];
  /** Drafts whose row already has a listing, after a lost response or a submission from another phone. */
  obsoleteDrafts: ImportedDraft[];
  /** Listings and drafts of earlier imports that no row names. They stay unchanged. */
  missingItems: { id: string; title: string }[];
}

/** Combines the server's preview with the drafts of earlier imports. It stores nothing. */
export function planImport(preview: ImportPreview, drafts: ImportedDraft[], createUuid: () => string): ImportPlan {
  const draftsByKey = new Map(drafts.map((draft) => [draft.importedRow.importKey, draft]));
  const draftsByBuilding = new Map(drafts.map((draft) => [draft.importedRow.buildingKey, draft]));

  function planRow(row: ImportRow): PlannedRow {
    const { status, importKey, buildingIndex } = row;
    const building = preview.buildings[buildingIndex];
    if (!building) throw new Error(`Preview lacks a building: buildingIndex=${buildingIndex}`);
    if (importKey === undefined || row.listing || status === 'faulty') return { row, building, status };

    const previousDraft = draftsByKey.get(importKey);
    if (previousDraft) {
      const draft = updateRowDraft(previousDraft, row, building);
      const isChanged = draft.values !== previousDraft.values;
      return { row, building, status: isChanged ? 'updated' : 'unchanged', draft, previousDraft };
    }
    if (status !== 'new') return { row, building, status };

    const draft = createRowDraft(createUuid(), importKey, row, building);
    const buildingDraft = draftsByBuilding.get(building.key);
    const values = buildingDraft ? copyBuildingDetails(draft.values, buildingDraft.values) : draft.values;
    return { row, building, status, draft: { ...draft, values } };
  }

  const rowsByKey = new Map(preview.rows.map((row) => [row.importKey, row]));
  const missingDrafts = drafts.filter(({ importedRow }) => !rowsByKey.has(importedRow.importKey));
  return {
    rows: preview.rows.map(planRow),
    obsoleteDrafts: drafts.filter(({ importedRow }) => rowsByKey.get(importedRow.importKey)?.listing),
    missingItems: [
      ...preview.missingListings,
      ...missingDrafts.map(({ listingId, values }) => ({ id: listingId, title: values.title })),
    ],
  };
}
