import type { ActiveBooking } from '@house-hunting/domain/listings/own-listing-schemas';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import { getSlotEnd } from '@house-hunting/domain/viewings/viewing-slots';
import { millisecondsInMinute } from 'date-fns/constants';
import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/api-context';
import { useServerTime } from '../../api/use-server-time';
import { ActionButton } from '../../components/actions/action-button';
import { useApplyChange } from '../../components/actions/use-apply-change';
import { useToastAction } from '../../components/actions/use-toast-action';
import { CallButton, MIN_PHONE_WIDTH } from '../../components/call-button';
import { joinParts } from '../../components/join-parts';
import { Button } from '../../ui/button';
import { Column, Divider, Row, TextColumn } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { listOtherSlots } from './reschedule-sheet';
import { ViewingNotice } from './viewing-notice';

interface BookingPanelProps {
  booking: ActiveBooking;
  markLetLabel: string;
  onReschedule(): void;
  onMarkLet(): void;
}

function canConfirm({ viewing, answeredAt }: ActiveBooking, now: Date): boolean {
  return viewing ? viewing.status === 'requested' && getSlotEnd(viewing) > now : answeredAt === null;
}

function ConfirmButton({ booking: { bookingId, viewing } }: { booking: ActiveBooking }): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const applyChange = useApplyChange('ownListings');
  const slot = viewing && { date: viewing.date, period: viewing.period };
  const confirmAction = useToastAction(() =>
    applyChange(apiClient.answerViewing(bookingId, { answer: 'confirm', slot }), (t) => t('reservations.answerSent')),
  );
  return (
    <ActionButton
      label={slot ? t('reservations.confirm') : t('reservations.confirmAvailability')}
      icon={CheckIcon}
      isSmall
      action={confirmAction}
    />
  );
}

/** One active booking of a listing: its seeker, its viewing, and the lister's answers. */
export function BookingPanel({ booking, markLetLabel, onReschedule, onMarkLet }: BookingPanelProps): ReactElement {
  const { t } = useTranslation();
  const now = useServerTime(millisecondsInMinute);
  const { bookingId, seekerPhone, viewing } = booking;
  const name = booking.seekerName || t('myListings.card.unnamedSeeker');
  const isTaken = booking.outcome === 'took_it';

  return (
    <Column gap="sm">
      <Divider />
      <Row gap="sm" wrap>
        <TextColumn minWidth={MIN_PHONE_WIDTH}>
          <Caption weight="bold" color="text">
            {joinParts([name, bookingId])}
          </Caption>
          {seekerPhone && (
            <Caption color="text" selectable>
              {formatPhone(seekerPhone)}
            </Caption>
          )}
          <Caption>{t('myListings.card.until', { dateTime: formatDateTime(booking.expiresAt) })}</Caption>
        </TextColumn>
        {seekerPhone && <CallButton phone={seekerPhone} label={t('bookingParts.contacts.call', { name })} />}
      </Row>
      <ViewingNotice booking={booking} now={now} />
      {!isTaken && canConfirm(booking, now) && <ConfirmButton booking={booking} />}
      <Row gap="sm" wrap>
        {!isTaken && listOtherSlots(booking, now).length > 0 && (
          <Button
            label={viewing ? t('reservations.anotherTime') : t('reservations.suggestTime')}
            variant="secondary"
            isSmall
            fill
            onPress={onReschedule}
          />
        )}
        <Button label={markLetLabel} variant={isTaken ? 'primary' : 'secondary'} isSmall fill onPress={onMarkLet} />
      </Row>
    </Column>
  );
}
