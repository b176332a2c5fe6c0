import { MAX_COMPARED_COUNT } from '@house-hunting/domain/links/shared-links';
import type { SavedListing } from '@house-hunting/domain/search/saved-search-schemas';
import { useState } from 'react';
import { useDevice } from '../../device/device-context';
import { useToast } from '../../ui/toast';

interface ComparisonSelection {
  /** In the order of selection. Undefined while the user is not selecting. */
  selectedIds: string[] | undefined;
  startSelection(): void;
  endSelection(): void;
  toggleListing(listingId: string): void;
}

/** A listing that leaves `listings` also leaves the selection. */
export function useComparisonSelection(listings: SavedListing[]): ComparisonSelection {
  const device = useDevice();
  const showToast = useToast();
  const [chosenIds, setChosenIds] = useState<string[]>();
  const selectedIds = chosenIds?.filter((id) => listings.some((listing) => listing.id === id));

  function toggleListing(listingId: string): void {
    const ids = selectedIds ?? [];
    device.triggerHaptic('selection');
    if (ids.includes(listingId)) setChosenIds(ids.filter((id) => id !== listingId));
    else if (ids.length < MAX_COMPARED_COUNT) setChosenIds([...ids, listingId]);
    else showToast((t) => t('saved.selection.limit', { max: MAX_COMPARED_COUNT }));
  }

  return {
    selectedIds,
    startSelection: () => setChosenIds([]),
    endSelection: () => setChosenIds(undefined),
    toggleListing,
  };
}
