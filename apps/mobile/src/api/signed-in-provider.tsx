import { createContext, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { SWRConfig, type SWRConfiguration } from 'swr';
import { useOnBackground } from '../device/use-on-background';
import { useRequiredContext } from '../ui/use-required-context';
import { AccountLanguageSync } from './account-language-sync';
import { useConnectionStore } from './api-context';
import { BUSY_BACKOFF_CONFIGURATION } from './busy-backoff';
import { isOfflineState, type ConnectionStore } from './connection-store';
import { SavedNoteSync } from './saved-note-sync';
import type { SignedInState } from './session-provider';
import { PersistentCache } from './storage/persistent-cache';

const SignedInContext = createContext<SignedInState | undefined>(undefined);

export function useSignedInState(): SignedInState {
  return useRequiredContext(SignedInContext, 'SignedInProvider');
}

function createSwrConfiguration(cache: PersistentCache, store: ConnectionStore): SWRConfiguration {
  return {
    provider: () => cache,
    isVisible: () => store.getState().isForeground,
    isOnline: () => store.getState().isConnected,
    initFocus: (revalidate) =>
      store.subscribe((state, previousState) => {
        if (state.isForeground && !previousState.isForeground) revalidate();
      }),
    initReconnect: (revalidate) =>
      store.subscribe((state, previousState) => {
        if (!isOfflineState(state) && isOfflineState(previousState)) revalidate();
      }),
    ...BUSY_BACKOFF_CONFIGURATION,
    loadingTimeout: 0,
  };
}

/** Provides the user's storage and an SWR cache that belongs to them alone. */
export function SignedInProvider({ state, children }: PropsWithChildren<{ state: SignedInState }>): ReactElement {
  const connectionStore = useConnectionStore();
  const { cache } = state.storage;
  const swrConfiguration = useMemo(() => createSwrConfiguration(cache, connectionStore), [cache, connectionStore]);

  useOnBackground(() => cache.writeEntries());

  return (
    <SignedInContext value={state}>
      <SWRConfig value={swrConfiguration}>
        <AccountLanguageSync />
        <SavedNoteSync state={state} />
        {children}
      </SWRConfig>
    </SignedInContext>
  );
}
