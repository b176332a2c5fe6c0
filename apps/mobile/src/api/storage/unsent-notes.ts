import { z } from 'zod';
import type { PersistedStore } from './persisted-store';

/** The notes on saved listings that the server has yet to receive. An empty text removes a note. */
export const unsentNoteStateSchema = z.object({ notesByListingId: z.record(z.string(), z.string()) });
type UnsentNoteState = z.infer<typeof unsentNoteStateSchema>;

export type UnsentNoteStore = PersistedStore<UnsentNoteState>;

export const EMPTY_UNSENT_NOTE_STATE: UnsentNoteState = { notesByListingId: {} };

export function getUnsentNote(store: UnsentNoteStore, listingId: string): string | undefined {
  return store.getState().notesByListingId[listingId];
}

export function saveUnsentNote(store: UnsentNoteStore, listingId: string, note: string): Promise<void> {
  return store.saveState({ notesByListingId: { ...store.getState().notesByListingId, [listingId]: note } });
}

export function deleteUnsentNote(store: UnsentNoteStore, listingId: string): Promise<void> {
  const otherEntries = Object.entries(store.getState().notesByListingId).filter(([id]) => id !== listingId);
  return store.saveState({ notesByListingId: Object.fromEntries(otherEntries) });
}
