import { NAIROBI_CENTER } from '@house-hunting/domain/geography/coordinates';
import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { createFakeDevice } from '../create-fake-device';
import { createListing, LISTING_TITLE } from '../factories';
import { renderWithState, restartApp } from '../render-app';
import { renderBrowse } from '../render-browse';
import { advanceTime, dispatchEvent, pressButton, pressElement } from '../user-actions';

const MOMBASA = { lat: -4.043, lng: 39.668 };
const FOCUS_THROTTLE_MS = 6000;

async function renderSortedByDistance() {
  const listing = createListing({ ...NAIROBI_CENTER, lng: NAIROBI_CENTER.lng + 0.018, areaName: 'Ngara', bedrooms: 2 });
  const app = await renderWithState({ listings: [listing] });
  await pressButton('Newest first');
  await pressElement('radio', 'Nearest first');
  await advanceTime(FOCUS_THROTTLE_MS);
  return app;
}

function createLocatedDevice(coordinates: object | null) {
  const device = createFakeDevice();
  device.location.getPermission.mockResolvedValue('granted');
  device.location.getCoordinates.mockResolvedValue(coordinates);
  return device;
}

describe('Nearest first', () => {
  it('shows the bedroom count beside the distance', async () => {
    await renderSortedByDistance();

    expect(screen.getByText(/^Ngara · 2.bedrooms · 2(\.0)?.km away/)).toBeOnTheScreen();
  });

  it('uses the new position after a restart elsewhere', async () => {
    const app = await renderSortedByDistance();

    await restartApp(app, createLocatedDevice(MOMBASA));

    expect(app.apiClient.searchListings).toHaveBeenLastCalledWith({ sort: 'nearest', near: MOMBASA }, undefined);
  });

  it('shows the newest, without distances, when no position is available', async () => {
    const app = await renderSortedByDistance();

    await restartApp(app, createLocatedDevice(null));

    expect(screen.getByRole('button', { name: 'Newest first' })).toBeOnTheScreen();
    expect(screen.queryByText(/away/)).toBeNull();
  });

  it.each([
    ['follows a move to another town', MOMBASA, MOMBASA],
    ['ignores a move of 100 m', { ...NAIROBI_CENTER, lat: -1.287 }, NAIROBI_CENTER],
  ])('%s made in the background', async (_description, coordinates, expectedNear) => {
    const { apiClient, device } = await renderSortedByDistance();
    await dispatchEvent(() => device.setForeground(false));
    device.location.getCoordinates.mockResolvedValue(coordinates);

    await dispatchEvent(() => device.setForeground(true));
    await advanceTime(1000);

    expect(apiClient.searchListings).toHaveBeenLastCalledWith({ sort: 'nearest', near: expectedNear }, undefined);
  });
});

it('keeps the cached list and the sort control when the sort changes offline', async () => {
  const { apiClient, device } = await renderBrowse();
  apiClient.searchListings.mockRejectedValue(new ApiError('offline'));
  await dispatchEvent(() => device.setConnected(false));
  await pressButton('Newest first');

  await pressElement('radio', 'Cheapest first');

  expect(screen.getByText(LISTING_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('Not sorted yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cheapest first' })).toBeOnTheScreen();
});
