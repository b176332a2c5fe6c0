import { sessionSchema, type Session, type User } from '@house-hunting/domain/accounts/account-schemas';
import { millisecondsInDay } from 'date-fns/constants';
import type { Device } from '../device/device';
import { ignoreError } from './ignore-error';
import { createRequestQueue, type RequestQueue } from './request-queue';
import { copyGuestData, deleteGuestData, hasBrowsed, loadGuestStorage } from './storage/guest-storage';
import { parseJson } from './storage/parse-json';
import { loadUserStorage, type UserStorage } from './storage/user-storage';

export const SESSION_STORAGE_KEY = 'session.v1';
// Shorter than the server's idle timeout of 90 days, so that only a deletion can have ended the session.
const DELETION_REQUEST_LIFETIME_MS = 60 * millisecondsInDay;

export type SessionEndReason = 'signed_out' | 'expired' | 'deleted';

export interface GuestState {
  status: 'guest';
  storage: UserStorage;
  endReason?: SessionEndReason;
}

export interface SignedInState {
  status: 'signed_in';
  token: string;
  user: User;
  storage: UserStorage;
  requestQueue: RequestQueue;
  /** False when the session was restored at launch. */
  isNew: boolean;
}

export type ViewerState = GuestState | SignedInState;

/** Why the server refuses the session's token. A deletion whose response was lost revokes it too. */
export function getRejectionEndReason({ storage }: ViewerState): SessionEndReason {
  const { deletionRequestedAtMs = 0 } = storage.preferenceStore.getState();
  return Date.now() - deletionRequestedAtMs < DELETION_REQUEST_LIFETIME_MS ? 'deleted' : 'expired';
}

export async function loadGuestState(device: Device, endReason?: SessionEndReason): Promise<GuestState> {
  return { status: 'guest', storage: await loadGuestStorage(device.storage), endReason };
}

export async function loadSignedInState(
  device: Device,
  { token, user }: Session,
  isNew: boolean,
): Promise<SignedInState> {
  const storage = await loadUserStorage(device.storage, user.id);
  return { status: 'signed_in', token, user, storage, requestQueue: createRequestQueue(), isNew };
}

export async function restoreViewerState(device: Device): Promise<ViewerState> {
  const [sessionText, guestState] = await Promise.all([
    device.secureStorage.getItem(SESSION_STORAGE_KEY),
    loadGuestState(device),
  ]);
  const session = parseJson(sessionText, sessionSchema);
  if (!session) return guestState;

  const state = await loadSignedInState(device, session, false);
  // The app closed after sign-in stored the session, and before it moved the guest's data.
  if (hasBrowsed(guestState.storage))
    await copyGuestData(guestState.storage, state.storage)
      .then(() => guestState.storage.cache.deleteStoredEntries())
      .then(() => deleteGuestData(guestState.storage))
      .catch(ignoreError);
  return state;
}
