import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SIMULATOR_CREDENTIALS } from '../../dev/daraja-simulator/daraja-request-schemas.ts';

/** A self-signed certificate for 127.0.0.1, which only these tests trust. */
export const TLS_SETTINGS = {
  TLS_CERT_PATH: join(import.meta.dirname, 'fixtures/test-certificate.pem'),
  TLS_KEY_PATH: join(import.meta.dirname, 'fixtures/test-key.pem'),
  TRUSTED_PROXY: '',
};

/** Valid settings for a server behind a proxy. Every address is loopback. */
export function createEnvironment(overrides = {}) {
  return {
    DATABASE_URL: 'postgres://localhost/house_hunting',
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://localhost',
    AUTH_SECRET: 'test-secret-of-at-least-32-characters',
    PHOTO_DIRECTORY: tmpdir(),
    MAP_TILE_URL: 'https://localhost/{z}/{x}/{y}.png',
    SUPPORT_EMAIL: 'support@example.com',
    SMTP_URL: 'smtp://localhost',
    SMTP_FROM: 'sms@example.com',
    SMS_GATEWAY_ADDRESS: '{phone}@sms.example.com',
    DARAJA_BASE_URL: 'http://localhost',
    DARAJA_CONSUMER_KEY: SIMULATOR_CREDENTIALS.consumerKey,
    DARAJA_CONSUMER_SECRET: SIMULATOR_CREDENTIALS.consumerSecret,
    DARAJA_SHORTCODE: SIMULATOR_CREDENTIALS.shortcode,
    DARAJA_PASSKEY: SIMULATOR_CREDENTIALS.passkey,
    TRUSTED_PROXY: '127.0.0.1',
    ...overrides,
  };
}
