import HourglassIcon from 'lucide-react-native/icons/hourglass';
import LockIcon from 'lucide-react-native/icons/lock';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrowseButton } from '../../components/browse-button';
import { useAppNavigation } from '../../components/routes';
import { Button } from '../../ui/button';
import { IconText } from '../../ui/icon-text';
import { Notice } from '../../ui/notice';
import { useAnnouncement } from '../../ui/use-announcement';
import { usePaymentRestriction } from './use-payment-restriction';

function UnknownOutcomeNotice(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('payment.guard.unknownTitle'));
  return (
    <Notice
      tone="warning"
      icon={HourglassIcon}
      title={t('payment.guard.unknownTitle')}
      message={t('payment.guard.unknownMessage')}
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
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const restriction = usePaymentRestriction(listingId);

  if (isOutcomeUnknown) return <UnknownOutcomeNotice />;
  if (!restriction) return <>{children}</>;

  const { message, activeBookingId } = restriction;
  return (
    <>
      <IconText icon={LockIcon}>{message}</IconText>
      {activeBookingId ? (
        <Button
          label={t('payment.guard.openBooking')}
          onPress={() => navigation.replace('Booking', { bookingId: activeBookingId })}
        />
      ) : (
        <BrowseButton />
      )}
    </>
  );
}
