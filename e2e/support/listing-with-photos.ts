import { createApprovedListing, createUser } from '../../apps/server/test/support/factories.ts';
import { uploadDemoPhotos } from './demo-photos.ts';

/** An approved listing with the demo photos named by `photoNames`. */
export async function createListingWithPhotos(server, photoNames, overrides = {}) {
  const photoFields = await uploadDemoPhotos(server, await createUser(server), photoNames);
  return createApprovedListing(server, { ...photoFields, ...overrides });
}
