import { MAX_AREA_COUNT, type BedroomFilter, type SearchFilters } from '@house-hunting/domain/search/search-schemas';

/** Areas beyond `MAX_AREA_COUNT` are left out. */
export function addAreas(filters: SearchFilters, areaNames: string[]): SearchFilters {
  return { ...filters, areas: [...new Set([...(filters.areas ?? []), ...areaNames])].slice(0, MAX_AREA_COUNT) };
}

export function toggleBedrooms(filters: SearchFilters, beds: BedroomFilter): SearchFilters {
  const { bedrooms = [] } = filters;
  return {
    ...filters,
    bedrooms: bedrooms.includes(beds) ? bedrooms.filter((other) => other !== beds) : [...bedrooms, beds],
  };
}

export function keepLocationFilters({ areas, workplace }: SearchFilters): SearchFilters {
  return { areas, workplace };
}
