import { getComparisonPath, isShownAtLink, MIN_COMPARED_COUNT } from '@house-hunting/domain/links/shared-links';
import type { SavedListing } from '@house-hunting/domain/search/saved-search-schemas';
import Columns3Icon from 'lucide-react-native/icons/columns-3';
import Share2Icon from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiClient } from '../../../api/api-context';
import { useSavedListings } from '../../../api/shared-queries';
import { useApiQuery } from '../../../api/use-api-query';
import { useServerTime } from '../../../api/use-server-time';
import { useToastAction } from '../../../components/actions/use-toast-action';
import { BrowseButton } from '../../../components/browse-button';
import { ReloadNotice } from '../../../components/queries/error-state';
import { QueryFallbackScreen } from '../../../components/queries/query-fallback-screen';
import type { ScreenProps } from '../../../components/routes';
import { Screen, ScreenHeader } from '../../../components/screen/screen';
import { ScreenBody } from '../../../components/screen/screen-body';
import { useDevice } from '../../../device/device-context';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { IconButton } from '../../../ui/icon-button';
import { Caption } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { useSavedCommutes } from '../use-saved-commutes';
import { listComparisonRows } from './comparison-rows';
import { ComparisonTable } from './comparison-table';

/** The link has no notes or workplace. */
function ComparisonHeader({ listings }: { listings: SavedListing[] }): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const device = useDevice();
  const shareAction = useToastAction(() => {
    const url = apiClient.getPageUrl(getComparisonPath(listings.map(({ id }) => id)));
    return device.shareText(t('saved.comparison.shareText', { url }));
  });
  return (
    <ScreenHeader title={t('saved.comparison.title')}>
      {listings.length >= MIN_COMPARED_COUNT && (
        <IconButton icon={Share2Icon} label={t('listingDetail.share')} onPress={shareAction.runAction} />
      )}
    </ScreenHeader>
  );
}

/** It reads the cached list of saved listings, so it works offline. */
export function ComparisonScreen({ route, navigation }: ScreenProps<'Comparison'>): ReactElement {
  const { t } = useTranslation();
  const now = useServerTime();
  const query = useSavedListings();
  const savedListings = query.data?.savedListings;
  const commutes = useSavedCommutes(savedListings ?? []);
  if (!savedListings) return <QueryFallbackScreen title={t('saved.comparison.title')} query={query} />;

  const listings = route.params.listingIds.flatMap((listingId) => savedListings.filter(({ id }) => id === listingId));
  return (
    <Screen>
      <ComparisonHeader listings={listings} />
      <View style={styles.notice}>
        <ReloadNotice query={query} />
      </View>
      {listings.length >= MIN_COMPARED_COUNT ? (
        <ComparisonTable listings={listings} rows={listComparisonRows(listings, now, commutes)} hasNotes />
      ) : (
        <ScreenBody>
          <EmptyState
            icon={Columns3Icon}
            tone="neutral"
            title={t('saved.comparison.tooFewTitle')}
            message={t('saved.comparison.tooFewMessage')}
          >
            <Button label={t('browse.saved.title')} onPress={navigation.goBack} />
          </EmptyState>
        </ScreenBody>
      )}
    </Screen>
  );
}

/** The listings of someone's link, which the user need not have saved. Any commute is to the user's own workplace. */
export function SharedComparisonScreen({ route }: ScreenProps<'SharedComparison'>): ReactElement {
  const { t } = useTranslation();
  const now = useServerTime();
  const { listingIds } = route.params;
  const query = useApiQuery(['sharedComparison', listingIds], (apiClient) =>
    apiClient.listListingSummaries(listingIds),
  );
  const listings = query.data?.savedListings.filter(isShownAtLink);
  const commutes = useSavedCommutes(listings ?? []);
  if (!listings) return <QueryFallbackScreen title={t('saved.comparison.title')} query={query} />;

  const omittedCount = listingIds.length - listings.length;
  return (
    <Screen>
      <ComparisonHeader listings={listings} />
      <View style={styles.notice}>
        <ReloadNotice query={query} />
        {listings.length > 0 && omittedCount > 0 && (
          <Caption style={styles.omittedNote}>{t('comparison.omitted', { count: omittedCount })}</Caption>
        )}
      </View>
      {listings.length > 0 ? (
        <ComparisonTable listings={listings} rows={listComparisonRows(listings, now, commutes)} />
      ) : (
        <ScreenBody>
          <EmptyState
            icon={Columns3Icon}
            tone="neutral"
            title={t('saved.comparison.tooFewTitle')}
            message={t('comparison.omitted', { count: omittedCount })}
          >
            <BrowseButton />
          </EmptyState>
        </ScreenBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.screen },
  omittedNote: { paddingBottom: SPACING.sm },
});
