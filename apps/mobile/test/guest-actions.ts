import { createFakeDevice } from './create-fake-device';
import { createInMemoryApiClient } from './create-in-memory-api-client';
import { createListing } from './factories';
import { renderApp } from './render-app';
import { advanceFrame, enterText, pressButton } from './user-actions';

/** Launches the app signed out, and leaves Sign-in for Browse. */
export async function renderGuestApp(serverState = {}) {
  const apiClient = createInMemoryApiClient({ listings: [createListing()], ...serverState });
  const app = await renderApp({ apiClient });
  await pressButton('Browse homes first');
  return app;
}

export function createLinkedDevice(url: string) {
  const device = createFakeDevice();
  device.links.getInitialUrl.mockResolvedValue(url);
  return device;
}

/** Starts on the Sign-in screen. */
export async function completeSignIn() {
  await enterText('Phone number', '0712 345 678');
  await pressButton('Send code');
  await enterText('6-digit code', '123456');
  await advanceFrame();
}
