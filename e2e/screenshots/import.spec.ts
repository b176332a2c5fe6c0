import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@house-hunting/domain/imports/import-limits';
import { createImportedListing } from '../../apps/server/test/imports/import-requests.ts';
import {
  createApprovedListing,
  createPaidBooking,
  createUser,
  editListing,
} from '../../apps/server/test/support/factories.ts';
import { uploadDemoPhotos } from '../support/demo-photos.ts';
import { disconnectNetwork } from '../tests/support/device.ts';
import { addDraftPhoto, chooseFile, openImport } from '../tests/support/import.ts';
import { launchTab, tapSheetButton } from '../tests/support/screens.ts';
import { test } from './support/screenshot-test.ts';

const WEEKLY_SHEET = `Ref,Property,Location,House type,Figure,Vacancies,GPS,Remarks
B1,Acacia Court,Ruaka,2br,28000,2,,Repainted
B2,Acacia Court,Ruaka,Bed-sitter,9000,5,https://maps.app.goo.gl/x1,
A1,Baraka Flats,Roysambu,1br,24000,1,,Keys at shop
A2,Baraka Flats,Roysambu,1br,26000,2,,
A3,Baraka Flats,Roysambu,1br,24000,2,,
B3,Cedar Heights,Kasarani,Studio,call,1,,`;

const FIRST_SHEET = `Building,Area,Unit type,Title,Rent,Vacant,Map pin
Acacia Court,Ruaka,2 bedroom,Acacia corner flat,28000,2,"-1.2056, 36.7845"
Acacia Court,Ruaka,Bedsitter,Acacia garden wing,9000,5,
Acacia Court,Ruaka,1 bedroom,Acacia top flat,18000,1,
Baraka Flats,Roysambu,1 bedroom,Baraka front flat,16000,1,`;

/** Resolves with a function that lets the delayed requests proceed. */
async function delayRequests(app, urlPattern) {
  const { promise, resolve } = Promise.withResolvers();
  await app.page.route(urlPattern, (route) => promise.then(() => route.fallback()));
  return resolve;
}

test('choosing a file', async ({ app, server, captureScreen }) => {
  await openImport(app, await createUser(server));
  await captureScreen('import-start', 'Bring all your homes at once');

  const resumeRequests = await delayRequests(app, /imports\/preview/);
  await chooseFile(app, Buffer.from([0x50, 0x4b, 3, 4, 0, 0]), 'damaged.xlsx');
  await captureScreen('import-reading', 'Reading your file…');
  resumeRequests();
  await captureScreen('import-unreadable', /^We couldn’t read this file/);

  await chooseFile(app, Buffer.alloc(MAX_IMPORT_BYTES + 1));
  await captureScreen('import-too-large', /^This file is too large/);
  await chooseFile(app, `Building,Unit type,Rent\n${'Acacia,Studio,9000\n'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`);
  await captureScreen('import-too-many-rows', /^This sheet has more than/);
  await chooseFile(app, 'Building,Unit type,Rent\n');
  await captureScreen('import-no-rows', 'No homes in this sheet');

  await app.tapButton('Choose another file');
  await disconnectNetwork(app);
  await captureScreen('import-offline', "You're offline.");
});

test("next week's sheet", async ({ app, server, captureScreen }) => {
  const owner = await createUser(server);
  const createListing = async (number, title) =>
    createImportedListing(server, {
      title,
      importKey: `reference:a-${number}`,
      ...(await uploadDemoPhotos(server, owner, [`one-bedroom-${number}`])),
    });
  const firstListing = await createListing(1, 'Baraka front flat');
  await createListing(2, 'Baraka top flat');
  await createListing(3, 'Baraka back flat');
  await createListing(4, 'Elgon garden flat');
  await openImport(app, owner);
  await chooseFile(app, WEEKLY_SHEET);
  await captureScreen('import-columns', 'We still need a column for:');
  await app.tapButton(/^Figure/);
  await captureScreen('import-column-choice', 'What is in “Figure”?');
  await app.tapCheckbox('Rent');
  await app.tapButton('Continue');

  await captureScreen('import-preview', 'Save 5 homes');
  await app.tapCheckbox('New: 2');
  await captureScreen('import-preview-new', 'Acacia Court');
  await app.tapCheckbox('Updated: 2');
  await captureScreen('import-preview-updated', 'Goes to review');
  await app.tapCheckbox('1 with no change');
  await captureScreen('import-preview-unchanged', 'No change');
  await app.tapCheckbox('1 with no change');
  await app.tapButton('See which');
  await captureScreen('import-preview-missing', 'Elgon garden flat');
  await app.tapCheckbox('To fix: 1');
  await app.tapButton('Fix');
  await app.fillField('Rent', 'ask');
  await tapSheetButton(app, 'Fix row 7', 'Fix');
  await captureScreen('import-fix-row', 'Rent says “ask”');
  await app.fillField('Rent', '12k');
  await tapSheetButton(app, 'Fix row 7', 'Fix');
  await app.getButton('Save 6 homes').waitFor();

  await editListing(server, firstListing, { vacantUnitCount: 4 });
  await app.page.route(/imports\/updates/, (route) => route.fulfill({ status: 502 }), { times: 1 });
  const resumeRequests = await delayRequests(app, /imports\/updates/);
  await app.tapButton('Save 6 homes');
  await captureScreen('import-saving', '3 of 6 done');
  resumeRequests();
  await captureScreen('import-saving-interrupted', 'Continue');
  await app.tapButton('Continue');
  await captureScreen('import-saved', '5 homes saved');
});

test('imported drafts', async ({ app, server, captureScreen }) => {
  await openImport(app, await createUser(server, { displayName: 'Grace Wanjiru' }));
  await chooseFile(app, FIRST_SHEET);
  await app.tapButton('Save 4 homes');
  await app.tapButton('Close');
  await captureScreen('my-listings-imported-drafts', '4 imported drafts');
  await app.getText('4 imported drafts').click();
  await captureScreen('import-drafts', '4 drafts have no contact');
  await app.tapButton('Add one for all');
  await app.tapCheckbox('Agent');
  await app.fillField('Phone number', '700 000 101');
  await captureScreen('import-drafts-contact', 'Who should people call?');
  await app.tapButton('Save');
  await app.getText('4 drafts need the agent’s fee').waitFor();
  await app.tapButton('Add one for all');
  await captureScreen('import-drafts-agent-fee', 'What does the agent charge?');
  await app.fillField('Agent’s fee', '0');
  await app.tapButton('Save');
  await addDraftPhoto(app, /^2 bedrooms/);
  await addDraftPhoto(app, /^Bedsitter/, 'house-1');
  await captureScreen('import-drafts-ready', 'Submit 2 ready homes');
  await app.tapButton('Delete all drafts');
  await captureScreen('import-drafts-delete', 'Delete 4 drafts?');
  await app.tapButton('Cancel');

  await app.tapButton('Submit 2 ready homes');
  await app.tapButton('Submit');
  await captureScreen('import-submit-consent', /^Ask your contacts first/);
  await app.tapCheckbox('Every contact of these homes agreed to be listed');
  const rateLimitBody = { code: 'request_rate_limited', retryAfterSeconds: 600 };
  const responses = [
    (route) => route.fallback(),
    async (route) => route.fulfill({ response: await route.fetch(), status: 500, json: { code: 'internal_error' } }),
    (route) =>
      route.fulfill({
        status: 429,
        json: rateLimitBody,
        headers: { 'x-server-time': String(server.clock.now().getTime()) },
      }),
  ];
  await app.page.route(/\/listings\/[\w-]{36}$/, (route) => (responses.shift() ?? (() => route.fallback()))(route));
  await app.tapButton('Submit');
  await captureScreen('import-submit-interrupted', /^Something went wrong/);
  await app.tapButton('Continue');
  await captureScreen('import-submit-waiting', /^That was a lot at once/);
  await app.tapButton('Cancel');
  await app.tapButton('Submit 1 ready home');
  await app.tapButton('Submit');
  await captureScreen('import-submitted', /^Tap a home to add what it lacks/);
  await app.tapButton('Delete all drafts');
  await app.tapButton('Delete');
  await captureScreen('import-drafts-empty', 'No drafts left');
});

test('selecting several listings', async ({ app, server, captureScreen }) => {
  const owner = await createUser(server);
  const listings = [];
  for (const title of ['Acacia corner flat', 'Baraka front flat', 'Cedar top flat'])
    listings.push(
      await createApprovedListing(server, {
        title,
        ...(await uploadDemoPhotos(server, owner, [`two-bedroom-${listings.length + 1}`])),
      }),
    );
  await createPaidBooking(server, { listing: listings[0] });
  await launchTab(app, owner, 'My Listings');
  await captureScreen('my-listings-selectable', 'Select several');
  await app.tapButton('Select several');
  await app.tapButton('Select all');
  await captureScreen('my-listings-selection', '3 selected');
  await app.tapButton('Still vacant');
  await captureScreen('my-listings-selection-confirm', 'Are 3 listings still vacant?');
  await tapSheetButton(app, 'Are 3 listings still vacant?', 'Cancel');
  await app.tapButton('Mark let');
  await captureScreen('my-listings-selection-mark-let', '1 reserved listing stays as it is');
  await createPaidBooking(server, { listing: listings[1] });
  await tapSheetButton(app, 'Mark 2 listings as let?', 'Mark let');
  await captureScreen('my-listings-selection-failed', '1 listing was not changed.');
});
