import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import FlagIcon from 'lucide-react-native/icons/flag';
import HouseIcon from 'lucide-react-native/icons/house';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import MessageCircleQuestionMarkIcon from 'lucide-react-native/icons/message-circle-question-mark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasPassed } from '../../api/use-server-time';
import { useAppNavigation } from '../../components/routes';
import { MenuRow } from '../../ui/menu-row';
import type { BookingSheet } from './booking-sheets';
import { useCanReport } from './use-can-report';

interface BookingActionsProps {
  booking: Booking;
  onOpenSheet(sheet: BookingSheet): void;
}

export function BookingActions({ booking, onOpenSheet }: BookingActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canReport = useCanReport(booking);
  const isActive = booking.status === 'paid';
  // Once the outcome is due, a card at the top asks for it.
  const isOutcomeDue = useHasPassed(booking.outcomeDueAt);
  const canRecordOutcome = isActive && !isOutcomeDue && booking.outcome !== 'took_it';

  return (
    <View>
      {canRecordOutcome && (
        <MenuRow
          icon={MessageCircleQuestionMarkIcon}
          label={t('bookings.outcome.title')}
          onPress={() => onOpenSheet({ name: 'outcome' })}
        />
      )}
      {canReport && (
        <MenuRow icon={FlagIcon} label={t('bookings.report.title')} onPress={() => onOpenSheet({ name: 'report' })} />
      )}
      {isActive && (
        <MenuRow
          icon={LockOpenIcon}
          label={t('bookings.release.open')}
          onPress={() => onOpenSheet({ name: 'release', bookingId: booking.id })}
        />
      )}
      {booking.listing && (
        <MenuRow
          icon={HouseIcon}
          label={t('bookings.screen.openListing')}
          onPress={() => navigation.navigate('ListingDetail', { listingId: booking.listingId }, { pop: true })}
        />
      )}
    </View>
  );
}
