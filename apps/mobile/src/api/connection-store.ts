import { createStore, type StoreApi } from 'zustand';
import type { Device } from '../device/device';
import type { ApiClient } from './api-client';
import type { HttpEvent } from './http-client';
import { ignoreError } from './ignore-error';

const REACHABILITY_PROBE_INTERVAL_MS = 5000;
// A smaller difference is network latency and not clock error.
const CLOCK_TOLERANCE_MS = 5000;
const CLOCK_OFFSET_STORAGE_KEY = 'clock-offset.v1';

interface ConnectionState {
  isConnected: boolean;
  isServerReachable: boolean;
  isForeground: boolean;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** Counts requests that may have changed data, so that a screen can tell whether its own is stale. */
  writeCount: number;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({
    isConnected: true,
    isServerReachable: true,
    isForeground: true,
    clockOffsetMs: 0,
    writeCount: 0,
  }));
}

export function isOfflineState({ isConnected, isServerReachable }: ConnectionState): boolean {
  return !isConnected || !isServerReachable;
}

/** Keeps `store` current until the returned function is called. */
export function monitorConnection(store: ConnectionStore, apiClient: ApiClient, device: Device): () => void {
  // The stored offset keeps a countdown right after an offline start on a phone with a wrong clock.
  device.storage
    .getItem(CLOCK_OFFSET_STORAGE_KEY)
    .then(
      (text) => store.setState((state) => ({ clockOffsetMs: state.clockOffsetMs || Number(text) || 0 })),
      ignoreError,
    );

  function handleHttpEvent(event: HttpEvent): void {
    if (event.type === 'unreachable') store.setState({ isServerReachable: false });
    if (event.type !== 'response') return;

    store.setState((state) => ({ isServerReachable: true, writeCount: state.writeCount + Number(event.isWrite) }));
    const clockOffsetMs = event.serverTimeMs - Date.now();
    if (Math.abs(clockOffsetMs - store.getState().clockOffsetMs) > CLOCK_TOLERANCE_MS) {
      store.setState({ clockOffsetMs });
      device.storage.setItem(CLOCK_OFFSET_STORAGE_KEY, String(clockOffsetMs)).catch(ignoreError);
    }
  }

  // The probe's outcome reaches the store through `handleHttpEvent`.
  function probeServer(): void {
    const { isConnected, isForeground, isServerReachable } = store.getState();
    if (isConnected && isForeground && !isServerReachable) apiClient.getHealth().catch(ignoreError);
  }

  function updateDeviceState(changes: Partial<ConnectionState>): void {
    store.setState(changes);
    probeServer();
  }

  const probeTimer = setInterval(probeServer, REACHABILITY_PROBE_INTERVAL_MS);
  const subscriptions = [
    apiClient.subscribeToEvents(handleHttpEvent),
    device.subscribeToConnectivity((isConnected) => updateDeviceState({ isConnected })),
    device.subscribeToForeground((isForeground) => updateDeviceState({ isForeground })),
  ];
  return () => {
    clearInterval(probeTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
