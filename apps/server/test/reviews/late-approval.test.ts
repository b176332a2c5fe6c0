import { expect } from 'vitest';
import { approveListing, callApi, createPendingListing, searchListingIds } from '../support/factories.ts';
import { it } from '../support/server-test.ts';

async function approveListingAfterDays(server, days) {
  const listing = await createPendingListing(server);
  server.clock.advanceTime({ days });
  return approveListing(server, listing);
}

it('shows a listing that is approved 14 days after its submission', async ({ server }) => {
  const { id } = await approveListingAfterDays(server, 14);

  expect(await searchListingIds(server)).toEqual([id]);
});

it('asks the lister to confirm the vacancy of that listing', async ({ server }) => {
  const { id, owner } = await approveListingAfterDays(server, 14);

  const { listings } = await callApi(server, owner, 'GET', '/account/listings?status=vacancy_due');

  expect(listings).toMatchObject([{ id }]);
});

it('keeps a recent confirmation time', async ({ server }) => {
  const { vacancyConfirmedAt, createdAt } = await approveListingAfterDays(server, 2);

  expect(vacancyConfirmedAt).toBe(createdAt);
});
