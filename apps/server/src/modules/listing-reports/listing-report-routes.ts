import { pageQuerySchema } from '@house-hunting/domain/paging/page-schemas';
import { listingReportPageSchema, reportListingSchema } from '@house-hunting/domain/reviews/moderation-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { idParamsSchema, noContentResponse } from '../../http/route-schemas.ts';
import type { Server } from '../../http/server.ts';
import { dismissListingReport, listListingReports, reportListing } from './listing-report-service.ts';

const actionSchema = { params: idParamsSchema, response: noContentResponse };

export function registerListingReportRoutes(server: Server, dependencies: Dependencies): void {
  server.post(
    '/listings/:id/reports',
    { schema: { operationId: 'reportListing', body: reportListingSchema, ...actionSchema } },
    async (request, reply) => {
      await reportListing(dependencies, request.user, request.params.id, request.body);
      return reply.code(204).send();
    },
  );

  server.get(
    '/listing-reports',
    {
      schema: {
        operationId: 'listListingReports',
        querystring: pageQuerySchema,
        response: { 200: listingReportPageSchema },
      },
    },
    (request) => listListingReports(dependencies, request.user, request.query),
  );

  server.post(
    '/listing-reports/:id/dismiss',
    { schema: { operationId: 'dismissListingReport', ...actionSchema } },
    async (request, reply) => {
      await dismissListingReport(dependencies, request.user, request.params.id);
      return reply.code(204).send();
    },
  );
}
