import { END_REASONS, FAIL_REASONS } from '@house-hunting/domain/bookings/booking-enums';
import { disputeSchema } from '@house-hunting/domain/disputes/dispute-schemas';
import { PAYMENT_SOURCES, type BookingEvent } from '@house-hunting/domain/payments/payment-schemas';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import { t } from 'i18next';
import { getDisputeReasonLabel, getFailReasonTexts } from '../../../components/booking/booking-labels';
import type { TimelineStep } from '../../../components/timeline';

/** A `detail` that is no known enum value is an M-Pesa code, and is returned unchanged. */
function getDetailLabel(detail: string): string {
  const failReason = FAIL_REASONS.find((value) => value === detail);
  if (failReason) return getFailReasonTexts(failReason).title;

  const disputeReason = disputeSchema.shape.reason.options.find((value) => value === detail);
  if (disputeReason) return getDisputeReasonLabel(disputeReason);

  const code = [...PAYMENT_SOURCES, ...END_REASONS].find((value) => value === detail);
  return code ? t(`refunds.eventDetails.${code}`) : detail;
}

export function toTimelineStep({ type, detail, createdAt }: BookingEvent): TimelineStep {
  return {
    title: t([`refunds.events.${type}`, 'refunds.events.other']),
    detail: [formatDateTime(createdAt), detail && getDetailLabel(detail)].join('\n').trim(),
    state: type === 'failed' || type === 'refunded_twice' ? 'failed' : 'done',
  };
}
