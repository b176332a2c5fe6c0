import { AccessibilityInfo } from 'react-native';
import { createListings } from '../factories';
import { renderSignedInApp, renderWithState } from '../render-app';
import { renderEmptyForm } from '../render-listing-form';
import { dispatchEvent, pressButton } from '../user-actions';

function listAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

it('announces the number of results', async () => {
  await renderWithState({ listings: createListings(2) });

  expect(listAnnouncements()).toEqual(['2 verified homes']);
});

it('announces a lost connection once, although several screens are mounted', async () => {
  const { device } = await renderSignedInApp();

  await dispatchEvent(() => device.setConnected(false));

  expect(listAnnouncements()).toEqual(['Offline']);
});

it("announces a stepper's value only after it changes", async () => {
  await renderEmptyForm();
  await pressButton('Add photo');
  await pressButton('Next');

  await pressButton('Increase how many are vacant?');

  expect(listAnnouncements()).toEqual(['2']);
});
