import type { SavedListing, SavedListingList } from '@house-hunting/domain/search/saved-search-schemas';
import useSWR from 'swr';
import { useStore } from 'zustand';
import type { ApiClient } from './api-client';
import { useApiClient } from './api-context';
import { ignoreError } from './ignore-error';
import { toCacheKey, type QueryKey } from './query-key';
import type { ViewerState } from './session-state';
import type { LocalSavedStore } from './storage/local-saved-listings';
import { useViewerState } from './viewer-context';

export function getSavedListingsKey({ status }: ViewerState): QueryKey {
  return status === 'guest' ? ['guestSavedListings'] : ['savedListings'];
}

/** Updates the stored copies. A listing that the server omits was deleted, and stays in the list as unavailable. */
async function refreshLocalListings(apiClient: ApiClient, store: LocalSavedStore): Promise<void> {
  const listingIds = store.getState().savedListings.map(({ id }) => id);
  if (listingIds.length === 0) return;

  const { savedListings: currentListings } = await apiClient.listListingSummaries(listingIds);
  const savedListings = store.getState().savedListings.map((listing): SavedListing => {
    if (!listingIds.includes(listing.id)) return listing;
    const currentListing = currentListings.find(({ id }) => id === listing.id);
    return currentListing ?? { ...listing, availability: 'unavailable', isUnderReview: false };
  });
  await store.saveState({ savedListings }).catch(ignoreError);
}

/** Gives the account's list. A guest has none, so her query only refreshes the listings on the phone. */
export async function fetchSavedListings(apiClient: ApiClient, state: ViewerState): Promise<SavedListingList> {
  if (state.status === 'signed_in') return apiClient.listSavedListings();
  await refreshLocalListings(apiClient, state.storage.localSavedStore);
  return { savedListings: [] };
}

/** Subscribes to the cached list without revalidating it, because every card calls this. */
export function useSavedListing(listingId: string): SavedListing | undefined {
  const state = useViewerState();
  const apiClient = useApiClient();
  const isListing = ({ id }: SavedListing): boolean => id === listingId;
  const localListing = useStore(state.storage.localSavedStore, ({ savedListings }) => savedListings.find(isListing));
  const { data } = useSWR(toCacheKey(getSavedListingsKey(state)), () => fetchSavedListings(apiClient, state), {
    revalidateIfStale: false,
  });
  return localListing ?? data?.savedListings.find(isListing);
}
