import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { screen } from '@testing-library/react-native';
import { ApiError, type ApiErrorCode } from '../../src/api/api-error';
import { restoreConnection } from '../device-actions';
import { createFailedBooking, createPaidBooking, createPendingBooking, LISTING_TITLE } from '../factories';
import { restartApp, restartOffline, type TestApp } from '../render-app';
import { renderPayScreen } from '../render-browse';
import { advanceTime, dispatchEvent, openListItem, openTab, pressButton } from '../user-actions';

const CONFIRMATION_TOAST = 'Payment confirmed. Your contacts are in My Bookings.';

/** Ends on Browse. */
async function payAndCloseScreen() {
  const app = await renderPayScreen();
  await pressButton(/^Pay/);
  await pressButton('Close');
  await pressButton('Go back');
  return app;
}

/** The server has `bookings` after the request, and is then unreachable if `errorCode` is `offline`. */
async function payAndLoseResponse({ apiClient }: TestApp, errorCode: ApiErrorCode, bookings: Booking[]) {
  apiClient.startBooking.mockImplementationOnce(async () => {
    Object.assign(apiClient.state, { bookings, isReachable: errorCode !== 'offline' });
    throw new ApiError(errorCode);
  });
  await pressButton(/^Pay/);
}

describe('a payment whose screen the seeker left', () => {
  it.each([
    { booking: createPaidBooking(), expectedToast: CONFIRMATION_TOAST },
    {
      booking: createPaidBooking({ status: 'disputed', expiresAt: null }),
      expectedToast: /Your payment arrived, but the home is not reserved/,
    },
    { booking: createFailedBooking('wrong_pin'), expectedToast: 'Wrong M-Pesa PIN. See My Bookings.' },
  ])('is reported on Browse when it becomes $booking.status', async ({ booking, expectedToast }) => {
    const { apiClient } = await payAndCloseScreen();
    apiClient.state.bookings = [booking];

    await advanceTime(5000);

    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
  });

  it('has its contacts offline after a restart', async () => {
    const app = await payAndCloseScreen();
    app.apiClient.state.bookings = [createPaidBooking()];
    await advanceTime(6000);

    await restartOffline(app);
    await openTab('My Bookings');
    await openListItem(LISTING_TITLE);

    expect(screen.getByText('Peter Kamau')).toBeOnTheScreen();
  });

  it('is reported at launch when it settled while the app was closed', async () => {
    const app = await payAndCloseScreen();
    await dispatchEvent(() => app.device.setForeground(false));
    app.apiClient.state.bookings = [createPaidBooking()];

    await restartApp(app);

    expect(screen.getByText(CONFIRMATION_TOAST)).toBeOnTheScreen();
  });

  it('is reported when it settles after a timeout', async () => {
    const { apiClient } = await payAndCloseScreen();
    apiClient.state.bookings = [createFailedBooking('timeout')];
    await advanceTime(5000);
    apiClient.state.bookings = [createPaidBooking()];

    await advanceTime(10_000);

    expect(screen.getByText(CONFIRMATION_TOAST)).toBeOnTheScreen();
  });

  it('is not polled after its result', async () => {
    const { apiClient } = await payAndCloseScreen();
    apiClient.state.bookings = [createFailedBooking('cancelled')];
    await advanceTime(5000);
    apiClient.listBookings.mockClear();

    await advanceTime(60_000);

    expect(apiClient.listBookings).not.toHaveBeenCalled();
  });
});

it('shows no toast for a result that the status screen shows', async () => {
  const { apiClient } = await renderPayScreen();
  await pressButton(/^Pay/);
  apiClient.state.bookings = [createPaidBooking()];

  await advanceTime(5000);

  expect(screen.getByRole('heading', { name: 'Booking confirmed' })).toBeOnTheScreen();
  expect(screen.queryByText(CONFIRMATION_TOAST)).toBeNull();
});

describe('a lost response to Pay', () => {
  it('does not say "Try again" while the outcome is unknown', async () => {
    await payAndLoseResponse(await renderPayScreen(), 'offline', [createPaidBooking()]);

    expect(screen.getByText('Checking your payment')).toBeOnTheScreen();
    expect(screen.queryByText(/try again/i)).toBeNull();
  });

  it.each([
    { booking: createPaidBooking(), expectedHeading: 'Booking confirmed' },
    { booking: createPendingBooking(), expectedHeading: 'Check your phone and enter your PIN' },
    { booking: createFailedBooking('cancelled'), expectedHeading: 'Payment cancelled' },
  ])('opens the $booking.status booking on reconnecting', async ({ booking, expectedHeading }) => {
    const app = await renderPayScreen();
    await payAndLoseResponse(app, 'offline', [booking]);

    await restoreConnection(app);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('opens a booking that the server creates after the request timed out', async () => {
    const app = await renderPayScreen();
    await payAndLoseResponse(app, 'timeout', []);
    app.apiClient.state.bookings = [createPendingBooking()];

    await advanceTime(3000);

    expect(screen.getByRole('heading', { name: 'Check your phone and enter your PIN' })).toBeOnTheScreen();
  });

  it('offers Pay again when the only booking is an earlier attempt', async () => {
    const bookings = [createFailedBooking('cancelled')];
    const app = await renderPayScreen(bookings);
    await payAndLoseResponse(app, 'offline', bookings);

    await restoreConnection(app);

    expect(screen.getByRole('button', { name: /^Pay/ })).toBeEnabled();
    expect(screen.getByText('The connection dropped. Try again.')).toBeOnTheScreen();
  });
});
