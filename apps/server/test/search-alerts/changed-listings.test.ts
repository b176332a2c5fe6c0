import { expect } from 'vitest';
import { matchSearchAlerts } from '../../src/modules/search-alerts/search-alert-service.ts';
import {
  approveListing,
  callApi,
  createApprovedListing,
  createPaidBooking,
  createPendingListing,
  editListing,
  listNotificationTypes,
} from '../support/factories.ts';
import { confirmVacancy, markListingAvailable, markListingLet } from '../support/listing-requests.ts';
import { releaseBooking } from '../support/payment-factories.ts';
import { KILIMANI } from '../support/search-fixtures.ts';
import { it } from '../support/server-test.ts';
import { createSearchAlert, createSeekerWithAlert, publishListing } from './alert-factories.ts';

async function listMatchNotifications(server, seeker) {
  await server.runQueuedJobs();
  return (await listNotificationTypes(server, seeker)).filter((type) => type === 'search_alert_matched');
}

async function relistListing(server, listing) {
  await markListingLet(server, listing);
  await markListingAvailable(server, listing);
}

it.for([
  { name: 'its rent drops', filters: { max: 20_000 }, changes: { rentKes: 20_000 } },
  { name: 'its location changes', filters: { area: 'Kilimani' }, changes: KILIMANI },
])('alerts after the review when $name', async ({ filters, changes }, { server }) => {
  const seeker = await createSeekerWithAlert(server, filters);
  const listing = await publishListing(server);

  await approveListing(server, await editListing(server, listing, changes));

  expect(await listMatchNotifications(server, seeker)).toHaveLength(1);
});

it('alerts only the seeker whose filter has an added amenity', async ({ server }) => {
  const listing = await publishListing(server);
  const parkingSeeker = await createSeekerWithAlert(server, { amenities: ['parking'] });
  const otherSeeker = await createSeekerWithAlert(server);

  await editListing(server, listing, { amenities: ['water', 'parking'] });

  expect(await listMatchNotifications(server, parkingSeeker)).toHaveLength(1);
  expect(await listMatchNotifications(server, otherSeeker)).toHaveLength(0);
});

it('alerts a seeker whose alert was created during the review', async ({ server }) => {
  const listing = await editListing(server, await publishListing(server), { rentKes: 20_000 });
  server.clock.advanceTime({ minutes: 1 });
  const seeker = await createSeekerWithAlert(server);

  await approveListing(server, listing);

  expect(await listMatchNotifications(server, seeker)).toHaveLength(1);
});

it('alerts when a let listing is vacant again', async ({ server }) => {
  const listing = await publishListing(server);
  const seeker = await createSeekerWithAlert(server);

  await relistListing(server, listing);

  expect(await listMatchNotifications(server, seeker)).toHaveLength(1);
});

it('alerts when a lock ends, but not the seeker who held it', async ({ server }) => {
  const booking = await createPaidBooking(server, { listing: await publishListing(server) });
  const seeker = await createSeekerWithAlert(server);
  await createSearchAlert(server, booking.seeker, { area: 'Ruaka' });

  await releaseBooking(server, booking);

  expect(await listMatchNotifications(server, seeker)).toHaveLength(1);
  expect(await listMatchNotifications(server, booking.seeker)).toHaveLength(0);
});

it.for([
  ['confirmed', confirmVacancy],
  [
    'confirmed with all others',
    (server, { owner }) => callApi(server, owner, 'POST', '/account/listings/confirm-vacancy'),
  ],
  ['marked available', markListingAvailable],
  ['edited', (server, listing) => editListing(server, listing, { description: 'Newly painted.' })],
  [
    'edited and approved',
    async (server, listing) => approveListing(server, await editListing(server, listing, { rentKes: 20_000 })),
  ],
])('alerts when a stale listing is %s', async ([, refreshVacancy], { server }) => {
  const listing = await publishListing(server);
  server.clock.advanceTime({ days: 14 });
  const seeker = await createSeekerWithAlert(server);

  await refreshVacancy(server, listing);

  expect(await listMatchNotifications(server, seeker)).toHaveLength(1);
});

it('alerts when a listing is approved 14 days after its submission', async ({ server }) => {
  const listing = await createPendingListing(server);
  const seeker = await createSeekerWithAlert(server);
  server.clock.advanceTime({ days: 14 });

  await approveListing(server, listing);

  expect(await listMatchNotifications(server, seeker)).toHaveLength(1);
});

it.for([
  { days: 29, expectedCount: 1 },
  { days: 30, expectedCount: 2 },
])('gives $expectedCount alerts in all when relisted after $days days', async ({ days, expectedCount }, { server }) => {
  const seeker = await createSeekerWithAlert(server);
  const listing = await publishListing(server);
  server.clock.advanceTime({ days });
  await createSearchAlert(server, seeker, { area: 'Ruaka' });

  await relistListing(server, listing);

  expect(await listMatchNotifications(server, seeker)).toHaveLength(expectedCount);
});

it('alerts once when two jobs run concurrently', async ({ server }) => {
  const seeker = await createSeekerWithAlert(server);
  const { id } = await createApprovedListing(server);

  await Promise.all([matchSearchAlerts(server.dependencies, id), matchSearchAlerts(server.dependencies, id)]);

  expect(await listMatchNotifications(server, seeker)).toHaveLength(1);
});
