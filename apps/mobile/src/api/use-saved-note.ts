import type { SavedListing } from '@house-hunting/domain/search/saved-search-schemas';
import { useStore } from 'zustand';
import { useViewerState } from './viewer-context';

interface SavedNote {
  text: string;
  /** True while the account lacks `text`. A guest has no account to send it to. */
  isUnsent: boolean;
}

/** An unsent note takes precedence over the server's. */
export function useSavedNote({ id, note = '' }: Pick<SavedListing, 'id' | 'note'>): SavedNote {
  const { status, storage } = useViewerState();
  const unsentNote = useStore(storage.unsentNoteStore, ({ notesByListingId }) => notesByListingId[id]);
  return { text: unsentNote ?? note, isUnsent: status === 'signed_in' && unsentNote !== undefined };
}
