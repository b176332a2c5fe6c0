import { isPendingStatus } from '@house-hunting/domain/bookings/booking-enums';
import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useBookings } from '../../api/booking-queries';
import { usePolling } from '../../api/use-polling';
import { getBookingBadge } from '../../components/booking/booking-labels';
import { BrowseButton } from '../../components/browse-button';
import { joinParts } from '../../components/join-parts';
import { ListingRow } from '../../components/listing/listing-row';
import { QueryList } from '../../components/queries/query-list';
import { useAppNavigation } from '../../components/routes';
import { Screen, TabHeader } from '../../components/screen/screen';
import { Badge } from '../../ui/badge';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { ActiveBookingCard } from './active-booking-card';
import { useCurrentBooking } from './use-current-booking';

const PENDING_POLL_INTERVAL_MS = 10_000;

function BookingRow({ booking: storedBooking }: { booking: Booking }): ReactElement {
  const navigation = useAppNavigation();
  const booking = useCurrentBooking(storedBooking);
  return (
    <ListingRow
      listing={booking.listing}
      subtitle={joinParts([booking.listing?.areaName, formatDate(booking.createdAt)])}
      onPress={() => navigation.navigate(booking.paidAt ? 'Booking' : 'PaymentStatus', { bookingId: booking.id })}
    >
      <Badge {...getBookingBadge(booking)} />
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

function isCurrentBooking({ status }: Booking): boolean {
  return status === 'paid' || isPendingStatus(status);
}

export function MyBookingsScreen(): ReactElement {
  const query = useBookings();
  const bookings = query.data?.flatMap((page) => page.bookings);
  const currentBookings = bookings?.filter(isCurrentBooking) ?? [];
  const earlierBookings = bookings?.filter((booking) => !isCurrentBooking(booking));
  usePolling(
    query,
    currentBookings.some(({ status }) => isPendingStatus(status)) ? PENDING_POLL_INTERVAL_MS : undefined,
  );

  // The header is never virtualized, so every active booking loads and caches its contacts.
  const header = currentBookings.length > 0 && (
    <Column gap="lg">
      {currentBookings.map((booking) => (
        <CurrentBookingItem key={booking.id} booking={booking} />
      ))}
      {Boolean(earlierBookings?.length) && <Heading>Earlier</Heading>}
    </Column>
  );

  return (
    <Screen>
      <TabHeader title="My Bookings" />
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
              title="No bookings yet."
              message="When you book a home, its contacts and directions are kept here."
            >
              <BrowseButton />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
