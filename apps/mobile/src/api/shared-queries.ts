import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import type { UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { NotificationPage } from '@house-hunting/domain/notifications/notification-schemas';
import type { SavedListingList, SearchAlertList } from '@house-hunting/domain/search/saved-search-schemas';
import type { AppSettings } from '@house-hunting/domain/settings/settings-schemas';
import { millisecondsInMinute } from 'date-fns/constants';
import useSWR from 'swr';
import { useApiClient } from './api-context';
import { toCacheKey } from './query-key';
import { useSignedInState } from './signed-in-provider';
import { useApiQuery, type ApiQuery, type MutableQuery } from './use-api-query';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

// The queries that several features use. Those of bookings are in booking-queries.ts.

/** Includes role changes and suspensions since sign-in. */
export function useCurrentUser(): User {
  const { user } = useSignedInState();
  return useApiQuery(['account'], (apiClient) => apiClient.getAccount()).data ?? user;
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

export function useNotifications(): PagedQuery<NotificationPage> {
  return usePagedQuery(['notifications'], (apiClient, cursor) => apiClient.listNotifications(cursor), {
    staleAfterMs: millisecondsInMinute,
  });
}

export function useSavedListings(): MutableQuery<SavedListingList> {
  return useApiQuery(['savedListings'], (apiClient) => apiClient.listSavedListings(), {
    staleAfterMs: 5 * millisecondsInMinute,
  });
}

export function useSearchAlerts(): MutableQuery<SearchAlertList> {
  return useApiQuery(['searchAlerts'], (apiClient) => apiClient.listSearchAlerts());
}
