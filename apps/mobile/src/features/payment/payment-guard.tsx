import HourglassIcon from 'lucide-react-native/icons/hourglass';
import LockIcon from 'lucide-react-native/icons/lock';
import type { PropsWithChildren, ReactElement } from 'react';
import { BrowseButton } from '../../components/browse-button';
import { useAppNavigation } from '../../components/routes';
import { Button } from '../../ui/button';
import { IconText } from '../../ui/icon-text';
import { Notice } from '../../ui/notice';
import { useAnnouncement } from '../../ui/use-announcement';
import { usePaymentRestriction } from './use-payment-restriction';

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
  const restriction = usePaymentRestriction(listingId);

  if (isOutcomeUnknown) return <UnknownOutcomeNotice />;
  if (!restriction) return <>{children}</>;

  const { message, activeBookingId } = restriction;
  return (
    <>
      <IconText icon={LockIcon}>{message}</IconText>
      {activeBookingId ? (
        <Button label="Your booking" onPress={() => navigation.replace('Booking', { bookingId: activeBookingId })} />
      ) : (
        <BrowseButton />
      )}
    </>
  );
}
