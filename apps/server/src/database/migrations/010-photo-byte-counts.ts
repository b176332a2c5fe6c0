import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`ALTER TABLE photos ADD COLUMN byte_count integer`.execute(database);
}
