import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import type { Dispute } from '@house-hunting/domain/disputes/dispute-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import type { ReactElement } from 'react';
import { getBookingBadge, getDisputeReasonLabel } from '../../components/booking/booking-labels';
import { createEnumLookup } from '../../components/create-enum-lookup';
import { Timeline, type TimelineStep } from '../../components/timeline';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Heading } from '../../ui/text';

const getOpeningTitle = createEnumLookup<Dispute['origin']>(
  {
    seeker: 'Problem reported',
    lister: 'We asked for a refund for you',
    system: 'We opened a refund for you',
  },
  'Refund requested',
);

const getDecisionAppearance = createEnumLookup<Exclude<Dispute['status'], 'open'>, TimelineStep>(
  {
    resolved_refund: { title: 'Refund approved', state: 'done' },
    resolved_no_refund: { title: 'Refund declined', state: 'failed' },
  },
  { title: 'Decided', state: 'done' },
);

function getOpeningStep({ origin, reason, note, createdAt }: Dispute): TimelineStep {
  const lines = [formatDateTime(createdAt), getDisputeReasonLabel(reason)];
  if (origin === 'seeker' && note !== '') lines.push(`“${note}”`);
  return { title: getOpeningTitle(origin), detail: lines.join('\n'), state: 'done' };
}

function getDecisionStep({ status, origin, resolvedAt, resolutionNote }: Dispute, booking: Booking): TimelineStep {
  if (status === 'open' || resolvedAt === null) {
    return {
      title: origin === 'system' ? 'Waiting for approval' : 'Being reviewed',
      detail: origin === 'system' ? 'You do not need to do anything.' : 'A verifier may call you.',
      state: 'current',
    };
  }
  const detail = [formatDateTime(resolvedAt), resolutionNote].join('\n').trim();
  // A reversal closes the open disputes and records the payout at one instant. No verifier approved those.
  if (booking.reversedAt && resolvedAt === booking.refundPayout?.paidAt)
    return { title: 'Closed', detail, state: 'done' };
  return { ...getDecisionAppearance(status), detail };
}

function getPayoutStep({ refundPayout }: Booking): TimelineStep {
  if (!refundPayout) return { title: 'Refund sent', state: 'upcoming' };

  const { amountKes, paidAt, payoutCode } = refundPayout;
  // `payerPhone` received the prompt, but any number can pay by Paybill.
  const transfer = `${formatKes(amountKes)} to the number that paid`;
  if (paidAt === null) return { title: 'Sending your refund', detail: transfer, state: 'current' };
  return {
    title: 'Refund sent',
    detail: `${formatDateTime(paidAt)}\n${transfer}\nM-Pesa code ${payoutCode}`,
    state: 'done',
  };
}

interface DisputeTimelineProps {
  booking: Booking;
  dispute: Dispute;
  /** A fee is refunded once, so only the latest dispute shows the payout. */
  isLatest: boolean;
}

export function DisputeTimeline({ booking, dispute, isLatest }: DisputeTimelineProps): ReactElement {
  const steps = [getOpeningStep(dispute), getDecisionStep(dispute, booking)];
  if (isLatest && (dispute.status === 'open' || dispute.status === 'resolved_refund'))
    steps.push(getPayoutStep(booking));
  return (
    <Timeline steps={steps}>
      <Row justify="space-between" wrap>
        <Heading>{dispute.origin === 'seeker' ? 'Your report' : 'Your refund'}</Heading>
        {dispute.status === 'open' && <Badge {...getBookingBadge(booking)} />}
      </Row>
    </Timeline>
  );
}
