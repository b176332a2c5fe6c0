import { RENT_BUCKET_BOUNDS_KES } from '@house-hunting/domain/search/search-schemas';
import { expect } from '@playwright/test';
import { createApprovedListing, createUser } from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { expectListingCards } from './support/browse.ts';
import { dragElement } from './support/gestures.ts';

/** The histogram has no role. It is the first child of the innermost element that contains both thumbs. */
function getHistogram(app) {
  return app.getByRole('slider', 'Lowest rent').locator('xpath=ancestor::*[count(.//*[@role="slider"]) = 2][1]/*[1]');
}

/** The height of each visible bar relative to the tallest, by the lower bound of its bucket. */
async function getBarRatios(app) {
  const heights = await getHistogram(app).evaluate((histogram) =>
    [...histogram.children].map((bar) => bar.clientHeight),
  );
  const entries = heights.map((height, index) => [RENT_BUCKET_BOUNDS_KES[index], height / Math.max(...heights)]);
  return Object.fromEntries(entries.filter(([, ratio]) => ratio > 0));
}

async function dragHighestRent(app, rentKes) {
  const { width } = await getHistogram(app).boundingBox();
  const targetFraction = RENT_BUCKET_BOUNDS_KES.indexOf(rentKes) / RENT_BUCKET_BOUNDS_KES.length;
  await dragElement(app.getByRole('slider', 'Highest rent'), { offsetX: (targetFraction - 1) * width });
}

test('the histogram has a bar for each rent bucket, in proportion to its listings', async ({ app, server }) => {
  await Promise.all([8500, 9000, 45_000].map((rentKes) => createApprovedListing(server, { rentKes })));
  await app.launchApp(await createUser(server));

  await app.tapButton('Filters');

  await expect.poll(() => getBarRatios(app)).toEqual({ 8000: 1, 40_000: 0.5 });
});

test('dragging the range control updates the live count and filters the results', async ({ app, server }) => {
  const cheapListing = await createApprovedListing(server, { title: 'Cheap flat', rentKes: 9000 });
  await createApprovedListing(server, { title: 'Costly flat', rentKes: 45_000 });
  await app.launchApp(await createUser(server));
  await app.tapButton('Filters');
  await app.getButton('Show 2 homes').waitFor();

  await dragHighestRent(app, 20_000);

  await expect(app.getByRole('textbox', 'Maximum')).toHaveValue('20,000');
  await app.tapButton('Show 1 home');
  await expectListingCards(app, [cheapListing]);
});
