import { callApi, createApprovedListing, createUser } from '../../apps/server/test/support/factories.ts';
import { getListingCards } from '../tests/support/browse.ts';
import { signInNewUser } from '../tests/support/sign-in.ts';
import { demoTest } from './support/demo-test.ts';
import { test } from './support/screenshot-test.ts';

test("a guest's tabs", async ({ app, server, captureScreen }) => {
  await createApprovedListing(server);
  await app.launchApp();
  await captureScreen('guest-first-screen', 'Browse homes first');
  await app.tapButton('Browse homes first');
  await app.tapButton('Notifications');
  await captureScreen('guest-notifications', 'Hear about homes first');
  await app.tapButton('Go back');
  await app.openTab('My Bookings');
  await captureScreen('guest-bookings', 'Your bookings live here');
  await app.openTab('My Listings');
  await captureScreen('guest-listings', 'Have a vacant home?');
  await app.openTab('Account');
  await captureScreen('guest-account', "You're browsing as a guest");
});

test('a guest books a home of a lister whom she has hidden', async ({ app, server, captureScreen }) => {
  const listing = await createApprovedListing(server);
  const user = await createUser(server, { phone: '+254712000111', displayName: '' });
  await callApi(server, user, 'POST', `/listings/${listing.id}/block-owner`);
  await app.launchApp(undefined, { listingId: listing.id });
  await app.tapButton('Book');
  await captureScreen('guest-sign-in-to-book', /^Sign in to book/);
  await signInNewUser(app, server);
  await captureScreen('detail-hidden-lister', 'You hid this lister');
});

demoTest('a guest searches from work, saves, compares and sets an alert', async ({ app, server, captureScreen }) => {
  await app.launchApp();
  await app.tapButton('Browse homes first');
  await app.tapButton(/Search area or town/);
  await app.fillField('Area, size or budget', 'Upper Hill, KES 12,000');
  await app.tapButton(/^I work in Upper Hill/);
  await app.getText(/from work/).waitFor();
  await app.tapCheckbox('One matatu');
  const saveButton = app.page.getByRole('button', { name: 'Save this home' }).first();
  await saveButton.click();
  await saveButton.click();
  await captureScreen('guest-browse', /verified homes/, { scrollTarget: getListingCards(app).first() });

  await app.tapButton('Map');
  await app.getMap().getByRole('button').first().waitFor();
  await app.tapButton('Show list');

  await app.tapButton('Saved homes');
  await app.tapButton('Compare homes');
  await app.page.getByRole('checkbox', { name: /KES/ }).first().click();
  await app.page.getByRole('checkbox', { name: /KES/ }).last().click();
  await app.tapButton('Compare 2 homes');
  await captureScreen('guest-compare', 'To Upper Hill');
  await app.tapButton('Go back');
  await app.tapButton('Go back');

  await app.tapButton('Tell me when one is listed');
  await signInNewUser(app, server);
  await captureScreen('guest-alert-resumed', /^We'll tell you/);
});
