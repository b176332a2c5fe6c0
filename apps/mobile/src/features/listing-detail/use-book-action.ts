import { isPendingStatus } from '@house-hunting/domain/bookings/booking-enums';
import type { Listing, ListingSummary } from '@house-hunting/domain/listings/listing-schemas';
import { useApiClient } from '../../api/api-context';
import { useAccountAction } from '../../components/actions/use-account-action';
import { useToastAction } from '../../components/actions/use-toast-action';
import { useAppNavigation } from '../../components/routes';

export interface BookAction {
  startBooking(): void;
  /** True while the listing is checked after a sign-in. */
  isResuming: boolean;
}

/** When this is false, the footer shows the reason. */
function canContinueToPay({
  availability,
  hasPendingBooking,
  isOwner,
  isOwnerBlocked,
  viewerBooking,
}: Listing): boolean {
  const hasBooking =
    viewerBooking !== null && (viewerBooking.status === 'paid' || isPendingStatus(viewerBooking.status));
  return availability === 'bookable' && !hasPendingBooking && !hasBooking && !isOwner && !isOwnerBlocked;
}

/** Opens Pay. A guest signs in first, and continues only if her account can book the listing as it is by then. */
export function useBookAction(summary: ListingSummary): BookAction {
  const apiClient = useApiClient();
  const navigation = useAppNavigation();
  const openPay = (): void => navigation.navigate('Pay', { listingId: summary.id, preview: summary });

  const resumeAction = useToastAction(async () => {
    const listing = await apiClient.getListing(summary.id);
    if (canContinueToPay(listing) && navigation.isFocused()) openPay();
  });
  return {
    startBooking: useAccountAction('book', openPay, resumeAction.runAction),
    isResuming: resumeAction.isRunning,
  };
}
