import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { ListingFormValues } from '../../api/storage/listing-drafts';
import { toFormContact } from '../../components/listing/listing-form-values';
import { applyContacts } from './contacts/contact-consent';
import { applyChangesWithTitle } from './suggested-title';

/** Gives a new listing the suggested title if it has none, and `listerContact` if it has no contact. */
export function prefillValues(values: ListingFormValues, listerContact: Contact): ListingFormValues {
  const hasContact = values.contacts.some(({ name, phone }) => name !== '' || phone !== '');
  const contacts = hasContact ? values.contacts : [toFormContact(listerContact)];
  return { ...applyContacts(values, contacts, listerContact.phone), title: applyChangesWithTitle(values, {}).title };
}
