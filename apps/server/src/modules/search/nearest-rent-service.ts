import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { normalizeSearchFilters } from '@house-hunting/domain/search/normalize-search-filters';
import type { NearestRent, SearchFilters } from '@house-hunting/domain/search/search-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { findExtremeRentKes } from './search-aggregate-repository.ts';
import { selectMatches } from './search-matches.ts';
import { getListingCount } from './search-service.ts';

async function findNearestRentKes(
  { database, clock }: Dependencies,
  viewer: User | undefined,
  { min, max, ...filters }: SearchFilters,
): Promise<number | undefined> {
  const candidates = [];
  if (min !== undefined) {
    const cheaperMatches = selectMatches({ ...filters, max: min - 1 }, viewer?.id, clock.now());
    const rentKes = await findExtremeRentKes(database, cheaperMatches, 'desc');
    if (rentKes !== undefined) candidates.push({ rentKes, differenceKes: min - rentKes });
  }
  if (max !== undefined) {
    const costlierMatches = selectMatches({ ...filters, min: max + 1 }, viewer?.id, clock.now());
    const rentKes = await findExtremeRentKes(database, costlierMatches, 'asc');
    if (rentKes !== undefined) candidates.push({ rentKes, differenceKes: rentKes - max });
  }
  return candidates.toSorted((first, second) => first.differenceKes - second.differenceKes)[0]?.rentKes;
}

/** Looks in the searched areas first, and then in the whole country if nothing there is within the range either. */
export async function getNearestRent(
  dependencies: Dependencies,
  viewer: User | undefined,
  input: SearchFilters,
): Promise<NearestRent> {
  const { areas, ...nationwideFilters } = normalizeSearchFilters(input);
  const localRentKes = await findNearestRentKes(dependencies, viewer, { ...nationwideFilters, areas });
  if (localRentKes !== undefined || !areas) return { rentKes: localRentKes ?? null, isOutsideAreas: false };

  const { listingCount } = await getListingCount(dependencies, viewer, nationwideFilters);
  const rentKes = listingCount > 0 ? undefined : await findNearestRentKes(dependencies, viewer, nationwideFilters);
  return { rentKes: rentKes ?? null, isOutsideAreas: rentKes !== undefined };
}
