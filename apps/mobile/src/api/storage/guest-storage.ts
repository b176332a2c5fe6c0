import type { KeyValueStorage } from '../../device/device';
import { addLocalListings, EMPTY_LOCAL_SAVED_STATE } from './local-saved-listings';
import { getUnsentNote } from './unsent-notes';
import { loadUserStorage, type UserStorage } from './user-storage';

const GUEST_USER_ID = 'guest';

/** Never rejects, because the app cannot start without it. An unreadable value counts as absent. */
export function loadGuestStorage(storage: KeyValueStorage): Promise<UserStorage> {
  return loadUserStorage(
    {
      getItem: (key) => storage.getItem(key).catch(() => null),
      setItem: (key, value) => storage.setItem(key, value),
      removeItem: (key) => storage.removeItem(key),
    },
    GUEST_USER_ID,
  );
}

export function hasBrowsed(guestStorage: UserStorage): boolean {
  return guestStorage.preferenceStore.getState().isBrowsingAsGuest === true;
}

/** Gives the user the guest's searches, workplace, Data saver, open sign-in, saved listings and notes. It is idempotent. */
export async function copyGuestData(guestStorage: UserStorage, userStorage: UserStorage): Promise<void> {
  const { filters, unmatchedText, sort, recentSearches, isDataSaverOn, openSignIn } =
    guestStorage.preferenceStore.getState();
  const savedListings = guestStorage.localSavedStore
    .getState()
    .savedListings.map((listing) => ({ ...listing, note: getUnsentNote(guestStorage.unsentNoteStore, listing.id) }));

  await Promise.all([
    addLocalListings(userStorage.localSavedStore, savedListings),
    userStorage.preferenceStore.saveState({
      filters,
      unmatchedText,
      sort,
      recentSearches,
      openSignIn,
      ...(isDataSaverOn && { isDataSaverOn }),
    }),
  ]);
}

/** Leaves the cache. The preferences go last, so that `hasBrowsed` stays true while anything else remains. */
export async function deleteGuestData({
  localSavedStore,
  unsentNoteStore,
  preferenceStore,
}: UserStorage): Promise<void> {
  // A refresh that is in flight would otherwise store the listings again.
  localSavedStore.setState(EMPTY_LOCAL_SAVED_STATE);
  await Promise.all([localSavedStore.deleteStoredState(), unsentNoteStore.deleteStoredState()]);
  await preferenceStore.deleteStoredState();
}
