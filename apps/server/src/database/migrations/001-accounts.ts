import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE settings (
      is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
      booking_fee_kes integer NOT NULL DEFAULT 200 CHECK (booking_fee_kes > 0),
      lock_hours integer NOT NULL DEFAULT 48 CHECK (lock_hours > 0)
    );
    INSERT INTO settings DEFAULT VALUES;

    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      phone text NOT NULL,
      display_name text NOT NULL DEFAULT '',
      role text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'verifier')),
      suspension_reason text,
      suspended_at timestamptz(3),
      alert_sms_sent_at timestamptz(3),
      created_at timestamptz(3) NOT NULL,
      deleted_at timestamptz(3)
    );
    CREATE UNIQUE INDEX users_phone ON users (phone) WHERE deleted_at IS NULL;
    CREATE INDEX users_suspended ON users (suspended_at, id) WHERE suspended_at IS NOT NULL;

    CREATE TABLE suspended_phones (phone_hmac text PRIMARY KEY);

    CREATE TABLE sign_in_codes (
      phone_hmac text PRIMARY KEY,
      code_hmac text NOT NULL,
      expires_at timestamptz(3) NOT NULL,
      failed_attempt_count integer NOT NULL DEFAULT 0,
      locked_until timestamptz(3)
    );

    CREATE TABLE sessions (
      token_hash text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      last_used_at timestamptz(3) NOT NULL
    );
    CREATE INDEX sessions_user ON sessions (user_id);

    CREATE TABLE rate_limit_events (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      action text NOT NULL,
      subject text NOT NULL,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX rate_limit_events_subject ON rate_limit_events (subject, action, created_at);

    CREATE TABLE deletion_requests (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL UNIQUE REFERENCES users,
      requested_at timestamptz(3) NOT NULL,
      completed_at timestamptz(3)
    );
  `.execute(database);
}
