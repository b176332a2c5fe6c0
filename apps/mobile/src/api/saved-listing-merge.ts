import { MAX_SAVED_LISTING_COUNT } from '@house-hunting/domain/search/saved-search-schemas';
import { useCallback } from 'react';
import { useSWRConfig } from 'swr';
import { useStore } from 'zustand';
import { useToast } from '../ui/toast';
import { useApiClient } from './api-context';
import { toCacheKey } from './query-key';
import type { SignedInState } from './session-state';
import { deleteLocalListings } from './storage/local-saved-listings';
import { useBackgroundTask } from './use-background-task';

export const MERGE_QUEUE_KEY = 'savedListingMerge';

/** Adds the listings that the user saved as a guest to the account. */
export function SavedListingMerge({ state }: { state: SignedInState }): null {
  const { requestQueue } = state;
  const { localSavedStore, cache } = state.storage;
  const apiClient = useApiClient();
  const showToast = useToast();
  const { mutate } = useSWRConfig();
  const hasLocalListings = useStore(localSavedStore, ({ savedListings }) => savedListings.length > 0);

  const enqueueMerge = useCallback(() => {
    // Reads the listings when it is dequeued, because an earlier request may have merged them.
    async function mergeListings(): Promise<void> {
      const listings = localSavedStore.getState().savedListings.slice(0, MAX_SAVED_LISTING_COUNT);
      if (listings.length === 0) return;

      const { savedListings, excessCount } = await apiClient.mergeSavedListings({
        savedListings: listings.map(({ id, note = '' }) => ({ id, note })),
      });
      await mutate(toCacheKey(['savedListings']), { savedListings }, { revalidate: false });
      // The cache is written first, so that storage holds the listings at every moment.
      await cache.writeEntries();
      if (excessCount > 0)
        showToast((t) => t('guest.mergeExcess', { count: excessCount, max: MAX_SAVED_LISTING_COUNT }));
      await deleteLocalListings(
        localSavedStore,
        listings.map(({ id }) => id),
      );
    }

    return requestQueue.enqueueRequest(MERGE_QUEUE_KEY, mergeListings);
  }, [apiClient, cache, localSavedStore, mutate, requestQueue, showToast]);
  useBackgroundTask(enqueueMerge, hasLocalListings);

  return null;
}
