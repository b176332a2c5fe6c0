import type { ReviewQueuePage } from '@house-hunting/domain/reviews/review-schemas';
import { useApiClient } from '../../api/api-context';
import type { Action } from '../../api/use-action';
import { useApiQuery } from '../../api/use-api-query';
import { usePagedQuery, type PagedQuery } from '../../api/use-paged-query';
import { useApplyChange, type ApplyChange } from '../../components/actions/use-apply-change';
import { useToastAction } from '../../components/actions/use-toast-action';

export function useReviewQueue(isEnabled = true): PagedQuery<ReviewQueuePage> {
  return usePagedQuery(isEnabled ? ['reviewQueue'] : null, (apiClient, cursor) => apiClient.listReviewQueue(cursor));
}

/** The ids of the queue's loaded pages, and the length of the whole queue. */
export function useReviewQueueIds(isEnabled: boolean): { queueIds: string[]; queueLength: number } {
  const { data: pages, paging } = useReviewQueue(isEnabled);
  const queueIds = pages?.flatMap((page) => page.listings.map(({ id }) => id)) ?? [];
  const countsQuery = useApiQuery(paging.hasMore ? ['reviewCounts'] : null, (apiClient) => apiClient.getReviewCounts());
  return { queueIds, queueLength: Math.max(queueIds.length, countsQuery.data?.listingCount ?? 0) };
}

/** A decision in one of the verifier's lists can add to or remove from any of the others. */
export function useApplyDecision(): ApplyChange {
  return useApplyChange(
    'reviewCounts',
    'reviewQueue',
    'disputes',
    'disputeCase',
    'listingReports',
    'refundPayouts',
    'suspensions',
    'listerHistory',
    'listerListings',
  );
}

export function useDismissReport(reportId: string, onDismissed?: () => void): Action {
  const apiClient = useApiClient();
  const applyDecision = useApplyDecision();
  return useToastAction(() =>
    applyDecision(apiClient.dismissListingReport(reportId), (t) => t('review.reports.dismissed')).then(onDismissed),
  );
}
