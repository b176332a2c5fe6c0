import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import { callApi, searchListingIds } from '../../support/factories.ts';
import { BOOKINGS, LISTING_IDS, PHOTO_IDS, USERS } from './records.ts';
import { readingTest as it } from './upgrade-test.ts';

function getAsVerifier(server, url) {
  return callApi(server, USERS.verifier, 'GET', url);
}

describe('listings', () => {
  it('returns every field of a listing', async ({ server }) => {
    expect(await callApi(server, USERS.lister, 'GET', `/listings/${LISTING_IDS.complete}`)).toMatchObject({
      title: 'Two-bedroom with every field',
      type: 'apartment',
      bedrooms: 2,
      rentKes: 35_000,
      monthlyChargesKes: 1500,
      depositKes: 37_000,
      depositNote: 'One month and water',
      amenities: ['water', 'wifi', 'security', 'parking', 'electricity_token', 'borehole'],
      description: 'Wanjirũ’s flat.\nQuiet street.',
      waterDaysPerWeek: 5,
      floor: 3,
      hasLift: true,
      toilet: 'private',
      stageWalkMinutes: 7,
      availableFrom: '2027-02-01',
      lat: -1.206,
      lng: 36.781,
      areaName: 'Ruaka',
      county: 'Kiambu',
      photoIds: PHOTO_IDS,
      contactRoles: ['landlord', 'caretaker', 'agent'],
      verifiedAt: '2027-01-03T07:02:00.000Z',
      isOwner: true,
    });
  });

  it.for([
    ['minimal', { status: 'approved', type: 'room', depositKes: null, floor: null, hasLift: null, toilet: null }],
    ['multiUnit', { status: 'approved', availability: 'bookable', vacantUnitCount: 6, lockedUnitCount: 4 }],
    ['reserved', { status: 'approved', availability: 'locked', lockedUntil: '2027-01-11T08:41:02.000Z' }],
    ['vacancyDue', { status: 'approved', availability: 'bookable' }],
    ['stale', { status: 'approved', availability: 'unavailable' }],
    ['let', { status: 'let', availability: 'unavailable' }],
    ['letToAnother', { status: 'let' }],
    ['pending', { status: 'pending', verifiedAt: null }],
    ['editedAfterApproval', { status: 'pending', version: 2, title: 'Flat after the edit' }],
    ['returnedToReview', { status: 'pending', version: 1 }],
    ['ofSuspendedLister', { status: 'pending' }],
    ['rejectedWithPreset', { status: 'rejected', rejectReason: 'Add clear photos of the inside of the home.' }],
    ['rejectedWithTypedReason', { status: 'rejected', rejectReason: 'The third photo shows a shop.' }],
    [
      'takenDownWithPreset',
      {
        status: 'rejected',
        rejectReason: 'This listing appears to be a scam.',
        rejectReasonParts: { code: 'scam', note: '' },
      },
    ],
    [
      'takenDownWithTypedReason',
      {
        status: 'rejected',
        rejectReason: 'The building is condemned.',
        rejectReasonParts: { code: null, note: 'The building is condemned.' },
      },
    ],
  ])('returns the state of the listing %s', async ([listingName, expectedFields], { server }) => {
    expect(await getAsVerifier(server, `/listings/${LISTING_IDS[listingName]}`)).toMatchObject(expectedFields);
  });

  it.for(['deleted', 'ofDeletionPending', 'erased'])('returns 404 for the listing %s', async (name, { server }) => {
    const response = await server.sendRequest(USERS.verifier, 'GET', `/listings/${LISTING_IDS[name]}`);

    expect(response).toMatchObject({ status: 404, body: { code: 'listing_not_found' } });
  });

  it("shows an active booking in its lister's listings", async ({ server }) => {
    const { listings } = await callApi(server, USERS.lister, 'GET', '/account/listings');

    expect(listings.find(({ id }) => id === LISTING_IDS.reserved)).toMatchObject({
      reservations: [{ bookingId: BOOKINGS.active.id, seekerName: 'Achieng Otieno' }],
    });
  });

  it('serves the share page', async ({ server }) => {
    const page = await callApi(server, null, 'GET', `/homes/${LISTING_IDS.complete}`);

    expect(page.toString()).toContain('Two-bedroom with every field');
  });

  it.for(['thumbnail', 'small', 'medium', 'large'])('serves the %s file of a photo', async (size, { server }) => {
    const [photoId] = PHOTO_IDS;
    const expectedBytes = await readFile(join(import.meta.dirname, 'photos/71', `${photoId}-${size}.webp`));

    expect(await callApi(server, null, 'GET', `/photos/${photoId}?size=${size}`)).toEqual(expectedBytes);
  });
});

describe('search', () => {
  it('finds the bookable listings, newest first', async ({ server }) => {
    const { alertQueued, alertMatched, ofBlockedLister, multiUnit, minimal, complete, vacancyDue } = LISTING_IDS;

    const listingIds = await searchListingIds(server, {}, USERS.otherSeeker);

    expect(listingIds).toEqual([alertQueued, alertMatched, ofBlockedLister, multiUnit, minimal, complete, vacancyDue]);
  });

  it('filters by area, rent, bedrooms and amenities', async ({ server }) => {
    const query = { area: 'Ruaka', min: 30_000, beds: 2, amenities: 'borehole' };

    expect(await searchListingIds(server, query, USERS.seeker)).toEqual([LISTING_IDS.complete]);
  });

  it("omits a blocked lister's listing", async ({ server }) => {
    expect(await searchListingIds(server, {}, USERS.seeker)).not.toContain(LISTING_IDS.ofBlockedLister);
  });
});

describe('review and moderation', () => {
  it('lists the review queue', async ({ server }) => {
    const { listings } = await getAsVerifier(server, '/review/listings');

    expect(listings).toMatchObject([
      { id: LISTING_IDS.returnedToReview, wasApproved: true, reviewFlagCount: 1 },
      { id: LISTING_IDS.editedAfterApproval, wasApproved: true, reviewFlagCount: 0 },
      { id: LISTING_IDS.pending, wasApproved: false, reviewFlagCount: 0 },
      { id: LISTING_IDS.flagged, wasApproved: false, reviewFlagCount: 4 },
    ]);
  });

  it('returns the approved terms of an edited listing', async ({ server }) => {
    const { approvedTerms } = await getAsVerifier(server, `/review/listings/${LISTING_IDS.editedAfterApproval}`);

    expect(approvedTerms).toMatchObject({ title: 'Flat before the edit', rentKes: 24_000, floor: 1 });
  });

  it('returns the approved private details of an edited listing', async ({ server }) => {
    expect(await getAsVerifier(server, `/listings/${LISTING_IDS.editedAfterApproval}/unlocked`)).toMatchObject({
      arrivalNote: 'Acacia Court, door 4C',
      approvedDetails: { arrivalNote: 'Acacia Court, door 3B', contacts: [{ phone: '+254733000010' }] },
    });
  });

  it.for([
    { kind: 'duplicate_photo', photoIndex: 0, isOtherPhotoOlder: true },
    { kind: 'contact_history', contactIndex: 0, takedownCount: 1, upheldDisputeCount: 0 },
    { kind: 'contact_history', contactIndex: 1, takedownCount: 0, upheldDisputeCount: 1 },
  ])('derives the review flag %j', async (expectedFlag, { server }) => {
    const { reviewFlags } = await getAsVerifier(server, `/review/listings/${LISTING_IDS.flagged}`);

    expect(reviewFlags).toContainEqual(expect.objectContaining(expectedFlag));
  });

  it("counts the decisions about a lister's listings", async ({ server }) => {
    const { lister } = await getAsVerifier(server, `/review/listings/${LISTING_IDS.flagged}`);

    expect(lister).toMatchObject({ id: USERS.agent.id, approvedCount: 5, rejectedCount: 3 });
  });

  it('lists the open listing reports', async ({ server }) => {
    const { listingReports } = await getAsVerifier(server, '/listing-reports');

    expect(listingReports).toMatchObject([
      { listingId: LISTING_IDS.vacancyDue, reason: 'copied_photos', note: '' },
      { listingId: LISTING_IDS.vacancyDue, reason: 'wrong_details', note: 'It has no balcony.' },
      { listingId: LISTING_IDS.vacancyDue, reason: 'other', note: 'The road is closed.' },
    ]);
  });

  it('lists the suspensions', async ({ server }) => {
    const { suspensions } = await getAsVerifier(server, '/suspensions');

    expect(suspensions).toMatchObject([
      { userId: USERS.suspendedWithTypedReason.id, reason: 'You used another person’s name.' },
      { userId: USERS.suspendedWithPreset.id, reason: 'You asked for money before a viewing.' },
    ]);
  });

  it("counts the verifier's work", async ({ server }) => {
    expect(await getAsVerifier(server, '/review/counts')).toMatchObject({
      listingCount: 4,
      disputeCount: 9,
      listingReportCount: 3,
      refundPayoutCount: 2,
    });
  });
});
