import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE viewings (
      booking_id text PRIMARY KEY REFERENCES bookings,
      is_phone_shared boolean NOT NULL DEFAULT false,
      slot jsonb,
      status text CHECK (status IN ('requested', 'confirmed', 'proposed')),
      contact_index integer,
      is_agreed_by_phone boolean NOT NULL DEFAULT false,
      change_count integer NOT NULL DEFAULT 0,
      is_rated boolean NOT NULL DEFAULT false,
      answer_due_at timestamptz(3),
      answered_at timestamptz(3),
      reminded_at timestamptz(3),
      outcome_asked_at timestamptz(3),
      outcome text CHECK (outcome IN ('took_it', 'not_for_me', 'could_not_view')),
      CHECK ((slot IS NULL) = (status IS NULL))
    );

    CREATE TABLE viewing_events (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      booking_id text NOT NULL REFERENCES bookings,
      type text NOT NULL,
      slot jsonb,
      contact_index integer,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX viewing_events_booking ON viewing_events (booking_id);

    CREATE TABLE viewer_feedback (
      listing_id uuid NOT NULL REFERENCES listings,
      seeker_id uuid NOT NULL REFERENCES users,
      matched_photos boolean,
      had_water boolean,
      was_fee_demanded boolean,
      answered_at timestamptz(3) NOT NULL,
      PRIMARY KEY (listing_id, seeker_id)
    );
    CREATE INDEX viewer_feedback_seeker ON viewer_feedback (seeker_id);
  `.execute(database);
}
