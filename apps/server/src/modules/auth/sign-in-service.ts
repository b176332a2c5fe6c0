import { randomInt, timingSafeEqual } from 'node:crypto';
import {
  CODE_RESEND_INTERVAL_SECONDS,
  SIGN_IN_CODE_LENGTH,
  type Session,
  type VerifyCodeInput,
} from '@house-hunting/domain/accounts/account-schemas';
import { addMinutes } from 'date-fns/addMinutes';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { runTransaction, type Dependencies, type TransactionContext } from '../../dependencies.ts';
import { calculateHmac } from '../../hashing.ts';
import { HttpError } from '../../http/http-error.ts';
import { deleteRateLimitEvents, deleteRateLimitEventsOfSubject } from '../rate-limits/rate-limit-repository.ts';
import { checkRateLimit, consumeRateLimit, type RateLimit } from '../rate-limits/rate-limit-service.ts';
import { findOrCreateUser } from '../users/account-service.ts';
import { createSession } from './session-service.ts';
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

const CODES_PER_PHONE: RateLimit = {
  action: 'code_sent_to_phone',
  errorCode: 'code_rate_limited',
  windows: [
    { maxCount: 15, windowSeconds: secondsInDay },
    { maxCount: 5, windowSeconds: secondsInHour },
    { maxCount: 1, windowSeconds: CODE_RESEND_INTERVAL_SECONDS },
  ],
};
const CODES_PER_IP_ADDRESS: RateLimit = {
  action: 'code_sent_for_ip_address',
  errorCode: 'code_rate_limited',
  windows: [{ maxCount: 3000, windowSeconds: secondsInHour }],
};
const WRONG_CODES_PER_PHONE: RateLimit = {
  action: 'wrong_code',
  errorCode: 'sign_in_locked',
  windows: [{ maxCount: 20, windowSeconds: secondsInDay }],
};

function createLockoutError(lockedUntil: Date, now: Date): HttpError {
  return new HttpError('sign_in_locked', `Number is locked out after ${MAX_FAILED_ATTEMPT_COUNT} failed attempts`, {
    retryAfterSeconds: differenceInSeconds(lockedUntil, now, { roundingMethod: 'ceil' }),
  });
}

function requireNoLockout(storedCode: SignInCodeRow | undefined, now: Date): void {
  if (storedCode?.lockedUntil && storedCode.lockedUntil > now) throw createLockoutError(storedCode.lockedUntil, now);
}

export async function sendCode(dependencies: Dependencies, phone: string, ipAddress: string): Promise<void> {
  const { database, config, clock, smsSender, logger } = dependencies;
  const phoneHmac = calculateHmac(config.authSecret, phone);

  const rateLimitEventIds = await runTransaction(dependencies, async (context) => {
    await checkRateLimit(context, WRONG_CODES_PER_PHONE, phoneHmac);
    requireNoLockout(await findSignInCodeForUpdate(context.transaction, phoneHmac), context.now);
    return [
      await consumeRateLimit(context, CODES_PER_PHONE, phoneHmac),
      await consumeRateLimit(context, CODES_PER_IP_ADDRESS, calculateHmac(config.authSecret, ipAddress)),
    ];
  });

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await smsSender.sendSms(phone, formatSignInCodeSms(code, CODE_LIFETIME_MINUTES));
  } catch (error) {
    logger.error({ err: error }, 'Sign-in code was not sent');
    await deleteRateLimitEvents(database, rateLimitEventIds);
    throw new HttpError('code_send_failed', 'The SMS gateway did not accept the message');
  }

  await upsertSignInCode(database, {
    phoneHmac,
    codeHmac: calculateHmac(config.authSecret, `${phone}:${code}`),
    expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
  });
}

async function recordFailedAttempt(context: TransactionContext, storedCode: SignInCodeRow): Promise<HttpError> {
  const { transaction, now } = context;
  await consumeRateLimit(context, WRONG_CODES_PER_PHONE, storedCode.phoneHmac);

  const failedAttemptCount = storedCode.failedAttemptCount + 1;
  if (failedAttemptCount < MAX_FAILED_ATTEMPT_COUNT) {
    await updateSignInCode(transaction, storedCode.phoneHmac, { failedAttemptCount });
    return new HttpError('code_incorrect', `Code does not match: failedAttemptCount=${failedAttemptCount}`);
  }
  const lockedUntil = addMinutes(now, LOCKOUT_MINUTES);
  await updateSignInCode(transaction, storedCode.phoneHmac, { failedAttemptCount: 0, lockedUntil });
  return createLockoutError(lockedUntil, now);
}

export async function verifyCode(dependencies: Dependencies, { phone, code }: VerifyCodeInput): Promise<Session> {
  const { authSecret } = dependencies.config;
  const phoneHmac = calculateHmac(authSecret, phone);

  const result = await runTransaction(dependencies, async (context) => {
    const { transaction, now } = context;
    await checkRateLimit(context, WRONG_CODES_PER_PHONE, phoneHmac);
    const storedCode = await findSignInCodeForUpdate(transaction, phoneHmac);
    requireNoLockout(storedCode, now);
    if (!storedCode || storedCode.expiresAt <= now)
      throw new HttpError('code_expired', 'The number has no unexpired code');

    const codeHmac = calculateHmac(authSecret, `${phone}:${code}`);
    // The error is returned and not thrown, so that the failed attempt is committed.
    if (!timingSafeEqual(Buffer.from(codeHmac), Buffer.from(storedCode.codeHmac)))
      return recordFailedAttempt(context, storedCode);

    await deleteSignInCode(transaction, phoneHmac);
    return createSession(context, await findOrCreateUser(context, phone));
  });

  if (result instanceof HttpError) throw result;
  return result;
}

export async function resetSignInLimits({ database, config }: Dependencies, phone: string): Promise<void> {
  const phoneHmac = calculateHmac(config.authSecret, phone);
  await deleteSignInCode(database, phoneHmac);
  await deleteRateLimitEventsOfSubject(database, phoneHmac);
}
