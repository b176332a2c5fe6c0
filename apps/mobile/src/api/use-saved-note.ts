import type { SavedListing } from '@house-hunting/domain/search/saved-search-schemas';
import { useStore } from 'zustand';
import { useSignedInState } from './signed-in-provider';

interface SavedNote {
  text: string;
  /** True while only this phone has `text`. */
  isUnsent: boolean;
}

/** An unsent note takes precedence over the server's. */
export function useSavedNote({ id, note = '' }: Pick<SavedListing, 'id' | 'note'>): SavedNote {
  const { unsentNoteStore } = useSignedInState().storage;
  const unsentNote = useStore(unsentNoteStore, ({ notesByListingId }) => notesByListingId[id]);
  return { text: unsentNote ?? note, isUnsent: unsentNote !== undefined };
}
