import { createUser } from '../../apps/server/test/support/factories.ts';
import { openSearch } from '../tests/support/browse.ts';
import {
  completeDetailsStep,
  completeLocationStep,
  completePhotosStep,
  openListingForm,
} from '../tests/support/listing-form.ts';
import { launchTab } from '../tests/support/screens.ts';
import { delayRequests } from './support/delay-requests.ts';
import { test } from './support/screenshot-test.ts';

// These screens need no request to open.

test('screens that work offline', async ({ app, server, captureScreen }) => {
  await app.launchApp(await createUser(server, { displayName: 'Grace Wanjiru' }));
  await openSearch(app);
  await app.page.context().setOffline(true);
  await captureScreen('state-search-offline', 'Offline');
  await app.tapButton('Go back');

  await app.openTab('Account');
  await captureScreen('state-account-offline', 'Grace Wanjiru');
  await app.tapButton('Help and refunds');
  await captureScreen('state-help-offline', 'Email us');
  await app.tapButton('Go back');

  await app.openTab('My Listings');
  await app.tapButton('Add listing');
  await captureScreen('state-add-listing-offline', 'Paste your advert');
});

test('signing in offline', async ({ app, captureScreen }) => {
  await app.launchApp();
  await app.fillField('Phone number', '712 000 111');
  await app.page.context().setOffline(true);
  await app.tapButton('Send code');
  await captureScreen('state-sign-in-offline', "Couldn't send code, try again");
});

test('saving a name', async ({ app, server, captureScreen }) => {
  await launchTab(app, await createUser(server, { displayName: 'Grace Wanjiru' }), 'Account');
  await app.tapButton('Edit');
  const failRequests = await delayRequests(app.page, server, /^\/account$/);
  await app.tapButton('Save');
  await captureScreen('state-edit-name-loading', app.page.locator('[aria-busy="true"]').last());

  failRequests();
  await captureScreen('state-edit-name-error', /^Something went wrong/);

  await app.page.context().setOffline(true);
  await captureScreen('state-edit-name-offline', "You're offline.");
});

test('submitting a listing', async ({ app, server, captureScreen }) => {
  await openListingForm(app, await createUser(server, { displayName: 'Grace Wanjiru' }));
  await completePhotosStep(app);
  await completeDetailsStep(app);
  await completeLocationStep(app);
  await app.tapCheckbox('Landlord');
  const failRequests = await delayRequests(app.page, server, /^\/listings\/[^/]+$/);
  await app.tapButton('Submit');
  await captureScreen('state-form-loading', app.page.locator('[aria-busy="true"]').last());

  failRequests();
  await captureScreen('state-form-error', /^Something went wrong/);

  await app.page.context().setOffline(true);
  await captureScreen('state-form-offline', "You're offline.");
});
