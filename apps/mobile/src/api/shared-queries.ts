import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import type { UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { NotificationPage } from '@house-hunting/domain/notifications/notification-schemas';
import type { SavedListingList, SearchAlertList } from '@house-hunting/domain/search/saved-search-schemas';
import type { AppSettings } from '@house-hunting/domain/settings/settings-schemas';
import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';
import useSWR from 'swr';
import { useStore } from 'zustand';
import { useApiClient } from './api-context';
import { toCacheKey } from './query-key';
import { fetchSavedListings, getSavedListingsKey } from './saved-listing-queries';
import { prependListings } from './storage/local-saved-listings';
import { useApiQuery, type ApiQuery, type MutableQuery } from './use-api-query';
import { usePagedQuery, type PagedQuery } from './use-paged-query';
import { useIsGuest, useSignedInState, useViewerState } from './viewer-context';

// The queries that several features use. Those of bookings are in booking-queries.ts.

/** Includes role changes and suspensions since sign-in. Undefined for a guest. */
export function useOptionalUser(): User | undefined {
  const state = useViewerState();
  const user = state.status === 'signed_in' ? state.user : undefined;
  return useApiQuery(user ? ['account'] : null, (apiClient) => apiClient.getAccount()).data ?? user;
}

export function useCurrentUser(): User {
  const { user } = useSignedInState();
  return useOptionalUser() ?? user;
}

export function useAppSettings(): AppSettings | undefined {
  const apiClient = useApiClient();
  return useSWR(toCacheKey(['settings']), () => apiClient.getAppSettings(), {
    dedupingInterval: 10 * millisecondsInMinute,
  }).data;
}

export function useListing(listingId: string): MutableQuery<Listing> {
  return useApiQuery(['listing', listingId], (apiClient) => apiClient.getListing(listingId));
}

/** The current contacts and pin, for the listing's owner or a verifier. They are not stored on the phone. */
export function useCurrentDetails({ id, version }: Pick<Listing, 'id' | 'version'>): ApiQuery<UnlockedListing> {
  return useApiQuery(['currentDetails', id, version], (apiClient) => apiClient.getUnlockedListing(id));
}

/** Fetches nothing for a guest. */
export function useNotifications(): PagedQuery<NotificationPage> {
  return usePagedQuery(
    useIsGuest() ? null : ['notifications'],
    (apiClient, cursor) => apiClient.listNotifications(cursor),
    {
      staleAfterMs: millisecondsInMinute,
    },
  );
}

/** The listings that only this phone has, then the account's. */
export function useSavedListings(): ApiQuery<SavedListingList> {
  const state = useViewerState();
  const localListings = useStore(state.storage.localSavedStore).savedListings;
  const query = useApiQuery(getSavedListingsKey(state), (apiClient) => fetchSavedListings(apiClient, state), {
    staleAfterMs: 5 * millisecondsInMinute,
  });
  const data = useMemo(
    () =>
      localListings.length > 0
        ? { savedListings: prependListings(localListings, query.data?.savedListings ?? []) }
        : query.data,
    [localListings, query.data],
  );
  return { ...query, data };
}

/** Fetches nothing for a guest. */
export function useSearchAlerts(): MutableQuery<SearchAlertList> {
  return useApiQuery(useIsGuest() ? null : ['searchAlerts'], (apiClient) => apiClient.listSearchAlerts());
}
