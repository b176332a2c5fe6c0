import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns a path in a new directory, which is deleted when the test ends. */
export async function createTemporaryPath(fileName) {
  const directory = await mkdtemp(join(tmpdir(), 'house-hunting-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return join(directory, fileName);
}
