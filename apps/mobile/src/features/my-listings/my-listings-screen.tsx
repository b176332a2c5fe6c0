import type { OwnListing, OwnListingQuery } from '@house-hunting/domain/listings/own-listing-schemas';
import { translateReason } from '@house-hunting/domain/reviews/moderation-reasons';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import BanIcon from 'lucide-react-native/icons/ban';
import BuildingComplexIcon from 'lucide-react-native/icons/building-complex';
import PlusIcon from 'lucide-react-native/icons/plus';
import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';
import { useCurrentUser } from '../../api/shared-queries';
import { usePagedQuery } from '../../api/use-paged-query';
import { useSignedInState } from '../../api/viewer-context';
import { useListingFormOpener } from '../../components/listing/use-listing-form-opener';
import { QueryList } from '../../components/queries/query-list';
import type { TabRoutes } from '../../components/routes';
import { Screen, TabHeader } from '../../components/screen/screen';
import { Button } from '../../ui/button';
import { Chip, ChipBar } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { TextLink } from '../../ui/text-link';
import { ConfirmAllNotice } from './confirm-all-notice';
import { DraftList } from './draft-list';
import { FilterBar } from './filter-bar';
import { OpenDisputeList } from './open-dispute-list';
import { OwnListingSheet } from './own-listing-sheet';
import { OwnListingCard, type ListingSheet } from './own-listing-card';
import { SelectableListingCard } from './selection/selectable-listing-card';
import { SelectionBar } from './selection/selection-bar';
import { isSelectable, useListingSelection } from './selection/use-listing-selection';
import { useDraftReconciliation } from './use-draft-reconciliation';

const SEARCH_DEBOUNCE_MS = 300;
const MIN_LISTING_COUNT_FOR_FILTERS = 6;

export function MyListingsScreen({ navigation, route }: BottomTabScreenProps<TabRoutes, 'MyListings'>): ReactElement {
  const { t } = useTranslation();
  const { suspensionReason, suspensionReasonParts } = useCurrentUser();
  const formOpener = useListingFormOpener();
  const hasDrafts = useStore(useSignedInState().storage.draftStore, (state) => state.drafts.length > 0);
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<OwnListingQuery['status']>();
  const [openSheet, setOpenSheet] = useState<{ listing: OwnListing; sheet: ListingSheet }>();

  const [text] = useDebounce(searchText.trim() || undefined, SEARCH_DEBOUNCE_MS);
  // A notification selects one listing, until the user leaves the tab.
  const listingId = route.params?.listingId;
  useEffect(() => navigation.addListener('blur', () => navigation.setParams({ listingId: undefined })), [navigation]);

  const filters = listingId ? { listingId } : { text, status };
  const query = usePagedQuery(
    ['ownListings', filters],
    (apiClient, cursor) => apiClient.listOwnListings(filters, cursor),
    { keepPreviousData: true },
  );
  const listings = query.data?.flatMap((page) => page.listings);
  const dueCount = query.data?.[0]?.vacancyDueCount ?? 0;
  const openDisputes = query.data?.[0]?.openDisputes ?? [];
  const isFiltered = searchText !== '' || text !== undefined || status !== undefined;
  const selection = useListingSelection(listings);
  const canSelect = (listings?.filter(isSelectable).length ?? 0) > 1;
  useDraftReconciliation(listings);

  /** Clears the filters, which could hide the new listing. */
  function addListing(): void {
    setSearchText('');
    setStatus(undefined);
    formOpener.addListing();
  }

  function renderEmptyState(): ReactElement | null {
    if (listingId)
      return <EmptyState icon={BuildingComplexIcon} tone="neutral" title={t('myListings.empty.deleted')} />;
    if (isFiltered)
      return (
        <EmptyState
          icon={SearchIcon}
          tone="neutral"
          title={t('myListings.empty.noMatchTitle')}
          message={t('myListings.empty.noMatchMessage')}
        />
      );
    if (hasDrafts || suspensionReason !== null) return null;
    return (
      <EmptyState
        icon={BuildingComplexIcon}
        title={t('myListings.empty.title')}
        message={t('myListings.empty.message')}
      >
        <Button label={t('myListings.empty.action')} onPress={addListing} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <TabHeader title={t('myListings.title')}>
        {selection.isSelecting && (
          <Button label={t('common.cancel')} variant="secondary" isSmall onPress={selection.stopSelecting} />
        )}
        {!selection.isSelecting && suspensionReason === null && (
          <Button label={t('myListings.add')} icon={PlusIcon} isSmall onPress={addListing} />
        )}
      </TabHeader>
      {!listingId && (isFiltered || (listings?.length ?? 0) >= MIN_LISTING_COUNT_FOR_FILTERS) && (
        <FilterBar
          searchText={searchText}
          status={status}
          hasDueListings={dueCount > 0}
          onChangeSearchText={setSearchText}
          onChangeStatus={setStatus}
        />
      )}
      {listingId !== undefined && (
        <ChipBar>
          <Chip
            label={t('myListings.search.showAll')}
            icon={XIcon}
            onPress={() => navigation.setParams({ listingId: undefined })}
          />
        </ChipBar>
      )}
      <QueryList
        query={query}
        items={listings}
        getKey={(listing) => listing.id}
        renderItem={(listing) =>
          selection.isSelecting ? (
            <SelectableListingCard listing={listing} selection={selection} />
          ) : (
            <OwnListingCard listing={listing} onOpenSheet={(sheet) => setOpenSheet({ listing, sheet })} />
          )
        }
        header={
          !selection.isSelecting && (
            <>
              {suspensionReason !== null && (
                <Notice
                  tone="error"
                  icon={BanIcon}
                  title={t('myListings.suspension.title')}
                  message={t('myListings.suspension.message', {
                    reason: translateReason(suspensionReason, suspensionReasonParts),
                  })}
                />
              )}
              <OpenDisputeList
                disputes={openDisputes.filter((dispute) => !listingId || dispute.listingId === listingId)}
              />
              {dueCount > 1 && !listingId && (!isFiltered || status === 'vacancy_due') && (
                <ConfirmAllNotice dueCount={dueCount} isCompact={!isFiltered} />
              )}
              <DraftList listings={listings} />
              {canSelect && (
                <Row justify="flex-end">
                  <TextLink label={t('listingBatch.select')} variant="caption" onPress={selection.startSelecting} />
                </Row>
              )}
            </>
          )
        }
        emptyState={renderEmptyState()}
      />
      {selection.isSelecting && <SelectionBar selection={selection} filters={filters} />}
      {openSheet && (
        <OwnListingSheet
          sheet={openSheet.sheet}
          listing={listings?.find(({ id }) => id === openSheet.listing.id) ?? openSheet.listing}
          onOpenSheet={(sheet) => setOpenSheet({ ...openSheet, sheet })}
          // A late response must not close a sheet that was opened since.
          onClose={() => setOpenSheet((current) => (current === openSheet ? undefined : current))}
        />
      )}
    </Screen>
  );
}
