import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { createListing, LISTING_TITLE } from '../factories';
import { renderSignedInApp } from '../render-app';
import { renderBrowse } from '../render-browse';
import { advanceFrame, dispatchEvent, openListItem, pressButton } from '../user-actions';

/** The safe area mock's frame is 320 wide, less the screen's margins. */
const PAGE_WIDTH = 280;
const HIDDEN = { includeHiddenElements: true };

function createListingWithPhotos(photoNames: string[], overrides = {}) {
  return createListing({ photoUrls: photoNames.map((name) => `https://api.example.com/photos/${name}`), ...overrides });
}

function renderCard(photoNames = ['cover', 'kitchen', 'bathroom']) {
  return renderBrowse({ listings: [createListingWithPhotos(photoNames)] });
}

function getPager() {
  return screen.getByTestId('card-photos', HIDDEN);
}

async function swipeToPage(index: number) {
  await fireEvent(getPager(), 'scroll', { nativeEvent: { contentOffset: { x: index * PAGE_WIDTH, y: 0 } } });
  await advanceFrame();
}

/** Photos are decorative, so they have no role or name to query by. */
function listLoadedPhotos(root = getPager()) {
  return root.queryAll(({ props }) => props.recyclingKey).map(({ props }) => props.recyclingKey.split('/').at(-1));
}

function getPageCount() {
  return getPager().queryAll(({ props }) => props.role === 'none').length;
}

describe('before a swipe', () => {
  it.each([{ photoNames: ['cover'] }, { photoNames: ['cover', 'kitchen', 'bathroom'] }])(
    'has one page for each of $photoNames',
    async ({ photoNames }) => {
      await renderCard(photoNames);

      expect(getPageCount()).toBe(photoNames.length);
    },
  );

  it('loads only the cover', async () => {
    await renderCard();

    expect(listLoadedPhotos()).toEqual(['cover?size=medium']);
  });

  it('does not fetch the listing', async () => {
    const { apiClient } = await renderCard();

    expect(apiClient.getListing).not.toHaveBeenCalled();
  });
});

describe('a swipe', () => {
  it('loads the revealed photo and no later one', async () => {
    await renderCard();

    await swipeToPage(1);

    expect(listLoadedPhotos()).toEqual(['cover?size=medium', 'kitchen?size=medium']);
  });

  it('says that a listing has no second photo, when the server sends no photoCount', async () => {
    const listing = createListingWithPhotos(['cover']);
    const apiClient = createInMemoryApiClient({ listings: [listing] });
    apiClient.searchListings.mockResolvedValue({ listings: [listing], listingCount: 1, nextCursor: null });
    await renderSignedInApp({ apiClient });

    await swipeToPage(1);

    expect(screen.getByText(/only photo/, HIDDEN)).toBeOnTheScreen();
  });

  it('asks for a connection when offline', async () => {
    const { apiClient, device } = await renderCard();
    apiClient.getListing.mockRejectedValueOnce(new ApiError('offline'));
    await dispatchEvent(() => device.setConnected(false));

    await swipeToPage(1);

    expect(screen.getByText(/Connect to see more photos/, HIDDEN)).toBeOnTheScreen();
  });

  it('loads its photo after reconnecting', async () => {
    const { apiClient, device } = await renderCard();
    apiClient.getListing.mockRejectedValueOnce(new ApiError('offline'));
    await dispatchEvent(() => device.setConnected(false));
    await swipeToPage(1);

    await dispatchEvent(() => device.setConnected(true));

    expect(listLoadedPhotos()).toContain('kitchen?size=medium');
  });

  it('is reset when the card is recycled for another listing', async () => {
    const { apiClient, device } = await renderCard();
    await swipeToPage(1);
    await dispatchEvent(() => device.setForeground(false));
    apiClient.state.listings = [createListingWithPhotos(['gate', 'balcony'], { id: 'other-listing' })];
    jest.advanceTimersByTime(60_000);

    await dispatchEvent(() => device.setForeground(true));

    expect(listLoadedPhotos()).toEqual(['gate?size=medium']);
  });
});

describe('a tap, while the request for the listing is pending,', () => {
  it("shows the card's photo, title and rent, and Book", async () => {
    const { apiClient } = await renderCard();
    apiClient.getListing.mockReturnValue(new Promise(() => {}));

    await openListItem(LISTING_TITLE);

    expect(listLoadedPhotos(screen.getByRole('button', { name: 'Open photo 1' }))).toEqual(['cover?size=medium']);
    expect(screen.getByRole('heading', { name: LISTING_TITLE })).toBeOnTheScreen();
    expect(screen.getByText(/\/ month/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Book' })).toBeEnabled();
  });

  it('shows the whole listing that a swipe fetched', async () => {
    const { apiClient } = await renderCard();
    await swipeToPage(1);
    apiClient.getListing.mockReturnValue(new Promise(() => {}));

    await fireEvent.press(getPager().queryAll(({ props }) => props.recyclingKey)[1]);
    await advanceFrame();

    expect(screen.getByText("What you'll pay")).toBeOnTheScreen();
  });
});

it("offers Retry below the card's details when the listing fails to load", async () => {
  const { apiClient } = await renderCard();
  apiClient.getListing.mockRejectedValueOnce(new ApiError('internal_error'));
  await openListItem(LISTING_TITLE);

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'The area' })).toBeOnTheScreen();
});
