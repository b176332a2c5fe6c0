import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import { useListing } from '../../api/shared-queries';
import { useServerTime } from '../../api/use-server-time';
import { useOtherAttempts } from './use-other-attempts';

interface PaymentRestriction {
  message: string;
  /** Set when the seeker has reserved the listing herself. */
  activeBookingId?: string;
}

/** Returns why the seeker cannot pay for the listing, or undefined when she can or it has not loaded. */
export function usePaymentRestriction(listingId: string): PaymentRestriction | undefined {
  const { t } = useTranslation();
  const now = useServerTime();
  const { data: listing, error } = useListing(listingId);
  const activeBooking = useOtherAttempts()?.find(
    (booking) => booking.listingId === listingId && getBookingStatus(booking, now) === 'paid',
  );

  if (activeBooking) return { message: t('payment.guard.alreadyPaid'), activeBookingId: activeBooking.id };
  if (hasErrorCode(error, 'listing_not_found') || listing?.availability === 'unavailable')
    return { message: t('errors.codes.listing_unavailable') };
  return listing?.availability === 'locked' ? { message: t('payment.guard.locked') } : undefined;
}
