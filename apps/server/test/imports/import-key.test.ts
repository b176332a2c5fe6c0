import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { callApi, createApprovedListing, createPendingListing, createUser } from '../support/factories.ts';
import { listTablesContaining } from '../support/list-tables-containing.ts';
import { it } from '../support/server-test.ts';

const importKey = 'reference:ac-7';

function submitCopy(server, { owner, input }) {
  return server.sendRequest(owner, 'PUT', `/listings/${randomUUID()}`, input);
}

it('accepts a repeated submission of the same listing', async ({ server }) => {
  const { id, owner, input } = await createPendingListing(server, { importKey });

  expect((await server.sendRequest(owner, 'PUT', `/listings/${id}`, input)).status).toBe(200);
});

it('refuses a second listing with the same importKey', async ({ server }) => {
  const listing = await createPendingListing(server, { importKey });

  expect(await submitCopy(server, listing)).toMatchObject({ status: 409, body: { code: 'already_imported' } });
});

it('creates one listing when two phones submit the same row at once', async ({ server }) => {
  const { owner, input } = await createPendingListing(server);
  const listing = { owner, input: { ...input, importKey } };

  const responses = await Promise.all([submitCopy(server, listing), submitCopy(server, listing)]);

  expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
});

it('lets another lister use the same importKey', async ({ server }) => {
  await createPendingListing(server, { importKey });

  expect(await createPendingListing(server, { importKey })).toMatchObject({ status: 'pending' });
});

it('removes the importKey of a deleted listing', async ({ server }) => {
  const { id, owner } = await createPendingListing(server, { importKey });

  await callApi(server, owner, 'DELETE', `/listings/${id}`);

  expect(await listTablesContaining(server, importKey)).toEqual([]);
});

it('does not show the importKey to a seeker', async ({ server }) => {
  const { id } = await createApprovedListing(server, { importKey });

  const listing = await callApi(server, await createUser(server), 'GET', `/listings/${id}`);

  expect(JSON.stringify(listing)).not.toContain(importKey);
});

it("includes the importKey in the owner's data export", async ({ server }) => {
  const { owner } = await createPendingListing(server, { importKey });

  expect(await callApi(server, owner, 'GET', '/account/data')).toMatchObject({ listings: [{ importKey }] });
});
