import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import BanknoteIcon from 'lucide-react-native/icons/banknote';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import ClockIcon from 'lucide-react-native/icons/clock';
import MessageCircleQuestionMarkIcon from 'lucide-react-native/icons/message-circle-question-mark';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPassed } from '../../api/use-server-time';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import type { BookingSheet } from './booking-sheets';
import { hasTakenListing } from './has-taken-listing';
import { TookItEnding } from './outcome/took-it-ending';
import { StatusCard } from './status-card';
import { ViewingCard } from './viewing/viewing-card';

interface BookingStatusProps {
  booking: Booking;
  onOpenSheet(sheet: BookingSheet): void;
}

function EndNotice({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const { status, expiresAt, endReason, paidAmountKes, feeKes, reversedAt } = booking;
  const amount = formatKes(paidAmountKes ?? feeKes);

  if (reversedAt)
    return (
      <Notice
        tone="neutral"
        icon={UndoIcon}
        title={t('bookings.status.reversedTitle')}
        message={t('bookings.status.reversedMessage', { time: formatDateTime(reversedAt), amount })}
      />
    );
  if (status === 'disputed')
    return (
      <Notice
        tone="warning"
        icon={BanknoteIcon}
        title={t('bookings.status.notReservedTitle')}
        message={t('bookings.status.notReservedMessage', { amount })}
      />
    );
  if (status !== 'expired' || expiresAt === null) return null;
  if (endReason === 'marked_let')
    return (
      <StatusCard
        tone="warning"
        icon={CalendarXIcon}
        title={t('bookings.status.takenTitle')}
        detail={t('bookings.endReasons.marked_let')}
      />
    );
  return (
    <Notice
      tone="neutral"
      icon={ClockIcon}
      title={t('bookings.status.endedTitle')}
      message={
        endReason && endReason !== 'let_to_seeker'
          ? t([`bookings.endReasons.${endReason}`, 'bookings.endReasons.unknown'])
          : t('bookings.status.expiredOn', { time: formatDateTime(expiresAt) })
      }
    />
  );
}

/** The top of a booking: its viewing while it is active, and otherwise how it ended. */
export function BookingStatus({ booking, onOpenSheet }: BookingStatusProps): ReactElement {
  const { t } = useTranslation();
  const isOutcomeDue = useHasPassed(booking.outcomeDueAt);

  if (hasTakenListing(booking))
    return <TookItEnding booking={booking} onRelease={(bookingId) => onOpenSheet({ name: 'release', bookingId })} />;
  return (
    <>
      {isOutcomeDue && (
        <StatusCard
          icon={MessageCircleQuestionMarkIcon}
          tone="primary"
          title={t('bookings.outcome.title')}
          detail={t('bookings.outcome.promptDetail')}
        >
          <Button label={t('bookings.outcome.answer')} isSmall onPress={() => onOpenSheet({ name: 'outcome' })} />
        </StatusCard>
      )}
      {booking.status === 'paid' ? (
        <ViewingCard
          booking={booking}
          onChooseSlot={() => onOpenSheet({ name: 'slot' })}
          onClaim={() => onOpenSheet({ name: 'report', reason: 'no_answer' })}
        />
      ) : (
        <EndNotice booking={booking} />
      )}
    </>
  );
}
