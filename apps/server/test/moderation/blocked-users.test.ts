import { expect } from 'vitest';
import { callApi, createApprovedListing, createUser, searchListingIds } from '../support/factories.ts';
import { it } from '../support/server-test.ts';

it("hides all of that lister's listings from that user only", async ({ server }) => {
  const { id, owner } = await createApprovedListing(server);
  await createApprovedListing(server, { owner });
  const otherListing = await createApprovedListing(server);
  const seeker = await createUser(server);

  await callApi(server, seeker, 'POST', `/listings/${id}/block-owner`);

  expect(await searchListingIds(server, {}, seeker)).toEqual([otherListing.id]);
  expect(await searchListingIds(server)).toHaveLength(3);
});

it('is reversible', async ({ server }) => {
  const { id } = await createApprovedListing(server);
  const seeker = await createUser(server);
  await callApi(server, seeker, 'POST', `/listings/${id}/block-owner`);

  await callApi(server, seeker, 'DELETE', '/account/blocked-users');

  expect(await searchListingIds(server, {}, seeker)).toEqual([id]);
});

it('sets isOwnerBlocked on the listing of a blocked lister', async ({ server }) => {
  const { id } = await createApprovedListing(server);
  const user = await createUser(server);

  await callApi(server, user, 'POST', `/listings/${id}/block-owner`);

  expect(await callApi(server, user, 'GET', `/listings/${id}`)).toMatchObject({ isOwnerBlocked: true });
});
