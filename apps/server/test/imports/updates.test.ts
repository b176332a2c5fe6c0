import { describe, expect } from 'vitest';
import { listImportedListings } from '../../src/modules/imports/import-repository.ts';
import {
  createPaidBooking,
  createPendingBooking,
  createUser,
  editListing,
  getBooking,
  searchListingIds,
} from '../support/factories.ts';
import { deleteListing, getListing, markListingLet } from '../support/listing-requests.ts';
import { suspendLister, takeDownListing } from '../support/moderation-requests.ts';
import { it } from '../support/server-test.ts';
import { applyUpdates, createImportedListing, previewFile } from './import-requests.ts';
import { previewLines } from './preview-lines.ts';

async function previewSheet(server, owner, lines) {
  return previewLines(lines, { listings: await listImportedListings(server.database, owner.id, server.clock.now()) });
}

/** Previews the row of `createImportedListing`'s listing. */
async function previewRow(server, { owner }, { type = '1br', rent = 24_000, vacant = 2, deposit = '' } = {}) {
  const lines = ['Ref,Type,Rent,Vacant,Deposit', `A1,${type},${rent},${vacant},${deposit}`];
  return (await previewSheet(server, owner, lines)).rows[0];
}

async function applyRow(server, { owner }, { update }) {
  return (await applyUpdates(server, owner, [update]))[0];
}

async function importRow(server, listing, cells) {
  return applyRow(server, listing, await previewRow(server, listing, cells));
}

describe('the preview', () => {
  it('lists the changed fields', async ({ server }) => {
    const listing = await createImportedListing(server);

    const { rows } = await previewFile(server, listing.owner, 'Ref,Type,Rent,Vacant\nA1,1br,24000,1');

    expect(rows).toMatchObject([
      { status: 'updated', changedFields: ['vacantUnitCount'], listing: { id: listing.id, vacantUnitCount: 2 } },
    ]);
  });

  it('saves nothing', async ({ server }) => {
    const listing = await createImportedListing(server);

    await previewFile(server, listing.owner, 'Ref,Type,Rent,Vacant\nA1,1br,24000,1');

    expect(await getListing(server, listing)).toMatchObject({ vacantUnitCount: 2 });
  });

  it("does not match another lister's listing", async ({ server }) => {
    await createImportedListing(server);

    expect((await previewRow(server, { owner: await createUser(server) })).status).toBe('new');
  });

  it('lists an imported listing that the sheet lacks', async ({ server }) => {
    const { id, owner } = await createImportedListing(server);

    const { missingListings } = await previewSheet(server, owner, ['Ref,Type,Rent', 'B1,Studio,9000']);

    expect(missingListings).toMatchObject([{ id }]);
  });

  it('gives a new row the pin and contacts of a listing in its building', async ({ server }) => {
    const { owner, input } = await createImportedListing(server);
    const lines = ['Ref,Building,Type,Rent', 'A1,Acacia,1br,24000', 'A2,Acacia,Studio,9000'];

    const { buildings } = await previewSheet(server, owner, lines);

    expect(buildings).toMatchObject([{ pin: { lat: input.lat, lng: input.lng }, contacts: input.contacts }]);
  });

  it('refuses a reference that now has another bedroom count', async ({ server }) => {
    const row = await previewRow(server, await createImportedListing(server), { type: '3br' });

    expect(row).toMatchObject({ status: 'faulty', faults: [{ code: 'different_home' }] });
  });
});

describe('an update', () => {
  it('returns a listing with a new rent to review, with the deposit that follows it', async ({ server }) => {
    const listing = await createImportedListing(server, { depositKes: 24_000 });

    const result = await importRow(server, listing, { rent: 25_000, deposit: '1 month' });

    expect(result).toMatchObject({ outcome: 'applied', isInReview: true });
    expect(await getListing(server, listing)).toMatchObject({ rentKes: 25_000, depositKes: 25_000 });
  });

  it('keeps the stored deposit when the sheet has none', async ({ server }) => {
    const listing = await createImportedListing(server, { depositKes: 24_000 });

    await importRow(server, listing, { rent: 25_000 });

    expect(await getListing(server, listing)).toMatchObject({ rentKes: 25_000, depositKes: 24_000 });
  });

  it('changes the vacant count without a review', async ({ server }) => {
    const listing = await createImportedListing(server);

    await importRow(server, listing, { vacant: 5 });

    expect(await getListing(server, listing)).toMatchObject({ status: 'approved', vacantUnitCount: 5 });
  });

  it('returns an unchanged stale listing to Browse', async ({ server }) => {
    const listing = await createImportedListing(server);
    server.clock.advanceTime({ days: 15 });

    await importRow(server, listing);

    expect(await searchListingIds(server)).toEqual([listing.id]);
  });

  it('marks a listing with no vacant units let', async ({ server }) => {
    const listing = await createImportedListing(server);

    await importRow(server, listing, { vacant: 0 });

    expect((await getListing(server, listing)).status).toBe('let');
  });

  it.for([{ rent: 25_000 }, { vacant: 1 }, { vacant: 0 }])('of %j is safe to repeat', async (cells, { server }) => {
    const listing = await createImportedListing(server);
    const row = await previewRow(server, listing, cells);
    await applyRow(server, listing, row);
    const updatedListing = await getListing(server, listing);

    expect((await applyRow(server, listing, row)).outcome).toBe('applied');
    expect(await getListing(server, listing)).toEqual(updatedListing);
  });

  it('is refused when the listing was edited after the preview', async ({ server }) => {
    const listing = await createImportedListing(server);
    const row = await previewRow(server, listing, { rent: 25_000 });
    await editListing(server, listing, { rentKes: 26_000 });

    expect((await applyRow(server, listing, row)).outcome).toBe('listing_changed');
  });

  it('does not relist a listing that was let after the preview', async ({ server }) => {
    const listing = await createImportedListing(server);
    const row = await previewRow(server, listing);
    await markListingLet(server, listing);

    expect((await applyRow(server, listing, row)).outcome).toBe('listing_changed');
  });

  it('is applied although an earlier one of its batch is refused', async ({ server }) => {
    const listing = await createImportedListing(server);
    const foreignRow = await previewRow(server, await createImportedListing(server), { vacant: 0 });
    const row = await previewRow(server, listing, { vacant: 1 });

    const results = await applyUpdates(server, listing.owner, [foreignRow.update, row.update]);

    expect(results.map(({ outcome }) => outcome)).toEqual(['listing_not_found', 'applied']);
  });

  it('is refused for a deleted listing', async ({ server }) => {
    const listing = await createImportedListing(server);
    const row = await previewRow(server, listing);
    await deleteListing(server, listing);

    expect((await applyRow(server, listing, row)).outcome).toBe('listing_not_found');
  });

  it('changes the rent of a listing whose last contact declined', async ({ server }) => {
    const listing = await createImportedListing(server);
    await server.database.deleteFrom('contacts').execute();

    expect((await importRow(server, listing, { rent: 25_000 })).outcome).toBe('applied');
  });

  it("is refused with a rent outside the form's range", async ({ server }) => {
    const listing = await createImportedListing(server);
    const { update } = await previewRow(server, listing);

    await expect(applyUpdates(server, listing.owner, [{ ...update, rentKes: 9 }])).rejects.toThrow('status=422');
  });

  it('is refused for a suspended lister', async ({ server }) => {
    const listing = await createImportedListing(server);
    const row = await previewRow(server, listing);
    await suspendLister(server, listing.owner);

    await expect(applyRow(server, listing, row)).rejects.toThrow('lister_suspended');
  });
});

describe('a let listing', () => {
  it.for([
    [24_000, 'approved'],
    [25_000, 'pending'],
  ])('that is vacant again at a rent of %i becomes %s', async ([rent, status], { server }) => {
    const listing = await createImportedListing(server);
    await markListingLet(server, listing);

    await importRow(server, listing, { rent, vacant: 3 });

    expect(await getListing(server, listing)).toMatchObject({ status, rentKes: rent, vacantUnitCount: 3 });
  });

  it('stays let when the sheet has no vacant counts', async ({ server }) => {
    const listing = await createImportedListing(server);
    await markListingLet(server, listing);

    const row = await previewRow(server, listing, { vacant: '' });

    expect(row).toMatchObject({ status: 'unchanged', warnings: [{ code: 'listing_let' }] });
    expect(row.update).toBeUndefined();
  });
});

describe('a taken-down listing', () => {
  it('is not resubmitted by an earlier preview', async ({ server }) => {
    const listing = await createImportedListing(server);
    const row = await previewRow(server, listing, { rent: 25_000 });
    await takeDownListing(server, listing);

    expect((await applyRow(server, listing, row)).outcome).toBe('listing_rejected');
  });

  it('is faulty in the preview, also after it was marked let', async ({ server }) => {
    const listing = await createImportedListing(server);
    await takeDownListing(server, listing);
    await markListingLet(server, listing);

    expect(await previewRow(server, listing)).toMatchObject({ faults: [{ code: 'listing_rejected' }] });
  });
});

describe('a reserved unit', () => {
  it('makes a row with no vacant units faulty', async ({ server }) => {
    const listing = await createImportedListing(server);
    await createPaidBooking(server, { listing });

    const row = await previewRow(server, listing, { vacant: 0 });

    expect(row).toMatchObject({ status: 'faulty', faults: [{ code: 'units_reserved', bookingCount: 1 }] });
  });

  it.for([
    ['paid', createPaidBooking],
    ['awaiting_pin', createPendingBooking],
  ])('keeps a booking that became %s after the preview', async ([status, createBooking], { server }) => {
    const listing = await createImportedListing(server);
    const row = await previewRow(server, listing, { vacant: 0 });
    const booking = await createBooking(server, { listing });

    expect((await applyRow(server, listing, row)).outcome).toBe('units_reserved');
    expect((await getBooking(server, booking)).status).toBe(status);
  });

  it('stays reserved when the rent changes and the other unit is let', async ({ server }) => {
    const listing = await createImportedListing(server);
    const booking = await createPaidBooking(server, { listing });

    expect((await importRow(server, listing, { rent: 25_000, vacant: 1 })).outcome).toBe('applied');
    expect((await getBooking(server, booking)).status).toBe('paid');
  });
});
