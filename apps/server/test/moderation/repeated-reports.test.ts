import { expect } from 'vitest';
import { callApi, createApprovedListing, createUser } from '../support/factories.ts';
import { listListingReports } from '../support/moderation-requests.ts';
import { it } from '../support/server-test.ts';

const FIRST_REPORT = { reason: 'scam', note: 'He asked for a deposit.' };

/** Returns the open reports after one user has sent `FIRST_REPORT` and then `secondReport`. */
async function sendTwoReports(server, secondReport) {
  const { id } = await createApprovedListing(server);
  const seeker = await createUser(server);
  await callApi(server, seeker, 'POST', `/listings/${id}/reports`, FIRST_REPORT);
  server.clock.advanceTime({ minutes: 1 });
  await callApi(server, seeker, 'POST', `/listings/${id}/reports`, secondReport);
  return listListingReports(server);
}

it('keeps the first report beside one with another reason', async ({ server }) => {
  const secondReport = { reason: 'already_let', note: '' };

  expect(await sendTwoReports(server, secondReport)).toMatchObject([FIRST_REPORT, secondReport]);
});

it('appends the note of a report with the same reason', async ({ server }) => {
  expect(await sendTwoReports(server, { reason: 'scam', note: 'He asked again.' })).toMatchObject([
    { reason: 'scam', note: 'He asked for a deposit.\n\nHe asked again.' },
  ]);
});

it.for([FIRST_REPORT.note, ''])('changes nothing for the same reason with the note %j', async (note, { server }) => {
  expect(await sendTwoReports(server, { reason: 'scam', note })).toMatchObject([FIRST_REPORT]);
});
