import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE FUNCTION pg_temp.to_reason_parts(reason text) RETURNS jsonb LANGUAGE sql AS $$
      SELECT jsonb_build_object('code', code, 'note', ltrim(substr(reason, length(preset_text) + 1), E' \\n'))
      FROM (VALUES
        ('unclear_photos', 'Add clear photos of the inside of the home.'),
        ('not_own_photos', 'Use your own photos of this home.'),
        ('wrong_costs', 'Check the rent and the deposits.'),
        ('wrong_pin', 'Move the pin to where the home is.'),
        ('unconfirmed_contacts', 'We could not confirm the contacts.'),
        ('scam', 'This listing appears to be a scam.'),
        ('already_let', 'This home is already let.'),
        ('copied_photos', 'The photos are of another home.'),
        ('fake_listings', 'You posted listings that are not real.'),
        ('advance_payment', 'You asked for money before a viewing.'),
        ('upheld_reports', 'Several reports about your listings were upheld.'),
        ('inherited_suspension', 'An earlier account with this number was suspended.'),
        (NULL, '')
      ) AS presets (code, preset_text)
      WHERE starts_with(reason, preset_text)
      ORDER BY code NULLS LAST
      LIMIT 1
    $$;

    ALTER TABLE listings ADD COLUMN reject_reason_parts jsonb;
    UPDATE listings SET reject_reason_parts = pg_temp.to_reason_parts(reject_reason) WHERE reject_reason IS NOT NULL;

    ALTER TABLE users ADD COLUMN suspension_reason_parts jsonb;
    UPDATE users SET suspension_reason_parts = pg_temp.to_reason_parts(suspension_reason)
      WHERE suspension_reason IS NOT NULL;

    ALTER TABLE moderation_decisions ADD COLUMN reason_parts jsonb;
    UPDATE moderation_decisions SET reason_parts = pg_temp.to_reason_parts(reason) WHERE reason IS NOT NULL;

    ALTER TABLE notifications ADD COLUMN note_parts jsonb;
    UPDATE notifications SET note_parts = pg_temp.to_reason_parts(note)
      WHERE note IS NOT NULL AND type IN ('listing_rejected', 'listing_taken_down', 'account_suspended');

    DROP FUNCTION pg_temp.to_reason_parts;

    -- For a listing's history, the search for a lister and the verifier's overview.
    CREATE INDEX moderation_decisions_listing ON moderation_decisions (listing_id, id);
    CREATE INDEX contacts_phone ON contacts (phone);
    CREATE INDEX booking_events_let_to_seeker ON booking_events (created_at) WHERE detail = 'let_to_seeker';
    CREATE INDEX refund_payouts_created ON refund_payouts (created_at);
  `.execute(database);
}
