import { z } from 'zod';
import { roundCoordinates } from '../geography/coordinates.ts';
import { AMENITIES } from '../listings/listing-enums.ts';
import { listingSummarySchema } from '../listings/listing-schemas.ts';
import { createKesSchema } from '../money/kes.ts';
import { pageQuerySchema, pageSchema } from '../paging/page-schemas.ts';
import { createTextSchema } from '../text/text-schemas.ts';

/** A count stops one past its maximum, and is then displayed with a plus sign. */
export const MAX_LISTING_COUNT = 1000;
export const MAX_MARKER_LISTING_COUNT = 99;
export const MAX_AREA_TEXT_LENGTH = 100;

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
const MAX_LIST_PARAMETER_LENGTH = 300;

export const searchFiltersSchema = z.object({
  /** A gazetteer name, or any other text to match against `areaName`. */
  area: createTextSchema('Area', MAX_AREA_TEXT_LENGTH).optional(),
  min: createKesSchema('Minimum', 0, MAX_RENT_FILTER_KES).optional(),
  max: createKesSchema('Maximum', 0, MAX_RENT_FILTER_KES).optional(),
  beds: z.literal(BEDROOM_FILTERS).optional(),
  amenities: z.array(z.enum(AMENITIES)).max(AMENITIES.length).optional(),
});
export type SearchFilters = z.infer<typeof searchFiltersSchema>;

const latSchema = z.number().min(-90).max(90);
const lngSchema = z.number().min(-180).max(180);
const commaListSchema = z
  .string()
  .max(MAX_LIST_PARAMETER_LENGTH)
  .transform((text) => text.split(',').filter(Boolean));
const numberListSchema = commaListSchema.transform((items) => items.map(Number));

/** `south,west,north,east` */
const boundsParameterSchema = numberListSchema
  .pipe(z.tuple([latSchema, lngSchema, latSchema, lngSchema]))
  .transform(([south, west, north, east]) => ({ south, west, north, east }))
  .refine(({ south, west, north, east }) => south <= north && west <= east, 'Expected south,west,north,east');

/** `SearchFilters` as query parameters. */
export const filterQuerySchema = searchFiltersSchema.extend({
  beds: z
    .string()
    .transform((text) => (text === 'bedsitter' ? 0 : Number.parseFloat(text)))
    .pipe(z.literal(BEDROOM_FILTERS))
    .optional(),
  amenities: commaListSchema.pipe(z.array(z.enum(AMENITIES))).optional(),
});

export const searchQuerySchema = filterQuerySchema
  .extend({
    ...pageQuerySchema.shape,
    bounds: boundsParameterSchema.optional(),
    /** `lat,lng` */
    near: numberListSchema
      .pipe(z.tuple([latSchema, lngSchema]))
      .transform(([lat, lng]) => roundCoordinates({ lat, lng }))
      .optional(),
    sort: z.enum(SEARCH_SORTS).optional(),
  })
  .refine(({ sort, near }) => sort !== 'nearest' || near !== undefined, {
    path: ['near'],
    error: 'sort=nearest requires near',
  });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const mapQuerySchema = filterQuerySchema.extend({ bounds: boundsParameterSchema });
export type MapQuery = z.infer<typeof mapQuerySchema>;

export const listingCountSchema = z.object({ listingCount: z.number() });
export type ListingCount = z.infer<typeof listingCountSchema>;

export const searchPageSchema = pageSchema.extend({
  listings: z.array(listingSummarySchema),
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

const mapMarkerSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  listingCount: z.number(),
  minRentKes: z.number(),
  /** The grid cell of this marker. A search with these bounds returns its listings. */
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
});
export type MapMarker = z.infer<typeof mapMarkerSchema>;

export const mapMarkerListSchema = z.object({ markers: z.array(mapMarkerSchema) });
export type MapMarkerList = z.infer<typeof mapMarkerListSchema>;
