import type { ListingSummary } from '@house-hunting/domain/listings/listing-schemas';
import {
  comparedTermsSchema,
  MAX_SAVED_LISTING_COUNT,
  type SavedListing,
  type SavedListingList,
} from '@house-hunting/domain/search/saved-search-schemas';
import { useSWRConfig } from 'swr';
import { useApiClient } from './api-context';
import { ApiError } from './api-error';
import { ignoreError } from './ignore-error';
import { toCacheKey } from './query-key';
import { MERGE_QUEUE_KEY } from './saved-listing-merge';
import { getSavedListingsKey } from './saved-listing-queries';
import type { SignedInState } from './session-state';
import { addLocalListings, deleteLocalListings } from './storage/local-saved-listings';
import { deleteUnsentNote } from './storage/unsent-notes';
import { useViewerState } from './viewer-context';

/** `listing` has the compared terms when it comes from Listing Detail. */
function toSavedListing(listing: ListingSummary): SavedListing {
  return { availability: 'bookable', terms: comparedTermsSchema.safeParse(listing).data, ...listing };
}

/** Returns a function that saves or removes `listing`. The change shows at once, and a guest's needs no connection. */
export function useSetSaved(listing: ListingSummary): (isSaved: boolean) => Promise<void> {
  const state = useViewerState();
  const apiClient = useApiClient();
  const { mutate } = useSWRConfig();
  const { localSavedStore, unsentNoteStore } = state.storage;
  const cacheKey = toCacheKey(getSavedListingsKey(state));

  async function saveAsGuest(): Promise<void> {
    if (localSavedStore.getState().savedListings.length >= MAX_SAVED_LISTING_COUNT)
      throw new ApiError('saved_listing_limit_reached');
    await addLocalListings(localSavedStore, [toSavedListing(listing)]);
    // Loads the terms, which a comparison needs offline.
    mutate(cacheKey);
  }

  async function removeAsGuest(): Promise<void> {
    await Promise.all([
      deleteLocalListings(localSavedStore, [listing.id]),
      deleteUnsentNote(unsentNoteStore, listing.id),
    ]);
  }

  async function sendRemoval({ requestQueue }: SignedInState): Promise<void> {
    const sendRequest = (): Promise<void> => apiClient.removeSavedListing(listing.id);
    if (localSavedStore.getState().savedListings.some(({ id }) => id === listing.id)) {
      await deleteLocalListings(localSavedStore, [listing.id]);
      // A merge that is in flight would save the listing again.
      await requestQueue.enqueueRequest(MERGE_QUEUE_KEY, sendRequest);
    } else {
      await sendRequest();
    }
    await deleteUnsentNote(unsentNoteStore, listing.id).catch(ignoreError);
  }

  async function sendChange(signedInState: SignedInState, isSaved: boolean): Promise<undefined> {
    await signedInState.requestQueue.enqueueRequest(listing.id, () =>
      isSaved ? apiClient.addSavedListing(listing.id) : sendRemoval(signedInState),
    );
  }

  return async (isSaved) => {
    if (state.status === 'guest') return isSaved ? saveAsGuest() : removeAsGuest();

    function applyChange(_committed: unknown, displayed: SavedListingList | undefined): SavedListingList {
      const otherListings = displayed?.savedListings.filter(({ id }) => id !== listing.id) ?? [];
      return { savedListings: isSaved ? [toSavedListing(listing), ...otherListings] : otherListings };
    }
    await mutate<SavedListingList, undefined>(cacheKey, sendChange(state, isSaved), {
      optimisticData: applyChange,
      populateCache: false,
    });
  };
}
