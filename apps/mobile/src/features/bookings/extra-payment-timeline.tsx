import type { ExtraPayment } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Timeline, type TimelineStep } from '../../components/timeline';
import { Heading } from '../../ui/text';

function formatTransaction(time: string, code: string | null): string {
  return code ? `${formatDateTime(time)}\n${t('bookings.payoutCode', { code })}` : formatDateTime(time);
}

/** It names no number, because anyone may have made the payment. */
function getReturnStep({ returnedAt, payoutCode }: ExtraPayment): TimelineStep {
  return returnedAt
    ? { title: t('bookings.extraPayment.returned'), detail: formatTransaction(returnedAt, payoutCode), state: 'done' }
    : { title: t('bookings.extraPayment.returning'), detail: t('bookings.noActionNeeded'), state: 'current' };
}

export function ExtraPaymentTimeline({ payment }: { payment: ExtraPayment }): ReactElement {
  const { t } = useTranslation();
  const receivedStep: TimelineStep = {
    title: t('bookings.extraPayment.received', { amount: formatKes(payment.amountKes) }),
    detail: formatTransaction(payment.paidAt, payment.receiptCode),
    state: 'done',
  };
  return (
    <Timeline steps={[receivedStep, getReturnStep(payment)]}>
      <Heading>{t('bookings.extraPayment.title')}</Heading>
    </Timeline>
  );
}
