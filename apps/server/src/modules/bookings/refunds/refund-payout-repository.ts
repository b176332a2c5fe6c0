import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database } from '../../../database/database.ts';
import { pageByTime, toRowPage, type RowPage } from '../../../database/paging.ts';
import type { BookingRow, MpesaTransactionRow, RefundPayoutRow, Tables } from '../../../database/tables.ts';
import { HttpError } from '../../../http/http-error.ts';

export async function insertRefundPayout(
  database: Database,
  payout: Insertable<Tables['refundPayouts']>,
): Promise<void> {
  await database.insertInto('refundPayouts').values(payout).execute();
}

/** The payouts of the bookings' own fees, without those of extra payments. */
export function listFeeRefundPayouts(database: Database, bookingIds: string[]): Promise<RefundPayoutRow[]> {
  return database
    .selectFrom('refundPayouts')
    .selectAll()
    .where('bookingId', '=', sql<string>`ANY(${bookingIds})`)
    .where('extraReceiptCode', 'is', null)
    .execute();
}

export async function listUnpaidRefundPayouts(
  database: Database,
  pageQuery: PageQuery,
): Promise<RowPage<RefundPayoutRow & Pick<BookingRow, 'payerPhone' | 'receiptCode'>>> {
  const query = database
    .selectFrom('refundPayouts')
    .leftJoin('bookings', 'bookings.id', 'refundPayouts.bookingId')
    .selectAll('refundPayouts')
    .select(['payerPhone', 'receiptCode'])
    .where('refundPayouts.paidAt', 'is', null);
  const rows = await pageByTime(query, pageQuery, {
    timeColumn: 'refundPayouts.createdAt',
    idColumn: 'refundPayouts.id',
    direction: 'asc',
  }).execute();
  return toRowPage(rows, pageQuery.limit, (row) => [row.createdAt.getTime(), row.id]);
}

export function getRefundPayoutForUpdate(transaction: Database, payoutId: string): Promise<RefundPayoutRow> {
  return transaction
    .selectFrom('refundPayouts')
    .selectAll()
    .where('id', '=', payoutId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new HttpError('not_found', `No such refund payout: payoutId=${payoutId}`));
}

/** Locks the row. */
export function findPaymentPayout(
  transaction: Database,
  payment: MpesaTransactionRow,
): Promise<RefundPayoutRow | undefined> {
  const query = transaction.selectFrom('refundPayouts').selectAll().forUpdate();
  return payment.type === 'booking_fee'
    ? query.where('bookingId', '=', payment.bookingId).where('extraReceiptCode', 'is', null).executeTakeFirst()
    : query.where('extraReceiptCode', '=', payment.receiptCode).executeTakeFirst();
}

export async function updateRefundPayout(
  database: Database,
  payoutId: string,
  changes: Updateable<Tables['refundPayouts']>,
): Promise<void> {
  await database.updateTable('refundPayouts').set(changes).where('id', '=', payoutId).execute();
}
