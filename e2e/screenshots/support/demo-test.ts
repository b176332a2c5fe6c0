import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../../apps/server/dev/database-admin.ts';
import { DEMO_ACCOUNTS } from '../../../apps/server/dev/demo-data/demo-accounts.ts';
import { seedDemoData } from '../../../apps/server/dev/demo-data/seed-demo-data.ts';
import { runTransaction } from '../../../apps/server/src/dependencies.ts';
import { createSession } from '../../../apps/server/src/modules/auth/session-service.ts';
import { findUserByPhone } from '../../../apps/server/src/modules/users/user-repository.ts';
import { createTestDatabase } from '../../../apps/server/test/support/test-database.ts';
import { startPreviewServer } from '../../support/preview-server.ts';
import { test } from './screenshot-test.ts';

function signInAccount(server, { phone }) {
  return runTransaction(server.dependencies, async (context) => {
    const { user, token } = await createSession(context, await findUserByPhone(context.transaction, phone));
    return { ...user, token };
  });
}

/** A screenshot test whose server has a fresh copy of the demo data. `demo` has the `seeker`, `lister` and `verifier`. */
export const demoTest = test.extend({
  demoTemplate: [
    async ({}, provideFixture) => {
      const database = await createTestDatabase();
      const photoDirectory = await mkdtemp(join(tmpdir(), 'house-hunting-demo-'));
      const server = await startPreviewServer(database.url);
      await seedDemoData(server.dependencies, server.daraja);
      await cp(server.dependencies.config.photoDirectory, photoDirectory, { recursive: true });
      await server.stopServer();

      await provideFixture({ databaseName: database.name, photoDirectory });
      await Promise.all([database.dropDatabase(), rm(photoDirectory, { recursive: true })]);
    },
    { scope: 'worker' },
  ],

  async server({ demoTemplate }, provideFixture) {
    const databaseName = `${demoTemplate.databaseName}_copy`;
    await createDatabaseIfMissing(databaseName, demoTemplate.databaseName);
    const server = await startPreviewServer(getDatabaseUrl(databaseName));
    await cp(demoTemplate.photoDirectory, server.dependencies.config.photoDirectory, { recursive: true });
    await provideFixture(server);
    await server.stopServer();
    await dropDatabase(databaseName);
  },

  async demo({ server }, provideFixture) {
    const entries = Object.entries(DEMO_ACCOUNTS).map(async ([role, account]) => [
      role,
      await signInAccount(server, account),
    ]);
    await provideFixture(Object.fromEntries(await Promise.all(entries)));
  },
});
