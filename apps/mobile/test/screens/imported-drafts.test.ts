import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { saveDrafts } from '../../src/api/storage/listing-drafts';
import { loadDraftStore } from '../../src/api/storage/load-draft-store';
import { createFakeDevice } from '../create-fake-device';
import { createListing } from '../factories';
import { changeDraftValues, createBuilding, createImportedDrafts, createNewRow, PIN } from '../import-factories';
import { renderSignedInApp, restartApp } from '../render-app';
import { enterText, openTab, pressButton, pressElement } from '../user-actions';

const ROWS = [createNewRow(2), createNewRow(3)];

function createReadyDrafts() {
  return createImportedDrafts({ rows: ROWS }).map((draft) =>
    changeDraftValues(draft, { ...PIN, photos: [{ id: randomUUID(), photoKey: 'photo.jpg' }] }),
  );
}

async function openDrafts() {
  await openTab('My Listings');
  await pressButton(/imported draft/);
}

async function renderDrafts(drafts) {
  const device = createFakeDevice();
  await saveDrafts(await loadDraftStore(device.storage, 'user-1'), drafts);
  const app = await renderSignedInApp({ device });
  await openDrafts();
  return app;
}

async function submitWithConsent() {
  await pressButton('Submit 2 ready homes');
  await pressElement('checkbox', 'Every contact of these homes agreed to be listed');
  await pressButton('Submit');
}

it("gives a draft's pin to the other drafts of its building", async () => {
  await renderDrafts(createImportedDrafts({ rows: ROWS }));
  await pressButton('Set pin');

  await pressButton('Use my location');
  await pressButton('Close');

  expect(screen.getByRole('checkbox', { name: 'No pin: 0' })).toBeOnTheScreen();
});

it('adds one contact to every draft without one', async () => {
  await renderDrafts(createImportedDrafts({ rows: ROWS, buildings: [createBuilding({ contacts: [] })] }));
  await pressButton('Add one for all');
  await pressElement('checkbox', 'Caretaker');
  await enterText('Name', 'Grace Wanjiru');

  await pressButton('Save');

  expect(screen.queryByText('Needs contact')).toBeNull();
});

it('adds no contact to a draft that is opened for its pin', async () => {
  await renderDrafts(createImportedDrafts({ rows: ROWS, buildings: [createBuilding({ contacts: [] })] }));
  await pressButton('Set pin');

  await pressButton('Use my location');
  await pressButton('Close');

  expect(screen.getByText('2 drafts have no contact')).toBeOnTheScreen();
});

it('submits nothing without consent', async () => {
  const { apiClient } = await renderDrafts(createReadyDrafts());
  await pressButton('Submit 2 ready homes');

  await pressButton('Submit');

  expect(screen.getByText(/^Ask your contacts first/)).toBeOnTheScreen();
  expect(apiClient.saveListing).not.toHaveBeenCalled();
});

it('submits each ready draft with its import key', async () => {
  const { apiClient } = await renderDrafts([
    ...createReadyDrafts(),
    ...createImportedDrafts({ rows: [createNewRow(4)] }),
  ]);

  await submitWithConsent();

  expect(apiClient.saveListing.mock.calls.map(([, { importKey }]) => importKey)).toEqual(['key-2', 'key-3']);
});

it('sends the import key from the form too', async () => {
  const { apiClient } = await renderDrafts([changeDraftValues(createReadyDrafts()[0], { hasContactConsent: true })]);
  await pressButton(/2 bedrooms/);
  await pressButton('Next');
  await pressButton('Next');

  await pressButton('Submit');

  expect(apiClient.saveListing.mock.lastCall[1].importKey).toBe('key-2');
});

it('repeats only the unanswered request after a restart, with no new upload or consent', async () => {
  const [first, second] = createReadyDrafts();
  const app = await renderDrafts([first, second]);
  const { saveListing, uploadPhoto } = app.apiClient;
  saveListing.mockResolvedValueOnce(createListing()).mockRejectedValueOnce(new ApiError('timeout'));
  await submitWithConsent();
  await restartApp(app);
  await openDrafts();

  await pressButton('Submit 1 ready home');
  await pressButton('Submit');

  expect(saveListing.mock.calls.map(([id]) => id)).toEqual([first.listingId, second.listingId, second.listingId]);
  expect(uploadPhoto).toHaveBeenCalledTimes(2);
});

it('keeps a refused draft, and submits the others', async () => {
  const { apiClient } = await renderDrafts(createReadyDrafts());
  apiClient.saveListing.mockRejectedValueOnce(new ApiError('already_imported'));

  await submitWithConsent();

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  expect(screen.getByText('This home is already in My Listings.')).toBeOnTheScreen();
});

it('uploads a photo again after the server deleted it', async () => {
  const { apiClient } = await renderDrafts(createReadyDrafts());
  apiClient.saveListing.mockRejectedValueOnce(new ApiError('photo_missing'));

  await submitWithConsent();

  expect(apiClient.uploadPhoto).toHaveBeenCalledTimes(3);
  expect(screen.getByText('No drafts left')).toBeOnTheScreen();
});
