import type { ActiveBooking } from '@house-hunting/domain/listings/own-listing-schemas';
import { viewingSlotSchema, type ViewingSlot } from '@house-hunting/domain/viewings/viewing-schemas';
import { isSameSlot, listViewingSlots } from '@house-hunting/domain/viewings/viewing-slots';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiClient } from '../../api/api-context';
import { useServerTime } from '../../api/use-server-time';
import { ActionSheet } from '../../components/actions/action-sheet';
import { useApplyChange } from '../../components/actions/use-apply-change';
import { SlotPicker } from '../../components/viewing/slot-picker';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { Field } from '../../ui/field';

export function listOtherSlots({ viewing, expiresAt }: ActiveBooking, now: Date): ViewingSlot[] {
  return listViewingSlots(now, expiresAt).filter((slot) => !isSameSlot(slot, viewing));
}

export function RescheduleSheet({ booking, onClose }: { booking: ActiveBooking; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const applyChange = useApplyChange('ownListings');
  const now = useServerTime(millisecondsInMinute);
  const schema = z.object({ slot: z.object(viewingSlotSchema.shape, t('reservations.reschedule.slotRequired')) });
  const form = useSchemaForm<{ slot?: ViewingSlot }, { slot: ViewingSlot }>(schema, {}, ({ slot }) =>
    applyChange(apiClient.answerViewing(booking.bookingId, { answer: 'reschedule', slot }), (t) =>
      t('reservations.answerSent'),
    ).then(onClose),
  );

  return (
    <ActionSheet
      title={t('reservations.suggestTime')}
      actionLabel={t('reservations.reschedule.send')}
      action={form.submitAction}
      onClose={onClose}
    >
      <Field label={t('reservations.reschedule.question')} error={form.getError('slot')}>
        <SlotPicker
          slots={listOtherSlots(booking, now)}
          selectedSlot={form.values.slot ?? null}
          now={now}
          onSelect={(slot) => form.setValue('slot', slot)}
        />
      </Field>
    </ActionSheet>
  );
}
