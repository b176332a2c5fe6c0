import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { runAdminCommand } from '../../src/admin/admin-commands.ts';
import { eraseDeletedAccounts } from '../../src/modules/privacy/erasure-service.ts';
import { createTemporaryPath } from '../support/create-temporary-path.ts';
import { createApprovedListing, createUser, requestDeletion } from '../support/factories.ts';
import { listPhotoFiles } from '../support/list-photo-files.ts';
import { listTablesWithPhone } from '../support/list-tables-containing.ts';
import { it } from '../support/server-test.ts';

async function eraseAccounts(server, lines) {
  const idsPath = await createTemporaryPath('ids.txt');
  await writeFile(idsPath, `${lines.join('\n')}\n`);
  return runAdminCommand(server.dependencies, ['erase-accounts', idsPath]);
}

it("logs an account's id at its deletion and at its erasure", async ({ server }) => {
  const user = await createUser(server);

  await requestDeletion(server, user);
  await eraseDeletedAccounts(server.dependencies);

  const entries = server.logLines.map((line) => JSON.parse(line)).filter((entry) => entry.deletedUserId === user.id);
  expect(entries.map((entry) => entry.msg)).toEqual(['Account deleted', 'Account erased']);
});

it("erases a listed account's number and photos at once", async ({ server }) => {
  const { owner } = await createApprovedListing(server);

  await eraseAccounts(server, [owner.id]);

  expect(await listTablesWithPhone(server, owner)).toEqual([]);
  expect(await listPhotoFiles(server)).toEqual([]);
});

it('skips repeated, unknown and already deleted ids', async ({ server }) => {
  const user = await createUser(server);
  const deletedUser = await createUser(server);
  await requestDeletion(server, deletedUser);

  const output = await eraseAccounts(server, [user.id, user.id, deletedUser.id, randomUUID()]);

  expect(output).toBe('Accounts erased: 1. Already deleted or not in this database: 2.');
});

it('erases nothing when a line is not an id', async ({ server }) => {
  const user = await createUser(server);

  await expect(eraseAccounts(server, [user.id, '0712345678'])).rejects.toThrow('not "0712345678"');

  expect((await server.sendRequest(user, 'GET', '/account')).status).toBe(200);
});
