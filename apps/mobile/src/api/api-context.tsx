import { createContext, useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '../device/device-context';
import { useRequiredContext } from '../ui/use-required-context';
import type { ApiClient } from './api-client';
import { createConnectionStore, isOfflineState, monitorConnection, type ConnectionStore } from './connection-store';

interface ApiContextValue {
  apiClient: ApiClient;
  connectionStore: ConnectionStore;
}

const ApiContext = createContext<ApiContextValue | undefined>(undefined);

export function ApiProvider({ apiClient, children }: PropsWithChildren<{ apiClient: ApiClient }>): ReactElement {
  const device = useDevice();
  const value = useMemo(() => ({ apiClient, connectionStore: createConnectionStore() }), [apiClient]);
  useEffect(() => monitorConnection(value.connectionStore, value.apiClient, device), [value, device]);
  return <ApiContext value={value}>{children}</ApiContext>;
}

export function useApiClient(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiProvider').apiClient;
}

export function useConnectionStore(): ConnectionStore {
  return useRequiredContext(ApiContext, 'ApiProvider').connectionStore;
}

export function useIsOffline(): boolean {
  return useStore(useConnectionStore(), isOfflineState);
}
