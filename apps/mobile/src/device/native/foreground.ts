import { AppState } from 'react-native';

export function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => listener(appState === 'active'));
  return () => subscription.remove();
}
