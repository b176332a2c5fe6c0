import type { User } from '@house-hunting/domain/accounts/account-schemas';
import { findArea, findAreaInCounty, type Area } from '@house-hunting/domain/gazetteer/areas';
import { findNearestArea } from '@house-hunting/domain/gazetteer/nearby-areas';
import { calculateDistanceKm, getBoundsAround } from '@house-hunting/domain/geography/coordinates';
import { normalizeSearchFilters } from '@house-hunting/domain/search/normalize-search-filters';
import type { NearbyAreaList, SearchFilters } from '@house-hunting/domain/search/search-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { SummaryRow } from '../listings/listing-mappers.ts';
import { listNearestListings } from './nearest-listing-repository.ts';
import { selectMatches } from './search-matches.ts';
import { countListings } from './search-repository.ts';

const NEAREST_LISTING_COUNT = 60;
const MAX_NEARBY_AREA_COUNT = 4;
const MAX_DISTANCE_KM = 30;

function getListingArea(row: SummaryRow): Area {
  return findAreaInCounty(row.areaName, row.county) ?? findNearestArea({ lat: row.publicLat, lng: row.publicLng });
}

/** Lists other areas around the searched ones in which the other filters match, each with its own search's count. */
export async function listNearbyAreas(
  { database, clock }: Dependencies,
  viewer: User | undefined,
  input: SearchFilters,
): Promise<NearbyAreaList> {
  const { areas: areaTexts = [], ...filters } = normalizeSearchFilters(input);
  const origins = areaTexts.flatMap((text) => findArea(text) ?? []);
  const now = clock.now();

  const rows: SummaryRow[] = [];
  for (const origin of origins) {
    const bounds = getBoundsAround(origin, MAX_DISTANCE_KM);
    const matches = selectMatches({ ...filters, bounds }, viewer?.id, now);
    rows.push(...(await listNearestListings(database, matches, { near: origin, limit: NEAREST_LISTING_COUNT })));
  }
  const candidates = [...new Set(rows.map(getListingArea))]
    .filter((area) => !origins.includes(area))
    .map((area) => ({
      name: area.name,
      distanceKm: Math.min(...origins.map((origin) => calculateDistanceKm(origin, area))),
    }))
    .filter(({ distanceKm }) => distanceKm <= MAX_DISTANCE_KM)
    .toSorted((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, MAX_NEARBY_AREA_COUNT);

  const areas = await Promise.all(
    candidates.map(async (candidate) => ({
      ...candidate,
      listingCount: await countListings(
        database,
        selectMatches({ ...filters, areas: [candidate.name] }, viewer?.id, now),
      ),
    })),
  );
  return { areas: areas.filter(({ listingCount }) => listingCount > 0) };
}
