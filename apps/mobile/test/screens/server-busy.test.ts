import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { createListing, createPendingBooking, LISTING_TITLE } from '../factories';
import { createDeviceWithStorageV1 } from '../fixtures/storage-v1';
import { renderApp, renderSignedInApp } from '../render-app';
import { advanceTime, openListItem } from '../user-actions';

const RETRY_AFTER_MS = 20_000;
const BUSY_ERROR = new ApiError('server_busy', 'Busy', { retryAfterSeconds: RETRY_AFTER_MS / 1000 });
const MAX_JITTER_FACTOR = 1.5;

function createBusyApiClient(error = BUSY_ERROR) {
  const apiClient = createInMemoryApiClient({ listings: [createListing()] });
  apiClient.searchListings.mockRejectedValue(error);
  return apiClient;
}

it('keeps cached results under a notice', async () => {
  await renderApp({ apiClient: createBusyApiClient(), device: createDeviceWithStorageV1() });

  expect(screen.getByText('Sunny one-bedroom')).toBeOnTheScreen();
  expect(screen.getByText("We're very busy")).toBeOnTheScreen();
});

it('loads the results without a tap once the server has recovered', async () => {
  const apiClient = createInMemoryApiClient({ listings: [createListing()] });
  apiClient.searchListings.mockRejectedValueOnce(BUSY_ERROR);
  await renderSignedInApp({ apiClient });

  await advanceTime(RETRY_AFTER_MS * MAX_JITTER_FACTOR);

  expect(screen.getByText(LISTING_TITLE)).toBeOnTheScreen();
});

it.each([
  ['does not retry before Retry-After', RETRY_AFTER_MS - 1000, 1],
  ['doubles the delay after a second refusal', RETRY_AFTER_MS * 3 - 1000, 2],
])('%s', async (_name, elapsedMs, expectedRequestCount) => {
  const { apiClient } = await renderSignedInApp({ apiClient: createBusyApiClient() });

  await advanceTime(elapsedMs);

  expect(apiClient.searchListings).toHaveBeenCalledTimes(expectedRequestCount);
});

it('does not retry another server error', async () => {
  const { apiClient } = await renderSignedInApp({ apiClient: createBusyApiClient(new ApiError('internal_error')) });

  await advanceTime(RETRY_AFTER_MS * MAX_JITTER_FACTOR);

  expect(apiClient.searchListings).toHaveBeenCalledTimes(1);
});

it('pauses the polling of a listing', async () => {
  const apiClient = createInMemoryApiClient({ listings: [createListing({ hasPendingBooking: true })] });
  await renderSignedInApp({ apiClient });
  await openListItem(LISTING_TITLE);
  apiClient.getListing.mockClear().mockRejectedValue(BUSY_ERROR);

  await advanceTime(RETRY_AFTER_MS / 2);
  await advanceTime(RETRY_AFTER_MS / 2);

  expect(apiClient.getListing).toHaveBeenCalledTimes(1);
});

it('keeps polling a payment, but not the notification feed', async () => {
  const booking = createPendingBooking({ createdAt: new Date().toISOString() });
  const apiClient = createInMemoryApiClient({ listings: [createListing()], bookings: [booking] });
  await renderSignedInApp({ apiClient });
  apiClient.getBooking.mockClear();
  apiClient.listNotifications.mockClear().mockRejectedValue(BUSY_ERROR);

  await advanceTime(3000);
  await advanceTime(3000);

  expect(apiClient.getBooking).toHaveBeenCalledTimes(2);
  expect(apiClient.listNotifications).toHaveBeenCalledTimes(1);
});
