import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import type { Viewing } from '@house-hunting/domain/viewings/viewing-schemas';
import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { createDispute, createPaidBooking, START_TIME } from '../factories';
import { renderWithState, restartOffline } from '../render-app';
import { openBookingScreen, renderBookingScreen } from '../render-booking';
import { renderPayScreen } from '../render-browse';
import { advanceTime, dispatchEvent, openTab, pressButton, pressElement } from '../user-actions';

// START_TIME is Saturday 9 January, 9 am in Nairobi.
const BOOKING_ID = createPaidBooking().id;
const AFTERNOON = { date: '2027-01-09', period: 'afternoon' } as const;
const EVENING = { date: '2027-01-09', period: 'evening' } as const;

function createViewing(overrides: Partial<Viewing> = {}): Viewing {
  return { ...AFTERNOON, status: 'requested', contactName: null, isAgreedByPhone: false, ...overrides };
}

function renderBooking(overrides: Partial<Booking> = {}) {
  return renderBookingScreen({ bookings: [createPaidBooking(overrides)] });
}

describe('Pay', () => {
  it('says when the reservation would end', async () => {
    await renderPayScreen();

    expect(screen.getByText('Reserved for you until Mon 11 Jan, 9:00 am')).toBeOnTheScreen();
  });

  it('offers only the slots that end within the reservation', async () => {
    await renderPayScreen();

    expect(screen.getAllByRole('radio').at(-1)).toHaveAccessibleName('Tomorrow, 4 to 6 pm');
  });

  it('sends the chosen slot', async () => {
    const { apiClient } = await renderPayScreen();
    await pressElement('radio', 'Today, 12 to 4 pm');

    await pressButton(/^Pay KES/);

    expect(apiClient.startBooking).toHaveBeenCalledWith(expect.objectContaining({ viewing: AFTERNOON }));
  });

  it('sends no slot after the chosen one is pressed again', async () => {
    const { apiClient } = await renderPayScreen();
    await pressElement('radio', 'Today, 12 to 4 pm');
    await pressElement('radio', 'Today, 12 to 4 pm');

    await pressButton(/^Pay KES/);

    expect(apiClient.startBooking).toHaveBeenCalledWith(expect.objectContaining({ viewing: undefined }));
  });

  it('keeps the slot for a payment from another number', async () => {
    const { apiClient } = await renderPayScreen();
    await pressElement('radio', 'Today, 12 to 4 pm');
    await pressButton(/^Pay KES/);
    apiClient.state.bookings = apiClient.state.bookings.map((booking) => ({
      ...booking,
      status: 'failed',
      failReason: 'cancelled',
    }));
    await advanceTime(3000);

    await pressButton('Use another number');

    expect(screen.getByRole('radio', { name: 'Today, 12 to 4 pm' })).toBeChecked();
  });
});

describe('the viewing card', () => {
  it.each<[string, Partial<Booking>]>([
    ["Choose a time and we'll text the contacts.", {}],
    ['They say it is available. Choose a time.', { answeredAt: START_TIME }],
    ['Waiting for an answer', { viewing: createViewing() }],
    ['Peter confirmed your viewing', { viewing: createViewing({ status: 'confirmed', contactName: 'Peter' }) }],
    ['Agreed by phone', { viewing: createViewing({ status: 'confirmed', isAgreedByPhone: true }) }],
    ['The lister suggests this time instead', { viewing: createViewing({ status: 'proposed' }) }],
    ['This time has passed', { viewing: createViewing({ status: 'proposed', date: '2027-01-08' }) }],
    ['This home has been taken', { status: 'expired', endReason: 'marked_let' }],
  ])('says %j', async (expectedText, overrides) => {
    await renderBooking(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows an answer that arrives while it is open', async () => {
    const { apiClient } = await renderBooking({ viewing: createViewing(), answerDueAt: '2027-01-09T10:00:00.000Z' });
    apiClient.state.bookings = [createPaidBooking({ viewing: createViewing({ status: 'confirmed' }) })];

    await advanceTime(10_000);

    expect(screen.getByText('The lister confirmed your viewing')).toBeOnTheScreen();
  });

  it('becomes unanswered at answerDueAt', async () => {
    await renderBooking({ viewing: createViewing(), answerDueAt: '2027-01-09T06:00:02.000Z' });

    await advanceTime(2000);

    expect(screen.getByText('No answer yet')).toBeOnTheScreen();
  });

  it('claims the fee of an unanswered booking with the reason no_answer', async () => {
    const { apiClient } = await renderBooking({ answerDueAt: START_TIME });

    await pressButton('Claim my fee');
    await pressButton('Send report');

    expect(apiClient.openDispute).toHaveBeenCalledWith(BOOKING_ID, { reason: 'no_answer', note: '' });
  });

  it('offers no second claim', async () => {
    await renderBooking({ answerDueAt: START_TIME, dispute: createDispute() });

    expect(screen.queryByRole('button', { name: 'Claim my fee' })).toBeNull();
  });

  it('accepts the proposed slot', async () => {
    const { apiClient } = await renderBooking({ viewing: createViewing({ ...EVENING, status: 'proposed' }) });

    await pressButton('Accept');

    expect(apiClient.setViewing).toHaveBeenCalledWith(BOOKING_ID, EVENING);
  });

  it('keeps the slot after an offline restart, and says that it may have changed', async () => {
    const app = await renderBooking({ viewing: createViewing() });

    await restartOffline(app);
    await openBookingScreen();

    expect(screen.getByText('Today, 12 to 4 pm')).toBeOnTheScreen();
    expect(screen.getByText(/this may have changed/)).toBeOnTheScreen();
  });
});

describe('choosing a slot', () => {
  async function chooseEvening(overrides: Partial<Booking> = {}) {
    const app = await renderBooking({ viewing: createViewing(), ...overrides });
    await pressButton('Change');
    await pressElement('radio', 'Today, 4 to 6 pm');
    return app;
  }

  it('shows the new slot as waiting', async () => {
    await chooseEvening();

    await pressButton('Ask for this time');

    expect(screen.getByText('Today, 4 to 6 pm')).toBeOnTheScreen();
    expect(screen.getByText('Waiting for an answer')).toBeOnTheScreen();
  });

  it('records one that was agreed by phone', async () => {
    const { apiClient } = await chooseEvening();
    await pressElement('checkbox', 'We already agreed this by phone');

    await pressButton('Confirm this time');

    expect(apiClient.setViewing).toHaveBeenCalledWith(BOOKING_ID, { ...EVENING, isAgreedByPhone: true });
  });

  it('keeps the choice and shows the reason when the server refuses', async () => {
    const { apiClient } = await chooseEvening();
    apiClient.setViewing.mockRejectedValue(new ApiError('viewing_slot_unavailable'));

    await pressButton('Ask for this time');

    expect(screen.getByText(/^That time has passed/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Today, 4 to 6 pm' })).toBeChecked();
  });

  it('offers no other slot when no change remains', async () => {
    await renderBooking({ viewing: createViewing(), remainingViewingChangeCount: 0 });

    await pressButton('Change');

    expect(screen.getByText(/can't be moved again/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Today, 4 to 6 pm' })).toBeNull();
  });
});

it.each<[string, Partial<Booking>]>([
  ['Today, 12 to 4 pm', { viewing: createViewing() }],
  ['No answer yet', { answerDueAt: START_TIME }],
  ['How did it go?', { outcomeDueAt: START_TIME }],
  ['How did it go?', { status: 'expired', outcomeDueAt: START_TIME }],
  ['Reservation ended', { status: 'expired', outcomeDueAt: START_TIME }],
  ['You took this home', { status: 'expired', endReason: 'let_to_seeker' }],
])('My Bookings says %j for %j', async (expectedText, overrides) => {
  await renderWithState({ bookings: [createPaidBooking(overrides)] });

  await openTab('My Bookings');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('names the day of a viewing correctly after the phone was suspended overnight', async () => {
  const { device } = await renderBooking({ viewing: createViewing({ date: '2027-01-10', status: 'confirmed' }) });
  await dispatchEvent(() => device.setForeground(false));
  // No timer fires, as during Android's deep sleep.
  jest.setSystemTime(new Date('2027-01-10T05:00:00.000Z'));

  await dispatchEvent(() => device.setForeground(true));

  expect(screen.getByText(/^Today,/)).toBeOnTheScreen();
});
