import { createContext } from 'react';
import { useRequiredContext } from '../ui/use-required-context';
import type { ViewerState } from './session-state';

export const ViewerContext = createContext<ViewerState | undefined>(undefined);

export function useViewerState(): ViewerState {
  return useRequiredContext(ViewerContext, 'ViewerProvider');
}

export function useIsGuest(): boolean {
  return useViewerState().status === 'guest';
}
