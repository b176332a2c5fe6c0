import { expect } from 'vitest';
import { deleteExpiredLinkTokens } from '../../src/modules/link-tokens/link-token-service.ts';
import { getBooking } from '../support/factories.ts';
import { listTablesContaining } from '../support/list-tables-containing.ts';
import { it } from '../support/server-test.ts';
import { createLinkedBooking, getLinkPath, requestLinkPage } from '../support/viewing-factories.ts';

it('gives each recipient a different token of 128 bits', async ({ server }) => {
  const { linkPath, bookedListing } = await createLinkedBooking(server);

  expect(linkPath).toMatch(/^\/r\/[0-9a-f]{32}$/);
  expect(await getLinkPath(server, bookedListing.owner.phone)).not.toBe(linkPath);
});

it('leaves the token in no table, job or log line', async ({ server }) => {
  const { linkPath } = await createLinkedBooking(server);
  const token = linkPath.split('/').at(-1);

  await requestLinkPage(server, linkPath, { answer: 'confirm' });

  expect(await listTablesContaining(server, token)).toEqual([]);
  expect(server.logLines.join()).not.toContain(token);
});

it('forbids referrers and caching', async ({ server }) => {
  const { headers } = await requestLinkPage(server, (await createLinkedBooking(server)).linkPath);

  expect(headers).toMatchObject({ 'referrer-policy': 'no-referrer', 'cache-control': 'no-store' });
});

it.for(['/r/0123abc', '/r/'])('explains the truncated link %s', async (linkPath, { server }) => {
  const { status, html } = await requestLinkPage(server, linkPath);

  expect(status).toBe(404);
  expect(html).toContain('This link is incomplete');
});

it('explains an expired link and takes no answer from it', async ({ server }) => {
  const booking = await createLinkedBooking(server);
  server.clock.setTime(booking.expiresAt);

  const { html } = await requestLinkPage(server, booking.linkPath, { answer: 'taken', tenant: 'other' });

  expect(html).toContain('This link has expired');
  expect((await getBooking(server, booking)).endReason).toBeNull();
});

it.for([
  [8, 410],
  [10, 404],
])('answers a link %i days after the payment with %i', async ([days, expectedStatus], { server }) => {
  const { linkPath } = await createLinkedBooking(server);
  server.clock.advanceTime({ days });

  await deleteExpiredLinkTokens(server.dependencies);

  expect((await requestLinkPage(server, linkPath)).status).toBe(expectedStatus);
});
