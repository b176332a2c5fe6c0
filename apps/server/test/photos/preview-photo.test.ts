import sharp from 'sharp';
import { expect } from 'vitest';
import { createPhoto, createUser } from '../support/factories.ts';
import { it } from '../support/server-test.ts';

it('is a JPEG with the cache rules of the other sizes', async ({ server }) => {
  const { id } = await createPhoto(server, await createUser(server));

  const preview = await server.sendRequest(null, 'GET', `/photos/${id}/preview.jpg`);
  const medium = await server.sendRequest(null, 'GET', `/photos/${id}`);

  expect(await sharp(preview.body).metadata()).toMatchObject({ format: 'jpeg' });
  expect(preview.headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': medium.headers['cache-control'],
  });
});

it('is gone once its photo is deleted', async ({ server }) => {
  const { id } = await createPhoto(server, await createUser(server));
  await server.sendRequest(null, 'GET', `/photos/${id}/preview.jpg`);

  await server.dependencies.photoStorage.deletePhoto(id);

  expect((await server.sendRequest(null, 'GET', `/photos/${id}/preview.jpg`)).status).toBe(404);
});
