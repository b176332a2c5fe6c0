import { join } from 'node:path';
import { expect, it } from 'vitest';
import { readConfig, readDatabaseUrl } from '../../src/config/read-config.ts';
import { createEnvironment, TLS_SETTINGS } from './production-environment.ts';

it('lists every missing setting in one error', () => {
  expect(() => readConfig({})).toThrowErrorMatchingInlineSnapshot(`
    [Error: Invalid configuration:
      DATABASE_URL is missing
      PUBLIC_URL is missing
      AUTH_SECRET is missing
      PHOTO_DIRECTORY is missing
      MAP_TILE_URL is missing
      SUPPORT_EMAIL is missing
      SMTP_URL is missing
      SMTP_FROM is missing
      SMS_GATEWAY_ADDRESS is missing
      DARAJA_BASE_URL is missing
      DARAJA_CONSUMER_KEY is missing
      DARAJA_CONSUMER_SECRET is missing
      DARAJA_SHORTCODE is missing
      DARAJA_PASSKEY is missing
      TLS_CERT_PATH with TLS_KEY_PATH, or else TRUSTED_PROXY, must be set]
  `);
});

it('lists invalid and missing settings together', () => {
  expect(() => readConfig(createEnvironment({ PORT: 'http', DARAJA_PASSKEY: '' }))).toThrow(
    'PORT must be a port number\n  DARAJA_PASSKEY is missing',
  );
});

it.for([
  ['DATABASE_URL', 'localhost:5432', 'must be a URL'],
  ['DATABASE_URL', 'postgres://db.example.com/app', 'must set sslmode=verify-full'],
  ['DATABASE_URL', 'postgres://db.example.com/app?sslmode=require', 'must set sslmode=verify-full'],
  ['DATABASE_URL', 'postgres://db.example.com/app?sslmode=verify-full&sslmode=disable', 'must set sslmode=verify-full'],
  ['DATABASE_URL', 'postgres://localhost/app?host=db.example.com', 'must set sslmode=verify-full'],
  ['DARAJA_BASE_URL', 'http://localhost.example.com', 'must use HTTPS'],
  ['MAP_TILE_URL', 'http://tiles.example.com/{z}/{x}/{y}', 'must use HTTPS'],
  ['MAP_TILE_URL', 'https://tiles.example.com', 'must contain {z}, {x} and {y}'],
  ['PUBLIC_URL', 'http://api.example.com', 'must be a URL such as https://'],
  ['PUBLIC_URL', 'https://api.example.com?a=1', 'must have no path, query'],
  ['PUBLIC_URL', 'https://example.com/api', 'must have no path'],
  ['PUBLIC_URL', 'https://MPesa.example.com', 'must contain none of mpesa'],
  ['PUBLIC_URL', 'https://executive-homes.example.com', 'must contain none of mpesa'],
  ['PORT', '70000', 'must be a port number'],
  ['AUTH_SECRET', 'secret', 'must have at least 32 characters'],
  ['PHOTO_DIRECTORY', 'absent-directory', 'must be an existing, writable directory'],
  ['SMS_GATEWAY_ADDRESS', 'sms@example.com', 'must be a template'],
  ['TRUSTED_PROXY', 'true', 'must be comma-separated IP addresses'],
  ['TLS_CERT_PATH', 'absent.pem', 'must be a readable PEM certificate'],
  ['TLS_KEY_PATH', 'absent.pem', 'must be a readable, unencrypted PEM key'],
])('refuses %s=%s', ([name, value, expectedMessage]) => {
  expect(() => readConfig(createEnvironment({ [name]: value }))).toThrow(`${name} ${expectedMessage}`);
});

it('refuses a certificate without a key, even behind a proxy', () => {
  expect(() => readConfig(createEnvironment({ TLS_CERT_PATH: TLS_SETTINGS.TLS_CERT_PATH }))).toThrow(
    'TLS_CERT_PATH with TLS_KEY_PATH',
  );
});

it('refuses the key of another certificate', () => {
  const TLS_KEY_PATH = join(import.meta.dirname, 'fixtures/unrelated-test-key.pem');

  expect(() => readConfig(createEnvironment({ ...TLS_SETTINGS, TLS_KEY_PATH }))).toThrow(
    'TLS_KEY_PATH must be the key of the certificate',
  );
});

it.for(['postgres://127.0.0.1/app', 'postgres://[::1]/app', 'postgresql://db.example.com/app?sslmode=verify-full'])(
  'accepts DATABASE_URL=%s',
  (DATABASE_URL) => {
    expect(readDatabaseUrl({ DATABASE_URL })).toBe(DATABASE_URL);
  },
);

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(readConfig(createEnvironment({ PUBLIC_URL: 'https://localhost/' })).publicUrl).toBe('https://localhost');
});

const REMOTE_DARAJA = { DARAJA_BASE_URL: 'https://daraja.example.com' };

it.for(['localhost', '127.0.0.1', '10.0.0.5:3000', '192.168.1.4', '[::1]', '[fd00::1]', 'api', 'api.internal'])(
  'refuses the PUBLIC_URL host %s, which a remote Daraja cannot call',
  (host) => {
    expect(() => readConfig(createEnvironment({ ...REMOTE_DARAJA, PUBLIC_URL: `https://${host}` }))).toThrow(
      'PUBLIC_URL must have a public host',
    );
  },
);

it.for(['https://api.example.com', 'https://203.0.113.7'])('accepts PUBLIC_URL=%s', (PUBLIC_URL) => {
  expect(readConfig(createEnvironment({ ...REMOTE_DARAJA, PUBLIC_URL })).publicUrl).toBe(PUBLIC_URL);
});
