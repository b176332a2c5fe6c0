import { Linking } from 'react-native';
import type { DeviceLinks } from '../device';

export function createLinks(): DeviceLinks {
  return {
    getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
    subscribeToUrls(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    // No canOpenURL check: on Android 11+ it returns false for any scheme that the manifest does not query.
    openUrl: (url) => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
  };
}
