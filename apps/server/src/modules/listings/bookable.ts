import type { Availability } from '@house-hunting/domain/listings/listing-schemas';
import { getVacancyStaleCutoff } from '@house-hunting/domain/listings/vacancy';
import { sql, type RawBuilder } from 'kysely';

/** The one definition of a bookable listing, used by search, `startBooking` and settlement. */
export function isBookable(now: Date): RawBuilder<boolean> {
  return sql`(
    listings.status = 'approved'
    AND listings.vacancy_confirmed_at > ${getVacancyStaleCutoff(now)}
    AND (listings.locked_until IS NULL OR listings.locked_until <= ${now})
  )`;
}

export function selectAvailability(now: Date): RawBuilder<Availability> {
  return sql`CASE
    WHEN ${isBookable(now)} THEN 'bookable'
    WHEN listings.locked_until > ${now} THEN 'locked'
    ELSE 'unavailable'
  END`;
}
