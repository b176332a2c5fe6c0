import type { ListingSummary } from '@house-hunting/domain/listings/listing-schemas';
import type { SavedListingList } from '@house-hunting/domain/search/saved-search-schemas';
import HeartIcon from 'lucide-react-native/icons/heart';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import useSWR, { type KeyedMutator } from 'swr';
import { useApiClient } from '../../api/api-context';
import { getErrorMessage } from '../../api/error-messages';
import { toCacheKey } from '../../api/query-key';
import { useSignedInState } from '../../api/signed-in-provider';
import { useDevice } from '../../device/device-context';
import { IconButton, type IconButtonProps } from '../../ui/icon-button';
import { useToast } from '../../ui/toast';

interface SaveButtonProps {
  listing: ListingSummary;
  variant?: IconButtonProps['variant'];
}

interface SaveToggleProps extends SaveButtonProps {
  isSaved: boolean;
  mutate: KeyedMutator<SavedListingList>;
}

// Memoized, so that a change to the list re-renders only the button whose state changed.
const SaveToggle = memo(function SaveToggle({
  listing,
  variant = 'floating',
  isSaved,
  mutate,
}: SaveToggleProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const { requestQueue } = useSignedInState();
  const device = useDevice();
  const showToast = useToast();

  function applyToggle(_committed: unknown, displayed: SavedListingList | undefined): SavedListingList {
    const otherListings = displayed?.savedListings.filter(({ id }) => id !== listing.id) ?? [];
    return { savedListings: isSaved ? otherListings : [{ availability: 'bookable', ...listing }, ...otherListings] };
  }

  async function sendToggle(): Promise<undefined> {
    await requestQueue.enqueueRequest(listing.id, () =>
      isSaved ? apiClient.removeSavedListing(listing.id) : apiClient.addSavedListing(listing.id),
    );
  }

  function toggleSaved(): void {
    device.triggerHaptic('selection');
    mutate(sendToggle(), { optimisticData: applyToggle, populateCache: false }).catch((error: unknown) =>
      showToast(getErrorMessage(error)),
    );
  }

  return (
    <IconButton
      icon={HeartIcon}
      label={isSaved ? t('listingParts.unsave') : t('listingParts.save')}
      variant={variant}
      fillColor={isSaved ? 'error' : undefined}
      onPress={toggleSaved}
    />
  );
});

/** Subscribes to the cached list without revalidating it, because every card has one of these. */
export function SaveButton(buttonProps: SaveButtonProps): ReactElement {
  const apiClient = useApiClient();
  const { data, mutate } = useSWR(toCacheKey(['savedListings']), () => apiClient.listSavedListings(), {
    revalidateIfStale: false,
  });
  const isSaved = data?.savedListings.some(({ id }) => id === buttonProps.listing.id) ?? false;
  return <SaveToggle {...buttonProps} isSaved={isSaved} mutate={mutate} />;
}
