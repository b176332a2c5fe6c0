import { screen } from '@testing-library/react-native';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { createListing, LISTING_TITLE } from '../factories';
import { renderGuestApp } from '../guest-actions';
import { restartApp } from '../render-app';
import { renderBrowse } from '../render-browse';
import { dispatchEvent } from '../user-actions';

const FRESH_TITLE = 'Studio listed since the last launch';

/** A client whose requests never settle. */
function createStalledApiClient() {
  const apiClient = createInMemoryApiClient();
  const requestMocks = Object.values(apiClient).filter(jest.isMockFunction);
  requestMocks.forEach((requestMock) => requestMock.mockReturnValue(new Promise(() => {})));
  return apiClient;
}

describe.each([
  ['a guest', renderGuestApp],
  ['a signed-in user', renderBrowse],
])('a launch by %s', (_viewer, renderFirstLaunch) => {
  it('shows cached cards before any response', async () => {
    const { device } = await renderFirstLaunch();
    await dispatchEvent(() => device.setForeground(false));

    await restartApp({ device, apiClient: createStalledApiClient() });

    expect(screen.getByText(LISTING_TITLE)).toBeOnTheScreen();
  });

  it('shows current cards after one search, while every other request is pending', async () => {
    const { device } = await renderFirstLaunch();
    const apiClient = createStalledApiClient();
    const listings = [createListing({ title: FRESH_TITLE })];
    apiClient.searchListings.mockResolvedValueOnce({ listings, listingCount: 1, nextCursor: null });

    await restartApp({ device, apiClient });

    expect(screen.getByText(FRESH_TITLE)).toBeOnTheScreen();
    expect(apiClient.searchListings).toHaveBeenCalledTimes(1);
  });
});
