import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE dispute_replies (
      dispute_id uuid PRIMARY KEY REFERENCES disputes,
      text text NOT NULL,
      replied_at timestamptz(3) NOT NULL
    );
    CREATE INDEX bookings_paid ON bookings (paid_at) WHERE paid_at IS NOT NULL;
    CREATE INDEX viewing_events_took_it ON viewing_events (created_at) WHERE type = 'took_it';
  `.execute(database);
}
