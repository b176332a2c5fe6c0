import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { deleteUnusedPhotos } from '../../src/modules/photos/photo-service.ts';
import {
  callApi,
  createListingInput,
  createPaidBooking,
  createPendingListing,
  createPhoto,
  createPhotoBytes,
  createUser,
} from '../support/factories.ts';
import { listPhotoFiles } from '../support/list-photo-files.ts';
import { createImage, sendUpload } from '../support/photo-requests.ts';
import { it } from '../support/server-test.ts';

async function uploadImage(server, image) {
  return createPhoto(server, await createUser(server), await image.toBuffer());
}

async function getPhotoMetadata(server, photo, size) {
  return sharp(await callApi(server, null, 'GET', `/photos/${photo.id}?size=${size}`)).metadata();
}

describe('uploadPhoto', () => {
  it('serves WebP sizes from a thumbnail to a long edge of 1,600 px', async ({ server }) => {
    const photo = await uploadImage(server, createImage(2000, 1500).png());

    const sizes = await Promise.all(
      ['thumbnail', 'small', 'medium', 'large'].map((size) => getPhotoMetadata(server, photo, size)),
    );

    expect(sizes).toMatchObject([200, 400, 720, 1600].map((width) => ({ format: 'webp', width })));
  });

  it('crops a portrait photo to a square with fewer pixels than a landscape one', async ({ server }) => {
    const photo = await uploadImage(server, createImage(1200, 1600).png());

    expect(await getPhotoMetadata(server, photo, 'medium')).toMatchObject({ width: 576, height: 576 });
  });

  it.for([
    { height: 1000, expectedTop: 100 },
    { height: 1200, expectedTop: 270 },
    { height: 1600, expectedTop: 510 },
  ])('crops a photo of 900 × $height px from row $expectedTop', async ({ height, expectedTop }, { server }) => {
    const bottom = height - expectedTop - 900;
    const image = createImage(900, 900).extend({ top: expectedTop, bottom, background: 'red' });

    const photo = await uploadImage(server, image.png());

    const bytes = await callApi(server, null, 'GET', `/photos/${photo.id}?size=medium`);
    const [redChannel] = (await sharp(bytes).stats()).channels;
    expect(redChannel.max).toBeLessThan(20);
  });

  it('applies the EXIF orientation', async ({ server }) => {
    const photo = await uploadImage(server, createImage(80, 40).withMetadata({ orientation: 6 }).jpeg());

    expect(await getPhotoMetadata(server, photo, 'large')).toMatchObject({ width: 40, height: 80 });
  });

  it('drops the EXIF block, which holds the GPS position', async ({ server }) => {
    const image = createImage(80, 40).withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '1/1 12/1 2044/100' } });

    const photo = await uploadImage(server, image.jpeg());

    expect(await getPhotoMetadata(server, photo, 'large')).not.toHaveProperty('exif');
  });

  it('stores identical uploads under different names', async ({ server }) => {
    const image = createImage(80, 40).jpeg();

    expect((await uploadImage(server, image)).url).not.toBe((await uploadImage(server, image)).url);
  });

  it.for([
    ['an empty body', async () => Buffer.alloc(0)],
    ['a PDF file', async () => Buffer.from('%PDF-1.7\n')],
    ['an SVG file', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
    ['a truncated JPEG file', async () => (await createPhotoBytes()).subarray(0, -200)],
  ])('returns 422 for %s', async ([, createBytes], { server }) => {
    expect(await sendUpload(server, await createUser(server), await createBytes())).toMatchObject({
      status: 422,
      body: { code: 'photo_invalid' },
    });
  });

  it('returns 413 for more than 15 MB', async ({ server }) => {
    const response = await sendUpload(server, await createUser(server), Buffer.alloc(15 * 1024 * 1024 + 1));

    expect(response).toMatchObject({ status: 413, body: { message: expect.stringContaining('15728640 bytes') } });
  });

  it('returns 413 for more than 64 megapixels', async ({ server }) => {
    const response = await sendUpload(
      server,
      await createUser(server),
      await createImage(10_000, 6500).jpeg({ optimizeCoding: false }).toBuffer(),
    );

    expect(response).toMatchObject({ status: 413, body: { message: expect.stringContaining('64 megapixels') } });
  });

  it("does not let a listing use another account's upload", async ({ server }) => {
    const photo = await createPhoto(server, await createUser(server));
    const input = createListingInput({ photoIds: [photo.id] });

    const response = await server.sendRequest(await createUser(server), 'PUT', `/listings/${randomUUID()}`, input);

    expect(response).toMatchObject({ status: 422, body: { code: 'photo_missing' } });
  });
});

describe('deleteUnusedPhotos', () => {
  async function countFilesAfterCleanup(server, duration) {
    server.clock.advanceTime(duration);
    await deleteUnusedPhotos(server.dependencies);
    return (await listPhotoFiles(server)).length;
  }

  it('keeps an unattached upload that is 6 days old', async ({ server }) => {
    await createPhoto(server, await createUser(server));

    expect(await countFilesAfterCleanup(server, { days: 6 })).toBe(4);
  });

  it('deletes an unattached upload after 7 days', async ({ server }) => {
    await createPhoto(server, await createUser(server));

    expect(await countFilesAfterCleanup(server, { days: 7 })).toBe(0);
  });

  it("deletes a deleted listing's photo", async ({ server }) => {
    const { id, owner } = await createPendingListing(server);
    await callApi(server, owner, 'DELETE', `/listings/${id}`);

    expect(await countFilesAfterCleanup(server, { days: 7 })).toBe(0);
  });

  it('keeps a photo that a duplicate of the deleted listing uses', async ({ server }) => {
    const { id, owner, photoIds } = await createPendingListing(server);
    await createPendingListing(server, { owner, photoIds });
    await callApi(server, owner, 'DELETE', `/listings/${id}`);

    expect(await countFilesAfterCleanup(server, { days: 7 })).toBe(4);
  });

  it('keeps a photo that a past booking of the deleted listing shows', async ({ server }) => {
    const { bookedListing } = await createPaidBooking(server);
    server.clock.advanceTime({ hours: 48 });
    await callApi(server, bookedListing.owner, 'DELETE', `/listings/${bookedListing.id}`);

    expect(await countFilesAfterCleanup(server, { days: 7 })).toBe(4);
  });
});
