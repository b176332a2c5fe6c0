import type { Session } from '@house-hunting/domain/accounts/account-schemas';
import { createContext, useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useDevice } from '../device/device-context';
import { useRequiredContext } from '../ui/use-required-context';
import { useApiClient } from './api-context';
import type { HttpEvent } from './http-client';
import { ignoreError } from './ignore-error';
import {
  getRejectionEndReason,
  loadGuestState,
  loadSignedInState,
  restoreViewerState,
  SESSION_STORAGE_KEY,
  type SessionEndReason,
  type ViewerState,
} from './session-state';
import { copyGuestData, deleteGuestData, hasBrowsed } from './storage/guest-storage';
import { clearCachedData, deleteRetainedData } from './storage/user-storage';
import { useRevocationQueue } from './token-revocation';

interface SessionContextValue {
  /** Undefined until storage has been read. */
  state: ViewerState | undefined;
  /** A key for the screens and their cache, which survive a sign-in and must not survive the end of a session. */
  endedSessionCount: number;
  startSession(session: Session): Promise<void>;
  endSession(endReason: SessionEndReason): Promise<void>;
}

const SessionContext = createContext<SessionContextValue | undefined>(undefined);

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const device = useDevice();
  const apiClient = useApiClient();
  const revocationQueue = useRevocationQueue();
  const [state, setState] = useState<ViewerState>();
  const [endedSessionCount, setEndedSessionCount] = useState(0);

  async function startSession(session: Session): Promise<void> {
    if (state?.status !== 'guest') return;
    const guestStorage = state.storage;
    await device.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
    const signedInState = await loadSignedInState(device, session, true);
    // A failed copy still applies in memory, and the next launch repeats it.
    const isCopied =
      hasBrowsed(guestStorage) &&
      (await copyGuestData(guestStorage, signedInState.storage).then(
        () => true,
        () => false,
      ));

    // The mounted screens keep the guest's cache.
    const { cache } = guestStorage;
    await cache.changeOwner(session.user.id);
    apiClient.setToken(session.token);
    setState({ ...signedInState, storage: { ...signedInState.storage, cache } });
    if (isCopied) await deleteGuestData(guestStorage).catch(ignoreError);
  }

  async function endSession(endReason: SessionEndReason): Promise<void> {
    if (state?.status !== 'signed_in') return;
    state.requestQueue.close();
    apiClient.setToken(undefined);
    setState(await loadGuestState(device, endReason));
    setEndedSessionCount((count) => count + 1);

    if (endReason === 'signed_out') await revocationQueue.enqueueToken(state.token);
    await Promise.all([device.secureStorage.removeItem(SESSION_STORAGE_KEY), clearCachedData(state.storage)]);
    if (endReason === 'deleted') await deleteRetainedData(state.storage, device.photos);
    device.deleteSharedFiles();
  }

  const handleHttpEvent = useEffectEvent((event: HttpEvent) => {
    if (event.type === 'session_rejected' && state) endSession(getRejectionEndReason(state));
  });

  useEffect(() => {
    restoreViewerState(device)
      .catch(() => loadGuestState(device))
      .then((restoredState) => {
        if (restoredState.status === 'signed_in') apiClient.setToken(restoredState.token);
        setState(restoredState);
      });
    return apiClient.subscribeToEvents((event) => handleHttpEvent(event));
  }, [device, apiClient]);

  return <SessionContext value={{ state, endedSessionCount, startSession, endSession }}>{children}</SessionContext>;
}
