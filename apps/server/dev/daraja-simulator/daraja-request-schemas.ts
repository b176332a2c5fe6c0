import { z } from 'zod';
import { isLoopbackUrl } from '../../src/config/loopback.ts';

export const SIMULATOR_CREDENTIALS = {
  consumerKey: 'test-consumer-key',
  consumerSecret: 'test-consumer-secret',
  shortcode: '174379',
  passkey: 'test-passkey',
};

const FORBIDDEN_URL_WORD_PATTERN = /mpesa|safaricom|sql|query|exe|cmd/i;
const IP_ADDRESS_URL_PATTERN = /^http:\/\/[\d.]+[:/]/;

const digitsSchema = z.union([z.string(), z.int()]).transform(String);
const shortcodeSchema = digitsSchema.pipe(z.literal(SIMULATOR_CREDENTIALS.shortcode));
const msisdnSchema = digitsSchema.pipe(z.string().regex(/^254[17]\d{8}$/));
// Daraja requires public HTTPS. A development server has plain HTTP on loopback or its network address.
const callbackUrlSchema = z
  .url({ abort: true })
  .refine((url) => url.startsWith('https://') || isLoopbackUrl(url) || IP_ADDRESS_URL_PATTERN.test(url))
  .refine((url) => !FORBIDDEN_URL_WORD_PATTERN.test(url));
const pullTimeSchema = z.string().regex(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/);

const credentialsSchema = z.object({
  BusinessShortCode: shortcodeSchema,
  Timestamp: z.string().regex(/^\d{14}$/),
  Password: z.string(),
});

export const stkPushSchema = credentialsSchema.extend({
  TransactionType: z.literal('CustomerPayBillOnline'),
  Amount: z.coerce.number().int().min(1).max(250_000),
  PhoneNumber: msisdnSchema,
  PartyA: msisdnSchema,
  PartyB: shortcodeSchema,
  CallBackURL: callbackUrlSchema,
  AccountReference: z.string().regex(/^[A-Za-z0-9]{1,12}$/),
  TransactionDesc: z.string().min(1).max(13),
});
export type StkPush = z.infer<typeof stkPushSchema>;

export const stkQuerySchema = credentialsSchema.extend({ CheckoutRequestID: z.string() });

export const c2bRegistrationSchema = z.object({
  ShortCode: shortcodeSchema,
  ResponseType: z.literal('Completed'),
  ConfirmationURL: callbackUrlSchema,
  ValidationURL: callbackUrlSchema,
});

export const pullRegistrationSchema = z.object({
  ShortCode: shortcodeSchema,
  RequestType: z.literal('Pull'),
  NominatedNumber: msisdnSchema,
  CallBackURL: callbackUrlSchema,
});

export const pullQuerySchema = z.object({
  ShortCode: shortcodeSchema,
  StartDate: pullTimeSchema,
  EndDate: pullTimeSchema,
  OffSetValue: z.coerce.number().int().min(0),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export type StkQuery = z.infer<typeof stkQuerySchema>;

export function hasValidPassword({ Password, Timestamp }: z.infer<typeof credentialsSchema>): boolean {
  return Password === btoa(SIMULATOR_CREDENTIALS.shortcode + SIMULATOR_CREDENTIALS.passkey + Timestamp);
}
