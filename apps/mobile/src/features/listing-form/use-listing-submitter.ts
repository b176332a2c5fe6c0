import type { ListingInput } from '@house-hunting/domain/listings/listing-input-schema';
import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import { useRef } from 'react';
import { useApiClient } from '../../api/api-context';
import { hasErrorCode } from '../../api/api-error';
import { ignoreError } from '../../api/ignore-error';
import { useSignedInState } from '../../api/signed-in-provider';
import { deleteDraft, type ListingDraft } from '../../api/storage/listing-drafts';
import { useSuccessToast } from '../../components/actions/use-toast-action';
import { useAppNavigation } from '../../components/routes';
import { useDevice } from '../../device/device-context';
import { dedupeContacts } from './contacts/dedupe-contacts';
import { parseFormValues, type FieldValues } from './form-validation';
import type { PhotoUploads } from './photos/use-photo-uploads';

const MAX_RECENT_CONTACT_COUNT = 5;

interface ListingSubmitter {
  submitListing(fieldValues: FieldValues): Promise<void>;
  isSubmitted(): boolean;
}

export function useListingSubmitter({ listingId, original }: ListingDraft, uploads: PhotoUploads): ListingSubmitter {
  const apiClient = useApiClient();
  const device = useDevice();
  const navigation = useAppNavigation();
  const showSuccess = useSuccessToast();
  const { draftStore } = useSignedInState().storage;
  const isSubmittedRef = useRef(false);

  async function saveWithPhotos(input: ListingInput): Promise<Listing> {
    try {
      return await apiClient.saveListing(listingId, {
        ...input,
        photoIds: await uploads.getUploadedIds((photo) => !photo.upload),
      });
    } catch (error) {
      if (!hasErrorCode(error, 'photo_missing')) throw error;
      // The server deletes uploads that no listing uses after 7 days, so an older draft uploads them again.
      return apiClient.saveListing(listingId, { ...input, photoIds: await uploads.getUploadedIds(() => true) });
    }
  }

  async function submitListing(fieldValues: FieldValues): Promise<void> {
    const input = parseFormValues({ ...fieldValues, photos: uploads.photos });
    // An unchanged count is omitted, because a unit may have been let since the form opened.
    if (input.vacantUnitCount === original?.values.vacantUnitCount) input.vacantUnitCount = undefined;
    const listing = await saveWithPhotos(input);

    isSubmittedRef.current = true;
    const recentContacts = dedupeContacts([...input.contacts, ...draftStore.getState().recentContacts]).slice(
      0,
      MAX_RECENT_CONTACT_COUNT,
    );
    await Promise.all([
      draftStore.saveState({ recentContacts }),
      deleteDraft(draftStore, device.photos, listingId),
    ]).catch(ignoreError);
    showSuccess(listing.status === 'pending' ? 'Sent for review. We will tell you when it is live.' : 'Changes saved');
    navigation.goBack();
  }

  return { submitListing, isSubmitted: () => isSubmittedRef.current };
}
