import Columns3Icon from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSavedListings } from '../../../api/shared-queries';
import { useServerTime } from '../../../api/use-server-time';
import { ReloadNotice } from '../../../components/queries/error-state';
import { QueryFallbackScreen } from '../../../components/queries/query-fallback-screen';
import type { ScreenProps } from '../../../components/routes';
import { Screen, ScreenHeader } from '../../../components/screen/screen';
import { ScreenBody } from '../../../components/screen/screen-body';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { SPACING } from '../../../ui/tokens';
import { MIN_COMPARED_COUNT } from '../use-listing-selection';
import { useSavedCommutes } from '../use-saved-commutes';
import { listComparisonRows } from './comparison-rows';
import { ComparisonTable } from './comparison-table';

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
      <ScreenHeader title={t('saved.comparison.title')} />
      <View style={styles.notice}>
        <ReloadNotice query={query} />
      </View>
      {listings.length >= MIN_COMPARED_COUNT ? (
        <ComparisonTable listings={listings} rows={listComparisonRows(listings, now, commutes)} />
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

const styles = StyleSheet.create({ notice: { paddingHorizontal: SPACING.screen } });
