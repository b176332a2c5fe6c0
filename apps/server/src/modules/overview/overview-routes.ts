import { overviewSchema } from '@house-hunting/domain/reviews/overview-schemas';
import { reviewCountsSchema } from '@house-hunting/domain/reviews/review-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getOverview, getReviewCounts } from './overview-service.ts';

export function registerOverviewRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/review/overview',
    { schema: { operationId: 'getOverview', response: { 200: overviewSchema } } },
    (request) => getOverview(dependencies, request.user),
  );

  server.get(
    '/review/counts',
    { schema: { operationId: 'getReviewCounts', response: { 200: reviewCountsSchema } } },
    (request) => getReviewCounts(dependencies, request.user),
  );
}
