import { MAX_SEARCH_ALERT_COUNT } from '@house-hunting/domain/search/saved-search-schemas';
import { expect } from 'vitest';
import { deleteLapsedSearchAlerts } from '../../src/modules/search-alerts/search-alert-service.ts';
import { callApi, createUser } from '../support/factories.ts';
import { it } from '../support/server-test.ts';
import { createSearchAlert, createSeekerWithAlert } from './alert-factories.ts';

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
