import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { joinParts } from '../join-parts';

export function ReceiptCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isFilled gap="xs">
      <DetailRow
        label={t('bookingParts.receipt.code')}
        value={booking.receiptCode ?? t('bookingParts.receipt.notReceived')}
      />
      <DetailRow label={t('bookingParts.receipt.bookingNumber')} value={booking.id} />
      <DetailRow
        label={t('bookingParts.receipt.paid')}
        value={joinParts([
          formatKes(booking.paidAmountKes ?? booking.feeKes),
          booking.paidAt && formatDate(booking.paidAt),
        ])}
      />
    </Card>
  );
}
