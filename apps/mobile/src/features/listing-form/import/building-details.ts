import { useEffect, useEffectEvent, useRef } from 'react';
import isEqual from 'react-fast-compare';
import { ignoreError } from '../../../api/ignore-error';
import { isImportedDraft, type ListingDraft, type ListingFormValues } from '../../../api/storage/listing-drafts';
import { useSignedInState } from '../../../api/viewer-context';
import { useOnBackground } from '../../../device/use-on-background';
import type { FieldValues } from '../form-validation';
import { applyChangesWithTitle } from '../suggested-title';
import { hasContact } from './draft-gaps';

const SHARED_GROUPS: { fieldNames: (keyof FieldValues)[]; isSet(values: FieldValues): boolean }[] = [
  { fieldNames: ['lat', 'lng', 'areaName', 'county'], isSet: ({ lat }) => lat !== null },
  { fieldNames: ['arrivalNote'], isSet: ({ arrivalNote }) => arrivalNote.trim() !== '' },
  { fieldNames: ['contacts', 'hasContactConsent'], isSet: hasContact },
];

export const BUILDING_FIELD_NAMES = SHARED_GROUPS.flatMap(({ fieldNames }) => fieldNames);

/**
 * Copies the pin, arrival note and contacts of `source` where `target` has none, or still has those of
 * `previousSource`. Returns `target` itself when nothing changes.
 */
export function copyBuildingDetails(
  target: ListingFormValues,
  source: FieldValues,
  previousSource: FieldValues = source,
): ListingFormValues {
  const changedNames = SHARED_GROUPS.filter(
    ({ fieldNames, isSet }) =>
      fieldNames.some((name) => !isEqual(target[name], source[name])) &&
      isSet(source) &&
      (fieldNames.every((name) => isEqual(target[name], previousSource[name])) || !isSet(target)),
  ).flatMap(({ fieldNames }) => fieldNames);
  if (changedNames.length === 0) return target;

  const changes = Object.fromEntries(changedNames.map((name) => [name, source[name]]));
  return { ...target, ...applyChangesWithTitle(target, changes) };
}

/** When the form of an imported draft closes or enters the background, the building's other drafts get its details. */
export function useBuildingSharing(
  { listingId, importedRow }: Omit<ListingDraft, 'values'>,
  values: FieldValues,
): void {
  const { draftStore } = useSignedInState().storage;
  const sharedValuesRef = useRef(values);

  function shareDetails(): void {
    if (!importedRow) return;
    const drafts = draftStore.getState().drafts.map((draft) => {
      if (!isImportedDraft(draft) || draft.listingId === listingId) return draft;
      if (draft.importedRow.buildingKey !== importedRow.buildingKey) return draft;
      const sharedValues = copyBuildingDetails(draft.values, values, sharedValuesRef.current);
      return sharedValues === draft.values ? draft : { ...draft, values: sharedValues };
    });
    // A half-typed contact or a removed pin was not shared, so the other drafts still have the earlier one.
    const sharedNames = SHARED_GROUPS.filter(({ isSet }) => isSet(values)).flatMap(({ fieldNames }) => fieldNames);
    const sharedEntries = sharedNames.map((name) => [name, values[name]]);
    sharedValuesRef.current = { ...sharedValuesRef.current, ...Object.fromEntries(sharedEntries) };
    draftStore.saveState({ drafts }).catch(ignoreError);
  }

  const shareLatestDetails = useEffectEvent(shareDetails);
  useEffect(() => () => shareLatestDetails(), []);
  useOnBackground(shareDetails);
}
