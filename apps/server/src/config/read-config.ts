import { readFileSync } from 'node:fs';
import type { z } from 'zod';
import { CommandError } from '../run-command.ts';
import type { Config } from './config.ts';
import { databaseEnvironmentSchema, environmentSchema } from './environment-schema.ts';

const DARAJA_REQUEST_TIMEOUT_MS = 20_000;
// `startBooking` must answer within 8 s, before the app's 10 s timeout, even if Daraja has not.
const DARAJA_PUSH_WAIT_MS = 7000;

function parseEnvironment<Settings>(schema: z.ZodType<Settings>, environment: NodeJS.ProcessEnv): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')} ${issue.message}`);
  throw new CommandError(['Invalid configuration:', ...lines].join('\n'));
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

/** Throws one error that lists every missing or invalid setting. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const settings = parseEnvironment(environmentSchema, environment);
  const { TLS_CERT_PATH, TLS_KEY_PATH } = settings;
  return {
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL.replace(/\/+$/, ''),
    authSecret: settings.AUTH_SECRET,
    photoDirectory: settings.PHOTO_DIRECTORY,
    mapTileUrl: settings.MAP_TILE_URL,
    supportEmail: settings.SUPPORT_EMAIL,
    sms: { smtpUrl: settings.SMTP_URL, fromAddress: settings.SMTP_FROM, gatewayAddress: settings.SMS_GATEWAY_ADDRESS },
    daraja: {
      baseUrl: settings.DARAJA_BASE_URL,
      consumerKey: settings.DARAJA_CONSUMER_KEY,
      consumerSecret: settings.DARAJA_CONSUMER_SECRET,
      shortcode: settings.DARAJA_SHORTCODE,
      passkey: settings.DARAJA_PASSKEY,
      requestTimeoutMs: DARAJA_REQUEST_TIMEOUT_MS,
      pushWaitMs: DARAJA_PUSH_WAIT_MS,
    },
    publishedApp: {
      androidFingerprints: settings.ANDROID_CERT_FINGERPRINTS,
      appleTeamId: settings.APPLE_TEAM_ID,
      playStoreUrl: settings.PLAY_STORE_URL,
      appStoreUrl: settings.APP_STORE_URL,
    },
    tls:
      TLS_CERT_PATH && TLS_KEY_PATH
        ? { cert: readFileSync(TLS_CERT_PATH), key: readFileSync(TLS_KEY_PATH) }
        : undefined,
    trustedProxy: settings.TRUSTED_PROXY,
  };
}
