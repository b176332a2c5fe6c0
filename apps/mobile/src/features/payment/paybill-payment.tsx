import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import CopyIcon from 'lucide-react-native/icons/copy';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useSuccessToast, useToastAction } from '../../components/actions/use-toast-action';
import { FAIL_REASON_TEXTS } from '../../components/booking/booking-labels';
import { getFailReason, getPaybillDeadline } from '../../components/booking/payment-attempts';
import { ScreenBody } from '../../components/screen/screen-body';
import { useDevice } from '../../device/device-context';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Column, Divider, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Caption, Heading, Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { RetryFooter } from './retry-footer';

const TITLE = 'Pay by Paybill instead';

interface CopyableRowProps {
  label: string;
  value: string;
  /** What M-Pesa's field accepts, when that differs from `value`. */
  copiedText?: string;
}

function CopyableRow({ label, value, copiedText = value }: CopyableRowProps): ReactElement {
  const device = useDevice();
  const showSuccess = useSuccessToast();
  const copyAction = useToastAction(async () => {
    await device.copyText(copiedText);
    showSuccess(`${label} copied`);
  });
  return (
    <Row gap="sm">
      <Column fill>
        <Caption>{label}</Caption>
        <Text variant="title" selectable>
          {value}
        </Text>
      </Column>
      <IconButton icon={CopyIcon} label={`Copy ${label.toLowerCase()}`} onPress={copyAction.runAction} />
    </Row>
  );
}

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
