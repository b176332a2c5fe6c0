import type { ListingSummary } from '@house-hunting/domain/listings/listing-schemas';
import type { SavedListingList } from '@house-hunting/domain/search/saved-search-schemas';
import HeartIcon from 'lucide-react-native/icons/heart';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import useSWR, { type KeyedMutator } from 'swr';
import { useApiClient } from '../../api/api-context';
import { getErrorMessage } from '../../api/error-messages';
import { ignoreError } from '../../api/ignore-error';
import { toCacheKey } from '../../api/query-key';
import { useSignedInState } from '../../api/signed-in-provider';
import { deleteUnsentNote } from '../../api/storage/unsent-notes';
import { useAction } from '../../api/use-action';
import { useSavedNote } from '../../api/use-saved-note';
import { useDevice } from '../../device/device-context';
import { Card } from '../../ui/card';
import { IconButton, type IconButtonProps } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { ActionSheet } from '../actions/action-sheet';

interface SaveButtonProps {
  listing: ListingSummary;
  variant?: IconButtonProps['variant'];
}

interface SaveToggleProps extends SaveButtonProps {
  isSaved: boolean;
  serverNote: string | undefined;
  mutate: KeyedMutator<SavedListingList>;
}

interface RemoveSheetProps {
  note: string;
  onRemove(): void;
  onClose(): void;
}

function RemoveSheet({ note, onRemove, onClose }: RemoveSheetProps): ReactElement {
  const { t } = useTranslation();
  const action = useAction(async () => {
    onClose();
    onRemove();
  });
  return (
    <ActionSheet
      title={t('saved.remove.title')}
      message={t('saved.remove.message')}
      actionLabel={t('saved.remove.action')}
      action={action}
      isDestructive
      onClose={onClose}
    >
      <Card>
        <Text>{note}</Text>
      </Card>
    </ActionSheet>
  );
}

// Memoized, so that a change to the list re-renders only the button whose state changed.
const SaveToggle = memo(function SaveToggle({
  listing,
  variant = 'floating',
  isSaved,
  serverNote,
  mutate,
}: SaveToggleProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const { requestQueue, storage } = useSignedInState();
  const device = useDevice();
  const showToast = useToast();
  const note = useSavedNote({ id: listing.id, note: serverNote }).text;
  const [isConfirming, setIsConfirming] = useState(false);

  function applyToggle(_committed: unknown, displayed: SavedListingList | undefined): SavedListingList {
    const otherListings = displayed?.savedListings.filter(({ id }) => id !== listing.id) ?? [];
    return { savedListings: isSaved ? otherListings : [{ availability: 'bookable', ...listing }, ...otherListings] };
  }

  async function sendRemoval(): Promise<void> {
    await apiClient.removeSavedListing(listing.id);
    await deleteUnsentNote(storage.unsentNoteStore, listing.id).catch(ignoreError);
  }

  async function sendToggle(): Promise<undefined> {
    await requestQueue.enqueueRequest(listing.id, () =>
      isSaved ? sendRemoval() : apiClient.addSavedListing(listing.id),
    );
  }

  function toggleSaved(): void {
    device.triggerHaptic('selection');
    mutate(sendToggle(), { optimisticData: applyToggle, populateCache: false }).catch((error: unknown) =>
      showToast(getErrorMessage(error)),
    );
  }

  return (
    <>
      <IconButton
        icon={HeartIcon}
        label={isSaved ? t('listingParts.unsave') : t('listingParts.save')}
        variant={variant}
        fillColor={isSaved ? 'error' : undefined}
        onPress={isSaved && note !== '' ? () => setIsConfirming(true) : toggleSaved}
      />
      {isConfirming && isSaved && (
        <RemoveSheet note={note} onRemove={toggleSaved} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
});

/** Subscribes to the cached list without revalidating it, because every card has one of these. */
export function SaveButton(buttonProps: SaveButtonProps): ReactElement {
  const apiClient = useApiClient();
  const { data, mutate } = useSWR(toCacheKey(['savedListings']), () => apiClient.listSavedListings(), {
    revalidateIfStale: false,
  });
  const savedListing = data?.savedListings.find(({ id }) => id === buttonProps.listing.id);
  return (
    <SaveToggle {...buttonProps} isSaved={savedListing !== undefined} serverNote={savedListing?.note} mutate={mutate} />
  );
}
