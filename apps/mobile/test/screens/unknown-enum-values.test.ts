import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import { screen } from '@testing-library/react-native';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import {
  createDispute,
  createFailedBooking,
  createListing,
  createNotification,
  createPaidBooking,
  createPendingBooking,
  createUnlockedListing,
  createUser,
  LISTING_ID,
  LISTING_TITLE,
  START_TIME,
} from '../factories';
import { renderSignedInApp, renderWithState, restartOffline } from '../render-app';
import { renderBrowse } from '../render-browse';
import { createVerifierClient, renderDisputeCase, renderListingReview, renderOverview } from '../render-review';
import { advanceTime, enterText, openListItem, openTab, pressButton, pressElement } from '../user-actions';

/** An enum value that only a newer server knows. */
const UNKNOWN = 'from_newer_server' as never;

describe('a cached booking', () => {
  const resolvedDispute = createDispute({ status: UNKNOWN, resolvedAt: START_TIME });

  it.each<{ field: string; changes: Partial<Booking>; expectedText: string | RegExp }>([
    { field: 'status', changes: { status: UNKNOWN }, expectedText: 'Your booking' },
    { field: 'endReason', changes: { status: 'expired', endReason: UNKNOWN }, expectedText: 'It ended early.' },
    {
      field: 'dispute.reason',
      changes: { dispute: createDispute({ reason: UNKNOWN }) },
      expectedText: /Another reason/,
    },
    {
      field: 'dispute.origin',
      changes: { dispute: createDispute({ origin: UNKNOWN }) },
      expectedText: 'Refund requested',
    },
    { field: 'dispute.status', changes: { dispute: resolvedDispute }, expectedText: 'Decided' },
  ])('opens offline with an unknown $field', async ({ changes, expectedText }) => {
    await restartOffline(await renderWithState({ bookings: [createPaidBooking(changes)] }));

    await openTab('My Bookings');
    await openListItem(LISTING_TITLE);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('SBK7XY12AB')).toBeOnTheScreen();
  });

  it('shows a contact with an unknown role offline', async () => {
    const apiClient = createInMemoryApiClient({ bookings: [createPaidBooking()] });
    const contacts = [{ name: 'Peter Kamau', role: UNKNOWN, phone: '+254722000111' }];
    apiClient.getUnlockedListing.mockResolvedValue({ ...createUnlockedListing(), contacts });
    const app = await renderSignedInApp({ apiClient });
    await openTab('My Bookings');
    await restartOffline(app);

    await openTab('My Bookings');
    await openListItem(LISTING_TITLE);

    expect(screen.getByText('Contact')).toBeOnTheScreen();
  });
});

it('does not show "not been charged" for an unknown failReason', async () => {
  const { apiClient } = await renderWithState({ bookings: [createPendingBooking()] });
  apiClient.state.bookings = [createFailedBooking(UNKNOWN)];

  await advanceTime(3000);

  expect(screen.getByText(/do not pay again/)).toBeOnTheScreen();
  expect(screen.queryByText(/not been charged/)).toBeNull();
});

it('restores a session with an unknown role', async () => {
  await renderWithState({ user: createUser({ role: UNKNOWN }), listings: [createListing()] });

  expect(screen.getByText(LISTING_TITLE)).toBeOnTheScreen();
});

it('shows the other cached notifications beside one of an unknown type', async () => {
  const apiClient = createInMemoryApiClient();
  const fields = { listingId: null, listingTitle: null, bookingId: null, isRead: true };
  apiClient.listNotifications.mockResolvedValue({
    notifications: [
      createNotification({ ...fields, id: 2, type: UNKNOWN }),
      createNotification({ ...fields, id: 1, type: 'refund_sent' }),
    ],
    unreadCount: 0,
    nextCursor: null,
  });
  const app = await renderSignedInApp({ apiClient });
  apiClient.listNotifications.mockReturnValue(new Promise(() => {}));
  await restartOffline(app);

  await pressButton(/^Notifications/);

  expect(screen.getByText('Refund sent')).toBeOnTheScreen();
});

describe('a listing', () => {
  it.each([
    { field: 'type', changes: { type: UNKNOWN }, expectedText: /^Home in Ruaka/ },
    { field: 'amenity', changes: { amenities: [UNKNOWN] }, expectedText: 'Other amenity' },
    { field: 'toilet', changes: { toilet: UNKNOWN }, expectedText: 'Other' },
    { field: 'status', changes: { status: UNKNOWN }, expectedText: 'Update app for status' },
    { field: 'availability', changes: { availability: UNKNOWN }, expectedText: "This home can't be booked right now." },
    { field: 'contact role', changes: { contactRoles: [UNKNOWN] }, expectedText: /the contact's phone number/ },
  ])('opens with an unknown $field', async ({ changes, expectedText }) => {
    const { apiClient } = await renderBrowse();
    apiClient.state.listings = [createListing(changes)];

    await openListItem(LISTING_TITLE);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps an unknown amenity and toilet through an edit', async () => {
    const listing = createListing({ isOwner: true, amenities: [UNKNOWN], toilet: UNKNOWN });
    const { apiClient } = await renderWithState({ listings: [listing] });
    await openListItem(LISTING_TITLE);
    await pressButton('Edit');
    await pressButton('Next');

    await pressElement('checkbox', 'Wi-Fi');
    await pressButton('Next');
    await pressButton('Next');
    await pressButton(/^(Submit|Save)/);

    expect(apiClient.saveListing).toHaveBeenCalledWith(
      LISTING_ID,
      expect.objectContaining({ amenities: ['wifi', UNKNOWN], toilet: UNKNOWN }),
    );
  });
});

it('lists a search alert with an unknown amenity and size', async () => {
  const apiClient = createInMemoryApiClient();
  const filters = { beds: 4, amenities: [UNKNOWN] };
  apiClient.listSearchAlerts.mockResolvedValue({ searchAlerts: [{ id: '1', filters, expiresAt: START_TIME }] });
  await renderSignedInApp({ apiClient });

  await openTab('Account');
  await pressButton(/^Search alerts/);

  expect(screen.getByText(/Other size · Other amenity/)).toBeOnTheScreen();
});

describe('Review', () => {
  it('warns about a flag of an unknown kind', async () => {
    await renderListingReview({ reviewFlags: [{ kind: UNKNOWN }] });

    expect(screen.getByText('Another warning')).toBeOnTheScreen();
  });

  it('opens a dispute with an unknown reason, origin and status', async () => {
    const dispute = createDispute({ reason: UNKNOWN, origin: UNKNOWN, status: UNKNOWN });

    await renderDisputeCase({ dispute, lister: null });

    expect(screen.getByText('Already decided: other outcome')).toBeOnTheScreen();
  });

  it('lists a report with an unknown reason', async () => {
    const apiClient = createVerifierClient();
    const report = {
      id: '1',
      listingId: LISTING_ID,
      listing: createListing(),
      reason: UNKNOWN,
      note: '',
      createdAt: START_TIME,
    };
    apiClient.listListingReports.mockResolvedValue({ listingReports: [report], nextCursor: null });
    await renderOverview(apiClient);

    await pressButton(/^Reports/);

    expect(screen.getByText('Another reason')).toBeOnTheScreen();
  });

  it('lists a booking event of an unknown type', async () => {
    const apiClient = createVerifierClient();
    const events = [{ type: UNKNOWN, detail: null, createdAt: START_TIME }];
    apiClient.searchPayments.mockResolvedValue({
      payments: [{ booking: createPaidBooking(), events }],
      unmatchedTransactions: [],
      nextCursor: null,
    });
    await renderOverview(apiClient);
    await pressButton('Find a payment or lister');

    await enterText('Receipt, phone or booking number', 'SBK7XY12AB');
    await advanceTime(2000);

    expect(screen.getByText('Other event')).toBeOnTheScreen();
  });
});
