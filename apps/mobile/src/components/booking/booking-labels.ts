import type { BookingStatus, FailReason } from '@house-hunting/domain/bookings/booking-enums';
import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import type { Dispute } from '@house-hunting/domain/disputes/dispute-schemas';
import { t } from 'i18next';
import type { BadgeProps } from '../../ui/badge';
import { createEnumLookup } from '../create-enum-lookup';

export function getDisputeReasonLabel(reason: Dispute['reason']): string {
  return t([`bookingParts.disputeReasons.${reason}`, 'bookingParts.disputeReasons.unknown']);
}

export function getFailReasonTexts(failReason: FailReason): { title: string; advice: string } {
  return {
    title: t(`bookingParts.failReasons.${failReason}.title`),
    advice: t(`bookingParts.failReasons.${failReason}.advice`),
  };
}

const getBookingStatusTone = createEnumLookup<BookingStatus, BadgeProps['tone']>(
  {
    initiated: 'warning',
    awaiting_pin: 'warning',
    paid: 'primary',
    failed: 'error',
    expired: 'neutral',
    disputed: 'warning',
    refunded: 'primary',
  },
  'neutral',
);

function getBookingStatusBadge(status: BookingStatus): BadgeProps {
  return { label: t([`bookingParts.statuses.${status}`, 'common.unknownStatus']), tone: getBookingStatusTone(status) };
}

export function getBookingBadge({ status, dispute, refundPayout, reversedAt }: Booking): BadgeProps {
  if (reversedAt) return { label: t('bookingParts.paymentReversed'), tone: 'neutral' };
  if (dispute?.status === 'open') return getBookingStatusBadge('disputed');
  if (refundPayout?.paidAt === null) return { label: t('bookingParts.refundApproved'), tone: 'primary' };
  return getBookingStatusBadge(status);
}
