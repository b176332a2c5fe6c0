import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useConnectionStore } from './api-context';
import { isServerBusyError } from './busy-backoff';
import { useReloadQueries, type ApiQuery } from './use-api-query';

type PolledQuery = Pick<ApiQuery<unknown>, 'error' | 'isValidating' | 'reloadData'>;

/**
 * Reloads `query` every `intervalMs` while the app is in the foreground. SWR's `refreshInterval` would stop after a
 * failed request.
 */
export function useForegroundPolling(query: PolledQuery, intervalMs: number | undefined): void {
  const isForeground = useStore(useConnectionStore(), (state) => state.isForeground);

  const pollServer = useEffectEvent(() => {
    // The backoff timer sends the next request.
    if (isServerBusyError(query.error)) return;
    // A new request would discard the response to the one in flight, so a slow network would never give a result.
    if (!query.isValidating) query.reloadData();
  });

  useEffect(() => {
    if (intervalMs === undefined || !isForeground) return undefined;
    const timer = setInterval(() => pollServer(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isForeground]);
}

/** Reloads `query` and the notification feed every `intervalMs` while the screen is visible. */
export function usePolling(query: PolledQuery, intervalMs: number | undefined): void {
  const isFocused = useIsFocused();
  const reloadQueries = useReloadQueries();
  const reloadData = (): Promise<unknown> => Promise.all([query.reloadData(), reloadQueries('notifications')]);
  useForegroundPolling({ ...query, reloadData }, isFocused ? intervalMs : undefined);
}
