import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import { t } from 'i18next';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../api/use-server-time';
import { getPaymentState, type PaymentState } from '../../components/booking/payment-attempts';
import { useAppNavigation } from '../../components/routes';
import { Notice } from '../../ui/notice';
import { TextLink } from '../../ui/text-link';

interface AttemptWarning {
  bookingId: string;
  title: string;
  message: string;
}

function formatAttempt({ feeKes, createdAt }: Booking): { amount: string; time: string } {
  return { amount: formatKes(feeKes), time: formatDateTime(createdAt) };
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
      title: confirmingAttempt ? t('payment.earlier.confirmingTitle') : t('payment.earlier.unconfirmedTitle'),
      message: t('payment.earlier.sameListing', formatAttempt(inconclusiveAttempt)),
    };

  const paybillAttempt = findAttempt(listingAttempts, 'awaiting_paybill');
  if (paybillAttempt)
    return {
      bookingId: paybillAttempt.id,
      title: t('payment.earlier.paybillTitle'),
      message: t('payment.earlier.paybillMessage'),
    };

  const otherAttempt = findAttempt(attempts, 'confirming');
  return (
    otherAttempt && {
      bookingId: otherAttempt.id,
      title: t('payment.earlier.confirmingTitle'),
      message: t('payment.earlier.otherListing', formatAttempt(otherAttempt)),
    }
  );
}

interface EarlierPaymentNoticeProps {
  listingId: string;
  attempts: Booking[] | undefined;
}

/** Mentions an attempt that may have debited the seeker. */
export function EarlierPaymentNotice({ listingId, attempts = [] }: EarlierPaymentNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const warning = findAttemptWarning(attempts, listingId, useServerTime());
  if (!warning) return null;

  return (
    <Notice tone="warning" icon={HourglassIcon} title={warning.title} message={warning.message}>
      <TextLink
        label={t('payment.earlier.open')}
        variant="caption"
        color="warning"
        onPress={() => navigation.push('PaymentStatus', { bookingId: warning.bookingId })}
      />
    </Notice>
  );
}
