export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  const notifyListener = (): void => listener(navigator.onLine);
  window.addEventListener('online', notifyListener);
  window.addEventListener('offline', notifyListener);
  notifyListener();
  return () => {
    window.removeEventListener('online', notifyListener);
    window.removeEventListener('offline', notifyListener);
  };
}

export function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  const notifyListener = (): void => listener(document.visibilityState === 'visible');
  document.addEventListener('visibilitychange', notifyListener);
  return () => document.removeEventListener('visibilitychange', notifyListener);
}
