import type { BookingStatus } from '@house-hunting/domain/bookings/booking-enums';
import type { Booking, BookingPage } from '@house-hunting/domain/bookings/booking-schemas';
import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import type { UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { useSWRConfig } from 'swr';
import { hasErrorCode } from './api-error';
import { toCacheKey } from './query-key';
import { useApiQuery, type ApiQuery, type MutableQuery, type QueryOptions } from './use-api-query';
import { usePagedQuery, type PagedQuery } from './use-paged-query';
import { useValueAtServerTime } from './use-server-time';

export function useBookings(options?: QueryOptions<BookingPage[]>): PagedQuery<BookingPage> {
  return usePagedQuery(['bookings'], (apiClient, cursor) => apiClient.listBookings(cursor), options);
}

/** Returns a function that caches a booking, also in My Bookings, so that a failed reload cannot hide it. */
export function useCacheBooking(): (booking: Booking) => Promise<void> {
  const { mutate } = useSWRConfig();
  return async (booking) => {
    await mutate(toCacheKey(['booking', booking.id]), booking, { revalidate: false });
    await mutate<BookingPage[]>(toCacheKey(['bookings']), (pages) => {
      const isListed = pages?.some((page) => page.bookings.some(({ id }) => id === booking.id));
      if (isListed)
        return pages?.map((page) => ({
          ...page,
          bookings: page.bookings.map((listed) => (listed.id === booking.id ? booking : listed)),
        }));
      return pages?.map((page, index) => (index === 0 ? { ...page, bookings: [booking, ...page.bookings] } : page));
    });
  };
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

/** False when either status is one that only a newer server knows. */
function isLaterStatus(status: BookingStatus, otherStatus: BookingStatus): boolean {
  return STATUS_ORDER.includes(otherStatus) && STATUS_ORDER.indexOf(status) > STATUS_ORDER.indexOf(otherStatus);
}

function isNewerCopy(booking: Booking, otherCopy: Booking): boolean {
  if (booking.status !== otherCopy.status) return isLaterStatus(booking.status, otherCopy.status);
  return (['receiptCode', 'answeredAt'] as const).some((field) => booking[field] !== null && otherCopy[field] === null);
}

/** Uses the copy in My Bookings when that is the only cached one, or the newer one. */
export function useBooking(bookingId: string): MutableQuery<Booking> {
  const query = useApiQuery(['booking', bookingId], (apiClient) => apiClient.getBooking(bookingId));
  const listedBooking = useListedBooking(bookingId);
  const isListedCopyNewer = listedBooking && (!query.data || isNewerCopy(listedBooking, query.data));
  return isListedCopyNewer ? { ...query, data: listedBooking } : query;
}

/** `getBookingStatus` at the server's time, also offline and while the booking is on screen. */
export function useBookingStatus(booking: Pick<Booking, 'status' | 'expiresAt'>): BookingStatus {
  return useValueAtServerTime(booking.expiresAt, (now) => getBookingStatus(booking, now));
}

/** Corrects a `status` that was cached with a listing, using the copy in My Bookings and the server's time. */
export function useLatestStatus(booking: Pick<Booking, 'id' | 'status'>): BookingStatus {
  const listedBooking = useListedBooking(booking.id);
  const { status } = listedBooking && isLaterStatus(listedBooking.status, booking.status) ? listedBooking : booking;
  return useBookingStatus({ status, expiresAt: listedBooking?.expiresAt ?? null });
}

export function canViewContacts(status: BookingStatus): boolean {
  return status === 'paid' || status === 'expired';
}

/** The contacts and pin that a booking unlocks. An expired booking has no pin, even if the cache still holds one. */
export function useBookedDetails(booking: Pick<Booking, 'id' | 'listingId' | 'status'>): ApiQuery<UnlockedListing> {
  const status = useLatestStatus(booking);
  const query = useApiQuery(canViewContacts(status) ? ['bookedDetails', booking.id] : null, (apiClient) =>
    // A refusal becomes data, so that it overwrites the contacts in the cache.
    apiClient.getUnlockedListing(booking.listingId, booking.id).catch((error: unknown) => {
      if (hasErrorCode(error, 'forbidden')) return { contacts: [] };
      throw error;
    }),
  );

  return status === 'expired' && query.data ? { ...query, data: { contacts: query.data.contacts } } : query;
}
