import type { ApiClient } from '../../api/api-client';
import type { DraftOriginal } from '../../api/storage/listing-drafts';
import { toFormValues } from './listing-form-values';

export async function fetchDraftOriginal(apiClient: ApiClient, listingId: string): Promise<DraftOriginal> {
  // The revision is read first, so that it is never newer than the values that it is sent with.
  const details = await apiClient.getUnlockedListing(listingId);
  const listing = await apiClient.getListing(listingId);
  return {
    values: toFormValues(listing, details),
    status: listing.status,
    revision: details.revision,
    rejectReason: listing.rejectReason ?? undefined,
    activeBookingCount: listing.lockedUnitCount,
  };
}
