import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`ALTER TABLE saved_listings ADD COLUMN note text NOT NULL DEFAULT ''`.execute(database);
}
