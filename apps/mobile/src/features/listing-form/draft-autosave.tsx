import { useFormikContext } from 'formik';
import CheckIcon from 'lucide-react-native/icons/check';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import { useTranslation } from 'react-i18next';
import { deleteDraft, saveDraft, type ListingDraft, type ListingFormValues } from '../../api/storage/listing-drafts';
import { useSignedInState } from '../../api/viewer-context';
import { useDevice } from '../../device/device-context';
import { useOnBackground } from '../../device/use-on-background';
import { IconText } from '../../ui/icon-text';
import { COMPACT_MAX_FONT_SCALE } from '../../ui/tokens';
import type { FieldValues } from './form-validation';
import { useBuildingSharing } from './import/building-details';
import type { DraftPhotos } from './photos/use-draft-photos';

const AUTOSAVE_DELAY_MS = 400;

interface DraftAutosaveProps {
  /** Everything except the values that Formik holds. */
  draft: Omit<ListingDraft, 'values'>;
  draftPhotos: DraftPhotos;
  /** A form with these values holds nothing to store. */
  unchangedValues: ListingFormValues;
  /** Returns true once the listing is saved on the server, after which no draft may be written. */
  isSubmitted(): boolean;
}

/** Stores the form as a draft whenever it changes and when it closes, and shows whether that worked. */
export function DraftAutosave({
  draft,
  draftPhotos,
  unchangedValues,
  isSubmitted,
}: DraftAutosaveProps): ReactElement | null {
  const { t } = useTranslation();
  const device = useDevice();
  const { draftStore } = useSignedInState().storage;
  const { values: fieldValues } = useFormikContext<FieldValues>();
  const [status, setStatus] = useState<'unchanged' | 'saved' | 'failed'>('unchanged');

  async function writeDraft(): Promise<void> {
    if (isSubmitted()) return;
    const values = { ...fieldValues, photos: draftPhotos.getPhotos() };
    const isPickerOpen = draftStore.getState().pickerListingId === draft.listingId;
    const isUnchanged = !isPickerOpen && isEqual(values, unchangedValues);
    try {
      await (isUnchanged
        ? deleteDraft(draftStore, device.photos, draft.listingId)
        : saveDraft(draftStore, { ...draft, values }));
      setStatus(isUnchanged ? 'unchanged' : 'saved');
    } catch {
      setStatus('failed');
    }
  }

  const writeLatestDraft = useEffectEvent(writeDraft);
  useEffect(() => {
    const timer = setTimeout(() => writeLatestDraft(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [fieldValues, draftPhotos.photos, draft.stepIndex, draft.original]);
  useEffect(() => () => void writeLatestDraft(), []);
  useOnBackground(writeDraft);
  useBuildingSharing(draft, fieldValues);

  if (status === 'failed')
    return (
      <IconText maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} icon={CircleAlertIcon} color="error">
        {t('listingForm.draftNotSaved')}
      </IconText>
    );
  return status === 'saved' ? (
    <IconText maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} icon={CheckIcon} color="textSecondary">
      {t('listingForm.draftSaved')}
    </IconText>
  ) : null;
}
