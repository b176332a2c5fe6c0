import { getDemoListing } from '../../apps/server/dev/demo-data/demo-listings.ts';
import { createViewingBooking, recordOutcome } from '../../apps/server/test/support/viewing-factories.ts';
import { openSearch, submitSearch, typeSearch } from '../tests/support/browse.ts';
import { launchTab, openBooking } from '../tests/support/screens.ts';
import { delayRequests } from './support/delay-requests.ts';
import { demoTest } from './support/demo-test.ts';

// These screens load, and one section of each has a request of its own.

const UNLOCKED_PATH = /\/unlocked$/;

function getLoadingIndicator(app) {
  return app.getByRole('progressbar', 'Loading');
}

demoTest("a booking's contacts", async ({ app, server, demo, captureScreen }) => {
  const failRequests = await delayRequests(app.page, server, UNLOCKED_PATH);
  await openBooking(app, { seeker: demo.seeker, bookedListing: getDemoListing('booked') });
  const loadingIndicator = getLoadingIndicator(app);
  await captureScreen('state-contacts-loading', loadingIndicator, { scrollTarget: loadingIndicator });

  failRequests();
  const errorTitle = app.getText("Couldn't load this");
  await captureScreen('state-contacts-error', errorTitle, { scrollTarget: errorTitle });
});

demoTest('the contacts of a listing under review', async ({ app, server, demo, captureScreen }) => {
  const failRequests = await delayRequests(app.page, server, UNLOCKED_PATH);
  failRequests();
  await launchTab(app, demo.verifier, 'Review');
  await app.tapButton(/^Listings/);
  await app.tapButton(/quick deal/);
  const errorTitle = app.getText("Couldn't load this");
  await captureScreen('state-review-contacts-error', errorTitle, { scrollTarget: errorTitle });
});

demoTest('similar listings', async ({ app, server, demo, captureScreen }) => {
  const listing = { ...getDemoListing('saved'), owner: demo.lister };
  const booking = await createViewingBooking(server, { listing, seeker: demo.seeker });
  await recordOutcome(server, booking, { outcome: 'not_for_me' });
  const failRequests = await delayRequests(app.page, server, /^\/listings$/);
  await openBooking(app, booking);
  const scrollTarget = app.getText('Similar homes');
  await captureScreen('state-similar-loading', 'Similar homes', { scrollTarget });

  failRequests();
  await captureScreen('state-similar-error', "We couldn't load similar homes.", { scrollTarget });
});

demoTest('workplace suggestions', async ({ app, server, demo, captureScreen }) => {
  const failRequests = await delayRequests(app.page, server, /^\/workplaces$/);
  await app.launchApp(demo.seeker);
  await openSearch(app);
  await app.tapButton(/^Search from where I work/);
  await app.fillField('Area, stage or landmark', 'Kili');
  await captureScreen('state-workplace-loading', getLoadingIndicator(app));

  failRequests();
  await captureScreen('state-workplace-error', /^Stages and landmarks didn't load/);

  await app.page.context().setOffline(true);
  await app.tapButton('Set a pin on the map');
  await captureScreen('state-workplace-pin-offline', 'Pin your workplace');
});

demoTest("a listing's commute", async ({ app, server, demo, captureScreen }) => {
  const failRequests = await delayRequests(app.page, server, /^\/commutes$/);
  await app.launchApp(demo.seeker);
  await typeSearch(app, 'Upper Hill');
  await app.tapButton(/^I work in Upper Hill/);
  await app.tapButton('Saved homes');
  await app.getText(getDemoListing('saved').title).click();
  const scrollTarget = app.getText('To Upper Hill');
  await captureScreen('state-commute-loading', 'To Upper Hill', { scrollTarget });

  failRequests();
  await captureScreen('state-commute-error', "The routes didn't load.", { scrollTarget });
});

demoTest("the filters' count and histogram", async ({ app, server, demo, captureScreen }) => {
  const failRequests = await delayRequests(app.page, server, /^\/search\/(count|rent-histogram)$/);
  await app.launchApp(demo.seeker);
  await app.tapButton('Filters');
  await captureScreen('state-filters-loading', 'Show homes');

  failRequests();
  await captureScreen('state-filters-error', 'Show homes');
});

demoTest("a map marker's listings", async ({ app, server, demo, captureScreen }) => {
  await app.launchApp(demo.seeker);
  await app.tapButton('Map');
  await submitSearch(app, 'Kilimani');
  const marker = app.getMap().getByRole('button', { name: '80K' }).first();
  await marker.waitFor();
  const failRequests = await delayRequests(app.page, server, /^\/listings$/);
  await marker.dispatchEvent('click');
  await captureScreen('state-marker-loading', 'Loading…');

  failRequests();
  await captureScreen('state-marker-error', "Couldn't load homes. Retry");
});
