import { formatTypeAndArea } from '@house-hunting/domain/listings/listing-texts';
import type { UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { formatKes } from '@house-hunting/domain/money/kes';
import type { ListingReview } from '@house-hunting/domain/reviews/review-schemas';
import BanIcon from 'lucide-react-native/icons/ban';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../api/api-context';
import { useCurrentDetails } from '../../../api/shared-queries';
import { useApiQuery, type ApiQuery, type MutableQuery } from '../../../api/use-api-query';
import { useServerTime } from '../../../api/use-server-time';
import { UnlockedDetails } from '../../../components/booking/unlocked-details';
import { joinParts } from '../../../components/join-parts';
import { getListingStatusBadge } from '../../../components/listing/listing-labels';
import { ListingTermsView } from '../../../components/listing/listing-terms-view';
import { ReloadNotice } from '../../../components/queries/error-state';
import { QueryFallbackScreen } from '../../../components/queries/query-fallback-screen';
import { useAppNavigation, type ScreenProps } from '../../../components/routes';
import { Screen, ScreenHeader } from '../../../components/screen/screen';
import { RefreshableBody } from '../../../components/screen/screen-body';
import { Badge } from '../../../ui/badge';
import { Column, Section } from '../../../ui/layout';
import { MenuRow } from '../../../ui/menu-row';
import { Caption, Heading, Text } from '../../../ui/text';
import { DecisionList } from '../moderation/decision-list';
import { PhotoStrip } from '../photo-strip';
import { useReviewQueueIds } from '../review-queries';
import { DecisionFooter } from './decision-footer';
import { ListingChanges } from './listing-changes';
import { OpenReportNotice } from './open-report-notice';
import { QueueReasonNotice } from './queue-reason-notice';
import { ReviewFlagNotice } from './review-flag-notice';
import { formatSubmission } from './review-queue-list';
import { TakeDownSheet } from './take-down-sheet';

function ReviewContent({
  review,
  detailsQuery,
  onReportDismissed,
  onTakeDown,
}: {
  review: ListingReview;
  detailsQuery: ApiQuery<UnlockedListing>;
  onReportDismissed(reportId: string): void;
  onTakeDown(): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useServerTime();
  const isOffline = useIsOffline();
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
            listing.vacantUnitCount > 1 && t('review.listing.unitCount', { count: listing.vacantUnitCount }),
          ])}
        </Text>
        <Caption>
          {formatSubmission(approvedTerms !== null && listing.status === 'pending', review.submittedAt, now)}
          {'\n'}
          {t('review.listing.listerRecord', {
            name: lister.displayName || t('review.listing.unnamedLister'),
            approvedCount: lister.approvedCount,
            rejectedCount: lister.rejectedCount,
          })}
        </Caption>
        {listing.status !== 'pending' && <Badge {...getListingStatusBadge(listing.status)} />}
      </Column>
      <QueueReasonNotice review={review} />
      {review.openReports.map((report) => (
        <OpenReportNotice key={report.id} report={report} onDismissed={() => onReportDismissed(report.id)} />
      ))}
      {review.reviewFlags.map((flag, index) => (
        <ReviewFlagNotice key={index} flag={flag} listing={listing} />
      ))}
      {approvedTerms && details?.approvedDetails && (
        <ListingChanges
          approved={{ terms: approvedTerms, details: details.approvedDetails }}
          current={{ terms: listing, details }}
        />
      )}
      {review.decisions.length > 0 && (
        <Section title={t('review.listing.earlierDecisions')}>
          <DecisionList decisions={review.decisions} />
        </Section>
      )}
      <Column>
        <MenuRow
          icon={UserRoundIcon}
          label={t('review.lister.view')}
          value={lister.isSuspended ? t('review.lister.suspended') : undefined}
          onPress={() => navigation.navigate('Lister', { listerId: lister.id })}
        />
        {listing.status === 'pending' && (
          <MenuRow
            icon={BanIcon}
            label={t('review.verdict.takeDown')}
            isDestructive
            isDisabled={isOffline}
            onPress={onTakeDown}
          />
        )}
      </Column>
      <UnlockedDetails query={detailsQuery} />
      <ListingTermsView terms={listing} />
    </>
  );
}

interface LoadedReviewProps {
  review: ListingReview;
  query: MutableQuery<ListingReview>;
  isFromQueue: boolean;
}

function LoadedReview({ review, query, isFromQueue }: LoadedReviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const detailsQuery = useCurrentDetails(review.listing);
  const { queueIds, queueLength } = useReviewQueueIds(isFromQueue);
  const queueIndex = queueIds.indexOf(review.listing.id);
  const [isTakeDownSheetOpen, setIsTakeDownSheetOpen] = useState(false);
  const openTakeDownSheet = (): void => setIsTakeDownSheetOpen(true);

  function openNextListing(): void {
    const nextListingId =
      queueIndex === -1 ? undefined : (queueIds[queueIndex + 1] ?? queueIds.find((id) => id !== review.listing.id));
    if (nextListingId) navigation.replace('ReviewListing', { listingId: nextListingId, isFromQueue });
    else navigation.goBack();
  }

  // No reload, which could replace the version under review.
  function removeReport(reportId: string): void {
    query.mutate(
      (current) => current && { ...current, openReports: current.openReports.filter(({ id }) => id !== reportId) },
      { revalidate: false },
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={
          queueIndex === -1
            ? t('review.listing.title')
            : t('review.listing.queueTitle', { position: queueIndex + 1, queueLength })
        }
      />
      <RefreshableBody onRefresh={query.reloadData}>
        <ReloadNotice query={query} />
        <ReviewContent
          review={review}
          detailsQuery={detailsQuery}
          onReportDismissed={removeReport}
          onTakeDown={openTakeDownSheet}
        />
      </RefreshableBody>
      <DecisionFooter
        review={review}
        canApprove={detailsQuery.data !== undefined}
        onConflict={query.reloadData}
        onDecided={openNextListing}
        onTakeDown={openTakeDownSheet}
      />
      {isTakeDownSheetOpen && (
        <TakeDownSheet review={review} onConflict={query.reloadData} onClose={() => setIsTakeDownSheetOpen(false)} />
      )}
    </Screen>
  );
}

export function ReviewListingScreen({ route }: ScreenProps<'ReviewListing'>): ReactElement {
  const { t } = useTranslation();
  const { listingId, isFromQueue = false } = route.params;
  const [hasLoaded, setHasLoaded] = useState(false);
  // A reload after a phone call or a disconnection could replace the version under review without the verifier noticing.
  const query = useApiQuery(['listingReview', listingId], (apiClient) => apiClient.getListingReview(listingId), {
    revalidateOnFocus: false,
    revalidateOnReconnect: !hasLoaded,
    staleAfterMs: Infinity,
  });
  if (query.data && !hasLoaded) setHasLoaded(true);

  return query.data ? (
    <LoadedReview review={query.data} query={query} isFromQueue={isFromQueue} />
  ) : (
    <QueryFallbackScreen title={t('review.title')} query={query} />
  );
}
