import { roundCoordinates } from '../geography/coordinates.ts';
import { AMENITIES } from '../listings/listing-enums.ts';
import { BEDROOM_FILTERS, type SearchFilters } from './search-schemas.ts';

function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

/** Moves `area` and `beds` into `areas` and `bedrooms`, rounds `workplace`, and omits every filter that has no effect. */
export function normalizeSearchFilters(filters: SearchFilters): SearchFilters {
  const { areas = [filters.area ?? ''], bedrooms = [filters.beds], amenities = [], workplace } = filters;
  return {
    areas: omitIfEmpty([...new Set(areas.filter(Boolean))]),
    min: filters.min || undefined,
    max: filters.max,
    bedrooms: omitIfEmpty(BEDROOM_FILTERS.filter((count) => bedrooms.includes(count))),
    amenities: omitIfEmpty(AMENITIES.filter((amenity) => amenities.includes(amenity))),
    hasDailyWater: filters.hasDailyWater || undefined,
    hasPrivateToilet: filters.hasPrivateToilet || undefined,
    isFurnished: filters.isFurnished || undefined,
    workplace: workplace && { ...roundCoordinates(workplace), name: workplace.name || undefined },
    maxRides: workplace && filters.maxRides,
  };
}
