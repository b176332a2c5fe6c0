import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE link_tokens (
      token_hash text PRIMARY KEY,
      purpose text NOT NULL,
      subject_id text NOT NULL,
      lister_id uuid NOT NULL REFERENCES users,
      phone_hmac text NOT NULL,
      language text NOT NULL,
      expires_at timestamptz(3) NOT NULL
    );
    CREATE INDEX link_tokens_lister ON link_tokens (lister_id);
  `.execute(database);
}
