import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { findArea, findAreaInCounty, type Area } from '@house-hunting/domain/gazetteer/areas';
import { findNearestArea } from '@house-hunting/domain/gazetteer/nearby-areas';
import { calculateDistanceKm } from '@house-hunting/domain/geography/coordinates';
import type { NearbyAreaList, SearchFilters } from '@house-hunting/domain/search/search-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { SummaryRow } from '../listings/listing-mappers.ts';
import { selectMatches } from './search-matches.ts';
import { countListings, listNearestListings } from './search-repository.ts';

const NEAREST_LISTING_COUNT = 60;
const MAX_AREA_COUNT = 4;

function getListingArea(row: SummaryRow): Area {
  return findAreaInCounty(row.areaName, row.county) ?? findNearestArea({ lat: row.publicLat, lng: row.publicLng });
}

/** Lists the areas nearest to `area` in which the other filters match, each with the count that its search gives. */
export async function listNearbyAreas(
  { database, clock }: Dependencies,
  user: User,
  { area, ...filters }: SearchFilters,
): Promise<NearbyAreaList> {
  const origin = findArea(area ?? '');
  if (!origin) return { areas: [] };

  const now = clock.now();
  const { rows } = await listNearestListings(database, selectMatches(filters, user.id, now), {
    near: origin,
    hasNearbyMatches: true,
    limit: NEAREST_LISTING_COUNT,
  });
  const candidates = [...new Set(rows.map(getListingArea))]
    .filter((candidate) => candidate !== origin)
    .slice(0, MAX_AREA_COUNT);

  const areas = await Promise.all(
    candidates.map(async (candidate) => ({
      name: candidate.name,
      distanceKm: calculateDistanceKm(origin, candidate),
      listingCount: await countListings(database, selectMatches({ ...filters, area: candidate.name }, user.id, now)),
    })),
  );
  return {
    areas: areas
      .filter(({ listingCount }) => listingCount > 0)
      .toSorted((first, second) => first.distanceKm - second.distanceKm),
  };
}
