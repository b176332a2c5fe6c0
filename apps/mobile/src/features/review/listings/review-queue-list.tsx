import { formatKes } from '@house-hunting/domain/money/kes';
import { millisecondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';
import ClipboardCheckIcon from 'lucide-react-native/icons/clipboard-check';
import FlagIcon from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../../api/use-server-time';
import { formatTimeAgo } from '../../../components/format-time';
import { joinParts } from '../../../components/join-parts';
import { ListingRow } from '../../../components/listing/listing-row';
import { QueryList } from '../../../components/queries/query-list';
import { useAppNavigation } from '../../../components/routes';
import { Badge } from '../../../ui/badge';
import { EmptyState } from '../../../ui/empty-state';
import { Row } from '../../../ui/layout';
import { useReviewQueue } from '../review-queries';

export function formatSubmission(wasApproved: boolean, submittedAt: string, now: Date): string {
  return t(wasApproved ? 'review.queue.resubmitted' : 'review.queue.submitted', {
    timeAgo: formatTimeAgo(submittedAt, now),
  });
}

export function ReviewQueueList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useServerTime(millisecondsInMinute);
  const query = useReviewQueue();
  return (
    <QueryList
      query={query}
      items={query.data?.flatMap((page) => page.listings)}
      getKey={(listing) => listing.id}
      gap="lg"
      renderItem={(listing) => (
        <ListingRow
          listing={listing}
          subtitle={joinParts([formatKes(listing.rentKes), listing.areaName])}
          onPress={() => navigation.navigate('ReviewListing', { listingId: listing.id, isFromQueue: true })}
        >
          <Row gap="xs" wrap>
            <Badge label={formatSubmission(listing.wasApproved, listing.submittedAt, now)} tone="neutral" />
            {listing.reviewFlagCount > 0 && (
              <Badge
                label={t('review.queue.flagCount', { count: listing.reviewFlagCount })}
                tone="warning"
                icon={FlagIcon}
              />
            )}
          </Row>
        </ListingRow>
      )}
      emptyState={
        <EmptyState
          icon={ClipboardCheckIcon}
          title={t('review.queue.emptyTitle')}
          message={t('review.queue.emptyMessage')}
        />
      }
    />
  );
}
