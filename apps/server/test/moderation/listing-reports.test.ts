import { expect } from 'vitest';
import {
  callApiAsVerifier,
  createApprovedListing,
  createUser,
  createVerifier,
  searchListingIds,
} from '../support/factories.ts';
import { deleteListing } from '../support/listing-requests.ts';
import { listListingReports, reportListing, takeDownListing } from '../support/moderation-requests.ts';
import { it } from '../support/server-test.ts';

async function createReportedListing(server, overrides) {
  const listing = await createApprovedListing(server, overrides);
  await reportListing(server, await createUser(server), listing);
  return listing;
}

it('lists an open report with its listing and note', async ({ server }) => {
  const listing = await createApprovedListing(server);
  const reporter = await createUser(server);

  await reportListing(server, reporter, listing, 'They asked for a deposit.');

  expect(await listListingReports(server)).toMatchObject([
    { listingId: listing.id, listing: { title: listing.title }, note: 'They asked for a deposit.' },
  ]);
});

it('leaves a reported listing in Browse', async ({ server }) => {
  const listing = await createReportedListing(server);

  expect(await searchListingIds(server)).toEqual([listing.id]);
});

it('closes only the report that a verifier dismisses', async ({ server }) => {
  await reportListing(server, await createUser(server), await createReportedListing(server));
  const [dismissedReport, otherReport] = await listListingReports(server);

  await callApiAsVerifier(server, 'POST', `/listing-reports/${dismissedReport.id}/dismiss`);

  expect(await listListingReports(server)).toEqual([otherReport]);
});

it('does not let a verifier dismiss a report of their own listing', async ({ server }) => {
  const { owner } = await createReportedListing(server, { owner: await createVerifier(server) });
  const [report] = await listListingReports(server);

  const { body } = await server.sendRequest(owner, 'POST', `/listing-reports/${report.id}/dismiss`);

  expect(body.code).toBe('conflict_of_interest');
});

it.for([
  ['a takedown', takeDownListing],
  ["the listing's deletion", deleteListing],
])('closes the reports after %s', async ([, removeListing], { server }) => {
  await removeListing(server, await createReportedListing(server));

  expect(await listListingReports(server)).toEqual([]);
});
