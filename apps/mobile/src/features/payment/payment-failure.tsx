import { UNDELIVERED_PROMPT_FAIL_REASONS } from '@house-hunting/domain/bookings/booking-enums';
import type { Booking, StartBookingInput } from '@house-hunting/domain/bookings/booking-schemas';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerTime } from '../../api/use-server-time';
import { getFailReasonTexts } from '../../components/booking/booking-labels';
import { getFailReason, getPaymentState, isAwaitingResult } from '../../components/booking/payment-attempts';
import { ScreenBody } from '../../components/screen/screen-body';
import { useDevice } from '../../device/device-context';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { useAnnouncement } from '../../ui/use-announcement';
import { EarlierPaymentNotice } from './earlier-payment-notice';
import { RetryFooter } from './retry-footer';
import { useOtherAttempts } from './use-other-attempts';
import { usePaymentRestriction } from './use-payment-restriction';
import { useStartPayment } from './use-start-payment';

interface PaymentFailureProps {
  booking: Booking;
  input: StartBookingInput | undefined;
  wasPaybillShown: boolean;
}

/** False when a Paybill payment or another attempt may have debited the seeker, or her attempts have not loaded. */
function isCertainlyUncharged(booking: Booking, otherAttempts: Booking[] | undefined, now: Date): boolean {
  if (!otherAttempts || UNDELIVERED_PROMPT_FAIL_REASONS.includes(booking.failReason)) return false;
  return otherAttempts.every((attempt) => {
    const state = getPaymentState(attempt, now);
    return attempt.listingId === booking.listingId ? state === 'failed' : !isAwaitingResult(state);
  });
}

/** A definitive failure. */
export function PaymentFailure({ booking, input, wasPaybillShown }: PaymentFailureProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const now = useServerTime();
  const paymentStarter = useStartPayment();
  const otherAttempts = useOtherAttempts(booking.id);
  const { title, advice } = getFailReasonTexts(getFailReason(booking));
  const chargeText = isCertainlyUncharged(booking, otherAttempts, now)
    ? t('payment.failure.notCharged')
    : t('payment.failure.requestNotCharged');
  const restriction = usePaymentRestriction(booking.listingId);
  // Once another attempt has reserved the listing, this failure needs no action.
  const tone = restriction?.activeBookingId ? 'neutral' : 'error';
  // The advice says how to pay again.
  const message = restriction ? chargeText : `${advice}\n${chargeText}`;
  useAnnouncement(title);
  useEffect(() => device.triggerHaptic('error'), [device]);

  return (
    <>
      <ScreenBody contentContainerStyle={styles.content}>
        {/* The warnings come first, so that a small screen cannot show Retry without them. */}
        {wasPaybillShown && (
          <Notice
            tone="warning"
            icon={HourglassIcon}
            title={t('payment.paybill.endedTitle')}
            message={t('payment.paybill.endedMessage')}
          />
        )}
        <EarlierPaymentNotice listingId={booking.listingId} attempts={otherAttempts} />
        {/* An unanswered Retry may have sent a new prompt, which the message does not describe. */}
        <EmptyState
          icon={CircleXIcon}
          tone={tone}
          title={title}
          message={paymentStarter.isOutcomeUnknown ? undefined : message}
        />
      </ScreenBody>
      <RetryFooter booking={booking} paymentStarter={paymentStarter} input={input} />
    </>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
