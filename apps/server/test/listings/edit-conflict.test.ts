import { expect } from 'vitest';
import { callApi, createApprovedListing, editListing } from '../support/factories.ts';
import { getListing } from '../support/listing-requests.ts';
import { it } from '../support/server-test.ts';

/** Returns a function that saves changes on top of the listing's present revision. */
async function startEdit(server, { id, owner, input }) {
  const { revision } = await callApi(server, owner, 'GET', `/listings/${id}/unlocked`);
  return (changes) =>
    server.sendRequest(owner, 'PUT', `/listings/${id}`, { ...input, ...changes, expectedRevision: revision });
}

it('saves an edit of the current revision without a review', async ({ server }) => {
  const saveEdit = await startEdit(server, await createApprovedListing(server));

  const { body } = await saveEdit({ amenities: ['parking'] });

  expect(body).toMatchObject({ status: 'approved', amenities: ['parking'] });
});

it.for([
  ['a reviewed field', { rentKes: 26_000 }],
  ['an unreviewed field', { title: 'Sunny flat with balcony' }],
])('refuses an edit after a newer change of %s', async ([, newerChanges], { server }) => {
  const listing = await createApprovedListing(server);
  const saveEdit = await startEdit(server, listing);
  await editListing(server, listing, newerChanges);

  const response = await saveEdit({ amenities: ['parking'] });

  expect(response).toMatchObject({ status: 409, body: { code: 'edit_conflict' } });
  expect(await getListing(server, listing)).toMatchObject(newerChanges);
});

it('accepts a repeated edit', async ({ server }) => {
  const saveEdit = await startEdit(server, await createApprovedListing(server));
  await saveEdit({ rentKes: 26_000 });

  expect(await saveEdit({ rentKes: 26_000 })).toMatchObject({ status: 200, body: { version: 2 } });
});
