import { useCallback } from 'react';
import { useStore } from 'zustand';
import { ignoreError } from './ignore-error';
import { useViewerState } from './viewer-context';
import type { Preferences } from './storage/preferences';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useViewerState().storage.preferenceStore, (preferences) => preferences[name]);
}

/** A preference that cannot be stored still applies until the app closes. */
export function useSetPreferences(): (changes: Partial<Preferences>) => void {
  const { preferenceStore } = useViewerState().storage;
  return useCallback((changes) => void preferenceStore.saveState(changes).catch(ignoreError), [preferenceStore]);
}
