import { sum } from 'd3-array';
import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { describe, expect } from 'vitest';
import { sumPhotoBytes } from '../../src/modules/photos/photo-repository.ts';
import { MAX_UPLOAD_BYTES } from '../../src/modules/photos/upload-limiter.ts';
import { createPhoto, createUser } from '../support/factories.ts';
import { listPhotoFiles } from '../support/list-photo-files.ts';
import { createImage, sendUpload } from '../support/photo-requests.ts';
import { it } from '../support/server-test.ts';

const POLL_OPTIONS = { timeout: 10_000 };

/** Sends only the headers of one upload for each of `users`. Resolves with the requests and the first response. */
async function withholdUploadsUntilRefusal(server, users) {
  const uploads = users.map(({ token }) => {
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'image/jpeg',
      'content-length': MAX_UPLOAD_BYTES,
    };
    const upload = request(`${server.url}/photos`, { method: 'POST', headers }).on('error', () => {});
    upload.flushHeaders();
    return upload;
  });
  const [refusal] = await Promise.any(uploads.map((upload) => once(upload, 'response')));
  return { uploads, refusal };
}

function createUsers(server, count) {
  return Promise.all(Array.from({ length: count }, () => createUser(server)));
}

describe('concurrent uploads', () => {
  it("refuses an account's fifth before its body arrives", async ({ server }) => {
    const { refusal } = await withholdUploadsUntilRefusal(server, Array(5).fill(await createUser(server)));

    expect(refusal.statusCode).toBe(429);
  });

  it('refuses the eleventh of 15 MB before its body arrives', async ({ server }) => {
    const { refusal } = await withholdUploadsUntilRefusal(server, await createUsers(server, 11));

    expect(refusal).toMatchObject({ statusCode: 503, headers: { 'retry-after': '3' } });
  });

  it('accepts a small one while large ones are refused', async ({ server }) => {
    await withholdUploadsUntilRefusal(server, await createUsers(server, 11));

    expect((await sendUpload(server, await createUser(server))).status).toBe(201);
  });

  it('no longer counts those whose client disconnected', async ({ server }) => {
    const user = await createUser(server);
    const { uploads } = await withholdUploadsUntilRefusal(server, Array(5).fill(user));

    uploads.forEach((upload) => upload.destroy());

    await expect.poll(async () => (await sendUpload(server, user)).status, POLL_OPTIONS).toBe(201);
  });
});

describe('dimensions', () => {
  it.for([
    [
      'an interlaced PNG of 17 megapixels',
      createImage(4250, 4000).png({ progressive: true, compressionLevel: 1 }),
      413,
    ],
    ['a progressive JPEG of 17 megapixels', createImage(4250, 4000).jpeg({ progressive: true }), 413],
    ['a plain PNG of 17 megapixels', createImage(4250, 4000).png({ compressionLevel: 1 }), 413],
    ['a WebP of 17 megapixels', createImage(4250, 4000).webp({ effort: 0 }), 413],
    ['a PNG that is 16,385 px wide', createImage(16_385, 100).png(), 413],
    ['a baseline JPEG of 17 megapixels', createImage(4250, 4000).jpeg(), 201],
    ['a small interlaced PNG', createImage(80, 60).png({ progressive: true }), 201],
  ])('accepts or refuses %s', async ([, image, expectedStatus], { server }) => {
    const response = await sendUpload(server, await createUser(server), await image.toBuffer());

    expect(response.status).toBe(expectedStatus);
  });
});

describe('the byte quota', () => {
  async function createUserWithStoredBytes(server, byteCount) {
    const user = await createUser(server);
    await createPhoto(server, user);
    await server.database.updateTable('photos').set({ byteCount }).execute();
    return user;
  }

  it('counts the files of every size', async ({ server }) => {
    const user = await createUser(server);

    await createPhoto(server, user);

    const paths = (await listPhotoFiles(server)).map((path) => join(server.dependencies.config.photoDirectory, path));
    const fileStats = await Promise.all(paths.map((path) => stat(path)));
    expect(await sumPhotoBytes(server.database, user.id)).toBe(sum(fileStats, ({ size }) => size));
  });

  it('fits 150 listings of 10 photos at 900 kB each', async ({ server }) => {
    const user = await createUserWithStoredBytes(server, 150 * 10 * 900_000);

    expect((await sendUpload(server, user)).status).toBe(201);
  });

  it('refuses an upload at 1.5 GB', async ({ server }) => {
    const user = await createUserWithStoredBytes(server, 1_500_000_000);

    expect(await sendUpload(server, user)).toMatchObject({ status: 422, body: { code: 'photo_quota_reached' } });
  });

  it("ignores other accounts' photos", async ({ server }) => {
    await createUserWithStoredBytes(server, 1_500_000_000);

    expect((await sendUpload(server, await createUser(server))).status).toBe(201);
  });
});

it('lets a phone cache a photo for 30 days, and a shared cache for 30 minutes', async ({ server }) => {
  const photo = await createPhoto(server, await createUser(server));

  const { headers } = await server.sendRequest(null, 'GET', `/photos/${photo.id}`);

  expect(headers['cache-control']).toBe('public, max-age=2592000, s-maxage=1800, immutable');
});
