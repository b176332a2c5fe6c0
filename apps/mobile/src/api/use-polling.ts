import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useConnectionStore } from './api-context';
import { useReloadQueries, type ApiQuery } from './use-api-query';

/**
 * Reloads `query` and the notification feed every `intervalMs` while the screen is visible. SWR's `refreshInterval`
 * would stop after a failed request.
 */
export function usePolling(query: ApiQuery<unknown>, intervalMs: number | undefined): void {
  const isFocused = useIsFocused();
  const isForeground = useStore(useConnectionStore(), (state) => state.isForeground);
  const reloadQueries = useReloadQueries();

  const pollServer = useEffectEvent(() => {
    // A new request would discard the response to the one in flight, so a slow network would never give a result.
    if (query.isValidating) return;
    query.reloadData();
    reloadQueries('notifications');
  });

  useEffect(() => {
    if (intervalMs === undefined || !isFocused || !isForeground) return undefined;
    const timer = setInterval(() => pollServer(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isFocused, isForeground]);
}
