import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { ListingRow, Tables } from '../../../database/tables.ts';
import type { TransactionContext } from '../../../dependencies.ts';
import { calculateHmac } from '../../../hashing.ts';
import { insertContactIncident } from './review-flag-repository.ts';

export async function recordContactIncidents(
  { transaction, config }: TransactionContext,
  listing: ListingRow,
  contacts: Contact[],
  kind: Tables['contactIncidents']['kind'],
): Promise<void> {
  for (const phone of new Set(contacts.map((contact) => contact.phone))) {
    await insertContactIncident(transaction, {
      phoneHmac: calculateHmac(config.authSecret, phone),
      listingId: listing.id,
      kind,
    });
  }
}
