import { disputeCaseSchema, disputePageSchema } from '@house-hunting/domain/disputes/dispute-case-schemas';
import { replyToDisputeSchema } from '@house-hunting/domain/disputes/dispute-reply-schemas';
import { disputeSchema, openDisputeSchema, resolveDisputeSchema } from '@house-hunting/domain/disputes/dispute-schemas';
import { pageQuerySchema } from '@house-hunting/domain/paging/page-schemas';
import type { Dependencies } from '../../../dependencies.ts';
import { bookingParamsSchema, idParamsSchema, noContentResponse } from '../../../http/route-schemas.ts';
import type { Server } from '../../../http/server.ts';
import { getDisputeCase, listOpenDisputes } from './dispute-case-service.ts';
import { replyToDispute } from './dispute-reply-service.ts';
import { openDispute, resolveDispute } from './dispute-service.ts';

export function registerDisputeRoutes(server: Server, dependencies: Dependencies): void {
  server.post(
    '/bookings/:id/disputes',
    {
      schema: {
        operationId: 'openDispute',
        params: bookingParamsSchema,
        body: openDisputeSchema,
        response: { 201: disputeSchema },
      },
    },
    async (request, reply) => {
      const dispute = await openDispute(dependencies, request.user, request.params.id, request.body);
      return reply.code(201).send(dispute);
    },
  );

  server.get(
    '/disputes',
    { schema: { operationId: 'listOpenDisputes', querystring: pageQuerySchema, response: { 200: disputePageSchema } } },
    (request) => listOpenDisputes(dependencies, request.user, request.query),
  );

  server.get(
    '/disputes/:id',
    { schema: { operationId: 'getDisputeCase', params: idParamsSchema, response: { 200: disputeCaseSchema } } },
    (request) => getDisputeCase(dependencies, request.user, request.params.id),
  );

  server.put(
    '/disputes/:id/reply',
    {
      schema: {
        operationId: 'replyToDispute',
        params: idParamsSchema,
        body: replyToDisputeSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await replyToDispute(dependencies, request.user, request.params.id, request.body);
      return reply.code(204).send();
    },
  );

  server.post(
    '/disputes/:id/resolve',
    {
      schema: {
        operationId: 'resolveDispute',
        params: idParamsSchema,
        body: resolveDisputeSchema,
        response: { 200: disputeSchema },
      },
    },
    (request) => resolveDispute(dependencies, request.user, request.params.id, request.body),
  );
}
