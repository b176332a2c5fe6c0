import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`DROP INDEX refund_payouts_created`.execute(database);
}
