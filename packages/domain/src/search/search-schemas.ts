import { z } from 'zod';
import { AMENITIES } from '../listings/listing-enums.ts';
import { listingSummarySchema } from '../listings/listing-schemas.ts';
import { createKesSchema } from '../money/kes.ts';
import { pageQuerySchema, pageSchema } from '../paging/page-schemas.ts';
import { createTextSchema } from '../text/text-schemas.ts';
import { commuteSummarySchema, workplaceSchema } from './commute-schemas.ts';
import {
  boundsParameterSchema,
  commaListSchema,
  coordinatesParameterSchema,
  numberListSchema,
  repeatedParameterSchema,
} from './parameter-schemas.ts';

/** A count stops one past its maximum, and is then displayed with a plus sign. */
export const MAX_LISTING_COUNT = 1000;
export const MAX_MARKER_LISTING_COUNT = 99;
export const MAX_AREA_TEXT_LENGTH = 100;
export const MAX_AREA_COUNT = 5;

/** Lower bounds of the rent histogram's buckets. The last bucket has no upper bound. */
export const RENT_BUCKET_BOUNDS_KES = [
  0, 3, 4, 5, 6, 7, 8, 10, 12, 15, 18, 20, 25, 30, 35, 40, 50, 60, 70, 80, 100, 120, 150, 200,
].map((thousands) => thousands * 1000);

/** 0 is a bedsitter, studio or room; 3 means three or more. */
export const BEDROOM_FILTERS = [0, 1, 2, 3] as const;
export type BedroomFilter = (typeof BEDROOM_FILTERS)[number];

export const SEARCH_SORTS = ['newest', 'cheapest', 'nearest'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

const MAX_RENT_FILTER_KES = 100_000_000;

/** A gazetteer name, or any other text to match against `areaName`. */
const areaTextSchema = createTextSchema('area', MAX_AREA_TEXT_LENGTH);
const areaListSchema = z.array(areaTextSchema).max(MAX_AREA_COUNT);
const bedroomListSchema = z.array(z.literal(BEDROOM_FILTERS)).max(BEDROOM_FILTERS.length);

/** `area` and `beds` are the single values of release 1.0. `normalizeSearchFilters` moves them into the lists. */
export const searchFiltersSchema = z.object({
  /** Takes precedence over `area`. */
  areas: areaListSchema.optional(),
  area: areaTextSchema.optional(),
  min: createKesSchema('minRent', 0, MAX_RENT_FILTER_KES).optional(),
  max: createKesSchema('maxRent', 0, MAX_RENT_FILTER_KES).optional(),
  /** Takes precedence over `beds`. */
  bedrooms: bedroomListSchema.optional(),
  beds: z.literal(BEDROOM_FILTERS).optional(),
  amenities: z.array(z.enum(AMENITIES)).max(AMENITIES.length).optional(),
  hasDailyWater: z.boolean().optional(),
  hasPrivateToilet: z.boolean().optional(),
  /** Fully or partly. */
  isFurnished: z.boolean().optional(),
  /** Omits no listing without `maxRides`. */
  workplace: workplaceSchema.optional(),
  maxRides: z.literal(1).optional(),
});
export type SearchFilters = z.infer<typeof searchFiltersSchema>;

/** `SearchFilters` as query parameters. */
const filterParametersSchema = searchFiltersSchema.extend({
  /** A repeated parameter, because a name can contain a comma. */
  areas: repeatedParameterSchema.pipe(areaListSchema).optional(),
  bedrooms: numberListSchema.pipe(bedroomListSchema).optional(),
  hasDailyWater: z.stringbool().optional(),
  hasPrivateToilet: z.stringbool().optional(),
  isFurnished: z.stringbool().optional(),
  workplace: coordinatesParameterSchema.optional(),
  maxRides: z.string().transform(Number).pipe(z.literal(1)).optional(),
  beds: z
    .string()
    .transform((text) => (text === 'bedsitter' ? 0 : Number.parseFloat(text)))
    .pipe(z.literal(BEDROOM_FILTERS))
    .optional(),
  amenities: commaListSchema.pipe(z.array(z.enum(AMENITIES))).optional(),
});

const MAX_RIDES_ISSUE = { path: ['workplace'], error: 'maxRides requires workplace' };

function hasRequiredWorkplace({ maxRides, workplace }: SearchFilters): boolean {
  return maxRides === undefined || workplace !== undefined;
}

export const alertFiltersSchema = searchFiltersSchema.refine(hasRequiredWorkplace, MAX_RIDES_ISSUE);
export const filterQuerySchema = filterParametersSchema.refine(hasRequiredWorkplace, MAX_RIDES_ISSUE);

export const searchQuerySchema = filterQuerySchema
  .safeExtend({
    ...pageQuerySchema.shape,
    bounds: boundsParameterSchema.optional(),
    near: coordinatesParameterSchema.optional(),
    sort: z.enum(SEARCH_SORTS).optional(),
  })
  .refine(({ sort, near, workplace }) => sort !== 'nearest' || (near ?? workplace) !== undefined, {
    path: ['near'],
    error: 'sort=nearest requires near or workplace',
  });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const mapQuerySchema = filterQuerySchema.safeExtend({ bounds: boundsParameterSchema });
export type MapQuery = z.infer<typeof mapQuerySchema>;

export const listingCountSchema = z.object({ listingCount: z.number() });
export type ListingCount = z.infer<typeof listingCountSchema>;

/** `commute` is present when the search has a `workplace`. */
const searchResultSchema = listingSummarySchema.extend({
  /** `photoUrls` has only the cover. An older server, or a page that an earlier release cached, lacks the count. */
  photoCount: z.number().optional(),
  commute: commuteSummarySchema.optional(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchPageSchema = pageSchema.extend({
  listings: z.array(searchResultSchema),
  /** Present on the first page. */
  listingCount: z.number().optional(),
});
export type SearchPage = z.infer<typeof searchPageSchema>;

export const rentHistogramSchema = z.object({ bucketCounts: z.array(z.number()) });
export type RentHistogram = z.infer<typeof rentHistogramSchema>;

export const nearbyAreaListSchema = z.object({
  areas: z.array(z.object({ name: z.string(), listingCount: z.number(), distanceKm: z.number() })),
});
export type NearbyAreaList = z.infer<typeof nearbyAreaListSchema>;

export const nearestRentSchema = z.object({
  /** The rent outside `min` and `max` that is nearest to them. Null when no change of the range gives a match. */
  rentKes: z.number().nullable(),
  /** True when that rent is found only outside the searched areas. */
  isOutsideAreas: z.boolean(),
});
export type NearestRent = z.infer<typeof nearestRentSchema>;

const boundsSchema = z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() });

/** `bounds` is null when nothing matches, and has no extent when all matches share one pin. */
export const resultBoundsSchema = z.object({ bounds: boundsSchema.nullable() });
export type ResultBounds = z.infer<typeof resultBoundsSchema>;

const mapMarkerSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  listingCount: z.number(),
  minRentKes: z.number(),
  /** The grid cell of this marker. A search with these bounds returns its listings. */
  bounds: boundsSchema,
});
export type MapMarker = z.infer<typeof mapMarkerSchema>;

export const mapMarkerListSchema = z.object({ markers: z.array(mapMarkerSchema) });
export type MapMarkerList = z.infer<typeof mapMarkerListSchema>;
