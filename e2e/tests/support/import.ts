import { addPhotos } from './listing-form.ts';
import { launchTab } from './screens.ts';

export async function openImport(app, lister) {
  await launchTab(app, lister, 'My Listings');
  await app.tapButton('Add listing');
  await app.tapButton('Import a spreadsheet');
}

/** `content` is the file's text or bytes. */
export async function chooseFile(app, content, name = 'january-units.csv') {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapButton(/^Choose (a|another) file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Adds a photo to the imported draft whose row matches `rowPattern`. */
export async function addDraftPhoto(app, rowPattern, photoName = 'one-bedroom-1') {
  await app.tapButton(rowPattern);
  await addPhotos(app, [photoName]);
  await app.tapButton('Close');
}
