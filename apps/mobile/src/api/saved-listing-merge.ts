import { MAX_SAVED_LISTING_COUNT } from '@house-hunting/domain/search/saved-search-schemas';
import { useEffect } from 'react';
import { useSWRConfig } from 'swr';
import { useStore } from 'zustand';
import { useToast } from '../ui/toast';
import { useApiClient, useIsOffline } from './api-context';
import { ignoreError } from './ignore-error';
import { toCacheKey } from './query-key';
import type { SignedInState } from './session-state';
import { deleteLocalListings } from './storage/local-saved-listings';

export const MERGE_QUEUE_KEY = 'savedListingMerge';
const RETRY_INTERVAL_MS = 60_000;

/** Adds the listings that the user saved as a guest to the account. Retries on reconnection and every minute. */
export function SavedListingMerge({ state }: { state: SignedInState }): null {
  const { requestQueue } = state;
  const { localSavedStore, cache } = state.storage;
  const apiClient = useApiClient();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const { mutate } = useSWRConfig();
  const hasLocalListings = useStore(localSavedStore, ({ savedListings }) => savedListings.length > 0);

  useEffect(() => {
    if (isOffline || !hasLocalListings) return undefined;

    // Reads the listings when its turn comes, because an earlier request may have merged them.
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

    const enqueueMerge = (): Promise<unknown> =>
      requestQueue.enqueueRequest(MERGE_QUEUE_KEY, mergeListings).catch(ignoreError);
    enqueueMerge();
    const timer = setInterval(enqueueMerge, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiClient, cache, hasLocalListings, isOffline, localSavedStore, mutate, requestQueue, showToast]);

  return null;
}
