import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { Dependencies } from '../../src/dependencies.ts';
import { insertUser } from '../../src/modules/users/user-repository.ts';
import { ACCOUNT_NAMES, SEEDED_ACCOUNTS, type AccountName } from './demo-accounts.ts';

export type DemoUsers = Record<AccountName, User>;

export async function createDemoUsers({ database }: Dependencies, createdAt: Date): Promise<DemoUsers> {
  const users: Partial<DemoUsers> = {};
  for (const name of ACCOUNT_NAMES) {
    const role = name === 'verifier' ? 'verifier' : 'user';
    users[name] = await insertUser(database, { ...SEEDED_ACCOUNTS[name], role, createdAt });
  }
  return users as DemoUsers;
}
