import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { callApi, createPaidBooking } from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { launchTab } from './support/screens.ts';

test('Download my data gives a JSON file with the profile, bookings, saved homes and alerts', async ({
  app,
  server,
}) => {
  const { id, receiptCode, listingId, seeker } = await createPaidBooking(server);
  await callApi(server, seeker, 'PUT', `/saved-listings/${listingId}`);
  await callApi(server, seeker, 'POST', '/search-alerts', { max: 15_000 });
  await launchTab(app, seeker, 'Account');

  const downloadEvent = app.page.waitForEvent('download');
  await app.tapButton('Download my data');
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('house-hunting-data.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    user: { phone: seeker.phone },
    bookings: [{ id, receiptCode }],
    savedListings: [{ id: listingId }],
    searchAlerts: [{ filters: { max: 15_000 } }],
  });
});
