import { describe, expect } from 'vitest';
import { createPendingListing, createUser, createVerifier, editListing } from '../support/factories.ts';
import { rejectListing } from '../support/moderation-requests.ts';
import { it } from '../support/server-test.ts';
import { arrangeRequest, getResponseStatus, getRouteName, ROUTE_TABLE } from './route-table.ts';

// The first two end the caller's session, and the third is limited to one SMS in 30 s.
const UNREPEATABLE_ROUTE_NAMES = ['POST /auth/sign-out', 'POST /account/deletion-request', 'POST /auth/send-code'];
const WRITE_ROWS = ROUTE_TABLE.filter(
  (row) => !getRouteName(row).startsWith('GET') && !UNREPEATABLE_ROUTE_NAMES.includes(getRouteName(row)),
);

async function arrangeAllowedUser(server, [, statuses], request) {
  if (statuses.guest < 300) return null;
  if (statuses.owner < 300) return request.owner;
  return statuses.unrelated < 300 ? createUser(server) : createVerifier(server);
}

function countNotifications({ database }) {
  return database
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll().as('notificationCount'))
    .executeTakeFirst();
}

// A client that gets no response sends the same request again.
it.for(WRITE_ROWS)('answers a repeat of %s with its first status and no notification', async (row, { server }) => {
  const request = await arrangeRequest(server, row);
  const user = await arrangeAllowedUser(server, row, request);
  const firstResult = { status: await getResponseStatus(server, user, request), ...(await countNotifications(server)) };

  const status = await getResponseStatus(server, user, request);

  expect({ status, ...(await countNotifications(server)) }).toEqual(firstResult);
});

describe('a second request that is not a repeat', () => {
  async function arrangeCompletedRequest(server, routeName) {
    const row = ROUTE_TABLE.find((candidate) => getRouteName(candidate) === routeName);
    const request = await arrangeRequest(server, row);
    const user = await arrangeAllowedUser(server, row, request);
    await getResponseStatus(server, user, request);
    return { request, user };
  }

  it.for([
    ['POST /users/:id/suspend', 409],
    ['POST /users/:id/lift-suspension', 409],
    ['POST /disputes/:id/resolve', 409],
    ['POST /refund-payouts/:id/assign', 404],
    ['POST /refund-payouts/:id/dismiss', 404],
  ])("answers another verifier's %s with %i", async ([routeName, expectedStatus], { server }) => {
    const { request } = await arrangeCompletedRequest(server, routeName);

    expect(await getResponseStatus(server, await createVerifier(server), request)).toBe(expectedStatus);
  });

  it.for([
    ['POST /listings/:id/review', { approve: false, reason: 'Too dark.' }, 409],
    ['POST /listings/:id/take-down', { reason: 'Another reason.' }, 409],
    ['POST /disputes/:id/resolve', { note: 'Another note.' }, 409],
    ['POST /bookings/:id/disputes', { note: 'Another note.' }, 409],
    ['POST /refund-payouts/:id/assign', { bookingId: 'BK7Q2M9X4T' }, 404],
    ['POST /refund-payouts/:id/dismiss', { note: 'Another note.' }, 404],
  ])('answers %s with %j with %i', async ([routeName, changes, expectedStatus], { server }) => {
    const { request, user } = await arrangeCompletedRequest(server, routeName);

    const status = await getResponseStatus(server, user, { ...request, body: { ...request.body, ...changes } });

    expect(status).toBe(expectedStatus);
  });
});

it.for([
  [{ isPossibleRetry: true }, 'rejected'],
  [{ isPossibleRetry: true, title: 'Corrected title' }, 'pending'],
  [{ isPossibleRetry: false }, 'pending'],
])('saving a rejected listing with %j leaves it %s', async ([changes, expectedStatus], { server }) => {
  const listing = await createPendingListing(server);
  await rejectListing(server, listing);

  expect((await editListing(server, listing, changes)).status).toBe(expectedStatus);
});
