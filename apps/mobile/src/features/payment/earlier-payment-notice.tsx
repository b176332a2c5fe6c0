import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useServerTime } from '../../api/use-server-time';
import { getPaymentState, type PaymentState } from '../../components/booking/payment-attempts';
import { useAppNavigation } from '../../components/routes';
import { Notice } from '../../ui/notice';
import { TextLink } from '../../ui/text-link';

const CONFIRMING_TITLE = 'Another payment is still confirming';

interface AttemptWarning {
  bookingId: string;
  title: string;
  message: string;
}

function formatAttempt({ feeKes, createdAt }: Booking): string {
  return `${formatKes(feeKes)} on ${formatDateTime(createdAt)}`;
}

/** An attempt for `listingId` takes precedence, because paying again would duplicate it. */
function findAttemptWarning(attempts: Booking[], listingId: string, now: Date): AttemptWarning | undefined {
  const listingAttempts = attempts.filter((attempt) => attempt.listingId === listingId);
  const findAttempt = (candidates: Booking[], state: PaymentState): Booking | undefined =>
    candidates.find((attempt) => getPaymentState(attempt, now) === state);

  const confirmingAttempt = findAttempt(listingAttempts, 'confirming');
  const inconclusiveAttempt = confirmingAttempt ?? findAttempt(listingAttempts, 'unconfirmed');
  if (inconclusiveAttempt)
    return {
      bookingId: inconclusiveAttempt.id,
      title: confirmingAttempt ? CONFIRMING_TITLE : 'Another payment was never confirmed',
      message: `You may have paid ${formatAttempt(inconclusiveAttempt)} for this home. If M-Pesa sent you a receipt, do not pay again.`,
    };

  const paybillAttempt = findAttempt(listingAttempts, 'awaiting_paybill');
  if (paybillAttempt)
    return {
      bookingId: paybillAttempt.id,
      title: 'Did you pay by Paybill?',
      message: 'If you did, do not pay again. It can take a few minutes to show here.',
    };

  const otherAttempt = findAttempt(attempts, 'confirming');
  return (
    otherAttempt && {
      bookingId: otherAttempt.id,
      title: CONFIRMING_TITLE,
      message: `You may have paid ${formatAttempt(otherAttempt)} for another home. Paying here is a separate fee.`,
    }
  );
}

interface EarlierPaymentNoticeProps {
  listingId: string;
  attempts: Booking[] | undefined;
}

/** Mentions an attempt that may have debited the seeker. */
export function EarlierPaymentNotice({ listingId, attempts = [] }: EarlierPaymentNoticeProps): ReactElement | null {
  const navigation = useAppNavigation();
  const warning = findAttemptWarning(attempts, listingId, useServerTime());
  if (!warning) return null;

  return (
    <Notice tone="warning" icon={HourglassIcon} title={warning.title} message={warning.message}>
      <TextLink
        label="View that payment"
        variant="caption"
        color="warning"
        onPress={() => navigation.push('PaymentStatus', { bookingId: warning.bookingId })}
      />
    </Notice>
  );
}
