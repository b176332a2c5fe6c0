import type { DevicePhotos, KeyValueStorage } from '../../device/device';
import { draftStateSchema, EMPTY_DRAFT_STATE, listDraftPhotoKeys, type DraftStore } from './listing-drafts';
import { EMPTY_LOCAL_SAVED_STATE, localSavedStateSchema, type LocalSavedStore } from './local-saved-listings';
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
}

export async function loadUserStorage(storage: KeyValueStorage, userId: string): Promise<UserStorage> {
  const cache = new PersistentCache(storage, userId);
  const [preferenceStore, draftStore, unsentNoteStore, localSavedStore] = await Promise.all([
    loadPersistedStore(storage, `preferences.v1.${userId}`, preferencesSchema, DEFAULT_PREFERENCES),
    loadPersistedStore(storage, `drafts.v1.${userId}`, draftStateSchema, EMPTY_DRAFT_STATE),
    loadPersistedStore(storage, `unsent-notes.v1.${userId}`, unsentNoteStateSchema, EMPTY_UNSENT_NOTE_STATE),
    loadPersistedStore(storage, `saved-listings.v1.${userId}`, localSavedStateSchema, EMPTY_LOCAL_SAVED_STATE),
    cache.readEntries(),
  ]);
  return { cache, preferenceStore, draftStore, unsentNoteStore, localSavedStore };
}

async function resetPreferences(preferenceStore: UserStorage['preferenceStore']): Promise<void> {
  const { isDataSaverOn } = preferenceStore.getState();
  if (!isDataSaverOn) return preferenceStore.deleteStoredState();

  preferenceStore.setState(DEFAULT_PREFERENCES, true);
  return preferenceStore.saveState({ isDataSaverOn });
}

/** Drafts, unsent notes and unmerged listings remain, as unsaved work. So does Data saver, which reveals nothing. */
export async function clearCachedData({ cache, preferenceStore }: UserStorage): Promise<void> {
  await Promise.all([cache.deleteStoredEntries(), resetPreferences(preferenceStore)]);
}

/** Deletes what `clearCachedData` keeps. */
export async function deleteRetainedData(
  { draftStore, preferenceStore, unsentNoteStore, localSavedStore }: UserStorage,
  devicePhotos: DevicePhotos,
): Promise<void> {
  const photoKeys = listDraftPhotoKeys(draftStore.getState());
  draftStore.setState(EMPTY_DRAFT_STATE);
  unsentNoteStore.setState(EMPTY_UNSENT_NOTE_STATE);
  localSavedStore.setState(EMPTY_LOCAL_SAVED_STATE);
  await Promise.all(photoKeys.map((photoKey) => devicePhotos.deletePhoto(photoKey)));
  await Promise.all([
    draftStore.deleteStoredState(),
    preferenceStore.deleteStoredState(),
    unsentNoteStore.deleteStoredState(),
    localSavedStore.deleteStoredState(),
  ]);
}
