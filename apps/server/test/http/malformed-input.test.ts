import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createUser, createVerifier } from '../support/factories.ts';
import { it } from '../support/server-test.ts';
import { getRouteSchemas } from './registered-routes.ts';
import { arrangeRequest, getResponseStatus, getRouteName, ROUTE_TABLE } from './route-table.ts';

// No field accepts any of these values.
const MALFORMED_TEXTS = ['a\0b', 'a'.repeat(2000)];
const MALFORMED_JSON_VALUES = [...MALFORMED_TEXTS, '\ud800', 1e100, { key: 'value' }, [[null]]];
const MALFORMED_IDS = [...MALFORMED_TEXTS, 'undefined', '-1', "' OR 1=1"];
const MALFORMED_BODIES = ['{"phone":', '[]', '"text"', '{"__proto__":{"role":"verifier"}}'];
const MALFORMED_CURSORS = ['', '1', '1,a\0b', `NaN,${randomUUID()}`, `-1,${randomUUID()}`, `1e30,${randomUUID()}`].map(
  (text) => Buffer.from(text).toString('base64url'),
);

const routeSchemas = await getRouteSchemas();

function hasInput(row) {
  const { params, querystring, body } = routeSchemas.get(getRouteName(row));
  return Boolean(params ?? querystring ?? body);
}

/** Copies of `fields` in which one field that `schema` declares has one of `values`. */
function replaceEachField(fields, schema, values) {
  const fieldNames = Object.keys(schema.shape ?? fields);
  return fieldNames.flatMap((fieldName) => values.map((value) => ({ ...fields, [fieldName]: value })));
}

/** Each result replaces one part of the valid `request`. */
function listMalformedParts(request, { params, querystring, body: bodySchema }) {
  const parts = [];
  if (params) parts.push(...MALFORMED_IDS.map((parameter) => ({ parameter })));
  if (querystring)
    parts.push(...replaceEachField(request.query, querystring, MALFORMED_TEXTS).map((query) => ({ query })));
  if (querystring?.shape.cursor)
    parts.push(...MALFORMED_CURSORS.map((cursor) => ({ query: { ...request.query, cursor } })));
  if (bodySchema)
    parts.push(...MALFORMED_BODIES.map((body) => ({ body, headers: { 'content-type': 'application/json' } })));
  if (bodySchema && !Buffer.isBuffer(request.body))
    parts.push(...replaceEachField(request.body, bodySchema, MALFORMED_JSON_VALUES).map((body) => ({ body })));
  return parts;
}

function getAuthorizedUser(server, [, expectedStatuses], { owner }) {
  return expectedStatuses.owner === 403 ? createVerifier(server) : owner;
}

it.for(ROUTE_TABLE.filter(hasInput))('returns 4xx for each malformed input of %s', async (row, { server }) => {
  const request = await arrangeRequest(server, row);
  const user = await getAuthorizedUser(server, row, request);
  const parts = listMalformedParts(request, routeSchemas.get(getRouteName(row)));

  const results = await Promise.all(
    parts.map(async (part) => ({ part, status: await getResponseStatus(server, user, { ...request, ...part }) })),
  );

  expect(results.filter(({ status }) => status < 400 || status >= 500)).toEqual([]);
});

it.for([
  ['an unknown route', '/unknown', 'not_found'],
  ['an invalid percent-encoding', '/listings/%zz', 'invalid_request'],
])('returns an error code of the API for %s', async ([, url, expectedCode], { server }) => {
  expect((await server.sendRequest(await createUser(server), 'GET', url)).body.code).toBe(expectedCode);
});
