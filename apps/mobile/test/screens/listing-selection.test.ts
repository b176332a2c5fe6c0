import { screen, userEvent } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { createListing, createOwnListingPage, createReservation } from '../factories';
import { renderSignedInApp } from '../render-app';
import { advanceTime, openTab, pressAndConfirm, pressButton, pressElement, pressSheetButton } from '../user-actions';

const NO_BOOKINGS = { tenantBookingIds: [], expectedBookingIds: [] };

function createOwnListing(id: string, overrides = {}) {
  return { ...createListing({ id, title: `Flat ${id}`, isOwner: true }), reservations: [], ...overrides };
}

async function renderSelectionMode(listings = ['A', 'B', 'C'].map((id) => createOwnListing(id))) {
  const apiClient = createInMemoryApiClient({ listings });
  apiClient.listOwnListings.mockResolvedValue(createOwnListingPage(listings));
  await renderSignedInApp({ apiClient });
  await openTab('My Listings');
  await pressButton('Select several');
  return apiClient;
}

it('confirms only the selected listings', async () => {
  const apiClient = await renderSelectionMode();
  await pressElement('checkbox', /Flat A/);
  await pressElement('checkbox', /Flat C/);

  await pressAndConfirm('Still vacant');

  expect(apiClient.confirmVacancy.mock.calls).toEqual([['A'], ['C']]);
  expect(screen.getByText('2 listings confirmed as vacant')).toBeOnTheScreen();
});

it('selects the listings of pages that are not loaded, but no let listing', async () => {
  const apiClient = await renderSelectionMode();
  apiClient.listOwnListings
    .mockResolvedValueOnce(createOwnListingPage([createOwnListing('A')], { nextCursor: 'cursor' }))
    .mockResolvedValueOnce(createOwnListingPage([createOwnListing('D'), createOwnListing('E', { status: 'let' })]));

  await pressButton('Select all');

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

it('does not mark a reserved listing let', async () => {
  const reservations = [createReservation()];
  const apiClient = await renderSelectionMode([createOwnListing('A'), createOwnListing('B', { reservations })]);
  await pressButton('Select all');
  await pressButton('Mark let');
  expect(screen.getByText('1 reserved listing stays as it is')).toBeOnTheScreen();

  await pressSheetButton('Mark let');

  expect(apiClient.markListingLet.mock.calls).toEqual([['A', NO_BOOKINGS]]);
});

it('continues after a refused listing, and gives the cause', async () => {
  const apiClient = await renderSelectionMode();
  apiClient.markListingLet.mockRejectedValueOnce(new ApiError('bookings_changed'));
  await pressButton('Select all');

  await pressAndConfirm('Mark let');

  expect(screen.getByText('2 of 3 done')).toBeOnTheScreen();
  expect(screen.getByText(/^The reservations have just changed/)).toBeOnTheScreen();
});

it('resumes at the listing whose response was lost', async () => {
  const apiClient = await renderSelectionMode();
  apiClient.confirmVacancy.mockResolvedValueOnce(createListing()).mockRejectedValueOnce(new ApiError('timeout'));
  await pressButton('Select all');
  await pressAndConfirm('Still vacant');

  await pressButton('Continue');

  expect(apiClient.confirmVacancy.mock.calls).toEqual([['A'], ['B'], ['B'], ['C']]);
});

it('waits for the request rate limit to reset', async () => {
  const apiClient = await renderSelectionMode();
  apiClient.confirmVacancy.mockRejectedValueOnce(new ApiError('request_rate_limited', '', { retryAfterSeconds: 2 }));
  await pressButton('Select all');
  await pressButton('Still vacant');
  // Unlike `fireEvent`, `userEvent` does not wait for the action to finish.
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  await user.press(screen.getAllByRole('button', { name: 'Still vacant' }).at(-1));
  expect(apiClient.confirmVacancy).toHaveBeenCalledTimes(1);

  await advanceTime(2000);

  expect(apiClient.confirmVacancy.mock.calls).toEqual([['A'], ['A'], ['B'], ['C']]);
});
