import type { DevicePhotos, KeyValueStorage } from '../../device/device';
import { EMPTY_DRAFT_STATE, listDraftPhotoKeys, type DraftStore } from './listing-drafts';
import { loadDraftStore } from './load-draft-store';
import { EMPTY_LOCAL_SAVED_STATE, localSavedStateSchema, type LocalSavedStore } from './local-saved-listings';
import { EMPTY_PASTED_ADVERT_STATE, pastedAdvertStateSchema, type PastedAdvertState } from './pasted-advert';
import { loadPersistedStore, type PersistedStore } from './persisted-store';
import { PersistentCache } from './persistent-cache';
import { DEFAULT_PREFERENCES, preferencesSchema, type Preferences } from './preferences';
import { EMPTY_UNSENT_NOTE_STATE, unsentNoteStateSchema, type UnsentNoteStore } from './unsent-notes';

/** Everything that the phone stores for one user or the guest, apart from the session token. */
export interface UserStorage {
  cache: PersistentCache;
  preferenceStore: PersistedStore<Preferences>;
  draftStore: DraftStore;
  unsentNoteStore: UnsentNoteStore;
  localSavedStore: LocalSavedStore;
  pastedAdvertStore: PersistedStore<PastedAdvertState>;
}

export async function loadUserStorage(storage: KeyValueStorage, userId: string): Promise<UserStorage> {
  const cache = new PersistentCache(storage, userId);
  const [preferenceStore, draftStore, unsentNoteStore, localSavedStore, pastedAdvertStore] = await Promise.all([
    loadPersistedStore(storage, `preferences.v1.${userId}`, preferencesSchema, DEFAULT_PREFERENCES),
    loadDraftStore(storage, userId),
    loadPersistedStore(storage, `unsent-notes.v1.${userId}`, unsentNoteStateSchema, EMPTY_UNSENT_NOTE_STATE),
    loadPersistedStore(storage, `saved-listings.v1.${userId}`, localSavedStateSchema, EMPTY_LOCAL_SAVED_STATE),
    loadPersistedStore(storage, `pasted-advert.v1.${userId}`, pastedAdvertStateSchema, EMPTY_PASTED_ADVERT_STATE),
    cache.readEntries(),
  ]);
  return { cache, preferenceStore, draftStore, unsentNoteStore, localSavedStore, pastedAdvertStore };
}

async function resetPreferences(preferenceStore: UserStorage['preferenceStore']): Promise<void> {
  const { isDataSaverOn } = preferenceStore.getState();
  if (!isDataSaverOn) return preferenceStore.deleteStoredState();

  preferenceStore.setState(DEFAULT_PREFERENCES, true);
  return preferenceStore.saveState({ isDataSaverOn });
}

/** Unsaved work remains, such as drafts and unsent notes. So does Data saver, which reveals nothing. */
export async function clearCachedData({ cache, preferenceStore }: UserStorage): Promise<void> {
  await Promise.all([cache.deleteStoredEntries(), resetPreferences(preferenceStore)]);
}

/** Deletes what `clearCachedData` keeps. */
export async function deleteRetainedData(
  { draftStore, preferenceStore, unsentNoteStore, localSavedStore, pastedAdvertStore }: UserStorage,
  devicePhotos: DevicePhotos,
): Promise<void> {
  const photoKeys = listDraftPhotoKeys(draftStore.getState());
  draftStore.setState(EMPTY_DRAFT_STATE);
  unsentNoteStore.setState(EMPTY_UNSENT_NOTE_STATE);
  localSavedStore.setState(EMPTY_LOCAL_SAVED_STATE);
  pastedAdvertStore.setState(EMPTY_PASTED_ADVERT_STATE);
  await Promise.all(photoKeys.map((photoKey) => devicePhotos.deletePhoto(photoKey)));
  await Promise.all([
    draftStore.deleteStoredState(),
    preferenceStore.deleteStoredState(),
    unsentNoteStore.deleteStoredState(),
    localSavedStore.deleteStoredState(),
    pastedAdvertStore.deleteStoredState(),
  ]);
}
