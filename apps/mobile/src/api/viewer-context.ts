import { createContext } from 'react';
import { useRequiredContext } from '../ui/use-required-context';
import type { SignedInState, ViewerState } from './session-state';

export const ViewerContext = createContext<ViewerState | undefined>(undefined);

export function useViewerState(): ViewerState {
  return useRequiredContext(ViewerContext, 'ViewerProvider');
}

export function useIsGuest(): boolean {
  return useViewerState().status === 'guest';
}

/** For the screens that a guest cannot open. */
export function useSignedInState(): SignedInState {
  const state = useViewerState();
  if (state.status !== 'signed_in') throw new Error(`useSignedInState needs a session: status=${state.status}`);
  return state;
}
