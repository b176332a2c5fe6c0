import { submitSearch, typeSearch } from '../tests/support/browse.ts';
import { demoTest } from './support/demo-test.ts';

demoTest('several areas', async ({ app, demo, captureScreen }) => {
  await app.launchApp(demo.seeker);
  await typeSearch(app, 'bedsitter ama 1br maji kila siku elfu thelathini Ruaka ama Roysambu ama kaha');
  await captureScreen('search-several-areas', 'Kahawa Wendani');
  await app.tapButton('Kahawa Wendani Kiambu');
  await captureScreen('browse-several-areas', 'Ruaka +2');

  await app.tapButton(/^Filters/);
  await captureScreen('browse-filters-areas', 'Add area');
  await captureScreen('browse-filters-home', 'Private toilet', { scrollTarget: app.getText('Bedrooms') });
  await app.tapButton('Add area');
  await app.fillField('Add area', 'ki');
  await captureScreen('browse-filters-add-area', 'Kilimani', { scrollTarget: app.getText('Areas') });
  await app.tapButton('Close');

  await typeSearch(app, 'Ruaka or Kinoo or Juja or Ngong or Karen or ');
  await captureScreen('search-area-limit', /5 areas at once/);
});

demoTest('searches without an exact result', async ({ app, demo, captureScreen }) => {
  await app.launchApp(demo.seeker);
  await typeSearch(app, '1br near me 20k');
  await captureScreen('search-near-me', 'Near me');
  await app.tapButton('Go back');
  await submitSearch(app, '2br with balcony');
  await captureScreen('browse-ignored-words', /^We ignored/);
  await submitSearch(app, '3br under 5k');
  await captureScreen('browse-nearest-price', /^The nearest price/);

  await submitSearch(app, 'Kajiado');
  await app.tapButton('Map');
  await app.getMap().getByRole('button').first().waitFor();
  await captureScreen('map-county', 'Map area');
  await app.tapButton('Show list');

  await app.page.context().setOffline(true);
  await app.tapButton('Newest first');
  await app.tapRadio('Cheapest first');
  await captureScreen('browse-offline-unsorted', 'Not sorted yet');
});
