import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE mpesa_transactions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      receipt_code text UNIQUE,
      type text NOT NULL
        CHECK (type IN ('booking_fee', 'extra_payment', 'unmatched_payment', 'other_payment', 'refund', 'reversal')),
      booking_id text REFERENCES bookings,
      amount_kes numeric(12, 2) NOT NULL,
      occurred_at timestamptz(3) NOT NULL,
      account_number text,
      reversed_receipt_code text UNIQUE,
      refunded_transaction_id uuid REFERENCES mpesa_transactions,
      decided_by uuid REFERENCES users,
      note text,
      CHECK (receipt_code IS NOT NULL OR type = 'booking_fee'),
      CHECK (booking_id IS NOT NULL OR type NOT IN ('booking_fee', 'extra_payment')),
      CHECK ((reversed_receipt_code IS NOT NULL) = (type = 'reversal')),
      CHECK ((refunded_transaction_id IS NOT NULL) = (type = 'refund'))
    );
    CREATE UNIQUE INDEX mpesa_transactions_one_fee ON mpesa_transactions (booking_id) WHERE type = 'booking_fee';
    CREATE INDEX mpesa_transactions_booking ON mpesa_transactions (booking_id);
    CREATE INDEX mpesa_transactions_occurred ON mpesa_transactions (occurred_at);

    INSERT INTO mpesa_transactions (receipt_code, type, booking_id, amount_kes, occurred_at)
    SELECT receipt_code, 'booking_fee', id, paid_amount_kes, debited_at FROM bookings WHERE debited_at IS NOT NULL
    UNION ALL
    SELECT receipt_code, 'extra_payment', booking_id, amount_kes, debited_at FROM extra_payments;

    INSERT INTO mpesa_transactions (receipt_code, type, booking_id, amount_kes, occurred_at, refunded_transaction_id)
    SELECT payouts.payout_code, 'refund', payouts.booking_id, -payouts.amount_kes, payouts.paid_at, payments.id
    FROM refund_payouts AS payouts
    JOIN mpesa_transactions AS payments ON payments.receipt_code = payouts.extra_receipt_code
      OR (payouts.extra_receipt_code IS NULL AND payments.type = 'booking_fee' AND payments.booking_id = payouts.booking_id)
    WHERE payouts.paid_at IS NOT NULL;

    ALTER TABLE refund_payouts
      DROP CONSTRAINT refund_payouts_extra_receipt_code_fkey,
      ADD FOREIGN KEY (extra_receipt_code) REFERENCES mpesa_transactions (receipt_code),
      ADD FOREIGN KEY (payout_code) REFERENCES mpesa_transactions (receipt_code),
      ALTER COLUMN booking_id DROP NOT NULL,
      ADD CHECK (booking_id IS NOT NULL OR extra_receipt_code IS NOT NULL),
      ADD COLUMN claimed_by uuid REFERENCES users,
      ADD COLUMN claimed_at timestamptz(3);
    ALTER TABLE bookings DROP COLUMN debited_at;
    DROP TABLE extra_payments;
  `.execute(database);
}
