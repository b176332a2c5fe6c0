import type { DevicePhotos, KeyValueStorage } from '../../device/device';
import { draftStateSchema, EMPTY_DRAFT_STATE, listDraftPhotoKeys, type DraftStore } from './listing-drafts';
import { loadPersistedStore, type PersistedStore } from './persisted-store';
import { PersistentCache } from './persistent-cache';
import { DEFAULT_PREFERENCES, preferencesSchema, type Preferences } from './preferences';

/** Everything that the phone stores for one user, apart from the session token. */
export interface UserStorage {
  cache: PersistentCache;
  preferenceStore: PersistedStore<Preferences>;
  draftStore: DraftStore;
}

export async function loadUserStorage(storage: KeyValueStorage, userId: string): Promise<UserStorage> {
  const cache = new PersistentCache(storage, userId);
  const [preferenceStore, draftStore] = await Promise.all([
    loadPersistedStore(storage, `preferences.v1.${userId}`, preferencesSchema, DEFAULT_PREFERENCES),
    loadPersistedStore(storage, `drafts.v1.${userId}`, draftStateSchema, EMPTY_DRAFT_STATE),
    cache.readEntries(),
  ]);
  return { cache, preferenceStore, draftStore };
}

async function resetPreferences(preferenceStore: UserStorage['preferenceStore']): Promise<void> {
  const { isDataSaverOn } = preferenceStore.getState();
  if (!isDataSaverOn) return preferenceStore.deleteStoredState();

  preferenceStore.setState(DEFAULT_PREFERENCES, true);
  return preferenceStore.saveState({ isDataSaverOn });
}

/** Drafts remain, because they are the user's unsaved work. So does Data saver, which reveals nothing about them. */
export async function clearCachedData({ cache, preferenceStore }: UserStorage): Promise<void> {
  await Promise.all([cache.deleteStoredEntries(), resetPreferences(preferenceStore)]);
}

/** Deletes what `clearCachedData` keeps. */
export async function deleteRetainedData(
  { draftStore, preferenceStore }: UserStorage,
  devicePhotos: DevicePhotos,
): Promise<void> {
  const photoKeys = listDraftPhotoKeys(draftStore.getState());
  draftStore.setState(EMPTY_DRAFT_STATE);
  await Promise.all(photoKeys.map((photoKey) => devicePhotos.deletePhoto(photoKey)));
  await Promise.all([draftStore.deleteStoredState(), preferenceStore.deleteStoredState()]);
}
