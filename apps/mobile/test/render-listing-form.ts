import { createDeviceWithStorageV1 } from './fixtures/storage-v1';
import { renderApp, renderSignedInApp } from './render-app';
import { openListItem, openTab, pressButton } from './user-actions';

/** Starts on My Listings. */
export async function openEmptyForm() {
  await pressButton('Add listing');
  await pressButton(/^Step by step/);
}

export async function renderEmptyForm() {
  const app = await renderSignedInApp();
  await openTab('My Listings');
  await openEmptyForm();
  return app;
}

/** Opens the fixture's valid draft, which is at the last step and has one uploaded photo. */
export async function renderCompletedForm(device = createDeviceWithStorageV1()) {
  const app = await renderApp({ device });
  await openTab('My Listings');
  await openListItem('Bedsitter near the stage');
  return app;
}
