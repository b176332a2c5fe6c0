import { MAX_VACANT_UNIT_COUNT } from '@house-hunting/domain/listings/listing-input-schema';
import type { OwnListing } from '@house-hunting/domain/listings/own-listing-schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/api-context';
import { useAction } from '../../api/use-action';
import { ActionSheet } from '../../components/actions/action-sheet';
import { useApplyChange } from '../../components/actions/use-apply-change';
import { RejectionNotice } from '../../components/listing/rejection-notice';
import { Stepper } from '../../ui/stepper';

export function MarkAvailableSheet({ listing, onClose }: { listing: OwnListing; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const applyChange = useApplyChange('ownListings');
  const [unitCount, setUnitCount] = useState(1);
  const markAction = useAction(async () => {
    await applyChange(apiClient.markListingAvailable(listing.id, unitCount), (t, { status }) =>
      status === 'pending' ? t('listingForm.sentForReview') : t('myListings.markAvailable.done'),
    );
    onClose();
  });

  return (
    <ActionSheet
      title={t('myListings.markAvailable.title')}
      message={t('myListings.markAvailable.message')}
      actionLabel={t('myListings.markAvailable.action')}
      action={markAction}
      onClose={onClose}
    >
      <RejectionNotice reason={listing.rejectReason} reasonParts={listing.rejectReasonParts} />
      <Stepper
        label={t('myListings.unitCount.title')}
        value={unitCount}
        min={1}
        max={MAX_VACANT_UNIT_COUNT}
        onChange={setUnitCount}
      />
    </ActionSheet>
  );
}
