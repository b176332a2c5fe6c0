import '@expo/metro-runtime';
import { createApiClient } from '@house-hunting/mobile/src/api/api-client';
import { App } from '@house-hunting/mobile/src/app';
import { registerRootComponent } from 'expo';
import { createBrowserDevice } from './device/create-browser-device';

const device = createBrowserDevice();
const apiClient = createApiClient(process.env.EXPO_PUBLIC_API_URL ?? window.location.origin);

registerRootComponent(() => <App device={device} apiClient={apiClient} />);
