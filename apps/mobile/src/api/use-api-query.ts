import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import useSWR, { useSWRConfig, type KeyedMutator, type SWRConfiguration } from 'swr';
import type { ApiClient } from './api-client';
import { useApiClient, useConnectionStore } from './api-context';
import { isServerBusyError } from './busy-backoff';
import { toCacheKey, type QueryKey, type QueryName } from './query-key';

const DEFAULT_STALE_AFTER_MS = 5000;

export interface ApiQuery<Data> {
  data: Data | undefined;
  error: unknown;
  isValidating: boolean;
  reloadData(): Promise<unknown>;
}

export interface MutableQuery<Data> extends ApiQuery<Data> {
  mutate: KeyedMutator<Data>;
}

export interface QueryOptions<Data> extends Pick<
  SWRConfiguration<Data>,
  'keepPreviousData' | 'revalidateIfStale' | 'revalidateOnFocus' | 'revalidateOnReconnect'
> {
  /** Returning to the screen after this long reloads the data. */
  staleAfterMs?: number;
}

/** Reloads when the user returns to the screen, if the app changed anything meanwhile or enough time has passed. */
function useReloadOnReturn(reloadData: () => unknown, staleAfterMs: number): void {
  const navigation = useNavigation();
  const connectionStore = useConnectionStore();

  useEffect(() => {
    const getSnapshot = (): { timeMs: number; writeCount: number } => ({
      timeMs: Date.now(),
      writeCount: connectionStore.getState().writeCount,
    });
    let lastVisit = getSnapshot();
    const subscriptions = [
      navigation.addListener('blur', () => {
        lastVisit = getSnapshot();
      }),
      navigation.addListener('focus', () => {
        const { timeMs, writeCount } = getSnapshot();
        if (writeCount > lastVisit.writeCount || timeMs - lastVisit.timeMs > staleAfterMs) reloadData();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigation, connectionStore, reloadData, staleAfterMs]);
}

/** Server data for a screen. A null `key` fetches nothing. */
export function useApiQuery<Data>(
  key: QueryKey | null,
  fetchData: (apiClient: ApiClient) => Promise<Data>,
  { staleAfterMs = DEFAULT_STALE_AFTER_MS, ...swrOptions }: QueryOptions<Data> = {},
): MutableQuery<Data> {
  const apiClient = useApiClient();
  const { data, error, isValidating, mutate } = useSWR<Data>(
    key && toCacheKey(key),
    () => fetchData(apiClient),
    swrOptions,
  );
  const reloadData = useCallback(() => mutate(), [mutate]);
  useReloadOnReturn(reloadData, staleAfterMs);
  return { data, error, isValidating, mutate, reloadData };
}

/** Returns a function that reloads every mounted query with one of the given names, unless it awaits a retry. */
export function useReloadQueries(): (...queryNames: QueryName[]) => Promise<unknown> {
  const { cache, mutate } = useSWRConfig();
  return useCallback(
    (...queryNames) =>
      mutate(
        (cacheKey) =>
          typeof cacheKey === 'string' &&
          queryNames.includes(JSON.parse(cacheKey)[0]) &&
          !isServerBusyError(cache.get(cacheKey)?.error),
      ),
    [cache, mutate],
  );
}
