import { SUNDAY_MORNING } from '../support/viewing-factories.ts';
import {
  arrangeBookedUnit,
  arrangeBooking,
  arrangeBookingStart,
  arrangeCallback,
  arrangeConfirmation,
  arrangeDispute,
  arrangeFont,
  arrangeImportPreview,
  arrangeImportUpdate,
  arrangeLegalPage,
  arrangeListerDispute,
  arrangeListing,
  arrangeListingEdit,
  arrangeListingReport,
  arrangeListingReview,
  arrangePhoto,
  arrangePhotoUpload,
  arrangeRefundPayout,
  arrangeSavedNote,
  arrangeSearchAlert,
  arrangeSignInCode,
  arrangeSuspendedUser,
  arrangeUnmatchedPayout,
  arrangeUser,
  arrangeViewingLink,
} from './route-fixtures.ts';

const allowAnyone = (status) => ({ guest: status, unrelated: status, verifier: status, owner: status });
const allowSignedIn = (status) => ({ guest: 401, unrelated: status, verifier: status, owner: status });
const allowNonOwner = (status) => ({ guest: 401, unrelated: status, verifier: status, owner: 403 });
const allowLister = (status) => ({ guest: 401, unrelated: 403, verifier: 403, owner: status });
const allowSeeker = (status) => ({ guest: 401, unrelated: 404, verifier: 404, owner: status });
const allowVerifier = (status) => ({ guest: 401, unrelated: 403, verifier: status, owner: 403 });

/** One row for each route: its method and URL, the status that each viewer gets, its fixture, and a valid body. */
export const ROUTE_TABLE = [
  ['GET /health', allowAnyone(200), arrangeUser],
  ['GET /legal/:name', allowAnyone(200), arrangeLegalPage],
  ['GET /homes/:id', allowAnyone(200), arrangeListing],
  ['GET /compare/:ids', allowAnyone(200), arrangeListing],
  ['GET /fonts/:name', allowAnyone(200), arrangeFont],
  ['GET /.well-known/assetlinks.json', allowAnyone(200), arrangeUser],
  ['GET /.well-known/apple-app-site-association', allowAnyone(200), arrangeUser],
  ['GET /r/:token', allowAnyone(200), arrangeViewingLink],
  ['POST /r/:token', allowAnyone(200), arrangeViewingLink, { answer: 'confirm' }],
  ['GET /settings', allowAnyone(200), arrangeUser],

  // The four requests use one number, so only the first succeeds.
  [
    'POST /auth/send-code',
    { guest: 204, unrelated: 429, verifier: 429, owner: 429 },
    arrangeUser,
    { phone: '0712345678' },
  ],
  ['POST /auth/verify', allowAnyone(200), arrangeSignInCode],
  ['POST /auth/sign-out', allowSignedIn(204), arrangeUser],

  ['GET /account', allowSignedIn(200), arrangeUser],
  ['PATCH /account', allowSignedIn(200), arrangeUser, { displayName: 'Amina' }],
  ['GET /account/data', allowSignedIn(200), arrangeUser],
  ['POST /account/deletion-request', allowSignedIn(202), arrangeUser],
  ['GET /usual-rent?near=-1.2,36.8&type=room&bedrooms=0', allowSignedIn(200), arrangeUser],
  ['GET /account/listings', allowSignedIn(200), arrangeUser],
  ['POST /account/listings/confirm-vacancy', allowSignedIn(204), arrangeUser],
  ['GET /account/blocked-users', allowSignedIn(200), arrangeUser],
  ['DELETE /account/blocked-users', allowSignedIn(204), arrangeUser],
  ['GET /notifications', allowSignedIn(200), arrangeUser],
  ['POST /notifications/mark-read', allowSignedIn(204), arrangeUser, { lastId: 1 }],

  ['GET /listings', allowAnyone(200), arrangeUser],
  ['GET /search/count', allowAnyone(200), arrangeUser],
  ['GET /search/rent-histogram', allowAnyone(200), arrangeUser],
  ['GET /search/nearby-areas', allowAnyone(200), arrangeUser],
  ['GET /search/nearest-rent', allowAnyone(200), arrangeUser],
  ['GET /search/bounds', allowAnyone(200), arrangeUser],
  ['GET /search/map-markers?bounds=-2,36,-1,37', allowAnyone(200), arrangeUser],
  ['GET /commutes?workplace=-1.298,36.814&origins=-1.287,36.751', allowAnyone(200), arrangeUser],
  ['GET /workplaces?text=Britam', allowAnyone(200), arrangeUser],
  ['GET /saved-listings', allowSignedIn(200), arrangeUser],
  ['GET /listing-summaries?ids=00000000-0000-4000-8000-000000000000', allowAnyone(200), arrangeUser],
  ['POST /saved-listings/merge', allowSignedIn(200), arrangeUser, { savedListings: [] }],
  ['PUT /saved-listings/:id', allowSignedIn(204), arrangeListing],
  ['PUT /saved-listings/:id/note', allowSignedIn(204), arrangeSavedNote],
  ['DELETE /saved-listings/:id', allowSignedIn(204), arrangeListing],
  ['GET /search-alerts', allowSignedIn(200), arrangeUser],
  ['POST /search-alerts', allowSignedIn(201), arrangeUser, { area: 'Ruaka' }],
  // The deletion is idempotent and applies to the caller's alerts only.
  ['DELETE /search-alerts/:id', allowSignedIn(204), arrangeSearchAlert],

  ['GET /imports/template', allowSignedIn(200), arrangeUser],
  ['POST /imports/preview', allowSignedIn(200), arrangeImportPreview],
  // Anyone but the owner gets the outcome `listing_not_found`.
  ['POST /imports/updates', allowSignedIn(200), arrangeImportUpdate],

  ['POST /photos', allowSignedIn(201), arrangePhotoUpload],
  ['GET /photos/:id', allowAnyone(200), arrangePhoto],
  ['GET /photos/:id/preview.jpg', allowAnyone(200), arrangePhoto],
  ['GET /listings/:id', allowAnyone(200), arrangeListing],
  ['GET /listings/:id/unlocked', { guest: 401, unrelated: 403, verifier: 200, owner: 200 }, arrangeListing],
  ['PUT /listings/:id', allowLister(200), arrangeListingEdit],
  ['DELETE /listings/:id', allowLister(204), arrangeListing],
  ['POST /listings/:id/mark-let', allowLister(200), arrangeListing, { tenantBookingIds: [] }],
  ['POST /listings/:id/mark-unit-let', allowLister(200), arrangeListing, { expectedVacantUnitCount: 1 }],
  ['POST /listings/:id/mark-available', allowLister(200), arrangeListing, { vacantUnitCount: 1 }],
  ['POST /listings/:id/confirm-vacancy', allowLister(200), arrangeListing],
  ['PUT /listings/:id/vacant-unit-count', allowLister(200), arrangeListing, { vacantUnitCount: 2 }],
  ['POST /listings/:id/reports', allowNonOwner(204), arrangeListing, { reason: 'scam' }],
  ['POST /listings/:id/block-owner', allowNonOwner(204), arrangeListing],

  // The verifier's request conflicts with the unrelated user's pending booking.
  ['POST /bookings', { guest: 401, unrelated: 201, verifier: 409, owner: 403 }, arrangeBookingStart],
  ['GET /bookings', allowSignedIn(200), arrangeUser],
  ['GET /bookings/:id', allowSeeker(200), arrangeBooking],
  ['POST /bookings/:id/release', allowSeeker(200), arrangeBooking],
  ['PUT /bookings/:id/viewing', allowSeeker(200), arrangeBooking, SUNDAY_MORNING],
  ['PUT /bookings/:id/viewing/outcome', allowSeeker(200), arrangeBooking, { outcome: 'took_it' }],
  ['POST /bookings/:id/viewing/answer', allowLister(200), arrangeBookedUnit, { answer: 'confirm' }],
  ['POST /bookings/:id/disputes', allowSeeker(201), arrangeBooking, { reason: 'already_let' }],
  ['POST /bookings/:id/mark-let', allowLister(200), arrangeBookedUnit, { isLetToSeeker: true }],
  ['POST /payments/callback/:token', allowAnyone(200), arrangeCallback],
  ['POST /payments/confirmation/:secret', allowAnyone(200), arrangeConfirmation],
  ['POST /payments/validation/:secret', allowAnyone(200), arrangeConfirmation],

  ['GET /review/counts', allowVerifier(200), arrangeUser],
  ['GET /review/overview', allowVerifier(200), arrangeUser],
  ['GET /review/listers?phone=0712345678', allowVerifier(200), arrangeUser],
  ['GET /review/listers/:id', allowVerifier(200), arrangeUser],
  ['GET /review/listers/:id/listings', allowVerifier(200), arrangeUser],
  ['GET /review/listings', allowVerifier(200), arrangeUser],
  ['GET /review/listings/:id', allowVerifier(200), arrangeListing],
  ['POST /listings/:id/review', allowVerifier(200), arrangeListingReview],
  ['POST /listings/:id/take-down', allowVerifier(204), arrangeListing, { reason: 'Copied photos.' }],
  ['GET /listing-reports', allowVerifier(200), arrangeUser],
  ['POST /listing-reports/:id/dismiss', allowVerifier(204), arrangeListingReport],
  ['GET /suspensions', allowVerifier(200), arrangeUser],
  ['POST /users/:id/suspend', allowVerifier(204), arrangeUser, { reason: 'Fake listings.' }],
  ['POST /users/:id/lift-suspension', allowVerifier(204), arrangeSuspendedUser, { reason: 'Proven.' }],
  ['GET /disputes', allowVerifier(200), arrangeUser],
  ['GET /disputes/:id', allowVerifier(200), arrangeDispute],
  ['PUT /disputes/:id/reply', allowLister(204), arrangeListerDispute, { reply: 'It is still vacant.' }],
  ['POST /disputes/:id/resolve', allowVerifier(200), arrangeDispute, { refund: true }],
  ['GET /payments?text=0712345678', allowVerifier(200), arrangeUser],
  ['GET /refund-payouts', allowVerifier(200), arrangeUser],
  ['POST /refund-payouts/:id/claim', allowVerifier(200), arrangeRefundPayout, { isTakeover: false }],
  ['POST /refund-payouts/:id/release', allowVerifier(204), arrangeRefundPayout],
  ['POST /refund-payouts/:id/assign', allowVerifier(200), arrangeUnmatchedPayout],
  ['POST /refund-payouts/:id/dismiss', allowVerifier(204), arrangeUnmatchedPayout],
  ['POST /refund-payouts/:id/record', allowVerifier(204), arrangeRefundPayout, { payoutCode: 'SBK7XY12AB' }],
];

/** `GET /payments?text=1` → `GET /payments` */
export function getRouteName([request]) {
  return request.split('?')[0];
}

/** Returns a valid request for the row, with the `owner` of the resource that it addresses. */
export async function arrangeRequest(server, [request, , arrangeFixture, body]) {
  const [method, path, queryText] = request.split(/[ ?]/);
  return {
    method,
    path,
    query: Object.fromEntries(new URLSearchParams(queryText)),
    body,
    ...(await arrangeFixture(server)),
  };
}

export async function getResponseStatus(server, user, { method, path, parameter, query, body, headers }) {
  const url = `${path.replace(/:\w+/, encodeURIComponent(parameter))}?${new URLSearchParams(query)}`;
  return (await server.sendRequest(user, method, url, body, headers)).status;
}
