import { describe, expect } from 'vitest';
import { sendVacancyReminders } from '../../src/modules/listing-management/vacancy-service.ts';
import {
  callApi,
  createApprovedListing,
  editListing,
  listNotificationTypes,
  searchListingIds,
} from '../support/factories.ts';
import { confirmVacancy, markListingAvailable, markListingLet } from '../support/listing-requests.ts';
import { it } from '../support/server-test.ts';

async function sendRemindersAfter(server, duration) {
  server.clock.advanceTime(duration);
  await sendVacancyReminders(server.dependencies);
  await server.runQueuedJobs();
}

describe('reminders', () => {
  it("sends one notification and one SMS for all of a lister's due listings", async ({ server }) => {
    const { owner } = await createApprovedListing(server);
    await createApprovedListing(server, { owner });

    await sendRemindersAfter(server, { days: 7 });

    expect(await listNotificationTypes(server, owner)).toEqual(['vacancy_due', 'listing_approved', 'listing_approved']);
    expect(server.inbox.listTexts(owner.phone)).toEqual([expect.stringContaining('confirm 2 listings')]);
  });

  it('sends none before 7 days', async ({ server }) => {
    await createApprovedListing(server);

    await sendRemindersAfter(server, { days: 6, hours: 23 });

    expect(server.inbox.messages).toEqual([]);
  });

  it('sends none for a let listing', async ({ server }) => {
    await markListingLet(server, await createApprovedListing(server));

    await sendRemindersAfter(server, { days: 7 });

    expect(server.inbox.messages).toEqual([]);
  });

  it('does not repeat an unanswered reminder', async ({ server }) => {
    await createApprovedListing(server);
    await sendRemindersAfter(server, { days: 7 });

    await sendRemindersAfter(server, { days: 1 });

    expect(server.inbox.messages).toHaveLength(1);
  });

  it('reminds again 7 days after a confirmation', async ({ server }) => {
    const listing = await createApprovedListing(server);
    await sendRemindersAfter(server, { days: 7 });
    await confirmVacancy(server, listing);

    await sendRemindersAfter(server, { days: 7 });

    expect(server.inbox.messages).toHaveLength(2);
  });
});

describe('staleness', () => {
  it('keeps a listing in Browse until 14 days have passed', async ({ server }) => {
    const listing = await createApprovedListing(server);

    server.clock.advanceTime({ days: 14, seconds: -1 });

    expect(await searchListingIds(server)).toEqual([listing.id]);
  });

  it('removes a listing from Browse after 14 days', async ({ server }) => {
    await createApprovedListing(server);

    server.clock.advanceTime({ days: 14 });

    expect(await searchListingIds(server)).toEqual([]);
  });

  it.for([
    ['confirms it', confirmVacancy],
    ['marks it available', markListingAvailable],
    ['submits it again', (server, listing) => editListing(server, listing, {})],
  ])('makes a stale listing bookable when its owner %s', async ([, sendAction], { server }) => {
    const listing = await createApprovedListing(server);
    server.clock.advanceTime({ days: 14 });

    expect(await sendAction(server, listing)).toMatchObject({
      availability: 'bookable',
      vacancyConfirmedAt: server.clock.now().toISOString(),
    });
  });

  it("confirms all of one lister's due listings at once", async ({ server }) => {
    const { owner } = await createApprovedListing(server);
    await createApprovedListing(server, { owner });
    const { owner: otherOwner } = await createApprovedListing(server);
    server.clock.advanceTime({ days: 7 });

    await callApi(server, owner, 'POST', '/account/listings/confirm-vacancy');

    expect((await callApi(server, owner, 'GET', '/account/listings')).vacancyDueCount).toBe(0);
    expect((await callApi(server, otherOwner, 'GET', '/account/listings')).vacancyDueCount).toBe(1);
  });
});
