import { callApi, callApiAsVerifier } from './factories.ts';

export function rejectListing(server, { id, version }, reason = 'The photos are too dark.') {
  return callApiAsVerifier(server, 'POST', `/listings/${id}/review`, { version, approve: false, reason });
}

export function takeDownListing(server, listing, reason = 'The photos are copied.') {
  return callApiAsVerifier(server, 'POST', `/listings/${listing.id}/take-down`, { reason });
}

export function suspendLister(server, lister, reason = 'Repeated fake listings.') {
  return callApiAsVerifier(server, 'POST', `/users/${lister.id}/suspend`, { reason });
}

export function liftSuspension(server, lister, reason = 'Ownership was proven.') {
  return callApiAsVerifier(server, 'POST', `/users/${lister.id}/lift-suspension`, { reason });
}

export function reportListing(server, reporter, listing, note = 'They asked for a viewing fee.') {
  return callApi(server, reporter, 'POST', `/listings/${listing.id}/reports`, { reason: 'scam', note });
}

export async function listReviewQueue(server) {
  return (await callApiAsVerifier(server, 'GET', '/review/listings')).listings;
}

export async function listListingReports(server) {
  return (await callApiAsVerifier(server, 'GET', '/listing-reports')).listingReports;
}

export function getListingReview(server, { id }) {
  return callApiAsVerifier(server, 'GET', `/review/listings/${id}`);
}

export function getDisputeCase(server, { id }) {
  return callApiAsVerifier(server, 'GET', `/disputes/${id}`);
}

export async function listReviewFlags(server, listing) {
  return (await getListingReview(server, listing)).reviewFlags;
}
