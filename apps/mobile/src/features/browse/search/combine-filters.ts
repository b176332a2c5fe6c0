import type { SearchFilters } from '@house-hunting/domain/search/search-schemas';
import { listFilterChips } from '../filter-labels';
import { normalizeFilters } from '../use-search-filters';

/** Typed filters replace applied ones of the same kind, amenities add up, and removed chips are left out. */
export function combineFilters(applied: SearchFilters, typed: SearchFilters, removedChipIds: string[]): SearchFilters {
  const { min, max } = typed.min === undefined && typed.max === undefined ? applied : typed;
  const filters = normalizeFilters({
    area: applied.area,
    min,
    max,
    beds: typed.beds ?? applied.beds,
    amenities: [...(applied.amenities ?? []), ...(typed.amenities ?? [])],
  });

  const removedChips = listFilterChips(filters).filter((chip) => removedChipIds.includes(chip.id));
  return removedChips.reduce((remainingFilters, chip) => chip.removeFilter(remainingFilters), filters);
}
