import type { OwnListing } from '@house-hunting/domain/listings/own-listing-schemas';
import LockIcon from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../../api/api-context';
import { useReloadQueries } from '../../../api/use-api-query';
import { ActionSheet } from '../../../components/actions/action-sheet';
import { BatchFailureSheet } from '../../../components/actions/batch-failure-sheet';
import { BatchProgressBar } from '../../../components/actions/batch-progress-bar';
import { useBatch } from '../../../components/actions/use-batch';
import { useSuccessToast } from '../../../components/actions/use-toast-action';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import type { ListingSelection } from './use-listing-selection';

export type SelectionAction = 'confirm' | 'markLet';

interface SelectionSheetProps {
  action: SelectionAction;
  selection: ListingSelection;
  onClose(): void;
}

/** A listing leaves the selection once it has changed, so that a retry covers only the others. */
export function SelectionSheet({ action, selection, onClose }: SelectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const reloadQueries = useReloadQueries();
  const showSuccess = useSuccessToast();
  const { progress, isRunning, runBatch } = useBatch<OwnListing>();
  const [initialListings] = useState(selection.selectedListings);
  const [doneIds, setDoneIds] = useState<string[]>([]);

  // Whether each seeker took the home decides her refund, so a reserved listing needs its own Mark let.
  const listings = initialListings.filter(({ reservations }) => action === 'confirm' || reservations.length === 0);
  const reservedCount = initialListings.length - listings.length;
  const count = listings.length;

  async function changeListing(listing: OwnListing): Promise<void> {
    if (action === 'confirm') await apiClient.confirmVacancy(listing.id);
    else await apiClient.markListingLet(listing.id, { tenantBookingIds: [], expectedBookingIds: [] });
    setDoneIds((current) => [...current, listing.id]);
    selection.removeListings([listing]);
  }

  async function changeListings(): Promise<void> {
    const remainingListings = listings.filter(({ id }) => !doneIds.includes(id));
    const result = await runBatch(remainingListings, changeListing);
    void reloadQueries('ownListings');
    if (result?.status !== 'finished' || result.failures.length > 0) return;
    showSuccess((t) => t(`listingBatch.${action}.done`, { count }));
    selection.stopSelecting();
  }

  const reservedNotice = reservedCount > 0 && (
    <Notice
      tone="warning"
      icon={LockIcon}
      title={t('listingBatch.markLet.reservedTitle', { count: reservedCount })}
      message={t('listingBatch.markLet.reservedMessage')}
    />
  );
  const closeButton = <Button label={t('common.close')} variant="secondary" onPress={onClose} />;

  if (count === 0)
    return (
      <Sheet title={t('listingBatch.markLet.noneTitle')} onClose={onClose} footer={closeButton}>
        {reservedNotice}
      </Sheet>
    );
  if (progress?.status === 'finished' && progress.failures.length > 0)
    return (
      <BatchFailureSheet
        doneCount={doneIds.length}
        totalCount={count}
        message={t('listingBatch.failed', { count: progress.failures.length })}
        failures={progress.failures.map(({ item, error }) => ({ title: item.title, error }))}
        onClose={onClose}
      />
    );

  return (
    <ActionSheet
      title={t(`listingBatch.${action}.title`, { count })}
      message={t(`listingBatch.${action}.message`)}
      actionLabel={progress?.status === 'interrupted' ? t('listingBatch.resume') : t(`listingBatch.${action}.action`)}
      action={{ runAction: changeListings, isRunning, error: progress?.error }}
      onClose={onClose}
    >
      {reservedNotice}
      {progress && (
        <BatchProgressBar doneCount={doneIds.length} totalCount={count} isWaiting={progress.status === 'waiting'} />
      )}
    </ActionSheet>
  );
}
