import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/database-admin.ts';

// One statement deletes from every table, so that foreign keys are checked only at its end.
async function deleteAllRows(client) {
  const { rows } = await client.query(`
    SELECT schemaname || '.' || tablename AS name FROM pg_tables
    WHERE (schemaname = 'public' AND tablename NOT LIKE 'kysely%')
      OR (schemaname = 'pgboss' AND tablename IN ('job', 'schedule'))
  `);
  if (rows.length === 0) return;
  const deletions = rows.map(({ name }, index) => `deletion_${index} AS (DELETE FROM ${name})`);
  await client.query(`WITH ${deletions.join(', ')} SELECT; INSERT INTO settings DEFAULT VALUES`);
}

/** A temporary database on the server at DATABASE_URL. The database that DATABASE_URL names is never opened. */
export async function createTestDatabase() {
  const name = `house_hunting_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabaseIfMissing(name);
  const url = getDatabaseUrl(name);

  async function runWithClient(callback) {
    const client = new pg.Client(url);
    await client.connect();
    await callback(client).finally(() => client.end());
  }

  await runWithClient((client) => client.query(`ALTER DATABASE ${name} SET synchronous_commit = off`));
  return { name, url, clearDatabase: () => runWithClient(deleteAllRows), dropDatabase: () => dropDatabase(name) };
}
