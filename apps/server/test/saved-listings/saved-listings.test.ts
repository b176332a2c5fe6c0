import { MAX_SAVED_LISTING_COUNT } from '@house-hunting/domain/search/saved-search-schemas';
import { describe, expect } from 'vitest';
import { expireBookings } from '../../src/modules/bookings/booking-expiry-service.ts';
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
import { insertListingCopies } from '../support/insert-listing-copies.ts';
import { blockListingOwner, deleteListing, markListingLet } from '../support/listing-requests.ts';
import { releaseBooking } from '../support/payment-factories.ts';
import { KILIMANI } from '../support/search-fixtures.ts';
import { it } from '../support/server-test.ts';

function addSavedListing(server, user, listingId) {
  return callApi(server, user, 'PUT', `/saved-listings/${listingId}`);
}

async function createSavedListing(server) {
  const listing = await createApprovedListing(server);
  const seeker = await createUser(server);
  await addSavedListing(server, seeker, listing.id);
  return { listing, seeker };
}

async function listSavedListings(server, user) {
  const { savedListings } = await callApi(server, user, 'GET', '/saved-listings');
  return savedListings;
}

describe('saving', () => {
  it("lists only the user's own saved listings, last saved first", async ({ server }) => {
    const { listing: first, seeker } = await createSavedListing(server);
    const { listing: second } = await createSavedListing(server);
    server.clock.advanceTime({ minutes: 1 });

    await addSavedListing(server, seeker, second.id);

    expect(await listSavedListings(server, seeker)).toMatchObject([{ id: second.id }, { id: first.id }]);
  });

  it('is idempotent', async ({ server }) => {
    const { listing, seeker } = await createSavedListing(server);

    await addSavedListing(server, seeker, listing.id);

    expect(await listSavedListings(server, seeker)).toMatchObject([{ id: listing.id, availability: 'bookable' }]);
  });

  it('removes a saved listing for the requesting user only', async ({ server }) => {
    const { listing, seeker } = await createSavedListing(server);
    const otherSeeker = await createUser(server);
    await addSavedListing(server, otherSeeker, listing.id);

    await callApi(server, seeker, 'DELETE', `/saved-listings/${listing.id}`);

    expect(await listSavedListings(server, seeker)).toEqual([]);
    expect(await listSavedListings(server, otherSeeker)).toHaveLength(1);
  });

  it('returns 404 for a listing that was never approved', async ({ server }) => {
    const listing = await createPendingListing(server);

    const { status } = await server.sendRequest(await createUser(server), 'PUT', `/saved-listings/${listing.id}`);

    expect(status).toBe(404);
  });

  it('refuses a listing beyond the limit', async ({ server }) => {
    const listing = await createApprovedListing(server);
    const seeker = await createUser(server);
    const copyIds = await insertListingCopies(server, listing, Array(MAX_SAVED_LISTING_COUNT).fill({}));
    await Promise.all(copyIds.map((id) => addSavedListing(server, seeker, id)));

    const { body } = await server.sendRequest(seeker, 'PUT', `/saved-listings/${listing.id}`);

    expect(body.code).toBe('saved_listing_limit_reached');
    expect(await listSavedListings(server, seeker)).toHaveLength(MAX_SAVED_LISTING_COUNT);
  });
});

describe('availability', () => {
  it('is locked while another seeker has the booking', async ({ server }) => {
    const { listing, seeker } = await createSavedListing(server);

    await createPaidBooking(server, { listing });

    expect(await listSavedListings(server, seeker)).toMatchObject([{ availability: 'locked' }]);
  });

  it('is unavailable after the owner deletes the listing', async ({ server }) => {
    const { listing, seeker } = await createSavedListing(server);

    await deleteListing(server, listing);

    expect(await listSavedListings(server, seeker)).toMatchObject([
      { title: listing.title, availability: 'unavailable' },
    ]);
  });

  it('shows the approved terms and pin while an edit awaits review', async ({ server }) => {
    const { listing, seeker } = await createSavedListing(server);

    await editListing(server, listing, { ...KILIMANI, rentKes: 5000 });

    expect(await listSavedListings(server, seeker)).toMatchObject([
      { rentKes: 24_000, areaName: 'Ruaka', lat: listing.lat, lng: listing.lng, availability: 'unavailable' },
    ]);
  });
});

describe('notification when a locked listing is bookable again', () => {
  it('is sent once when the booking expires', async ({ server }) => {
    const { listing, seeker } = await createSavedListing(server);
    const booking = await createPaidBooking(server, { listing });
    server.clock.setTime(booking.expiresAt);

    await expireBookings(server.dependencies);
    await expireBookings(server.dependencies);
    await server.runQueuedJobs();

    expect(await listNotificationTypes(server, seeker)).toEqual(['saved_listing_available']);
  });

  it('is sent when the booking is released', async ({ server }) => {
    const { listing, seeker } = await createSavedListing(server);
    const booking = await createPaidBooking(server, { listing });

    await releaseBooking(server, booking);
    await server.runQueuedJobs();

    expect(await listNotificationTypes(server, seeker)).toEqual(['saved_listing_available']);
  });

  it('is not sent to the seeker whose booking ended', async ({ server }) => {
    const { listing, seeker } = await createSavedListing(server);
    const booking = await createPaidBooking(server, { listing, seeker });

    await callApi(server, seeker, 'POST', `/bookings/${booking.id}/release`);
    await server.runQueuedJobs();

    expect(await listNotificationTypes(server, seeker)).not.toContain('saved_listing_available');
  });

  it('is not sent when the lock ends because the listing is let', async ({ server }) => {
    const { listing, seeker } = await createSavedListing(server);
    await createPaidBooking(server, { listing });

    await markListingLet(server, listing);
    await server.runQueuedJobs();

    expect(await listNotificationTypes(server, seeker)).toEqual([]);
  });
});

describe('a saved listing under review', () => {
  it('has isUnderReview', async ({ server }) => {
    const { listing, seeker } = await createSavedListing(server);

    await editListing(server, listing, { rentKes: 20_000 });

    expect(await listSavedListings(server, seeker)).toMatchObject([{ isUnderReview: true }]);
  });

  it('notifies the saver once when it is approved', async ({ server }) => {
    const { listing, seeker } = await createSavedListing(server);

    await approveListing(server, await editListing(server, listing, { rentKes: 20_000 }));
    await server.runQueuedJobs();

    expect(await listNotificationTypes(server, seeker)).toEqual(['saved_listing_available']);
  });
});

describe('a saved listing of a blocked owner', () => {
  it('is omitted', async ({ server }) => {
    const { listing, seeker } = await createSavedListing(server);

    await blockListingOwner(server, seeker, listing);

    expect(await listSavedListings(server, seeker)).toEqual([]);
  });

  it('stays in the data export', async ({ server }) => {
    const { listing, seeker } = await createSavedListing(server);
    await blockListingOwner(server, seeker, listing);

    const { savedListings } = await callApi(server, seeker, 'GET', '/account/data');

    expect(savedListings).toEqual([{ id: listing.id, title: listing.title, note: '' }]);
  });

  it('causes no notification', async ({ server }) => {
    const { listing, seeker } = await createSavedListing(server);
    await blockListingOwner(server, seeker, listing);

    await approveListing(server, await editListing(server, listing, { rentKes: 20_000 }));
    await server.runQueuedJobs();

    expect(await listNotificationTypes(server, seeker)).toEqual([]);
  });
});
