import { readFile } from 'node:fs/promises';
import { createApprovedListing, createPhoto, createUser } from '../../apps/server/test/support/factories.ts';
import { getDemoPhotoPath } from './demo-photos.ts';

/** An approved listing with the demo photos named by `photoNames`. */
export async function createListingWithPhotos(server, photoNames, overrides = {}) {
  const owner = await createUser(server);
  const photoIds = [];
  for (const name of photoNames)
    photoIds.push((await createPhoto(server, owner, await readFile(getDemoPhotoPath(name)))).id);
  return createApprovedListing(server, { owner, photoIds, ...overrides });
}
