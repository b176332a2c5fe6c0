import { randomUUID } from 'node:crypto';
import { deleteDraft, saveDraft } from '../../src/api/storage/listing-drafts';
import { loadDraftStore } from '../../src/api/storage/load-draft-store';
import { submitDraft } from '../../src/features/listing-form/import/drafts/submit-draft';
import { createFakeDevice } from '../create-fake-device';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { changeDraftValues, createImportedDrafts, PIN } from '../import-factories';

async function storeReadyDraft() {
  const { storage, photos: devicePhotos } = createFakeDevice();
  const draftStore = await loadDraftStore(storage, 'user-1');
  const photos = [{ id: randomUUID(), photoKey: 'photo.jpg' }];
  const draft = changeDraftValues(createImportedDrafts()[0], { ...PIN, photos, hasContactConsent: true });
  await saveDraft(draftStore, draft);
  return { apiClient: createInMemoryApiClient(), devicePhotos, draftStore, draft };
}

it('does not submit a draft that was deleted during its upload', async () => {
  const { draft, ...context } = await storeReadyDraft();

  const submission = submitDraft(context, draft.listingId);
  await Promise.all([submission, deleteDraft(context.draftStore, context.devicePhotos, draft.listingId)]);

  expect(context.apiClient.saveListing).not.toHaveBeenCalled();
});

it('keeps a draft that was edited during its request', async () => {
  const { draft, ...context } = await storeReadyDraft();
  const editedDraft = changeDraftValues(draft, { title: 'Edited title' });
  context.apiClient.saveListing.mockImplementation(() => saveDraft(context.draftStore, editedDraft));

  await submitDraft(context, draft.listingId);

  expect(context.draftStore.getState().drafts).toEqual([editedDraft]);
});
