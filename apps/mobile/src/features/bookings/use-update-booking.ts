import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { useCacheBooking } from '../../api/booking-queries';
import { useReloadQueries } from '../../api/use-api-query';

/**
 * Returns a function that caches the booking that `request` answers with. A failure reloads it instead, because the
 * server may have applied the request, or refused it after a change by someone else.
 */
export function useUpdateBooking(): (request: Promise<Booking>) => Promise<void> {
  const cacheBooking = useCacheBooking();
  const reloadQueries = useReloadQueries();
  return (request) =>
    request.then(cacheBooking, async (error: unknown) => {
      await reloadQueries('booking', 'bookings');
      throw error;
    });
}
