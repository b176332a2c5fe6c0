import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // The defaults serve the processes that still run the previous release during a rolling restart.
  await sql`
    ALTER TABLE listings ADD queue_time timestamptz(3) NOT NULL DEFAULT now();
    UPDATE listings SET queue_time = submitted_at + (queued.rank - 1) * interval '1 hour'
    FROM (
      SELECT id, row_number() OVER (PARTITION BY owner_id ORDER BY submitted_at, id) AS rank
      FROM listings WHERE status = 'pending'
    ) AS queued
    WHERE queued.id = listings.id;
    CREATE INDEX listings_queue_time ON listings (queue_time, id) WHERE status = 'pending';

    ALTER TABLE listing_reports ADD queue_time timestamptz(3) NOT NULL DEFAULT now();
    UPDATE listing_reports SET queue_time = created_at + (queued.rank - 1) * interval '1 hour'
    FROM (
      SELECT id, row_number() OVER (PARTITION BY reporter_id ORDER BY created_at, id) AS rank
      FROM listing_reports WHERE resolved_at IS NULL
    ) AS queued
    WHERE queued.id = listing_reports.id;
    CREATE INDEX listing_reports_queue_time ON listing_reports (queue_time, id) WHERE resolved_at IS NULL;

    CREATE TABLE former_accounts (
      user_id uuid PRIMARY KEY REFERENCES users,
      phone_hmac text NOT NULL,
      successor_id uuid REFERENCES users
    );
    CREATE INDEX former_accounts_phone ON former_accounts (phone_hmac);
    CREATE INDEX former_accounts_successor ON former_accounts (successor_id);

    ALTER TABLE bookings ADD former_seeker_id uuid REFERENCES former_accounts ON DELETE SET NULL;
    CREATE INDEX bookings_former_seeker ON bookings (former_seeker_id) WHERE former_seeker_id IS NOT NULL;

    CREATE INDEX notifications_created ON notifications (created_at);
  `.execute(database);
}
