import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect } from 'vitest';
import { runAdminQuery, runQuery } from '../../dev/database-admin.ts';
import { CUSTOMER_CONTENTS, it, readContents } from './named-database-test.ts';

const ROOT_DIRECTORY = join(import.meta.dirname, '../../../..');
const COMMAND_TIMEOUT_MS = 45_000;
const PORT_SETTINGS = ['PORT', 'SIMULATOR_PORT', 'EXPO_PORT', 'PREVIEW_PORT'];

const RESET_COMMAND = ['apps/server/dev/reset-data.ts'];
const ADMIN_COMMAND = ['apps/server/dev/admin.ts', 'set-booking-fee', '300'];
const COMMANDS = [
  ['npm run dev', ['dev/start-development.ts']],
  ['the development server', ['apps/server/dev/main.ts']],
  ['npm run dev:admin', ADMIN_COMMAND],
  ['npm run dev:reset', RESET_COMMAND],
];

/** `npm run dev` checks its ports before the database, and another process may be using the default ports. */
async function findFreePorts() {
  const listeners = PORT_SETTINGS.map(() => createServer().listen(0, '127.0.0.1'));
  await Promise.all(listeners.map((listener) => once(listener, 'listening')));
  const entries = PORT_SETTINGS.map((name, index) => [name, String(listeners[index].address().port)]);
  await Promise.all(listeners.map((listener) => once(listener.close(), 'close')));
  return Object.fromEntries(entries);
}

async function runScript(args, database) {
  const env = { ...process.env, ...(await findFreePorts()), DATABASE_URL: database.url };
  return promisify(execFile)(process.execPath, args, { cwd: ROOT_DIRECTORY, env, timeout: COMMAND_TIMEOUT_MS });
}

async function hasDatabase({ name }) {
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  return rowCount === 1;
}

describe('an unmarked database with tables', () => {
  it.for(COMMANDS)('is refused and left unchanged by %s', async ([, args], { customerDatabase }) => {
    await expect(runScript(args, customerDatabase)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`${customerDatabase.name}, which has tables and is not marked for development`),
    });

    expect(await readContents(customerDatabase)).toEqual(CUSTOMER_CONTENTS);
  });

  it('is refused when its only table is outside the public schema', async ({ emptyDatabase }) => {
    await runQuery(emptyDatabase.name, 'CREATE SCHEMA billing CREATE TABLE invoices (id integer)');

    await expect(runScript(ADMIN_COMMAND, emptyDatabase)).rejects.toThrow('is not marked for development');
  });

  it('is accepted after the statement in the error message is run', async ({ customerDatabase }) => {
    const { stderr } = await runScript(RESET_COMMAND, customerDatabase).catch((error) => error);
    await runAdminQuery(stderr.match(/COMMENT ON .*/)[0]);

    await runScript(RESET_COMMAND, customerDatabase);

    expect(await hasDatabase(customerDatabase)).toBe(false);
  });

  it('does not prevent dev:admin from printing its usage', async ({ customerDatabase }) => {
    const { stdout } = await runScript(['apps/server/dev/admin.ts', '--help'], customerDatabase);

    expect(stdout).toContain('Usage:');
  });
});

describe('an unmarked database without tables', () => {
  it('is marked on first use, so dev:reset drops it', async ({ emptyDatabase }) => {
    await runScript(ADMIN_COMMAND, emptyDatabase);

    await runScript(RESET_COMMAND, emptyDatabase);

    expect(await hasDatabase(emptyDatabase)).toBe(false);
  });

  it('is not dropped by dev:reset', async ({ emptyDatabase }) => {
    await runScript(RESET_COMMAND, emptyDatabase);

    expect(await hasDatabase(emptyDatabase)).toBe(true);
  });
});

describe('a missing database', () => {
  it('is created with the mark, so the next command accepts it', async ({ emptyDatabase }) => {
    await emptyDatabase.dropDatabase();
    await runScript(ADMIN_COMMAND, emptyDatabase);

    const { stdout } = await runScript(ADMIN_COMMAND, emptyDatabase);

    expect(stdout).toContain('300');
  });

  it('is not created by dev:reset', async ({ emptyDatabase }) => {
    await emptyDatabase.dropDatabase();

    await runScript(RESET_COMMAND, emptyDatabase);

    expect(await hasDatabase(emptyDatabase)).toBe(false);
  });
});
