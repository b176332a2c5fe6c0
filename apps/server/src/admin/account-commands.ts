import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { normalizePhone } from '@house-hunting/domain/phones/phone-number';
import type { Dependencies } from '../dependencies.ts';
import { resetSignInLimits } from '../modules/auth/sign-in-service.ts';
import { findUserByPhone, updateUser } from '../modules/users/user-repository.ts';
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
