import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE notifications (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      type text NOT NULL,
      listing_id uuid REFERENCES listings,
      booking_id text REFERENCES bookings,
      note text,
      is_read boolean NOT NULL DEFAULT false,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX notifications_feed ON notifications (user_id, id);
    CREATE INDEX notifications_unread ON notifications (user_id) WHERE NOT is_read;
    CREATE INDEX notifications_listing ON notifications (listing_id) WHERE note IS NOT NULL;

    CREATE TABLE saved_listings (
      user_id uuid NOT NULL REFERENCES users,
      listing_id uuid NOT NULL REFERENCES listings,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, listing_id)
    );
    CREATE INDEX saved_listings_listing ON saved_listings (listing_id);

    CREATE TABLE blocked_users (
      user_id uuid NOT NULL REFERENCES users,
      blocked_user_id uuid NOT NULL REFERENCES users,
      PRIMARY KEY (user_id, blocked_user_id)
    );

    CREATE TABLE search_alerts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users,
      filters jsonb NOT NULL,
      min_rent_kes integer,
      max_rent_kes integer,
      bedrooms integer,
      min_bedrooms integer,
      amenities text[],
      county text,
      area_key text,
      area_county text,
      area_circle circle,
      area_pattern text,
      expires_at timestamptz(3) NOT NULL,
      UNIQUE (user_id, filters)
    );
  `.execute(database);
}
