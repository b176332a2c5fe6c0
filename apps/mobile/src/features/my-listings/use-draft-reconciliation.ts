import type { OwnListing } from '@house-hunting/domain/listings/own-listing-schemas';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useApiClient } from '../../api/api-context';
import { ignoreError } from '../../api/ignore-error';
import { deleteDraft, findDraft, saveDraft, type ListingDraft } from '../../api/storage/listing-drafts';
import { useSignedInState } from '../../api/viewer-context';
import { fetchDraftOriginal } from '../../components/listing/fetch-draft-original';
import { EMPTY_FORM_VALUES } from '../../components/listing/listing-form-values';
import { listChangedGroups } from '../../components/listing/rebase-draft';
import { useDevice } from '../../device/device-context';

/**
 * A draft outlives a Submit whose response was lost. This deletes a draft whose values the server already has, and
 * turns any other new draft of an existing listing into an edit of it.
 */
export function useDraftReconciliation(listings: OwnListing[] | undefined): void {
  const apiClient = useApiClient();
  const device = useDevice();
  const isFocused = useIsFocused();
  const { draftStore } = useSignedInState().storage;

  async function reconcileDraft(draft: ListingDraft): Promise<void> {
    const latest = await fetchDraftOriginal(apiClient, draft.listingId);
    if (findDraft(draftStore, draft.listingId) !== draft) return;

    if (listChangedGroups(draft.values, latest.values).length === 0)
      await deleteDraft(draftStore, device.photos, draft.listingId);
    // Both sides started from the empty form, so the form shows each difference before anything is overwritten.
    else if (!draft.original)
      await saveDraft(draftStore, { ...draft, original: { values: EMPTY_FORM_VALUES, status: latest.status } });
  }

  const reconcileDrafts = useEffectEvent(() => {
    for (const draft of draftStore.getState().drafts) {
      if (listings?.some(({ id }) => id === draft.listingId)) reconcileDraft(draft).catch(ignoreError);
    }
  });
  const listingIds = listings?.map(({ id }) => id).join();
  useEffect(() => {
    if (isFocused) reconcileDrafts();
  }, [isFocused, listingIds]);
}
