import type { OwnListing } from '@house-hunting/domain/listings/own-listing-schemas';
import { useState } from 'react';

export interface ListingSelection {
  isSelecting: boolean;
  /** Includes the listings that the current filters hide. */
  selectedListings: OwnListing[];
  isSelected(listingId: string): boolean;
  startSelecting(): void;
  stopSelecting(): void;
  addListings(listings: OwnListing[]): void;
  removeListings(listings: OwnListing[]): void;
}

/** A let or rejected listing has no vacancy to confirm or end. */
export function isSelectable({ status }: OwnListing): boolean {
  return status === 'approved' || status === 'pending';
}

/** A selected listing follows `loadedListings` while it is among them. */
export function useListingSelection(loadedListings: OwnListing[] = []): ListingSelection {
  const [selection, setSelection] = useState<OwnListing[]>();
  const loadedListingsById = new Map(loadedListings.map((listing) => [listing.id, listing]));
  const selectedListings = (selection ?? [])
    .map((listing) => loadedListingsById.get(listing.id) ?? listing)
    .filter(isSelectable);
  const selectedIds = new Set(selectedListings.map(({ id }) => id));

  function excludeListings(listings: OwnListing[], excludedListings: OwnListing[]): OwnListing[] {
    const excludedIds = new Set(excludedListings.map(({ id }) => id));
    return listings.filter(({ id }) => !excludedIds.has(id));
  }

  return {
    isSelecting: selection !== undefined,
    selectedListings,
    isSelected: (listingId) => selectedIds.has(listingId),
    startSelecting: () => setSelection([]),
    stopSelecting: () => setSelection(undefined),
    addListings: (listings) =>
      setSelection((current) => current && [...excludeListings(current, listings), ...listings]),
    removeListings: (listings) => setSelection((current) => current && excludeListings(current, listings)),
  };
}
