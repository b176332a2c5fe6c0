import { getListingPath } from '@house-hunting/domain/links/shared-links';
import { MAX_VACANT_UNIT_COUNT } from '@house-hunting/domain/listings/listing-input-schema';
import type { OwnListing } from '@house-hunting/domain/listings/own-listing-schemas';
import { getVacancyStaleCutoff } from '@house-hunting/domain/listings/vacancy';
import { formatKes } from '@house-hunting/domain/money/kes';
import BuildingComplexIcon from 'lucide-react-native/icons/building-complex';
import CopyIcon from 'lucide-react-native/icons/copy';
import DoorOpenIcon from 'lucide-react-native/icons/door-open';
import HousePlusIcon from 'lucide-react-native/icons/house-plus';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import PencilIcon from 'lucide-react-native/icons/pencil';
import Share2Icon from 'lucide-react-native/icons/share-2';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiClient, useIsOffline } from '../../api/api-context';
import { useSignedInState } from '../../api/signed-in-provider';
import { deleteDraft } from '../../api/storage/listing-drafts';
import { useAction } from '../../api/use-action';
import { useServerTime } from '../../api/use-server-time';
import { ActionSheet } from '../../components/actions/action-sheet';
import { ActionStatus } from '../../components/actions/action-status';
import { useApplyChange } from '../../components/actions/use-apply-change';
import { joinParts } from '../../components/join-parts';
import { ListingRow } from '../../components/listing/listing-row';
import { useListingFormOpener } from '../../components/listing/use-listing-form-opener';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { MenuRow } from '../../ui/menu-row';
import { Sheet } from '../../ui/sheet';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { MarkAvailableSheet } from './mark-available-sheet';
import { MarkLetSheet } from './mark-let-sheet';
import type { ListingSheet } from './own-listing-card';
import { RescheduleSheet } from './reschedule-sheet';

interface ListingSheetProps {
  listing: OwnListing;
  onOpenSheet(sheet: ListingSheet): void;
  onClose(): void;
}

function MenuSheet({ listing, onOpenSheet, onClose }: ListingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { editListing, addAnotherUnit, duplicateListing } = useListingFormOpener();
  const { runAction, isRunning, error } = useAction((performAction: () => Promise<void>) =>
    performAction().then(onClose),
  );
  const isDisabled = useIsOffline() || isRunning;
  const apiClient = useApiClient();
  const device = useDevice();
  const staleCutoff = getVacancyStaleCutoff(useServerTime());
  const hasPublicPage = listing.status === 'approved' && new Date(listing.vacancyConfirmedAt) > staleCutoff;

  function shareListing(): Promise<void> {
    const { id, title, areaName, rentKes } = listing;
    const url = apiClient.getPageUrl(getListingPath(id));
    return device.shareText(t('listingDetail.shareText', { title, area: areaName, rent: formatKes(rentKes), url }));
  }

  return (
    <Sheet title={listing.title} isTitleHidden onClose={onClose}>
      <ListingRow listing={listing} subtitle={joinParts([formatKes(listing.rentKes), listing.areaName])} />
      <ActionStatus error={error} />
      <View>
        {hasPublicPage && (
          <MenuRow
            icon={Share2Icon}
            label={t('listingDetail.share')}
            isDisabled={isRunning}
            onPress={() => runAction(shareListing)}
          />
        )}
        <MenuRow
          icon={PencilIcon}
          label={t('myListings.edit')}
          isDisabled={isDisabled}
          onPress={() => runAction(() => editListing(listing.id))}
        />
        {listing.status === 'let' ? (
          <MenuRow
            icon={DoorOpenIcon}
            label={t('myListings.markAvailable.action')}
            isDisabled={isDisabled}
            onPress={() => onOpenSheet({ kind: 'markAvailable' })}
          />
        ) : (
          <MenuRow
            icon={KeyRoundIcon}
            label={t('myListings.markLet.action')}
            isDisabled={isDisabled}
            onPress={() => onOpenSheet({ kind: 'markLet' })}
          />
        )}
        {listing.status !== 'let' && (
          <MenuRow
            icon={BuildingComplexIcon}
            label={t('myListings.unitCount.title')}
            value={String(listing.vacantUnitCount)}
            isDisabled={isDisabled}
            onPress={() => onOpenSheet({ kind: 'unitCount' })}
          />
        )}
        <MenuRow
          icon={HousePlusIcon}
          label={t('listingForm.addAnotherUnit')}
          isDisabled={isDisabled}
          onPress={() => runAction(() => addAnotherUnit(listing.id))}
        />
        <MenuRow
          icon={CopyIcon}
          label={t('myListings.duplicate')}
          isDisabled={isDisabled}
          onPress={() => runAction(() => duplicateListing(listing.id))}
        />
        <MenuRow
          icon={TrashIcon}
          label={t('myListings.delete')}
          isDestructive
          isDisabled={isDisabled}
          onPress={() => onOpenSheet({ kind: 'delete' })}
        />
      </View>
    </Sheet>
  );
}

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
