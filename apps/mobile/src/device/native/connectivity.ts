import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google URL on iOS to compute `isInternetReachable`, which the app does not read.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state (`isConnected` is null) counts as connected, so that it never blocks a request. */
export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected ?? true));
}
