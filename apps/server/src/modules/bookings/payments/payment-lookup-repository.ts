import type { PageQuery } from '@house-hunting/domain/paging/page-schemas';
import type { PaymentReferences } from '@house-hunting/domain/payments/payment-references';
import { sql } from 'kysely';
import type { Database } from '../../../database/database.ts';
import type { RowPage } from '../../../database/paging.ts';
import type { BookingRow, MpesaTransactionRow } from '../../../database/tables.ts';
import { pageBookings, selectBookings } from '../booking-repository.ts';
import { hasPhoneAsAccountNumber } from '../transactions/mpesa-transaction-repository.ts';

export function listBookingsByReference(
  database: Database,
  { mpesaCodes, bookingIds, phone }: PaymentReferences,
  pageQuery: PageQuery,
): Promise<RowPage<BookingRow>> {
  const matchingBookingIds = sql<string>`(
    SELECT id FROM bookings WHERE id = ANY(${bookingIds}) OR payer_phone = ${phone ?? null}
    UNION SELECT id FROM bookings WHERE seeker_id = (SELECT id FROM users WHERE phone = ${phone ?? null} AND deleted_at IS NULL)
    UNION SELECT booking_id FROM mpesa_transactions WHERE receipt_code = ANY(${mpesaCodes})
  )`;
  return pageBookings(selectBookings(database).where('id', 'in', matchingBookingIds), pageQuery);
}

/** The matching transactions that have no booking, with their payments, refunds and reversals. Oldest first. */
export async function listUnmatchedTransactions(
  database: Database,
  { mpesaCodes, phone }: PaymentReferences,
): Promise<(MpesaTransactionRow & { isRefundDue: boolean })[]> {
  const { rows } = await sql<MpesaTransactionRow & { isRefundDue: boolean }>`
    WITH unmatched AS (
      SELECT own.*, coalesce(refunded.receipt_code, own.reversed_receipt_code, own.receipt_code) AS original_code
      FROM mpesa_transactions AS own
      LEFT JOIN mpesa_transactions AS refunded ON refunded.id = own.refunded_transaction_id
      WHERE own.booking_id IS NULL
    )
    SELECT unmatched.*,
      EXISTS (SELECT FROM refund_payouts WHERE extra_receipt_code = receipt_code AND paid_at IS NULL) AS is_refund_due
    FROM unmatched
    WHERE original_code IN (
      SELECT original_code FROM unmatched
      WHERE receipt_code = ANY(${mpesaCodes}) OR original_code = ANY(${mpesaCodes})
        OR upper(replace(account_number, ' ', '')) = ANY(${mpesaCodes})
        OR ${phone === undefined ? false : hasPhoneAsAccountNumber(sql.val(phone))}
    )
    ORDER BY occurred_at, amount_kes DESC
  `.execute(database);
  return rows;
}
