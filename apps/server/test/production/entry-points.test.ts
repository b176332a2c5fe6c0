import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { runAdminQuery } from '../../dev/database-admin.ts';
import { createApprovedListing, createUser } from '../support/factories.ts';
import { it as serverTest } from '../support/server-test.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { createEnvironment, TLS_SETTINGS } from './production-environment.ts';

const SOURCE_DIRECTORY = join(import.meta.dirname, '../../src');
const OUTPUT_TIMEOUT_MS = 50_000;
const HTTPS_HEADERS = { 'x-forwarded-proto': 'https' };

const it = serverTest
  .extend('environment', ({ server, testDatabase }) =>
    createEnvironment({
      DATABASE_URL: testDatabase.url,
      DARAJA_BASE_URL: server.daraja.baseUrl,
      SMTP_URL: server.inbox.smtpUrl,
    }),
  )
  .extend('emptyDatabase', async ({}, { onCleanup }) => {
    const emptyDatabase = await createTestDatabase();
    onCleanup(emptyDatabase.dropDatabase);
    return emptyDatabase;
  });

function runScript([fileName, ...args], environment) {
  return promisify(execFile)(process.execPath, [join(SOURCE_DIRECTORY, fileName), ...args], { env: environment });
}

async function startProductionServer(environment) {
  const child = spawn(process.execPath, [join(SOURCE_DIRECTORY, 'main.ts')], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  onTestFinished(() => child.kill('SIGKILL'));

  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  const waitForOutput = (pattern) => vi.waitUntil(() => pattern.exec(output), OUTPUT_TIMEOUT_MS);
  const [, url] = await waitForOutput(/Server listening at ([^"]+)/);
  return { url, child, exit, waitForOutput };
}

describe('main.ts', () => {
  it('refuses a database that is marked for development', async ({ environment, emptyDatabase }) => {
    await runAdminQuery(`COMMENT ON DATABASE ${emptyDatabase.name} IS 'house-hunting-development'`);

    const start = runScript(['main.ts'], { ...environment, DATABASE_URL: emptyDatabase.url });

    await expect(start).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Name another for production'),
    });
  });

  it('exits with the list of invalid settings', async () => {
    await expect(runScript(['main.ts'], createEnvironment({ AUTH_SECRET: '', SMTP_URL: '' }))).rejects.toMatchObject({
      code: 1,
      stderr: 'Invalid configuration:\n  AUTH_SECRET is missing\n  SMTP_URL is missing\n',
    });
  });

  it('serves HTTPS with HSTS', async ({ environment }) => {
    const { url } = await startProductionServer({ ...environment, ...TLS_SETTINGS });

    const [response] = await once(get(`${url}/health`, { ca: readFileSync(TLS_SETTINGS.TLS_CERT_PATH) }), 'response');

    expect(response.resume()).toMatchObject({
      statusCode: 200,
      headers: { 'strict-transport-security': 'max-age=31536000; includeSubDomains' },
    });
  });

  it('starts in two processes at once on an empty database', async ({ environment, emptyDatabase }) => {
    const sharedEnvironment = { ...environment, DATABASE_URL: emptyDatabase.url };

    const servers = await Promise.all([
      startProductionServer(sharedEnvironment),
      startProductionServer(sharedEnvironment),
    ]);

    const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/health`)));
    expect(responses.map((response) => response.status)).toEqual([200, 200]);
  });

  it('answers /health with 503 after it loses the database', async ({ environment, emptyDatabase }) => {
    const { url } = await startProductionServer({ ...environment, DATABASE_URL: emptyDatabase.url });

    await emptyDatabase.dropDatabase();

    expect((await fetch(`${url}/health`)).status).toBe(503);
  });

  it('completes a booking request in flight before it exits on a repeated SIGTERM', async ({ server, environment }) => {
    server.clock.setTime(new Date());
    const [listing, seeker] = [await createApprovedListing(server), await createUser(server)];
    const { url, child, exit, waitForOutput } = await startProductionServer(environment);
    server.daraja.onPrompt = async () => {
      child.kill('SIGTERM');
      await waitForOutput(/Shutting down/);
      child.kill('SIGTERM');
    };

    const response = await fetch(`${url}/bookings`, {
      method: 'POST',
      headers: { ...HTTPS_HEADERS, authorization: `Bearer ${seeker.token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ listingId: listing.id, phone: seeker.phone }),
    });

    expect(await response.json()).toMatchObject({ status: 'awaiting_pin' });
    expect(await exit).toEqual([0, null]);
  });
});

it('migrate.ts needs only DATABASE_URL', async ({ emptyDatabase }) => {
  const { stdout } = await runScript(['migrate.ts'], { DATABASE_URL: emptyDatabase.url });

  expect(stdout).toBe('The database is up to date.\n');
});

it('admin.ts prints the result of its command', async ({ environment }) => {
  const { stdout } = await runScript(['admin.ts', 'set-booking-fee', '250'], environment);

  expect(stdout).toBe('New bookings cost KES 250.\n');
});
