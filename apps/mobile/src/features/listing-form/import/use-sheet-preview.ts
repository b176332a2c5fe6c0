import { MAX_IMPORT_BYTES } from '@house-hunting/domain/imports/import-limits';
import type { ImportOptions } from '@house-hunting/domain/imports/import-option-schemas';
import type { ImportColumn, ImportPreview } from '@house-hunting/domain/imports/import-preview-schemas';
import { useState } from 'react';
import isEqual from 'react-fast-compare';
import { useApiClient } from '../../../api/api-context';
import { ApiError } from '../../../api/api-error';
import type { Preferences } from '../../../api/storage/preferences';
import { usePreference, useSetPreferences } from '../../../api/use-preferences';
import type { PickedFile } from '../../../device/device';

type Assignments = NonNullable<ImportOptions['assignments']>;

export interface LoadedSheet {
  fileName: string | undefined;
  bytes: ArrayBuffer;
  options: ImportOptions;
  preview: ImportPreview;
}

interface SheetPreview {
  sheet: LoadedSheet | undefined;
  readFile(file: PickedFile): Promise<void>;
  clearSheet(): void;
  /** Previews the same file again. */
  changeOptions(changes: ImportOptions): Promise<LoadedSheet>;
  /** Also remembers the assignments for the next sheet. */
  assignColumns(assignments: Assignments): Promise<LoadedSheet>;
}

function matchByHeader(columns: ImportColumn[], rememberedColumns: Preferences['importColumns'] = []): Assignments {
  return columns.flatMap(({ index, header }) => {
    const matches = rememberedColumns.filter((column) => column.header === header);
    const match = matches.find(({ columnIndex }) => columnIndex === index) ?? matches[0];
    return match ? { columnIndex: index, field: match.field } : [];
  });
}

/** Whether a required field has no column, or a column with values has never been assigned or left out. */
export function needsAssignments({ preview, options }: LoadedSheet): boolean {
  const isUndecided = ({ index, field, sampleValues }: ImportColumn): boolean =>
    field === null && sampleValues.length > 0 && !options.assignments?.some(({ columnIndex }) => columnIndex === index);
  return preview.missingFields.length > 0 || preview.columns.some(isUndecided);
}

export function useSheetPreview(): SheetPreview {
  const apiClient = useApiClient();
  const rememberedColumns = usePreference('importColumns');
  const setPreferences = useSetPreferences();
  const [sheet, setSheet] = useState<LoadedSheet>();

  async function readFile(file: PickedFile): Promise<void> {
    if (file.byteCount > MAX_IMPORT_BYTES)
      throw new ApiError('sheet_too_large', `File exceeds MAX_IMPORT_BYTES: byteCount=${file.byteCount}`);
    const bytes = await file.readBytes();

    // The headers are unknown until the server answers, so a second upload is needed only if the columns have moved.
    const previousAssignments = (rememberedColumns ?? []).map(({ columnIndex, field }) => ({ columnIndex, field }));
    const firstPreview = await apiClient.previewImport(bytes, { assignments: previousAssignments });
    const options = { assignments: matchByHeader(firstPreview.columns, rememberedColumns) };
    const isLayoutUnchanged = isEqual(options.assignments, previousAssignments);
    const preview = isLayoutUnchanged ? firstPreview : await apiClient.previewImport(bytes, options);
    setSheet({ fileName: file.name, bytes, options, preview });
  }

  async function changeOptions(changes: ImportOptions): Promise<LoadedSheet> {
    if (!sheet) throw new Error('changeOptions was called before readFile');
    const options = { ...sheet.options, ...changes };
    const changedSheet = { ...sheet, options, preview: await apiClient.previewImport(sheet.bytes, options) };
    setSheet(changedSheet);
    return changedSheet;
  }

  async function assignColumns(assignments: Assignments): Promise<LoadedSheet> {
    const changedSheet = await changeOptions({ assignments });
    const importColumns = changedSheet.preview.columns.flatMap(({ index, header }) => {
      const assignment = assignments.find(({ columnIndex }) => columnIndex === index);
      return assignment ? { ...assignment, header } : [];
    });
    setPreferences({ importColumns });
    return changedSheet;
  }

  return { sheet, readFile, clearSheet: () => setSheet(undefined), changeOptions, assignColumns };
}
