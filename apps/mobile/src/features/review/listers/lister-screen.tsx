import { formatKes } from '@house-hunting/domain/money/kes';
import type { ListerListing } from '@house-hunting/domain/reviews/lister-schemas';
import FlagIcon from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/use-api-query';
import { usePagedQuery } from '../../../api/use-paged-query';
import { joinParts } from '../../../components/join-parts';
import { getListingStatusBadge } from '../../../components/listing/listing-labels';
import { ListingRow } from '../../../components/listing/listing-row';
import { QueryFallbackScreen } from '../../../components/queries/query-fallback-screen';
import { QueryList } from '../../../components/queries/query-list';
import { useAppNavigation, type ScreenProps } from '../../../components/routes';
import { Screen, ScreenFooter, ScreenHeader } from '../../../components/screen/screen';
import { Badge } from '../../../ui/badge';
import { Row } from '../../../ui/layout';
import { ListerSummary } from './lister-summary';
import { SuspensionButton } from './suspension-button';

function ListerListingRow({ listing }: { listing: ListerListing }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListingRow
      listing={listing}
      subtitle={joinParts([formatKes(listing.rentKes), listing.areaName])}
      onPress={() => navigation.navigate('ReviewListing', { listingId: listing.id })}
    >
      <Row gap="xs" wrap>
        <Badge {...getListingStatusBadge(listing.status)} />
        {listing.openReportCount > 0 && (
          <Badge
            label={t('review.lister.reportCount', { count: listing.openReportCount })}
            tone="warning"
            icon={FlagIcon}
          />
        )}
      </Row>
    </ListingRow>
  );
}

export function ListerScreen({ route }: ScreenProps<'Lister'>): ReactElement {
  const { t } = useTranslation();
  const { listerId } = route.params;
  const historyQuery = useApiQuery(['listerHistory', listerId], (apiClient) => apiClient.getListerHistory(listerId));
  const listingsQuery = usePagedQuery(['listerListings', listerId], (apiClient, cursor) =>
    apiClient.listListerListings(listerId, cursor),
  );
  if (!historyQuery.data) return <QueryFallbackScreen title={t('review.lister.title')} query={historyQuery} />;

  const reloadData = (): Promise<unknown> => Promise.all([historyQuery.reloadData(), listingsQuery.reloadData()]);
  return (
    <Screen>
      <ScreenHeader title={t('review.lister.title')} />
      <QueryList
        query={{ ...listingsQuery, error: listingsQuery.error ?? historyQuery.error, reloadData }}
        items={listingsQuery.data?.flatMap((page) => page.listings)}
        getKey={(listing) => listing.id}
        gap="lg"
        header={<ListerSummary history={historyQuery.data} />}
        renderItem={(listing) => <ListerListingRow listing={listing} />}
        emptyState={null}
      />
      <ScreenFooter>
        <SuspensionButton listerId={listerId} isSuspended={historyQuery.data.lister.suspensionReason !== null} />
      </ScreenFooter>
    </Screen>
  );
}
