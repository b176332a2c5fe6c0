import type { ListingSummary } from '@house-hunting/domain/listings/listing-schemas';
import type { SavedListingList } from '@house-hunting/domain/search/saved-search-schemas';
import HeartIcon from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import useSWR from 'swr';
import { useApiClient } from '../../api/api-context';
import { getErrorMessage } from '../../api/error-messages';
import { toCacheKey } from '../../api/use-api-query';
import { useDevice } from '../../device/device-context';
import { IconButton, type IconButtonProps } from '../../ui/icon-button';
import { useToast } from '../../ui/toast';

/** Subscribes to the cached list without revalidating it, because every card has one of these. */
export function SaveButton({
  listing,
  variant = 'floating',
}: {
  listing: ListingSummary;
  variant?: IconButtonProps['variant'];
}): ReactElement {
  const apiClient = useApiClient();
  const device = useDevice();
  const showToast = useToast();
  const { data, mutate } = useSWR(toCacheKey(['savedListings']), () => apiClient.listSavedListings(), {
    revalidateIfStale: false,
  });
  const isSaved = data?.savedListings.some(({ id }) => id === listing.id) ?? false;

  function applyToggle(_committed: unknown, displayed: SavedListingList | undefined): SavedListingList {
    const otherListings = displayed?.savedListings.filter(({ id }) => id !== listing.id) ?? [];
    return { savedListings: isSaved ? otherListings : [{ availability: 'bookable', ...listing }, ...otherListings] };
  }

  function toggleSaved(): void {
    device.triggerHaptic('selection');
    const request = isSaved ? apiClient.removeSavedListing(listing.id) : apiClient.addSavedListing(listing.id);
    mutate(
      request.then(() => undefined),
      { optimisticData: applyToggle, populateCache: false },
    ).catch((error: unknown) => showToast(getErrorMessage(error)));
  }

  return (
    <IconButton
      icon={HeartIcon}
      label={isSaved ? 'Remove from saved homes' : 'Save this home'}
      variant={variant}
      fillColor={isSaved ? 'error' : undefined}
      onPress={toggleSaved}
    />
  );
}
