import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { Platform } from 'react-native';
import { createDispute, createListing, createPaidBooking, START_TIME } from '../factories';
import { restartOffline } from '../render-app';
import { renderBookingScreen } from '../render-booking';
import { advanceTime, openTab, pressButton, pressElement } from '../user-actions';

const DRIVING_URL =
  'https://www.google.com/maps/dir/?api=1&destination=-1.205712,36.776934&travelmode=driving&dir_action=navigate';
const TRANSIT_URL = 'https://www.google.com/maps/dir/?api=1&destination=-1.205712,36.776934&travelmode=transit';
const WALKING_URL =
  'https://www.google.com/maps/dir/?api=1&destination=-1.205712,36.776934&travelmode=walking&dir_action=navigate';

/** The listing reports `booking` as paid, as a cached copy would, whatever the booking's status is. */
async function renderBookedListing(booking: Booking) {
  await renderBookingScreen({
    bookings: [booking],
    listings: [createListing({ viewerBooking: { id: booking.id, status: 'paid' } })],
  });
  await pressButton('View listing');
}

function createExpiringBooking(remainingMs: number) {
  return createPaidBooking({ expiresAt: new Date(Date.now() + remainingMs).toISOString() });
}

describe('Get Directions', () => {
  it.each([
    { mode: 'Driving', expectedUrls: { android: 'google.navigation:q=-1.205712,36.776934&mode=d', ios: DRIVING_URL } },
    { mode: 'Matatu', expectedUrls: { android: TRANSIT_URL, ios: TRANSIT_URL } },
    { mode: 'Walking', expectedUrls: { android: 'google.navigation:q=-1.205712,36.776934&mode=w', ios: WALKING_URL } },
  ])("opens the platform's URL for $mode", async ({ mode, expectedUrls }) => {
    const { device } = await renderBookingScreen();
    await pressElement('radio', mode);

    await pressButton('Get Directions');

    expect(device.links.openUrl.mock.calls).toEqual([[Platform.select(expectedUrls)]]);
  });

  it('shows a message after the universal URL, its last choice, is rejected too', async () => {
    const { device } = await renderBookingScreen();
    device.links.openUrl.mockRejectedValue(new Error('No Activity found'));

    await pressButton('Get Directions');

    expect(device.links.openUrl).toHaveBeenLastCalledWith(DRIVING_URL);
    expect(screen.getByText('No app on this phone can open that.')).toBeOnTheScreen();
  });
});

it('shows a message when no app handles a call', async () => {
  const { device } = await renderBookingScreen();
  device.links.openUrl.mockRejectedValue(new Error('No Activity found'));

  await pressButton('Call Peter Kamau');

  expect(device.links.openUrl).toHaveBeenCalledWith('tel:+254722000111');
  expect(screen.getByText('No app on this phone can open that.')).toBeOnTheScreen();
});

describe('the countdown', () => {
  it("uses server time when the phone's clock is 3 h behind", async () => {
    await renderBookingScreen({ clockOffsetMs: 3 * millisecondsInHour });

    expect(screen.getByText('44 h 59 min left')).toBeOnTheScreen();
  });

  it('uses server time after an offline restart', async () => {
    const app = await renderBookingScreen({ clockOffsetMs: 3 * millisecondsInHour });

    await restartOffline(app);
    await openTab('My Bookings');

    expect(screen.getByText('Active · 44 h 59 min left')).toBeOnTheScreen();
  });

  it('decreases while the screen is open', async () => {
    await renderBookingScreen({ bookings: [createExpiringBooking(610_000)] });

    await advanceTime(20_000);

    expect(screen.getByText('9 min left')).toBeOnTheScreen();
  });
});

describe('at expiresAt', () => {
  it('an open booking keeps its contacts and loses its directions', async () => {
    await renderBookingScreen({ bookings: [createExpiringBooking(2000)] });

    await advanceTime(2000);

    expect(screen.getByText('Reservation ended')).toBeOnTheScreen();
    expect(screen.getByText('Peter Kamau')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Get Directions' })).toBeNull();
  });

  it('an open listing loses its exact pin', async () => {
    await renderBookedListing(createExpiringBooking(2000));
    const exactMap = screen.getByLabelText('Map with the exact pin');

    await advanceTime(2000);

    expect(exactMap).not.toBeOnTheScreen();
  });

  it('an open listing marks its contacts "Reservation ended"', async () => {
    await renderBookedListing(createExpiringBooking(2000));

    await advanceTime(2000);

    expect(screen.getByText('Reservation ended')).toBeOnTheScreen();
    expect(screen.getByText('Peter Kamau')).toBeOnTheScreen();
  });
});

describe('Report problem', () => {
  it('is shown after a declined lister dispute', async () => {
    const dispute = createDispute({ origin: 'lister', status: 'resolved_no_refund', resolvedAt: START_TIME });

    await renderBookingScreen({
      bookings: [createPaidBooking({ status: 'expired', endReason: 'marked_let', dispute })],
    });

    expect(screen.getByRole('button', { name: 'Report problem' })).toBeOnTheScreen();
  });

  it("is hidden while the seeker's dispute is open", async () => {
    await renderBookingScreen({ bookings: [createPaidBooking({ dispute: createDispute() })] });

    expect(screen.getByText('Your report')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Report problem' })).toBeNull();
  });

  it('disappears at the expiresAt of a booking that ended early', async () => {
    await renderBookingScreen({
      bookings: [{ ...createExpiringBooking(2000), status: 'expired', endReason: 'released' }],
    });
    const reportButton = screen.getByRole('button', { name: 'Report problem' });

    await advanceTime(2000);

    expect(reportButton).not.toBeOnTheScreen();
  });
});

it('shows no contacts on a listing that was cached before its booking was refunded', async () => {
  await renderBookedListing(createPaidBooking({ status: 'refunded' }));

  expect(screen.getByText('Quiet block near the market.')).toBeOnTheScreen();
  expect(screen.queryByText('Peter Kamau')).toBeNull();
});

it('requests no contacts for a payment that did not lock the listing', async () => {
  const { apiClient } = await renderBookingScreen({
    bookings: [createPaidBooking({ status: 'disputed', expiresAt: null })],
  });

  expect(screen.getByText('You paid, but the home is not reserved')).toBeOnTheScreen();
  expect(apiClient.getUnlockedListing).not.toHaveBeenCalled();
});

it('shows a receipt that arrives while the booking is open', async () => {
  const { apiClient } = await renderBookingScreen({ bookings: [createPaidBooking({ receiptCode: null })] });
  apiClient.state.bookings = [createPaidBooking()];

  await advanceTime(10_000);

  expect(screen.getByText('SBK7XY12AB')).toBeOnTheScreen();
});

it.each([
  { returnedAt: null, payoutCode: null, expectedText: 'Returning it to the number that paid' },
  { returnedAt: START_TIME, payoutCode: 'SRF0000001', expectedText: /M-Pesa code SRF0000001/ },
])('shows an extra payment whose returnedAt is $returnedAt', async ({ expectedText, ...refund }) => {
  const extraPayments = [{ receiptCode: 'SPB0000001', amountKes: 5000, paidAt: START_TIME, ...refund }];

  await renderBookingScreen({ bookings: [createPaidBooking({ extraPayments })] });

  expect(screen.getByText(/KES\s5,000 received/)).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('a declined report that a refund case follows', () => {
  const report = createDispute({
    note: 'Someone lives there.',
    status: 'resolved_no_refund',
    resolutionNote: 'It is vacant.',
    resolvedAt: START_TIME,
  });
  const dispute = createDispute({ id: 'dispute-2', origin: 'system', reason: 'listing_removed' });
  const bookings = [createPaidBooking({ status: 'disputed', dispute, disputes: [report, dispute] })];

  it.each([/“Someone lives there.”/, /It is vacant./, 'Your refund'])('shows %s', async (expectedText) => {
    await renderBookingScreen({ bookings });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows one payout', async () => {
    await renderBookingScreen({ bookings });

    expect(screen.getAllByText('Refund sent')).toHaveLength(1);
  });
});

describe('a reversed payment', () => {
  const dispute = createDispute({ status: 'resolved_refund', resolvedAt: START_TIME });
  const refundPayout = { amountKes: 200, payoutCode: 'SRV0000001', paidAt: START_TIME };
  const bookings = [createPaidBooking({ status: 'refunded', reversedAt: START_TIME, refundPayout, dispute })];

  it('says that M-Pesa reversed it', async () => {
    await renderBookingScreen({ bookings });

    expect(screen.getByText('M-Pesa reversed this payment')).toBeOnTheScreen();
  });

  it('does not call the report that it closed approved', async () => {
    await renderBookingScreen({ bookings });

    expect(screen.getByText('Closed')).toBeOnTheScreen();
    expect(screen.queryByText('Refund approved')).toBeNull();
  });
});
