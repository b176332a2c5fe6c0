import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { describe, expect } from 'vitest';
import { deleteUnusedPhotos } from '../../src/modules/photos/photo-service.ts';
import { createPhoto, createUser } from '../support/factories.ts';
import { holdGeneralConnections } from '../support/hold-connections.ts';
import { it } from '../support/server-test.ts';

function getHealth(server) {
  return server.sendRequest(null, 'GET', '/health');
}

async function removePhotoDirectory({ dependencies: { config } }) {
  await rm(config.photoDirectory, { recursive: true });
  return config.photoDirectory;
}

describe('/health', () => {
  it('returns 503 while a query gets no answer', async ({ server }) => {
    await using _connections = await holdGeneralConnections(server);

    expect(await getHealth(server)).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
  });

  it('returns 503 when the photo directory is missing', async ({ server }) => {
    await removePhotoDirectory(server);

    expect(await getHealth(server)).toMatchObject({ status: 503, body: { code: 'photo_storage_unavailable' } });
  });

  it('returns 503 when no file can be written at the path of the photo directory', async ({ server }) => {
    await writeFile(await removePhotoDirectory(server), '');

    expect(await getHealth(server)).toMatchObject({ status: 503, body: { code: 'photo_storage_unavailable' } });
  });

  it('returns 200 again when the photo directory is back', async ({ server }) => {
    const photoDirectory = await removePhotoDirectory(server);
    await getHealth(server);

    await mkdir(photoDirectory);

    expect((await getHealth(server)).status).toBe(200);
  });

  it('leaves no file in the photo directory', async ({ server }) => {
    await getHealth(server);

    expect(await readdir(server.dependencies.config.photoDirectory)).toEqual([]);
  });
});

describe('a missing photo directory', () => {
  it('fails an upload instead of being recreated', async ({ server }) => {
    await removePhotoDirectory(server);

    await expect(createPhoto(server, await createUser(server))).rejects.toThrow('status=500');
  });

  it('does not make a photo look deleted', async ({ server }) => {
    const photo = await createPhoto(server, await createUser(server));
    await removePhotoDirectory(server);

    expect((await server.sendRequest(null, 'GET', `/photos/${photo.id}`)).status).toBe(500);
  });

  it('fails cleanup, so that the files are deleted when it is back', async ({ server }) => {
    await createPhoto(server, await createUser(server));
    server.clock.advanceTime({ days: 7 });
    await removePhotoDirectory(server);

    await expect(deleteUnusedPhotos(server.dependencies)).rejects.toThrow('ENOENT');
  });
});
