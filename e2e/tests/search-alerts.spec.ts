import { expect } from '@playwright/test';
import { createApprovedListing, createUser } from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { submitSearch } from './support/browse.ts';

test('an alert reports each matching home in the feed, with one text message', async ({ app, server }) => {
  const seeker = await createUser(server);
  await app.launchApp(seeker);
  await submitSearch(app, 'ruaka under 25k');
  await app.tapButton('Tell me when one is listed');
  await app.getText('Alert is on').waitFor();

  await createApprovedListing(server, { title: 'Affordable garden flat', rentKes: 20_000 });
  await createApprovedListing(server, { title: 'Affordable corner flat', rentKes: 22_000 });
  await createApprovedListing(server, { title: 'Costly penthouse', rentKes: 90_000 });
  await server.runQueuedJobs();
  // The matching jobs have queued the text message.
  await server.runQueuedJobs({ ignoreStartAfter: true });
  await app.page.reload();

  await app.tapButton('Notifications, 2 unread');
  await expect(app.page.getByRole('button', { name: 'A new home matches your alert Affordable' })).toHaveCount(2);
  expect(server.inbox.listTexts(seeker.phone)).toHaveLength(1);
});
