import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { TRANSITION_MS } from '../../src/ui/tokens';
import { getAncestor } from '../get-ancestor';
import { renderBrowse } from '../render-browse';
import { renderCompletedForm, renderEmptyForm } from '../render-listing-form';
import { advanceTime, dispatchEvent, pressButton } from '../user-actions';

function pressBackButton() {
  return dispatchEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function renderMap() {
  await renderBrowse();
  await pressButton('Map');
}

it('goes to the previous step of the Listing Form', async () => {
  await renderCompletedForm();

  await pressBackButton();

  expect(screen.getByRole('progressbar', { name: 'Step 3 of 4' })).toBeOnTheScreen();
});

it('closes the Listing Form from its first step', async () => {
  await renderEmptyForm();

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
