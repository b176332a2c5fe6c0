import { getComparisonPath } from '@house-hunting/domain/links/shared-links';
import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { DEFAULT_PREFERENCES } from '../../src/api/storage/preferences';
import { compareSavedListings, selectSavedListings } from '../comparison-actions';
import { createFakeDevice } from '../create-fake-device';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { createListings } from '../factories';
import { createDeviceWithStorageV1 } from '../fixtures/storage-v1';
import { completeSignIn, createLinkedDevice } from '../guest-actions';
import { renderApp, renderSignedInApp, restartApp } from '../render-app';
import { rejectSession } from '../session-actions';
import { advanceTime, dispatchEvent, enterText, pressButton } from '../user-actions';

const CACHE_WRITE_DELAY_MS = 500;
const STALE_AFTER_MS = 6000;

/** `Home 1` costs KES 10,300 a month, `Home 2` KES 11,300, and so on. */
function createApiClient(listingCount: number) {
  const listings = createListings(listingCount).map((listing, index) => ({
    ...listing,
    rentKes: 10_000 + index * 1000,
    monthlyChargesKes: 300,
  }));
  return createInMemoryApiClient({ listings, savedListingIds: listings.map(({ id }) => id) });
}

describe('selecting listings', () => {
  it('is not offered for one saved listing', async () => {
    await renderSignedInApp({ apiClient: createApiClient(1) });

    await pressButton('Saved homes');

    expect(screen.queryByRole('button', { name: 'Compare homes' })).toBeNull();
  });

  it('needs two', async () => {
    await renderSignedInApp({ apiClient: createApiClient(2) });

    await selectSavedListings(['Home 1']);

    expect(screen.getByRole('button', { name: 'Choose 2 to 4 homes' })).toBeDisabled();
  });

  it('refuses a fifth', async () => {
    await renderSignedInApp({ apiClient: createApiClient(5) });

    await selectSavedListings(['Home 1', 'Home 2', 'Home 3', 'Home 4', 'Home 5']);

    expect(screen.getByText('You can compare up to 4 homes.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Compare 4 homes' })).toBeEnabled();
  });
});

describe('the comparison', () => {
  it('names the best value for a screen reader', async () => {
    await renderSignedInApp({ apiClient: createApiClient(2) });

    await compareSavedListings(['Home 1', 'Home 2']);

    expect(screen.getByLabelText('Home 1, 10,300, Best')).toBeOnTheScreen();
    expect(screen.getByLabelText('Home 2, 11,300')).toBeOnTheScreen();
  });

  it('opens after a restart without the server', async () => {
    const app = await renderSignedInApp({ apiClient: createApiClient(2) });
    await advanceTime(CACHE_WRITE_DELAY_MS);
    app.apiClient.state.isReachable = false;
    await restartApp(app);

    await compareSavedListings(['Home 1', 'Home 2']);

    expect(screen.getByText('11,300')).toBeOnTheScreen();
  });

  it('shows a note that is written in it', async () => {
    await renderSignedInApp({ apiClient: createApiClient(2) });
    await compareSavedListings(['Home 1', 'Home 2']);

    await pressButton('Add a note on Home 2');
    await enterText('Home 2', 'Close to Mum');
    await pressButton('Save');

    expect(screen.getByText('Close to Mum')).toBeOnTheScreen();
  });

  it('explains when fewer than two of its listings are still saved', async () => {
    const { apiClient, device } = await renderSignedInApp({ apiClient: createApiClient(2) });
    await compareSavedListings(['Home 1', 'Home 2']);
    await dispatchEvent(() => device.setForeground(false));
    apiClient.state.savedListingIds.pop();
    await advanceTime(STALE_AFTER_MS);

    await dispatchEvent(() => device.setForeground(true));

    expect(screen.getByText('Nothing to compare.')).toBeOnTheScreen();
  });
});

describe('the commute row', () => {
  function createDeviceWithWorkplace() {
    const device = createFakeDevice();
    const filters = { workplace: { lat: -1.298, lng: 36.815, name: 'Upper Hill' } };
    device.storage.valuesByKey.set('preferences.v1.user-1', JSON.stringify({ ...DEFAULT_PREFERENCES, filters }));
    return device;
  }

  it('is absent without a workplace', async () => {
    await renderSignedInApp({ apiClient: createApiClient(2) });

    await compareSavedListings(['Home 1', 'Home 2']);

    expect(screen.queryByText(/^To (work|Upper Hill)/)).toBeNull();
  });

  it('shows offline the routes that Saved homes loaded', async () => {
    const apiClient = createApiClient(2);
    const ride = { routes: ['46'], fromStage: 'Congo', toStage: 'Community', walkBeforeKm: 0.3, walkAfterKm: 0.6 };
    apiClient.listCommutes.mockResolvedValue({
      commutes: [
        { distanceKm: 7, rides: [ride, ride] },
        { distanceKm: 8, rides: [ride] },
      ],
      source: { name: 'Digital Matatus', year: 2019 },
    });
    const app = await renderSignedInApp({ apiClient, device: createDeviceWithWorkplace() });
    await pressButton('Saved homes');
    await advanceTime(CACHE_WRITE_DELAY_MS);
    await restartApp({ ...app, apiClient: createInMemoryApiClient({ isReachable: false }) });

    await compareSavedListings(['Home 1', 'Home 2']);

    expect(screen.getByLabelText(/^Home 2, One matatu, 8\skm, Best$/)).toBeOnTheScreen();
  });

  it('shows the distance when the routes fail to load', async () => {
    const apiClient = createApiClient(2);
    apiClient.listCommutes.mockRejectedValue(new ApiError('timeout'));
    await renderSignedInApp({ apiClient, device: createDeviceWithWorkplace() });

    await compareSavedListings(['Home 1', 'Home 2']);

    expect(screen.getByLabelText(/^Home 1, 11\skm$/)).toBeOnTheScreen();
  });
});

it('shows the list that release 1.0.0 cached', async () => {
  await renderApp({ apiClient: createInMemoryApiClient({ isReachable: false }), device: createDeviceWithStorageV1() });

  await pressButton('Saved homes');

  expect(screen.getByText('Add a note')).toBeOnTheScreen();
});

describe('an expired session', () => {
  it('returns to the comparison after sign-in', async () => {
    const { apiClient } = await renderSignedInApp({ apiClient: createApiClient(2) });
    await compareSavedListings(['Home 1', 'Home 2']);
    await rejectSession({ apiClient });

    await completeSignIn();

    expect(screen.getByRole('button', { name: /^View .*Home 2/ })).toBeOnTheScreen();
  });

  it('returns to the comparison of a link after sign-in', async () => {
    const apiClient = createApiClient(2);
    const device = createLinkedDevice(`https://api.example.com${getComparisonPath(apiClient.state.savedListingIds)}`);
    await renderSignedInApp({ apiClient, device });
    await rejectSession({ apiClient });

    await completeSignIn();

    expect(screen.getByRole('button', { name: /^View .*Home 2/ })).toBeOnTheScreen();
  });
});
