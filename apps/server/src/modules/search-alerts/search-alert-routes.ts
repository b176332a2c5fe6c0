import { searchAlertListSchema, searchAlertSchema } from '@house-hunting/domain/search/saved-search-schemas';
import { alertFiltersSchema } from '@house-hunting/domain/search/search-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { idParamsSchema, noContentResponse } from '../../http/route-schemas.ts';
import type { Server } from '../../http/server.ts';
import { createSearchAlert, deleteSearchAlert, listSearchAlerts } from './search-alert-service.ts';

export function registerSearchAlertRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/search-alerts',
    { schema: { operationId: 'listSearchAlerts', response: { 200: searchAlertListSchema } } },
    (request) => listSearchAlerts(dependencies, request.user),
  );

  server.post(
    '/search-alerts',
    { schema: { operationId: 'createSearchAlert', body: alertFiltersSchema, response: { 201: searchAlertSchema } } },
    async (request, reply) => {
      const searchAlert = await createSearchAlert(dependencies, request.user, request.body);
      return reply.code(201).send(searchAlert);
    },
  );

  server.delete(
    '/search-alerts/:id',
    { schema: { operationId: 'deleteSearchAlert', params: idParamsSchema, response: noContentResponse } },
    async (request, reply) => {
      await deleteSearchAlert(dependencies, request.user, request.params.id);
      return reply.code(204).send();
    },
  );
}
