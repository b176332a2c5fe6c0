import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createPhoto } from '../../apps/server/test/support/factories.ts';

export function getDemoPhotoPath(name) {
  return fileURLToPath(new URL(`../../apps/server/dev/demo-data/photos/${name}.jpg`, import.meta.url));
}

/** Returns the `owner` and `photoIds` fields of a listing with those demo photos. */
export async function uploadDemoPhotos(server, owner, names) {
  const photoIds = [];
  for (const name of names)
    photoIds.push((await createPhoto(server, owner, await readFile(getDemoPhotoPath(name)))).id);
  return { owner, photoIds };
}
