import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import type { ViewingSlot } from '@house-hunting/domain/viewings/viewing-schemas';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient, useIsOffline } from '../../../api/api-context';
import { ActionButton } from '../../../components/actions/action-button';
import { useSuccessToast, useToastAction } from '../../../components/actions/use-toast-action';
import { Button } from '../../../ui/button';
import { IconText } from '../../../ui/icon-text';
import { Row } from '../../../ui/layout';
import { Caption } from '../../../ui/text';
import { TextLink } from '../../../ui/text-link';
import { StatusCard } from '../status-card';
import { useCanReport } from '../use-can-report';
import { useUpdateBooking } from '../use-update-booking';
import { useViewingSummary } from './use-viewing-summary';

function AcceptButton({ bookingId, slot: { date, period } }: { bookingId: string; slot: ViewingSlot }): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const updateBooking = useUpdateBooking();
  const showSuccess = useSuccessToast();
  const acceptAction = useToastAction(async () => {
    await updateBooking(apiClient.setViewing(bookingId, { date, period }));
    showSuccess((t) => t('bookings.viewing.saved'));
  });
  return <ActionButton label={t('bookings.viewing.accept')} isSmall fill action={acceptAction} />;
}

interface ViewingCardProps {
  booking: Booking;
  onChooseSlot(): void;
  onClaim(): void;
}

/** For an active booking. */
export function ViewingCard({ booking, onChooseSlot, onClaim }: ViewingCardProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const canReport = useCanReport(booking);
  const { state, ...appearance } = useViewingSummary(booking);
  const { viewing } = booking;

  const hasButtons = state === 'unscheduled' || state === 'proposed' || state === 'unanswered';
  const changeLink = (
    <TextLink label={t('bookings.viewing.change')} variant="caption" color="text" onPress={onChooseSlot} />
  );

  return (
    <StatusCard {...appearance} link={!hasButtons && changeLink}>
      {state === 'unscheduled' && <Button label={t('bookings.viewing.choose')} isSmall onPress={onChooseSlot} />}
      {state === 'proposed' && viewing && (
        <Row gap="sm" wrap>
          <AcceptButton bookingId={booking.id} slot={viewing} />
          <Button label={t('bookings.viewing.chooseAnother')} variant="outlined" isSmall fill onPress={onChooseSlot} />
        </Row>
      )}
      {state === 'unanswered' && (
        <>
          {canReport && (
            <Caption color="text">{t('bookings.viewing.claimAdvice', { amount: formatKes(booking.feeKes) })}</Caption>
          )}
          <Row gap="sm" wrap>
            {canReport && <Button label={t('bookings.viewing.claim')} isSmall fill onPress={onClaim} />}
            <Button
              label={viewing ? t('bookings.viewing.changeTime') : t('bookings.viewing.choose')}
              variant="outlined"
              isSmall
              fill
              onPress={onChooseSlot}
            />
          </Row>
        </>
      )}
      {isOffline && (
        <IconText icon={WifiOffIcon} color="textSecondary">
          {t('bookings.viewing.offline')}
        </IconText>
      )}
    </StatusCard>
  );
}
