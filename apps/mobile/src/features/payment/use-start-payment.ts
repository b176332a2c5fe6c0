import type { StartBookingInput } from '@house-hunting/domain/bookings/booking-schemas';
import { useSWRConfig } from 'swr';
import { useApiClient } from '../../api/api-context';
import { hasErrorCode } from '../../api/api-error';
import { toCacheKey } from '../../api/query-key';
import { useReloadQueries } from '../../api/use-api-query';
import { useAppNavigation } from '../../components/routes';

/** Returns a function that starts a booking and replaces the current screen with its status. */
export function useStartPayment(): (input: StartBookingInput) => Promise<void> {
  const apiClient = useApiClient();
  const navigation = useAppNavigation();
  const reloadQueries = useReloadQueries();
  const { mutate } = useSWRConfig();

  return async (input) => {
    const booking = await apiClient.startBooking(input).catch(async (error: unknown) => {
      if (hasErrorCode(error, 'terms_changed')) await reloadQueries('listing');
      throw error;
    });
    await mutate(toCacheKey(['booking', booking.id]), booking, { revalidate: false });
    navigation.replace('PaymentStatus', { bookingId: booking.id, input });
  };
}
