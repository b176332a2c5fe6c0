import type { Booking, StartBookingInput } from '@house-hunting/domain/bookings/booking-schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import { getErrorMessage } from '../../api/error-messages';
import { useAction } from '../../api/use-action';
import { ActionButton } from '../../components/actions/action-button';
import { ActionStatus } from '../../components/actions/action-status';
import { useAppNavigation } from '../../components/routes';
import { ScreenFooter } from '../../components/screen/screen';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useToast } from '../../ui/toast';
import { PaymentGuard } from './payment-guard';
import type { PaymentStarter } from './use-start-payment';

interface RetryFooterProps {
  booking: Booking;
  paymentStarter: PaymentStarter;
  /** The request of the failed attempt. Without it, Retry shows the terms again first. */
  input?: StartBookingInput;
  /** For an attempt that can still be paid, where waiting is the main action. */
  isSecondary?: boolean;
}

export function RetryFooter({ booking, paymentStarter, input, isSecondary = false }: RetryFooterProps): ReactElement {
  const { t } = useTranslation();
  const { listingId, payerPhone, listingVersion: seenVersion } = booking;
  const viewing = input?.viewing ?? booking.viewing ?? undefined;
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { startPayment, isOutcomeUnknown } = paymentStarter;

  const openPayScreen = (): void =>
    navigation.replace('Pay', { listingId, phone: payerPhone ?? undefined, seenVersion, viewing });
  const retryAction = useAction(async () => {
    if (!input) return openPayScreen();
    return startPayment(input).catch((error: unknown) => {
      if (!hasErrorCode(error, 'terms_changed', 'viewing_slot_unavailable')) throw error;
      showToast(() => getErrorMessage(error));
      openPayScreen();
    });
  });

  const canRetry = booking.failReason !== 'invalid_phone';
  const firstVariant = isSecondary ? 'secondary' : 'primary';
  const buttons = (
    <>
      {canRetry && (
        <ActionButton label={t('common.retry')} variant={firstVariant} fill={isSecondary} action={retryAction} />
      )}
      <Button
        label={t('payment.failure.useAnotherNumber')}
        variant={canRetry && !isSecondary ? 'plain' : firstVariant}
        fill={isSecondary}
        onPress={() => navigation.replace('Pay', { listingId, phone: null, seenVersion, viewing })}
      />
    </>
  );

  return (
    <ScreenFooter isPlain={!isSecondary}>
      <PaymentGuard listingId={listingId} isOutcomeUnknown={isOutcomeUnknown}>
        <ActionStatus error={retryAction.error} />
        {isSecondary ? (
          <Row gap="sm" wrap>
            {buttons}
          </Row>
        ) : (
          buttons
        )}
      </PaymentGuard>
    </ScreenFooter>
  );
}
