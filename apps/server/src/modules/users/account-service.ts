import type { UpdateAccountInput, User } from '@house-hunting/domain/accounts/account-schemas';
import type { Language } from '@house-hunting/domain/i18n/languages';
import { formatReason, type ReasonParts } from '@house-hunting/domain/reviews/moderation-reasons';
import type { Database } from '../../database/database.ts';
import { runTransaction, type Dependencies, type TransactionContext } from '../../dependencies.ts';
import { calculateHmac } from '../../hashing.ts';
import { HttpError } from '../../http/http-error.ts';
import { linkFormerAccounts } from './former-account-repository.ts';
import { deleteSuspendedPhone, findUserByPhone, findUserForUpdate, insertUser, updateUser } from './user-repository.ts';

const INHERITED_REASON: ReasonParts = { code: 'inherited_suspension', note: '' };

/** `language` applies only to a new user. */
export async function findOrCreateUser(
  { transaction, config, now }: TransactionContext,
  phone: string,
  language: Language,
): Promise<User> {
  const user = await findUserByPhone(transaction, phone);
  if (user) return user;

  const phoneHmac = calculateHmac(config.authSecret, phone);
  const wasSuspended = await deleteSuspendedPhone(transaction, phoneHmac);
  const suspension = wasSuspended
    ? { suspendedAt: now, suspensionReason: formatReason(INHERITED_REASON), suspensionReasonParts: INHERITED_REASON }
    : {};
  const newUser = await insertUser(transaction, { phone, language, createdAt: now, ...suspension });
  await linkFormerAccounts(transaction, phoneHmac, newUser.id);
  return newUser;
}

/** Returns the signed-in user's current row, locked against a concurrent deletion or suspension. */
export async function lockCurrentUser(transaction: Database, { id }: User): Promise<User> {
  const user = await findUserForUpdate(transaction, id);
  if (!user) throw new HttpError('unauthenticated', `Account was deleted: userId=${id}`);
  return user;
}

export function updateAccount(dependencies: Dependencies, user: User, input: UpdateAccountInput): Promise<User> {
  return runTransaction(dependencies, async ({ transaction }) => {
    const currentUser = await lockCurrentUser(transaction, user);
    const { displayName = currentUser.displayName, language = currentUser.language } = input;
    return updateUser(transaction, user.id, { displayName, language });
  });
}
