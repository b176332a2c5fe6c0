import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getFailReasonTexts } from '../../components/booking/booking-labels';
import { getFailReason } from '../../components/booking/payment-attempts';
import { useAppNavigation } from '../../components/routes';
import { ScreenBody } from '../../components/screen/screen-body';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { EmptyState } from '../../ui/empty-state';
import { MenuRow } from '../../ui/menu-row';
import { useAnnouncement } from '../../ui/use-announcement';
import { RetryFooter } from './retry-footer';
import { useStartPayment } from './use-start-payment';

/** A failure after which the payer may have been debited. Its Retry opens Pay, which mentions this attempt. */
export function InconclusivePayment({
  booking,
  isConfirming,
}: {
  booking: Booking;
  isConfirming: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const paymentStarter = useStartPayment();
  const reason = getFailReasonTexts(getFailReason(booking));
  const { title, message } = isConfirming
    ? { title: t('payment.stillConfirming'), message: `${reason.title}. ${reason.advice}` }
    : { title: t('payment.inconclusive.title'), message: t('payment.inconclusive.message') };
  useAnnouncement(title);

  return (
    <>
      <ScreenBody contentContainerStyle={styles.content}>
        <EmptyState icon={HourglassIcon} tone="warning" title={title} message={message} />
        <Card isFilled gap="xs">
          <DetailRow label={t('payment.amount')} value={formatKes(booking.feeKes)} />
          {booking.payerPhone !== null && (
            <DetailRow label={t('payment.mpesaNumber')} value={formatPhone(booking.payerPhone)} />
          )}
          <DetailRow label={t('payment.inconclusive.started')} value={formatDateTime(booking.createdAt)} />
          <DetailRow label={t('payment.inconclusive.bookingNumber')} value={booking.id} />
        </Card>
        {!isConfirming && (
          <MenuRow
            icon={LifeBuoyIcon}
            label={t('payment.inconclusive.help')}
            onPress={() => navigation.navigate('Help')}
          />
        )}
      </ScreenBody>
      <RetryFooter booking={booking} paymentStarter={paymentStarter} isSecondary />
    </>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
