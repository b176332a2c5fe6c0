import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { createListing, createUser, LISTING_ID, LISTING_TITLE } from '../factories';
import { completeSignIn, createLinkedDevice, renderGuestApp, signInFromAccount } from '../guest-actions';
import { renderApp, renderSignedInApp, restartApp, restartOffline } from '../render-app';
import { submitSearch } from '../search-actions';
import { rejectSession } from '../session-actions';
import { advanceFrame, openListItem, openTab, pressAndConfirm, pressButton } from '../user-actions';

const LISTING_URL = `https://api.example.com/homes/${LISTING_ID}`;
const PAY_LABEL = 'Pay KES 200';
const ACCOUNT_METHODS = [
  'getAccount',
  'getBlockedUserCount',
  'listBookings',
  'listNotifications',
  'listOwnListings',
  'listSavedListings',
  'listSearchAlerts',
];

async function tapBookAsGuest(serverState = {}) {
  const app = await renderGuestApp(serverState);
  await openListItem(LISTING_TITLE);
  await pressButton('Book');
  return app;
}

describe('browsing as a guest', () => {
  it('calls no route that needs a session', async () => {
    const { apiClient } = await renderGuestApp();

    await pressButton('Notifications');
    await pressButton('Go back');
    await openTab('My Bookings');
    await openTab('My Listings');
    await openTab('Account');
    await openTab('Browse');
    await openListItem(LISTING_TITLE);

    expect(ACCOUNT_METHODS.filter((name) => apiClient[name].mock.calls.length > 0)).toEqual([]);
  });

  it('continues offline after a restart', async () => {
    const app = await renderGuestApp();

    await restartOffline(app);

    expect(screen.getByText(LISTING_TITLE)).toBeOnTheScreen();
  });

  it.each([/^Language/, 'Help and refunds', 'Privacy and terms'])('offers %s in Account', async (name) => {
    await renderGuestApp();

    await openTab('Account');

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('a link', () => {
  it('opens its listing at a first launch', async () => {
    const apiClient = createInMemoryApiClient({ listings: [createListing()] });

    await renderApp({ apiClient, device: createLinkedDevice(LISTING_URL) });

    expect(screen.getByRole('button', { name: 'Book' })).toBeOnTheScreen();
  });

  it('has Browse beneath it', async () => {
    const apiClient = createInMemoryApiClient({ listings: [createListing()] });
    await renderApp({ apiClient, device: createLinkedDevice(LISTING_URL) });

    await pressButton('Go back');

    expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
  });

  it('keeps its listing when the session is rejected', async () => {
    const apiClient = createInMemoryApiClient({ listings: [createListing()] });
    await renderSignedInApp({ apiClient, device: createLinkedDevice(LISTING_URL) });
    await rejectSession({ apiClient });

    await completeSignIn();

    expect(screen.getByRole('button', { name: 'Book' })).toBeOnTheScreen();
  });
});

describe('Book', () => {
  it('continues to Pay after sign-in', async () => {
    await tapBookAsGuest();

    await completeSignIn();

    expect(screen.getByRole('button', { name: PAY_LABEL })).toBeOnTheScreen();
  });

  it("continues to Pay after a new user's name step", async () => {
    await tapBookAsGuest({ user: createUser({ displayName: '' }) });
    await completeSignIn();

    await pressButton('Skip for now');

    expect(screen.getByRole('button', { name: PAY_LABEL })).toBeOnTheScreen();
  });

  it('continues to Pay when the app was killed at the name step', async () => {
    const app = await tapBookAsGuest({ user: createUser({ displayName: '' }) });
    await completeSignIn();

    await restartApp(app);

    expect(screen.getByRole('button', { name: PAY_LABEL })).toBeOnTheScreen();
  });

  it('does not repeat at the launch after a finished sign-in', async () => {
    const app = await tapBookAsGuest();
    await completeSignIn();

    await restartApp(app);

    expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
  });

  it('continues to Pay when the app was killed during sign-in', async () => {
    await restartApp(await tapBookAsGuest());

    await completeSignIn();

    expect(screen.getByRole('button', { name: PAY_LABEL })).toBeOnTheScreen();
  });

  it("continues to Pay when the restart repeats the listing's link", async () => {
    await restartApp(await tapBookAsGuest(), createLinkedDevice(LISTING_URL));

    await completeSignIn();

    expect(screen.getByRole('button', { name: PAY_LABEL })).toBeOnTheScreen();
  });

  it('is discarded at a launch 30 minutes later', async () => {
    const app = await tapBookAsGuest();
    jest.setSystemTime(Date.now() + 30 * millisecondsInMinute);

    await restartApp(app);

    expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
  });

  it('is discarded when the guest cancels sign-in', async () => {
    await tapBookAsGuest();
    await pressButton('Go back');
    await pressButton('Report listing');

    await completeSignIn();

    expect(screen.queryByRole('button', { name: PAY_LABEL })).not.toBeOnTheScreen();
  });

  it('does not repeat when the user goes back from Pay', async () => {
    await tapBookAsGuest();
    await completeSignIn();

    await pressButton('Go back');

    expect(screen.getByRole('button', { name: 'Book' })).toBeOnTheScreen();
  });

  it.each([
    [{ isOwner: true }, 'Your listing'],
    [{ availability: 'locked' }, /^Reserved/],
    [{ isOwnerBlocked: true }, 'You hid this lister'],
    [{ viewerBooking: { id: 'HH-7K3M9Q', status: 'paid' } }, 'Your booking'],
  ])('stops at the listing when the account sees %j', async (changes, expectedText) => {
    const { apiClient } = await tapBookAsGuest();
    apiClient.state.listings = [createListing(changes)];

    await completeSignIn();

    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  });
});

describe('after sign-in', () => {
  it('Report opens its sheet', async () => {
    await renderGuestApp();
    await openListItem(LISTING_TITLE);
    await pressButton('Report listing');

    await completeSignIn();

    expect(screen.getByRole('button', { name: 'Send report' })).toBeOnTheScreen();
  });

  it("the alert is created once for the guest's search", async () => {
    const { apiClient } = await renderGuestApp();
    apiClient.createSearchAlert.mockResolvedValue({});
    await submitSearch('under 25k');
    await pressButton('Tell me when one is listed');

    await completeSignIn();

    expect(apiClient.createSearchAlert.mock.calls).toEqual([[{ max: 25_000 }]]);
  });

  it('"List a home" opens Add listing', async () => {
    await renderGuestApp();
    await openTab('My Listings');
    await pressButton('List a home');

    await completeSignIn();

    expect(screen.getByRole('heading', { name: 'Add listing' })).toBeOnTheScreen();
  });

  it("the tab that offered it shows the account's content", async () => {
    await renderGuestApp();
    await openTab('My Bookings');
    await pressButton('Sign in');

    await completeSignIn();

    expect(screen.getByText('No bookings yet.')).toBeOnTheScreen();
  });

  it("the guest's search and workplace survive a restart", async () => {
    const app = await renderGuestApp();
    const filters = { max: 25_000, workplace: { lat: -1.298, lng: 36.814, name: 'Upper Hill' } };
    const preferences = JSON.parse(await app.device.storage.getItem('preferences.v1.guest'));
    await app.device.storage.setItem('preferences.v1.guest', JSON.stringify({ ...preferences, filters }));
    const signedInApp = await restartApp(app);
    await signInFromAccount();

    await restartApp(signedInApp);

    expect(app.apiClient.searchListings).toHaveBeenLastCalledWith(expect.objectContaining(filters), undefined);
  });

  it('signing out clears the search for the next user', async () => {
    const { apiClient } = await renderGuestApp();
    await submitSearch('under 25k');
    await signInFromAccount();
    await pressAndConfirm('Sign out');

    await pressButton('Browse homes first');
    await advanceFrame();

    expect(apiClient.searchListings).toHaveBeenLastCalledWith({ sort: 'newest' }, undefined);
  });
});
