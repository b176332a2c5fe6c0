import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import type { ReactElement } from 'react';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { joinParts } from '../join-parts';

export function ReceiptCard({ booking }: { booking: Booking }): ReactElement {
  return (
    <Card isFilled gap="xs">
      <DetailRow label="M-Pesa receipt" value={booking.receiptCode ?? 'Not received yet'} />
      <DetailRow label="Booking number" value={booking.id} />
      <DetailRow
        label="Paid"
        value={joinParts([
          formatKes(booking.paidAmountKes ?? booking.feeKes),
          booking.paidAt && formatDate(booking.paidAt),
        ])}
      />
    </Card>
  );
}
