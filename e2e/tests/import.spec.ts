import { expect } from '@playwright/test';
import { callApi, createUser } from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { addDraftPhoto, chooseFile, openImport } from './support/import.ts';
import { tapMap } from './support/listing-form.ts';

function createSheet(bedsitterRent) {
  return `Building,Area,Unit type,Rent,Vacant,Caretaker,Phone
Acacia Court,Ruaka,2 bedroom,28000,2,Joseph Mwangi,0700 000 101
Acacia Court,Ruaka,Bedsitter,${bedsitterRent},5,,`;
}

test('a sheet becomes listings, and the next sheet changes only what differs', async ({ app, server }) => {
  const lister = await createUser(server, { displayName: 'Grace Wanjiru' });
  await openImport(app, lister);
  await chooseFile(app, createSheet(9000));
  await app.tapButton('Save 2 homes');
  await app.tapButton('Finish the drafts');
  await app.tapButton('Set pin');
  await tapMap(app);
  await app.getText('Tap the map to set the pin').waitFor({ state: 'hidden' });
  await app.tapButton('Close');
  await addDraftPhoto(app, /^2 bedrooms/);
  await addDraftPhoto(app, /^Bedsitter/);
  await app.tapButton('Submit 2 ready homes');
  await app.tapCheckbox('Every contact of these homes agreed to be listed');
  await app.tapButton('Submit');
  await app.getText('No drafts left').waitFor();

  await openImport(app, lister);
  await chooseFile(app, createSheet(9500));
  await expect(app.getByRole('checkbox', 'Updated: 1')).toBeVisible();
  await app.tapButton('Save 2 homes');
  await app.getText('2 homes saved').waitFor();

  const { listings } = await callApi(server, lister, 'GET', '/account/listings');
  expect(listings.map(({ rentKes }) => rentKes).toSorted((first, second) => first - second)).toEqual([9500, 28_000]);
});
