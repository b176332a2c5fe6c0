import { INCONCLUSIVE_FAIL_REASONS, type FailReason } from '@house-hunting/domain/bookings/booking-enums';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import {
  createFailedBooking,
  createListing,
  createPaidBooking,
  createPendingBooking,
  LISTING_ID,
  LISTING_TITLE,
} from '../factories';
import { renderSignedInApp, restartApp } from '../render-app';
import { renderPayScreen } from '../render-browse';
import { advanceTime, dispatchEvent, enterText, openListItem, pressButton } from '../user-actions';

const PIN_PROMPT = 'Check your phone and enter your PIN';

/** Afterwards, `getBooking` records only the polls. */
async function renderPendingPayment({ ageMs = 0 } = {}) {
  const booking = createPendingBooking({ createdAt: new Date(Date.now() - ageMs).toISOString() });
  const apiClient = createInMemoryApiClient({ listings: [createListing()], bookings: [booking] });
  const app = await renderSignedInApp({ apiClient });
  apiClient.getBooking.mockClear();
  return app;
}

async function renderFailedPayment(failReason: FailReason) {
  const app = await renderPendingPayment();
  app.apiClient.state.bookings = [createFailedBooking(failReason)];
  await advanceTime(3000);
  return app;
}

describe('Pay', () => {
  it("sends the account's number with the displayed version and fee", async () => {
    const { apiClient } = await renderPayScreen();

    await pressButton(/^Pay KES\s200$/);

    expect(apiClient.startBooking).toHaveBeenCalledWith({
      listingId: LISTING_ID,
      phone: '+254712345678',
      listingVersion: 1,
      expectedFeeKes: 200,
      isPhoneShared: true,
    });
  });

  it('starts one booking when two taps arrive before a render', async () => {
    const { apiClient } = await renderPayScreen();
    const payButton = screen.getByRole('button', { name: /^Pay/ });
    apiClient.startBooking.mockReturnValue(new Promise(() => {}));

    // Unlike a `press` event, `click` does not wait for the promise that the handler returns.
    await act(async () => {
      await fireEvent(payButton, 'click');
      await fireEvent(payButton, 'click');
    });

    expect(apiClient.startBooking).toHaveBeenCalledTimes(1);
  });

  it('offers no Retry for a listing that was hidden while the screen was open', async () => {
    const { apiClient } = await renderPayScreen();
    apiClient.startBooking.mockRejectedValue(new ApiError('listing_unavailable'));
    apiClient.getListing.mockRejectedValue(new ApiError('listing_not_found'));

    await pressButton(/^Pay/);

    expect(screen.getByText('This home is no longer listed.')).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).toBeNull();
  });

  it('refuses a number that is not a Kenyan mobile number', async () => {
    const { apiClient } = await renderPayScreen();
    await enterText('M-Pesa number', '020 222 2222');

    await pressButton(/^Pay/);

    expect(screen.getByText('Enter a Safaricom M-Pesa number')).toBeOnTheScreen();
    expect(apiClient.startBooking).not.toHaveBeenCalled();
  });

  it('shows the new fee after terms_changed', async () => {
    const { apiClient } = await renderPayScreen();
    apiClient.state.listings = [createListing({ bookingFeeKes: 300 })];
    apiClient.startBooking.mockRejectedValueOnce(new ApiError('terms_changed'));

    await pressButton(/^Pay/);

    expect(screen.getByText(/The listing or the fee has just changed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Pay KES\s300$/ })).toBeEnabled();
  });

  it('says why it is disabled when the listing fails to load', async () => {
    const apiClient = createInMemoryApiClient({ listings: [createListing()] });
    apiClient.getListing.mockRejectedValue(new ApiError('internal_error'));
    await renderSignedInApp({ apiClient });
    await openListItem(LISTING_TITLE);

    await pressButton('Book');

    expect(screen.getByText("You can pay once this home's details load.")).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const { device } = await renderPayScreen();

    await dispatchEvent(() => device.setConnected(false));

    expect(screen.getByRole('button', { name: /^Pay/ })).toBeDisabled();
    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  });
});

describe('a pending payment', () => {
  it('is confirmed by a later poll after one that cannot reach the server', async () => {
    const { apiClient } = await renderPendingPayment();

    await advanceTime(3000);
    apiClient.state.isReachable = false;
    await advanceTime(3000);
    Object.assign(apiClient.state, { isReachable: true, bookings: [createPaidBooking()] });
    await advanceTime(3000);

    expect(screen.getByRole('heading', { name: 'Booking confirmed' })).toBeOnTheScreen();
  });

  it('is confirmed by a later poll after one that gets a 503', async () => {
    const { apiClient } = await renderPendingPayment();
    apiClient.getBooking.mockRejectedValueOnce(new ApiError('database_unavailable'));

    await advanceTime(3000);
    apiClient.state.bookings = [createPaidBooking()];
    await advanceTime(3000);

    expect(screen.getByRole('heading', { name: 'Booking confirmed' })).toBeOnTheScreen();
  });

  it('asks for the PIN and is polled every 3 s until 90 s', async () => {
    const { apiClient } = await renderPendingPayment({ ageMs: 83_000 });

    await advanceTime(6000);

    expect(screen.getByRole('heading', { name: PIN_PROMPT })).toBeOnTheScreen();
    expect(apiClient.getBooking).toHaveBeenCalledTimes(2);
  });

  it('shows "Still confirming" without Retry from 90 s', async () => {
    await renderPendingPayment({ ageMs: 89_000 });

    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Still confirming' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('warns against a second payment when it fails to load', async () => {
    const listing = createListing({ viewerBooking: { id: createPendingBooking().id, status: 'awaiting_pin' } });
    const apiClient = createInMemoryApiClient({ listings: [listing] });
    apiClient.getBooking.mockRejectedValue(new ApiError('internal_error'));
    await renderSignedInApp({ apiClient });
    await openListItem(LISTING_TITLE);

    await pressButton('View');

    expect(screen.getByText(/^If you entered your PIN, do not pay again/)).toBeOnTheScreen();
  });

  it('is polled every 10 s after 90 s', async () => {
    const { apiClient } = await renderPendingPayment({ ageMs: 90_000 });

    await advanceTime(10_000);

    expect(apiClient.getBooking).toHaveBeenCalledTimes(1);
  });

  it('is not polled in the background', async () => {
    const { apiClient, device } = await renderPendingPayment();

    await dispatchEvent(() => device.setForeground(false));
    await advanceTime(3000);

    expect(apiClient.getBooking).not.toHaveBeenCalled();
  });

  it('is not polled again while a poll is in flight', async () => {
    const { apiClient } = await renderPendingPayment();
    apiClient.getBooking.mockReturnValue(new Promise(() => {}));

    await advanceTime(6000);

    expect(apiClient.getBooking).toHaveBeenCalledTimes(1);
  });

  it('resumes after a restart, although the cached bookings predate it', async () => {
    const app = await renderPayScreen();
    await pressButton(/^Pay/);
    await dispatchEvent(() => app.device.setForeground(false));

    await restartApp(app);

    expect(screen.getByRole('heading', { name: PIN_PROMPT })).toBeOnTheScreen();
  });
});

describe('a failed payment', () => {
  it('shows its reason and "not been charged" after a definitive failure', async () => {
    await renderFailedPayment('wrong_pin');

    expect(screen.getByRole('heading', { name: 'Wrong M-Pesa PIN' })).toBeOnTheScreen();
    expect(screen.getByText(/You have not been charged/)).toBeOnTheScreen();
  });

  it.each(INCONCLUSIVE_FAIL_REASONS)('does not show "not been charged" after %s', async (failReason) => {
    await renderFailedPayment(failReason);

    expect(screen.getByText(/do not pay again/)).toBeOnTheScreen();
    expect(screen.queryByText(/not been charged/)).toBeNull();
  });

  it('becomes a confirmed booking when a success follows a timeout', async () => {
    const { apiClient } = await renderFailedPayment('timeout');
    apiClient.state.bookings = [createPaidBooking()];

    await advanceTime(10_000);

    expect(screen.getByRole('heading', { name: 'Booking confirmed' })).toBeOnTheScreen();
  });

  it('repeats the same request on Retry', async () => {
    const { apiClient } = await renderPayScreen();
    await pressButton(/^Pay/);
    apiClient.state.bookings = [createFailedBooking('cancelled')];
    await advanceTime(3000);

    await pressButton('Retry');

    const [firstCall, secondCall] = apiClient.startBooking.mock.calls;
    expect(secondCall).toEqual(firstCall);
  });

  it('shows the terms again on Retry when it was resumed at launch', async () => {
    const { apiClient } = await renderFailedPayment('cancelled');

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Pay booking fee' })).toBeOnTheScreen();
    expect(apiClient.startBooking).not.toHaveBeenCalled();
  });
});
