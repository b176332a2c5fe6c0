import type { SavedListingList } from '@house-hunting/domain/search/saved-search-schemas';
import { useEffect } from 'react';
import { useSWRConfig } from 'swr';
import { useStore } from 'zustand';
import { useApiClient, useIsOffline } from './api-context';
import { hasErrorCode } from './api-error';
import { ignoreError } from './ignore-error';
import { toCacheKey } from './query-key';
import type { SignedInState } from './session-state';
import { deleteUnsentNote, getUnsentNote } from './storage/unsent-notes';

const RETRY_INTERVAL_MS = 60_000;

function replaceNote(list: SavedListingList, listingId: string, note: string): SavedListingList {
  return { savedListings: list.savedListings.map((saved) => (saved.id === listingId ? { ...saved, note } : saved)) };
}

/** Sends each unsent note to the server. Retries on reconnection and every minute. */
export function SavedNoteSync({ state }: { state: SignedInState }): null {
  const { requestQueue } = state;
  const { unsentNoteStore, cache } = state.storage;
  const apiClient = useApiClient();
  const isOffline = useIsOffline();
  const { mutate } = useSWRConfig();
  const { notesByListingId } = useStore(unsentNoteStore);

  useEffect(() => {
    const listingIds = Object.keys(notesByListingId);
    if (isOffline || listingIds.length === 0) return undefined;

    // Reads the note when its turn comes, because an earlier request may have sent it or removed the listing.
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

    function sendNotes(): void {
      for (const id of listingIds) requestQueue.enqueueRequest(id, () => sendNote(id)).catch(ignoreError);
    }

    sendNotes();
    const timer = setInterval(sendNotes, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiClient, cache, isOffline, mutate, notesByListingId, requestQueue, unsentNoteStore]);

  return null;
}
