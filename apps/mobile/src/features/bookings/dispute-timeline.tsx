import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { getDecisionDeadline } from '@house-hunting/domain/disputes/decision-deadline';
import type { Dispute } from '@house-hunting/domain/disputes/dispute-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { translateReason } from '@house-hunting/domain/reviews/moderation-reasons';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../api/use-server-time';
import { getBookingBadge, getDisputeReasonLabel } from '../../components/booking/booking-labels';
import { Timeline, type TimelineStep } from '../../components/timeline';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Heading } from '../../ui/text';

function getOpeningStep({ origin, reason, note, createdAt }: Dispute): TimelineStep {
  const lines = [formatDateTime(createdAt), getDisputeReasonLabel(reason)];
  if (origin === 'seeker' && note !== '') lines.push(`“${note}”`);
  return {
    title: t([`bookings.dispute.origins.${origin}`, 'bookings.dispute.origins.unknown']),
    detail: lines.join('\n'),
    state: 'done',
  };
}

function formatDeadline(openedAt: string, now: Date): string {
  const deadline = getDecisionDeadline(openedAt);
  const time = formatDateTime(deadline);
  return now < deadline ? t('bookings.dispute.decisionDue', { time }) : t('bookings.dispute.decisionOverdue', { time });
}

function getDecisionStep(
  { status, origin, createdAt, resolvedAt, resolutionNote }: Dispute,
  booking: Booking,
  now: Date,
): TimelineStep {
  if (status === 'open' || resolvedAt === null) {
    const advice = origin === 'system' ? t('bookings.noActionNeeded') : t('bookings.dispute.verifierMayCall');
    return {
      title: origin === 'system' ? t('bookings.dispute.awaitingApproval') : t('bookings.dispute.inReview'),
      detail: `${formatDeadline(createdAt, now)}\n${advice}`,
      state: 'current',
    };
  }
  const detail = [formatDateTime(resolvedAt), translateReason(resolutionNote)].join('\n').trim();
  // A reversal closes the open disputes and records the payout at one instant. No verifier approved those.
  if (booking.reversedAt && resolvedAt === booking.refundPayout?.paidAt)
    return { title: t('bookings.dispute.closed'), detail, state: 'done' };
  return {
    title: t([`bookings.dispute.decisions.${status}`, 'bookings.dispute.decisions.unknown']),
    detail,
    state: status === 'resolved_no_refund' ? 'failed' : 'done',
  };
}

function getPayoutStep({ refundPayout }: Booking): TimelineStep {
  if (!refundPayout) return { title: t('bookings.dispute.upcomingPayout'), state: 'upcoming' };

  const { amountKes, paidAt, payoutCode } = refundPayout;
  // `payerPhone` received the prompt, but any number can pay by Paybill.
  const transfer = t('bookings.dispute.transfer', { amount: formatKes(amountKes) });
  if (paidAt === null) return { title: t('bookings.dispute.sending'), detail: transfer, state: 'current' };
  return {
    title: t('bookings.dispute.sent'),
    detail: [formatDateTime(paidAt), transfer, t('bookings.payoutCode', { code: payoutCode ?? '' })].join('\n'),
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
  const { t } = useTranslation();
  const now = useServerTime();
  const steps = [getOpeningStep(dispute), getDecisionStep(dispute, booking, now)];
  if (isLatest && (dispute.status === 'open' || dispute.status === 'resolved_refund'))
    steps.push(getPayoutStep(booking));
  return (
    <Timeline steps={steps}>
      <Row justify="space-between" wrap>
        <Heading>
          {dispute.origin === 'seeker' ? t('bookings.dispute.reportTitle') : t('bookings.dispute.refundTitle')}
        </Heading>
        {dispute.status === 'open' && <Badge {...getBookingBadge(booking)} />}
      </Row>
    </Timeline>
  );
}
