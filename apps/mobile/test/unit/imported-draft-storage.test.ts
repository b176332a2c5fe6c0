import { deleteDraft, saveDraft, saveDrafts } from '../../src/api/storage/listing-drafts';
import { loadDraftStore } from '../../src/api/storage/load-draft-store';
import { createDeviceWithStorageV1 } from '../fixtures/storage-v1';
import storedValues from '../fixtures/storage-v1-values.json';
import { changeDraftValues, createImportedDrafts } from '../import-factories';

const MAIN_KEY = 'drafts.v1.user-1';
const FIRST_SHARD_KEY = 'imported-drafts.v1.user-1.a';

async function storeImportedDrafts() {
  const { storage, photos } = createDeviceWithStorageV1();
  const store = await loadDraftStore(storage, 'user-1');
  const drafts = ['a1', 'b2'].map((listingId) => ({ ...createImportedDrafts()[0], listingId }));
  await saveDrafts(store, drafts);
  const reloadState = async () => (await loadDraftStore(storage, 'user-1')).getState();
  return { storage, photos, store, drafts, reloadState };
}

it('restores imported drafts beside those of version 1', async () => {
  const { drafts, reloadState } = await storeImportedDrafts();

  expect((await reloadState()).drafts).toMatchObject([...storedValues.drafts.drafts, ...drafts]);
});

it("does not rewrite the other shards after one draft's change", async () => {
  const { storage, store, drafts } = await storeImportedDrafts();
  storage.setItem.mockClear();

  await saveDraft(store, changeDraftValues(drafts[0], { title: 'Edited' }));

  expect(storage.setItem.mock.calls.map(([key]) => key)).toEqual([MAIN_KEY, FIRST_SHARD_KEY]);
});

it('writes a shard again after its write failed', async () => {
  const { storage, store, drafts, reloadState } = await storeImportedDrafts();
  storage.setItem.mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('Disk is full'));
  await expect(saveDraft(store, changeDraftValues(drafts[0], { title: 'Edited' }))).rejects.toThrow('Disk is full');

  await store.saveState({});

  expect((await reloadState()).drafts.map(({ values }) => values.title)).toContain('Edited');
});

it('removes an empty shard', async () => {
  const { storage, photos, store } = await storeImportedDrafts();

  await deleteDraft(store, photos, 'a1');

  expect(storage.valuesByKey.has(FIRST_SHARD_KEY)).toBe(false);
});

it('keeps one copy of an unreadable imported draft', async () => {
  const { storage, reloadState } = await storeImportedDrafts();
  storage.valuesByKey.set(FIRST_SHARD_KEY, JSON.stringify([{ listingId: 'a1' }]));

  await (await loadDraftStore(storage, 'user-1')).saveState({});

  expect((await reloadState()).unreadableDrafts).toEqual([{ listingId: 'a1' }]);
});

it('deletes every shard with the stored state', async () => {
  const { storage, store } = await storeImportedDrafts();

  await store.deleteStoredState();

  expect([...storage.valuesByKey.keys()].filter((key) => key.includes('drafts'))).toEqual([]);
});
