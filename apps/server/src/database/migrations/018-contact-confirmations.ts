import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE contact_confirmations (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      lister_id uuid NOT NULL REFERENCES users,
      phone_hmac text NOT NULL,
      status text NOT NULL CHECK (status IN ('not_asked', 'waiting', 'confirmed', 'declined')),
      updated_at timestamptz(3) NOT NULL,
      UNIQUE (lister_id, phone_hmac)
    );
    CREATE INDEX contact_confirmations_phone ON contact_confirmations (phone_hmac);

    CREATE TABLE declined_contacts (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      listing_id uuid NOT NULL REFERENCES listings,
      name text NOT NULL,
      role text NOT NULL,
      declined_at timestamptz(3) NOT NULL
    );
    CREATE INDEX declined_contacts_listing ON declined_contacts (listing_id);

    ALTER TABLE bookings ADD COLUMN declined_contact_indexes integer[] NOT NULL DEFAULT '{}';
  `.execute(database);
}
