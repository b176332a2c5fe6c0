import { sessionSchema, type Session, type User } from '@house-hunting/domain/accounts/account-schemas';
import { createContext, useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactElement } from 'react';
import type { Device } from '../device/device';
import { useDevice } from '../device/device-context';
import { useRequiredContext } from '../ui/use-required-context';
import type { ApiClient } from './api-client';
import { useApiClient } from './api-context';
import type { HttpEvent } from './http-client';
import { createRequestQueue, type RequestQueue } from './request-queue';
import { parseJson } from './storage/parse-json';
import { clearCachedData, deleteRetainedData, loadUserStorage, type UserStorage } from './storage/user-storage';
import { useRevocationQueue } from './token-revocation';

const SESSION_STORAGE_KEY = 'session.v1';

type SessionEndReason = 'signed_out' | 'expired' | 'deleted';

export interface SignedInState {
  status: 'signed_in';
  token: string;
  user: User;
  storage: UserStorage;
  requestQueue: RequestQueue;
  /** False when the session was restored at launch. */
  isNew: boolean;
}

type SessionState = { status: 'loading' } | { status: 'signed_out'; endReason?: SessionEndReason } | SignedInState;

interface SessionContextValue {
  state: SessionState;
  startSession(session: Session): Promise<void>;
  endSession(endReason: SessionEndReason): Promise<void>;
}

const SessionContext = createContext<SessionContextValue | undefined>(undefined);

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

async function openSession(
  device: Device,
  apiClient: ApiClient,
  { token, user }: Session,
  isNew: boolean,
): Promise<SessionState> {
  const storage = await loadUserStorage(device.storage, user.id);
  apiClient.setToken(token);
  return { status: 'signed_in', token, user, storage, requestQueue: createRequestQueue(), isNew };
}

async function restoreSession(device: Device, apiClient: ApiClient): Promise<SessionState> {
  const session = parseJson(await device.secureStorage.getItem(SESSION_STORAGE_KEY), sessionSchema);
  return session ? openSession(device, apiClient, session, false) : { status: 'signed_out' };
}

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const device = useDevice();
  const apiClient = useApiClient();
  const revocationQueue = useRevocationQueue();
  const [state, setState] = useState<SessionState>({ status: 'loading' });

  async function startSession(session: Session): Promise<void> {
    await device.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
    setState(await openSession(device, apiClient, session, true));
  }

  async function endSession(endReason: SessionEndReason): Promise<void> {
    if (state.status !== 'signed_in') return;
    state.requestQueue.close();
    apiClient.setToken(undefined);
    setState({ status: 'signed_out', endReason });

    if (endReason === 'signed_out') await revocationQueue.enqueueToken(state.token);
    await Promise.all([device.secureStorage.removeItem(SESSION_STORAGE_KEY), clearCachedData(state.storage)]);
    if (endReason === 'deleted') await deleteRetainedData(state.storage, device.photos);
    device.deleteSharedFiles();
  }

  const handleHttpEvent = useEffectEvent((event: HttpEvent) => {
    if (event.type === 'session_rejected') endSession('expired');
  });

  useEffect(() => {
    restoreSession(device, apiClient).then(setState, () => setState({ status: 'signed_out' }));
    return apiClient.subscribeToEvents((event) => handleHttpEvent(event));
  }, [device, apiClient]);

  return <SessionContext value={{ state, startSession, endSession }}>{children}</SessionContext>;
}
