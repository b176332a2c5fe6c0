import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl, runAdminQuery } from '../../dev/database-admin.ts';
import { createDatabase } from '../../src/database/database.ts';
import { createLogger } from '../../src/logger.ts';

// One statement deletes from every table, so that foreign keys are checked only at its end.
async function deleteAllRows(database) {
  const { rows } = await sql`
    SELECT schemaname || '.' || tablename AS name FROM pg_tables
    WHERE (schemaname = 'public' AND tablename NOT LIKE 'kysely%')
      OR (schemaname = 'pgboss' AND tablename IN ('job', 'schedule'))
  `.execute(database);
  if (rows.length === 0) return;
  const deletions = rows.map(({ name }, index) => `deletion_${index} AS (DELETE FROM ${name})`);
  await sql.raw(`WITH ${deletions.join(', ')} SELECT`).execute(database);
  await database.insertInto('settings').defaultValues().execute();
}

/** A temporary database on the server at DATABASE_URL. The database that DATABASE_URL names is never opened. */
export async function createTestDatabase() {
  const name = `house_hunting_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabaseIfMissing(name);
  await runAdminQuery(`ALTER DATABASE ${name} SET synchronous_commit = off`);
  const url = getDatabaseUrl(name);
  const database = createDatabase(url, createLogger('silent'));

  return {
    name,
    url,
    clearDatabase: () => deleteAllRows(database),
    async dropDatabase() {
      await database.destroy();
      await dropDatabase(name);
    },
  };
}
