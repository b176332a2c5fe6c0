import { z } from 'zod';
import { FORBIDDEN_CALLBACK_WORDS, hasForbiddenCallbackWord, hasPublicHost } from './callback-url.ts';
import { isCertificateFile, isKeyOfCertificate, isPrivateKeyFile, isWritableDirectory } from './file-checks.ts';
import { isLoopbackUrl } from './loopback.ts';

const SHA256_FINGERPRINT_PATTERN = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;

const settingSchema = z.string('is missing');
const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function createUrlSchema(protocol: RegExp, example: string): z.ZodType<string> {
  return settingSchema.pipe(z.url({ protocol, error: `must be a URL such as ${example}`, abort: true }));
}

function isHttpsOrLoopback(url: string): boolean {
  return url.startsWith('https://') || isLoopbackUrl(url);
}

/** In the `pg` driver a `host` parameter overrides the URL's host, and the last `sslmode` applies. */
function isDatabaseTlsOrLoopback(url: string): boolean {
  const { searchParams } = new URL(url);
  return searchParams.getAll('sslmode').at(-1) === 'verify-full' || (isLoopbackUrl(url) && !searchParams.has('host'));
}

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://USER:PASSWORD@HOST:5432/DATABASE').refine(
    isDatabaseTlsOrLoopback,
    'must set sslmode=verify-full unless its host is loopback',
  ),
});

export const environmentSchema = databaseEnvironmentSchema
  .extend({
    HOST: settingSchema.default('0.0.0.0'),
    PORT: settingSchema
      .refine((text) => /^\d+$/.test(text) && Number(text) <= 65_535, 'must be a port number')
      .transform(Number)
      .default(3000),
    PUBLIC_URL: createUrlSchema(/^https$/, 'https://api.example.com')
      .refine((url) => /^https:\/\/[^/?#]+\/*$/i.test(url), 'must have no path, query or fragment')
      .refine(
        (url) => !hasForbiddenCallbackWord(url),
        `must contain none of ${FORBIDDEN_CALLBACK_WORDS.join(', ')}, which Daraja refuses in a callback URL`,
      ),
    AUTH_SECRET: settingSchema.min(32, 'must have at least 32 characters'),
    PHOTO_DIRECTORY: settingSchema.refine(isWritableDirectory, 'must be an existing, writable directory'),
    MAP_TILE_URL: createUrlSchema(/^https?$/, 'https://tiles.example.com/{z}/{x}/{y}.png')
      .refine(
        (url) => ['{z}', '{x}', '{y}'].every((placeholder) => url.includes(placeholder)),
        'must contain {z}, {x} and {y}',
      )
      .refine(isHttpsOrLoopback, 'must use HTTPS unless its host is loopback'),
    SUPPORT_EMAIL: settingSchema.pipe(z.email('must be an email address')),
    SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://USER:PASSWORD@HOST:465'),
    SMTP_FROM: settingSchema.includes('@', 'must contain an email address'),
    SMS_GATEWAY_ADDRESS: settingSchema.regex(/\{phone\}.*@./, 'must be a template such as {phone}@sms.example.com'),
    DARAJA_BASE_URL: createUrlSchema(/^https?$/, 'https://api.safaricom.co.ke').refine(
      isHttpsOrLoopback,
      'must use HTTPS unless its host is loopback',
    ),
    DARAJA_CONSUMER_KEY: settingSchema,
    DARAJA_CONSUMER_SECRET: settingSchema,
    DARAJA_SHORTCODE: settingSchema.regex(/^\d{5,7}$/, 'must be a Paybill number of 5 to 7 digits'),
    DARAJA_PASSKEY: settingSchema,
    ANDROID_CERT_FINGERPRINTS: settingSchema
      .transform((text) => text.split(',').map((fingerprint) => fingerprint.trim().toUpperCase()))
      .refine(
        (fingerprints) => fingerprints.every((fingerprint) => SHA256_FINGERPRINT_PATTERN.test(fingerprint)),
        'must be comma-separated SHA-256 fingerprints, each of 32 bytes such as 14:6D:E9',
      )
      .optional(),
    APPLE_TEAM_ID: settingSchema.regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters and digits').optional(),
    PLAY_STORE_URL: createUrlSchema(/^https$/, 'https://play.google.com/store/apps/details?id=ID').optional(),
    APP_STORE_URL: createUrlSchema(/^https$/, 'https://apps.apple.com/app/ID').optional(),
    TLS_CERT_PATH: settingSchema.refine(isCertificateFile, 'must be a readable PEM certificate').optional(),
    TLS_KEY_PATH: settingSchema.refine(isPrivateKeyFile, 'must be a readable, unencrypted PEM key').optional(),
    TRUSTED_PROXY: settingSchema
      .refine(
        (text) => text.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success),
        'must be comma-separated IP addresses or CIDR ranges',
      )
      .optional(),
  })
  .refine(
    ({ TLS_CERT_PATH, TLS_KEY_PATH, TRUSTED_PROXY }) =>
      TLS_CERT_PATH || TLS_KEY_PATH ? TLS_CERT_PATH && TLS_KEY_PATH : TRUSTED_PROXY,
    // `when` reports this together with the other settings' errors.
    { path: ['TLS_CERT_PATH'], error: 'with TLS_KEY_PATH, or else TRUSTED_PROXY, must be set', when: () => true },
  )
  .refine(
    ({ TLS_CERT_PATH, TLS_KEY_PATH }) =>
      !TLS_CERT_PATH || !TLS_KEY_PATH || isKeyOfCertificate(TLS_KEY_PATH, TLS_CERT_PATH),
    {
      path: ['TLS_KEY_PATH'],
      error: 'must be the key of the certificate at TLS_CERT_PATH',
      when: ({ issues }) => !issues.some(({ path }) => String(path?.[0]).startsWith('TLS_')),
    },
  )
  .refine(({ PUBLIC_URL, DARAJA_BASE_URL }) => hasPublicHost(PUBLIC_URL) || isLoopbackUrl(DARAJA_BASE_URL), {
    path: ['PUBLIC_URL'],
    error: 'must have a public host, so that Daraja can call it',
    when: ({ issues }) => !issues.some(({ path }) => path?.[0] === 'PUBLIC_URL' || path?.[0] === 'DARAJA_BASE_URL'),
  });
