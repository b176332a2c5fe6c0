import { formatKes } from '@house-hunting/domain/money/kes';
import { formatCount } from '@house-hunting/domain/text/format-count';
import { millisecondsInMinute } from 'date-fns/constants';
import ClipboardCheckIcon from 'lucide-react-native/icons/clipboard-check';
import FlagIcon from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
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
  return `${wasApproved ? 'Resubmitted' : 'Submitted'} ${formatTimeAgo(submittedAt, now)}`;
}

export function ReviewQueueList(): ReactElement {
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
              <Badge label={formatCount(listing.reviewFlagCount, 'flag')} tone="warning" icon={FlagIcon} />
            )}
          </Row>
        </ListingRow>
      )}
      emptyState={
        <EmptyState
          icon={ClipboardCheckIcon}
          title="No listings to review."
          message="New and edited listings appear here, oldest first. Pull down to check again."
        />
      }
    />
  );
}
