import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { Generated, Selectable } from 'kysely';

/** One row for each lister and number, however many listings name the number. */
interface ContactConfirmationTable {
  id: Generated<string>;
  listerId: string;
  phoneHmac: string;
  /** `not_asked` until the daily limits allow the SMS. */
  status: 'not_asked' | 'waiting' | 'confirmed' | 'declined';
  updatedAt: Date;
}

/** Deleted at the listing's next approval. */
interface DeclinedContactTable extends Omit<Contact, 'phone'> {
  id: Generated<number>;
  listingId: string;
  declinedAt: Date;
}

export interface ContactTables {
  contactConfirmations: ContactConfirmationTable;
  declinedContacts: DeclinedContactTable;
}

export type ContactConfirmationRow = Selectable<ContactConfirmationTable>;
