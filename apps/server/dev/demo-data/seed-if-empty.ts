import { sql } from 'kysely';
import type { Database } from '../../src/database/database.ts';

// A seed spans many transactions. This table exists from before the first until after the last.
const MARKER_TABLE_NAME = 'seed_in_progress';

async function hasInterruptedSeed(database: Database): Promise<boolean> {
  const { rows } = await sql`SELECT tablename FROM pg_tables WHERE tablename = ${MARKER_TABLE_NAME}`.execute(database);
  return rows.length > 0;
}

/** Calls `seedDatabase` if the database has no users, after discarding the rows of an interrupted seed. */
export async function seedIfEmpty(database: Database, seedDatabase: () => Promise<void>): Promise<void> {
  if (await hasInterruptedSeed(database)) await sql`TRUNCATE users CASCADE`.execute(database);

  const user = await database.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (user) return;

  await database.schema.createTable(MARKER_TABLE_NAME).ifNotExists().execute();
  await seedDatabase();
  await database.schema.dropTable(MARKER_TABLE_NAME).execute();
}
