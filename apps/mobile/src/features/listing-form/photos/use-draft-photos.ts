import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { ignoreError } from '../../../api/ignore-error';
import { findDraft, saveDraft, type DraftPhoto, type ListingDraft } from '../../../api/storage/listing-drafts';
import { useSignedInState } from '../../../api/viewer-context';

export interface DraftPhotos {
  photos: DraftPhoto[];
  /** Includes the changes since the last render. */
  getPhotos(): DraftPhoto[];
  setPhotos(update: (photos: DraftPhoto[]) => DraftPhoto[]): void;
}

/** A stored draft owns its photos, so that a resize, upload or download that outlives the form still reaches it. */
export function useDraftPhotos({ listingId, values }: ListingDraft): DraftPhotos {
  const { draftStore } = useSignedInState().storage;
  const [photoStore] = useState(() => createStore(() => ({ photos: values.photos })));

  useEffect(
    () =>
      draftStore.subscribe(() => {
        const storedDraft = findDraft(draftStore, listingId);
        if (storedDraft) photoStore.setState({ photos: storedDraft.values.photos });
      }),
    [draftStore, photoStore, listingId],
  );

  return {
    photos: useStore(photoStore, (state) => state.photos),
    getPhotos: () => (findDraft(draftStore, listingId)?.values ?? photoStore.getState()).photos,
    setPhotos(update) {
      const storedDraft = findDraft(draftStore, listingId);
      const photos = update((storedDraft?.values ?? photoStore.getState()).photos);
      photoStore.setState({ photos });
      if (storedDraft)
        saveDraft(draftStore, { ...storedDraft, values: { ...storedDraft.values, photos } }).catch(ignoreError);
    },
  };
}
