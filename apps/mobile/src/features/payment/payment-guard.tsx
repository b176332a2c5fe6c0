import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import LockIcon from 'lucide-react-native/icons/lock';
import type { PropsWithChildren, ReactElement } from 'react';
import { hasErrorCode } from '../../api/api-error';
import { ERROR_MESSAGES } from '../../api/error-messages';
import { useListing } from '../../api/shared-queries';
import type { ApiQuery } from '../../api/use-api-query';
import { useServerTime } from '../../api/use-server-time';
import { BrowseButton } from '../../components/browse-button';
import { useAppNavigation } from '../../components/routes';
import { Button } from '../../ui/button';
import { IconText } from '../../ui/icon-text';
import { Notice } from '../../ui/notice';
import { useAnnouncement } from '../../ui/use-announcement';
import { useOtherAttempts } from './use-other-attempts';

const UNKNOWN_OUTCOME_TITLE = 'Checking your payment';

function UnknownOutcomeNotice(): ReactElement {
  useAnnouncement(UNKNOWN_OUTCOME_TITLE);
  return (
    <Notice
      tone="warning"
      icon={HourglassIcon}
      title={UNKNOWN_OUTCOME_TITLE}
      message="We lost the connection, so the payment may have started. If a prompt appears, you can enter your PIN. We will open your booking as soon as we reconnect."
    />
  );
}

function findUnbookableMessage({ data: listing, error }: ApiQuery<Listing>): string | undefined {
  if (hasErrorCode(error, 'listing_not_found')) return ERROR_MESSAGES.listing_not_found;
  if (listing?.availability === 'locked') return 'This home is now reserved. Check back later.';
  return listing?.availability === 'unavailable' ? ERROR_MESSAGES.listing_unavailable : undefined;
}

interface PaymentGuardProps {
  listingId: string;
  isOutcomeUnknown: boolean;
}

/** Shows `children`, the buttons that lead to a payment, or else the reason not to pay now. */
export function PaymentGuard({
  listingId,
  isOutcomeUnknown,
  children,
}: PropsWithChildren<PaymentGuardProps>): ReactElement {
  const navigation = useAppNavigation();
  const now = useServerTime();
  const activeBooking = useOtherAttempts()?.find(
    (booking) => booking.listingId === listingId && getBookingStatus(booking, now) === 'paid',
  );
  const unbookableMessage = findUnbookableMessage(useListing(listingId));

  if (isOutcomeUnknown) return <UnknownOutcomeNotice />;
  if (activeBooking)
    return (
      <>
        <IconText icon={KeyRoundIcon} iconColor="primary">
          You have already paid, and this home is reserved for you.
        </IconText>
        <Button label="Your booking" onPress={() => navigation.replace('Booking', { bookingId: activeBooking.id })} />
      </>
    );
  if (unbookableMessage)
    return (
      <>
        <IconText icon={LockIcon}>{unbookableMessage}</IconText>
        <BrowseButton />
      </>
    );
  return <>{children}</>;
}
