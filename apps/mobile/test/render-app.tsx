import { render, screen } from '@testing-library/react-native';
import { App } from '../src/app';
import { createFakeDevice } from './create-fake-device';
import { createInMemoryApiClient } from './create-in-memory-api-client';
import type { ServerState } from './in-memory-api/in-memory-server';
import { advanceFrame, dispatchEvent } from './user-actions';

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

/** Launches the app with whatever `device` has stored. A new device is signed out. */
export async function renderApp({ apiClient = createInMemoryApiClient(), device = createFakeDevice() } = {}) {
  await render(<App device={device} apiClient={apiClient} />);
  await advanceFrame();
  return { apiClient, device };
}

export async function renderSignedInApp({ apiClient = createInMemoryApiClient(), device = createFakeDevice() } = {}) {
  await device.secureStorage.setItem('session.v1', JSON.stringify({ token: 'token', user: apiClient.state.user }));
  return renderApp({ apiClient, device });
}

export function renderWithState(state: Partial<ServerState>) {
  return renderSignedInApp({ apiClient: createInMemoryApiClient(state) });
}

/** Kills and relaunches the app. A killed process runs no cleanup, so the storage is copied before unmounting. */
export async function restartApp({ apiClient, device }: TestApp, restartedDevice = createFakeDevice()) {
  device.storage.valuesByKey.forEach((value, key) => restartedDevice.storage.valuesByKey.set(key, value));
  device.secureStorage.valuesByKey.forEach((value, key) => restartedDevice.secureStorage.valuesByKey.set(key, value));
  await screen.unmount();
  return renderApp({ apiClient, device: restartedDevice });
}

/** The app enters the background first, which writes its cache to storage. */
export async function restartOffline(app: TestApp) {
  await dispatchEvent(() => app.device.setForeground(false));
  app.apiClient.state.isReachable = false;
  return restartApp(app);
}
