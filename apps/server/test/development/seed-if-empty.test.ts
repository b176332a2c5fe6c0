import { expect } from 'vitest';
import { seedIfEmpty } from '../../dev/demo-data/seed-if-empty.ts';
import { createPaidBooking, createUser } from '../support/factories.ts';
import { it } from '../support/server-test.ts';

function seedUser(server, displayName) {
  return seedIfEmpty(server.database, () => createUser(server, { displayName }));
}

async function listUserNames(server) {
  const users = await server.database.selectFrom('users').select('displayName').execute();
  return users.map((user) => user.displayName);
}

it('seeds an empty database once', async ({ server }) => {
  await seedUser(server, 'First seed');

  await seedUser(server, 'Second seed');

  expect(await listUserNames(server)).toEqual(['First seed']);
});

it('does not seed a database that has users', async ({ server }) => {
  await createUser(server, { displayName: 'Existing user' });

  await seedUser(server, 'First seed');

  expect(await listUserNames(server)).toEqual(['Existing user']);
});

it('replaces the rows of an interrupted seed', async ({ server }) => {
  const interruptedSeed = seedIfEmpty(server.database, async () => {
    await createPaidBooking(server);
    throw new Error('Interrupted');
  });
  await expect(interruptedSeed).rejects.toThrow('Interrupted');

  await seedUser(server, 'Second seed');

  expect(await listUserNames(server)).toEqual(['Second seed']);
});
