import { listingSummarySchema } from '@house-hunting/domain/listings/listing-schemas';
import { expect } from 'vitest';
import { callApi, createApprovedListing, createPhoto, createUser } from '../support/factories.ts';
import { it } from '../support/server-test.ts';

it('gives a search result its cover and the count of all its photos', async ({ server }) => {
  const owner = await createUser(server, { displayName: 'Grace Wanjiru' });
  const photos = [await createPhoto(server, owner), await createPhoto(server, owner)];
  await createApprovedListing(server, { owner, photoIds: photos.map(({ id }) => id) });

  const { listings } = await callApi(server, null, 'GET', '/listings');

  expect(listings).toMatchObject([{ photoUrls: [photos[0].url], photoCount: 2 }]);
});

it("gives the owner's list the same summary as a search", async ({ server }) => {
  const { owner } = await createApprovedListing(server);
  const [searchResult] = (await callApi(server, null, 'GET', '/listings')).listings;

  const { listings } = await callApi(server, owner, 'GET', '/account/listings');

  expect(listings).toMatchObject([listingSummarySchema.parse(searchResult)]);
});
