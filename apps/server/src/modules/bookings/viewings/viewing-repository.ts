import { sql, type Updateable } from 'kysely';
import type { Database } from '../../../database/database.ts';
import type { Tables } from '../../../database/tables.ts';
import type { ViewingEventRow, ViewingRow } from '../../../database/viewing-tables.ts';
import type { TransactionContext } from '../../../dependencies.ts';

export function findViewingRow(database: Database, bookingId: string): Promise<ViewingRow | undefined> {
  return database.selectFrom('viewings').selectAll().where('bookingId', '=', bookingId).executeTakeFirst();
}

export async function listViewingRows(database: Database, bookingIds: string[]): Promise<ViewingRow[]> {
  if (bookingIds.length === 0) return [];
  return database
    .selectFrom('viewings')
    .selectAll()
    .where('bookingId', '=', sql<string>`ANY(${bookingIds})`)
    .execute();
}

/** The transaction must hold the listing's row lock. */
export async function upsertViewing(
  transaction: Database,
  bookingId: string,
  changes: Updateable<Tables['viewings']>,
): Promise<void> {
  // Two statements, because PostgreSQL checks the proposed row's constraints before it detects a conflict.
  await transaction
    .insertInto('viewings')
    .values({ bookingId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await transaction.updateTable('viewings').set(changes).where('bookingId', '=', bookingId).execute();
}

/** The changes that end the wait for an answer. */
export function toAnsweredColumns(
  viewing: ViewingRow | undefined,
  now: Date,
): Pick<ViewingRow, 'answeredAt' | 'answerDueAt'> {
  return { answeredAt: viewing?.answeredAt ?? now, answerDueAt: null };
}

export async function recordViewingEvent(
  { transaction, now }: TransactionContext,
  bookingId: string,
  event: Pick<ViewingEventRow, 'type'> & Partial<Pick<ViewingEventRow, 'slot' | 'contactIndex'>>,
): Promise<void> {
  await transaction
    .insertInto('viewingEvents')
    .values({ ...event, bookingId, createdAt: now })
    .execute();
}

/** Oldest first. */
export function listViewingEventRows(database: Database, bookingIds: string[]): Promise<ViewingEventRow[]> {
  return database
    .selectFrom('viewingEvents')
    .selectAll()
    .where('bookingId', '=', sql<string>`ANY(${bookingIds})`)
    .orderBy('id')
    .execute();
}
