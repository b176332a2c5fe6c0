import type { Instant } from '@house-hunting/domain/time/nairobi-time';
import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useConnectionStore } from './api-context';

/** Returns the server's time. With `tickIntervalMs`, the component re-renders at that interval. */
export function useServerTime(tickIntervalMs?: number): Date {
  const clockOffsetMs = useStore(useConnectionStore(), (state) => state.clockOffsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);

  useEffect(() => {
    if (tickIntervalMs === undefined) return undefined;
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), tickIntervalMs);
    return () => clearInterval(timer);
  }, [tickIntervalMs]);

  return new Date(deviceTimeMs + clockOffsetMs);
}

/** Whether the server's time has reached `deadline`. The component re-renders only when that changes. */
export function useHasPassed(deadline: Instant | null | undefined): boolean {
  const store = useConnectionStore();
  const deadlineMs = deadline ? new Date(deadline).getTime() : Infinity;
  const hasPassed = (): boolean => Date.now() + store.getState().clockOffsetMs >= deadlineMs;
  const needsTimer = deadlineMs !== Infinity && !hasPassed();
  return useSyncExternalStore(needsTimer ? subscribeToSeconds : store.subscribe, hasPassed);
}

function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, millisecondsInSecond);
  return () => clearInterval(timer);
}
