import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE listings ADD COLUMN paused_at timestamptz(3);
    CREATE INDEX notifications_alerts ON notifications (listing_id, created_at) WHERE type = 'search_alert_matched';

    DROP INDEX listing_reports_open;
    CREATE UNIQUE INDEX listing_reports_open ON listing_reports (listing_id, reporter_id, reason)
      WHERE resolved_at IS NULL;
  `.execute(database);
}
