import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import type { ViewingSlot } from '@house-hunting/domain/viewings/viewing-schemas';
import { isSameSlot, listViewingSlots } from '@house-hunting/domain/viewings/viewing-slots';
import { millisecondsInMinute } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../../api/api-context';
import { useAction } from '../../../api/use-action';
import { useServerTime } from '../../../api/use-server-time';
import { ActionButton } from '../../../components/actions/action-button';
import { ActionStatus } from '../../../components/actions/action-status';
import { useSuccessToast } from '../../../components/actions/use-toast-action';
import { SlotPicker } from '../../../components/viewing/slot-picker';
import { SelectionRow } from '../../../ui/selection-controls';
import { Sheet } from '../../../ui/sheet';
import { Caption, Text } from '../../../ui/text';
import { useUpdateBooking } from '../use-update-booking';

/** Requests a slot, accepts the proposed one, or records one that was agreed by phone. */
export function SlotSheet({ booking, onClose }: { booking: Booking; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const updateBooking = useUpdateBooking();
  const showSuccess = useSuccessToast();
  const now = useServerTime(millisecondsInMinute);
  const { viewing, remainingViewingChangeCount } = booking;
  const [chosenSlot, setChosenSlot] = useState<ViewingSlot | null>(viewing);
  const [isAgreedByPhone, setIsAgreedByPhone] = useState(false);

  const canChange = !viewing || remainingViewingChangeCount > 0;
  const slots = listViewingSlots(now, booking.expiresAt ?? now).filter(
    (slot) => canChange || isSameSlot(slot, viewing),
  );
  const selectedSlot = slots.find((slot) => isSameSlot(slot, chosenSlot)) ?? null;
  const selectedStatus = isSameSlot(selectedSlot, viewing) ? viewing?.status : undefined;
  const isAgreement = isAgreedByPhone || selectedStatus === 'proposed';
  const isUnchanged = selectedStatus === 'confirmed' || (selectedStatus === 'requested' && !isAgreedByPhone);

  const saveAction = useAction(async () => {
    if (!selectedSlot) return;
    await updateBooking(apiClient.setViewing(booking.id, { ...selectedSlot, isAgreedByPhone }));
    onClose();
    showSuccess((t) => (isAgreement ? t('bookings.viewing.saved') : t('bookings.slotSheet.requested')));
  });

  if (slots.length === 0)
    return (
      <Sheet title={t('bookings.slotSheet.title')} onClose={onClose}>
        <Text color="textSecondary">
          {canChange ? t('bookings.slotSheet.noSlots') : t('errors.codes.viewing_limit_reached')}
        </Text>
      </Sheet>
    );

  const footer = (
    <>
      <ActionStatus error={saveAction.error} />
      <ActionButton
        label={isAgreement ? t('bookings.slotSheet.confirm') : t('bookings.slotSheet.request')}
        isDisabled={!selectedSlot || isUnchanged}
        action={saveAction}
      />
    </>
  );
  const changeLimitText = canChange
    ? t('bookings.slotSheet.remainingChanges', { count: remainingViewingChangeCount })
    : t('errors.codes.viewing_limit_reached');

  return (
    <Sheet title={t('bookings.slotSheet.title')} onClose={onClose} footer={footer}>
      <Caption>
        {t('bookings.slotSheet.sharing')} {viewing && changeLimitText}
      </Caption>
      <SlotPicker slots={slots} selectedSlot={selectedSlot} now={now} onSelect={setChosenSlot} />
      <SelectionRow
        role="checkbox"
        label={t('bookings.slotSheet.agreedByPhone')}
        isChecked={isAgreedByPhone}
        onPress={() => setIsAgreedByPhone(!isAgreedByPhone)}
      />
    </Sheet>
  );
}
