import { randomBytes } from 'node:crypto';
import type { Session, User } from '@house-hunting/domain/accounts/account-schemas';
import { subHours } from 'date-fns/subHours';
import type { Dependencies, TransactionContext } from '../../dependencies.ts';
import { hashToken } from '../../hashing.ts';
import { HttpError } from '../../http/http-error.ts';
import { deleteRateLimitEventsBefore } from '../rate-limits/rate-limit-repository.ts';
import {
  deleteSession,
  deleteSessionsIdleSince,
  findSessionUser,
  insertSession,
  updateSessionLastUsedAt,
} from './session-repository.ts';
import { deleteSignInCodesExpiredBefore } from './sign-in-repository.ts';

const TOKEN_BYTE_COUNT = 32;
const IDLE_TIMEOUT_HOURS = 90 * 24;
const LONGEST_RATE_WINDOW_HOURS = 24;

export async function createSession(
  { transaction, now }: TransactionContext,
  user: User,
  token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url'),
): Promise<Session> {
  await insertSession(transaction, { tokenHash: hashToken(token), userId: user.id, lastUsedAt: now });
  return { token, user };
}

export async function findSession({ transaction }: TransactionContext, token: string): Promise<Session | undefined> {
  const sessionUser = await findSessionUser(transaction, hashToken(token));
  if (!sessionUser) return undefined;
  const { lastUsedAt, ...user } = sessionUser;
  return { token, user };
}

export async function authenticateToken(
  { database, preparedDatabase, clock }: Dependencies,
  token: string,
): Promise<User> {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const sessionUser = await findSessionUser(preparedDatabase, tokenHash);
  if (!sessionUser || sessionUser.lastUsedAt <= subHours(now, IDLE_TIMEOUT_HOURS)) {
    throw new HttpError('unauthenticated', 'Session token is unknown, revoked or expired');
  }

  const { lastUsedAt, ...user } = sessionUser;
  // At most one write an hour, so that a read request stays read-only.
  if (lastUsedAt < subHours(now, 1)) await updateSessionLastUsedAt(database, tokenHash, now);
  return user;
}

export async function revokeSession({ database }: Dependencies, token: string): Promise<void> {
  await deleteSession(database, hashToken(token));
}

export async function deleteExpiredCredentials({ database, clock }: Dependencies): Promise<void> {
  const counterCutoff = subHours(clock.now(), LONGEST_RATE_WINDOW_HOURS);
  await deleteSessionsIdleSince(database, subHours(clock.now(), IDLE_TIMEOUT_HOURS));
  await deleteSignInCodesExpiredBefore(database, counterCutoff);
  await deleteRateLimitEventsBefore(database, counterCutoff);
}
