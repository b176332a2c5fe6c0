import type { ApiClient } from '../../../../api/api-client';
import { hasErrorCode } from '../../../../api/api-error';
import { ignoreError } from '../../../../api/ignore-error';
import {
  deleteDraft,
  findDraft,
  saveDraft,
  type DraftPhoto,
  type DraftStore,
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
  listingId: string,
  needsUpload: (photo: DraftPhoto) => boolean,
): Promise<void> {
  for (const { id, photoKey } of findDraft(draftStore, listingId)?.values.photos.filter(needsUpload) ?? []) {
    if (photoKey === undefined) continue;
    const upload = await apiClient.uploadPhoto(await devicePhotos.readPhoto(photoKey));
    // The lister can cancel the batch during an upload, and then edit or delete the draft.
    const draft = findDraft(draftStore, listingId);
    if (!draft) return;
    const photos = draft.values.photos.map((photo) => (photo.id === id ? { ...photo, upload } : photo));
    await saveDraft(draftStore, { ...draft, values: { ...draft.values, photos } }).catch(ignoreError);
  }
}

async function sendDraft({ apiClient, devicePhotos, draftStore }: SubmitContext, listingId: string): Promise<void> {
  const draft = findDraft(draftStore, listingId);
  if (!draft) return;
  await apiClient.saveListing(listingId, {
    ...parseFormValues(draft.values),
    importKey: draft.importedRow?.importKey,
    isPossibleRetry: true,
  });
  if (findDraft(draftStore, listingId) === draft)
    await deleteDraft(draftStore, devicePhotos, listingId).catch(ignoreError);
}

/** Safe to repeat, because the draft keeps its `listingId` and is deleted only after the server has answered. */
export async function submitDraft(context: SubmitContext, listingId: string): Promise<void> {
  await uploadPhotos(context, listingId, (photo) => !photo.upload);
  try {
    await sendDraft(context, listingId);
  } catch (error) {
    if (!hasErrorCode(error, 'photo_missing')) throw error;
    // The server deletes an upload that no listing has used for 7 days.
    await uploadPhotos(context, listingId, () => true);
    await sendDraft(context, listingId);
  }
}
