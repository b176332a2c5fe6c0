import { glob } from 'node:fs/promises';

export async function listPhotoFiles(server) {
  const paths = await Array.fromAsync(glob('**/*.*', { cwd: server.dependencies.config.photoDirectory }));
  return paths.toSorted();
}
