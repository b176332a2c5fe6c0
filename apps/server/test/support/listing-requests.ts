import { callApi } from './factories.ts';

/** The listing as its owner sees it. */
export function getListing(server, { id, owner }) {
  return callApi(server, owner, 'GET', `/listings/${id}`);
}

export function markListingLet(server, { id, owner }) {
  return callApi(server, owner, 'POST', `/listings/${id}/mark-let`);
}

export function markListingAvailable(server, { id, owner }) {
  return callApi(server, owner, 'POST', `/listings/${id}/mark-available`);
}

export function confirmVacancy(server, { id, owner }) {
  return callApi(server, owner, 'POST', `/listings/${id}/confirm-vacancy`);
}

export function deleteListing(server, { id, owner }) {
  return callApi(server, owner, 'DELETE', `/listings/${id}`);
}

export function blockListingOwner(server, user, { id }) {
  return callApi(server, user, 'POST', `/listings/${id}/block-owner`);
}
