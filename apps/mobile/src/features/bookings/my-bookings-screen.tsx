import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import { t } from 'i18next';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookings } from '../../api/booking-queries';
import { useHasPassed, useServerTime } from '../../api/use-server-time';
import { getBookingBadge } from '../../components/booking/booking-labels';
import { getPaymentState, isAwaitingResult, type PaymentState } from '../../components/booking/payment-attempts';
import { usePaymentState } from '../../components/booking/use-payment-state';
import { BrowseButton } from '../../components/browse-button';
import { joinParts } from '../../components/join-parts';
import { ListingRow } from '../../components/listing/listing-row';
import { QueryList } from '../../components/queries/query-list';
import { useAppNavigation } from '../../components/routes';
import { Screen, TabHeader } from '../../components/screen/screen';
import { Badge, type BadgeProps } from '../../ui/badge';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { ActiveBookingCard } from './active-booking-card';
import { hasTakenListing } from './has-taken-listing';
import { useCurrentBooking } from './use-current-booking';

/** These states share the status `failed`, whose badge would say that nothing was paid. */
function getPaymentStateBadge(state: PaymentState): BadgeProps | undefined {
  if (state === 'confirming') return { label: t('bookings.list.confirming'), tone: 'warning' };
  if (state === 'unconfirmed') return { label: t('bookings.list.unconfirmed'), tone: 'neutral' };
  return state === 'awaiting_paybill' ? { label: t('bookings.list.awaitingPaybill'), tone: 'warning' } : undefined;
}

function getOutcomeBadge(booking: Booking, isOutcomeDue: boolean): BadgeProps | undefined {
  if (hasTakenListing(booking)) return { label: t('bookings.list.taken'), tone: 'primary' };
  return isOutcomeDue ? { label: t('bookings.outcome.title'), tone: 'warning' } : undefined;
}

function BookingRow({ booking: storedBooking }: { booking: Booking }): ReactElement {
  useTranslation();
  const navigation = useAppNavigation();
  const booking = useCurrentBooking(storedBooking);
  const isOutcomeDue = useHasPassed(booking.outcomeDueAt);
  const badge = getPaymentStateBadge(usePaymentState(booking)) ?? getBookingBadge(booking);
  const outcomeBadge = getOutcomeBadge(booking, isOutcomeDue);
  return (
    <ListingRow
      listing={booking.listing}
      subtitle={joinParts([booking.listing?.areaName, formatDate(booking.createdAt)])}
      onPress={() => navigation.navigate(booking.paidAt ? 'Booking' : 'PaymentStatus', { bookingId: booking.id })}
    >
      <Row gap="xs" wrap>
        <Badge {...badge} />
        {outcomeBadge && <Badge {...outcomeBadge} />}
      </Row>
    </ListingRow>
  );
}

function CurrentBookingItem({ booking: storedBooking }: { booking: Booking }): ReactElement {
  const booking = useCurrentBooking(storedBooking);
  return booking.status === 'paid' && booking.expiresAt ? (
    <ActiveBookingCard booking={booking} expiresAt={booking.expiresAt} />
  ) : (
    <BookingRow booking={booking} />
  );
}

function isCurrentBooking(booking: Booking, now: Date): boolean {
  return booking.status === 'paid' || isAwaitingResult(getPaymentState(booking, now));
}

export function MyBookingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBookings();
  const now = useServerTime();
  const bookings = query.data?.flatMap((page) => page.bookings);
  const currentBookings = bookings?.filter((booking) => isCurrentBooking(booking, now)) ?? [];
  const earlierBookings = bookings?.filter((booking) => !isCurrentBooking(booking, now));

  // The header is never virtualized, so every active booking loads and caches its contacts.
  const header = currentBookings.length > 0 && (
    <Column gap="lg">
      {currentBookings.map((booking) => (
        <CurrentBookingItem key={booking.id} booking={booking} />
      ))}
      {Boolean(earlierBookings?.length) && <Heading>{t('bookings.list.earlier')}</Heading>}
    </Column>
  );

  return (
    <Screen>
      <TabHeader title={t('bookings.list.title')} />
      <QueryList
        query={query}
        items={earlierBookings}
        getKey={(booking) => booking.id}
        renderItem={(booking) => <BookingRow booking={booking} />}
        gap="lg"
        header={header}
        emptyState={
          header ? null : (
            <EmptyState
              icon={KeyRoundIcon}
              title={t('bookings.list.emptyTitle')}
              message={t('bookings.list.emptyMessage')}
            >
              <BrowseButton />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
