import { MAX_PHOTO_COUNT } from '@house-hunting/domain/photos/photo-limits';
import { useEffect, useEffectEvent, useState } from 'react';
import { ignoreError } from '../../../api/ignore-error';
import { findDraft } from '../../../api/storage/listing-drafts';
import type { Action } from '../../../api/use-action';
import { useSignedInState } from '../../../api/viewer-context';
import { useToastAction } from '../../../components/actions/use-toast-action';
import type { PhotoSource } from '../../../device/device';
import { useDevice } from '../../../device/device-context';
import { useToast } from '../../../ui/toast';
import type { PhotoUploads } from './use-photo-uploads';

export interface PhotoPicker {
  pickAction: Action<[source: PhotoSource]>;
  deniedSource: PhotoSource | undefined;
  dismissDenial(): void;
}

/** `storeDraft` runs before the picker opens, because Android may kill the app while it is open. */
export function usePhotoPicker(
  listingId: string,
  { photos, setPhotos }: PhotoUploads,
  storeDraft: () => Promise<void>,
): PhotoPicker {
  const device = useDevice();
  const showToast = useToast();
  const { draftStore } = useSignedInState().storage;
  const [deniedSource, setDeniedSource] = useState<PhotoSource>();
  const freeSlotCount = MAX_PHOTO_COUNT - photos.length;

  async function addPhotos(uris: string[]): Promise<void> {
    if (uris.length > freeSlotCount)
      showToast((t) => t('listingForm.photos.limitReached', { maxCount: MAX_PHOTO_COUNT }));
    for (const uri of uris.slice(0, freeSlotCount)) {
      try {
        const photo = { id: device.createUuid(), photoKey: await device.photos.storePhoto(uri) };
        const isDraftDiscarded = findDraft(draftStore, listingId) === undefined;
        if (isDraftDiscarded) return await device.photos.deletePhoto(photo.photoKey);
        setPhotos((current) => [...current, photo]);
      } catch {
        showToast((t) => t('errors.codes.photo_invalid'));
      }
    }
  }

  function setPickerListingId(pickerListingId: string | undefined): Promise<void> {
    return draftStore.saveState({ pickerListingId }).catch(ignoreError);
  }

  /** Another form may have opened its picker while this one's photos were being stored. */
  async function finishPicking(): Promise<void> {
    if (draftStore.getState().pickerListingId === listingId) await setPickerListingId(undefined);
  }

  async function pickAndAddPhotos(source: PhotoSource): Promise<void> {
    const result = await device.photos.pickPhotos(source, freeSlotCount);
    if (result.status === 'denied') setDeniedSource(source);
    else await addPhotos(result.uris);
  }

  const pickAction = useToastAction(async (source: PhotoSource) => {
    await Promise.all([storeDraft(), setPickerListingId(listingId)]);
    await pickAndAddPhotos(source).finally(finishPicking);
  });

  const recoverPendingPhotos = useEffectEvent(async () => {
    if (draftStore.getState().pickerListingId !== listingId) return;
    await device.photos.getPendingPhotos().then(addPhotos, ignoreError);
    await finishPicking();
  });
  useEffect(() => {
    recoverPendingPhotos();
  }, []);

  return { pickAction, deniedSource, dismissDenial: () => setDeniedSource(undefined) };
}
