import { savedListingListSchema, savedNoteInputSchema } from '@house-hunting/domain/search/saved-search-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { idParamsSchema, noContentResponse } from '../../http/route-schemas.ts';
import type { Server } from '../../http/server.ts';
import { addSavedListing, listSavedListings, removeSavedListing, setSavedNote } from './saved-listing-service.ts';

export function registerSavedListingRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/saved-listings',
    { schema: { operationId: 'listSavedListings', response: { 200: savedListingListSchema } } },
    (request) => listSavedListings(dependencies, request.user),
  );

  server.put(
    '/saved-listings/:id',
    { schema: { operationId: 'addSavedListing', params: idParamsSchema, response: noContentResponse } },
    async (request, reply) => {
      await addSavedListing(dependencies, request.user, request.params.id);
      return reply.code(204).send();
    },
  );

  server.put(
    '/saved-listings/:id/note',
    {
      schema: {
        operationId: 'setSavedNote',
        params: idParamsSchema,
        body: savedNoteInputSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await setSavedNote(dependencies, request.user, request.params.id, request.body);
      return reply.code(204).send();
    },
  );

  server.delete(
    '/saved-listings/:id',
    { schema: { operationId: 'removeSavedListing', params: idParamsSchema, response: noContentResponse } },
    async (request, reply) => {
      await removeSavedListing(dependencies, request.user, request.params.id);
      return reply.code(204).send();
    },
  );
}
