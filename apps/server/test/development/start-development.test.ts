import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';

const SCRIPT_PATH = join(import.meta.dirname, '../../../../dev/start-development.ts');

/** Returns the port of a loopback listener that closes every connection. */
async function startListener() {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => listener.close());
  await once(listener, 'listening');
  return listener.address().port;
}

function startDevelopment(environment) {
  return promisify(execFile)(process.execPath, [SCRIPT_PATH], { env: { ...process.env, ...environment } });
}

it('exits with one sentence that names a busy port', async () => {
  const port = await startListener();

  await expect(startDevelopment({ PORT: String(port) })).rejects.toMatchObject({
    code: 1,
    stderr: `Port ${port} is in use: stop the process that listens on it, or set PORT to another port.\n`,
  });
});

it.for(['localhost:5432', 'postgres://localhost:5432'])(
  'exits with one sentence that names DATABASE_URL=%s',
  async (databaseUrl) => {
    await expect(startDevelopment({ DATABASE_URL: databaseUrl })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^DATABASE_URL must .*\n$/),
    });
  },
);
