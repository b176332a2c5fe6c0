import { getVacancyDueCutoff } from '@house-hunting/domain/listings/vacancy';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';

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

/** Locks the rows in id order, as every transaction that locks several listings does. */
async function updateListings(
  database: Database,
  listings: ListingQuery,
  changes: { vacancyConfirmedAt?: Date; vacancyRemindedAt?: Date },
): Promise<number> {
  const { numUpdatedRows } = await database
    .updateTable('listings')
    .set(changes)
    .where('id', 'in', listings.select('id').orderBy('id').forNoKeyUpdate())
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

export async function countDueListings(database: Database, ownerId: string, now: Date): Promise<number> {
  const { dueCount } = await selectDueListings(database, now)
    .select(database.fn.countAll<number>().as('dueCount'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return dueCount;
}

export function listOwnersToRemind(database: Database, now: Date): Promise<{ ownerId: string }[]> {
  return selectUnremindedListings(database, now).select('ownerId').distinct().execute();
}

/** Returns the number of listings that had no reminder yet. */
export function markListingsReminded(database: Database, ownerId: string, now: Date): Promise<number> {
  return updateListings(database, selectUnremindedListings(database, now).where('ownerId', '=', ownerId), {
    vacancyRemindedAt: now,
  });
}

export async function confirmDueListings(database: Database, ownerId: string, now: Date): Promise<void> {
  await updateListings(database, selectDueListings(database, now).where('ownerId', '=', ownerId), {
    vacancyConfirmedAt: now,
  });
}
