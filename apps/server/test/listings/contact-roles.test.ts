import { expect } from 'vitest';
import { CARETAKER } from '../support/contact-factories.ts';
import {
  callApi,
  createApprovedListing,
  createPaidBooking,
  createUser,
  editListing,
  getBooking,
} from '../support/factories.ts';
import { it } from '../support/server-test.ts';

const AGENT = { name: 'Dennis Ochieng', role: 'agent', phone: '+254700000113' };
const TERMS = { agentFeeKes: 5000, contactRoles: ['agent'] };

function createAgentListing(server) {
  return createApprovedListing(server, { contacts: [AGENT], agentFeeKes: TERMS.agentFeeKes });
}

it('accepts an agent without agentFeeKes, as release 1.0.0 sends', async ({ server }) => {
  expect(await createApprovedListing(server, { contacts: [AGENT] })).toMatchObject({ agentFeeKes: null });
});

it("keeps a booking's agentFeeKes and contactRoles after an edit", async ({ server }) => {
  const listing = await createAgentListing(server);
  const booking = await createPaidBooking(server, { listing });

  await editListing(server, listing, { contacts: [CARETAKER], agentFeeKes: null });

  expect(await getBooking(server, booking)).toMatchObject({ listing: TERMS });
});

it.for([
  { name: 'no edit', changes: {} },
  { name: 'an edit that awaits review', changes: { contacts: [CARETAKER], agentFeeKes: null } },
])("gives a saved listing's approved agentFeeKes and contactRoles after $name", async ({ changes }, { server }) => {
  const listing = await createAgentListing(server);
  const seeker = await createUser(server);
  await callApi(server, seeker, 'PUT', `/saved-listings/${listing.id}`);

  await editListing(server, listing, changes);

  expect(await callApi(server, seeker, 'GET', '/saved-listings')).toMatchObject({ savedListings: [{ terms: TERMS }] });
});

it("gives the role of the lister's own number as listerRole", async ({ server }) => {
  const owner = await createUser(server);

  const listing = await createApprovedListing(server, {
    owner,
    contacts: [CARETAKER, { ...AGENT, phone: owner.phone }],
  });

  expect(listing.listerRole).toBe('agent');
});

it('gives no listerRole when the lister is not a contact', async ({ server }) => {
  expect(await createAgentListing(server)).toMatchObject({ listerRole: null });
});
