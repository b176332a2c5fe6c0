import { isDefinitiveFailure, type FailReason } from '@house-hunting/domain/bookings/booking-enums';
import type { Booking, StartBookingInput } from '@house-hunting/domain/bookings/booking-schemas';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '../../api/api-error';
import { ERROR_MESSAGES } from '../../api/error-messages';
import { useAction } from '../../api/use-action';
import { ActionButton } from '../../components/actions/action-button';
import { ActionStatus } from '../../components/actions/action-status';
import { FAIL_REASON_TEXTS } from '../../components/booking/booking-labels';
import { useAppNavigation } from '../../components/routes';
import { ScreenFooter } from '../../components/screen/screen';
import { ScreenBody } from '../../components/screen/screen-body';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useToast } from '../../ui/toast';
import { useAnnouncement } from '../../ui/use-announcement';
import { useStartPayment } from './use-start-payment';

interface PaymentFailureProps {
  booking: Booking;
  failReason: FailReason;
  /** The request of the failed attempt. Without it, Retry shows the terms again first. */
  input: StartBookingInput | undefined;
}

export function PaymentFailure({ booking: { listingId }, failReason, input }: PaymentFailureProps): ReactElement {
  const navigation = useAppNavigation();
  const device = useDevice();
  const startPayment = useStartPayment();
  const { title, advice } = FAIL_REASON_TEXTS[failReason];
  useAnnouncement(title);
  useEffect(() => device.triggerHaptic('error'), [device]);

  const showToast = useToast();
  const retryAction = useAction(async () => {
    if (!input) return navigation.replace('Pay', { listingId });
    return startPayment(input).catch((error: unknown) => {
      if (!hasErrorCode(error, 'terms_changed')) throw error;
      showToast(ERROR_MESSAGES.terms_changed);
      navigation.replace('Pay', { listingId });
    });
  });

  return (
    <>
      <ScreenBody contentContainerStyle={styles.content}>
        <EmptyState
          icon={CircleXIcon}
          tone="error"
          title={title}
          message={isDefinitiveFailure(failReason) ? `${advice}\nYou have not been charged.` : advice}
        />
      </ScreenBody>
      <ScreenFooter isPlain>
        <ActionStatus error={retryAction.error} />
        <ActionButton label="Retry" action={retryAction} />
        <Button
          label="Use another number"
          variant="plain"
          onPress={() => navigation.replace('Pay', { listingId, isPhoneBlank: true })}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
