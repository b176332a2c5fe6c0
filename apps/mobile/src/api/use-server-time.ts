import type { Instant } from '@house-hunting/domain/time/nairobi-time';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useOnForeground } from '../device/use-on-foreground';
import { useConnectionStore } from './api-context';

// Often enough for text in days, such as "Confirmed yesterday".
const DEFAULT_TICK_INTERVAL_MS = 15 * millisecondsInMinute;

/** The component re-renders every `tickIntervalMs`, and when the app returns to the foreground. */
export function useDeviceTimeMs(tickIntervalMs = DEFAULT_TICK_INTERVAL_MS): number {
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), tickIntervalMs);
    return () => clearInterval(timer);
  }, [tickIntervalMs]);
  useOnForeground(() => setDeviceTimeMs(Date.now()));

  return deviceTimeMs;
}

/** `useDeviceTimeMs`, corrected to the server's clock. */
export function useServerTime(tickIntervalMs?: number): Date {
  const clockOffsetMs = useStore(useConnectionStore(), (state) => state.clockOffsetMs);
  return new Date(useDeviceTimeMs(tickIntervalMs) + clockOffsetMs);
}

/**
 * Returns `getValue` of the server's time, for a value that changes at `deadline`. The component re-renders only when
 * the value changes.
 */
export function useValueAtServerTime<Value extends string | boolean>(
  deadline: Instant | null | undefined,
  getValue: (now: Date) => Value,
): Value {
  const store = useConnectionStore();
  const deadlineMs = deadline ? new Date(deadline).getTime() : 0;
  const getServerTimeMs = useCallback(() => Date.now() + store.getState().clockOffsetMs, [store]);
  // Only a deadline in the future needs a timer.
  const subscribe = useCallback(
    (listener: () => void) =>
      getServerTimeMs() < deadlineMs ? subscribeToSeconds(listener) : store.subscribe(listener),
    [store, deadlineMs, getServerTimeMs],
  );
  return useSyncExternalStore(subscribe, () => getValue(new Date(getServerTimeMs())));
}

/** Whether the server's time has reached `deadline`. */
export function useHasPassed(deadline: Instant | null | undefined): boolean {
  return useValueAtServerTime(deadline, (now) => (deadline ? now >= new Date(deadline) : false));
}

function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, millisecondsInSecond);
  return () => clearInterval(timer);
}
