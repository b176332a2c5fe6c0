import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE INDEX listings_pin ON listings (public_lat, public_lng)
      INCLUDE (
        rent_kes, bedrooms, id, published_at, public_point, county, area_key,
        vacancy_confirmed_at, owner_id, amenities, locked_until, water_days_per_week, toilet
      ) WHERE status = 'approved'
  `.execute(database);
}
