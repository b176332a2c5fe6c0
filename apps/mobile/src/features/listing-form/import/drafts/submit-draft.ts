import type { ApiClient } from '../../../../api/api-client';
import { hasErrorCode } from '../../../../api/api-error';
import { ignoreError } from '../../../../api/ignore-error';
import {
  deleteDraft,
  findDraft,
  saveDraft,
  type DraftPhoto,
  type DraftStore,
  type ListingDraft,
} from '../../../../api/storage/listing-drafts';
import type { DevicePhotos } from '../../../../device/device';
import { parseFormValues } from '../../form-validation';

interface SubmitContext {
  apiClient: ApiClient;
  devicePhotos: DevicePhotos;
  draftStore: DraftStore;
}

/** Stores each upload in the draft at once, so that no interruption repeats it. */
async function uploadPhotos(
  { apiClient, devicePhotos, draftStore }: SubmitContext,
  initialDraft: ListingDraft,
  needsUpload: (photo: DraftPhoto) => boolean,
): Promise<ListingDraft> {
  let draft = initialDraft;
  for (const { id, photoKey } of initialDraft.values.photos.filter(needsUpload)) {
    if (photoKey === undefined) continue;
    const upload = await apiClient.uploadPhoto(await devicePhotos.readPhoto(photoKey));
    const photos = draft.values.photos.map((photo) => (photo.id === id ? { ...photo, upload } : photo));
    draft = { ...draft, values: { ...draft.values, photos } };
    await saveDraft(draftStore, draft).catch(ignoreError);
  }
  return draft;
}

/** Safe to repeat, because the draft keeps its `listingId` and is deleted only after the server has answered. */
export async function submitDraft(context: SubmitContext, listingId: string): Promise<void> {
  const { apiClient, devicePhotos, draftStore } = context;
  const storedDraft = findDraft(draftStore, listingId);
  if (!storedDraft) return;
  const saveListing = ({ values, importedRow }: ListingDraft): Promise<unknown> =>
    apiClient.saveListing(listingId, { ...parseFormValues(values), importKey: importedRow?.importKey });

  const draft = await uploadPhotos(context, storedDraft, (photo) => !photo.upload);
  try {
    await saveListing(draft);
  } catch (error) {
    if (!hasErrorCode(error, 'photo_missing')) throw error;
    // The server deletes an upload that no listing has used for 7 days.
    await saveListing(await uploadPhotos(context, draft, () => true));
  }
  await deleteDraft(draftStore, devicePhotos, listingId).catch(ignoreError);
}
