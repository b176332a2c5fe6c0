import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FAIL_REASON_TEXTS } from '../../components/booking/booking-labels';
import { getFailReason } from '../../components/booking/payment-attempts';
import { useAppNavigation } from '../../components/routes';
import { ScreenBody } from '../../components/screen/screen-body';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { EmptyState } from '../../ui/empty-state';
import { MenuRow } from '../../ui/menu-row';
import { useAnnouncement } from '../../ui/use-announcement';
import { RetryFooter } from './retry-footer';

const UNCONFIRMED_TEXTS = {
  title: 'Payment not confirmed',
  message: 'M-Pesa never gave us a result. If it sent you a receipt, do not pay again: email us the receipt.',
};

/** A failure after which the payer may have been debited. Its Retry opens Pay, which mentions this attempt. */
export function InconclusivePayment({
  booking,
  isConfirming,
}: {
  booking: Booking;
  isConfirming: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const reason = FAIL_REASON_TEXTS[getFailReason(booking)];
  const { title, message } = isConfirming
    ? { title: 'Still confirming', message: `${reason.title}. ${reason.advice}` }
    : UNCONFIRMED_TEXTS;
  useAnnouncement(title);

  return (
    <>
      <ScreenBody contentContainerStyle={styles.content}>
        <EmptyState icon={HourglassIcon} tone="warning" title={title} message={message} />
        <Card isFilled gap="xs">
          <DetailRow label="Amount" value={formatKes(booking.feeKes)} />
          {booking.payerPhone !== null && <DetailRow label="M-Pesa number" value={formatPhone(booking.payerPhone)} />}
          <DetailRow label="Started" value={formatDateTime(booking.createdAt)} />
          <DetailRow label="Booking number" value={booking.id} />
        </Card>
        {!isConfirming && (
          <MenuRow icon={LifeBuoyIcon} label="Help and refunds" onPress={() => navigation.navigate('Help')} />
        )}
      </ScreenBody>
      <RetryFooter booking={booking} isSecondary />
    </>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
