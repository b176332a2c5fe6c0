import { getVacancyDueCutoff } from '@house-hunting/domain/listings/vacancy';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { ListingRow, Tables } from '../../database/tables.ts';

type ListingQuery = SelectQueryBuilder<Tables, 'listings', object>;

export function selectDueListings(database: Database, now: Date): ListingQuery {
  return database
    .selectFrom('listings')
    .where('status', '=', 'approved')
    .where('vacancyConfirmedAt', '<=', getVacancyDueCutoff(now));
}

function selectUnremindedListings(database: Database, now: Date): ListingQuery {
  return selectDueListings(database, now).where((builder) =>
    builder.or([
      builder('vacancyRemindedAt', 'is', null),
      builder('vacancyRemindedAt', '<=', builder.ref('vacancyConfirmedAt')),
    ]),
  );
}

export async function countDueListings(database: Database, ownerId: string, now: Date): Promise<number> {
  const { dueCount } = await selectDueListings(database, now)
    .select(database.fn.countAll<number>().as('dueCount'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return dueCount;
}

/** The nearest to being hidden first. */
export function listDueListings(
  database: Database,
  ownerId: string,
  now: Date,
  { offset, limit }: { offset: number; limit: number },
): Promise<ListingRow[]> {
  return selectDueListings(database, now)
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('vacancyConfirmedAt')
    .orderBy('id')
    .offset(offset)
    .limit(limit)
    .execute();
}

export function listOwnersToRemind(database: Database, now: Date): Promise<{ ownerId: string }[]> {
  return selectUnremindedListings(database, now).select('ownerId').distinct().execute();
}

/** Returns the number of listings that had no reminder yet. Locks them in id order, which prevents a deadlock. */
export async function markListingsReminded(database: Database, ownerId: string, now: Date): Promise<number> {
  const listings = selectUnremindedListings(database, now).where('ownerId', '=', ownerId);
  const { numUpdatedRows } = await database
    .updateTable('listings')
    .set({ vacancyRemindedAt: now })
    .where('id', 'in', listings.select('id').orderBy('id').forNoKeyUpdate())
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

export function listDueListingsForUpdate(transaction: Database, ownerId: string, now: Date): Promise<ListingRow[]> {
  return selectDueListings(transaction, now)
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
