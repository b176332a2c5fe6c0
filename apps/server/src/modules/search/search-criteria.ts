import { findArea, getAreaLabel, type Area } from '@house-hunting/domain/gazetteer/areas';
import { normalizeAreaName } from '@house-hunting/domain/gazetteer/normalize-area-name';
import { MAX_BEDROOM_COUNT } from '@house-hunting/domain/listings/listing-input-schema';
import { normalizeSearchFilters } from '@house-hunting/domain/search/normalize-search-filters';
import type { BedroomFilter, SearchFilters } from '@house-hunting/domain/search/search-schemas';
import { toCircle } from '../../database/geometry.ts';
import { toContainsPattern } from '../../database/like-pattern.ts';
import type { AreaCriteria, SearchCriteria } from '../../database/tables.ts';

const DAYS_PER_WEEK = 7;
const THREE_OR_MORE_BEDROOMS = Array.from({ length: MAX_BEDROOM_COUNT - 2 }, (_, index) => index + 3);

function listAreas(areaTexts: string[]): Area[] {
  return [...new Set(areaTexts.flatMap((text): Area | [] => findArea(text) ?? []))];
}

/** The estates and towns that `areaTexts` name, in the order of `areaCircles`. */
export function listSmallAreas(areaTexts: string[]): Area[] {
  return listAreas(areaTexts).filter((area) => area.kind !== 'county');
}

function toAreaCriteria(areaTexts: string[]): AreaCriteria {
  const smallAreas = listSmallAreas(areaTexts);
  return {
    counties: listAreas(areaTexts)
      .filter((area) => area.kind === 'county')
      .map((area) => area.county),
    areaCircles: smallAreas.map((area) => toCircle(area, area.radiusKm)),
    areaCounties: smallAreas.map((area) => area.county),
    areaKeys: smallAreas.map((area) => normalizeAreaName(getAreaLabel(area))),
    areaPatterns: areaTexts.filter((text) => !findArea(text)).map(toContainsPattern),
  };
}

/** A single count has its own criterion, because only an equality keeps the rent order of `listings_bedrooms`. */
function toBedroomCriteria(bedrooms: BedroomFilter[]): Partial<SearchCriteria> {
  if (bedrooms.length > 1) {
    return { bedroomCounts: bedrooms.flatMap((count) => (count === 3 ? THREE_OR_MORE_BEDROOMS : count)) };
  }
  return bedrooms[0] === 3 ? { minBedrooms: 3 } : { bedrooms: bedrooms[0] };
}

export function toSearchCriteria(input: SearchFilters): SearchCriteria {
  const filters = normalizeSearchFilters(input);
  return {
    ...toAreaCriteria(filters.areas ?? []),
    ...toBedroomCriteria(filters.bedrooms ?? []),
    minRentKes: filters.min,
    maxRentKes: filters.max,
    amenities: filters.amenities,
    minWaterDaysPerWeek: filters.hasDailyWater ? DAYS_PER_WEEK : undefined,
    toilet: filters.hasPrivateToilet ? 'private' : undefined,
    furnishings: filters.isFurnished ? ['full', 'partial'] : undefined,
  };
}
