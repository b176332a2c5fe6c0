import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE EXTENSION IF NOT EXISTS btree_gist;
    DROP INDEX listings_point;
    CREATE INDEX listings_point ON listings USING gist (public_point, county)
      INCLUDE (
        rent_kes, bedrooms, id, published_at, public_cell, area_key, vacancy_confirmed_at, owner_id, locked_until,
        water_days_per_week, amenities, toilet, furnishing
      )
      WHERE status = 'approved'
  `.execute(database);
}
