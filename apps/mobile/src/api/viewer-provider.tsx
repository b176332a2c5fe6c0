import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { SWRConfig, type SWRConfiguration } from 'swr';
import { useOnBackground } from '../device/use-on-background';
import { AccountLanguageSync } from './account-language-sync';
import { useConnectionStore } from './api-context';
import { BUSY_BACKOFF_CONFIGURATION } from './busy-backoff';
import { isOfflineState, type ConnectionStore } from './connection-store';
import { SavedListingMerge } from './saved-listing-merge';
import { SavedNoteSync } from './saved-note-sync';
import type { ViewerState } from './session-state';
import type { PersistentCache } from './storage/persistent-cache';
import { useReloadQueries } from './use-api-query';
import { ViewerContext } from './viewer-context';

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

/** What a guest loaded lacks the account's own listings, bookings and hidden listers. */
function ReloadAfterSignIn(): null {
  const reloadQueries = useReloadQueries();
  useEffect(() => {
    reloadQueries('search', 'listing', 'mapMarkers', 'markerListings');
  }, [reloadQueries]);
  return null;
}

/** Provides the storage and the SWR cache of the guest or the user. */
export function ViewerProvider({ state, children }: PropsWithChildren<{ state: ViewerState }>): ReactElement {
  const connectionStore = useConnectionStore();
  const { cache } = state.storage;
  const swrConfiguration = useMemo(() => createSwrConfiguration(cache, connectionStore), [cache, connectionStore]);

  useOnBackground(() => cache.writeEntries());

  return (
    <ViewerContext value={state}>
      <SWRConfig value={swrConfiguration}>
        {state.status === 'signed_in' && (
          <>
            {state.isNew && <ReloadAfterSignIn />}
            <AccountLanguageSync />
            <SavedListingMerge state={state} />
            <SavedNoteSync state={state} />
          </>
        )}
        {children}
      </SWRConfig>
    </ViewerContext>
  );
}
