import { isPendingStatus } from '@house-hunting/domain/bookings/booking-enums';
import type { Listing, ListingSummary } from '@house-hunting/domain/listings/listing-schemas';
import { formatCount } from '@house-hunting/domain/text/format-count';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import PencilIcon from 'lucide-react-native/icons/pencil';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBookedDetails } from '../../api/booking-queries';
import { ERROR_MESSAGES } from '../../api/error-messages';
import { useAppSettings } from '../../api/shared-queries';
import { ActionButton } from '../../components/actions/action-button';
import { useOpenUrl } from '../../components/actions/use-open-url';
import { useToastAction } from '../../components/actions/use-toast-action';
import { AmountText } from '../../components/amount-text';
import { getExactPin, listDirectionsUrls } from '../../components/booking/directions';
import { useListingFormOpener } from '../../components/listing/use-listing-form-opener';
import { useAppNavigation } from '../../components/routes';
import { ScreenFooter } from '../../components/screen/screen';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { CONTROL_HEIGHT } from '../../ui/tokens';

function FooterBar({
  title,
  detail,
  children,
}: PropsWithChildren<{ title: ReactNode; detail?: string }>): ReactElement {
  return (
    <ScreenFooter>
      <Row gap="sm" wrap style={styles.bar}>
        <View style={styles.text}>
          <Text weight="bold">{title}</Text>
          {detail !== undefined && <Caption>{detail}</Caption>}
        </View>
        {children}
      </Row>
    </ScreenFooter>
  );
}

function BookFooter({ summary, listing }: { summary: ListingSummary; listing?: Listing }): ReactElement {
  const navigation = useAppNavigation();
  const appSettings = useAppSettings();
  const settings = listing ?? appSettings;
  const title = settings && <AmountText amountKes={settings.bookingFeeKes} suffix="booking fee" />;
  return (
    <FooterBar
      title={title ?? 'Reserve this home'}
      detail={settings && `Reserves it for ${formatCount(settings.lockHours, 'hour')}`}
    >
      <Button
        label="Book"
        fill
        onPress={() => navigation.navigate('Pay', { listingId: summary.id, preview: summary })}
      />
    </FooterBar>
  );
}

function OwnerFooter({ listing }: { listing: Listing }): ReactElement {
  const { editListing } = useListingFormOpener();
  const editAction = useToastAction(() => editListing(listing.id));
  return (
    <FooterBar
      title="Your listing"
      detail={listing.availability === 'bookable' ? 'Shown in Browse' : 'Not shown in Browse'}
    >
      <ActionButton label="Edit" icon={PencilIcon} variant="secondary" fill action={editAction} />
    </FooterBar>
  );
}

function ActiveBookingFooter({ listingId, bookingId }: { listingId: string; bookingId: string }): ReactElement {
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const pin = getExactPin(useBookedDetails({ id: bookingId, listingId, status: 'paid' }).data);
  return (
    <ScreenFooter>
      <Row gap="sm" wrap>
        <Button
          label="Your booking"
          variant="secondary"
          fill
          onPress={() => navigation.navigate('Booking', { bookingId }, { pop: true })}
        />
        {pin && (
          <Button
            label="Directions"
            icon={NavigationIcon}
            fill
            onPress={() => openUrl(...listDirectionsUrls(pin, 'driving'))}
          />
        )}
      </Row>
    </ScreenFooter>
  );
}

export function DetailFooter({
  summary,
  listing,
}: {
  summary: ListingSummary;
  listing: Listing | undefined;
}): ReactElement {
  const navigation = useAppNavigation();
  if (!listing) return <BookFooter summary={summary} />;

  const { viewerBooking, availability } = listing;
  if (listing.isOwner) return <OwnerFooter listing={listing} />;
  if (viewerBooking?.status === 'paid')
    return <ActiveBookingFooter listingId={listing.id} bookingId={viewerBooking.id} />;
  if (viewerBooking && isPendingStatus(viewerBooking.status)) {
    return (
      <FooterBar title="Waiting for your payment">
        <Button
          label="View"
          fill
          onPress={() => navigation.navigate('PaymentStatus', { bookingId: viewerBooking.id })}
        />
      </FooterBar>
    );
  }
  if (availability === 'locked')
    return <FooterBar title={ERROR_MESSAGES.listing_locked} detail="Save it and we'll tell you when it is free." />;
  if (availability === 'unavailable') return <FooterBar title={ERROR_MESSAGES.listing_unavailable} />;
  if (availability !== 'bookable') return <FooterBar title="This home can't be booked right now." />;
  if (listing.hasPendingBooking) return <FooterBar title={ERROR_MESSAGES.payment_in_progress} />;
  return <BookFooter summary={summary} listing={listing} />;
}

const styles = StyleSheet.create({
  bar: { minHeight: CONTROL_HEIGHT, alignContent: 'center' },
  text: { flexGrow: 1, flexShrink: 1 },
});
