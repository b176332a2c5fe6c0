import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../../src/api/api-error';
import { createDispute, createListing, createPaidBooking, LISTING_TITLE, START_TIME } from '../factories';
import { renderWithState, restartApp } from '../render-app';
import { openBookingScreen, renderBookingScreen } from '../render-booking';
import { advanceTime, openListItem, pressButton, pressElement } from '../user-actions';

const DUE_BOOKING = createPaidBooking({ outcomeDueAt: START_TIME });

function renderDueBooking() {
  return renderBookingScreen({ bookings: [DUE_BOOKING] });
}

describe('How did it go?', () => {
  it('opens at outcomeDueAt', async () => {
    await renderBookingScreen({ bookings: [createPaidBooking({ outcomeDueAt: '2027-01-09T06:00:02.000Z' })] });
    expect(screen.queryByText('I took it')).toBeNull();

    await advanceTime(2000);

    expect(screen.getByText('I took it')).toBeOnTheScreen();
  });

  it('does not open again after a restart, and stays available', async () => {
    const app = await renderDueBooking();

    await restartApp(app);
    await openBookingScreen();

    expect(screen.queryByText('I took it')).toBeNull();
    expect(screen.getByRole('button', { name: 'Tell us' })).toBeOnTheScreen();
  });

  it('can be answered before it is due', async () => {
    await renderBookingScreen();

    await pressButton('How did it go?');

    expect(screen.getByText('I took it')).toBeOnTheScreen();
  });

  it('sends only the questions that were answered', async () => {
    const { apiClient } = await renderDueBooking();
    await pressElement('radio', 'Not for me');
    await pressElement('checkbox', 'Water running? No');

    await pressButton('Send and release the home');

    expect(apiClient.recordViewingOutcome).toHaveBeenCalledWith(DUE_BOOKING.id, {
      outcome: 'not_for_me',
      hadWater: false,
    });
  });

  it('keeps the answers when sending fails', async () => {
    const { apiClient } = await renderDueBooking();
    apiClient.recordViewingOutcome.mockRejectedValue(new ApiError('internal_error'));
    await pressElement('radio', 'I took it');
    await pressElement('checkbox', 'Water running? Yes');

    await pressButton('Send');

    expect(screen.getByRole('checkbox', { name: 'Water running? Yes' })).toBeChecked();
  });
});

describe("Couldn't view", () => {
  it('drops the answers about the inside of the home', async () => {
    const { apiClient } = await renderDueBooking();
    await pressElement('checkbox', 'As in the photos? Yes');
    await pressElement('radio', "Couldn't view");

    await pressButton('Send and report the problem');

    expect(apiClient.recordViewingOutcome).toHaveBeenCalledWith(DUE_BOOKING.id, { outcome: 'could_not_view' });
  });

  it('opens Report problem with the fee as its reason when one was demanded', async () => {
    await renderDueBooking();
    await pressElement('radio', "Couldn't view");
    await pressElement('checkbox', 'Asked for a viewing fee? Yes');

    await pressButton('Send and report the problem');

    expect(screen.getByRole('radio', { name: 'Asked for a viewing fee' })).toBeChecked();
  });

  it('opens no report after the time to report has passed', async () => {
    await renderBookingScreen({ bookings: [{ ...DUE_BOOKING, status: 'expired', expiresAt: START_TIME }] });
    await pressElement('radio', "Couldn't view");

    await pressButton('Send');

    expect(screen.queryByRole('button', { name: 'Send report' })).toBeNull();
  });
});

describe('I took it', () => {
  it('advises on the deposit', async () => {
    await renderDueBooking();
    await pressElement('radio', 'I took it');

    await pressButton('Send');

    expect(screen.getByText('Pay the deposit safely')).toBeOnTheScreen();
  });

  it('offers to release another active booking', async () => {
    const otherBooking = createPaidBooking({ id: 'BK00000002', listing: null });
    const { apiClient } = await renderBookingScreen({
      bookings: [createPaidBooking({ outcome: 'took_it' }), otherBooking],
    });

    await pressButton('Release this home');
    await pressButton('Release');

    expect(apiClient.releaseBooking).toHaveBeenCalledWith(otherBooking.id);
  });

  it('does not congratulate when the lister let the home to someone else', async () => {
    await renderBookingScreen({
      bookings: [createPaidBooking({ outcome: 'took_it', status: 'expired', endReason: 'marked_let' })],
    });

    expect(screen.queryByText('Pay the deposit safely')).toBeNull();
  });
});

describe('similar homes', () => {
  const bookings = [createPaidBooking({ outcome: 'not_for_me', status: 'expired', endReason: 'released' })];

  it('are the nearest of the same size, at up to a quarter more rent', async () => {
    const listings = [createListing(), createListing({ id: randomUUID(), title: 'Flat next door' })];

    const { apiClient } = await renderBookingScreen({ bookings, listings });

    expect(apiClient.searchListings).toHaveBeenCalledWith({
      sort: 'nearest',
      near: { lat: -1.206, lng: 36.777 },
      bedrooms: [1],
      max: 30_000,
    });
    expect(screen.getByText('Flat next door')).toBeOnTheScreen();
  });

  it('exclude the released home', async () => {
    await renderBookingScreen({ bookings, listings: [createListing()] });

    expect(screen.getByText('Nothing like it is vacant right now.')).toBeOnTheScreen();
  });
});

it.each([
  { createdAt: START_TIME, expectedText: /We will decide by Mon 11 Jan, 9:00 am/ },
  { createdAt: '2027-01-07T05:00:00.000Z', expectedText: /the decision was due by Sat 9 Jan, 8:00 am/ },
])('shows the deadline of a report opened at $createdAt', async ({ createdAt, expectedText }) => {
  await renderBookingScreen({ bookings: [createPaidBooking({ dispute: createDispute({ createdAt }) })] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('a listing', () => {
  async function renderViewedListing() {
    const listing = createListing({
      viewerFeedback: {
        matchedPhotos: { yesCount: 2, answerCount: 3 },
        hadWater: { yesCount: 0, answerCount: 0 },
        wasFeeDemanded: { yesCount: 0, answerCount: 1 },
        latestAt: '2027-01-07T09:00:00.000Z',
      },
      listerAnswerRate: { answeredCount: 9, bookingCount: 10 },
    });
    await renderWithState({ listings: [listing] });
    await openListItem(LISTING_TITLE);
  }

  it.each(['2 of 3', 'Latest viewing on 7 Jan.', 'Answered 9 of 10 recent bookings'])(
    'shows %j',
    async (expectedText) => {
      await renderViewedListing();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('omits a question that nobody answered', async () => {
    await renderViewedListing();

    expect(screen.queryByText('Found water running')).toBeNull();
  });
});
