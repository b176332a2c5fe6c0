import { expect } from 'vitest';
import { createUser, createVerifier } from '../support/factories.ts';
import { it } from '../support/server-test.ts';
import { getRouteSchemas } from './registered-routes.ts';
import { arrangeRequest, getResponseStatus, getRouteName, ROUTE_TABLE } from './route-table.ts';

const routeSchemas = await getRouteSchemas();
const routeNames = [...routeSchemas.keys()];

it('has a row in ROUTE_TABLE for every registered route', () => {
  expect(ROUTE_TABLE.map(getRouteName).toSorted()).toEqual(routeNames.toSorted());
});

it('declares a response schema on every route', () => {
  expect(routeNames.filter((routeName) => !routeSchemas.get(routeName)?.response)).toEqual([]);
});

it.for(ROUTE_TABLE)('answers %s with %j', async (row, { server }) => {
  const [, expectedStatuses] = row;
  const request = await arrangeRequest(server, row);

  // The owner is last, because their request can delete the resource.
  const statuses = {
    guest: await getResponseStatus(server, null, request),
    unrelated: await getResponseStatus(server, await createUser(server), request),
    verifier: await getResponseStatus(server, await createVerifier(server), request),
    owner: await getResponseStatus(server, request.owner, request),
  };

  expect(statuses).toEqual(expectedStatuses);
});
