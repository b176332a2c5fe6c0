import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE listings ADD furnishing text, ADD agent_fee_kes integer;
    ALTER TABLE search_alerts ADD furnishings text[];
  `.execute(database);
}
