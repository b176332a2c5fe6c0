import type { Booking, StartBookingInput } from '@house-hunting/domain/bookings/booking-schemas';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking } from '../../api/booking-queries';
import { useReloadQueries, type ApiQuery } from '../../api/use-api-query';
import { usePolling } from '../../api/use-polling';
import { useHasPassed } from '../../api/use-server-time';
import { isAwaitingResult } from '../../components/booking/payment-attempts';
import { usePaymentState } from '../../components/booking/use-payment-state';
import { QueryFallback } from '../../components/queries/error-state';
import { DetailSkeleton } from '../../components/queries/skeletons';
import { useAppNavigation, type ScreenProps } from '../../components/routes';
import { Screen, ScreenFooter, ScreenHeader } from '../../components/screen/screen';
import { ScreenBody } from '../../components/screen/screen-body';
import { useDevice } from '../../device/device-context';
import { Caption } from '../../ui/text';
import { AwaitingPayment } from './awaiting-payment';
import { InconclusivePayment } from './inconclusive-payment';
import { PaybillPayment } from './paybill-payment';
import { PaymentFailure } from './payment-failure';

const FAST_POLL_INTERVAL_MS = 3000;
const FAST_POLL_DURATION_MS = 90_000;
const SLOW_POLL_INTERVAL_MS = 10_000;

interface PaymentStatusProps {
  booking: Booking;
  query: ApiQuery<Booking>;
  input: StartBookingInput | undefined;
}

function PaymentStatus({ booking, query, input }: PaymentStatusProps): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const device = useDevice();
  const reloadQueries = useReloadQueries();
  const state = usePaymentState(booking);
  const isOverdue = useHasPassed(Date.parse(booking.createdAt) + FAST_POLL_DURATION_MS);
  // The offer can end while the seeker's Paybill payment is on its way.
  const [wasPaybillShown, setWasPaybillShown] = useState(false);
  if (state === 'awaiting_paybill' && !wasPaybillShown) setWasPaybillShown(true);

  const pollIntervalMs = state === 'pending' && !isOverdue ? FAST_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS;
  usePolling(query, isAwaitingResult(state) || wasPaybillShown ? pollIntervalMs : undefined);

  useEffect(() => {
    if (state !== 'pending') reloadQueries('bookings', 'notifications', 'listing');
  }, [state, reloadQueries]);

  useEffect(() => {
    if (state !== 'debited' || !isFocused) return;
    device.triggerHaptic('success');
    navigation.replace('Booking', { bookingId: booking.id });
  }, [state, isFocused, booking.id, device, navigation]);

  if (state === 'confirming' || state === 'unconfirmed')
    return <InconclusivePayment booking={booking} isConfirming={state === 'confirming'} />;
  if (state === 'awaiting_paybill' && booking.paybill)
    return <PaybillPayment booking={booking} paybill={booking.paybill} />;
  if (state === 'failed') return <PaymentFailure booking={booking} input={input} wasPaybillShown={wasPaybillShown} />;
  return <AwaitingPayment booking={booking} isOverdue={isOverdue} />;
}

function PaymentStatusFallback({ query }: { query: ApiQuery<Booking> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenBody>
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </ScreenBody>
      <ScreenFooter isPlain>
        <Caption align="center">{t('payment.waiting.notLoaded')}</Caption>
      </ScreenFooter>
    </>
  );
}

export function PaymentStatusScreen({ route }: ScreenProps<'PaymentStatus'>): ReactElement {
  const { bookingId, input } = route.params;
  const query = useBooking(bookingId);

  return (
    <Screen>
      <ScreenHeader isClose />
      {query.data ? (
        <PaymentStatus key={bookingId} booking={query.data} query={query} input={input} />
      ) : (
        <PaymentStatusFallback query={query} />
      )}
    </Screen>
  );
}
