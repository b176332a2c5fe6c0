import { submitSearch } from '../tests/support/browse.ts';
import { demoTest } from './support/demo-test.ts';

const SEARCH_URL_PATTERN = /\/listings\?/;

demoTest('browse, search and filters', async ({ app, demo, captureScreen }) => {
  await app.launchApp(demo.seeker);
  await captureScreen('browse', /verified homes/);
  await app.tapButton('Newest first');
  await captureScreen('browse-sort', 'Nearest first');
  await app.tapRadio('Nearest first');
  await captureScreen('browse-location-denied', 'Allow access to location');
  await app.tapButton('Not now');

  await app.page.context().grantPermissions(['geolocation']);
  await app.page.context().setGeolocation({ latitude: -1.215, longitude: 36.785 });
  await app.page.reload();
  await app.tapButton('Filters');
  await app.fillField('Minimum', '10,000');
  await app.fillField('Maximum', '30,000');
  await app.tapCheckbox('Water');
  await captureScreen('browse-filters', /Show \d\d homes/);
  await app.tapButton('Close');

  await submitSearch(app, '1 bedroom ruaka');
  await captureScreen('browse-area-distance', /away/);
  await captureScreen('browse-end-of-list', 'Map', { scrollTarget: app.getText(/every home that matches/) });
  await app.tapButton(/Search area or town/);
  await captureScreen('search-recent', 'Recent');
  await app.fillField('Area, size or budget', 'bedsitter 10k kaha');
  await captureScreen('search-suggestions', 'Kahawa Wendani');
  await app.tapButton('Go back');
  await submitSearch(app, 'bedsitter westlands 12k');
  await captureScreen('browse-nearby-areas', /^Nearby/);
});

demoTest('map and loading states', async ({ app, demo, captureScreen }) => {
  await app.launchApp(demo.seeker);
  await app.page.route(/cursor=/, () => undefined);
  await captureScreen('browse-loading-more', 'Map', { scrollTarget: app.getByRole('progressbar', 'Loading more') });
  await app.tapButton('Map');
  await app.getMap().getByRole('button', { name: /homes/ }).first().waitFor();
  await captureScreen('map-clusters', 'Map area');
  await submitSearch(app, 'Kilimani');
  await app.getMap().getByRole('button', { name: '80K' }).first().dispatchEvent('click');
  await captureScreen('map-selected', /Confirmed/);
  await app.tapButton('Show list');
  await app.tapButton(/Search area or town/);
  await app.tapButton('All of Kenya');

  await captureScreen('browse-after-map', /verified homes/);
  await app.page.context().setOffline(true);
  await captureScreen('browse-offline', 'Offline');
  await app.tapCheckbox('Bedsitter');
  await captureScreen('browse-offline-uncached', 'No connection');

  await app.page.route(SEARCH_URL_PATTERN, () => undefined);
  await app.page.context().setOffline(false);
  await app.getByRole('progressbar', 'Loading').waitFor();
  await captureScreen('browse-loading', 'Bedsitter');
  await captureScreen('browse-timeout', 'This is taking too long');
  await app.page.route(SEARCH_URL_PATTERN, async (route) =>
    route.fulfill({ response: await route.fetch(), status: 500, json: { code: 'internal_error' } }),
  );
  await app.tapButton('Retry');
  await captureScreen('browse-error', "Couldn't load this");
});

demoTest('account', async ({ app, demo, captureScreen }) => {
  await app.launchApp(demo.seeker);
  await app.tapButton(/^Notifications,/);
  await captureScreen('notifications', 'New');
  await app.tapButton('Go back');
  await app.openTab('Account');
  await captureScreen('account', 'Achieng Otieno');
  await app.tapButton(/Search alerts/);
  await captureScreen('account-alerts', /Until/);
  await app.tapButton('Go back');
  await app.tapButton('Help and refunds');
  await captureScreen('account-help', 'Email us');
  await app.tapButton('Go back');
  await app.tapButton(/Data saver/);
  await captureScreen('account-data-saver', 'Use Data saver');
  await app.tapButton('Close');
  await app.tapButton('Privacy and terms');
  await captureScreen('account-legal', 'Privacy notice');
  await app.tapButton('Close');
  await app.tapButton('Edit');
  await captureScreen('account-edit-name', 'Your name');
  await app.tapButton('Go back');
  await app.tapButton('Delete my data');
  await captureScreen('account-deletion', 'What we keep');
});
