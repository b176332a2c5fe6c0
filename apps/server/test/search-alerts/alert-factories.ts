import { callApi, createApprovedListing, createUser } from '../support/factories.ts';

export function createSearchAlert(server, seeker, filters) {
  return callApi(server, seeker, 'POST', '/search-alerts', filters);
}

export async function createSeekerWithAlert(server, filters = { area: 'Ruaka' }) {
  const seeker = await createUser(server);
  await createSearchAlert(server, seeker, filters);
  return seeker;
}

/** Creates an approved listing, then runs the matching and SMS jobs. */
export async function publishListing(server, overrides) {
  const listing = await createApprovedListing(server, overrides);
  await server.runQueuedJobs();
  return listing;
}
