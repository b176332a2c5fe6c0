import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import {
  createListing,
  createOwnListingPage,
  createReservation,
  LISTING_ID,
  LISTING_TITLE,
  START_TIME,
} from '../factories';
import { renderSignedInApp } from '../render-app';
import { enterText, openTab, pressButton, pressElement } from '../user-actions';

// START_TIME is 9 am on Saturday 9 January in Nairobi.
const SLOT = { date: '2027-01-09', period: 'afternoon' };
const VIEWING = { ...SLOT, status: 'requested', contactName: null, isAgreedByPhone: false };
const BOOKING = createReservation({ viewing: VIEWING });
const DISPUTE = {
  id: 'dispute-1',
  bookingId: BOOKING.bookingId,
  listingId: LISTING_ID,
  listingTitle: LISTING_TITLE,
  seekerName: 'Achieng',
  reason: 'no_answer',
  createdAt: START_TIME,
  replyText: null,
};

function createSingleListingPage({ reservations = [], openDisputes = [], isReportedTaken = false }) {
  return createOwnListingPage([{ ...createListing(), reservations, isReportedTaken }], { openDisputes });
}

async function renderMyListings(pageFields) {
  const apiClient = createInMemoryApiClient();
  apiClient.listOwnListings.mockResolvedValue(createSingleListingPage(pageFields));
  apiClient.answerViewing.mockResolvedValue(BOOKING);
  const app = await renderSignedInApp({ apiClient });
  await openTab('My Listings');
  return app;
}

function renderReservation(overrides = {}) {
  return renderMyListings({ reservations: [{ ...BOOKING, ...overrides }] });
}

describe('a viewing', () => {
  it.each([
    ['the displayed slot', VIEWING, 'Yes, they can come', SLOT],
    ['availability when no slot is chosen', null, 'It is available', null],
  ])('confirms %s', async (_name, viewing, buttonName, slot) => {
    const { apiClient } = await renderReservation({ viewing });

    await pressButton(buttonName);

    expect(apiClient.answerViewing).toHaveBeenCalledWith(BOOKING.bookingId, { answer: 'confirm', slot });
  });

  it('shows the new slot after a confirmation of the old one is refused', async () => {
    const { apiClient } = await renderReservation();
    apiClient.answerViewing.mockRejectedValue(new ApiError('viewing_changed'));
    apiClient.listOwnListings.mockResolvedValue(
      createSingleListingPage({ reservations: [{ ...BOOKING, viewing: { ...VIEWING, period: 'evening' } }] }),
    );

    await pressButton('Yes, they can come');

    expect(screen.getByText('Today, 4 to 6 pm')).toBeOnTheScreen();
  });

  it('proposes another slot', async () => {
    const { apiClient } = await renderReservation();
    await pressButton('Another time');
    await pressElement('radio', 'Tomorrow, 4 to 6 pm');

    await pressButton('Send time');

    expect(apiClient.answerViewing).toHaveBeenCalledWith(BOOKING.bookingId, {
      answer: 'reschedule',
      slot: { date: '2027-01-10', period: 'evening' },
    });
  });

  it('requires a slot for a proposal', async () => {
    await renderReservation();
    await pressButton('Another time');

    await pressButton('Send time');

    expect(screen.getByText('Choose a time')).toBeOnTheScreen();
  });

  it.each([
    [{ viewing: { ...VIEWING, status: 'confirmed', contactName: 'Joseph' } }, /^Joseph agreed to this time/],
    [{ viewing: { ...VIEWING, status: 'proposed', contactName: 'Joseph' } }, /^Joseph suggested this time/],
    [{ viewing: { ...VIEWING, status: 'confirmed', isAgreedByPhone: true } }, /agreed by phone/],
    [{ viewing: { ...VIEWING, date: '2027-01-08' } }, /^This time has passed/],
    [{ viewing: null, answeredAt: START_TIME }, /^They know that the home is available/],
    [{ outcome: 'took_it' }, /^If so, mark it let/],
  ])('replaces Confirm in the state %j with %s', async (state, expectedText) => {
    await renderReservation(state);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Yes, they can come|It is available)$/ })).toBeNull();
  });

  it('warns of a refund after answerDueAt', async () => {
    await renderReservation({ answerDueAt: START_TIME });

    expect(screen.getByText(/can now ask for a refund/)).toBeOnTheScreen();
  });

  it('calls the seeker', async () => {
    const { device } = await renderReservation();

    await pressButton('Call Achieng');

    expect(device.links.openUrl).toHaveBeenCalledWith('tel:+254712345678');
  });

  it('offers no call without seekerPhone', async () => {
    await renderReservation({ seekerPhone: null });

    expect(screen.queryByRole('button', { name: 'Call Achieng' })).toBeNull();
  });
});

it('asks about the vacancy of a listing with isReportedTaken', async () => {
  await renderMyListings({ isReportedTaken: true });

  expect(screen.getByText('Still vacant?')).toBeOnTheScreen();
});

describe('a dispute', () => {
  it('sends the reply', async () => {
    const { apiClient } = await renderMyListings({ openDisputes: [DISPUTE] });
    await pressButton(/Give your side/);
    await enterText('What happened?', 'Nobody came.');

    await pressButton('Send reply');

    expect(apiClient.replyToDispute).toHaveBeenCalledWith(DISPUTE.id, { reply: 'Nobody came.' });
  });

  it('explains a refusal after the decision has removed it from the list', async () => {
    const { apiClient } = await renderMyListings({ openDisputes: [{ ...DISPUTE, replyText: 'Nobody came.' }] });
    await pressButton(/You have replied/);
    apiClient.replyToDispute.mockRejectedValue(new ApiError('already_decided'));
    apiClient.listOwnListings.mockResolvedValue(createSingleListingPage({}));

    await pressButton('Send reply');

    expect(screen.getByText('This has already been decided.')).toBeOnTheScreen();
  });
});
