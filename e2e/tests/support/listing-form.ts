import { expect } from '@playwright/test';
import { getDemoPhotoPath } from '../../support/demo-photos.ts';
import { launchTab } from './screens.ts';

export async function openListingForm(app, lister) {
  await launchTab(app, lister, 'My Listings');
  await app.tapButton('Add listing');
  await app.tapButton('Step by step');
}

/** Resolves when every photo is uploaded. */
export async function addPhotos(app, photoNames) {
  await app.addGalleryPhotos(photoNames.map(getDemoPhotoPath));
  await app.getButton(`Options for photo ${photoNames.length}`).waitFor();
  await app.getText('Uploading').waitFor({ state: 'hidden' });
}

export async function completePhotosStep(app, photoNames = ['one-bedroom-1']) {
  await addPhotos(app, photoNames);
  await app.tapButton('Next');
}

export async function completeDetailsStep(app, { title = 'Garden flat near the stage', rent = '24,000' } = {}) {
  await app.tapCheckbox('Bedsitter');
  await app.fillField('Title', title);
  await app.fillField('Rent per month', rent);
  await app.tapButton('Next');
}

export function getMapPin(app) {
  return app.getMap().locator('.pin');
}

/** Taps the map's center when `position` is omitted. */
export async function tapMap(app, position?) {
  await app.getMap().locator('.leaflet-control-scale-line').waitFor();
  await app.getMap().locator('#map').click({ position });
}

/** Sets the pin with a tap on the map. */
export async function completeLocationStep(app) {
  await tapMap(app, { x: 80, y: 80 });
  await expect(app.getByRole('textbox', 'Area')).not.toBeEmpty();
  await app.tapButton('Next');
}

export async function completeContactsStep(app) {
  await app.tapCheckbox('Caretaker');
  await app.fillField('Name', 'Joseph Mwangi');
  await app.fillField('Phone number', '0700 000 101');
  await app.tapCheckbox('Each contact agreed to be listed');
  await submitForReview(app);
}

/** Submits from the details step, with the location and contacts that the form already has. */
export async function submitFromDetailsStep(app) {
  await app.tapButton('Next');
  await app.getText('Drag the pin to the gate').waitFor();
  await app.tapButton('Next');
  await submitForReview(app);
}

async function submitForReview(app) {
  await app.tapButton('Submit');
  await app.getByRole('heading', 'My Listings').waitFor();
}
