import { listingSchema } from '@house-hunting/domain/listings/listing-schemas';
import { pageQuerySchema } from '@house-hunting/domain/paging/page-schemas';
import {
  listingReviewSchema,
  reviewListingSchema,
  reviewQueuePageSchema,
} from '@house-hunting/domain/reviews/review-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { idParamsSchema } from '../../http/route-schemas.ts';
import type { Server } from '../../http/server.ts';
import { getListingReview, listReviewQueue, reviewListing } from './review-service.ts';

export function registerReviewRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/review/listings',
    {
      schema: {
        operationId: 'listReviewQueue',
        querystring: pageQuerySchema,
        response: { 200: reviewQueuePageSchema },
      },
    },
    (request) => listReviewQueue(dependencies, request.user, request.query),
  );

  server.get(
    '/review/listings/:id',
    { schema: { operationId: 'getListingReview', params: idParamsSchema, response: { 200: listingReviewSchema } } },
    (request) => getListingReview(dependencies, request.user, request.params.id),
  );

  server.post(
    '/listings/:id/review',
    {
      schema: {
        operationId: 'reviewListing',
        params: idParamsSchema,
        body: reviewListingSchema,
        response: { 200: listingSchema },
      },
    },
    (request) => reviewListing(dependencies, request.user, request.params.id, request.body),
  );
}
