import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import {
  createListing,
  createNotification,
  createOwnListingPage,
  createReservation,
  LISTING_ID,
  LISTING_TITLE,
} from '../factories';
import { renderOwnListing, selectListingAction, startButtonAction } from '../render-own-listing';
import {
  advanceTime,
  dispatchEvent,
  enterText,
  openListItem,
  openTab,
  pressButton,
  pressElement,
} from '../user-actions';

describe('a tapped row, while the request for the listing is pending,', () => {
  async function openOwnListing() {
    const { apiClient } = await renderOwnListing({ status: 'pending' });
    apiClient.getListing.mockReturnValue(new Promise(() => {}));
    await openListItem(LISTING_TITLE);
  }

  it("shows the listing's title", async () => {
    await openOwnListing();

    expect(screen.getByRole('heading', { name: LISTING_TITLE })).toBeOnTheScreen();
  });

  it('does not call a listing in review verified', async () => {
    await openOwnListing();

    expect(screen.queryByText(/Verified/)).toBeNull();
  });

  it('offers Edit instead of Book', async () => {
    await openOwnListing();

    expect(screen.getByRole('button', { name: /^Edit/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
  });
});

describe('Mark available', () => {
  it('offers 1 unit unless the lister says more', async () => {
    const { apiClient } = await renderOwnListing({ status: 'let', vacantUnitCount: 3 });
    await selectListingAction('Mark available');

    await pressButton('Mark available');

    expect(apiClient.markListingAvailable).toHaveBeenCalledWith(LISTING_ID, 1);
  });

  it('says so when the listing went to review', async () => {
    const { apiClient } = await renderOwnListing({ status: 'let' });
    apiClient.markListingAvailable.mockResolvedValue(createListing({ status: 'pending' }));
    await selectListingAction('Mark available');

    await pressButton('Mark available');

    expect(screen.getByText(/^Sent for review/)).toBeOnTheScreen();
  });
});

describe('Mark let', () => {
  it('lets every unit when the lister chooses all', async () => {
    const { apiClient } = await renderOwnListing({ vacantUnitCount: 3 });
    await selectListingAction('Mark let');
    await pressElement('radio', 'All 3 homes');

    await pressButton('Mark let');

    expect(apiClient.markListingLet).toHaveBeenCalledWith(LISTING_ID, { tenantBookingIds: [], expectedBookingIds: [] });
  });

  it('repeats the same request for one unit after a lost response', async () => {
    const { apiClient, updateListing } = await renderOwnListing({ vacantUnitCount: 3 });
    apiClient.markUnbookedUnitLet.mockRejectedValueOnce(new ApiError('timeout'));
    await selectListingAction('Mark let');
    updateListing({ vacantUnitCount: 2 });
    await pressButton('Mark let');

    await pressButton('Mark let');

    expect(apiClient.markUnbookedUnitLet.mock.calls).toEqual([
      [LISTING_ID, 3, false],
      [LISTING_ID, 3, true],
    ]);
  });

  it('asks about a booking that was paid while the sheet was open', async () => {
    const { apiClient } = await renderOwnListing();
    await selectListingAction('Mark let');
    apiClient.markListingLet.mockRejectedValueOnce(new ApiError('bookings_changed'));
    apiClient.listOwnListings.mockResolvedValue(
      createOwnListingPage([{ ...createListing(), reservations: [createReservation()] }]),
    );

    await pressButton('Mark let');

    expect(screen.getByText('Did Achieng take it? (D3SF2GN37C)')).toBeOnTheScreen();
  });

  it('leaves open a sheet that was opened before its late response', async () => {
    const { apiClient } = await renderOwnListing();
    const response = Promise.withResolvers();
    apiClient.markListingLet.mockReturnValue(response.promise);
    await selectListingAction('Mark let');
    await startButtonAction('Mark let');
    await pressButton('Cancel');
    await selectListingAction('Delete');

    await dispatchEvent(() => response.resolve(createListing({ status: 'let' })));

    expect(screen.getByText('Delete this listing?')).toBeOnTheScreen();
  });
});

it('shows the reason of a rejection on a let listing', async () => {
  await renderOwnListing({ status: 'let', rejectReason: 'The photos are blurred.' });

  expect(screen.getByText('Rejected earlier: The photos are blurred.')).toBeOnTheScreen();
});

describe("after a lister's notification", () => {
  async function openNotification() {
    const app = await renderOwnListing();
    const notification = createNotification({ type: 'listing_booked', bookingId: null });
    app.apiClient.listNotifications.mockResolvedValue({
      notifications: [notification],
      unreadCount: 1,
      nextCursor: null,
    });
    await advanceTime(10_000);
    await openTab('Browse');
    await pressButton(/^Notifications/);
    await dispatchEvent(() => app.device.setForeground(true));
    await pressButton(new RegExp(LISTING_TITLE));
    return app;
  }

  it('My Listings selects the listing by its id', async () => {
    const { apiClient } = await openNotification();

    expect(apiClient.listOwnListings.mock.lastCall?.[0]).toEqual({ listingId: LISTING_ID });
  });

  it('a new draft is visible', async () => {
    await openNotification();
    await selectListingAction('Make a copy');
    await enterText('Title', 'Second unit');

    await pressButton('Close');

    expect(screen.getByText('Second unit')).toBeOnTheScreen();
  });
});
