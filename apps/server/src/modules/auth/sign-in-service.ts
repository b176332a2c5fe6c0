import { randomInt, timingSafeEqual } from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  type Session,
  type VerifyCodeInput,
} from '@house-hunting/domain/accounts/account-schemas';
import type { Language } from '@house-hunting/domain/i18n/languages';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { runTransaction, type Dependencies, type TransactionContext } from '../../dependencies.ts';
import { calculateHmac } from '../../hashing.ts';
import { HttpError } from '../../http/http-error.ts';
import { deleteRateLimitEvents, deleteRateLimitEventsBySubjectPrefix } from '../rate-limits/rate-limit-repository.ts';
import { findOrCreateUser } from '../users/account-service.ts';
import { findUserByPhone } from '../users/user-repository.ts';
import { createSession, findSession } from './session-service.ts';
import {
  checkWrongCodeLimits,
  consumeCodeLimits,
  consumeRegistrationBudget,
  consumeWrongCodeLimits,
  getSignInSubjects,
} from './sign-in-limits.ts';
import {
  deleteSignInCode,
  findSignInCodeForUpdate,
  updateSignInCode,
  upsertSignInCode,
  type SignInCodeRow,
} from './sign-in-repository.ts';
import { formatSignInCodeSms } from './sign-in-sms.ts';

const CODE_LIFETIME_MINUTES = 10;
const LOCKOUT_MINUTES = 10;
const MAX_FAILED_ATTEMPT_COUNT = 5;
// The response must follow within 7 s, well inside the app's timeout of 10 s.
const SMS_TIMEOUT_MS = 6000;

function createLockoutError(lockedUntil: Date, now: Date): HttpError {
  return new HttpError('sign_in_locked', `Number is locked out after ${MAX_FAILED_ATTEMPT_COUNT} failed attempts`, {
    retryAfterSeconds: differenceInSeconds(lockedUntil, now, { roundingMethod: 'ceil' }),
  });
}

function requireNoLockout(storedCode: SignInCodeRow | undefined, now: Date): void {
  if (storedCode?.lockedUntil && storedCode.lockedUntil > now) throw createLockoutError(storedCode.lockedUntil, now);
}

/** Stores the code before it is sent, so that it works even if the SMS arrives before the gateway's acknowledgement. */
export async function sendCode(
  dependencies: Dependencies,
  phone: string,
  ipAddress: string,
  language: Language,
): Promise<void> {
  const { config, smsSender, logger } = dependencies;
  const subjects = getSignInSubjects(config.authSecret, phone, ipAddress);
  const { phoneHmac } = subjects;
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const codeHmac = calculateHmac(config.authSecret, `${phone}:${code}`);

  const { previousCode, rateLimitEventIds } = await runTransaction(dependencies, async (context) => {
    const { transaction, now } = context;
    await checkWrongCodeLimits(context, subjects);
    const storedCode = await findSignInCodeForUpdate(transaction, phoneHmac);
    requireNoLockout(storedCode, now);

    const eventIds = await consumeCodeLimits(context, subjects);
    if (!(await findUserByPhone(transaction, phone))) eventIds.push(await consumeRegistrationBudget(context, logger));
    await upsertSignInCode(transaction, { phoneHmac, codeHmac, expiresAt: addMinutes(now, CODE_LIFETIME_MINUTES) });
    return { previousCode: storedCode, rateLimitEventIds: eventIds };
  });

  try {
    await smsSender.sendSms(phone, formatSignInCodeSms(code, CODE_LIFETIME_MINUTES, language), SMS_TIMEOUT_MS);
  } catch (error) {
    logger.error({ err: error }, 'Sign-in code was not sent');
    // The user may hold the previous code. Without one, the unsent code expires and its failed attempts stay counted.
    await runTransaction(dependencies, async ({ transaction, now }) => {
      await updateSignInCode(transaction, phoneHmac, {
        codeHmac: previousCode?.codeHmac ?? codeHmac,
        expiresAt: previousCode?.expiresAt ?? now,
      });
      await deleteRateLimitEvents(transaction, rateLimitEventIds);
    });
    throw new HttpError('code_send_failed', 'The SMS gateway did not accept the message');
  }
}

async function recordFailedAttempt(
  { transaction, now }: TransactionContext,
  storedCode: SignInCodeRow,
): Promise<HttpError> {
  const failedAttemptCount = storedCode.failedAttemptCount + 1;
  if (failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT) {
    await updateSignInCode(transaction, storedCode.phoneHmac, { failedAttemptCount });
    return new HttpError('code_incorrect', `Code does not match: failedAttemptCount=${failedAttemptCount}`);
  }
  const lockedUntil = addMinutes(now, LOCKOUT_MINUTES);
  await updateSignInCode(transaction, storedCode.phoneHmac, { failedAttemptCount: 0, lockedUntil });
  return createLockoutError(lockedUntil, now);
}

/**
 * A code creates one session. With an `idempotencyKey` its token is derived from the request, so that a caller whose
 * response was lost can get it again, and someone who has only the code cannot.
 */
export async function verifyCode(
  dependencies: Dependencies,
  { phone, code, idempotencyKey }: VerifyCodeInput,
  ipAddress: string,
  language: Language,
): Promise<Session> {
  const { authSecret } = dependencies.config;
  const subjects = getSignInSubjects(authSecret, phone, ipAddress);
  const { phoneHmac } = subjects;
  const token = idempotencyKey && calculateHmac(authSecret, `session:${phone}:${code}:${idempotencyKey}`);

  const result = await runTransaction(dependencies, async (context) => {
    const { transaction, now } = context;
    await checkWrongCodeLimits(context, subjects);
    const storedCode = await findSignInCodeForUpdate(transaction, phoneHmac);
    requireNoLockout(storedCode, now);
    const existingSession = token && (await findSession(context, token));
    if (existingSession) return existingSession;
    if (!storedCode || storedCode.expiresAt <= now)
      throw new HttpError('code_expired', 'The number has no unexpired code');

    const codeHmac = calculateHmac(authSecret, `${phone}:${code}`);
    // The error is returned and not thrown, so that the failed attempt is committed.
    if (!timingSafeEqual(Buffer.from(codeHmac), Buffer.from(storedCode.codeHmac))) {
      await consumeWrongCodeLimits(context, subjects);
      return recordFailedAttempt(context, storedCode);
    }

    await deleteSignInCode(transaction, phoneHmac);
    return createSession(context, await findOrCreateUser(context, phone, language), token);
  });

  if (result instanceof HttpError) throw result;
  return result;
}

export async function resetSignInLimits({ database, config }: Dependencies, phone: string): Promise<void> {
  const phoneHmac = calculateHmac(config.authSecret, phone);
  await deleteSignInCode(database, phoneHmac);
  await deleteRateLimitEventsBySubjectPrefix(database, phoneHmac);
}
