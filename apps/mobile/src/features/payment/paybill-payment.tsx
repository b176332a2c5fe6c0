import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailReasonTexts } from '../../components/booking/booking-labels';
import { getFailReason, getPaybillDeadline } from '../../components/booking/payment-attempts';
import { CopyableRow } from '../../components/copyable-row';
import { ScreenBody } from '../../components/screen/screen-body';
import { Card } from '../../ui/card';
import { Column, Divider } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { RetryFooter } from './retry-footer';
import { useStartPayment } from './use-start-payment';

interface PaybillPaymentProps {
  booking: Booking;
  paybill: NonNullable<Booking['paybill']>;
}

/** Its Retry opens Pay, so that an accidental tap cannot send a prompt to someone who has paid by Paybill. */
export function PaybillPayment({ booking, paybill }: PaybillPaymentProps): ReactElement {
  const { t } = useTranslation();
  const paymentStarter = useStartPayment();
  const reason = getFailReasonTexts(getFailReason(booking));
  useAnnouncement(`${reason.title}. ${t('payment.paybill.title')}`);

  return (
    <>
      <ScreenBody>
        <Column gap="xs">
          <Heading variant="title">{t('payment.paybill.title')}</Heading>
          <Text color="textSecondary">{t('payment.paybill.instructions', { reason: reason.title })}</Text>
        </Column>
        <Card>
          <CopyableRow label={t('payment.paybill.businessNumber')} value={paybill.businessNumber} />
          <Divider />
          <CopyableRow label={t('payment.paybill.accountNumber')} value={paybill.accountNumber} />
          <Divider />
          <CopyableRow
            label={t('payment.amount')}
            value={formatKes(paybill.amountKes)}
            copiedText={String(paybill.amountKes)}
          />
        </Card>
        <Notice
          tone="neutral"
          icon={HourglassIcon}
          title={t('payment.paybill.waitingTitle')}
          message={t('payment.paybill.waitingMessage', { deadline: formatDateTime(getPaybillDeadline(booking)) })}
        />
      </ScreenBody>
      <RetryFooter booking={booking} paymentStarter={paymentStarter} isSecondary />
    </>
  );
}
