import { getComparisonPath } from '@house-hunting/domain/links/shared-links';
import { screen } from '@testing-library/react-native';
import { compareSavedListings } from '../comparison-actions';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { createListing, LISTING_ID, LISTING_TITLE } from '../factories';
import { createLinkedDevice } from '../guest-actions';
import { renderApp, renderSignedInApp } from '../render-app';
import { renderOwnListing, selectListingAction } from '../render-own-listing';
import { pressButton } from '../user-actions';

const API_URL = 'https://api.example.com';
const IDS = [1, 2, 3].map((number) => `00000000-0000-4000-8000-00000000000${number}`);
const LISTINGS = IDS.map((id, index) => createListing({ id, title: `Home ${index + 1}` }));

/** Launches the app from the link of a comparison of `IDS`, without a session. */
async function openComparisonLink(listings) {
  const device = createLinkedDevice(API_URL + getComparisonPath(IDS));
  await renderApp({ device, apiClient: createInMemoryApiClient({ listings }) });
}

describe('a comparison', () => {
  it('is shared as a link of its ids only', async () => {
    const state = { listings: LISTINGS, savedListingIds: IDS, notesByListingId: { [IDS[0]]: 'Close to Mum' } };
    const { device } = await renderSignedInApp({ apiClient: createInMemoryApiClient(state) });
    await compareSavedListings(['Home 2', 'Home 1']);

    await pressButton('Share');

    expect(device.shareText).toHaveBeenCalledWith(
      `Which of these homes would you choose?\n${API_URL}/compare/${IDS[1]},${IDS[0]}`,
    );
  });

  it('opens from its link for a guest, without a row of notes', async () => {
    await openComparisonLink(LISTINGS);

    expect(await screen.findAllByRole('button', { name: /^View Home/ })).toHaveLength(3);
    expect(screen.queryByText('Your note')).toBeNull();
  });

  it('omits and counts the listings of its link that are gone', async () => {
    await openComparisonLink([LISTINGS[0], { ...LISTINGS[1], availability: 'unavailable' }]);

    expect(await screen.findAllByRole('button', { name: /^View Home/ })).toHaveLength(1);
    expect(screen.getByText('2 homes in this link are not listed now.')).toBeOnTheScreen();
  });

  it('leads to Browse when all the listings of its link are gone', async () => {
    await openComparisonLink([]);

    expect(await screen.findByRole('button', { name: 'Browse homes' })).toBeOnTheScreen();
  });
});

describe("a lister's menu", () => {
  it('shares a live listing', async () => {
    const { device } = await renderOwnListing();

    await selectListingAction('Share');

    expect(device.shareText).toHaveBeenCalledWith(expect.stringContaining(`\n${API_URL}/homes/${LISTING_ID}`));
  });

  it.each([{ status: 'pending' }, { vacancyConfirmedAt: '2026-12-01T06:00:00.000Z' }])(
    'has no Share for a listing with %j, which has no page',
    async (overrides) => {
      await renderOwnListing(overrides);

      await pressButton(`Actions for ${LISTING_TITLE}`);

      expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
    },
  );
});
