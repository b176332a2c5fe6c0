import { sql, type Kysely } from 'kysely';

const FILTER_COLUMNS = sql`vacancy_confirmed_at, owner_id, locked_until, water_days_per_week, amenities, toilet, furnishing`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    DROP INDEX listings_newest, listings_cheapest, listings_bedrooms, listings_area, listings_point, listings_pin;
    ALTER TABLE listings ADD public_cell integer
      GENERATED ALWAYS AS (floor(public_lat * 200) * 100000 + floor(public_lng * 200)) STORED;

    CREATE INDEX listings_newest ON listings (published_at, id)
      INCLUDE (rent_kes, bedrooms, public_point, county, area_key, area_name, ${FILTER_COLUMNS}) WHERE status = 'approved';
    CREATE INDEX listings_cheapest ON listings (rent_kes, id)
      INCLUDE (bedrooms, published_at, public_point, county, area_name, ${FILTER_COLUMNS}) WHERE status = 'approved';
    CREATE INDEX listings_bedrooms ON listings (bedrooms, rent_kes, id)
      INCLUDE (published_at, public_point, county, area_name, ${FILTER_COLUMNS}) WHERE status = 'approved';
    CREATE INDEX listings_area ON listings (county, area_key, bedrooms, rent_kes)
      INCLUDE (id, published_at, public_point, ${FILTER_COLUMNS}) WHERE status = 'approved';
    CREATE INDEX listings_cell ON listings (public_cell, bedrooms, rent_kes)
      INCLUDE (id, published_at, public_point, county, ${FILTER_COLUMNS}) WHERE status = 'approved';
    CREATE INDEX listings_point ON listings USING gist (public_point)
      INCLUDE (rent_kes, bedrooms, id, published_at, public_cell, county, area_key, ${FILTER_COLUMNS}) WHERE status = 'approved';
    CREATE INDEX listings_pin ON listings (public_lat, public_lng)
      INCLUDE (rent_kes, bedrooms, id, published_at, public_point, public_cell, county, area_key, ${FILTER_COLUMNS})
      WHERE status = 'approved';
    ANALYZE listings
  `.execute(database);
}
