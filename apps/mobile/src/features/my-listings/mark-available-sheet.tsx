import { MAX_VACANT_UNIT_COUNT } from '@house-hunting/domain/listings/listing-input-schema';
import type { OwnListing } from '@house-hunting/domain/listings/own-listing-schemas';
import { useState, type ReactElement } from 'react';
import { useApiClient } from '../../api/api-context';
import { useAction } from '../../api/use-action';
import { ActionSheet } from '../../components/actions/action-sheet';
import { useApplyChange } from '../../components/actions/use-apply-change';
import { RejectionNotice } from '../../components/listing/rejection-notice';
import { Stepper } from '../../ui/stepper';

export function MarkAvailableSheet({ listing, onClose }: { listing: OwnListing; onClose(): void }): ReactElement {
  const apiClient = useApiClient();
  const applyChange = useApplyChange('ownListings');
  const [unitCount, setUnitCount] = useState(1);
  const markAction = useAction(async () => {
    await applyChange(apiClient.markListingAvailable(listing.id, unitCount), ({ status }) =>
      status === 'pending' ? 'Sent for review. We will tell you when it is live.' : 'Marked as available',
    );
    onClose();
  });

  return (
    <ActionSheet
      title="How many are vacant?"
      message="Count only the units that are empty now. Each one can be reserved."
      actionLabel="Mark available"
      action={markAction}
      onClose={onClose}
    >
      <RejectionNotice reason={listing.rejectReason} />
      <Stepper label="Vacant units" value={unitCount} min={1} max={MAX_VACANT_UNIT_COUNT} onChange={setUnitCount} />
    </ActionSheet>
  );
}
