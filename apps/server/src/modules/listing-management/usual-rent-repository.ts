import type { UsualRentQuery } from '@house-hunting/domain/listings/usual-rent-schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { toCircle } from '../../database/geometry.ts';
import { isBookable } from '../listings/bookable.ts';

const RADIUS_KM = 2;
/** Bounds the query's cost. It exceeds an account's limit, so that one agent cannot fill the sample. */
const MAX_SAMPLE_SIZE = 2000;

interface RentQuartiles {
  listerCount: number;
  lowerKes: number;
  upperKes: number;
}

/** Reads only what Browse shows: bookable listings at their public pins. Each lister counts once, by their median. */
export function getRentQuartiles(
  database: Database,
  { near, type, bedrooms }: UsualRentQuery,
  excludedOwnerId: string,
  now: Date,
): Promise<RentQuartiles> {
  const sample = database
    .selectFrom('listings')
    .select(['ownerId', 'rentKes'])
    .where(isBookable(now))
    .where(sql<boolean>`public_point <@ ${toCircle(near, RADIUS_KM)}::circle`)
    .where('ownerId', '<>', excludedOwnerId)
    .where('bedrooms', '=', bedrooms)
    // A room, a bedsitter and a studio all have 0 bedrooms, and very different rents.
    .$if(bedrooms === 0, (query) => query.where('type', '=', type))
    .limit(MAX_SAMPLE_SIZE);
  const medians = database
    .selectFrom(sample.as('sample'))
    .select(sql<number>`percentile_cont(0.5) WITHIN GROUP (ORDER BY rent_kes)`.as('medianKes'))
    .groupBy('ownerId');
  return database
    .selectFrom(medians.as('medians'))
    .select([
      database.fn.countAll<number>().as('listerCount'),
      sql<number>`coalesce(percentile_cont(0.25) WITHIN GROUP (ORDER BY median_kes), 0)`.as('lowerKes'),
      sql<number>`coalesce(percentile_cont(0.75) WITHIN GROUP (ORDER BY median_kes), 0)`.as('upperKes'),
    ])
    .executeTakeFirstOrThrow();
}
