import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { compareSavedListings } from '../comparison-actions';
import { createListing, createUser, LISTING_ID, LISTING_TITLE } from '../factories';
import { completeSignIn, renderGuestApp, signInFromAccount } from '../guest-actions';
import { restartApp } from '../render-app';
import { advanceTime, enterText, openTab, pressAndConfirm, pressButton, pressElement } from '../user-actions';

const OTHER_LISTING = createListing({ id: '00000000-0000-4000-8000-000000000002', title: 'Studio in Kilimani' });
const SAVE_LABEL = 'Save this home';
const REMOVE_LABEL = 'Remove from saved homes';
const MERGE_RETRY_MS = 60_000;

async function renderWithSavedListing() {
  const app = await renderGuestApp();
  await pressButton(SAVE_LABEL);
  return app;
}

/** The server applies the next merge, and its response does not arrive. */
function loseMergeResponse({ mergeSavedListings }) {
  const mergeListings = mergeSavedListings.getMockImplementation();
  mergeSavedListings.mockImplementationOnce(async (input) => {
    await mergeListings(input);
    throw new ApiError('timeout');
  });
}

describe("a guest's saved listings", () => {
  it('can be added offline, and survive a restart', async () => {
    const app = await renderGuestApp();
    app.apiClient.state.isReachable = false;
    await pressButton(SAVE_LABEL);

    await restartApp(app);
    await pressButton('Saved homes');

    expect(screen.getByText(LISTING_TITLE)).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await renderWithSavedListing();
    await pressButton('Saved homes');

    await pressButton(REMOVE_LABEL);

    expect(screen.getByText('No saved homes yet.')).toBeOnTheScreen();
  });

  it.each([
    ['reserved', [createListing({ availability: 'locked' })], 'Reserved'],
    ['deleted', [], 'No longer listed'],
  ])('show that a listing was %s since', async (_change, listings, expectedText) => {
    const app = await renderWithSavedListing();
    app.apiClient.state.listings = listings;

    await restartApp(app);
    await pressButton('Saved homes');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('compare offline after a restart', async () => {
    const app = await renderWithSavedListing();
    app.apiClient.state.listings = [OTHER_LISTING, createListing()];
    const restartedApp = await restartApp(app);
    await pressButton(SAVE_LABEL);
    app.apiClient.state.isReachable = false;

    await restartApp(restartedApp);
    await compareSavedListings([LISTING_TITLE, OTHER_LISTING.title]);

    expect(screen.getByText('To move in, KES')).toBeOnTheScreen();
    expect(screen.queryByText('Not loaded yet')).not.toBeOnTheScreen();
  });
});

describe('the merge', () => {
  it('sends each listing with its note', async () => {
    const { apiClient } = await renderWithSavedListing();
    await pressButton('Saved homes');
    await pressElement('button', /^Add a note/);
    await enterText(LISTING_TITLE, 'Close to Mum');
    await pressButton('Save');
    await pressButton('Go back');

    await signInFromAccount();

    expect(apiClient.mergeSavedListings.mock.calls).toEqual([
      [{ savedListings: [{ id: LISTING_ID, note: 'Close to Mum' }] }],
    ]);
  });

  it('is not repeated at the next launch', async () => {
    const app = await renderWithSavedListing();
    await signInFromAccount();

    await restartApp(app);

    expect(app.apiClient.mergeSavedListings).toHaveBeenCalledTimes(1);
  });

  it('is retried at the next launch after a failure', async () => {
    const app = await renderWithSavedListing();
    app.apiClient.mergeSavedListings.mockRejectedValueOnce(new ApiError('timeout'));
    await signInFromAccount();

    await restartApp(app);

    expect(app.apiClient.state.savedListingIds).toEqual([LISTING_ID]);
  });

  it('happens when the app closed just after storing the session', async () => {
    const app = await renderWithSavedListing();
    await app.device.secureStorage.setItem('session.v1', JSON.stringify({ token: 'token', user: createUser() }));

    await restartApp(app);

    expect(app.apiClient.state.savedListingIds).toEqual([LISTING_ID]);
  });

  it('does not restore a listing that was removed after a lost response', async () => {
    const { apiClient } = await renderWithSavedListing();
    loseMergeResponse(apiClient);
    await signInFromAccount();
    await openTab('Browse');

    await pressButton(REMOVE_LABEL);
    await advanceTime(MERGE_RETRY_MS);

    expect(apiClient.state.savedListingIds).toEqual([]);
  });

  it('says how many listings did not fit', async () => {
    const { apiClient } = await renderWithSavedListing();
    apiClient.mergeSavedListings.mockResolvedValue({ savedListings: [], excessCount: 1 });

    await signInFromAccount();

    expect(screen.getByText("You can save up to 50 homes, so 1 wasn't added to your account.")).toBeOnTheScreen();
  });

  it("never gives one user's unmerged listings to the next", async () => {
    const { apiClient } = await renderWithSavedListing();
    apiClient.mergeSavedListings.mockRejectedValueOnce(new ApiError('timeout'));
    await signInFromAccount();
    await pressAndConfirm('Sign out');
    apiClient.state.user = createUser({ id: '00000000-0000-4000-8000-00000000000b' });

    await completeSignIn();

    expect(apiClient.state.savedListingIds).toEqual([]);
  });
});
