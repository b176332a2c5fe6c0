import type { Selectable, Updateable } from 'kysely';
import type { Database } from '../../../database/database.ts';
import type { Tables } from '../../../database/tables.ts';

type PaymentRegistration = Selectable<Tables['paymentRegistrations']>;

export function findPaymentRegistration(
  database: Database,
  shortcode: string,
): Promise<PaymentRegistration | undefined> {
  return database.selectFrom('paymentRegistrations').selectAll().where('shortcode', '=', shortcode).executeTakeFirst();
}

/** A stored secret is never replaced, because Daraja may already have a URL that ends in it. */
export function findOrInsertPaymentRegistration(
  database: Database,
  shortcode: string,
  urlSecret: string,
): Promise<PaymentRegistration> {
  return database
    .insertInto('paymentRegistrations')
    .values({ shortcode, urlSecret })
    .onConflict((conflict) => conflict.column('shortcode').doUpdateSet({ shortcode }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updatePaymentRegistration(
  database: Database,
  shortcode: string,
  changes: Updateable<Tables['paymentRegistrations']>,
): Promise<void> {
  await database.updateTable('paymentRegistrations').set(changes).where('shortcode', '=', shortcode).execute();
}
