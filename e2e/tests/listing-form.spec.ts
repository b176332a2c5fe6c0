import { NAIROBI_CENTER } from '@house-hunting/domain/geography/coordinates';
import { expect } from '@playwright/test';
import { createUser } from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { disconnectNetwork, waitUntilStored } from './support/device.ts';
import { dragElement } from './support/gestures.ts';
import {
  addPhotos,
  completeContactsStep,
  completeDetailsStep,
  completeLocationStep,
  completePhotosStep,
  getMapPin,
  openListingForm,
  tapMap,
} from './support/listing-form.ts';
import { LOCATIONS } from './support/locations.ts';
import { getListingRow } from './support/screens.ts';

// Near the equator, at the zoom of 12 that the form's map starts with.
const DEGREES_PER_PIXEL = 360 / (256 * 2 ** 12);

function getSubmittedListing(server) {
  return server.database.selectFrom('listings').selectAll().executeTakeFirstOrThrow();
}

async function listUploadedPhotoIds(server) {
  const photos = await server.database.selectFrom('photos').select('id').orderBy('createdAt').execute();
  return photos.map(({ id }) => id);
}

test('dragging the pin sets the coordinates and suggests the area', async ({ app, server }) => {
  await openListingForm(app, await createUser(server));
  await completePhotosStep(app);
  await completeDetailsStep(app);
  await tapMap(app);
  const { lat, lng } = LOCATIONS.kilimani;

  await dragElement(getMapPin(app), {
    offsetX: (lng - NAIROBI_CENTER.lng) / DEGREES_PER_PIXEL,
    offsetY: (NAIROBI_CENTER.lat - lat) / DEGREES_PER_PIXEL,
  });

  await expect(app.getByRole('textbox', 'Area')).toHaveValue('Kilimani');
  await app.tapButton('Next');
  await completeContactsStep(app);
  expect(await getSubmittedListing(server)).toMatchObject({
    exactLat: expect.closeTo(lat, 2),
    exactLng: expect.closeTo(lng, 2),
  });
});

test('Next scrolls to the first invalid field and focuses it', async ({ app, server }) => {
  await openListingForm(app, await createUser(server));
  await completePhotosStep(app);
  await app.tapCheckbox('Bedsitter');
  await app.tapButton('Add toilet, floor and more');
  await app.getText('Available from').scrollIntoViewIfNeeded();

  await app.tapButton('Next');

  await expect(app.getByRole('textbox', 'Rent per month')).toBeFocused();
  await expect(app.getText(/^Rent must be/)).toBeInViewport();
});

test('the chosen cover is the first photo of the submitted listing', async ({ app, server }) => {
  await openListingForm(app, await createUser(server));
  await addPhotos(app, ['one-bedroom-1', 'one-bedroom-2']);
  const [firstPhotoId, secondPhotoId] = await listUploadedPhotoIds(server);

  await app.tapButton('Options for photo 2');
  await app.tapButton('Make cover photo');
  await app.tapButton('Next');
  await completeDetailsStep(app);
  await completeLocationStep(app);
  await completeContactsStep(app);

  expect(await getSubmittedListing(server)).toMatchObject({ photos: [{ id: secondPhotoId }, { id: firstPhotoId }] });
});

test('a draft written offline keeps its text and uploads its photos after a restart', async ({ app, server }) => {
  const title = 'Unfinished garden flat';
  await openListingForm(app, await createUser(server));
  await disconnectNetwork(app);
  await completePhotosStep(app, ['one-bedroom-1', 'one-bedroom-2']);
  await app.fillField('Title', title);
  await waitUntilStored(app, title);

  await app.page.goto('about:blank');
  await app.page.context().setOffline(false);
  await app.page.goto(server.url);
  await app.openTab('My Listings');
  await getListingRow(app, { title }).click();

  await expect(app.getByRole('textbox', 'Title')).toHaveValue(title);
  await app.tapButton('Back');
  await expect(app.getButton('Options for photo 2')).toBeVisible();
  await expect.poll(() => listUploadedPhotoIds(server)).toHaveLength(2);
});
