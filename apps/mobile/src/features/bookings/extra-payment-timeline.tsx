import type { ExtraPayment } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import type { ReactElement } from 'react';
import { Timeline, type TimelineStep } from '../../components/timeline';
import { Heading } from '../../ui/text';

function formatTransaction(time: string, code: string | null): string {
  return code ? `${formatDateTime(time)}\nM-Pesa code ${code}` : formatDateTime(time);
}

/** It names no number, because anyone may have made the payment. */
function getReturnStep({ returnedAt, payoutCode }: ExtraPayment): TimelineStep {
  return returnedAt
    ? { title: 'Returned to the number that paid', detail: formatTransaction(returnedAt, payoutCode), state: 'done' }
    : { title: 'Returning it to the number that paid', detail: 'You do not need to do anything.', state: 'current' };
}

export function ExtraPaymentTimeline({ payment }: { payment: ExtraPayment }): ReactElement {
  const receivedStep: TimelineStep = {
    title: `${formatKes(payment.amountKes)} received`,
    detail: formatTransaction(payment.paidAt, payment.receiptCode),
    state: 'done',
  };
  return (
    <Timeline steps={[receivedStep, getReturnStep(payment)]}>
      <Heading>Extra payment</Heading>
    </Timeline>
  );
}
