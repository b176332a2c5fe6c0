import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { Dependencies } from '../../src/dependencies.ts';
import { uploadPhoto } from '../../src/modules/photos/photo-service.ts';
import { ACCOUNT_NAMES, type AccountName } from './demo-accounts.ts';
import { DEMO_LISTINGS } from './demo-listings.ts';
import type { DemoUsers } from './demo-users.ts';

export interface DemoPhoto {
  id: string;
  owner: AccountName;
  name: string;
}

async function readPhotoBytes(owner: AccountName, name: string): Promise<Buffer> {
  const bytes = await readFile(new URL(`photos/${name}.jpg`, import.meta.url));
  // A mirror image has another perceptual hash, so the lister's photos are not flagged as copies of the agents'.
  return owner === 'lister' ? sharp(bytes).flop().jpeg({ quality: 95 }).toBuffer() : bytes;
}

function listPhotoNames(owner: AccountName): string[] {
  const listings = DEMO_LISTINGS.filter((listing) => listing.owner === owner);
  return [...new Set(listings.flatMap((listing) => listing.photoNames))];
}

/** Uploads a photo once for each account that uses it. That account's listings share the upload. */
export function uploadDemoPhotos(dependencies: Dependencies, users: DemoUsers): Promise<DemoPhoto[]> {
  const uploads = ACCOUNT_NAMES.flatMap((owner) =>
    listPhotoNames(owner).map(async (name) => {
      const { id } = await uploadPhoto(dependencies, users[owner], await readPhotoBytes(owner, name));
      return { id, owner, name };
    }),
  );
  return Promise.all(uploads);
}
