import type { ReviewCounts, ReviewQueuePage } from '@house-hunting/domain/reviews/review-schemas';
import { useApiQuery } from '../../api/use-api-query';
import { usePagedQuery, type PagedQuery } from '../../api/use-paged-query';
import { useApplyChange, type ApplyChange } from '../../components/actions/use-apply-change';

export function useReviewCounts(): ReviewCounts | undefined {
  return useApiQuery(['reviewCounts'], (apiClient) => apiClient.getReviewCounts()).data;
}

export function useReviewQueue(): PagedQuery<ReviewQueuePage> {
  return usePagedQuery(['reviewQueue'], (apiClient, cursor) => apiClient.listReviewQueue(cursor));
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
  );
}
