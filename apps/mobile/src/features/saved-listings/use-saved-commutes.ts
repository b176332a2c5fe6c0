import { calculateDistanceKm } from '@house-hunting/domain/geography/coordinates';
import type { Commute } from '@house-hunting/domain/search/commute-schemas';
import type { SavedListing } from '@house-hunting/domain/search/saved-search-schemas';
import { useCommutes, useWorkplace } from '../../api/commute-queries';

export interface SavedCommutes {
  workplaceName: string | undefined;
  /** Gives the distance alone until the routes have loaded. */
  getCommute(listing: SavedListing): Commute;
}

/**
 * Returns undefined without a workplace. Pass all saved listings, so that one cached query serves every comparison
 * offline.
 */
export function useSavedCommutes(savedListings: SavedListing[]): SavedCommutes | undefined {
  const workplace = useWorkplace();
  const commutes = useCommutes(savedListings).data?.commutes;
  if (!workplace) return undefined;
  return {
    workplaceName: workplace.name,
    getCommute: (listing) =>
      commutes?.[savedListings.indexOf(listing)] ?? { distanceKm: calculateDistanceKm(listing, workplace), rides: [] },
  };
}
