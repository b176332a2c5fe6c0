import type { SaveListingInput } from '@house-hunting/domain/listings/listing-input-schema';
import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import { useIsFocused } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import isEqual from 'react-fast-compare';
import { useApiClient } from '../../api/api-context';
import { hasErrorCode } from '../../api/api-error';
import { ignoreError } from '../../api/ignore-error';
import {
  deleteDraft,
  findDraft,
  type DraftOriginal,
  type ListingDraft,
  type ListingFormValues,
} from '../../api/storage/listing-drafts';
import { useReloadQueries } from '../../api/use-api-query';
import { useSignedInState } from '../../api/viewer-context';
import { useSuccessToast } from '../../components/actions/use-toast-action';
import { useAppNavigation } from '../../components/routes';
import { useDevice } from '../../device/device-context';
import { useToast } from '../../ui/toast';
import { dedupeContacts } from './contacts/dedupe-contacts';
import { parseFormValues } from './form-validation';
import type { PhotoUploads } from './photos/use-photo-uploads';

const MAX_RECENT_CONTACT_COUNT = 5;

interface ListingSubmitter {
  /** After a success, `nextDraft` replaces the form. Without it, the form closes. */
  submitListing(
    values: ListingFormValues,
    original: DraftOriginal | undefined,
    nextDraft?: ListingDraft,
  ): Promise<void>;
  isSubmitted(): boolean;
}

/** Compares photos by their draft ids, which an upload does not change. */
function hasSameContent(first: ListingFormValues, second: ListingFormValues): boolean {
  const toContent = (values: ListingFormValues): object => ({ ...values, photos: values.photos.map(({ id }) => id) });
  return isEqual(toContent(first), toContent(second));
}

/** A verifier can approve a new listing between a lost response and its retry. */
function getSuccessMessage(t: TFunction, { status }: Listing, isEdit: boolean): string {
  if (status === 'pending') return t('listingForm.sentForReview');
  return !isEdit && status === 'approved' ? t('listingForm.alreadyApproved') : t('listingForm.changesSaved');
}

export function useListingSubmitter(listingId: string, uploads: PhotoUploads): ListingSubmitter {
  const apiClient = useApiClient();
  const device = useDevice();
  const navigation = useAppNavigation();
  const showSuccess = useSuccessToast();
  const showToast = useToast();
  const { draftStore } = useSignedInState().storage;
  const reloadQueries = useReloadQueries();
  // The ref stops an autosave that runs before the next render.
  const isSubmittedRef = useRef(false);
  const hasUnansweredRequestRef = useRef(false);
  const [closeRequest, setCloseRequest] = useState<{ nextDraft?: ListingDraft }>();

  // The response can arrive when another screen is in front, which must stay open.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!closeRequest || !isFocused) return;
    if (closeRequest.nextDraft) navigation.replace('ListingForm', { draft: closeRequest.nextDraft });
    else navigation.goBack();
  }, [closeRequest, isFocused, navigation]);

  async function saveWithPhotos(input: SaveListingInput): Promise<Listing> {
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

  async function submitListing(
    values: ListingFormValues,
    original: DraftOriginal | undefined,
    nextDraft?: ListingDraft,
  ): Promise<void> {
    const importKey = findDraft(draftStore, listingId)?.importedRow?.importKey;
    // A new listing's draft may also have been sent before the app closed.
    const isPossibleRetry = !original || hasUnansweredRequestRef.current;
    const input = { ...parseFormValues(values), importKey, isPossibleRetry, expectedRevision: original?.revision };
    const listing = await saveWithPhotos(input)
      .catch((error: unknown) => {
        if (hasErrorCode(error, 'offline', 'timeout')) hasUnansweredRequestRef.current = true;
        throw error;
      })
      .finally(() => void reloadQueries('ownListings'));

    isSubmittedRef.current = true;
    const recentContacts = dedupeContacts([...input.contacts, ...draftStore.getState().recentContacts]).slice(
      0,
      MAX_RECENT_CONTACT_COUNT,
    );
    // A draft that the user changed while the request was running is kept.
    const storedValues = findDraft(draftStore, listingId)?.values ?? values;
    await Promise.all([
      draftStore.saveState({ recentContacts }),
      hasSameContent(storedValues, values) && deleteDraft(draftStore, device.photos, listingId),
    ]).catch(ignoreError);
    if (listing.status === 'rejected') showToast((t) => t('listingForm.alreadyRejected'));
    else showSuccess((t) => getSuccessMessage(t, listing, original !== undefined));
    setCloseRequest({ nextDraft });
  }

  return { submitListing, isSubmitted: () => isSubmittedRef.current };
}
