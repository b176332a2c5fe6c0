import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { createFakeDevice } from '../create-fake-device';
import { createListing, createListings, LISTING_TITLE } from '../factories';
import { getAncestor } from '../get-ancestor';
import { renderBrowse } from '../render-browse';
import { advanceTime, openListItem, openTab, pressButton, pressElement } from '../user-actions';

// The sizes that the Jest mocks of react-native-safe-area-context and FlashList report.
const SCREEN_WIDTH = 320;
const ROW_HEIGHT = 100;

const SCROLL_END_MS = 200;
const SHEET_CLOSE_MS = 500;

/** Photos are decorative, so they have no role or name to query by. */
function listPhotoUris(container = screen.container) {
  return container.queryAll((element) => element.props.recyclingKey).map((image) => image.props.source[0].uri);
}

describe('location', () => {
  it('is not requested at launch', async () => {
    const { device } = await renderBrowse();

    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });

  it('does not delay the results when the position never resolves', async () => {
    const device = createFakeDevice();
    device.location.getPermission.mockResolvedValue('granted');
    device.location.getCoordinates.mockReturnValue(new Promise(() => {}));

    await renderBrowse({ device });

    expect(screen.getByText(LISTING_TITLE)).toBeOnTheScreen();
  });

  it('is rounded to 3 decimals for sorting by distance', async () => {
    const { apiClient, device } = await renderBrowse();
    device.location.getCoordinates.mockResolvedValue({ lat: -1.286389, lng: 36.817223 });
    await pressButton('Newest first');

    await pressElement('radio', 'Nearest first');

    const expectedParameters = { sort: 'nearest', near: { lat: -1.286, lng: 36.817 } };
    expect(apiClient.searchListings).toHaveBeenLastCalledWith(expectedParameters, undefined);
  });

  it('explains a denial and offers Open Settings', async () => {
    const { device } = await renderBrowse();
    device.location.requestPermission.mockResolvedValue('denied');
    await pressButton('Newest first');

    await pressElement('radio', 'Nearest first');

    expect(screen.getByText(/Location access is off/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('hides sorting by distance once it is denied', async () => {
    const device = createFakeDevice();
    device.location.getPermission.mockResolvedValue('denied');
    await renderBrowse({ device });

    await pressButton('Newest first');

    expect(screen.getByRole('radio', { name: 'Cheapest first' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Nearest first' })).toBeNull();
  });
});

describe('saving a listing', () => {
  it('shows it as saved before the server answers', async () => {
    const { apiClient } = await renderBrowse();
    apiClient.addSavedListing.mockReturnValue(new Promise(() => {}));

    await pressButton('Save this home');

    expect(screen.getByRole('button', { name: 'Remove from saved homes' })).toBeOnTheScreen();
  });

  it('is rolled back with a message when the server refuses', async () => {
    const { apiClient } = await renderBrowse();
    apiClient.addSavedListing.mockRejectedValue(new ApiError('saved_listing_limit_reached'));

    await pressButton('Save this home');

    expect(screen.getByText(/You can save 50 homes/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save this home' })).toBeOnTheScreen();
  });
});

it('mounts a bounded number of cards after scrolling into 1,000 results', async () => {
  await renderBrowse({ listings: createListings(1000) });
  const list = getAncestor(screen.getByText('Home 1'), 'RCTScrollView');

  await fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y: 50 * ROW_HEIGHT } } });
  await advanceTime(SCROLL_END_MS);

  expect(screen.getByText('Home 51')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Home \d+$/).length).toBeLessThan(30);
});

describe('Listing Detail', () => {
  async function renderCarousel() {
    await renderBrowse({ listings: [createListing({ photoUrls: ['/1', '/2', '/3', '/4', '/5'] })] });
    await openListItem(LISTING_TITLE);
    return screen.getByLabelText('Photos');
  }

  it('loads only the visible photo and the next one', async () => {
    const carousel = await renderCarousel();

    expect(listPhotoUris(carousel)).toEqual(['/1?size=medium', '/2?size=medium']);
  });

  it('loads one more photo after a swipe', async () => {
    const carousel = await renderCarousel();

    await fireEvent.scroll(carousel, { nativeEvent: { contentOffset: { x: SCREEN_WIDTH, y: 0 } } });

    expect(listPhotoUris(carousel)).toEqual(['/1?size=medium', '/2?size=medium', '/3?size=medium']);
  });

  it('loads only the tapped photo and the next one in the full-screen viewer', async () => {
    await renderCarousel();

    await pressButton('Open photo 2');

    expect(listPhotoUris(screen.getByLabelText('Photos'))).toEqual(['/2?size=large', '/3?size=large']);
  });

  it("offers Book again when another seeker's payment has failed", async () => {
    const { apiClient } = await renderBrowse({ listings: [createListing({ hasPendingBooking: true })] });
    await openListItem(LISTING_TITLE);
    const notice = screen.getByText('Someone is paying for this home now, try again in 2 minutes.');
    apiClient.state.listings = [createListing()];

    await advanceTime(15_000);

    expect(notice).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Book' })).toBeEnabled();
  });
});

describe('Data saver', () => {
  beforeEach(async () => {
    await renderBrowse({ listings: [createListing({ photoUrls: ['/1'] })] });
    await openTab('Account');
    await pressButton(/Data saver/);
    await pressElement('checkbox', 'Use Data saver');
    await pressButton('Close');
    await advanceTime(SHEET_CLOSE_MS);
    await openTab('Browse');
  });

  it('loads small photos', () => {
    expect(listPhotoUris()).toEqual(['/1?size=small']);
  });

  it('loads a map only on tap', async () => {
    await openListItem(LISTING_TITLE);
    expect(screen.queryByLabelText('Map of the approximate area')).toBeNull();

    await pressButton('Show map');

    expect(screen.getByLabelText('Map of the approximate area')).toBeOnTheScreen();
  });
});
