import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { createListing, LISTING_TITLE } from '../factories';
import { createDeviceWithStorageV1 } from '../fixtures/storage-v1';
import { renderApp, renderSignedInApp, renderWithState, restartOffline } from '../render-app';
import { renderListingReview } from '../render-review';
import { advanceTime, dispatchEvent, openListItem, openTab, pressButton, pressElement } from '../user-actions';

// SWR skips a revalidation that follows the previous one more closely than this.
const SWR_THROTTLE_MS = 5000;

describe.each([
  { tabName: 'Browse', requestName: 'searchListings', emptyTitle: 'No homes match.' },
  { tabName: 'My Bookings', requestName: 'listBookings', emptyTitle: 'No bookings yet.' },
  { tabName: 'My Listings', requestName: 'listOwnListings', emptyTitle: 'No listings yet.' },
] as const)('$tabName', ({ tabName, requestName, emptyTitle }) => {
  it('shows a skeleton, and not its empty state, while it loads', async () => {
    const apiClient = createInMemoryApiClient();
    apiClient[requestName].mockReturnValue(new Promise(() => {}));
    await renderSignedInApp({ apiClient });

    await openTab(tabName);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText(emptyTitle)).toBeNull();
  });

  it('goes from its error state to its empty state on Retry', async () => {
    const apiClient = createInMemoryApiClient();
    apiClient[requestName].mockRejectedValueOnce(new ApiError('internal_error'));
    await renderSignedInApp({ apiClient });
    await openTab(tabName);

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: emptyTitle })).toBeOnTheScreen();
  });

  it('shows the banner and "No connection" when the server is unreachable and nothing is cached', async () => {
    await renderWithState({ isReachable: false });

    await openTab(tabName);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
  });
});

it('disables "Email us" in Help while the address has not loaded', async () => {
  await renderWithState({ isReachable: false });
  await openTab('Account');

  await pressButton('Help and refunds');

  expect(screen.getByRole('button', { name: 'Email us' })).toBeDisabled();
});

describe('revalidation', () => {
  it('follows a return from the background', async () => {
    const { apiClient, device } = await renderSignedInApp();
    await dispatchEvent(() => device.setForeground(false));
    await advanceTime(SWR_THROTTLE_MS);
    apiClient.state.listings = [createListing()];

    await dispatchEvent(() => device.setForeground(true));

    expect(screen.getByText(LISTING_TITLE)).toBeOnTheScreen();
  });

  it('follows a reconnection', async () => {
    const { apiClient, device } = await renderSignedInApp();
    await dispatchEvent(() => device.setConnected(false));
    await advanceTime(SWR_THROTTLE_MS);
    apiClient.state.listings = [createListing()];

    await dispatchEvent(() => device.setConnected(true));

    expect(screen.getByText(LISTING_TITLE)).toBeOnTheScreen();
  });

  it('follows a reconnection 1 s after a failed request', async () => {
    const apiClient = createInMemoryApiClient({ listings: [createListing()], isReachable: false });
    const { device } = await renderSignedInApp({ apiClient });
    await advanceTime(1000);
    apiClient.state.isReachable = true;

    await dispatchEvent(() => device.setConnected(true));

    expect(screen.getByText(LISTING_TITLE)).toBeOnTheScreen();
  });

  it('follows within 5 s when an unreachable server recovers', async () => {
    const apiClient = createInMemoryApiClient({ listings: [createListing()], isReachable: false });
    await renderSignedInApp({ apiClient });
    apiClient.state.isReachable = true;

    await advanceTime(5000);

    expect(screen.getByText(LISTING_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).toBeNull();
  });

  it('keeps cached results under a retry prompt when it times out', async () => {
    const apiClient = createInMemoryApiClient();
    apiClient.searchListings.mockRejectedValue(new ApiError('timeout'));

    await renderApp({ apiClient, device: createDeviceWithStorageV1() });

    expect(screen.getByText('Sunny one-bedroom')).toBeOnTheScreen();
    expect(screen.getByText('This is taking too long')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

it('shows the last filtered results after an offline restart', async () => {
  const app = await renderSignedInApp();
  app.apiClient.state.listings = [createListing()];
  await pressElement('checkbox', '1 bedroom');

  await restartOffline(app);

  expect(screen.getByText(LISTING_TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/showing homes from 9:00 am/)).toBeOnTheScreen();
});

it('disables Approve offline', async () => {
  const { device } = await renderListingReview();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();

  await dispatchEvent(() => device.setConnected(false));

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByText("You're offline.")).toBeOnTheScreen();
});

describe('an offline launch with version 1 storage', () => {
  function launchOffline() {
    const device = createDeviceWithStorageV1();
    device.setConnected(false);
    return renderApp({ device, apiClient: createInMemoryApiClient({ isReachable: false }) });
  }

  it('restores the session', async () => {
    const { apiClient } = await launchOffline();

    expect(apiClient.setToken).toHaveBeenLastCalledWith('stored-token');
  });

  it('restores the search', async () => {
    await launchOffline();

    expect(screen.getByRole('button', { name: 'Search area or town: Ruaka' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cheapest first' })).toBeOnTheScreen();
  });

  it('opens a cached listing', async () => {
    await launchOffline();

    await openListItem('Sunny one-bedroom');

    expect(screen.getByText('Quiet block near the market.')).toBeOnTheScreen();
  });

  it("opens an active booking's contacts and directions", async () => {
    await launchOffline();
    await openTab('My Bookings');

    await openListItem('Garden flat');

    expect(screen.getByRole('button', { name: 'Call Peter Kamau' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Get Directions' })).toBeEnabled();
  });
});
