import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { MAX_PAGE_REQUESTS_PER_MINUTE } from '../../src/http/request-limits.ts';
import { SW_CATALOG } from '../../src/i18n/sw-catalog.ts';
import { runDuringDatabaseOutage } from '../support/database-outage.ts';
import { it } from '../support/server-test.ts';

const BROWSER_HEADERS = { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' };
const LISTING_ID = randomUUID();

it.for([
  '/homes',
  '/homes/',
  `/homes/${LISTING_ID.slice(0, 20)}`,
  '/homes/%zz',
  `/homes/${'a'.repeat(500)}`,
  '/compare/',
  '/legal/priv',
])('answers %s with a page that says the link is incomplete', async (url, { server }) => {
  const { status, headers, body } = await server.sendRequest(null, 'GET', url);

  expect(Math.floor(status / 100)).toBe(4);
  expect(headers['content-type']).toBe('text/html; charset=utf-8');
  expect(String(body)).toContain('<h1>This link is incomplete</h1>');
});

it("answers a browser's request for any unknown path with that page, in its language", async ({ server }) => {
  const { body } = await server.sendRequest(null, 'GET', '/hom?lang=sw', undefined, BROWSER_HEADERS);

  expect(String(body)).toContain('<h1>Link hii haijakamilika</h1>');
});

it.for(['/', '/).', '%zz'])('redirects a listing link that ends in %s', async (suffix, { server }) => {
  expect(await server.sendRequest(null, 'GET', `/homes/${LISTING_ID}${suffix}`)).toMatchObject({
    status: 302,
    headers: { location: `${server.url}/homes/${LISTING_ID}` },
  });
});

it('offers to try again while the database is down', async ({ server }) => {
  const { status, body } = await runDuringDatabaseOutage(server, () =>
    server.sendRequest(null, 'GET', `/homes/${LISTING_ID}`),
  );

  expect(status).toBe(500);
  expect(String(body)).toContain('The problem is on our side.');
});

it('offers to try an SMS link again, in the chosen language, while the database is down', async ({ server }) => {
  const { body } = await runDuringDatabaseOutage(server, () => server.sendRequest(null, 'GET', '/r/0123abc?lang=sw'));

  expect(String(body)).toContain(SW_CATALOG.pages.retry);
});

it("counts every page against its address's limit", async ({ server }) => {
  await server.sendRequest(null, 'GET', '/homes/1');

  const { headers } = await server.sendRequest(null, 'GET', '/legal/terms');

  expect(Number(headers['x-ratelimit-remaining'])).toBe(MAX_PAGE_REQUESTS_PER_MINUTE - 2);
});
