import { expect } from '@playwright/test';
import { createApprovedListing } from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { signInNewUser } from './support/sign-in.ts';

const SUCCESS_RESULT_CODE = 0;

test('a guest pays for a listing from its shared link, and it stays saved', async ({ app, server }) => {
  const listing = await createApprovedListing(server);
  await app.launchApp(undefined, { listingId: listing.id });
  await app.tapButton('Save this home');

  await app.tapButton('Book');
  await signInNewUser(app, server);
  await app.tapButton('Pay KES 200');
  await app.getText('Prompt sent').waitFor();
  await server.daraja.answerPrompt(server.daraja.prompts[0].accountReference, SUCCESS_RESULT_CODE);

  await expect(app.getText('Joseph Mwangi')).toBeVisible();
  expect(await server.database.selectFrom('savedListings').select('listingId').execute()).toEqual([
    { listingId: listing.id },
  ]);
});
