import type { SavedListingList } from '@house-hunting/domain/search/saved-search-schemas';
import { useCallback } from 'react';
import { useSWRConfig } from 'swr';
import { useStore } from 'zustand';
import { useApiClient } from './api-context';
import { hasErrorCode } from './api-error';
import { toCacheKey } from './query-key';
import type { SignedInState } from './session-state';
import { deleteUnsentNote, getUnsentNote } from './storage/unsent-notes';
import { useBackgroundTask } from './use-background-task';

function replaceNote(list: SavedListingList, listingId: string, note: string): SavedListingList {
  return { savedListings: list.savedListings.map((saved) => (saved.id === listingId ? { ...saved, note } : saved)) };
}

/** Sends each unsent note to the server. */
export function SavedNoteSync({ state }: { state: SignedInState }): null {
  const { requestQueue } = state;
  const { unsentNoteStore, cache } = state.storage;
  const apiClient = useApiClient();
  const { mutate } = useSWRConfig();
  const { notesByListingId } = useStore(unsentNoteStore);

  const enqueueNotes = useCallback(() => {
    // Reads the note when it is dequeued, because an earlier request may have sent it or removed the listing.
    async function sendNote(listingId: string): Promise<void> {
      const note = getUnsentNote(unsentNoteStore, listingId);
      if (note === undefined) return;

      await apiClient.setSavedNote(listingId, { note }).catch((error: unknown) => {
        if (!hasErrorCode(error, 'listing_not_found')) throw error;
      });
      await mutate<SavedListingList>(
        toCacheKey(['savedListings']),
        (list) => list && replaceNote(list, listingId, note),
      );
      // The cache is written first, so that storage holds the note at every moment.
      await cache.writeEntries();
      if (getUnsentNote(unsentNoteStore, listingId) === note) await deleteUnsentNote(unsentNoteStore, listingId);
    }

    return Promise.all(Object.keys(notesByListingId).map((id) => requestQueue.enqueueRequest(id, () => sendNote(id))));
  }, [apiClient, cache, mutate, notesByListingId, requestQueue, unsentNoteStore]);
  useBackgroundTask(enqueueNotes, Object.keys(notesByListingId).length > 0);

  return null;
}
