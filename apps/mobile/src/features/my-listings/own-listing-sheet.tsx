import { MAX_VACANT_UNIT_COUNT } from '@house-hunting/domain/listings/listing-input-schema';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/api-context';
import { deleteDraft } from '../../api/storage/listing-drafts';
import { useAction } from '../../api/use-action';
import { useSignedInState } from '../../api/viewer-context';
import { ActionSheet } from '../../components/actions/action-sheet';
import { useApplyChange } from '../../components/actions/use-apply-change';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { MarkAvailableSheet } from './mark-available-sheet';
import { MarkLetSheet } from './mark-let-sheet';
import { MenuSheet, type ListingSheetProps } from './menu-sheet';
import type { ListingSheet } from './own-listing-card';
import { RescheduleSheet } from './reschedule-sheet';

function UnitCountSheet({ listing, onClose }: ListingSheetProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const applyChange = useApplyChange('ownListings');
  const [unitCount, setUnitCount] = useState(listing.vacantUnitCount);
  const saveAction = useAction(() =>
    applyChange(apiClient.updateVacantUnitCount(listing.id, unitCount), (t) => t('myListings.unitCount.done')).then(
      onClose,
    ),
  );
  return (
    <ActionSheet
      title={t('myListings.unitCount.title')}
      message={t('myListings.unitCount.message')}
      actionLabel={t('common.save')}
      action={saveAction}
      onClose={onClose}
    >
      <Stepper
        label={t('myListings.unitCount.label')}
        value={unitCount}
        min={Math.max(1, listing.reservations.length)}
        max={MAX_VACANT_UNIT_COUNT}
        onChange={setUnitCount}
      />
    </ActionSheet>
  );
}

function DeleteSheet({ listing, onOpenSheet, onClose }: ListingSheetProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const device = useDevice();
  const { draftStore } = useSignedInState().storage;
  const applyChange = useApplyChange('ownListings');
  const deleteAction = useAction(async () => {
    await applyChange(apiClient.deleteListing(listing.id), (t) => t('myListings.deletion.done'));
    await deleteDraft(draftStore, device.photos, listing.id);
    onClose();
  });

  if (listing.reservations.length > 0) {
    return (
      <Sheet
        title={t('myListings.deletion.reservedTitle')}
        onClose={onClose}
        footer={<Button label={t('myListings.markLet.action')} onPress={() => onOpenSheet({ kind: 'markLet' })} />}
      >
        <Text color="textSecondary">{t('errors.codes.listing_has_booking')}</Text>
      </Sheet>
    );
  }
  return (
    <ActionSheet
      title={t('myListings.deletion.title')}
      message={t('myListings.deletion.message', { title: listing.title })}
      actionLabel={t('myListings.delete')}
      isDestructive
      action={deleteAction}
      onClose={onClose}
    />
  );
}

export function OwnListingSheet({ sheet, ...sheetProps }: ListingSheetProps & { sheet: ListingSheet }): ReactElement {
  switch (sheet.kind) {
    case 'menu':
      return <MenuSheet {...sheetProps} />;
    case 'markLet':
      return <MarkLetSheet {...sheetProps} />;
    case 'markUnitLet':
      return <MarkLetSheet {...sheetProps} booking={sheet.booking} />;
    case 'reschedule':
      return <RescheduleSheet booking={sheet.booking} onClose={sheetProps.onClose} />;
    case 'markAvailable':
      return <MarkAvailableSheet {...sheetProps} />;
    case 'unitCount':
      return <UnitCountSheet {...sheetProps} />;
    case 'delete':
      return <DeleteSheet {...sheetProps} />;
  }
}
