import { useMemo } from 'react';
import { z } from 'zod';
import type { KeyValueStorage } from '../device/device';
import { useDevice } from '../device/device-context';
import type { ApiClient } from './api-client';
import { useApiClient } from './api-context';
import { hasErrorCode } from './api-error';
import { ignoreError } from './ignore-error';
import { parseJson } from './storage/parse-json';
import { useBackgroundTask } from './use-background-task';

const STORAGE_KEY = 'signed-out-tokens.v1';

interface RevocationQueue {
  /** Resolves once `token` is stored, without waiting for the server. */
  enqueueToken(token: string): Promise<void>;
  revokeQueuedTokens(): Promise<void>;
}

function createRevocationQueue(secureStorage: KeyValueStorage, apiClient: ApiClient): RevocationQueue {
  const tokensPromise = secureStorage.getItem(STORAGE_KEY).then(
    (text) => new Set(parseJson(text, z.array(z.string()))),
    () => new Set<string>(),
  );

  function saveTokens(tokens: Set<string>): Promise<void> {
    return tokens.size > 0
      ? secureStorage.setItem(STORAGE_KEY, JSON.stringify([...tokens]))
      : secureStorage.removeItem(STORAGE_KEY);
  }

  async function revokeQueuedTokens(): Promise<void> {
    const tokens = await tokensPromise;
    for (const token of tokens) {
      await apiClient.signOut(token).catch((error: unknown) => {
        // A 401 means that the token is already invalid, such as after a sign-out whose response was lost.
        if (!hasErrorCode(error, 'unauthenticated')) throw error;
      });
      tokens.delete(token);
      await saveTokens(tokens);
    }
  }

  async function enqueueToken(token: string): Promise<void> {
    const tokens = await tokensPromise;
    await saveTokens(tokens.add(token)).catch(ignoreError);
    revokeQueuedTokens().catch(ignoreError);
  }

  return { enqueueToken, revokeQueuedTokens };
}

/** Keeps a signed-out token until the server has revoked it. */
export function useRevocationQueue(): RevocationQueue {
  const { secureStorage } = useDevice();
  const apiClient = useApiClient();
  const queue = useMemo(() => createRevocationQueue(secureStorage, apiClient), [secureStorage, apiClient]);
  useBackgroundTask(queue.revokeQueuedTokens);
  return queue;
}
