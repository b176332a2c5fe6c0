import {
  filterQuerySchema,
  listingCountSchema,
  mapMarkerListSchema,
  mapQuerySchema,
  nearbyAreaListSchema,
  nearestRentSchema,
  rentHistogramSchema,
  resultBoundsSchema,
  searchPageSchema,
  searchQuerySchema,
} from '@house-hunting/domain/search/search-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { listNearbyAreas } from './nearby-area-service.ts';
import { getNearestRent } from './nearest-rent-service.ts';
import {
  getListingCount,
  getRentHistogram,
  getResultBounds,
  listMapMarkers,
  searchListings,
} from './search-service.ts';

// The default serializer encodes, which zod cannot compile.
const compiledPageSchema = z.compile(searchPageSchema, { strict: true });

export function registerSearchRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/listings',
    {
      config: { allowsGuests: true },
      schema: { operationId: 'searchListings', querystring: searchQuerySchema, response: { 200: searchPageSchema } },
      serializerCompiler: () => (page) => JSON.stringify(compiledPageSchema.parse(page)),
    },
    (request) => searchListings(dependencies, request.viewer, request.query),
  );

  server.get(
    '/search/count',
    {
      config: { allowsGuests: true },
      schema: { operationId: 'getListingCount', querystring: filterQuerySchema, response: { 200: listingCountSchema } },
    },
    (request) => getListingCount(dependencies, request.viewer, request.query),
  );

  server.get(
    '/search/rent-histogram',
    {
      config: { allowsGuests: true },
      schema: {
        operationId: 'getRentHistogram',
        querystring: filterQuerySchema,
        response: { 200: rentHistogramSchema },
      },
    },
    (request) => getRentHistogram(dependencies, request.viewer, request.query),
  );

  server.get(
    '/search/nearby-areas',
    {
      config: { allowsGuests: true },
      schema: {
        operationId: 'listNearbyAreas',
        querystring: filterQuerySchema,
        response: { 200: nearbyAreaListSchema },
      },
    },
    (request) => listNearbyAreas(dependencies, request.viewer, request.query),
  );

  server.get(
    '/search/nearest-rent',
    {
      config: { allowsGuests: true },
      schema: { operationId: 'getNearestRent', querystring: filterQuerySchema, response: { 200: nearestRentSchema } },
    },
    (request) => getNearestRent(dependencies, request.viewer, request.query),
  );

  server.get(
    '/search/bounds',
    {
      config: { allowsGuests: true },
      schema: { operationId: 'getResultBounds', querystring: filterQuerySchema, response: { 200: resultBoundsSchema } },
    },
    (request) => getResultBounds(dependencies, request.viewer, request.query),
  );

  server.get(
    '/search/map-markers',
    {
      config: { allowsGuests: true },
      schema: { operationId: 'listMapMarkers', querystring: mapQuerySchema, response: { 200: mapMarkerListSchema } },
    },
    (request) => listMapMarkers(dependencies, request.viewer, request.query),
  );
}
