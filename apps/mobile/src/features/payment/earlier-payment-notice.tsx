import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useServerTime } from '../../api/use-server-time';
import { getPaymentState } from '../../components/booking/payment-attempts';
import { useAppNavigation } from '../../components/routes';
import { Notice } from '../../ui/notice';
import { TextLink } from '../../ui/text-link';

interface EarlierPaymentNoticeProps {
  listingId: string;
  attempts: Booking[] | undefined;
}

/** Mentions an attempt that may have debited the seeker. One for `listingId` takes precedence. */
export function EarlierPaymentNotice({ listingId, attempts = [] }: EarlierPaymentNoticeProps): ReactElement | null {
  const navigation = useAppNavigation();
  const now = useServerTime();
  const confirmingAttempts = attempts.filter((attempt) => getPaymentState(attempt, now) === 'confirming');
  const attempt = confirmingAttempts.find((booking) => booking.listingId === listingId) ?? confirmingAttempts[0];
  if (!attempt) return null;

  const payment = `${formatKes(attempt.feeKes)} on ${formatDateTime(attempt.createdAt)}`;
  return (
    <Notice
      tone="warning"
      icon={HourglassIcon}
      title="Another payment is still confirming"
      message={
        attempt.listingId === listingId
          ? `You may have paid ${payment} for this home. If M-Pesa sent you a receipt, do not pay again.`
          : `You may have paid ${payment} for another home. Paying here is a separate fee.`
      }
    >
      <TextLink
        label="View that payment"
        variant="caption"
        color="warning"
        onPress={() => navigation.push('PaymentStatus', { bookingId: attempt.id })}
      />
    </Notice>
  );
}
