import { getDemoListing } from '../../apps/server/dev/demo-data/demo-listings.ts';
import { createUser } from '../../apps/server/test/support/factories.ts';
import { getDemoPhotoPath } from '../support/demo-photos.ts';
import { demoTest } from './support/demo-test.ts';
import { scrollToText, test } from './support/screenshot-test.ts';

test('listing form', async ({ app, server, captureScreen }) => {
  await app.launchApp(await createUser(server, { displayName: 'Grace Wanjiru' }));
  await app.openTab('My Listings');
  await app.tapButton('Add listing');
  await app.tapButton('Step by step');
  await app.tapButton('Next');
  await captureScreen('form-photos-missing', 'Add at least 1 photo');
  await app.addGalleryPhotos(['one-bedroom-1', 'one-bedroom-2'].map(getDemoPhotoPath));
  await app.getButton('Options for photo 2').waitFor();
  await app.getText('Uploading').waitFor({ state: 'hidden' });

  await app.page.route('**/photos', () => undefined);
  await app.page.route('**/photos', async (route) => route.continue({ postData: 'truncated' }), { times: 1 });
  await app.addGalleryPhotos(['one-bedroom-3', 'one-bedroom-4'].map(getDemoPhotoPath));
  await captureScreen('form-photos', 'Not sent. Retry');
  await app.page.evaluate(() => localStorage.setItem('preview.photoPermission', 'denied'));
  await app.tapButton('Add photo');

  await captureScreen('form-gallery-denied', 'Open Settings');
  await app.tapButton('Not now');
  await app.tapButton('Take a photo');
  await captureScreen('form-camera-denied', 'Open Settings');
  await app.tapButton('Not now');

  await app.tapButton('Next');
  await captureScreen('form-details', 'Describe the home');
  await app.fillField('Title', 'Call 0712 345 678');
  await app.fillField('Rent per month', '500');
  await app.tapCheckbox('Apartment');
  await app.tapCheckbox('Other');
  await app.fillField('Deposits', 'two');
  await app.tapButton('Next');
  await captureScreen('form-details-errors', 'Rent must be between 1,000 and 1,000,000');
  await app.tapButton('Increase bedrooms');
  await app.fillField('Title', 'Sunny one-bedroom with balcony');
  await app.fillField('Rent per month', '24,000');
  await app.fillField('Deposits', '26,000');
  await app.tapButton('Add toilet, floor and more');
  await app.tapCheckbox('7');
  await scrollToText(app, 'Lift');
  await captureScreen('form-optional-facts', 'Available from');

  await app.tapButton('Next');
  await app.getText('Drag the pin to the gate').waitFor();
  await app.tapButton('Next');
  await captureScreen('form-location-errors', /Set the pin/);
  await app.tapButton('Use my location');
  await captureScreen('form-location-denied', 'Open Settings');
  await app.tapButton('Not now');
  await app.page.context().grantPermissions(['geolocation']);
  await app.page.context().setGeolocation({ latitude: -1.2065, longitude: 36.7845 });
  await app.tapButton('Use my location');
  await app.fillField('How to find it', 'Acacia Court, door 3B');
  await app.getText(/Set the pin/).waitFor({ state: 'hidden' });
  await captureScreen('form-location', 'County');

  await app.tapButton('Next');
  await captureScreen('form-contacts', 'Add another contact');
  await app.tapCheckbox('Agent');
  await app.tapButton('Submit');
  await captureScreen('form-agent-fee', /^Enter the agent's fee/);
  await app.fillField("Agent's fee", '5,000');
  await app.tapButton('Add another contact');
  await app.tapButton('Submit');
  await captureScreen('form-contacts-errors', "Enter this contact's name");
  await app.getText('Remove').last().click();
  await scrollToText(app, 'How it will look');
  await captureScreen('form-preview', 'How it will look');
  await app.tapButton('Close');
  await captureScreen('my-listings-draft', 'Draft');
});

demoTest('my listings', async ({ app, demo, captureScreen }) => {
  await app.launchApp(demo.lister);
  await app.openTab('My Listings');
  await captureScreen('my-listings', /listings still vacant/);
  await app.tapCheckbox('To confirm');
  await captureScreen('my-listings-to-confirm', /^First tap Mark let/);
  await app.tapCheckbox('All');
  await scrollToText(app, 'Home taken');
  await captureScreen('my-listings-reserved', 'Home taken');
  await scrollToText(app, 'Hidden until confirmed');
  await captureScreen('my-listings-vacancy', 'Hidden until confirmed', {
    scrollTarget: app.getText('Hidden until confirmed'),
  });

  await app.fillField('Search my listings', 'dining area');
  await app.getText('Hidden until confirmed').waitFor({ state: 'hidden' });
  const menuLabel = `Actions for ${getDemoListing('booked').title}`;
  await app.tapButton(menuLabel);
  await captureScreen('my-listings-menu', 'Make a copy');
  await app.tapButton('Delete');
  await captureScreen('my-listings-delete-blocked', 'This home is reserved');
  await app.tapButton('Mark let');
  await app.tapRadio('No, someone else did');
  await captureScreen('my-listings-mark-let', 'Mark as let?');
  await app.tapButton('Cancel');
  await app.tapButton(menuLabel);
  await app.tapButton('Edit');
  await app.tapButton('Next');
  await app.fillField('Rent per month', '40,000');
  await captureScreen('form-edit-needs-review', /This change needs a review/);
  await app.tapButton('Next');
  await captureScreen('form-edit-location', 'Use my location');
});
