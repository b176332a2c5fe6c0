import type { FormContact, ListingDraft, ListingFormValues } from '../../api/storage/listing-drafts';
import { toFormContact } from '../../components/listing/listing-form-values';
import { applyContacts } from './contacts/contact-consent';
import { applyChangesWithTitle } from './suggested-title';

/** Gives a new listing the suggested title if it has none, and `listerContact` if it has no contact. */
export function prefillValues(values: ListingFormValues, listerContact: FormContact): ListingFormValues {
  const hasContact = values.contacts.some(({ name, phone }) => name !== '' || phone !== '');
  const contacts = hasContact ? values.contacts : [toFormContact(listerContact)];
  return { ...applyContacts(values, contacts, listerContact.phone), title: applyChangesWithTitle(values, {}).title };
}

/**
 * An edit keeps its title and contacts, and so does an imported draft, which can be submitted without its contacts step
 * being seen. The form hides the consent of a sole lister there too, so it is set.
 */
export function prefillDraft(draft: ListingDraft, listerContact: FormContact): ListingDraft {
  const { values, original, importedRow } = draft;
  return {
    ...draft,
    values:
      original || importedRow
        ? applyContacts(values, values.contacts, listerContact.phone)
        : prefillValues(values, listerContact),
  };
}
