import { createPhotoBytes } from './factories.ts';

import sharp from 'sharp';

export function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function sendUpload(server, user, bytes) {
  return server.sendRequest(user, 'POST', '/photos', bytes ?? (await createPhotoBytes()), {
    'content-type': 'image/jpeg',
  });
}
