import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { TRANSITION_MS } from '../../src/ui/tokens';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { createListing } from '../factories';
import { createDeviceWithStorageV1 } from '../fixtures/storage-v1';
import { getAncestor } from '../get-ancestor';
import { renderApp, renderSignedInApp } from '../render-app';
import { advanceTime, dispatchEvent, openListItem, openTab, pressButton } from '../user-actions';

function pressBackButton() {
  return dispatchEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function renderMap() {
  await renderSignedInApp({ apiClient: createInMemoryApiClient({ listings: [createListing()] }) });
  await pressButton('Map');
}

it('goes to the previous step of the Listing Form', async () => {
  await renderApp({ device: createDeviceWithStorageV1() });
  await openTab('My Listings');
  await openListItem('Bedsitter near the stage');

  await pressBackButton();

  expect(screen.getByRole('progressbar', { name: 'Step 3 of 4' })).toBeOnTheScreen();
});

it('closes the Listing Form from its first step', async () => {
  await renderSignedInApp();
  await openTab('My Listings');
  await pressButton('Add listing');
  await pressButton(/^Step by step/);

  await pressBackButton();

  expect(screen.getByRole('heading', { name: 'My Listings' })).toBeOnTheScreen();
});

it('goes from the map to the list', async () => {
  await renderMap();

  await pressBackButton();

  expect(screen.getByText('1 verified home')).toBeOnTheScreen();
});

it('returns to the map from a screen that covers it', async () => {
  await renderMap();
  await pressButton(/^Search area or town/);

  await pressBackButton();

  expect(screen.getByLabelText('Map of homes')).toBeOnTheScreen();
});

it('closes a sheet before the map beneath it', async () => {
  await renderMap();
  await pressButton('Filters');
  const sheetHeading = screen.getByRole('heading', { name: 'Filters' });

  // While a Modal is open, Android sends the back button to its onRequestClose and not to BackHandler.
  await fireEvent(getAncestor(sheetHeading, 'Modal'), 'requestClose');
  await advanceTime(2 * TRANSITION_MS);

  expect(sheetHeading).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Map of homes')).toBeOnTheScreen();
});
