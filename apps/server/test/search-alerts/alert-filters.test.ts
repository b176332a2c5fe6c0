import { expect } from 'vitest';
import { createApprovedListing, createUser, editListing, listNotificationTypes } from '../support/factories.ts';
import { it } from '../support/server-test.ts';
import { createSearchAlert } from './alert-factories.ts';

it('gives the first area and bedroom count in the fields that release 1.0 of the app reads', async ({ server }) => {
  const filters = { areas: ['Kilimani', 'Ruaka'], bedrooms: [1, 2] };

  const alert = await createSearchAlert(server, await createUser(server), filters);

  expect(alert.filters).toEqual({ ...filters, area: 'Kilimani', beds: 1 });
});

it.for([
  [
    { area: 'Ruaka', beds: 1 },
    { areas: ['Ruaka'], bedrooms: [1], hasDailyWater: false },
  ],
  [
    { areas: ['Ruaka', 'Kilimani'], bedrooms: [2, 1] },
    { areas: ['Kilimani', 'Ruaka'], bedrooms: [1, 2] },
  ],
])('renews the alert %j for the filters %j', async ([firstFilters, secondFilters], { server }) => {
  const seeker = await createUser(server);
  const { id } = await createSearchAlert(server, seeker, firstFilters);

  expect(await createSearchAlert(server, seeker, secondFilters)).toMatchObject({ id });
});

it('refuses a sixth area', async ({ server }) => {
  const filters = { areas: ['Ruaka', 'Kilimani', 'Kangemi', 'Nyali', 'Westlands', 'Karen'] };

  const { body } = await server.sendRequest(await createUser(server), 'POST', '/search-alerts', filters);

  expect(body.code).toBe('validation_failed');
});

it.for([
  { filters: { hasDailyWater: true }, changes: { waterDaysPerWeek: 7 }, expectedTypes: ['search_alert_matched'] },
  { filters: { hasPrivateToilet: true }, changes: { toilet: 'private' }, expectedTypes: ['search_alert_matched'] },
  { filters: { isFurnished: true }, changes: { furnishing: 'full' }, expectedTypes: ['search_alert_matched'] },
  { filters: { area: 'Ruaka' }, changes: { toilet: 'private' }, expectedTypes: [] },
])(
  'sends $expectedTypes for $filters after the edit $changes',
  async ({ filters, changes, expectedTypes }, { server }) => {
    const listing = await createApprovedListing(server, { waterDaysPerWeek: null, toilet: 'shared' });
    await server.runQueuedJobs();
    const seeker = await createUser(server);
    await createSearchAlert(server, seeker, filters);

    await editListing(server, listing, changes);
    await server.runQueuedJobs();

    expect(await listNotificationTypes(server, seeker)).toEqual(expectedTypes);
  },
);
