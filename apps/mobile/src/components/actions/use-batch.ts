import { useEffect, useRef, useState } from 'react';
import { hasErrorCode, type ApiErrorCode } from '../../api/api-error';

/** These say nothing about one item, and would fail every later item too. */
const INTERRUPTING_CODES: ApiErrorCode[] = [
  'offline',
  'timeout',
  'server_busy',
  'internal_error',
  'database_unavailable',
  'photo_storage_unavailable',
  'unauthenticated',
  'lister_suspended',
  'listing_limit_reached',
  'photo_quota_reached',
  'photo_rate_limited',
];
const DEFAULT_RETRY_AFTER_SECONDS = 5;

interface BatchProgress<Item> {
  /** `waiting` is for the request rate limit to reset. `interrupted` is after an error or an unmount. */
  status: 'running' | 'waiting' | 'interrupted' | 'finished';
  failures: { item: Item; error: unknown }[];
  /** What interrupted the batch. */
  error?: unknown;
}

export interface Batch<Item> {
  /** Undefined before the first run. */
  progress: BatchProgress<Item> | undefined;
  isRunning: boolean;
  /** Never rejects. Resolves with undefined when another run is in progress. */
  runBatch(items: Item[], processItem: (item: Item) => Promise<unknown>): Promise<BatchProgress<Item> | undefined>;
}

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

async function processItems<Item>(
  items: Item[],
  processItem: (item: Item) => Promise<unknown>,
  signal: AbortSignal,
  onProgress: (progress: BatchProgress<Item>) => void,
): Promise<BatchProgress<Item>> {
  let progress: BatchProgress<Item> = { status: 'running', failures: [] };
  const pendingItems = [...items];

  for (let item = pendingItems.shift(); item !== undefined; item = pendingItems.shift()) {
    if (signal.aborted) return { ...progress, status: 'interrupted' };
    onProgress(progress);
    try {
      await processItem(item);
    } catch (error) {
      if (hasErrorCode(error, 'request_rate_limited')) {
        pendingItems.unshift(item);
        onProgress({ ...progress, status: 'waiting' });
        if (!signal.aborted)
          await waitForDelay((error.details.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS) * 1000, signal);
      } else if (hasErrorCode(error, ...INTERRUPTING_CODES)) return { ...progress, status: 'interrupted', error };
      else progress = { ...progress, failures: [...progress.failures, { item, error }] };
    }
  }
  return { ...progress, status: 'finished' };
}

/**
 * Sends one request after another, and stops after the current one on unmount. `processItem` must be idempotent,
 * because an item is repeated after an error.
 */
export function useBatch<Item>(): Batch<Item> {
  const [progress, setProgress] = useState<BatchProgress<Item>>();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    isRunning: progress?.status === 'running' || progress?.status === 'waiting',
    async runBatch(items, processItem) {
      if (controllerRef.current) return undefined;
      controllerRef.current = new AbortController();
      const finalProgress = await processItems(items, processItem, controllerRef.current.signal, setProgress);
      controllerRef.current = undefined;
      setProgress(finalProgress);
      return finalProgress;
    },
  };
}
