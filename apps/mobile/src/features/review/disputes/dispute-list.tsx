import { millisecondsInMinute } from 'date-fns/constants';
import ScaleIcon from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../api/use-paged-query';
import { useServerTime } from '../../../api/use-server-time';
import { getDisputeReasonLabel } from '../../../components/booking/booking-labels';
import { formatTimeAgo } from '../../../components/format-time';
import { joinParts } from '../../../components/join-parts';
import { ListingRow } from '../../../components/listing/listing-row';
import { QueryList } from '../../../components/queries/query-list';
import { useAppNavigation } from '../../../components/routes';
import { Badge } from '../../../ui/badge';
import { EmptyState } from '../../../ui/empty-state';
import { Row } from '../../../ui/layout';
import { DeadlineBadge } from './deadline-badge';

export function DisputeList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useServerTime(millisecondsInMinute);
  const query = usePagedQuery(['disputes'], (apiClient, cursor) => apiClient.listOpenDisputes(cursor));
  return (
    <QueryList
      query={query}
      items={query.data?.flatMap((page) => page.disputes)}
      getKey={(dispute) => dispute.id}
      gap="lg"
      renderItem={({ id, listing, bookingId, origin, reason, isRefundDue, createdAt }) => (
        <ListingRow
          listing={listing}
          subtitle={joinParts([bookingId, formatTimeAgo(createdAt, now)])}
          onPress={() => navigation.navigate('DisputeCase', { disputeId: id })}
        >
          <Row gap="xs" wrap>
            {origin !== 'system' && <Badge label={getDisputeReasonLabel(reason)} tone="warning" />}
            {isRefundDue && <Badge label={t('refunds.disputes.refundDue')} tone="error" />}
            <DeadlineBadge openedAt={createdAt} />
          </Row>
        </ListingRow>
      )}
      emptyState={
        <EmptyState
          icon={ScaleIcon}
          title={t('refunds.disputes.emptyTitle')}
          message={t('refunds.disputes.emptyMessage')}
        />
      }
    />
  );
}
