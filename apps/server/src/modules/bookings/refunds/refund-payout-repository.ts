import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import { sql, type Insertable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { Database } from '../../../database/database.ts';
import { pageByTime, toRowPage, type RowPage } from '../../../database/paging.ts';
import type { MpesaTransactionRow, RefundPayoutRow, Tables } from '../../../database/tables.ts';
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

export interface UnpaidPayoutRow extends RefundPayoutRow {
  paymentType: MpesaTransactionRow['type'];
  receiptCode: string | null;
  accountNumber: string | null;
  debitedAt: Date;
  payerPhone: string | null;
  /** True when the result of the booking's STK prompt reported its fee. Anyone can pay by Paybill. */
  isPaidByPrompt: boolean;
  verifierName: string | null;
}

const IS_PAYMENT_OF_PAYOUT = sql<boolean>`(
  mpesa_transactions.receipt_code = extra_receipt_code
  OR (extra_receipt_code IS NULL AND mpesa_transactions.type = 'booking_fee'
    AND mpesa_transactions.booking_id = refund_payouts.booking_id)
)`;

function createPayoutNotFoundError(payoutId: string): HttpError {
  return new HttpError('not_found', `No such refund payout: payoutId=${payoutId}`);
}

function selectUnpaidPayouts(database: Database): SelectQueryBuilder<Tables, 'refundPayouts', UnpaidPayoutRow> {
  return database
    .selectFrom('refundPayouts')
    .innerJoin('mpesaTransactions', (join) => join.on(IS_PAYMENT_OF_PAYOUT))
    .leftJoin('bookings', 'bookings.id', 'refundPayouts.bookingId')
    .leftJoin('users', 'users.id', 'claimedBy')
    .selectAll('refundPayouts')
    .select([
      'mpesaTransactions.type as paymentType',
      'mpesaTransactions.receiptCode',
      'accountNumber',
      'occurredAt as debitedAt',
      'payerPhone',
      'displayName as verifierName',
      sql<boolean>`EXISTS (
        SELECT FROM booking_events
        WHERE booking_id = bookings.id AND type = 'payment_received' AND detail IN ('callback', 'query')
      )`.as('isPaidByPrompt'),
    ])
    .where('refundPayouts.paidAt', 'is', null);
}

export function getUnpaidRefundPayout(database: Database, payoutId: string): Promise<UnpaidPayoutRow> {
  return selectUnpaidPayouts(database).where('refundPayouts.id', '=', payoutId).executeTakeFirstOrThrow();
}

export function getRefundedPayment(database: Database, payoutId: string): Promise<MpesaTransactionRow> {
  return database
    .selectFrom('refundPayouts')
    .innerJoin('mpesaTransactions', (join) => join.on(IS_PAYMENT_OF_PAYOUT))
    .selectAll('mpesaTransactions')
    .where('refundPayouts.id', '=', payoutId)
    .executeTakeFirstOrThrow(() => createPayoutNotFoundError(payoutId));
}

export async function listUnpaidRefundPayouts(
  database: Database,
  pageQuery: PageQuery,
): Promise<RowPage<UnpaidPayoutRow>> {
  const rows = await pageByTime(selectUnpaidPayouts(database), pageQuery, {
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
    .executeTakeFirstOrThrow(() => createPayoutNotFoundError(payoutId));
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

export async function deleteRefundPayout(database: Database, payoutId: string): Promise<void> {
  await database.deleteFrom('refundPayouts').where('id', '=', payoutId).execute();
}
