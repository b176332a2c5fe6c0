import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import type { Dispute } from '@house-hunting/domain/disputes/dispute-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import type { ReactElement } from 'react';
import { DISPUTE_REASON_LABELS, getBookingBadge } from '../../components/booking/booking-labels';
import { Timeline, type TimelineStep } from '../../components/timeline';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Heading } from '../../ui/text';

const OPENING_TITLES: Record<Dispute['origin'], string> = {
  seeker: 'Problem reported',
  lister: 'We asked for a refund for you',
  system: 'We opened a refund for you',
};

function getDecisionStep({ status, origin, resolvedAt, resolutionNote }: Dispute): TimelineStep {
  if (resolvedAt === null) {
    return {
      title: origin === 'system' ? 'Waiting for approval' : 'Being reviewed',
      detail: origin === 'system' ? 'You do not need to do anything.' : 'A verifier may call you.',
      state: 'current',
    };
  }
  const detail = [formatDateTime(resolvedAt), resolutionNote].join('\n').trim();
  return status === 'resolved_refund'
    ? { title: 'Refund approved', detail, state: 'done' }
    : { title: 'Refund declined', detail, state: 'failed' };
}

function getPayoutStep({ refundPayout, payerPhone }: Booking): TimelineStep {
  if (!refundPayout) return { title: 'Refund sent', state: 'upcoming' };

  const { amountKes, paidAt, payoutCode } = refundPayout;
  const transfer = `${formatKes(amountKes)} to ${payerPhone ? formatPhone(payerPhone) : 'your phone'}`;
  if (paidAt === null) return { title: 'Sending your refund', detail: transfer, state: 'current' };
  return {
    title: 'Refund sent',
    detail: `${formatDateTime(paidAt)}\n${transfer}\nM-Pesa code ${payoutCode}`,
    state: 'done',
  };
}

export function DisputeTimeline({ booking, dispute }: { booking: Booking; dispute: Dispute }): ReactElement {
  const steps: TimelineStep[] = [
    {
      title: OPENING_TITLES[dispute.origin],
      detail: `${formatDateTime(dispute.createdAt)}\n${DISPUTE_REASON_LABELS[dispute.reason]}`,
      state: 'done',
    },
    getDecisionStep(dispute),
  ];
  if (dispute.status !== 'resolved_no_refund') steps.push(getPayoutStep(booking));
  return (
    <Timeline steps={steps}>
      <Row justify="space-between" wrap>
        <Heading>{dispute.origin === 'seeker' ? 'Your report' : 'Your refund'}</Heading>
        {dispute.status === 'open' && <Badge {...getBookingBadge(booking)} />}
      </Row>
    </Timeline>
  );
}
