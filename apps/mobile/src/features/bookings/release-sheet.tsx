import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/api-context';
import { useAction } from '../../api/use-action';
import { ActionSheet } from '../../components/actions/action-sheet';
import { useApplyChange } from '../../components/actions/use-apply-change';

export function ReleaseSheet({ bookingId, onClose }: { bookingId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const applyChange = useApplyChange('booking', 'bookings');
  const releaseAction = useAction(async () => {
    await applyChange(apiClient.releaseBooking(bookingId), (t) => t('bookings.release.done'));
    onClose();
  });
  return (
    <ActionSheet
      title={t('bookings.release.title')}
      message={t('bookings.release.message')}
      actionLabel={t('bookings.release.confirm')}
      isDestructive
      action={releaseAction}
      onClose={onClose}
    />
  );
}
