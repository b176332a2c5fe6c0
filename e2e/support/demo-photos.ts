import { fileURLToPath } from 'node:url';

export function getDemoPhotoPath(name) {
  return fileURLToPath(new URL(`../../apps/server/dev/demo-data/photos/${name}.jpg`, import.meta.url));
}
