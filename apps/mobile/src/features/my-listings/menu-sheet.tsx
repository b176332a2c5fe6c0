import { getListingPath } from '@house-hunting/domain/links/shared-links';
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
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiClient, useIsOffline } from '../../api/api-context';
import { useAction } from '../../api/use-action';
import { useServerTime } from '../../api/use-server-time';
import { ActionStatus } from '../../components/actions/action-status';
import { joinParts } from '../../components/join-parts';
import { formatShareText } from '../../components/listing/listing-labels';
import { ListingRow } from '../../components/listing/listing-row';
import { useListingFormOpener } from '../../components/listing/use-listing-form-opener';
import { useDevice } from '../../device/device-context';
import { MenuRow } from '../../ui/menu-row';
import { Sheet } from '../../ui/sheet';
import type { ListingSheet } from './own-listing-card';

export interface ListingSheetProps {
  listing: OwnListing;
  onOpenSheet(sheet: ListingSheet): void;
  onClose(): void;
}

export function MenuSheet({ listing, onOpenSheet, onClose }: ListingSheetProps): ReactElement {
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
    return device.shareText(formatShareText(listing, apiClient.getPageUrl(getListingPath(listing.id))));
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
