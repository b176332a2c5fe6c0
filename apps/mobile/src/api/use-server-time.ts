import type { Instant } from '@house-hunting/domain/time/nairobi-time';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useConnectionStore } from './api-context';

// Often enough for text in days, such as "Confirmed yesterday".
const DEFAULT_TICK_INTERVAL_MS = 15 * millisecondsInMinute;

/** The component re-renders every `tickIntervalMs`. */
export function useDeviceTimeMs(tickIntervalMs = DEFAULT_TICK_INTERVAL_MS): number {
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), tickIntervalMs);
    return () => clearInterval(timer);
  }, [tickIntervalMs]);

  return deviceTimeMs;
}

/** `useDeviceTimeMs`, corrected to the server's clock. */
export function useServerTime(tickIntervalMs?: number): Date {
  const clockOffsetMs = useStore(useConnectionStore(), (state) => state.clockOffsetMs);
  return new Date(useDeviceTimeMs(tickIntervalMs) + clockOffsetMs);
}

/** Whether the server's time has reached `deadline`. The component re-renders only when that changes. */
export function useHasPassed(deadline: Instant | null | undefined): boolean {
  const store = useConnectionStore();
  const deadlineMs = deadline ? new Date(deadline).getTime() : Infinity;
  const hasPassed = useCallback(() => Date.now() + store.getState().clockOffsetMs >= deadlineMs, [store, deadlineMs]);
  // Only a deadline in the future needs a timer.
  const subscribe = useCallback(
    (listener: () => void) =>
      deadlineMs === Infinity || hasPassed() ? store.subscribe(listener) : subscribeToSeconds(listener),
    [store, deadlineMs, hasPassed],
  );
  return useSyncExternalStore(subscribe, hasPassed);
}

function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, millisecondsInSecond);
  return () => clearInterval(timer);
}
