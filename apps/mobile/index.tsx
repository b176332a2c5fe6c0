import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createApiClient } from './src/api/api-client';
import { parseApiUrl } from './src/api/api-url';
import { App } from './src/app';
import { createNativeDevice } from './src/device/native/create-native-device';

preventAutoHideAsync();

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ });
const device = createNativeDevice(apiUrl);
const apiClient = createApiClient(apiUrl);

registerRootComponent(() => <App device={device} apiClient={apiClient} />);
