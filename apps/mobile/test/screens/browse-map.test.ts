import { fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { getMapState } from '../device-actions';
import { createListing, createListings } from '../factories';
import { getAncestor } from '../get-ancestor';
import { renderBrowse } from '../render-browse';
import { submitSearch } from '../search-actions';
import { advanceFrame, advanceTime, pressButton, pressElement } from '../user-actions';

const BOUNDS = { south: -1.5, west: 36.7, north: -1.3, east: 37 };
const MARKER = { lat: -1.4, lng: 36.8, listingCount: 1, minRentKes: 24_000, bounds: BOUNDS };
// The row height that the Jest mock of FlashList reports.
const ROW_HEIGHT = 100;

async function sendMapEvent(event: object) {
  await fireEvent(screen.getByLabelText('Map of homes'), 'message', JSON.stringify(event));
  await advanceFrame();
}

it('opens on the results, and not on the center of the county', async () => {
  const app = await renderBrowse();
  app.apiClient.getResultBounds.mockResolvedValue({ bounds: BOUNDS });
  await submitSearch('Kajiado');

  await pressButton('Map');

  expect(getMapState(app.device).viewport).toEqual({ center: { lat: -1.4, lng: 36.85 }, zoom: 10 });
});

it.each([
  ['only the searched area where it opened', 36.85, ['Kajiado County']],
  ['every area once it is moved', 36.9, undefined],
])('searches %s', async (_description, lng, expectedAreas) => {
  const { apiClient } = await renderBrowse();
  apiClient.getResultBounds.mockResolvedValue({ bounds: BOUNDS });
  await submitSearch('Kajiado');
  await pressButton('Map');

  await sendMapEvent({ type: 'moved', bounds: BOUNDS, center: { lat: -1.4, lng }, zoom: 10 });

  expect(apiClient.listMapMarkers).toHaveBeenLastCalledWith({ areas: expectedAreas, bounds: BOUNDS });
});

it('opens on the area when the bounds cannot be loaded', async () => {
  const app = await renderBrowse();
  app.apiClient.getResultBounds.mockRejectedValue(new ApiError('timeout'));
  await submitSearch('Ruaka');

  await pressButton('Map');

  expect(getMapState(app.device).viewport.center.lat).toBeCloseTo(-1.2, 1);
});

it('opens on the city with the most results when the search has no area', async () => {
  const app = await renderBrowse({
    listings: [
      createListing({ id: 'nairobi', lat: -1.3, lng: 36.8 }),
      createListing({ id: 'nyali', lat: -4, lng: 39.7 }),
      createListing({ id: 'bamburi', lat: -4, lng: 39.7 }),
    ],
  });

  await pressButton('Map');

  expect(getMapState(app.device).viewport.center).toEqual({ lat: -4, lng: 39.7 });
});

it('opens on the nearest homes for a search near the user', async () => {
  const app = await renderBrowse({ listings: [createListing({ lat: -1.3, lng: 36.8 })] });
  await submitSearch('near me');

  await pressButton('Map');

  expect(getMapState(app.device).viewport).toEqual({ center: { lat: -1.3, lng: 36.8 }, zoom: 14 });
});

it('does not call the selected home unavailable when a filter excludes it', async () => {
  const { apiClient } = await renderBrowse();
  apiClient.listMapMarkers.mockResolvedValueOnce({ markers: [MARKER] });
  await pressButton('Map');
  await sendMapEvent({ type: 'moved', bounds: BOUNDS, center: MARKER, zoom: 14 });
  await sendMapEvent({ type: 'markerPressed', markerId: '-1.4,36.8' });
  expect(screen.getByRole('button', { name: /KES/ })).toBeOnTheScreen();
  apiClient.state.listings = [];

  await pressButton('Filters');
  await pressElement('checkbox', '3+');
  await pressButton(/^Show (\d|homes)/);

  expect(screen.getByText('No homes here. Move the map or zoom out.')).toBeOnTheScreen();
});

it('removes a tapped marker whose home was reserved meanwhile', async () => {
  const { apiClient, device } = await renderBrowse();
  apiClient.listMapMarkers.mockResolvedValueOnce({ markers: [MARKER] });
  await pressButton('Map');
  await sendMapEvent({ type: 'moved', bounds: BOUNDS, center: MARKER, zoom: 14 });
  apiClient.state.listings = [];

  await sendMapEvent({ type: 'markerPressed', markerId: '-1.4,36.8' });

  expect(getMapState(device).markers).toEqual([]);
});

it('returns to the same position in the list', async () => {
  await renderBrowse({ listings: createListings(100) });
  const list = getAncestor(screen.getByText('Home 1'), 'RCTScrollView');
  await fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y: 50 * ROW_HEIGHT } } });
  await advanceTime(200);
  await pressButton('Map');

  await pressButton('Show list');

  expect(screen.getByText('Home 51')).toBeOnTheScreen();
});
