import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE listings ADD COLUMN import_key text;
    CREATE UNIQUE INDEX listings_import_key ON listings (owner_id, import_key) WHERE import_key IS NOT NULL;
  `.execute(database);
}
