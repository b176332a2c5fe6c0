import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import { millisecondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { canViewContacts, useBookedDetails, useBooking } from '../../api/booking-queries';
import type { ApiQuery } from '../../api/use-api-query';
import { usePolling } from '../../api/use-polling';
import { formatBookingGreeting } from '../../components/booking/contact-list';
import { getExactPin } from '../../components/booking/directions';
import { ReceiptCard } from '../../components/booking/receipt-card';
import { UnlockedDetails } from '../../components/booking/unlocked-details';
import { joinParts } from '../../components/join-parts';
import { CostBreakdown } from '../../components/listing/cost-breakdown';
import { ListingPhoto } from '../../components/listing/listing-photo';
import { ReloadNotice } from '../../components/queries/error-state';
import { QueryFallbackScreen } from '../../components/queries/query-fallback-screen';
import type { ScreenProps } from '../../components/routes';
import { PhotoHeader, PhotoPanel, usePhotoScroll } from '../../components/screen/photo-header';
import { usePullToRefresh } from '../../components/screen/use-pull-to-refresh';
import { Column, Section } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { BookingActions } from './booking-actions';
import { BookingSheets, type BookingSheet } from './booking-sheets';
import { BookingStatus } from './booking-status';
import { DirectionsFooter } from './directions-footer';
import { DisputeTimeline } from './dispute-timeline';
import { ExtraPaymentTimeline } from './extra-payment-timeline';
import { hasTakenListing } from './has-taken-listing';
import { listDisputes } from './list-disputes';
import { SimilarListings } from './outcome/similar-listings';
import { useOutcomePrompt } from './outcome/use-outcome-prompt';
import { CountdownBadge, ReservedUntilBadge } from './time-left';
import { useCurrentBooking } from './use-current-booking';

const FAST_POLL_INTERVAL_MS = 10_000;
const POLL_INTERVAL_MS = millisecondsInMinute;
const PHOTO_HEIGHT = 156;

function formatHeading(booking: Booking): string {
  if (hasTakenListing(booking)) return t('bookings.tookIt.heading');
  return booking.status === 'paid' ? t('bookings.screen.confirmedTitle') : t('bookings.screen.title');
}

function isStillSearching({ outcome, endReason }: Booking): boolean {
  return endReason === 'marked_let' || (outcome === 'not_for_me' && endReason !== 'let_to_seeker');
}

function BookingLayout({
  booking,
  onRefresh,
  children,
}: PropsWithChildren<{ booking: Booking; onRefresh(): Promise<unknown> }>): ReactElement {
  const { t } = useTranslation();
  const photoHeight = useSafeAreaInsets().top + PHOTO_HEIGHT;
  const { isPhotoHidden, scrollProps } = usePhotoScroll(photoHeight);
  const refreshControl = usePullToRefresh(onRefresh);
  const { listing } = booking;
  const listingTitle = listing?.title ?? t('listingParts.removedTitle');
  const expiresAt = booking.status === 'paid' ? booking.expiresAt : null;

  return (
    <>
      <PhotoHeader title={listingTitle} isSolid={isPhotoHidden} isClose>
        {expiresAt !== null && !isPhotoHidden && <CountdownBadge expiresAt={expiresAt} />}
      </PhotoHeader>
      <ScrollView keyboardShouldPersistTaps="handled" refreshControl={refreshControl} {...scrollProps}>
        <View>
          <ListingPhoto photos={listing} style={{ height: photoHeight }} />
          <View style={styles.photoBadge}>{expiresAt !== null && <ReservedUntilBadge expiresAt={expiresAt} />}</View>
        </View>
        <PhotoPanel>
          <View>
            <Heading variant="title">{formatHeading(booking)}</Heading>
            <Text color="textSecondary">{joinParts([listingTitle, listing && formatKes(listing.rentKes)])}</Text>
          </View>
          {children}
        </PhotoPanel>
      </ScrollView>
    </>
  );
}

function BookingView({ storedBooking, query }: { storedBooking: Booking; query: ApiQuery<Booking> }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const booking = useCurrentBooking(storedBooking);
  const detailsQuery = useBookedDetails(booking);
  const pin = getExactPin(detailsQuery.data);
  const [sheet, setSheet] = useState<BookingSheet>();
  const { status, listing, dispute, outcome } = booking;
  const greeting = formatBookingGreeting(listing?.title ?? t('listingParts.removedTitle'), booking.id);

  const expectsUpdate = booking.receiptCode === null || booking.answerDueAt !== null;
  usePolling(query, expectsUpdate ? FAST_POLL_INTERVAL_MS : POLL_INTERVAL_MS);
  useOutcomePrompt(booking, sheet === undefined && !query.isValidating, () => setSheet({ name: 'outcome' }));

  return (
    <Column fill>
      {/* The key scrolls back to the top, where a new status, dispute or outcome appears. */}
      <BookingLayout key={`${status} ${dispute?.id} ${outcome}`} booking={booking} onRefresh={query.reloadData}>
        <ReloadNotice query={query} />
        <BookingStatus booking={booking} onOpenSheet={setSheet} />
        {listDisputes(booking).map((listedDispute, index) => (
          <DisputeTimeline key={listedDispute.id} booking={booking} dispute={listedDispute} isLatest={index === 0} />
        ))}
        {isStillSearching(booking) && <SimilarListings listingId={booking.listingId} />}
        {canViewContacts(status) && <UnlockedDetails query={detailsQuery} greeting={greeting} />}
        <ReceiptCard booking={booking} />
        {booking.extraPayments.map((payment) => (
          <ExtraPaymentTimeline key={payment.receiptCode} payment={payment} />
        ))}
        <BookingActions booking={booking} onOpenSheet={setSheet} />
        {listing && (
          <Section title={t('bookings.screen.costs')}>
            <CostBreakdown costs={listing} />
          </Section>
        )}
      </BookingLayout>
      {pin ? <DirectionsFooter pin={pin} /> : <View style={{ height: insets.bottom }} />}
      {sheet && <BookingSheets booking={booking} sheet={sheet} onChange={setSheet} />}
    </Column>
  );
}

export function BookingScreen({ route }: ScreenProps<'Booking'>): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  return query.data?.paidAt ? (
    <BookingView storedBooking={query.data} query={query} />
  ) : (
    <QueryFallbackScreen title={t('bookings.screen.title')} query={query} />
  );
}

const styles = StyleSheet.create({
  photoBadge: { position: 'absolute', left: SPACING.screen, right: SPACING.screen, bottom: RADIUS.sheet + SPACING.md },
});
