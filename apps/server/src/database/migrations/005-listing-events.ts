import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE listing_events (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      listing_id uuid NOT NULL REFERENCES listings,
      type text NOT NULL,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX listing_events_listing ON listing_events (listing_id, id);
  `.execute(database);
}
