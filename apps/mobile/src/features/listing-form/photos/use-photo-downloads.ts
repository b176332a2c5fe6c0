import { getSizedPhotoUrl } from '@house-hunting/domain/photos/photo-schemas';
import { useEffect, useEffectEvent } from 'react';
import { useIsOffline } from '../../../api/api-context';
import { ignoreError } from '../../../api/ignore-error';
import { findDraft, type ListingDraft } from '../../../api/storage/listing-drafts';
import { useSignedInState } from '../../../api/viewer-context';
import { useDevice } from '../../../device/device-context';
import type { DraftPhotos } from './use-draft-photos';

/**
 * Copies a duplicate's photos to the phone, because the server deletes them 7 days after the original stops using
 * them. `storeDraft` runs first, so that a download that outlives the form still reaches the draft.
 */
export function usePhotoDownloads(
  { listingId, original }: ListingDraft,
  { getPhotos, setPhotos }: DraftPhotos,
  storeDraft: () => Promise<void>,
): void {
  const device = useDevice();
  const isOffline = useIsOffline();
  const { draftStore } = useSignedInState().storage;

  function needsCopy(photoId: string): boolean {
    const storedPhotos = findDraft(draftStore, listingId)?.values.photos ?? [];
    return storedPhotos.some(({ id, photoKey }) => id === photoId && photoKey === undefined);
  }

  async function downloadPhoto(photoId: string, url: string): Promise<void> {
    const photoKey = await device.photos.downloadPhoto(getSizedPhotoUrl(url, 'large'));
    if (!needsCopy(photoId)) return device.photos.deletePhoto(photoKey);
    return setPhotos((photos) => photos.map((photo) => (photo.id === photoId ? { ...photo, photoKey } : photo)));
  }

  const downloadMissingPhotos = useEffectEvent(async () => {
    if (original || getPhotos().every((photo) => photo.photoKey !== undefined)) return;
    await storeDraft();
    for (const { id, upload } of getPhotos()) {
      // A failed download is tried again when the phone reconnects or the draft is reopened.
      if (upload && needsCopy(id)) await downloadPhoto(id, upload.url).catch(ignoreError);
    }
  });
  useEffect(() => {
    if (!isOffline) downloadMissingPhotos();
  }, [isOffline]);
}
