import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { useIsOffline } from './api-context';
import { ignoreError } from './ignore-error';

const RETRY_INTERVAL_MS = millisecondsInMinute;

/**
 * While `isPending` is true and the app is online, calls `runTask` at once, whenever it changes, and every minute.
 * `runTask` must be memoized and idempotent. The user sees no failure.
 */
export function useBackgroundTask(runTask: () => Promise<unknown>, isPending = true): void {
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline || !isPending) return undefined;
    const attemptTask = (): Promise<unknown> => runTask().catch(ignoreError);
    attemptTask();
    const timer = setInterval(attemptTask, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [runTask, isPending, isOffline]);
}
