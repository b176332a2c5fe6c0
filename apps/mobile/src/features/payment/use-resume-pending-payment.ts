import { isPendingStatus } from '@house-hunting/domain/bookings/booking-enums';
import { useEffect, useRef } from 'react';
import { useBookings } from '../../api/booking-queries';
import { useAppNavigation } from '../../components/routes';

/** At launch, reopens the status of a payment that was pending when the app closed. */
export function useResumePendingPayment(): void {
  const navigation = useAppNavigation();
  const hasCheckedRef = useRef(false);
  const { data, error, isValidating } = useBookings();
  const currentBookings = isValidating || error ? undefined : data?.[0]?.bookings;

  useEffect(() => {
    if (!currentBookings || hasCheckedRef.current) return;
    hasCheckedRef.current = true;

    const pendingBooking = currentBookings.find((booking) => isPendingStatus(booking.status));
    if (pendingBooking && navigation.isFocused())
      navigation.navigate('PaymentStatus', { bookingId: pendingBooking.id });
  }, [currentBookings, navigation]);
}
