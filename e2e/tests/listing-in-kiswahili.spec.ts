import { expect } from '@playwright/test';
import { createUser } from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { getDemoPhotoPath } from '../support/demo-photos.ts';
import { tapMap } from './support/listing-form.ts';
import { getListingRow, launchTab } from './support/screens.ts';

test.use({ locale: 'sw-KE' });

test('a caretaker lists a home in Kiswahili, with the suggested title', async ({ app, server }) => {
  await launchTab(app, await createUser(server), 'Matangazo');
  await app.tapButton('Tangaza nyumba');
  await app.tapButton('Hatua kwa hatua');

  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapButton('Ongeza picha');
  await (await fileChooser).setFiles(getDemoPhotoPath('one-bedroom-1'));
  await app.getText('Picha kuu').waitFor();
  await app.tapButton('Endelea');

  await app.tapCheckbox('Apartment');
  await app.tapButton('Ongeza bedroom ngapi');
  await app.fillField('Kodi kwa mwezi', '24,000');
  await app.tapButton('Endelea');

  await tapMap(app);
  await expect(app.getByRole('textbox', 'Eneo')).not.toBeEmpty();
  await app.fillField('Eneo', 'Ngara');
  await app.tapButton('Endelea');

  await app.tapCheckbox('Caretaker');
  await app.fillField('Jina', 'Joseph Mwangi');
  await app.fillField('Namba ya simu', '0700 000 101');
  await app.tapCheckbox('Kila mtu amekubali kuwekwa kwenye tangazo');
  await app.tapButton('Tuma');

  const title = 'Apartment ya bedroom 1 eneo la Ngara';
  await expect(getListingRow(app, { title })).toContainText('Linasubiri ukaguzi');
});
