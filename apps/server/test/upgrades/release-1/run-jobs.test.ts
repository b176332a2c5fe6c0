import { expect } from 'vitest';
import { callApi, createApprovedListing, getBooking } from '../../support/factories.ts';
import { BOOKINGS, CHECKOUT_REQUEST_ID, LISTING_IDS, USERS } from './records.ts';
import { writingTest as it } from './upgrade-test.ts';

async function getLatestNotification(server, user) {
  const { notifications } = await callApi(server, user, 'GET', '/notifications');
  return notifications[0];
}

it.for([
  ['listing_booked for the owner', USERS.lister.phone, BOOKINGS.active.id],
  ['listing_booked for a contact', '+254733000021', BOOKINGS.active.id],
  ['booking_expiring', USERS.failedPayer.phone, BOOKINGS.expiring.id],
  ['vacancy_due', USERS.agent.phone, '1 listing'],
  ['search_alert_matched, which failed once', USERS.seeker.phone, 'Flat that matched an alert'],
])('runs the queued send-sms job %s', async ([, phone, expectedText], { server }) => {
  await server.runQueuedJobs();

  expect(server.inbox.listTexts(phone)).toEqual([expect.stringContaining(expectedText)]);
});

it('runs a queued query-payment job with the stored checkout request id', async ({ server }) => {
  server.daraja.prompts.push({ checkoutRequestId: CHECKOUT_REQUEST_ID, resultCode: 0 });
  server.clock.advanceTime({ minutes: 2 });

  await server.runQueuedJobs();

  expect(await getBooking(server, BOOKINGS.awaitingPin)).toMatchObject({ status: 'paid', receiptCode: null });
});

it('runs a queued query-payment job for a booking without a checkout request id', async ({ server }) => {
  server.clock.advanceTime({ minutes: 2 });

  await server.runQueuedJobs();

  expect(await getBooking(server, BOOKINGS.initiated)).toMatchObject({ status: 'failed', failReason: 'timeout' });
});

it('runs a queued match-search-alerts job', async ({ server }) => {
  await server.runQueuedJobs();

  expect(await getLatestNotification(server, USERS.otherSeeker)).toMatchObject({
    type: 'search_alert_matched',
    listingId: LISTING_IDS.alertQueued,
  });
});

it.for([
  ['an estate', 'seeker', { areaName: 'Ruaka', rentKes: 17_000 }],
  ['a county', 'alertOwner', { areaName: 'Malindi', county: 'Kilifi', lat: -3.2175, lng: 40.1191 }],
  ['free text', 'alertOwner', { areaName: 'Zawadi Gardens' }],
  ['any area', 'alertOwner', { rentKes: 120_000, bedrooms: 4 }],
])('matches a new listing to a stored alert for %s', async ([, userName, listingFields], { server }) => {
  const listing = await createApprovedListing(server, listingFields);

  await server.runQueuedJobs();

  expect(await getLatestNotification(server, USERS[userName])).toMatchObject({
    type: 'search_alert_matched',
    listingId: listing.id,
  });
});
