import { z } from 'zod';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../i18n/languages.ts';
import { encodeMessage } from '../i18n/validation-messages.ts';
import { phoneSchema } from '../phones/phone-number.ts';
import { reasonPartsSchema } from '../reviews/moderation-reasons.ts';
import { createPublicTextSchema } from '../text/text-schemas.ts';

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_RESEND_INTERVAL_SECONDS = 30;

export const sendCodeSchema = z.object({ phone: phoneSchema });

export const verifyCodeSchema = z.object({
  phone: phoneSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, encodeMessage('invalidSignInCode')),
  /** A random secret of the caller. Repeating a successful request with it returns the same session. */
  idempotencyKey: z.uuidv4().optional(),
});
export type VerifyCodeInput = z.infer<typeof verifyCodeSchema>;

export const userSchema = z.object({
  id: z.string(),
  phone: z.string(),
  displayName: z.string(),
  role: z.enum(['user', 'verifier']),
  /** The language of the user's SMS. A session that release 1.0.0 stored has none. */
  language: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE),
  /** Not null while the user is suspended from listing. */
  suspensionReason: z.string().nullable(),
  suspensionReasonParts: reasonPartsSchema.nullish(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** An omitted field is unchanged. */
export const updateAccountSchema = z.object({
  displayName: createPublicTextSchema('name', 50).optional(),
  language: z.enum(LANGUAGES).optional(),
});
export type UpdateAccountInput = z.infer<typeof updateAccountSchema>;

export const blockedUserCountSchema = z.object({ blockedUserCount: z.number() });
export type BlockedUserCount = z.infer<typeof blockedUserCountSchema>;
