import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import {
  createFailedBooking,
  createListing,
  createPaidBooking,
  createPendingBooking,
  LISTING_TITLE,
} from '../factories';
import { renderWithState } from '../render-app';
import { advanceTime, openListItem, openTab, pressButton } from '../user-actions';

const EARLIER_BOOKING_ID = 'EARL1ER000';
const EARLIER_PAYMENT_TITLE = 'Another payment is still confirming';
const PAYBILL_TITLE = 'Pay by Paybill instead';
const PAYBILL = { businessNumber: '174379', accountNumber: 'BK7Q2M9X4T', amountKes: 200 };
const TIMED_OUT_BOOKING = { ...createFailedBooking('timeout'), id: EARLIER_BOOKING_ID };
const PAYBILL_BOOKING = { ...createFailedBooking('phone_unreachable'), paybill: PAYBILL };

function renderWithBookings(bookings: Booking[], listing = createListing()) {
  return renderWithState({ listings: [listing], bookings });
}

/** Shows the status screen of `bookings[0]`. */
async function renderAttempt(bookings: Booking[], listing = createListing()) {
  const app = await renderWithBookings([createPendingBooking(), ...bookings.slice(1)], listing);
  app.apiClient.state.bookings = bookings;
  await advanceTime(3000);
  return app;
}

function backdateBooking(booking: Booking, ageMs: number) {
  return { ...booking, createdAt: new Date(Date.now() - ageMs).toISOString() };
}

it('does not say that a prompt was sent while the booking is initiated', async () => {
  await renderWithBookings([createPendingBooking({ status: 'initiated' })]);

  expect(screen.getByText(/^We are sending a KES\s200 M-\u2060Pesa prompt/)).toBeOnTheScreen();
  expect(screen.queryByText(/We sent/)).toBeNull();
});

describe('an inconclusive attempt', () => {
  it.each([
    { ageMs: 0, expectedBadge: 'Still confirming' },
    { ageMs: millisecondsInDay, expectedBadge: 'Not confirmed' },
  ])('is listed as "$expectedBadge" after $ageMs ms', async ({ ageMs, expectedBadge }) => {
    await renderWithBookings([backdateBooking(TIMED_OUT_BOOKING, ageMs)]);

    await openTab('My Bookings');

    expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
  });

  it.each([
    { booking: TIMED_OUT_BOOKING, expectedText: EARLIER_PAYMENT_TITLE },
    { booking: { ...TIMED_OUT_BOOKING, listingId: 'other-listing' }, expectedText: /for another home/ },
    { booking: { ...TIMED_OUT_BOOKING, createdAt: '2027-01-07T06:00:00.000Z' }, expectedText: /was never confirmed/ },
  ])('is mentioned on Pay as $expectedText', async ({ booking, expectedText }) => {
    await renderWithBookings([booking]);
    await openListItem(LISTING_TITLE);

    await pressButton('Book');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is mentioned by its own Retry, which sends no prompt', async () => {
    const { apiClient } = await renderWithBookings([]);
    await openListItem(LISTING_TITLE);
    await pressButton('Book');
    await pressButton(/^Pay/);
    apiClient.state.bookings = [createFailedBooking('timeout')];
    await advanceTime(3000);

    await pressButton('Retry');

    expect(screen.getByText(EARLIER_PAYMENT_TITLE)).toBeOnTheScreen();
    expect(apiClient.startBooking).toHaveBeenCalledTimes(1);
  });

  it('replaces "not been charged" on a later attempt that was cancelled', async () => {
    await renderAttempt([createFailedBooking('cancelled'), TIMED_OUT_BOOKING]);

    expect(screen.getByText(EARLIER_PAYMENT_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(/not been charged/)).toBeNull();
  });

  it('replaces the Retry of a later attempt with the booking once it settles', async () => {
    const { apiClient } = await renderAttempt([createFailedBooking('cancelled'), TIMED_OUT_BOOKING]);
    apiClient.state.bookings = [createFailedBooking('cancelled'), createPaidBooking({ id: EARLIER_BOOKING_ID })];

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Your booking' })).toBeOnTheScreen();
    expect(screen.queryByText(/Retry|not been charged/)).toBeNull();
  });
});

describe('Retry', () => {
  it('is not offered for a home that is now reserved', async () => {
    await renderAttempt([createFailedBooking('cancelled')], createListing({ availability: 'locked' }));

    expect(screen.getByText(/This home is now reserved/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('is not offered for a number that is not on M-Pesa', async () => {
    await renderAttempt([createFailedBooking('invalid_phone')]);

    expect(screen.getByRole('button', { name: 'Use another number' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it("opens Pay with the attempt's number", async () => {
    await renderAttempt([{ ...createFailedBooking('cancelled'), payerPhone: '+254722000999' }]);

    await pressButton('Retry');

    expect(screen.getByLabelText('M-Pesa number')).toHaveDisplayValue(/722\s?000\s?999/);
  });
});

it("leaves Pay's number blank when the account's number is not on M-Pesa", async () => {
  await renderWithBookings([createFailedBooking('invalid_phone')]);
  await openListItem(LISTING_TITLE);

  await pressButton('Book');

  expect(screen.getByLabelText('M-Pesa number')).toHaveDisplayValue('');
});

describe('Paybill', () => {
  it.each([
    { buttonName: 'Copy business number', expectedText: '174379' },
    { buttonName: 'Copy account number', expectedText: 'BK7Q2M9X4T' },
    { buttonName: 'Copy amount', expectedText: '200' },
  ])('copies $expectedText on "$buttonName"', async ({ buttonName, expectedText }) => {
    const { device } = await renderAttempt([PAYBILL_BOOKING]);

    await pressButton(buttonName);

    expect(device.copyText).toHaveBeenCalledWith(expectedText);
  });

  it('opens the booking when the payment arrives', async () => {
    const { apiClient } = await renderAttempt([PAYBILL_BOOKING]);
    apiClient.state.bookings = [createPaidBooking()];

    await advanceTime(10_000);

    expect(screen.getByRole('heading', { name: 'Booking confirmed' })).toBeOnTheScreen();
  });

  it('is mentioned before another prompt', async () => {
    await renderAttempt([PAYBILL_BOOKING]);

    await pressButton('Retry');

    expect(screen.getByText('Did you pay by Paybill?')).toBeOnTheScreen();
  });

  it('is not offered after an inconclusive failure', async () => {
    await renderAttempt([{ ...PAYBILL_BOOKING, failReason: 'push_unanswered' }]);

    expect(screen.getByRole('heading', { name: 'Still confirming' })).toBeOnTheScreen();
    expect(screen.queryByText(PAYBILL_TITLE)).toBeNull();
  });

  it('is withdrawn after 45 minutes, also offline, without "not been charged"', async () => {
    const { apiClient } = await renderAttempt([backdateBooking(PAYBILL_BOOKING, 45 * millisecondsInMinute - 5000)]);
    apiClient.state.isReachable = false;

    await advanceTime(3000);

    expect(screen.getByText('Do not pay by Paybill now')).toBeOnTheScreen();
    expect(screen.queryByText(/174379|not been charged/)).toBeNull();
  });
});
