import {
  commuteListSchema,
  commuteQuerySchema,
  workplaceQuerySchema,
  workplaceSuggestionListSchema,
} from '@house-hunting/domain/search/commute-schemas';
import type { Server } from '../../http/server.ts';
import { listCommutes } from './commute-service.ts';
import { suggestWorkplaces } from './suggest-workplaces.ts';

export function registerCommuteRoutes(server: Server): void {
  server.get(
    '/commutes',
    {
      config: { allowsGuests: true },
      schema: { operationId: 'listCommutes', querystring: commuteQuerySchema, response: { 200: commuteListSchema } },
    },
    (request) => listCommutes(request.query),
  );

  server.get(
    '/workplaces',
    {
      config: { allowsGuests: true },
      schema: {
        operationId: 'suggestWorkplaces',
        querystring: workplaceQuerySchema,
        response: { 200: workplaceSuggestionListSchema },
      },
    },
    async (request) => ({ workplaces: suggestWorkplaces(request.query.text) }),
  );
}
