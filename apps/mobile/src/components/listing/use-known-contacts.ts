import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { useStore } from 'zustand';
import { useCurrentUser } from '../../api/shared-queries';
import type { FormContact } from '../../api/storage/listing-drafts';
import { useSignedInState } from '../../api/viewer-context';

interface KnownContacts {
  /** The user, with the name and role that they last listed themselves under. Until then there is no role. */
  listerContact: FormContact;
  recentContacts: Contact[];
}

export function useKnownContacts(): KnownContacts {
  const { displayName, phone } = useCurrentUser();
  const recentContacts = useStore(useSignedInState().storage.draftStore, (state) => state.recentContacts);
  const recentListerContact = recentContacts.find((contact) => contact.phone === phone);
  return { listerContact: recentListerContact ?? { name: displayName, role: null, phone }, recentContacts };
}
