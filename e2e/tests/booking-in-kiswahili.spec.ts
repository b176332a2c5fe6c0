import { expect } from '@playwright/test';
import { createApprovedListing, createUser } from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { getListingRow } from './support/screens.ts';

test.use({ locale: 'sw-KE' });

test('a seeker books a home in Kiswahili', async ({ app, server }) => {
  const listing = await createApprovedListing(server);
  await app.launchApp(await createUser(server));

  await getListingRow(app, listing).click();
  await app.tapButton('Hifadhi');
  await app.tapButton('Lipa KES 200');
  await app.getText('Angalia simu yako uweke PIN').waitFor();
  await server.daraja.answerPrompt(server.daraja.prompts[0].accountReference, 0);

  await expect(app.getText('Booking imethibitishwa')).toBeVisible();
  await expect(app.getButton('Mpigie Joseph Mwangi')).toBeVisible();
  await expect(app.getButton('Maelekezo')).toBeVisible();
});
