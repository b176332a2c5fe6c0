import { saveDraft } from '../../src/api/storage/listing-drafts';
import { deleteRetainedData, loadUserStorage } from '../../src/api/storage/user-storage';
import { createFakeDevice } from '../create-fake-device';
import storedValues from '../fixtures/storage-v1-values.json';

const DRAFTS_STORAGE_KEY = 'drafts.v1.user-1';
const [DRAFT] = storedValues.drafts.drafts;
const [CONTACT] = storedValues.drafts.recentContacts;
const UNREADABLE_DRAFT = {
  listingId: 'unreadable',
  values: { title: 'Half-written flat', photos: [{ id: '1', photoKey: 'unreadable.jpg' }] },
};

async function loadStoredValue(storageKey: string, value: object) {
  const device = createFakeDevice();
  device.storage.valuesByKey.set(storageKey, JSON.stringify(value));
  return { device, ...(await loadUserStorage(device.storage, 'user-1')) };
}

function loadDraftState(changes: object) {
  return loadStoredValue(DRAFTS_STORAGE_KEY, { ...storedValues.drafts, ...changes });
}

describe('an unreadable draft', () => {
  it.each([UNREADABLE_DRAFT, null])('does not discard the others: %j', async (unreadableDraft) => {
    const { draftStore } = await loadDraftState({ drafts: [unreadableDraft, DRAFT] });

    expect(draftStore.getState().drafts).toMatchObject([DRAFT]);
  });

  it('is still stored after a save and a restart', async () => {
    const { device, draftStore } = await loadDraftState({ drafts: [UNREADABLE_DRAFT] });

    await saveDraft(draftStore, DRAFT);

    const restartedStorage = await loadUserStorage(device.storage, 'user-1');
    expect(restartedStorage.draftStore.getState().unreadableDrafts).toEqual([UNREADABLE_DRAFT]);
  });

  it('returns once the schema accepts it', async () => {
    const { draftStore } = await loadDraftState({ drafts: [], unreadableDrafts: [DRAFT] });

    expect(draftStore.getState()).toMatchObject({ drafts: [DRAFT], unreadableDrafts: [] });
  });

  it('does not return beside a newer draft of the same listing', async () => {
    const { draftStore } = await loadDraftState({ drafts: [DRAFT], unreadableDrafts: [{ ...DRAFT, stepIndex: 0 }] });

    expect(draftStore.getState().drafts).toMatchObject([DRAFT]);
  });

  it('loses its photo files when the account is deleted', async () => {
    const { device, ...userStorage } = await loadDraftState({ drafts: [UNREADABLE_DRAFT] });

    await deleteRetainedData(userStorage, device.photos);

    expect(device.photos.deletePhoto.mock.calls).toEqual([['unreadable.jpg']]);
  });
});

it('drops only the unreadable recent contact', async () => {
  const { draftStore } = await loadDraftState({ recentContacts: [{ name: 7 }, CONTACT] });

  expect(draftStore.getState()).toMatchObject({ drafts: storedValues.drafts.drafts, recentContacts: [CONTACT] });
});

it('drops only the unreadable recent search', async () => {
  const { preferenceStore } = await loadStoredValue('preferences.v1.user-1', {
    ...storedValues.preferences,
    recentSearches: [{ area: 7 }, { area: 'Ruaka' }],
  });

  expect(preferenceStore.getState()).toEqual({ ...storedValues.preferences, recentSearches: [{ area: 'Ruaka' }] });
});
