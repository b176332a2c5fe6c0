import { savedListingSchema, type SavedListing } from '@house-hunting/domain/search/saved-search-schemas';
import { z } from 'zod';
import { parseReadableItems } from './lenient-parsing';
import type { PersistedStore } from './persisted-store';

/** The saved listings that only this phone has, newest first: a guest's, or those that await the merge after sign-in. */
export const localSavedStateSchema = z.object({
  savedListings: z.array(z.unknown()).transform((items) => parseReadableItems(items, savedListingSchema)),
});
type LocalSavedState = z.infer<typeof localSavedStateSchema>;

export type LocalSavedStore = PersistedStore<LocalSavedState>;

export const EMPTY_LOCAL_SAVED_STATE: LocalSavedState = { savedListings: [] };

/** Puts `listings` first, and drops their copies from `otherListings`. */
export function prependListings(listings: SavedListing[], otherListings: SavedListing[]): SavedListing[] {
  return [...listings, ...otherListings.filter((other) => !listings.some(({ id }) => id === other.id))];
}

export function addLocalListings(store: LocalSavedStore, listings: SavedListing[]): Promise<void> {
  return store.saveState({ savedListings: prependListings(listings, store.getState().savedListings) });
}

export function deleteLocalListings(store: LocalSavedStore, listingIds: string[]): Promise<void> {
  return store.saveState({
    savedListings: store.getState().savedListings.filter(({ id }) => !listingIds.includes(id)),
  });
}
