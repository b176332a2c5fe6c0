import type { ListingReport } from '@house-hunting/domain/reviews/moderation-schemas';
import FlagIcon from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../api/use-paged-query';
import { useServerTime } from '../../../api/use-server-time';
import { ActionButton } from '../../../components/actions/action-button';
import { formatTimeAgo } from '../../../components/format-time';
import { joinParts } from '../../../components/join-parts';
import { getListingReportReasonLabel } from '../../../components/listing/listing-labels';
import { ListingRow } from '../../../components/listing/listing-row';
import { QueryList } from '../../../components/queries/query-list';
import { useAppNavigation } from '../../../components/routes';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useDismissReport } from '../review-queries';

function ListingReportCard({ report }: { report: ListingReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useServerTime();
  const dismissAction = useDismissReport(report.id);

  return (
    <Card>
      <ListingRow
        listing={report.listing}
        subtitle={joinParts([report.listing.areaName, formatTimeAgo(report.createdAt, now)])}
      >
        <Badge label={getListingReportReasonLabel(report.reason)} tone="warning" />
      </ListingRow>
      {report.note !== '' && <Text>“{report.note}”</Text>}
      <Row gap="sm" wrap>
        <ActionButton label={t('review.reports.dismiss')} variant="secondary" isSmall fill action={dismissAction} />
        <Button
          label={t('review.checkListing')}
          isSmall
          fill
          onPress={() => navigation.navigate('ReviewListing', { listingId: report.listingId })}
        />
      </Row>
    </Card>
  );
}

export function ListingReportList(): ReactElement {
  const { t } = useTranslation();
  const query = usePagedQuery(['listingReports'], (apiClient, cursor) => apiClient.listListingReports(cursor));
  return (
    <QueryList
      query={query}
      items={query.data?.flatMap((page) => page.listingReports)}
      getKey={(report) => report.id}
      renderItem={(report) => <ListingReportCard key={report.id} report={report} />}
      emptyState={
        <EmptyState icon={FlagIcon} title={t('review.reports.emptyTitle')} message={t('review.reports.emptyMessage')} />
      }
    />
  );
}
