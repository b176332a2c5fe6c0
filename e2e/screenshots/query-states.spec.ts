import { getComparisonPath } from '@house-hunting/domain/links/shared-links';
import { getDemoListing } from '../../apps/server/dev/demo-data/demo-listings.ts';
import { createPendingBooking } from '../../apps/server/test/support/factories.ts';
import { delayRequests } from './support/delay-requests.ts';
import { demoTest } from './support/demo-test.ts';

const SAVED_LISTING = getDemoListing('saved');
const COMPARED_LISTING_IDS = ['compared-studio', 'compared-bedsitter'].map((key) => getDemoListing(key).id);

/** The app opens at `link` or `tab`, then `buttons` lead to the screen. `path` matches the request that it needs. */
const SCREENS_BY_ROLE = {
  seeker: [
    { name: 'detail', path: /^\/listings\/[^/]+$/, link: `/homes/${SAVED_LISTING.id}` },
    { name: 'detail-from-card', path: /^\/listings\/[^/]+$/, buttons: [/Sunny one-bedroom with balcony/] },
    {
      name: 'pay',
      path: /^\/listings\/[^/]+$/,
      buttons: [/Sunny one-bedroom with balcony/, 'Book'],
      loadingText: /^You can pay once/,
    },
    { name: 'saved', path: /^\/saved-listings$/, buttons: ['Saved homes'] },
    { name: 'compare', path: /^\/listing-summaries$/, link: getComparisonPath(COMPARED_LISTING_IDS) },
    { name: 'notifications', path: /^\/notifications$/, buttons: [/^Notifications/] },
    { name: 'alerts', path: /^\/search-alerts$/, tab: 'Account', buttons: [/Search alerts/] },
    { name: 'my-bookings', path: /^\/bookings$/, tab: 'My Bookings' },
    { name: 'booking', path: /^\/bookings/, buttons: [/^Notifications/, /refund/i] },
  ],
  lister: [{ name: 'my-listings', path: /^\/account\/listings$/, tab: 'My Listings' }],
  verifier: [
    { name: 'overview', path: /^\/review\/overview$/ },
    { name: 'review-queue', path: /^\/review\/listings$/, buttons: [/^Listings/] },
    { name: 'review-listing', path: /^\/review\/listings\//, buttons: [/^Listings/, /quick deal/] },
    { name: 'lister', path: /^\/review\/listers\//, buttons: [/^Listings/, /quick deal/, 'View lister'] },
    { name: 'disputes', path: /^\/disputes$/, buttons: [/^Disputes/] },
    { name: 'dispute', path: /^\/disputes\//, buttons: [/^Disputes/, /Not as listed/] },
    { name: 'reports', path: /^\/listing-reports$/, buttons: [/^Reports/] },
    { name: 'refunds', path: /^\/refund-payouts$/, buttons: [/^Refunds to pay/] },
    { name: 'suspensions', path: /^\/suspensions$/, buttons: [/^Suspended listers/] },
    { name: 'payments', path: /^\/payments$/, buttons: ['Find a payment or lister'], searchText: '0712 345 678' },
  ].map((screen) => ({ tab: 'Review', ...screen })),
};

async function openScreen(app, server, user, { link, tab, buttons = [], searchText }) {
  await app.launchApp(user);
  if (link) {
    await app.page.goto(`${server.url}/#${link}`);
    await app.page.reload();
  }
  if (tab) await app.openTab(tab);
  for (const name of buttons) await app.tapButton(name);
  if (searchText) await app.fillField('Receipt, phone or booking number', searchText);
}

for (const [role, screens] of Object.entries(SCREENS_BY_ROLE)) {
  for (const screen of screens) {
    demoTest(`query states of ${screen.name}`, async ({ app, server, demo, captureScreen }) => {
      const loadingIndicator = screen.loadingText
        ? app.getText(screen.loadingText)
        : app.getByRole('progressbar', 'Loading');
      const failRequests = await delayRequests(app.page, server, screen.path);
      await openScreen(app, server, demo[role], screen);
      await captureScreen(`state-${screen.name}-loading`, loadingIndicator);

      failRequests();
      await captureScreen(`state-${screen.name}-error`, "Couldn't load this");

      await app.page.unrouteAll();
      await app.page.context().setOffline(true);
      await app.tapButton('Retry');
      await captureScreen(`state-${screen.name}-offline`, 'No connection');

      await app.page.context().setOffline(false);
      await app.getText('No connection').waitFor({ state: 'hidden' });
      await loadingIndicator.waitFor({ state: 'hidden' });
      await app.page.context().setOffline(true);
      await captureScreen(`state-${screen.name}-offline-cached`, 'Offline');
    });
  }
}

demoTest('query states of the map', async ({ app, server, demo, captureScreen }) => {
  const failRequests = await delayRequests(app.page, server, /map-markers$/);
  await app.launchApp(demo.seeker);
  await app.tapButton('Map');
  await captureScreen('state-map-loading', 'Searching this area…');

  failRequests();
  await captureScreen('state-map-error', "Couldn't load homes. Retry");

  await app.page.context().setOffline(true);
  await captureScreen('state-map-offline', 'Offline');
});

demoTest('query states of the payment status', async ({ app, server, demo, captureScreen }) => {
  await createPendingBooking(server, { listing: SAVED_LISTING, seeker: demo.seeker });
  const failRequests = await delayRequests(app.page, server, /^\/bookings/);
  await app.launchApp(demo.seeker, { listingId: SAVED_LISTING.id });
  await app.tapButton('View');
  await captureScreen('state-payment-status-loading', app.getByRole('progressbar', 'Loading'));

  failRequests();
  await captureScreen('state-payment-status-error', "Couldn't load this");

  await app.page.unrouteAll();
  await app.page.context().setOffline(true);
  await app.tapButton('Retry');
  await captureScreen('state-payment-status-offline', 'No connection');

  await app.page.context().setOffline(false);
  await app.getText('Check your phone and enter your PIN').waitFor();
  await app.page.context().setOffline(true);
  await captureScreen('state-payment-status-offline-cached', 'Offline');
});
