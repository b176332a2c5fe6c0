import { normalizeIP } from '@fastify/rate-limit';
import { CODE_RESEND_INTERVAL_SECONDS } from '@house-hunting/domain/accounts/account-schemas';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import type { Logger } from 'pino';
import type { TransactionContext } from '../../dependencies.ts';
import { calculateHmac } from '../../hashing.ts';
import { HttpError } from '../../http/http-error.ts';
import { checkRateLimit, consumeRateLimit, type RateLimit } from '../rate-limits/rate-limit-service.ts';

const CODES_PER_PHONE: RateLimit = {
  action: 'code_sent_to_phone',
  errorCode: 'code_rate_limited',
  windows: [
    { maxCount: 60, windowSeconds: secondsInDay },
    { maxCount: 5, windowSeconds: secondsInHour },
    { maxCount: 1, windowSeconds: CODE_RESEND_INTERVAL_SECONDS },
  ],
};
const CODES_PER_PHONE_AND_ADDRESS: RateLimit = {
  action: 'code_sent_to_phone_for_ip_address',
  errorCode: 'code_rate_limited',
  windows: [{ maxCount: 15, windowSeconds: secondsInDay }],
};
const CODES_PER_ADDRESS: RateLimit = {
  action: 'code_sent_for_ip_address',
  errorCode: 'code_rate_limited',
  windows: [{ maxCount: 3000, windowSeconds: secondsInHour }],
};
// Higher than CODES_PER_ADDRESS, so that one address cannot stop all registration.
const CODES_TO_UNREGISTERED_PHONES: RateLimit = {
  action: 'code_sent_to_unregistered_phone',
  errorCode: 'code_rate_limited',
  windows: [{ maxCount: 5000, windowSeconds: secondsInHour }],
};
const WRONG_CODES_PER_PHONE: RateLimit = {
  action: 'wrong_code',
  errorCode: 'sign_in_locked',
  windows: [{ maxCount: 100, windowSeconds: secondsInDay }],
};
const WRONG_CODES_PER_PHONE_AND_ADDRESS: RateLimit = {
  action: 'wrong_code_from_ip_address',
  errorCode: 'sign_in_locked',
  windows: [{ maxCount: 20, windowSeconds: secondsInDay }],
};

/** The rate limit subjects of one request. */
export interface SignInSubjects {
  phoneHmac: string;
  addressHmac: string;
  /** Starts with `phoneHmac`, so that the number's counters can be deleted by that prefix. */
  phoneAndAddress: string;
}

/** An IPv6 subscriber has a whole /64, which therefore counts as one address. */
export function getSignInSubjects(authSecret: string, phone: string, ipAddress: string): SignInSubjects {
  const phoneHmac = calculateHmac(authSecret, phone);
  const addressHmac = calculateHmac(authSecret, normalizeIP(ipAddress));
  return { phoneHmac, addressHmac, phoneAndAddress: `${phoneHmac}:${addressHmac}` };
}

export async function checkWrongCodeLimits(context: TransactionContext, subjects: SignInSubjects): Promise<void> {
  await checkRateLimit(context, WRONG_CODES_PER_PHONE, subjects.phoneHmac);
  await checkRateLimit(context, WRONG_CODES_PER_PHONE_AND_ADDRESS, subjects.phoneAndAddress);
}

export async function consumeWrongCodeLimits(context: TransactionContext, subjects: SignInSubjects): Promise<void> {
  await consumeRateLimit(context, WRONG_CODES_PER_PHONE, subjects.phoneHmac);
  await consumeRateLimit(context, WRONG_CODES_PER_PHONE_AND_ADDRESS, subjects.phoneAndAddress);
}

/** Returns the ids of the counted events. */
export async function consumeCodeLimits(context: TransactionContext, subjects: SignInSubjects): Promise<number[]> {
  return [
    await consumeRateLimit(context, CODES_PER_PHONE_AND_ADDRESS, subjects.phoneAndAddress),
    await consumeRateLimit(context, CODES_PER_PHONE, subjects.phoneHmac),
    await consumeRateLimit(context, CODES_PER_ADDRESS, subjects.addressHmac),
  ];
}

/** One budget for all numbers without an account. Returns the id of the counted event. */
export async function consumeRegistrationBudget(context: TransactionContext, logger: Logger): Promise<number> {
  try {
    return await consumeRateLimit(context, CODES_TO_UNREGISTERED_PHONES, 'all');
  } catch (error) {
    if (error instanceof HttpError) logger.error({ err: error }, 'Sign-in code budget for new numbers is exhausted');
    throw error;
  }
}
