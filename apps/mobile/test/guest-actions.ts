import { createFakeDevice } from './create-fake-device';
import { createInMemoryApiClient } from './create-in-memory-api-client';
import { createListing } from './factories';
import { renderApp } from './render-app';
import { advanceFrame, enterText, openTab, pressButton } from './user-actions';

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

export async function requestCode(phone = '0712 345 678') {
  await enterText('Phone number', phone);
  await pressButton('Send code');
}

/** Starts on the Sign-in screen. */
export async function completeSignIn(code = '123456') {
  await requestCode();
  await enterText('6-digit code', code);
  await advanceFrame();
}

export async function signInFromAccount() {
  await openTab('Account');
  await pressButton('Sign in');
  await completeSignIn();
}
