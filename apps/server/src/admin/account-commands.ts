import { readFile } from 'node:fs/promises';
import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { normalizePhone } from '@house-hunting/domain/phones/phone-number';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { resetSignInLimits } from '../modules/auth/sign-in-service.ts';
import { requestDeletion } from '../modules/privacy/deletion-service.ts';
import { eraseDeletedAccounts } from '../modules/privacy/erasure-service.ts';
import { findUser, findUserByPhone, updateUser } from '../modules/users/user-repository.ts';
import { CommandError } from '../run-command.ts';

export function parsePhone(phoneText: string): string {
  const phone = normalizePhone(phoneText);
  if (!phone) throw new CommandError(`PHONE must be a Kenyan mobile number such as 0712345678, not "${phoneText}".`);
  return phone;
}

export async function runSetRole({ database }: Dependencies, phoneText: string, role: User['role']): Promise<string> {
  const phone = parsePhone(phoneText);
  const user = await findUserByPhone(database, phone);
  if (!user) throw new CommandError(`No account has the number ${phone}. Its owner must sign in once first.`);

  await updateUser(database, user.id, { role });
  return `The role of ${phone} (${user.displayName || 'no name'}) is ${role}. It was ${user.role}.`;
}

export async function runResetSignInLimits(dependencies: Dependencies, phoneText: string): Promise<string> {
  const phone = parsePhone(phoneText);
  await resetSignInLimits(dependencies, phone);
  return `The sign-in limits of ${phone} are reset. Its owner can request a new code.`;
}

async function readUserIds(filePath: string): Promise<Set<string>> {
  const text = await readFile(filePath, 'utf8').catch((error) => {
    throw new CommandError(`Cannot read ${filePath}: ${error.code}.`);
  });
  const userIds = text.match(/\S+/g) ?? [];
  const invalidId = userIds.find((userId) => !z.guid().safeParse(userId).success);
  if (invalidId) throw new CommandError(`${filePath} must hold one account id a line, not "${invalidId}".`);
  return new Set(userIds);
}

/** Deletes and erases the accounts that a database restore brought back. */
export async function runEraseAccounts(dependencies: Dependencies, filePath: string): Promise<string> {
  const userIds = await readUserIds(filePath);
  let erasedCount = 0;
  for (const userId of userIds) {
    const user = await findUser(dependencies.database, userId);
    if (!user) continue;
    await requestDeletion(dependencies, user);
    erasedCount += 1;
  }
  await eraseDeletedAccounts(dependencies);
  return `Accounts erased: ${erasedCount}. Already deleted or not in this database: ${userIds.size - erasedCount}.`;
}
