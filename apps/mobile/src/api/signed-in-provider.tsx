import type { SignedInState } from './session-state';
import { useViewerState } from './viewer-context';

/** For the screens that a guest cannot open. */
export function useSignedInState(): SignedInState {
  const state = useViewerState();
  if (state.status !== 'signed_in') throw new Error(`useSignedInState needs a session: status=${state.status}`);
  return state;
}
