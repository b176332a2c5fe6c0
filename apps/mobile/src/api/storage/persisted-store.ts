import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../../device/device';
import { parseJson } from './parse-json';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Changes the state at once. The promise rejects when it could not be written to storage. */
  saveState(changes: Partial<State>): Promise<void>;
  deleteStoredState(): Promise<void>;
}

export async function loadPersistedStore<State>(
  storage: KeyValueStorage,
  storageKey: string,
  schema: z.ZodType<State>,
  defaultState: State,
): Promise<PersistedStore<State>> {
  const initialState = parseJson(await storage.getItem(storageKey), schema) ?? defaultState;
  const store = createStore<State>(() => initialState);
  return {
    ...store,
    saveState(changes) {
      store.setState(changes);
      return storage.setItem(storageKey, JSON.stringify(store.getState()));
    },
    deleteStoredState: () => storage.removeItem(storageKey),
  };
}
