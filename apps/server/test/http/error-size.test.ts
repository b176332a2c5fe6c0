import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createListingInput, createUser } from '../support/factories.ts';
import { it } from '../support/server-test.ts';

const LISTING_URL = `/listings/${randomUUID()}`;

it.for([
  ['5,000 amenities in a query', 'GET', `/listings?amenities=${'x,'.repeat(5000)}`, undefined, 422],
  ['150 amenities in a query', 'GET', `/listings?amenities=${'x,'.repeat(150)}`, undefined, 422],
  ['5,000 numbers in bounds', 'GET', `/search/map-markers?bounds=${'1,'.repeat(5000)}`, undefined, 422],
  ['a long invalid URL', 'GET', `/listings/${'%zz'.repeat(4000)}`, undefined, 400],
  ['900 empty contacts', 'PUT', LISTING_URL, createListingInput({ contacts: Array(900).fill({}) }), 422],
  ['30,000 amenities in a body', 'PUT', LISTING_URL, createListingInput({ amenities: Array(30_000).fill(0) }), 413],
])('returns an error of less than 6 kB for %s', async ([, method, url, body, expectedStatus], { server }) => {
  const response = await server.sendRequest(await createUser(server), method, url, body);

  expect(response.status).toBe(expectedStatus);
  expect(JSON.stringify(response.body).length).toBeLessThan(6000);
});
