import { sql, type Expression, type Insertable, type RawBuilder, type Updateable } from 'kysely';
import { acquireAdvisoryLock, type Database } from '../../../database/database.ts';
import type { MpesaTransactionRow, Tables } from '../../../database/tables.ts';

/** Serializes the writes that concern `receiptCode`. It must be acquired before a listing's row lock. */
export function lockReceipt(transaction: Database, receiptCode: string): Promise<void> {
  return acquireAdvisoryLock(transaction, `receipt:${receiptCode}`);
}

export function findMpesaTransaction(
  database: Database,
  receiptCode: string,
): Promise<MpesaTransactionRow | undefined> {
  return database.selectFrom('mpesaTransactions').selectAll().where('receiptCode', '=', receiptCode).executeTakeFirst();
}

export function getBookingFee(database: Database, bookingId: string): Promise<MpesaTransactionRow> {
  return database
    .selectFrom('mpesaTransactions')
    .selectAll()
    .where('bookingId', '=', bookingId)
    .where('type', '=', 'booking_fee')
    .executeTakeFirstOrThrow(() => new Error(`Booking has no fee transaction: bookingId=${bookingId}`));
}

export function insertMpesaTransaction(
  database: Database,
  values: Insertable<Tables['mpesaTransactions']>,
): Promise<MpesaTransactionRow> {
  return database.insertInto('mpesaTransactions').values(values).returningAll().executeTakeFirstOrThrow();
}

export function updateMpesaTransaction(
  database: Database,
  transactionId: string,
  changes: Updateable<Tables['mpesaTransactions']>,
): Promise<MpesaTransactionRow> {
  return database
    .updateTable('mpesaTransactions')
    .set(changes)
    .where('id', '=', transactionId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function getMpesaTransaction(database: Database, transactionId: string): Promise<MpesaTransactionRow> {
  return database.selectFrom('mpesaTransactions').selectAll().where('id', '=', transactionId).executeTakeFirstOrThrow();
}

export function findReversal(
  database: Database,
  reversedReceiptCode: string,
): Promise<MpesaTransactionRow | undefined> {
  return database
    .selectFrom('mpesaTransactions')
    .selectAll()
    .where('reversedReceiptCode', '=', reversedReceiptCode)
    .executeTakeFirst();
}

/** Deletes an unmatched payment and its payout, so that it can be stored on a booking. Returns false once it is refunded. */
export async function deleteUnmatchedPayment(transaction: Database, payment: MpesaTransactionRow): Promise<boolean> {
  if (payment.type !== 'unmatched_payment') return false;
  const { numDeletedRows } = await transaction
    .deleteFrom('refundPayouts')
    .where('extraReceiptCode', '=', payment.receiptCode)
    .where('paidAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) return false;

  await transaction.deleteFrom('mpesaTransactions').where('id', '=', payment.id).execute();
  return true;
}

/** Many payers type their own number as the account number. `phone` is in E.164 form. */
export function hasPhoneAsAccountNumber(phone: Expression<string | null>): RawBuilder<boolean> {
  return sql`'+254' || right(regexp_replace(account_number, '[^0-9]', '', 'g'), 9) = ${phone}`;
}

export async function setDecidingVerifier(database: Database, receiptCode: string, decidedBy: string): Promise<void> {
  await database.updateTable('mpesaTransactions').set({ decidedBy }).where('receiptCode', '=', receiptCode).execute();
}
