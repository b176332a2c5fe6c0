import { blockedUserCountSchema } from '@house-hunting/domain/accounts/account-schemas';
import { pageQuerySchema } from '@house-hunting/domain/paging/page-schemas';
import { moderationReasonSchema, suspensionPageSchema } from '@house-hunting/domain/reviews/moderation-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { idParamsSchema, noContentResponse } from '../../http/route-schemas.ts';
import type { Server } from '../../http/server.ts';
import { blockListingOwner, getBlockedUserCount, unblockUsers } from './blocked-user-service.ts';
import { liftSuspension, listSuspensions, suspendLister } from './suspension-service.ts';
import { takeDownListing } from './takedown-service.ts';

const actionSchema = { params: idParamsSchema, response: noContentResponse };
const decisionSchema = { ...actionSchema, body: moderationReasonSchema };

export function registerModerationRoutes(server: Server, dependencies: Dependencies): void {
  server.post(
    '/listings/:id/take-down',
    { schema: { operationId: 'takeDownListing', ...decisionSchema } },
    async (request, reply) => {
      await takeDownListing(dependencies, request.user, request.params.id, request.body);
      return reply.code(204).send();
    },
  );

  server.post(
    '/users/:id/suspend',
    { schema: { operationId: 'suspendLister', ...decisionSchema } },
    async (request, reply) => {
      await suspendLister(dependencies, request.user, request.params.id, request.body);
      return reply.code(204).send();
    },
  );

  server.post(
    '/users/:id/lift-suspension',
    { schema: { operationId: 'liftSuspension', ...decisionSchema } },
    async (request, reply) => {
      await liftSuspension(dependencies, request.user, request.params.id, request.body);
      return reply.code(204).send();
    },
  );

  server.get(
    '/suspensions',
    {
      schema: { operationId: 'listSuspensions', querystring: pageQuerySchema, response: { 200: suspensionPageSchema } },
    },
    (request) => listSuspensions(dependencies, request.user, request.query),
  );

  server.post(
    '/listings/:id/block-owner',
    { schema: { operationId: 'blockListingOwner', ...actionSchema } },
    async (request, reply) => {
      await blockListingOwner(dependencies, request.user, request.params.id);
      return reply.code(204).send();
    },
  );

  server.get(
    '/account/blocked-users',
    { schema: { operationId: 'getBlockedUserCount', response: { 200: blockedUserCountSchema } } },
    (request) => getBlockedUserCount(dependencies, request.user),
  );

  server.delete(
    '/account/blocked-users',
    { schema: { operationId: 'unblockUsers', response: noContentResponse } },
    async (request, reply) => {
      await unblockUsers(dependencies, request.user);
      return reply.code(204).send();
    },
  );
}
