import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@house-hunting/domain/links/shared-links';
import Columns3Icon from 'lucide-react-native/icons/columns-3';
import HeartIcon from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedListings } from '../../api/shared-queries';
import { BrowseButton } from '../../components/browse-button';
import { QueryList } from '../../components/queries/query-list';
import { useAppNavigation } from '../../components/routes';
import { Screen, ScreenFooter, ScreenHeader } from '../../components/screen/screen';
import { useAndroidBack } from '../../components/screen/use-android-back';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { TextLink } from '../../ui/text-link';
import { SavedListingRow } from './saved-listing-row';
import { useComparisonSelection } from './use-comparison-selection';
import { useSavedCommutes } from './use-saved-commutes';

function CompareButton({ listingIds, onCancel }: { listingIds: string[]; onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  useAndroidBack(onCancel);
  const hasTooFew = listingIds.length < MIN_COMPARED_COUNT;
  return (
    <Button
      label={
        hasTooFew
          ? t('saved.selection.hint', { min: MIN_COMPARED_COUNT, max: MAX_COMPARED_COUNT })
          : t('saved.selection.compare', { count: listingIds.length })
      }
      isDisabled={hasTooFew}
      onPress={() => navigation.navigate('Comparison', { listingIds })}
    />
  );
}

export function SavedListingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSavedListings();
  const listings = query.data?.savedListings ?? [];
  const { selectedIds, startSelection, endSelection, toggleListing } = useComparisonSelection(listings);
  // Caches the routes for a comparison that is opened offline.
  useSavedCommutes(listings);

  return (
    <Screen>
      <ScreenHeader title={selectedIds ? t('saved.selection.title') : t('browse.saved.title')}>
        {selectedIds && <TextLink label={t('common.cancel')} onPress={endSelection} />}
      </ScreenHeader>
      <QueryList
        query={query}
        items={query.data?.savedListings}
        getKey={(listing) => listing.id}
        renderItem={(listing) => (
          <SavedListingRow
            key={listing.id}
            listing={listing}
            selection={
              selectedIds && { isSelected: selectedIds.includes(listing.id), onToggle: () => toggleListing(listing.id) }
            }
          />
        )}
        emptyState={
          <EmptyState icon={HeartIcon} title={t('browse.saved.emptyTitle')} message={t('browse.saved.emptyMessage')}>
            <BrowseButton />
          </EmptyState>
        }
      />
      {listings.length >= MIN_COMPARED_COUNT && (
        <ScreenFooter>
          {selectedIds ? (
            <CompareButton listingIds={selectedIds} onCancel={endSelection} />
          ) : (
            <Button label={t('saved.selection.start')} icon={Columns3Icon} onPress={startSelection} />
          )}
        </ScreenFooter>
      )}
    </Screen>
  );
}
