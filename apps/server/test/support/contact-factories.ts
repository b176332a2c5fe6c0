import { callApi, createPendingListing } from './factories.ts';
import { getLinkPath } from './viewing-factories.ts';

export const CARETAKER = { name: 'Joseph Mwangi', role: 'caretaker', phone: '+254700000101' };
export const LANDLORD = { name: 'Mary Atieno', role: 'landlord', phone: '+254700000102' };

/** Returns a pending listing with the `linkPath` that `CARETAKER` received. */
export async function createListingWithContactLink(server, overrides) {
  const listing = await createPendingListing(server, overrides);
  return { ...listing, linkPath: await getLinkPath(server, CARETAKER.phone) };
}

export function getOwnDetails(server, listing) {
  return callApi(server, listing.owner, 'GET', `/listings/${listing.id}/unlocked`);
}
