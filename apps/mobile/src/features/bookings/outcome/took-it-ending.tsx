import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import PartyPopperIcon from 'lucide-react-native/icons/party-popper';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import UserCheckIcon from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookings } from '../../../api/booking-queries';
import { useServerTime } from '../../../api/use-server-time';
import { ListingRow } from '../../../components/listing/listing-row';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { IconText } from '../../../ui/icon-text';
import { Section } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { StatusCard } from '../status-card';

interface TookItEndingProps {
  booking: Booking;
  onRelease(bookingId: string): void;
}

function OtherBookings({ booking, onRelease }: TookItEndingProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useServerTime();
  const bookings = useBookings().data?.flatMap((page) => page.bookings) ?? [];
  const otherBookings = bookings.filter(
    (other) => other.id !== booking.id && other.outcome !== 'took_it' && getBookingStatus(other, now) === 'paid',
  );
  if (otherBookings.length === 0) return null;

  return (
    <Section title={t('bookings.tookIt.otherBookingsTitle')}>
      <Caption>{t('bookings.tookIt.otherBookingsMessage')}</Caption>
      {otherBookings.map(({ id, listing }) => (
        <ListingRow key={id} listing={listing} subtitle={listing?.areaName ?? ''}>
          <Button label={t('bookings.tookIt.release')} variant="secondary" isSmall onPress={() => onRelease(id)} />
        </ListingRow>
      ))}
    </Section>
  );
}

export function TookItEnding({ booking, onRelease }: TookItEndingProps): ReactElement {
  const { t } = useTranslation();
  const detail =
    booking.endReason === 'let_to_seeker' ? t('bookings.tookIt.markedLet') : t('bookings.tookIt.letRequested');
  return (
    <>
      <StatusCard icon={PartyPopperIcon} tone="primary" title={t('bookings.tookIt.title')} detail={detail} />
      <Card>
        <Text weight="bold">{t('bookings.tookIt.depositTitle')}</Text>
        <IconText icon={UserCheckIcon} iconColor="primary">
          {t('bookings.tookIt.checkRecipient')}
        </IconText>
        <IconText icon={FileTextIcon} iconColor="primary">
          {t('bookings.tookIt.signAgreement')}
        </IconText>
        <IconText icon={ReceiptTextIcon} iconColor="primary">
          {t('bookings.tookIt.keepReceipt')}
        </IconText>
      </Card>
      <OtherBookings booking={booking} onRelease={onRelease} />
    </>
  );
}
