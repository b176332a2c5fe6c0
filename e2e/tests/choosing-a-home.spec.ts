import { expect } from '@playwright/test';
import { createApprovedListing, createUser } from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { expectListingCards, getListingCard, typeSearch } from './support/browse.ts';

const SUCCESS_RESULT_CODE = 0;
const KAWANGWARE = { areaName: 'Kawangware', county: 'Nairobi', lat: -1.28952, lng: 36.75248 };
const JAMHURI = { areaName: 'Jamhuri', county: 'Nairobi', lat: -1.30352, lng: 36.77448 };

test('"Upper Hill, KES 18,000" leads to homes with routes, a comparison and a booking', async ({ app, server }) => {
  const bedsitter = await createApprovedListing(server, {
    ...KAWANGWARE,
    title: 'Bedsitter near Congo stage',
    rentKes: 9500,
    monthlyChargesKes: 800,
  });
  const studio = await createApprovedListing(server, {
    ...JAMHURI,
    title: 'Studio off Ngong Road',
    rentKes: 17_500,
    monthlyChargesKes: 0,
  });
  await createApprovedListing(server, { ...JAMHURI, title: 'Flat above the budget', rentKes: 19_000 });
  await app.launchApp(await createUser(server));

  await test.step('search from the workplace', async () => {
    await typeSearch(app, 'Upper Hill, KES 18,000');
    await app.tapButton(/^I work in Upper Hill/);

    await expectListingCards(app, [studio, bedsitter]);
    await expect(getListingCard(app, studio)).toContainText(/Jamhuri.*Matatu \d+/);
    await expect(getListingCard(app, bedsitter)).toContainText(/Kawangware.*Matatu \d+/);
  });

  await test.step('compare', async () => {
    await app.tapButton('Save this home');
    await app.tapButton('Save this home');
    await app.tapButton('Saved homes');
    await app.tapButton('Compare homes');
    await app.tapCheckbox(new RegExp(bedsitter.title));
    await app.tapCheckbox(new RegExp(studio.title));
    await app.tapButton('Compare 2 homes');

    await expect(app.getByRole('heading', 'To Upper Hill')).toBeVisible();
    await expect(app.page.getByLabel(`${bedsitter.title}, 10,300, Best`)).toBeVisible();
    await expect(app.page.getByLabel(new RegExp(`^${studio.title}, One matatu, .*, Best$`))).toBeVisible();
  });

  await test.step('book', async () => {
    await app.tapButton(`View ${bedsitter.title}`);
    await app.tapButton('Book');
    await app.tapButton('Pay KES 200');
    await app.getText('Prompt sent').waitFor();
    await server.daraja.answerPrompt(server.daraja.prompts[0].accountReference, SUCCESS_RESULT_CODE);

    await expect(app.getByRole('heading', 'Booking confirmed')).toBeVisible();
    await expect(app.getText(new RegExp(`^${bedsitter.title} · KES`))).toBeVisible();
  });
});
