import { sql, type Kysely } from 'kysely';

const FILTER_COLUMNS = sql`vacancy_confirmed_at, owner_id, amenities, locked_until, water_days_per_week, toilet`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE search_alerts RENAME county TO counties;
    ALTER TABLE search_alerts RENAME area_key TO area_keys;
    ALTER TABLE search_alerts RENAME area_county TO area_counties;
    ALTER TABLE search_alerts RENAME area_circle TO area_circles;
    ALTER TABLE search_alerts RENAME area_pattern TO area_patterns;
    ALTER TABLE search_alerts
      ALTER counties TYPE text[] USING array_remove(ARRAY[counties], NULL),
      ALTER area_keys TYPE text[] USING array_remove(ARRAY[area_keys], NULL),
      ALTER area_counties TYPE text[] USING array_remove(ARRAY[area_counties], NULL),
      ALTER area_circles TYPE circle[] USING CASE WHEN area_circles IS NULL THEN '{}' ELSE ARRAY[area_circles] END,
      ALTER area_patterns TYPE text[] USING array_remove(ARRAY[area_patterns], NULL),
      ADD bedroom_counts integer[],
      ADD min_water_days_per_week integer,
      ADD toilet text;

    DROP INDEX listings_newest, listings_cheapest, listings_bedrooms, listings_area, listings_point;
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
  `.execute(database);
}
