import { createApprovedListing, createUser } from '../../apps/server/test/support/factories.ts';
import { completePhotosStep } from '../tests/support/listing-form.ts';
import { launchTab, selectListingAction } from '../tests/support/screens.ts';
import { test } from './support/screenshot-test.ts';

const NEARBY_RENTS_KES = [18_000, 20_000, 22_000, 26_500, 30_000];

test('another unit, with the usual rent', async ({ app, server, captureScreen }) => {
  for (const rentKes of NEARBY_RENTS_KES) await createApprovedListing(server, { rentKes });
  const listing = await createApprovedListing(server);
  await launchTab(app, listing.owner, 'My Listings');
  await selectListingAction(app, listing, 'Add another unit here');
  await completePhotosStep(app);

  await app.tapCheckbox('Apartment');
  await app.tapButton('Increase bedrooms');
  await app.fillField('Rent per month', '24,000');
  await app.tapCheckbox('1 month');
  await app.tapCheckbox('7');
  await captureScreen('form-usual-rent', /^Similar homes nearby/);
  await captureScreen('form-suggested-title', /^We suggest one/, {
    scrollTarget: app.getText('Add toilet, floor and more'),
  });

  await app.tapButton('Next');
  await captureScreen('form-location-usual-rent', /^You ask/, { scrollTarget: app.getText(/^You ask/) });

  await app.tapButton('Next');
  const addUnitLabel = 'Send, then add another unit here';
  await captureScreen('form-add-another-unit', addUnitLabel, { scrollTarget: app.getText(addUnitLabel) });
});

test("an agent's furnished listing", async ({ app, server, captureScreen }) => {
  const owner = await createUser(server);
  const { id } = await createApprovedListing(server, {
    owner,
    contacts: [{ name: 'Dennis Ochieng', role: 'agent', phone: owner.phone }],
    monthlyChargesKes: 500,
    depositKes: 24_000,
    agentFeeKes: 5000,
    furnishing: 'partial',
    waterDaysPerWeek: 7,
  });
  await app.launchApp(await createUser(server), { listingId: id });

  await captureScreen('detail-furnished', 'Partly furnished', { scrollTarget: app.getText('Verified') });
  await captureScreen('detail-agent-fee', 'Listed by an agent', { scrollTarget: app.getText('Amenities') });
});
