import { getComparisonPath, getListingPath } from '@house-hunting/domain/links/shared-links';
import { LANGUAGES } from '@house-hunting/domain/i18n/languages';
import { EN_CATALOG } from '../../apps/server/src/i18n/en-catalog.ts';
import { SW_CATALOG } from '../../apps/server/src/i18n/sw-catalog.ts';
import { renderRetryPage } from '../../apps/server/src/modules/pages/public-page.ts';
import { createPaidBooking } from '../../apps/server/test/support/factories.ts';
import { markListingLet } from '../../apps/server/test/support/listing-requests.ts';
import { createListingWithPhotos } from '../support/listing-with-photos.ts';
import { test } from './support/screenshot-test.ts';

async function createListings(server) {
  const bedsitter = { type: 'bedsitter', bedrooms: 0, toilet: 'private', floor: 0, waterDaysPerWeek: 7 };
  return [
    await createListingWithPhotos(server, ['bedsitter-1', 'bedsitter-2', 'bedsitter-3'], {
      ...bedsitter,
      title: 'Bedsitter near Joyland stage',
      description: 'A bright room in a quiet, gated block.\nThe caretaker lives on site.',
      rentKes: 9500,
      monthlyChargesKes: 800,
      depositKes: 9500,
      agentFeeKes: 2000,
    }),
    await createListingWithPhotos(server, ['studio-1'], {
      ...bedsitter,
      type: 'studio',
      rentKes: 11_000,
      floor: 5,
      hasLift: false,
    }),
    await createListingWithPhotos(server, ['bedsitter-4'], {
      ...bedsitter,
      rentKes: 10_500,
      toilet: 'shared',
      waterDaysPerWeek: 3,
    }),
    await createListingWithPhotos(server, ['one-bedroom-1'], { bedrooms: 1, rentKes: 17_000 }),
  ];
}

for (const language of LANGUAGES) {
  test(`shared links in ${language}`, async ({ app, server, captureScreen }) => {
    const { pages: texts } = language === 'en' ? EN_CATALOG : SW_CATALOG;
    server.dependencies.config.publishedApp = { playStoreUrl: 'https://play.example.com/app' };
    const listings = await createListings(server);
    const listingPath = getListingPath(listings[0].id);
    async function capturePage(name, path, scrollText) {
      await app.page.goto(`${server.url}${path}?lang=${language}`);
      const scrollTarget = scrollText && app.getByRole('heading', scrollText);
      await captureScreen(`page-${language}-${name}`, texts.app.get, { scrollTarget });
    }

    await capturePage('listing', listingPath);
    await capturePage('listing-details', listingPath, texts.listing.amenities);
    await capturePage('listing-terms', listingPath, texts.trust.title);
    await createPaidBooking(server, { listing: listings[0] });
    await capturePage('listing-reserved', listingPath);
    await capturePage('comparison', getComparisonPath(listings.map(({ id }) => id)));
    await markListingLet(server, listings[0]);
    await capturePage('listing-let', listingPath);
    await capturePage('broken-link', listingPath.slice(0, -9));

    for (const reason of ['busy', 'failure']) {
      const body = renderRetryPage(language, reason);
      await app.page.route('**/homes/*', (route) => route.fulfill({ contentType: 'text/html', body }));
      await app.page.reload();
      await captureScreen(`page-${language}-${reason}`, texts[reason].title);
    }
  });
}

test('sharing in the app', async ({ app, server, captureScreen }) => {
  const listings = await createListings(server);
  await markListingLet(server, listings[3]);

  await app.page.goto(`${server.url}/#${getComparisonPath(listings.map(({ id }) => id))}`);
  await captureScreen('compare-from-link', '1 home in this link is not listed now.');

  await app.launchApp(listings[0].owner);
  await app.openTab('My Listings');
  await app.tapButton(/^Actions for/);
  await captureScreen('my-listings-menu-share', 'Share');
});

test('a legal page', async ({ app, server, captureScreen }) => {
  await app.page.goto(`${server.url}/legal/refunds`);
  await captureScreen('page-legal', 'Refund policy');
});
