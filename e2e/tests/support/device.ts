import { expect } from '@playwright/test';

export async function disconnectNetwork(app) {
  app.allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  await app.page.context().setOffline(true);
}

/** Fails API requests only, because the same server provides the preview's bundle. */
export async function restartWithoutServer(app) {
  app.allowConsoleError(/ERR_CONNECTION_REFUSED/);
  await app.page.route('**', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort('connectionrefused') : route.fallback(),
  );
  await app.page.reload();
}

/** Runs in the page. The preview's storage is the default database of idb-keyval. */
async function readStoredText() {
  // Opening the database before the app does would create it without its object store.
  if ((await indexedDB.databases()).length === 0) return '';

  return new Promise((resolve) => {
    const openRequest = indexedDB.open('keyval-store');
    openRequest.onsuccess = () => {
      const readRequest = openRequest.result.transaction('keyval').objectStore('keyval').getAll();
      readRequest.onsuccess = () => resolve(readRequest.result.join('\n'));
    };
  });
}

/** The app writes its cache and drafts after a delay, so a test waits for the write before it restarts the app. */
export function waitUntilStored(app, text) {
  return expect.poll(() => app.page.evaluate(readStoredText)).toContain(text);
}

export async function setDeviceLocation(app, { lat, lng }) {
  await app.page.context().grantPermissions(['geolocation']);
  await app.page.context().setGeolocation({ latitude: lat, longitude: lng });
}

export function denyPhotoPermission(app) {
  return app.page.evaluate(() => localStorage.setItem('preview.photoPermission', 'denied'));
}

export function grantClipboardAccess(app) {
  return app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
}

export function readClipboard(app) {
  return app.page.evaluate(() => navigator.clipboard.readText());
}

/** Returns an array that receives the method and path of each later HTTP request. */
export function recordRequests(app) {
  const requests = [];
  app.page.on('request', (request) =>
    requests.push({ method: request.method(), path: new URL(request.url()).pathname }),
  );
  return requests;
}
