import { AccessibilityInfo } from 'react-native';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { createListings } from '../factories';
import { renderSignedInApp } from '../render-app';
import { dispatchEvent, openTab, pressButton } from '../user-actions';

function listAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

it('announces the number of results', async () => {
  await renderSignedInApp({ apiClient: createInMemoryApiClient({ listings: createListings(2) }) });

  expect(listAnnouncements()).toEqual(['2 verified homes']);
});

it('announces a lost connection once, although several screens are mounted', async () => {
  const { device } = await renderSignedInApp();

  await dispatchEvent(() => device.setConnected(false));

  expect(listAnnouncements()).toEqual(['Offline']);
});

it("announces a stepper's value only after it changes", async () => {
  await renderSignedInApp();
  await openTab('My Listings');
  await pressButton('Add listing');
  await pressButton(/^Step by step/);
  await pressButton('Add photo');
  await pressButton('Next');

  await pressButton('Increase how many are vacant?');

  expect(listAnnouncements()).toEqual(['2']);
});
