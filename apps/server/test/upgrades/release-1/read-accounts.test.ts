import { expect } from 'vitest';
import { callApi } from '../../support/factories.ts';
import { BOOKINGS, LISTING_IDS, USERS } from './records.ts';
import { readingTest as it } from './upgrade-test.ts';

it.for([
  ['seeker', { displayName: 'Achieng Otieno', role: 'user', suspensionReason: null }],
  ['verifier', { displayName: 'Faith Njeri', role: 'verifier' }],
  ['unnamed', { displayName: '' }],
  [
    'suspendedWithPreset',
    {
      suspensionReason: 'You asked for money before a viewing.',
      suspensionReasonParts: { code: 'advance_payment', note: '' },
    },
  ],
  ['suspendedWithTypedReason', { suspensionReason: 'You used another person’s name.' }],
  ['reinstatedLister', { suspensionReason: null }],
])('returns the account for the session token of %s', async ([userName, expectedFields], { server }) => {
  const user = USERS[userName];

  const account = await callApi(server, user, 'GET', '/account');

  expect(account).toMatchObject({ id: user.id, phone: user.phone, ...expectedFields });
});

it.for(['deletionPending', 'erasedSeeker'])('refuses the session token of %s', async (userName, { server }) => {
  expect(await server.sendRequest(USERS[userName], 'GET', '/account')).toMatchObject({ status: 401 });
});

it('returns the changed booking settings', async ({ server }) => {
  expect(await callApi(server, USERS.seeker, 'GET', '/settings')).toMatchObject({ bookingFeeKes: 250, lockHours: 72 });
});

it('lists the saved listings with their availability', async ({ server }) => {
  const { savedListings } = await callApi(server, USERS.seeker, 'GET', '/saved-listings');

  expect(savedListings).toMatchObject([
    { id: LISTING_IDS.reserved, availability: 'locked' },
    { id: LISTING_IDS.let, availability: 'unavailable' },
    { id: LISTING_IDS.minimal, availability: 'bookable' },
  ]);
});

it.for([
  ['seeker', { area: 'Ruaka', min: 15_000, max: 20_000, beds: 1, amenities: ['water', 'wifi'] }],
  ['alertOwner', { area: 'Kilifi County' }],
  ['alertOwner', { area: 'Zawadi Gardens' }],
  ['alertOwner', { min: 100_000, beds: 3 }],
])('lists the search alert of %s with the filters %j', async ([userName, filters], { server }) => {
  const { searchAlerts } = await callApi(server, USERS[userName], 'GET', '/search-alerts');

  expect(searchAlerts.map((alert) => alert.filters)).toContainEqual(expect.objectContaining(filters));
});

it('counts the blocked users', async ({ server }) => {
  expect(await callApi(server, USERS.seeker, 'GET', '/account/blocked-users')).toMatchObject({ blockedUserCount: 1 });
});

it("exports a seeker's data", async ({ server }) => {
  expect(await callApi(server, USERS.seeker, 'GET', '/account/data')).toMatchObject({
    user: { id: USERS.seeker.id, createdAt: '2026-12-01T07:20:00.000Z' },
    bookings: { length: 7 },
    unlockedListings: expect.arrayContaining([
      expect.objectContaining({ bookingId: BOOKINGS.active.id, arrivalNote: 'Acacia Court, door 3B' }),
    ]),
    disputes: { length: 4 },
    notifications: { length: 13 },
    savedListings: { length: 3 },
    searchAlerts: { length: 1 },
    listingReports: [{ listingId: LISTING_IDS.vacancyDue, reason: 'already_let' }],
    blockedUserCount: 1,
  });
});

it("exports a lister's listings with their private details", async ({ server }) => {
  const { listings } = await callApi(server, USERS.lister, 'GET', '/account/data');

  expect(listings.find(({ id }) => id === LISTING_IDS.complete)).toMatchObject({
    floor: 3,
    lat: -1.205678,
    contacts: [{ role: 'landlord' }, { role: 'caretaker' }, { role: 'agent' }],
  });
});
