import { MAX_SEARCH_ALERT_COUNT } from '@house-hunting/domain/search/saved-search-schemas';
import { describe, expect } from 'vitest';
import { deleteLapsedSearchAlerts, matchSearchAlerts } from '../../src/modules/search-alerts/search-alert-service.ts';
import {
  approveListing,
  callApi,
  createApprovedListing,
  createPaidBooking,
  createPendingListing,
  createUser,
  editListing,
  listNotificationTypes,
} from '../support/factories.ts';
import { markListingAvailable, markListingLet } from '../support/listing-requests.ts';
import { KILIMANI, MATCHING_CASES, NON_MATCHING_CASES } from '../support/search-fixtures.ts';
import { it } from '../support/server-test.ts';

function createSearchAlert(server, seeker, filters) {
  return callApi(server, seeker, 'POST', '/search-alerts', filters);
}

async function createSeekerWithAlert(server, filters = { area: 'Ruaka' }) {
  const seeker = await createUser(server);
  await createSearchAlert(server, seeker, filters);
  return seeker;
}

async function createSeekerAtAlertLimit(server) {
  const seeker = await createUser(server);
  const filterSets = Array.from({ length: MAX_SEARCH_ALERT_COUNT }, (_, index) => ({ max: 10_000 + index }));
  await Promise.all(filterSets.map((filters) => createSearchAlert(server, seeker, filters)));
  return seeker;
}

async function listSearchAlerts(server, seeker) {
  const { searchAlerts } = await callApi(server, seeker, 'GET', '/search-alerts');
  return searchAlerts;
}

/** Creates an approved listing, then runs the matching and SMS jobs. */
async function publishListing(server, overrides) {
  const listing = await createApprovedListing(server, overrides);
  await server.runQueuedJobs();
  return listing;
}

describe('managing alerts', () => {
  it('renews an alert with equal filters for 30 days', async ({ server }) => {
    const seeker = await createSeekerWithAlert(server, { amenities: ['wifi', 'water'] });
    server.clock.setTime('2027-01-20T00:00:00.000Z');

    await createSearchAlert(server, seeker, { area: '', amenities: ['water', 'wifi'] });

    expect(await listSearchAlerts(server, seeker)).toMatchObject([
      { filters: { amenities: ['water', 'wifi'] }, expiresAt: '2027-02-19T00:00:00.000Z' },
    ]);
  });

  it('refuses an alert beyond the limit', async ({ server }) => {
    const seeker = await createSeekerAtAlertLimit(server);

    const { body } = await server.sendRequest(seeker, 'POST', '/search-alerts', { beds: 2 });

    expect(body.code).toBe('search_alert_limit_reached');
    expect(await listSearchAlerts(server, seeker)).toHaveLength(MAX_SEARCH_ALERT_COUNT);
  });

  it('does not count lapsed alerts toward the limit', async ({ server }) => {
    const seeker = await createSeekerAtAlertLimit(server);
    server.clock.advanceTime({ days: 30 });

    const alert = await createSearchAlert(server, seeker, { beds: 2 });

    expect(await listSearchAlerts(server, seeker)).toEqual([alert]);
  });

  it('deletes an alert', async ({ server }) => {
    const seeker = await createUser(server);
    const alert = await createSearchAlert(server, seeker, { beds: 2 });

    await callApi(server, seeker, 'DELETE', `/search-alerts/${alert.id}`);

    expect(await listSearchAlerts(server, seeker)).toEqual([]);
  });

  it("does not delete another user's alert", async ({ server }) => {
    const seeker = await createUser(server);
    const alert = await createSearchAlert(server, seeker, { beds: 2 });

    await callApi(server, await createUser(server), 'DELETE', `/search-alerts/${alert.id}`);

    expect(await listSearchAlerts(server, seeker)).toEqual([alert]);
  });

  it('deletes only lapsed rows in the cleanup job', async ({ server }) => {
    const seeker = await createSeekerWithAlert(server);
    server.clock.advanceTime({ days: 30 });
    const { id } = await createSearchAlert(server, seeker, { beds: 2 });

    await deleteLapsedSearchAlerts(server.dependencies);

    expect(await server.database.selectFrom('searchAlerts').select('id').execute()).toEqual([{ id }]);
  });
});

describe('matching', () => {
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
});

describe('a published listing that newly matches', () => {
  async function listAlerts(server, seeker) {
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

    expect(await listAlerts(server, seeker)).toHaveLength(1);
  });

  it('alerts only those who need an added amenity', async ({ server }) => {
    const listing = await publishListing(server);
    const parkingSeeker = await createSeekerWithAlert(server, { amenities: ['parking'] });
    const otherSeeker = await createSeekerWithAlert(server);

    await editListing(server, listing, { amenities: ['water', 'parking'] });

    expect(await listAlerts(server, parkingSeeker)).toHaveLength(1);
    expect(await listAlerts(server, otherSeeker)).toHaveLength(0);
  });

  it('alerts a seeker whose alert was created during the review', async ({ server }) => {
    const listing = await editListing(server, await publishListing(server), { rentKes: 20_000 });
    server.clock.advanceTime({ minutes: 1 });
    const seeker = await createSeekerWithAlert(server);

    await approveListing(server, listing);

    expect(await listAlerts(server, seeker)).toHaveLength(1);
  });

  it('alerts when a let listing is vacant again', async ({ server }) => {
    const listing = await publishListing(server);
    const seeker = await createSeekerWithAlert(server);

    await relistListing(server, listing);

    expect(await listAlerts(server, seeker)).toHaveLength(1);
  });

  it('alerts when a lock ends, but not the seeker who held it', async ({ server }) => {
    const booking = await createPaidBooking(server, { listing: await publishListing(server) });
    const seeker = await createSeekerWithAlert(server);
    await createSearchAlert(server, booking.seeker, { area: 'Ruaka' });

    await callApi(server, booking.seeker, 'POST', `/bookings/${booking.id}/release`);

    expect(await listAlerts(server, seeker)).toHaveLength(1);
    expect(await listAlerts(server, booking.seeker)).toHaveLength(0);
  });

  it.for([
    ['confirmed', (server, { id, owner }) => callApi(server, owner, 'POST', `/listings/${id}/confirm-vacancy`)],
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
  ])('alerts when a stale listing is %s', async ([, confirmVacancy], { server }) => {
    const listing = await publishListing(server);
    server.clock.advanceTime({ days: 14 });
    const seeker = await createSeekerWithAlert(server);

    await confirmVacancy(server, listing);

    expect(await listAlerts(server, seeker)).toHaveLength(1);
  });

  it('alerts when a listing is approved 14 days after its submission', async ({ server }) => {
    const listing = await createPendingListing(server);
    const seeker = await createSeekerWithAlert(server);
    server.clock.advanceTime({ days: 14 });

    await approveListing(server, listing);

    expect(await listAlerts(server, seeker)).toHaveLength(1);
  });

  it.for([
    { days: 29, expectedCount: 1 },
    { days: 30, expectedCount: 2 },
  ])(
    'gives $expectedCount alerts in all when relisted after $days days',
    async ({ days, expectedCount }, { server }) => {
      const seeker = await createSeekerWithAlert(server);
      const listing = await publishListing(server);
      server.clock.advanceTime({ days });
      await createSearchAlert(server, seeker, { area: 'Ruaka' });

      await relistListing(server, listing);

      expect(await listAlerts(server, seeker)).toHaveLength(expectedCount);
    },
  );

  it('alerts once when two jobs run concurrently', async ({ server }) => {
    const seeker = await createSeekerWithAlert(server);
    const { id } = await createApprovedListing(server);

    await Promise.all([matchSearchAlerts(server.dependencies, id), matchSearchAlerts(server.dependencies, id)]);

    expect(await listAlerts(server, seeker)).toHaveLength(1);
  });
});

describe('SMS', () => {
  it('is sent for the first match only within 24 hours, while the feed gets every match', async ({ server }) => {
    const seeker = await createSeekerWithAlert(server);
    await publishListing(server, { title: 'First flat' });
    server.clock.advanceTime({ hours: 23, minutes: 59 });

    await publishListing(server, { title: 'Second flat' });

    expect(server.inbox.listTexts(seeker.phone)).toEqual([expect.stringContaining('First flat')]);
    expect(await listNotificationTypes(server, seeker)).toHaveLength(2);
  });

  it('has a lower priority than an SMS about a later booking', async ({ server }) => {
    await createSeekerWithAlert(server);
    const listing = await createApprovedListing(server);
    await matchSearchAlerts(server.dependencies, listing.id);
    await createPaidBooking(server, { listing });

    const [nextJob] = await server.dependencies.jobQueue.fetch('send-sms');

    expect(nextJob.data.kind).toBe('listing_booked');
  });

  it('is sent again after 24 hours', async ({ server }) => {
    const seeker = await createSeekerWithAlert(server);
    await publishListing(server);
    server.clock.advanceTime({ hours: 24 });

    await publishListing(server);

    expect(server.inbox.listTexts(seeker.phone)).toHaveLength(2);
  });
});
