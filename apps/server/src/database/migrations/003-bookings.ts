import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE daraja_tokens (
      is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
      value text NOT NULL,
      expires_at timestamptz(3) NOT NULL
    );

    CREATE TABLE bookings (
      id text PRIMARY KEY,
      listing_id uuid NOT NULL REFERENCES listings,
      listing_version integer NOT NULL,
      listing_terms jsonb,
      private_details jsonb,
      unit_number integer CHECK (unit_number > 0),
      seeker_id uuid REFERENCES users,
      status text NOT NULL
        CHECK (status IN ('initiated', 'awaiting_pin', 'paid', 'failed', 'expired', 'refunded', 'disputed')),
      fee_kes integer NOT NULL,
      lock_hours integer NOT NULL,
      payer_phone text,
      is_own_phone boolean NOT NULL,
      callback_token_hash text NOT NULL UNIQUE,
      checkout_request_id text,
      next_query_at timestamptz(3),
      receipt_code text UNIQUE,
      paid_amount_kes numeric(12, 2),
      debited_at timestamptz(3),
      fail_reason text,
      end_reason text,
      paid_at timestamptz(3),
      expires_at timestamptz(3),
      expiry_warned_at timestamptz(3),
      created_at timestamptz(3) NOT NULL,
      CHECK (status <> 'paid' OR (unit_number IS NOT NULL AND expires_at IS NOT NULL)),
      CHECK ((paid_at IS NULL) = (status IN ('initiated', 'awaiting_pin', 'failed')))
    );
    CREATE UNIQUE INDEX bookings_one_pending ON bookings (listing_id) WHERE status IN ('initiated', 'awaiting_pin');
    CREATE UNIQUE INDEX bookings_one_paid_per_unit ON bookings (listing_id, unit_number) WHERE status = 'paid';
    CREATE INDEX bookings_listing ON bookings (listing_id);
    CREATE INDEX bookings_seeker ON bookings (seeker_id, created_at, id);
    CREATE INDEX bookings_payer ON bookings (payer_phone, created_at);
    CREATE INDEX bookings_next_query ON bookings (next_query_at) WHERE next_query_at IS NOT NULL;
    CREATE INDEX bookings_expiry ON bookings (expires_at) WHERE status = 'paid';
    CREATE INDEX bookings_debited ON bookings (debited_at) WHERE debited_at IS NOT NULL;
    CREATE INDEX bookings_photos ON bookings USING gin ((listing_terms -> 'photos') jsonb_path_ops);

    CREATE TABLE booking_events (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      booking_id text NOT NULL REFERENCES bookings,
      type text NOT NULL,
      detail text,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX booking_events_booking ON booking_events (booking_id);

    CREATE TABLE extra_payments (
      receipt_code text PRIMARY KEY,
      booking_id text NOT NULL REFERENCES bookings,
      amount_kes numeric(12, 2) NOT NULL,
      debited_at timestamptz(3) NOT NULL
    );

    CREATE TABLE disputes (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      booking_id text NOT NULL REFERENCES bookings,
      origin text NOT NULL CHECK (origin IN ('seeker', 'lister', 'system')),
      reason text NOT NULL,
      note text NOT NULL DEFAULT '',
      status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved_refund', 'resolved_no_refund')),
      resolution_note text NOT NULL DEFAULT '',
      resolved_by uuid REFERENCES users,
      resolved_at timestamptz(3),
      created_at timestamptz(3) NOT NULL
    );
    CREATE UNIQUE INDEX disputes_one_per_origin ON disputes (booking_id, origin);
    CREATE UNIQUE INDEX disputes_one_open_complaint ON disputes (booking_id) WHERE status = 'open' AND origin <> 'system';
    CREATE INDEX disputes_open ON disputes (created_at, id) WHERE status = 'open';

    CREATE TABLE refund_payouts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      booking_id text NOT NULL REFERENCES bookings,
      extra_receipt_code text UNIQUE REFERENCES extra_payments,
      amount_kes numeric(12, 2) NOT NULL,
      payout_code text UNIQUE,
      paid_at timestamptz(3),
      recorded_by uuid REFERENCES users,
      created_at timestamptz(3) NOT NULL
    );
    CREATE UNIQUE INDEX refund_payouts_booking ON refund_payouts (booking_id) WHERE extra_receipt_code IS NULL;
    CREATE INDEX refund_payouts_unpaid ON refund_payouts (created_at, id) WHERE paid_at IS NULL;
  `.execute(database);
}
