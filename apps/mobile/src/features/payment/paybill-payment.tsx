import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { FAIL_REASON_TEXTS } from '../../components/booking/booking-labels';
import { getFailReason, getPaybillDeadline } from '../../components/booking/payment-attempts';
import { CopyableRow } from '../../components/copyable-row';
import { ScreenBody } from '../../components/screen/screen-body';
import { Card } from '../../ui/card';
import { Column, Divider } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { RetryFooter } from './retry-footer';

const TITLE = 'Pay by Paybill instead';

interface PaybillPaymentProps {
  booking: Booking;
  paybill: NonNullable<Booking['paybill']>;
}

/** Its Retry opens Pay, so that one stray tap cannot send a prompt to someone who has paid by Paybill. */
export function PaybillPayment({ booking, paybill }: PaybillPaymentProps): ReactElement {
  const reason = FAIL_REASON_TEXTS[getFailReason(booking)];
  useAnnouncement(`${reason.title}. ${TITLE}`);

  return (
    <>
      <ScreenBody>
        <Column gap="xs">
          <Heading variant="title">{TITLE}</Heading>
          <Text color="textSecondary">
            {reason.title}. In M-Pesa, choose Lipa na M-Pesa, then Pay Bill, and enter these details.
          </Text>
        </Column>
        <Card>
          <CopyableRow label="Business number" value={paybill.businessNumber} />
          <Divider />
          <CopyableRow label="Account number" value={paybill.accountNumber} />
          <Divider />
          <CopyableRow label="Amount" value={formatKes(paybill.amountKes)} copiedText={String(paybill.amountKes)} />
        </Card>
        <Notice
          tone="neutral"
          icon={HourglassIcon}
          title="Waiting for your payment"
          message={`Pay once, before ${formatDateTime(getPaybillDeadline(booking))}. It can take a few minutes to show here. If someone reserves the home first, we refund you.`}
        />
      </ScreenBody>
      <RetryFooter booking={booking} isSecondary />
    </>
  );
}
