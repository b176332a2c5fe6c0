import { expect } from 'vitest';
import { approveListing, callApi, editListing, listNotificationTypes } from '../support/factories.ts';
import { MATCHING_CASES, NON_MATCHING_CASES } from '../support/search-fixtures.ts';
import { it } from '../support/server-test.ts';
import { createSearchAlert, createSeekerWithAlert, publishListing } from './alert-factories.ts';

it.for(MATCHING_CASES)('notifies of a listing with $name', async ({ filters, overrides }, { server }) => {
  const seeker = await createSeekerWithAlert(server, filters);

  await publishListing(server, overrides);

  expect(await listNotificationTypes(server, seeker)).toEqual(['search_alert_matched']);
});

it.for(NON_MATCHING_CASES)('ignores a listing with $name', async ({ filters, overrides }, { server }) => {
  const seeker = await createSeekerWithAlert(server, filters);

  await publishListing(server, overrides);

  expect(await listNotificationTypes(server, seeker)).toEqual([]);
});

it('notifies once when two alerts of one seeker match', async ({ server }) => {
  const seeker = await createSeekerWithAlert(server);
  await createSearchAlert(server, seeker, { beds: 1 });

  await publishListing(server);

  expect(await listNotificationTypes(server, seeker)).toEqual(['search_alert_matched']);
});

it('ignores the second approval of a listing that already matched', async ({ server }) => {
  const listing = await publishListing(server);
  const seeker = await createSeekerWithAlert(server);

  await approveListing(server, await editListing(server, listing, { rentKes: 20_000 }));
  await server.runQueuedJobs();

  expect(await listNotificationTypes(server, seeker)).toEqual([]);
});

it('ignores a lapsed alert', async ({ server }) => {
  const seeker = await createSeekerWithAlert(server);
  server.clock.advanceTime({ days: 30 });

  await publishListing(server);

  expect(await listNotificationTypes(server, seeker)).toEqual([]);
});

it("ignores the seeker's own listing", async ({ server }) => {
  const owner = await createSeekerWithAlert(server);

  await publishListing(server, { owner });

  expect(await listNotificationTypes(server, owner)).toEqual(['listing_approved']);
});

it('ignores a listing only for the seeker who blocked its owner', async ({ server }) => {
  const { id, owner } = await publishListing(server);
  const blockingSeeker = await createSeekerWithAlert(server);
  const otherSeeker = await createSeekerWithAlert(server);
  await callApi(server, blockingSeeker, 'POST', `/listings/${id}/block-owner`);

  await publishListing(server, { owner });

  expect(await listNotificationTypes(server, blockingSeeker)).toEqual([]);
  expect(await listNotificationTypes(server, otherSeeker)).toEqual(['search_alert_matched']);
});
