import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { BookingStatus } from '@house-hunting/domain/bookings/booking-enums';
import type { Booking, BookingPage } from '@house-hunting/domain/bookings/booking-schemas';
import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import type { UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { NotificationPage } from '@house-hunting/domain/notifications/notification-schemas';
import type { SavedListingList, SearchAlertList } from '@house-hunting/domain/search/saved-search-schemas';
import type { AppSettings } from '@house-hunting/domain/settings/settings-schemas';
import { millisecondsInMinute } from 'date-fns/constants';
import useSWR from 'swr';
import { useApiClient } from './api-context';
import { hasErrorCode } from './api-error';
import { useSignedInState } from './signed-in-provider';
import { toCacheKey, useApiQuery, type ApiQuery, type MutableQuery, type QueryOptions } from './use-api-query';
import { usePagedQuery, type PagedQuery } from './use-paged-query';
import { useHasPassed } from './use-server-time';

// The queries that several features use.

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

/** The contacts and pin that a booking unlocks. An expired booking has no pin, even if the cache still holds one. */
export function useBookedDetails({
  id,
  listingId,
  status,
}: Pick<Booking, 'id' | 'listingId' | 'status'>): ApiQuery<UnlockedListing> {
  const hasExpired = useHasPassed(useListedBooking(id)?.expiresAt) || status === 'expired';
  const isUnlocked = status === 'paid' || status === 'expired';
  const query = useApiQuery(isUnlocked ? ['bookedDetails', id] : null, (apiClient) =>
    // A refusal becomes data, so that it overwrites the contacts in the cache.
    apiClient.getUnlockedListing(listingId, id).catch((error: unknown) => {
      if (hasErrorCode(error, 'forbidden')) return { contacts: [] };
      throw error;
    }),
  );

  return hasExpired && query.data ? { ...query, data: { contacts: query.data.contacts } } : query;
}

export function useBookings(options?: QueryOptions<BookingPage[]>): PagedQuery<BookingPage> {
  return usePagedQuery(['bookings'], (apiClient, cursor) => apiClient.listBookings(cursor), options);
}

function useListedBooking(bookingId: string): Booking | undefined {
  const { data: pages } = useBookings({ revalidateIfStale: false });
  return pages?.flatMap((page) => page.bookings).find((booking) => booking.id === bookingId);
}

/** A booking's status only moves forward in this order. */
const STATUS_ORDER: BookingStatus[] = [
  'initiated',
  'awaiting_pin',
  'failed',
  'paid',
  'expired',
  'disputed',
  'refunded',
];

function getStatusRank(booking: Booking | undefined): number {
  return booking ? STATUS_ORDER.indexOf(booking.status) : -1;
}

/** Uses the copy in My Bookings when that is the only cached one, or the newer one. */
export function useBooking(bookingId: string): MutableQuery<Booking> {
  const query = useApiQuery(['booking', bookingId], (apiClient) => apiClient.getBooking(bookingId));
  const listedBooking = useListedBooking(bookingId);
  return { ...query, data: getStatusRank(listedBooking) > getStatusRank(query.data) ? listedBooking : query.data };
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
