import { expect } from 'vitest';
import { matchSearchAlerts } from '../../src/modules/search-alerts/search-alert-service.ts';
import { createApprovedListing, createPaidBooking, listNotificationTypes } from '../support/factories.ts';
import { it } from '../support/server-test.ts';
import { createSeekerWithAlert, publishListing } from './alert-factories.ts';

it('sends an SMS for the first match only within 24 hours, while the feed gets every match', async ({ server }) => {
  const seeker = await createSeekerWithAlert(server);
  await publishListing(server, { title: 'First flat' });
  server.clock.advanceTime({ hours: 23, minutes: 59 });

  await publishListing(server, { title: 'Second flat' });

  expect(server.inbox.listTexts(seeker.phone)).toEqual([expect.stringContaining('First flat')]);
  expect(await listNotificationTypes(server, seeker)).toHaveLength(2);
});

it('gives the SMS a lower priority than one about a later booking', async ({ server }) => {
  await createSeekerWithAlert(server);
  const listing = await createApprovedListing(server);
  await matchSearchAlerts(server.dependencies, listing.id);
  await createPaidBooking(server, { listing });

  const [nextJob] = await server.dependencies.jobQueue.fetch('send-sms');

  expect(nextJob.data.kind).toBe('listing_booked');
});

it('sends another SMS after 24 hours', async ({ server }) => {
  const seeker = await createSeekerWithAlert(server);
  await publishListing(server);
  server.clock.advanceTime({ hours: 24 });

  await publishListing(server);

  expect(server.inbox.listTexts(seeker.phone)).toHaveLength(2);
});
