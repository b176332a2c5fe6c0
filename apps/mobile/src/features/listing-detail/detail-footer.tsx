import { isPendingStatus } from '@house-hunting/domain/bookings/booking-enums';
import type { Availability, Listing, ListingSummary } from '@house-hunting/domain/listings/listing-schemas';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import PencilIcon from 'lucide-react-native/icons/pencil';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBookedDetails } from '../../api/booking-queries';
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
import { Notice } from '../../ui/notice';
import { Caption, Text } from '../../ui/text';
import { CONTROL_HEIGHT } from '../../ui/tokens';
import { useBookAction, type BookAction } from './use-book-action';

function FooterBar({
  title,
  detail,
  notice,
  children,
}: PropsWithChildren<{ title: ReactNode; detail?: string; notice?: ReactNode }>): ReactElement {
  return (
    <ScreenFooter>
      {notice}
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

function BookFooter({ action, listing }: { action: BookAction; listing?: Listing }): ReactElement {
  const { t } = useTranslation();
  const appSettings = useAppSettings();
  const settings = listing ?? appSettings;
  const title = settings && (
    <AmountText amountKes={settings.bookingFeeKes} suffix={t('listingDetail.footer.bookingFee')} />
  );
  return (
    <FooterBar
      notice={
        listing?.isOwnerBlocked && (
          <Notice
            tone="warning"
            icon={EyeOffIcon}
            title={t('guest.hiddenLister')}
            message={t('guest.hiddenListerMessage')}
          />
        )
      }
      title={title ?? t('listingDetail.footer.reserve')}
      detail={
        settings &&
        t('listingDetail.footer.lockDuration', { duration: t('common.duration.hours', { count: settings.lockHours }) })
      }
    >
      <Button label={t('listingDetail.footer.book')} fill onPress={action.startBooking} isBusy={action.isResuming} />
    </FooterBar>
  );
}

function OwnerFooter({ listingId, availability }: { listingId: string; availability?: Availability }): ReactElement {
  const { t } = useTranslation();
  const { editListing } = useListingFormOpener();
  const editAction = useToastAction(() => editListing(listingId));
  return (
    <FooterBar
      title={t('listingDetail.footer.ownListing')}
      detail={
        availability && t(availability === 'bookable' ? 'listingDetail.footer.shown' : 'listingDetail.footer.hidden')
      }
    >
      <ActionButton
        label={t('listingDetail.footer.edit')}
        icon={PencilIcon}
        variant="secondary"
        fill
        action={editAction}
      />
    </FooterBar>
  );
}

function ActiveBookingFooter({ listingId, bookingId }: { listingId: string; bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const pin = getExactPin(useBookedDetails({ id: bookingId, listingId, status: 'paid' }).data);
  return (
    <ScreenFooter>
      <Row gap="sm" wrap>
        <Button
          label={t('listingDetail.footer.openBooking')}
          variant="secondary"
          fill
          onPress={() => navigation.navigate('Booking', { bookingId }, { pop: true })}
        />
        {pin && (
          <Button
            label={t('listingDetail.footer.directions')}
            icon={NavigationIcon}
            fill
            onPress={() => openUrl(...listDirectionsUrls(pin, 'driving'))}
          />
        )}
      </Row>
    </ScreenFooter>
  );
}

interface DetailFooterProps {
  summary: ListingSummary;
  listing: Listing | undefined;
  isOwner: boolean;
}

export function DetailFooter({ summary, listing, isOwner }: DetailFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bookAction = useBookAction(summary);
  if (isOwner) return <OwnerFooter listingId={summary.id} availability={listing?.availability} />;
  if (!listing) return <BookFooter action={bookAction} />;

  const { viewerBooking, availability } = listing;
  if (viewerBooking?.status === 'paid')
    return <ActiveBookingFooter listingId={listing.id} bookingId={viewerBooking.id} />;
  if (viewerBooking && isPendingStatus(viewerBooking.status)) {
    return (
      <FooterBar title={t('listingDetail.footer.paymentPending')}>
        <Button
          label={t('listingDetail.footer.openPayment')}
          fill
          onPress={() => navigation.navigate('PaymentStatus', { bookingId: viewerBooking.id })}
        />
      </FooterBar>
    );
  }
  if (availability === 'locked')
    return <FooterBar title={t('errors.codes.listing_locked')} detail={t('listingDetail.footer.lockedHint')} />;
  if (availability === 'unavailable') return <FooterBar title={t('errors.codes.listing_unavailable')} />;
  if (availability !== 'bookable') return <FooterBar title={t('listingDetail.footer.notBookable')} />;
  if (listing.hasPendingBooking) return <FooterBar title={t('errors.codes.payment_in_progress')} />;
  return <BookFooter action={bookAction} listing={listing} />;
}

const styles = StyleSheet.create({
  bar: { minHeight: CONTROL_HEIGHT, alignContent: 'center' },
  text: { flexGrow: 1, flexShrink: 1 },
});
