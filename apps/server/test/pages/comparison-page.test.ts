import { getComparisonPath } from '@house-hunting/domain/links/shared-links';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createApprovedListing, createPaidBooking, createPendingListing } from '../support/factories.ts';
import { insertListingCopies } from '../support/insert-listing-copies.ts';
import { takeDownListing } from '../support/moderation-requests.ts';
import { getPage } from '../support/page-requests.ts';
import { it } from '../support/server-test.ts';

describe('a comparison of four listings', () => {
  async function getComparisonPage(server) {
    const listing = await createApprovedListing(server, { monthlyChargesKes: 0 });
    const rents = [30_000, 9000, 20_000, 10_000].map((rentKes) => ({ rentKes }));
    const path = getComparisonPath(await insertListingCopies(server, listing, rents));
    return { path, ...(await getPage(server, path)) };
  }

  it('has the order of the link', async ({ server }) => {
    expect((await getComparisonPage(server)).text).toContain('Every month, KES 30,000 9,000 20,000 10,000');
  });

  it('marks the cheapest', async ({ server }) => {
    expect((await getComparisonPage(server)).html).toMatch(/aria-label="Best">((?!<td).)*9,000/);
  });

  it('links to the same comparison in the app', async ({ server }) => {
    const { html, path } = await getComparisonPage(server);

    expect(html).toContain(`href="househunting:/${path}"`);
  });
});

it('says in the preview which listing is reserved', async ({ server }) => {
  const listing = await createApprovedListing(server);
  const [otherId] = await insertListingCopies(server, listing, [{ rentKes: 9000 }]);
  await createPaidBooking(server, { listing });

  const { preview } = await getPage(server, getComparisonPath([listing.id, otherId]));

  expect(preview.description).toBe('Ruaka, KES\u00a024,000 (reserved) · Ruaka, KES\u00a09,000');
});

it('omits and counts the listings that are gone or were never public', async ({ server }) => {
  const listings = [
    await createApprovedListing(server),
    await createApprovedListing(server),
    await createPendingListing(server),
  ];
  await takeDownListing(server, listings[1]);

  const { text, listingIds } = await getPage(server, getComparisonPath(listings.map(({ id }) => id)));

  expect(listingIds).toEqual([listings[0].id]);
  expect(text).toContain('2 homes in this link are not listed now.');
});

it('offers other listings when none is listed', async ({ server }) => {
  const { id } = await createApprovedListing(server);

  expect(await getPage(server, getComparisonPath([randomUUID(), randomUUID()]))).toMatchObject({
    status: 404,
    preview: { title: 'These homes are not listed now' },
    listingIds: [id],
  });
});

it("escapes the lister's text", async ({ server }) => {
  const { id } = await createApprovedListing(server, { title: '"><script>1', areaName: '"><script>2' });

  expect((await getPage(server, getComparisonPath([id]))).html).not.toContain('<script');
});
