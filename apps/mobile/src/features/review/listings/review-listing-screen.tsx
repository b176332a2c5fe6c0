import type { UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import type { ListingReview } from '@house-hunting/domain/reviews/review-schemas';
import { formatCount } from '@house-hunting/domain/text/format-count';
import type { ReactElement } from 'react';
import { useCurrentDetails } from '../../../api/shared-queries';
import { useApiQuery, type ApiQuery } from '../../../api/use-api-query';
import { useServerTime } from '../../../api/use-server-time';
import { UnlockedDetails } from '../../../components/booking/unlocked-details';
import { joinParts } from '../../../components/join-parts';
import { formatTypeAndArea, getListingStatusBadge } from '../../../components/listing/listing-labels';
import { ListingTermsView } from '../../../components/listing/listing-terms-view';
import { ReloadNotice } from '../../../components/queries/error-state';
import { QueryFallbackScreen } from '../../../components/queries/query-fallback-screen';
import { useAppNavigation, type ScreenProps } from '../../../components/routes';
import { Screen, ScreenHeader } from '../../../components/screen/screen';
import { RefreshableBody } from '../../../components/screen/screen-body';
import { Badge } from '../../../ui/badge';
import { Column } from '../../../ui/layout';
import { Caption, Heading, Text } from '../../../ui/text';
import { SuspendListerRow } from '../moderation/suspend-lister-row';
import { PhotoStrip } from '../photo-strip';
import { useReviewCounts, useReviewQueue } from '../review-queries';
import { DecisionFooter } from './decision-footer';
import { ListingChanges } from './listing-changes';
import { ReviewFlagNotice } from './review-flag-notice';
import { formatSubmission } from './review-queue-list';

function ReviewContent({
  review,
  detailsQuery,
}: {
  review: ListingReview;
  detailsQuery: ApiQuery<UnlockedListing>;
}): ReactElement {
  const now = useServerTime();
  const { listing, lister, approvedTerms } = review;
  const { data: details } = detailsQuery;

  return (
    <>
      <PhotoStrip photos={listing} />
      <Column gap="xs">
        <Heading>{listing.title}</Heading>
        <Text>
          {joinParts([
            formatKes(listing.rentKes),
            formatTypeAndArea(listing),
            listing.vacantUnitCount > 1 && formatCount(listing.vacantUnitCount, 'unit'),
          ])}
        </Text>
        <Caption>
          {formatSubmission(approvedTerms !== null && listing.status === 'pending', review.submittedAt, now)}
          {`\n${lister.displayName || 'The lister'} has ${lister.approvedCount} approved, ${lister.rejectedCount} rejected`}
        </Caption>
        {listing.status !== 'pending' && <Badge {...getListingStatusBadge(listing.status)} />}
      </Column>
      {review.reviewFlags.map((flag, index) => (
        <ReviewFlagNotice key={index} flag={flag} listing={listing} />
      ))}
      {approvedTerms && details?.approvedDetails && (
        <ListingChanges
          approved={{ terms: approvedTerms, details: details.approvedDetails }}
          current={{ terms: listing, details }}
        />
      )}
      <UnlockedDetails query={detailsQuery} />
      <ListingTermsView terms={listing} />
      <SuspendListerRow lister={lister} />
    </>
  );
}

function LoadedReview({ review, query }: { review: ListingReview; query: ApiQuery<ListingReview> }): ReactElement {
  const navigation = useAppNavigation();
  const detailsQuery = useCurrentDetails(review.listing);
  const queueIds = useReviewQueue().data?.flatMap((page) => page.listings.map(({ id }) => id)) ?? [];
  const queueLength = useReviewCounts()?.listingCount ?? queueIds.length;
  const queueIndex = queueIds.indexOf(review.listing.id);

  function openNextListing(): void {
    const nextListingId =
      queueIndex === -1 ? undefined : (queueIds[queueIndex + 1] ?? queueIds.find((id) => id !== review.listing.id));
    if (nextListingId) navigation.replace('ReviewListing', { listingId: nextListingId });
    else navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={queueIndex === -1 ? 'Listing' : `Review · ${queueIndex + 1} of ${queueLength}`} />
      <RefreshableBody onRefresh={query.reloadData}>
        <ReloadNotice query={query} />
        <ReviewContent review={review} detailsQuery={detailsQuery} />
      </RefreshableBody>
      <DecisionFooter
        listing={review.listing}
        canApprove={detailsQuery.data !== undefined}
        onConflict={query.reloadData}
        onDecided={openNextListing}
      />
    </Screen>
  );
}

export function ReviewListingScreen({ route }: ScreenProps<'ReviewListing'>): ReactElement {
  const { listingId } = route.params;
  // No reload on returning from a phone call: it could replace the version under review without the verifier noticing.
  const query = useApiQuery(['listingReview', listingId], (apiClient) => apiClient.getListingReview(listingId), {
    revalidateOnFocus: false,
    staleAfterMs: Infinity,
  });
  return query.data ? (
    <LoadedReview review={query.data} query={query} />
  ) : (
    <QueryFallbackScreen title="Review" query={query} />
  );
}
