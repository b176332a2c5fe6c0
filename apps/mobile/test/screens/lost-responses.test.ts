import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { ApiError } from '../../src/api/api-error';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { restoreConnection } from '../device-actions';
import { createFailedBooking, createListing, createListingReview, LISTING_TITLE } from '../factories';
import { createDeviceWithStorageV1 } from '../fixtures/storage-v1';
import { renderApp, renderSignedInApp, restartApp } from '../render-app';
import { renderCompletedForm } from '../render-listing-form';
import { renderOwnListing, selectListingAction } from '../render-own-listing';
import { renderListingReview } from '../render-review';
import { deleteAccount, rejectSession } from '../session-actions';
import { advanceTime, dispatchEvent, enterText, openListItem, pressButton } from '../user-actions';

it('repeats a sign-in code with the same idempotencyKey', async () => {
  const { apiClient } = await renderApp();
  await enterText('Phone number', '0712 345 678');
  await pressButton('Send code');
  apiClient.verifyCode.mockRejectedValueOnce(new ApiError('timeout'));
  await enterText('6-digit code', '123456');

  await pressButton('Try again');

  const [[firstInput], [secondInput]] = apiClient.verifyCode.mock.calls;
  expect(secondInput).toEqual({ ...firstInput, idempotencyKey: expect.any(String) });
});

describe('a rejected session after an unanswered deletion request', () => {
  async function requestUnansweredDeletion() {
    const app = await renderApp({ device: createDeviceWithStorageV1() });
    app.apiClient.requestDeletion.mockRejectedValue(new ApiError('timeout'));
    await deleteAccount();
    return app;
  }

  it('confirms the deletion', async () => {
    await rejectSession(await requestUnansweredDeletion());

    expect(screen.getByText('You are signed out, and your data is being deleted.')).toBeOnTheScreen();
  });

  it('deletes the drafts, also after a restart', async () => {
    const app = await restartApp(await requestUnansweredDeletion());

    await rejectSession(app);

    expect([...app.device.storage.valuesByKey.keys()]).not.toContain('drafts.v1.user-1');
  });

  it('counts as expired after the idle timeout', async () => {
    const app = await requestUnansweredDeletion();
    jest.setSystemTime(Date.now() + 90 * millisecondsInDay);

    await rejectSession(app);

    expect(screen.getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });
});

describe('Submit', () => {
  it.each([
    { status: 'rejected', expectedToast: 'Your listing was reviewed and rejected. See why in My Listings.' },
    { status: 'approved', expectedToast: 'Your listing was approved, and people can see it.' },
  ] as const)('reports a new listing that was $status since the first request', async ({ status, expectedToast }) => {
    const { apiClient } = await renderCompletedForm();
    apiClient.saveListing.mockResolvedValue(createListing({ status }));

    await pressButton('Submit');

    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
  });

  it('sends a new listing with isPossibleRetry', async () => {
    const { apiClient } = await renderCompletedForm();

    await pressButton('Submit');

    expect(apiClient.saveListing.mock.lastCall[1].isPossibleRetry).toBe(true);
  });

  it('sends an edit with isPossibleRetry only after a timeout', async () => {
    const { apiClient } = await renderOwnListing({ status: 'rejected' });
    apiClient.saveListing.mockRejectedValueOnce(new ApiError('timeout'));
    await selectListingAction('Edit');
    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Next');

    await pressButton('Submit');
    await pressButton('Submit');

    expect(apiClient.saveListing.mock.calls.map(([, input]) => input.isPossibleRetry)).toEqual([false, true]);
  });
});

it('decides the version that the verifier saw, although the lister edited it during a disconnection', async () => {
  const review = createListingReview();
  const { apiClient, device } = await renderListingReview(review);
  apiClient.getListingReview.mockResolvedValue({ ...review, listing: { ...review.listing, version: 9 } });
  await dispatchEvent(() => device.setConnected(false));
  await dispatchEvent(() => device.setConnected(true));

  await pressButton('Approve');

  expect(apiClient.reviewListing.mock.lastCall[1].version).toBe(review.listing.version);
});

describe("a cancelled payment's Retry without a response", () => {
  async function retryWithoutResponse() {
    const app = await renderSignedInApp({ apiClient: createInMemoryApiClient({ listings: [createListing()] }) });
    await openListItem(LISTING_TITLE);
    await pressButton('Book');
    await pressButton(/^Pay/);
    app.apiClient.state.bookings = [createFailedBooking('cancelled')];
    await advanceTime(3000);
    app.apiClient.state.isReachable = false;
    await pressButton('Retry');
    return app;
  }

  it('does not say "not been charged" while the outcome is unknown', async () => {
    await retryWithoutResponse();

    expect(screen.getByText('Checking your payment')).toBeOnTheScreen();
    expect(screen.queryByText(/not been charged/)).toBeNull();
  });

  it('says "not been charged" once the request is known to have created no booking', async () => {
    await restoreConnection(await retryWithoutResponse());

    expect(screen.getByText(/not been charged/)).toBeOnTheScreen();
  });
});
