import { expect } from '@playwright/test';
import { callApi, createApprovedListing, createUser } from '../../../apps/server/test/support/factories.ts';

// The default listing of `createApprovedListing` matches these if it has `FACTS`.
const FILTERS = {
  areas: ['Kilimani, Nairobi', 'Ruaka'],
  min: 20_000,
  max: 25_000,
  bedrooms: [1, 2],
  amenities: ['water', 'wifi'],
  hasDailyWater: true,
  hasPrivateToilet: true,
  workplace: { lat: -1.234, lng: 36.81, name: 'Gigiri' },
  maxRides: 1,
};
const FACTS = { waterDaysPerWeek: 7, toilet: 'private' };
const BOUNDS = { south: -1.3, west: 36.7, north: -1.1, east: 36.9 };

/** Returns the listing that matches `FILTERS`. */
async function createMatchingAndOtherListing(server) {
  await createApprovedListing(server, { ...FACTS, amenities: ['water'] });
  return createApprovedListing(server, FACTS);
}

async function createSavedListing(server) {
  const user = await createUser(server);
  const listing = await createApprovedListing(server);
  await callApi(server, user, 'PUT', `/saved-listings/${listing.id}`);
  return { user, listing };
}

async function createSearchAlert(server) {
  const user = await createUser(server);
  return { user, alert: await callApi(server, user, 'POST', '/search-alerts', FILTERS) };
}

export const SEARCH_CASES = {
  async searchListings(server, callMethod) {
    const { id } = await createMatchingAndOtherListing(server);
    const parameters = { ...FILTERS, sort: 'nearest', near: { lat: -1.2, lng: 36.78 }, bounds: BOUNDS };
    expect(await callMethod(await createUser(server), parameters)).toMatchObject({ listings: [{ id }] });
  },

  async getListingCount(server, callMethod) {
    await createMatchingAndOtherListing(server);
    expect(await callMethod(await createUser(server), FILTERS)).toEqual({ listingCount: 1 });
  },

  async getRentHistogram(server, callMethod) {
    await createMatchingAndOtherListing(server);
    const { bucketCounts } = await callMethod(await createUser(server), FILTERS);
    expect(bucketCounts.filter(Boolean)).toEqual([1]);
  },

  async listNearbyAreas(server, callMethod) {
    await createMatchingAndOtherListing(server);
    const { areas } = await callMethod(await createUser(server), { ...FILTERS, areas: ['Gachie'] });
    expect(areas).toContainEqual(expect.objectContaining({ name: 'Ruaka, Kiambu', listingCount: 1 }));
  },

  async getNearestRent(server, callMethod) {
    await createMatchingAndOtherListing(server);
    const nearestRent = await callMethod(await createUser(server), { ...FILTERS, max: 21_000 });
    expect(nearestRent).toEqual({ rentKes: 24_000, isOutsideAreas: false });
  },

  async getUsualRent(server, callMethod) {
    for (const rentKes of [18_000, 20_000, 22_000, 26_000, 30_000]) await createApprovedListing(server, { rentKes });
    const query = { near: { lat: -1.206, lng: 36.781 }, type: 'apartment', bedrooms: 1 };
    expect(await callMethod(await createUser(server), query)).toEqual({ range: { minKes: 20_000, maxKes: 26_000 } });
  },

  async getResultBounds(server, callMethod) {
    const { lat, lng } = await createMatchingAndOtherListing(server);
    const { bounds } = await callMethod(await createUser(server), FILTERS);
    expect(bounds).toEqual({ south: lat, west: lng, north: lat, east: lng });
  },

  async listMapMarkers(server, callMethod) {
    await createMatchingAndOtherListing(server);
    const markerList = await callMethod(await createUser(server), { ...FILTERS, bounds: BOUNDS });
    expect(markerList).toMatchObject({ markers: [{ listingCount: 1 }] });
  },

  async listCommutes(server, callMethod) {
    const origins = [{ lat: -1.206, lng: 36.779 }, FILTERS.workplace];
    const { commutes } = await callMethod(await createUser(server), FILTERS.workplace, origins);
    expect(commutes.map(({ rides }) => rides.length)).toEqual([1, 0]);
  },

  async suggestWorkplaces(server, callMethod) {
    const { workplaces } = await callMethod(await createUser(server), 'Britam');
    expect(workplaces[0]).toMatchObject({ name: 'Britam', kind: 'stage' });
  },

  async listSavedListings(server, callMethod) {
    const { user, listing } = await createSavedListing(server);
    expect(await callMethod(user)).toMatchObject({ savedListings: [{ id: listing.id }] });
  },

  async listListingSummaries(server, callMethod) {
    const ids = [(await createApprovedListing(server)).id, (await createApprovedListing(server)).id];
    expect(await callMethod(null, ids)).toMatchObject({ savedListings: [{ id: ids[0] }, { id: ids[1] }] });
  },

  async mergeSavedListings(server, callMethod) {
    const savedListings = [{ id: (await createApprovedListing(server)).id, note: 'Close to Mum' }];
    expect(await callMethod(await createUser(server), { savedListings })).toMatchObject({
      savedListings,
      excessCount: 0,
    });
  },

  async addSavedListing(server, callMethod) {
    const user = await createUser(server);
    const { id } = await createApprovedListing(server);
    await callMethod(user, id);
    expect(await callApi(server, user, 'GET', '/saved-listings')).toMatchObject({ savedListings: [{ id }] });
  },

  async setSavedNote(server, callMethod) {
    const { user, listing } = await createSavedListing(server);
    await callMethod(user, listing.id, { note: 'Close to Mum' });
    expect(await callApi(server, user, 'GET', '/saved-listings')).toMatchObject({
      savedListings: [{ note: 'Close to Mum' }],
    });
  },

  async removeSavedListing(server, callMethod) {
    const { user, listing } = await createSavedListing(server);
    await callMethod(user, listing.id);
    expect(await callApi(server, user, 'GET', '/saved-listings')).toEqual({ savedListings: [] });
  },

  async listSearchAlerts(server, callMethod) {
    const { user, alert } = await createSearchAlert(server);
    expect(await callMethod(user)).toEqual({ searchAlerts: [alert] });
  },

  async createSearchAlert(server, callMethod) {
    expect(await callMethod(await createUser(server), FILTERS)).toMatchObject({ filters: FILTERS });
  },

  async deleteSearchAlert(server, callMethod) {
    const { user, alert } = await createSearchAlert(server);
    await callMethod(user, alert.id);
    expect(await callApi(server, user, 'GET', '/search-alerts')).toEqual({ searchAlerts: [] });
  },
};
