import { sql, type Kysely } from 'kysely';

const FILTER_COLUMNS = sql`vacancy_confirmed_at, owner_id, amenities, locked_until`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE EXTENSION IF NOT EXISTS pg_trgm;

    CREATE TABLE photos (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users,
      thumbhash text NOT NULL,
      perceptual_hash bit(64) NOT NULL,
      hash_bands integer[] NOT NULL,
      created_at timestamptz(3) NOT NULL,
      cleanup_at timestamptz(3)
    );
    CREATE INDEX photos_owner ON photos (owner_id);
    CREATE INDEX photos_hash_bands ON photos USING gin (hash_bands);
    CREATE INDEX photos_cleanup ON photos (cleanup_at) WHERE cleanup_at IS NOT NULL;

    CREATE TABLE listings (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users,
      status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'let', 'deleted')),
      locked_until timestamptz(3),
      vacancy_confirmed_at timestamptz(3) NOT NULL,
      published_at timestamptz(3),
      bedrooms integer NOT NULL,
      rent_kes integer NOT NULL,
      public_lat double precision NOT NULL,
      public_lng double precision NOT NULL,
      public_point point GENERATED ALWAYS AS (point(public_lng, public_lat)) STORED,
      area_key text NOT NULL,
      area_name text NOT NULL,
      county text NOT NULL,
      amenities text[] NOT NULL,
      title text NOT NULL,
      type text NOT NULL,
      monthly_charges_kes integer,
      deposit_kes integer,
      deposit_note text NOT NULL,
      water_days_per_week integer,
      floor integer,
      has_lift boolean,
      toilet text,
      stage_walk_minutes integer,
      available_from text,
      photos jsonb NOT NULL,
      description text NOT NULL,
      exact_lat double precision NOT NULL,
      exact_lng double precision NOT NULL,
      arrival_note text NOT NULL,
      vacant_unit_count integer NOT NULL CHECK (vacant_unit_count > 0),
      locked_by uuid REFERENCES users,
      version integer NOT NULL,
      approved_version integer,
      approved_terms jsonb,
      approved_details jsonb,
      reject_reason text,
      review_flag_count integer NOT NULL DEFAULT 0,
      submitted_at timestamptz(3) NOT NULL,
      verified_at timestamptz(3),
      vacancy_reminded_at timestamptz(3),
      created_at timestamptz(3) NOT NULL,
      updated_at timestamptz(3) NOT NULL,
      CHECK (status <> 'approved' OR (approved_version IS NOT DISTINCT FROM version AND published_at IS NOT NULL))
    );
    -- An index-only scan still reads each table page that changed since the last vacuum, so vacuum runs early.
    ALTER TABLE listings SET (autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005);
    CREATE INDEX listings_owner ON listings (owner_id, created_at, id);
    CREATE INDEX listings_photos ON listings USING gin (photos jsonb_path_ops);
    CREATE INDEX listings_review_queue ON listings (submitted_at, id) WHERE status = 'pending';

    -- These indexes include the columns that a search filters and sorts by, which allows index-only scans.
    CREATE INDEX listings_newest ON listings (published_at, id)
      INCLUDE (rent_kes, bedrooms, public_point, county, ${FILTER_COLUMNS}) WHERE status = 'approved';
    CREATE INDEX listings_cheapest ON listings (rent_kes, id)
      INCLUDE (bedrooms, published_at, public_point, county, ${FILTER_COLUMNS}) WHERE status = 'approved';
    CREATE INDEX listings_bedrooms ON listings (bedrooms, rent_kes, id)
      INCLUDE (published_at, public_point, county, ${FILTER_COLUMNS}) WHERE status = 'approved';
    CREATE INDEX listings_area ON listings (county, area_key, bedrooms, rent_kes)
      INCLUDE (id, published_at, public_point, ${FILTER_COLUMNS}) WHERE status = 'approved';
    CREATE INDEX listings_point ON listings USING gist (public_point)
      INCLUDE (rent_kes, bedrooms, id, published_at, county, area_key, ${FILTER_COLUMNS}) WHERE status = 'approved';
    CREATE INDEX listings_area_name ON listings USING gin (area_name gin_trgm_ops) WHERE status = 'approved';

    CREATE TABLE contacts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      listing_id uuid NOT NULL REFERENCES listings,
      position integer NOT NULL,
      name text NOT NULL,
      role text NOT NULL,
      phone text NOT NULL,
      UNIQUE (listing_id, position)
    );

    CREATE TABLE contact_incidents (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      phone_hmac text NOT NULL,
      listing_id uuid NOT NULL REFERENCES listings,
      kind text NOT NULL CHECK (kind IN ('upheld_dispute', 'takedown'))
    );
    CREATE INDEX contact_incidents_phone ON contact_incidents (phone_hmac);

    CREATE TABLE moderation_decisions (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      verifier_id uuid NOT NULL REFERENCES users,
      lister_id uuid NOT NULL REFERENCES users,
      listing_id uuid REFERENCES listings,
      action text NOT NULL,
      reason text,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX moderation_decisions_lister ON moderation_decisions (lister_id);

    CREATE TABLE listing_reports (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      listing_id uuid NOT NULL REFERENCES listings,
      reporter_id uuid NOT NULL REFERENCES users,
      reason text NOT NULL,
      note text NOT NULL,
      created_at timestamptz(3) NOT NULL,
      resolved_at timestamptz(3),
      resolved_by uuid REFERENCES users
    );
    CREATE UNIQUE INDEX listing_reports_open ON listing_reports (listing_id, reporter_id) WHERE resolved_at IS NULL;
    CREATE INDEX listing_reports_reporter ON listing_reports (reporter_id);
  `.execute(database);
}
