import { pageQuerySchema } from '@house-hunting/domain/paging/page-schemas';
import {
  listerHistorySchema,
  listerListingPageSchema,
  listerListSchema,
  listerQuerySchema,
} from '@house-hunting/domain/reviews/lister-schemas';
import type { Dependencies } from '../../../dependencies.ts';
import { idParamsSchema } from '../../../http/route-schemas.ts';
import type { Server } from '../../../http/server.ts';
import { getListerHistory, listListerListings, searchListers } from './lister-service.ts';

export function registerListerRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/review/listers',
    { schema: { operationId: 'searchListers', querystring: listerQuerySchema, response: { 200: listerListSchema } } },
    (request) => searchListers(dependencies, request.user, request.query.phone),
  );

  server.get(
    '/review/listers/:id',
    { schema: { operationId: 'getListerHistory', params: idParamsSchema, response: { 200: listerHistorySchema } } },
    (request) => getListerHistory(dependencies, request.user, request.params.id),
  );

  server.get(
    '/review/listers/:id/listings',
    {
      schema: {
        operationId: 'listListerListings',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: listerListingPageSchema },
      },
    },
    (request) => listListerListings(dependencies, request.user, request.params.id, request.query),
  );
}
